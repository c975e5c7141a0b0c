"""Makes requests wait for a database connection on the event loop, instead of in a thread.

A request holds its connection across several calls into the thread pool. If the waiting requests
occupied every thread, those that hold a connection could not finish and release it.
"""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import structlog

from naklen.core.errors import UnavailableError

logger = structlog.get_logger()

CONNECTION_TIMEOUT_SECONDS = 5


class ConnectionLimiter:
    def __init__(self, connection_count: int) -> None:
        self._semaphore = asyncio.Semaphore(connection_count)

    @asynccontextmanager
    async def reserve_connection(self) -> AsyncIterator[None]:
        try:
            async with asyncio.timeout(CONNECTION_TIMEOUT_SECONDS):
                await self._semaphore.acquire()
        except TimeoutError:
            logger.warning("database_connections_exhausted")
            raise UnavailableError("The database is overloaded; retry later") from None
        try:
            yield
        finally:
            self._semaphore.release()
