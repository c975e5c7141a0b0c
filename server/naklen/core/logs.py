"""JSON logging for structlog, uvicorn and the standard library's loggers."""

import logging
import re
from http import HTTPStatus

import structlog
from structlog.typing import EventDict, Processor, WrappedLogger

SENSITIVE_PATTERN = re.compile(
    r"""
    (?<=\S\?)[^\s"]+             # a query string
    | (?<=://)[^\s/@]+(?=@)      # a URL's credentials
    | [\w.+-]{1,64}(@|%40)[\w-]+\.[\w.-]+  # an email address
    | \beyJ[\w.-]+               # a JSON Web Token
    """,
    re.VERBOSE,
)


def redact_values(_logger: WrappedLogger, _method_name: str, event: EventDict) -> EventDict:
    """Redact what a library's message or an exception's text may quote."""
    return {
        key: SENSITIVE_PATTERN.sub("[redacted]", value) if isinstance(value, str) else value
        for key, value in event.items()
    }


def filter_access_record(record: logging.LogRecord) -> bool:
    """Convert uvicorn's access line to fields; drop a successful read, as every app polls."""
    if not isinstance(record.args, tuple):
        return True
    _client, method, target, _http_version, status = record.args
    if method in ("GET", "HEAD") and int(str(status)) < HTTPStatus.BAD_REQUEST:
        return False
    record.msg, record.args = "request", ()
    vars(record).update(method=method, path=str(target).partition("?")[0], status=status)
    return True


def route_uvicorn_logs() -> None:
    """Replace uvicorn's plain-text handlers. `--no-access-log` leaves none to replace."""
    for logger in map(logging.getLogger, ("uvicorn", "uvicorn.access")):
        if logger.handlers:
            logger.handlers.clear()
            logger.propagate = True
    logging.getLogger("uvicorn.access").addFilter(filter_access_record)


def configure_logging() -> None:
    shared_processors: list[Processor] = [
        structlog.stdlib.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.format_exc_info,
    ]
    structlog.configure(
        processors=[*shared_processors, structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
    )
    handler = logging.StreamHandler()
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            foreign_pre_chain=[
                structlog.stdlib.ExtraAdder(allow=("method", "path", "status")),
                *shared_processors,
            ],
            processors=[
                structlog.stdlib.ProcessorFormatter.remove_processors_meta,
                redact_values,
                structlog.processors.JSONRenderer(),
            ],
        )
    )
    logging.basicConfig(handlers=[handler], level=logging.INFO, force=True)
    logging.captureWarnings(True)
    route_uvicorn_logs()
    # httpx logs each URL, and a feed URL may contain an API key.
    logging.getLogger("httpx").setLevel(logging.WARNING)
