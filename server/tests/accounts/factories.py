"""Builders of users and their sessions."""

from uuid import uuid4

from naklen.accounts.enums import Provider
from naklen.accounts.models import User
from naklen.accounts.sessions import create_session_token


def create_user(services, **fields):
    user = User(**{"provider": Provider.APPLE, "subject": uuid4().hex} | fields)
    with services.begin_transaction() as session:
        session.add(user)
    return user


def create_bearer_headers(token):
    return {"Authorization": f"Bearer {token}"}


def create_session_headers(services, user):
    return create_bearer_headers(create_session_token(services.settings, user.id))
