"""Errors that services raise, and the one JSON shape in which the API reports them."""

from collections.abc import Iterable, Mapping
from typing import Any

from naklen.core.schemas import Schema

MAX_REPORTED_VALUE_LENGTH = 120


class FieldError(Schema):
    field: str
    value: str | None
    message: str

    def __str__(self) -> str:
        received = "" if self.value is None else f" (got {self.value!r})"
        return f"{self.field}: {self.message}{received}"


class ErrorBody(Schema):
    code: str
    message: str
    details: list[FieldError]


class ErrorResponse(Schema):
    error: ErrorBody


class ConfigurationError(RuntimeError):
    """An environment variable is missing or invalid, so the process cannot start."""


class ServiceError(Exception):
    status_code = 500
    code = "internal_error"

    def __init__(
        self,
        message: str,
        details: Iterable[FieldError] = (),
        headers: Mapping[str, str] | None = None,
    ) -> None:
        super().__init__(message)
        self.details = list(details)
        self.headers = headers


class InvalidInputError(ServiceError):
    status_code = 422
    code = "invalid_input"

    @classmethod
    def from_field(cls, field: str, value: object, message: str) -> "InvalidInputError":
        return cls.from_details([create_field_error(field, value, message)])

    @classmethod
    def from_details(cls, details: list[FieldError]) -> "InvalidInputError":
        return cls("; ".join(map(str, details)), details)


class UnauthorizedError(ServiceError):
    status_code = 401
    code = "unauthorized"


class NotFoundError(ServiceError):
    status_code = 404
    code = "not_found"


class ConflictError(ServiceError):
    status_code = 409
    code = "conflict"


class TooLargeError(ServiceError):
    status_code = 413
    code = "too_large"

    @classmethod
    def from_limit(cls, subject: str, max_bytes: int) -> "TooLargeError":
        return cls(f"{subject} exceeds the limit of {max_bytes / 1024**2:g} MiB")


class RateLimitedError(ServiceError):
    status_code = 429
    code = "rate_limited"


class UnavailableError(ServiceError):
    status_code = 503
    code = "unavailable"


def create_field_error(field: str, value: object, message: str) -> FieldError:
    """Report `value` only if it is a scalar, truncated and made encodable."""
    text = None
    if value is not None and not isinstance(value, dict | list | bytes):
        text = str(value)[:MAX_REPORTED_VALUE_LENGTH].encode(errors="replace").decode()
    return FieldError(field=field, value=text, message=message)


def convert_validation_errors(errors: Iterable[Mapping[str, Any]]) -> list[FieldError]:
    """Convert pydantic's `ValidationError.errors()` to field errors."""
    return [
        create_field_error(
            ".".join(map(str, error["loc"])) or "(root)",
            error.get("input"),
            error["msg"].removeprefix("Value error, "),
        )
        for error in errors
    ]
