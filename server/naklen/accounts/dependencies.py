"""Resolves the request's bearer token to its user."""

from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from naklen.accounts.models import User
from naklen.accounts.sessions import verify_session_token
from naklen.core.dependencies import AppServices, DatabaseSession
from naklen.core.errors import UnauthorizedError

session_bearer = HTTPBearer(scheme_name="sessionToken", auto_error=False)


def get_optional_user(
    services: AppServices,
    session: DatabaseSession,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(session_bearer)],
) -> User | None:
    """Return None for a guest. An invalid token is a 401, never a guest.

    The user's row stays locked until the request commits, which serializes one user's writes
    with each other and with the account's deletion.
    """
    if credentials is None:
        return None
    user_id = verify_session_token(services.settings, credentials.credentials)
    user = session.get(User, user_id, with_for_update=True)
    if user is None:
        raise UnauthorizedError("The session token's account no longer exists")
    return user


OptionalUser = Annotated[User | None, Depends(get_optional_user)]


async def get_current_user(user: OptionalUser) -> User:
    if user is None:
        raise UnauthorizedError("The Authorization header must carry a session token as a bearer")
    return user


CurrentUser = Annotated[User, Depends(get_current_user)]
