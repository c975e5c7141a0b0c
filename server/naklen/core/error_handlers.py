"""Maps every exception to an `ErrorResponse`."""

from collections.abc import Mapping
from http import HTTPStatus
from typing import Any

import structlog
from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from kombu.exceptions import OperationalError as BrokerError
from redis import RedisError
from sqlalchemy.exc import InterfaceError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException
from starlette.middleware.body_limit import MAX_BODY_SIZE_SCOPE_KEY

from naklen.core.errors import (
    ErrorBody,
    ErrorResponse,
    InvalidInputError,
    ServiceError,
    TooLargeError,
    UnavailableError,
    convert_validation_errors,
)

logger = structlog.get_logger()

ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    "4XX": {"model": ErrorResponse, "description": "The request was refused"},
    "5XX": {"model": ErrorResponse, "description": "The server failed or is unavailable"},
}


def render_error(
    status_code: int, body: ErrorBody, headers: Mapping[str, str] | None = None
) -> Response:
    content = ErrorResponse(error=body).model_dump_json()
    return Response(content, status_code, headers, media_type="application/json")


def render_service_error(error: ServiceError) -> Response:
    body = ErrorBody(code=error.code, message=str(error), details=error.details)
    return render_error(error.status_code, body, error.headers)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ServiceError)
    async def handle_service_error(_request: Request, error: ServiceError) -> Response:
        return render_service_error(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> Response:
        details = convert_validation_errors(error.errors()[:20])
        return render_service_error(InvalidInputError.from_details(details))

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> Response:
        if error.status_code == HTTPStatus.REQUEST_ENTITY_TOO_LARGE:
            max_bytes = request.scope[MAX_BODY_SIZE_SCOPE_KEY]
            return render_service_error(TooLargeError.from_limit("The request body", max_bytes))
        code = HTTPStatus(error.status_code).name.lower()
        body = ErrorBody(code=code, message=error.detail, details=[])
        return render_error(error.status_code, body, error.headers)

    @app.exception_handler(OperationalError)
    @app.exception_handler(InterfaceError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_error(_request: Request, error: Exception) -> Response:
        logger.warning("database_unavailable", error_type=type(error).__name__)
        return render_service_error(UnavailableError("The database is unavailable; retry later"))

    @app.exception_handler(RedisError)
    @app.exception_handler(BrokerError)
    async def handle_redis_error(_request: Request, error: Exception) -> Response:
        logger.warning("redis_unavailable", error_type=type(error).__name__)
        return render_service_error(UnavailableError("Redis is unavailable; retry later"))

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> Response:
        return render_service_error(ServiceError("Internal server error"))
