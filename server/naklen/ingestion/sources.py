"""Scheduled pulls: one at a time per source, bounded in size, with the outcome recorded."""

import hashlib
import time
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from tempfile import TemporaryFile
from typing import IO

import httpx
import structlog
from pydantic import HttpUrl, ValidationError
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from naklen.core.clock import get_current_time
from naklen.core.errors import ServiceError, TooLargeError, convert_validation_errors
from naklen.core.services import Services
from naklen.ingestion.models import SourceStatus

logger = structlog.get_logger()

DOWNLOAD_TIMEOUT_SECONDS = 20
MAX_DOWNLOAD_SECONDS = 30
MAX_DOWNLOAD_BYTES = 64 * 1024 * 1024

ImportFile = Callable[[Session, IO[bytes]], object]


def get_source_name(url: HttpUrl) -> str:
    """Name a source without the URL's credentials and query, which may hold an API key."""
    digest = hashlib.blake2b(str(url).encode(), digest_size=3).hexdigest()
    return f"{url.host}{url.path} ({digest})"


def download_file(url: HttpUrl, output_file: IO[bytes]) -> None:
    # httpx's timeout applies to each read, so a slow response could block later pulls.
    deadline = time.monotonic() + MAX_DOWNLOAD_SECONDS
    with httpx.stream(
        "GET", str(url), timeout=DOWNLOAD_TIMEOUT_SECONDS, follow_redirects=True
    ) as response:
        response.raise_for_status()
        for chunk in response.iter_bytes():
            output_file.write(chunk)
            if output_file.tell() > MAX_DOWNLOAD_BYTES:
                raise TooLargeError(f"The response exceeds {MAX_DOWNLOAD_BYTES} bytes")
            if time.monotonic() > deadline:
                raise httpx.ReadTimeout(f"The download exceeds {MAX_DOWNLOAD_SECONDS} seconds")
    output_file.seek(0)


def describe_error(error: Exception) -> str:
    if isinstance(error, httpx.HTTPStatusError):
        return f"HTTP {error.response.status_code}"
    if isinstance(error, ValidationError):
        return "; ".join(map(str, convert_validation_errors(error.errors())))[:500]
    return type(error).__name__ if isinstance(error, httpx.HTTPError) else str(error)[:500]


@contextmanager
def try_source_lock(services: Services, source_name: str) -> Iterator[bool]:
    """Yield whether the lock was free. PostgreSQL releases a killed worker's lock at once."""
    lock_key = func.hashtextextended(f"pull:{source_name}", 0)
    with services.engine.connect() as connection:
        yield connection.scalars(select(func.pg_try_advisory_xact_lock(lock_key))).one()


def pull_source(services: Services, url: HttpUrl, import_file: ImportFile) -> None:
    """Download `url` and pass it to `import_file`, unless a pull of it is still running."""
    with try_source_lock(services, get_source_name(url)) as is_acquired:
        if is_acquired:
            import_source(services, url, import_file)


def import_source(services: Services, url: HttpUrl, import_file: ImportFile) -> None:
    name = get_source_name(url)
    try:
        with TemporaryFile() as file:
            download_file(url, file)
            with services.begin_transaction() as session:
                import_file(session, file)
                now = get_current_time()
                session.merge(SourceStatus(name=name, last_success_at=now, last_error=None))
    except (httpx.HTTPError, ServiceError, ValidationError) as error:
        logger.warning("pull_failed", source=name, error=describe_error(error))
        with services.begin_transaction() as session:
            session.merge(SourceStatus(name=name, last_error=describe_error(error)))
