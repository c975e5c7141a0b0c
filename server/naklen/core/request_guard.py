"""Refuses a wrong operator token or an oversized body before the body is read."""

from starlette.datastructures import Headers
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Receive, Scope, Send

from naklen.core.error_handlers import render_service_error
from naklen.core.errors import ServiceError, TooLargeError
from naklen.core.operator_token import OPERATOR_PATH_PREFIX, check_operator_token
from naklen.core.settings import Settings

MAX_BODY_BYTES = 1024 * 1024
MAX_OPERATOR_BODY_BYTES = 16 * 1024 * 1024


class RequestGuardMiddleware:
    """FastAPI parses a body before it runs dependencies, so these checks are middleware."""

    def __init__(self, app: ASGIApp, settings: Settings) -> None:
        self._app = app
        self._settings = settings

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self._app(scope, receive, send)
        headers = Headers(scope=scope)
        route_path = scope["path"].removeprefix(scope.get("root_path", ""))
        is_operator_path = route_path.startswith(f"{OPERATOR_PATH_PREFIX}/")
        max_bytes = MAX_OPERATOR_BODY_BYTES if is_operator_path else MAX_BODY_BYTES
        try:
            if is_operator_path:
                check_operator_token(self._settings, headers.get("authorization"))
            # The HTTP server has validated Content-Length.
            if int(headers.get("content-length", 0)) > max_bytes:
                raise TooLargeError.from_limit("The request body", max_bytes)
        except ServiceError as error:
            return await render_service_error(error)(scope, receive, send)
        # Starlette counts a chunked body while it is read; `handle_http_error` renders that 413.
        return await RequestBodyLimitMiddleware(self._app, max_bytes)(scope, receive, send)
