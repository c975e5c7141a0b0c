"""FastAPI dependencies shared by the routers."""

from collections.abc import AsyncIterator, Iterator
from typing import Annotated

from fastapi import APIRouter, Depends
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPBearer
from sqlalchemy.orm import Session

from naklen.core.connection_limiter import ConnectionLimiter
from naklen.core.operator_token import OPERATOR_PATH_PREFIX, check_operator_token
from naklen.core.services import Services


async def get_services(connection: HTTPConnection) -> Services:
    services: Services = connection.app.state.services
    return services


AppServices = Annotated[Services, Depends(get_services)]


async def reserve_connection(connection: HTTPConnection) -> AsyncIterator[None]:
    limiter: ConnectionLimiter = connection.app.state.connection_limiter
    async with limiter.reserve_connection():
        yield


ConnectionReservation = Annotated[None, Depends(reserve_connection, scope="function")]


def get_session(services: AppServices, _reservation: ConnectionReservation) -> Iterator[Session]:
    with services.begin_transaction() as session:
        yield session


# The function scope commits before the response is sent, so a 2xx status means "stored".
DatabaseSession = Annotated[Session, Depends(get_session, scope="function")]

operator_bearer = HTTPBearer(scheme_name="operatorToken", auto_error=False)


async def require_operator(services: AppServices, connection: HTTPConnection) -> None:
    check_operator_token(services.settings, connection.headers.get("authorization"))


def create_operator_router() -> APIRouter:
    """`operator_bearer` declares the token in the OpenAPI file; `require_operator` checks it."""
    return APIRouter(
        prefix=OPERATOR_PATH_PREFIX,
        tags=["operator"],
        dependencies=[Depends(operator_bearer), Depends(require_operator)],
    )
