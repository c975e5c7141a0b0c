"""Builders of users and their sessions."""

from uuid import uuid4

from dev.identity import create_claims, sign_claims
from naklen.accounts.enums import Provider
from naklen.accounts.models import User
from naklen.accounts.sessions import create_session_token

NONCE = "raw-nonce"


def create_user(services, **fields):
    user = User(**{"provider": Provider.APPLE, "subject": uuid4().hex} | fields)
    with services.begin_transaction() as session:
        session.add(user)
    return user


def create_bearer_headers(token):
    return {"Authorization": f"Bearer {token}"}


def create_session_headers(services, user):
    return create_bearer_headers(create_session_token(services.settings, user.id))


def create_identity_token(provider, **claims):
    """A token for the user `fan`. A claim of None is omitted."""
    merged = create_claims(provider, "fan", NONCE) | claims
    return sign_claims({name: value for name, value in merged.items() if value is not None})


def post_sign_in(client, provider, token, **fields):
    return client.post(f"/auth/{provider}", json={"identityToken": token, "nonce": NONCE} | fields)


def sign_in(client, provider="apple", **fields):
    """Sign in as `fan`, and return the session's headers."""
    response = post_sign_in(client, provider, create_identity_token(provider), **fields)
    return create_bearer_headers(response.json()["token"])
