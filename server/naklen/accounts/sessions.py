"""Session tokens: HS256 JWTs whose subject is the user's id."""

from datetime import timedelta

import jwt

from naklen.core.clock import get_current_time
from naklen.core.errors import UnauthorizedError
from naklen.core.settings import Settings

SESSION_LIFETIME = timedelta(days=180)
SESSION_ALGORITHM = "HS256"
SESSION_AUDIENCE = "naklen-app"


def get_signing_key(settings: Settings) -> jwt.Key:
    if settings.session_secret is None:
        raise UnauthorizedError("SESSION_SECRET is not set")
    return jwt.Key.from_secret(settings.session_secret.get_secret_value(), SESSION_ALGORITHM)


def create_session_token(settings: Settings, user_id: str) -> str:
    claims = {"sub": user_id, "aud": SESSION_AUDIENCE, "exp": get_current_time() + SESSION_LIFETIME}
    return jwt.encode(claims, get_signing_key(settings), SESSION_ALGORITHM)


def verify_session_token(settings: Settings, token: str) -> str:
    """Return the id of the user to whom `token` was issued."""
    try:
        claims = jwt.decode(
            token,
            get_signing_key(settings),
            algorithms=[SESSION_ALGORITHM],
            audience=SESSION_AUDIENCE,
            options={"require": ["exp", "sub"]},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("The session token is invalid or expired") from error
    return str(claims["sub"])
