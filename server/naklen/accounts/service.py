"""Sign-in and the user's profile."""

import structlog
from sqlalchemy import func
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from naklen.accounts.apple_grants import AppleGrantError
from naklen.accounts.enums import Provider
from naklen.accounts.identity_tokens import IdentityClaims, verify_identity_token
from naklen.accounts.models import User
from naklen.accounts.providers import IdentityProvider, IdentityProviders
from naklen.accounts.schemas import AppleSignIn, GoogleSignIn, UserProfile
from naklen.core.clock import get_current_time

logger = structlog.get_logger()


def upsert_user(session: Session, provider: Provider, claims: IdentityClaims) -> User:
    """A token without an email keeps the stored one."""
    statement = insert(User).values(
        provider=provider, subject=claims.sub, email=claims.verified_email
    )
    return session.scalars(
        statement.on_conflict_do_update(
            index_elements=[User.provider, User.subject],
            set_={"email": func.coalesce(statement.excluded.email, User.email)},
        ).returning(User)
    ).one()


def fetch_apple_refresh_token(
    provider: IdentityProvider, client_id: str, request: AppleSignIn
) -> str | None:
    """Return None on failure: the identity is already verified, so the sign-in proceeds."""
    if provider.grant_client is None or request.authorization_code is None:
        return None
    try:
        return provider.grant_client.exchange_code(
            client_id, request.authorization_code, request.redirect_uri
        )
    except AppleGrantError as error:
        logger.warning("apple_code_exchange_failed", reason=str(error))
        return None


def sign_in_with_apple(
    session: Session, providers: IdentityProviders, request: AppleSignIn
) -> User:
    claims = verify_identity_token(providers, Provider.APPLE, request.identity_token, request.nonce)
    refresh_token = fetch_apple_refresh_token(providers[Provider.APPLE], claims.aud, request)
    user = upsert_user(session, Provider.APPLE, claims)
    if refresh_token is not None:
        user.apple_client_id = claims.aud
        user.apple_refresh_token = refresh_token
    return user


def sign_in_with_google(
    session: Session, providers: IdentityProviders, request: GoogleSignIn
) -> User:
    claims = verify_identity_token(providers, Provider.GOOGLE, request.identity_token)
    return upsert_user(session, Provider.GOOGLE, claims)


def get_user_profile(user: User) -> UserProfile:
    profile = UserProfile.model_validate(user)
    if user.plus_expires_at is not None and user.plus_expires_at <= get_current_time():
        profile.plus_active = False
    return profile
