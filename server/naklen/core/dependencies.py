"""FastAPI dependencies shared by the routers."""

import secrets
from collections.abc import Iterator
from typing import Annotated

from fastapi import APIRouter, Depends
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.orm import Session

from naklen.core.errors import UnauthorizedError
from naklen.core.services import Services


async def get_services(connection: HTTPConnection) -> Services:
    services: Services = connection.app.state.services
    return services


AppServices = Annotated[Services, Depends(get_services)]


def get_session(services: AppServices) -> Iterator[Session]:
    with services.begin_transaction() as session:
        yield session


# The function scope commits before the response is sent, so a 2xx status means "stored".
DatabaseSession = Annotated[Session, Depends(get_session, scope="function")]

operator_bearer = HTTPBearer(scheme_name="operatorToken", auto_error=False)


async def require_operator(
    services: AppServices,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(operator_bearer)],
) -> None:
    expected_token = services.settings.operator_token
    if (
        expected_token is None
        or credentials is None
        or not secrets.compare_digest(
            credentials.credentials.encode(), expected_token.get_secret_value().encode()
        )
    ):
        raise UnauthorizedError("The Authorization header must carry OPERATOR_TOKEN as a bearer")


def create_operator_router() -> APIRouter:
    return APIRouter(
        prefix="/operator", tags=["operator"], dependencies=[Depends(require_operator)]
    )
