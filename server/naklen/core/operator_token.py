"""The check of the operator's bearer token."""

import secrets

from fastapi.security.utils import get_authorization_scheme_param

from naklen.core.errors import UnauthorizedError
from naklen.core.settings import Settings

OPERATOR_PATH_PREFIX = "/operator"


def check_operator_token(settings: Settings, authorization: str | None) -> None:
    """Raise `UnauthorizedError` unless `authorization` carries a configured OPERATOR_TOKEN."""
    scheme, token = get_authorization_scheme_param(authorization)
    expected_token = settings.operator_token
    if (
        expected_token is None
        or scheme.lower() != "bearer"
        or not secrets.compare_digest(token.encode(), expected_token.get_secret_value().encode())
    ):
        raise UnauthorizedError(
            "The Authorization header must carry OPERATOR_TOKEN as a bearer",
            headers={"WWW-Authenticate": "Bearer"},
        )
