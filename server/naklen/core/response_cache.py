"""In-process cache of public responses, each serialized and compressed once."""

import asyncio
import gzip
import hashlib
import time
from collections import OrderedDict
from collections.abc import Callable, Collection, Coroutine
from dataclasses import dataclass
from typing import Any

from fastapi import Request, Response
from fastapi.concurrency import run_in_threadpool
from fastapi.routing import APIRoute
from pydantic import BaseModel
from sqlalchemy.orm import Session

from naklen.core.connection_limiter import ConnectionLimiter
from naklen.core.database import CACHE_CONNECTION_COUNT
from naklen.core.errors import UnavailableError
from naklen.core.rate_limit import count_cache_miss
from naklen.core.services import Services

# How long a body is served once a change may have outdated it. It also limits the rebuild rate.
MAX_STALE_SECONDS = 0.85
# How long a body is served if no change is announced; Redis pub/sub can lose a message.
MAX_AGE_SECONDS = 10
MAX_TOTAL_BYTES = 64 * 1024 * 1024
ENTRY_OVERHEAD_BYTES = 2048
LOAD_TIMEOUT_SECONDS = 10

LoadResponse = Callable[[Session], BaseModel]


@dataclass(frozen=True)
class EncodedBody:
    plain: bytes
    compressed: bytes
    etag: str


@dataclass
class Entry:
    task: asyncio.Task[EncodedBody]
    event_id: str | None
    started_at: float
    change_count: int
    quarter_hour: int
    body: EncodedBody | None = None
    byte_count: int = 0


def get_quarter_hour() -> int:
    """Midnight falls on a quarter-hour in every time zone, and changes what "today" means."""
    return int(time.time() // 900)


async def wait_for_load(task: asyncio.Task[EncodedBody]) -> None:
    """A timeout or a cancellation leaves `task` running for the other requests that share it."""
    if not task.done():
        await asyncio.wait([task], timeout=LOAD_TIMEOUT_SECONDS)
    if not task.done():
        raise UnavailableError("The database does not respond; retry later")


class ResponseCache:
    """A least-recently-used cache in which concurrent requests for one key share one query."""

    def __init__(self, services: Services, max_total_bytes: int = MAX_TOTAL_BYTES) -> None:
        self._services = services
        self._max_total_bytes = max_total_bytes
        self._connection_limiter = ConnectionLimiter(CACHE_CONNECTION_COUNT)
        self._entries: OrderedDict[str, Entry] = OrderedDict()
        self._keys_by_event_id: dict[str, set[str]] = {}
        self._change_count = 0
        self.total_bytes = 0
        # While false, any body may be outdated, so none outlives MAX_STALE_SECONDS.
        self.is_receiving_changes = False

    def clear(self) -> None:
        for key in list(self._entries):
            self._remove_entry(key)

    def invalidate_events(self, event_ids: Collection[str]) -> None:
        """Remove the bodies that describe one of `event_ids`, and mark every list outdated."""
        self._change_count += 1
        for event_id in event_ids:
            for key in list(self._keys_by_event_id.get(event_id, ())):
                self._remove_entry(key)

    def find_body(self, key: str) -> EncodedBody | None:
        """Return the body of `key` if it is loaded and fresh."""
        entry = self._entries.get(key)
        if entry is None or entry.body is None or not self._is_fresh(entry, time.monotonic()):
            return None
        self._entries.move_to_end(key)
        return entry.body

    async def get_body(
        self,
        key: str,
        load: LoadResponse,
        event_id: str | None = None,
        check_miss: Callable[[], None] = lambda: None,
    ) -> EncodedBody:
        """`check_miss` runs only for the request that starts a load, and raises to refuse it."""
        requested_at = time.monotonic()
        while (entry := self._entries.get(key)) and not self._is_fresh(entry, requested_at):
            if entry.task.done():
                self._remove_entry(key)
            else:
                # One query per key at a time, however slow the database is.
                await wait_for_load(entry.task)
        if entry is None:
            check_miss()
            entry = self._add_entry(key, load, event_id)
        self._entries.move_to_end(key)
        await wait_for_load(entry.task)
        return entry.task.result()

    def _is_fresh(self, entry: Entry, requested_at: float) -> bool:
        is_unchanged = self.is_receiving_changes and (
            entry.event_id is not None or entry.change_count == self._change_count
        )
        max_age = MAX_AGE_SECONDS if is_unchanged else MAX_STALE_SECONDS
        return (
            requested_at - entry.started_at < max_age and entry.quarter_hour == get_quarter_hour()
        )

    def _add_entry(self, key: str, load: LoadResponse, event_id: str | None) -> Entry:
        task = asyncio.create_task(self._load_body(load))
        entry = Entry(task, event_id, time.monotonic(), self._change_count, get_quarter_hour())
        task.add_done_callback(lambda _task: self._finish_entry(key, entry))
        self._entries[key] = entry
        if event_id:
            self._keys_by_event_id.setdefault(event_id, set()).add(key)
        return entry

    def _finish_entry(self, key: str, entry: Entry) -> None:
        has_failed = entry.task.cancelled() or entry.task.exception() is not None
        if self._entries.get(key) is not entry:
            return
        if has_failed:
            self._remove_entry(key)
            return
        body = entry.body = entry.task.result()
        entry.byte_count = ENTRY_OVERHEAD_BYTES + len(key) + len(body.plain) + len(body.compressed)
        self.total_bytes += entry.byte_count
        while self.total_bytes > self._max_total_bytes:
            self._remove_entry(next(iter(self._entries)))

    def _remove_entry(self, key: str) -> None:
        entry = self._entries.pop(key)
        self.total_bytes -= entry.byte_count
        if entry.event_id:
            keys = self._keys_by_event_id[entry.event_id]
            keys.remove(key)
            if not keys:
                del self._keys_by_event_id[entry.event_id]

    async def _load_body(self, load: LoadResponse) -> EncodedBody:
        async with self._connection_limiter.reserve_connection():
            return await run_in_threadpool(self._encode_body, load)

    def _encode_body(self, load: LoadResponse) -> EncodedBody:
        with self._services.begin_transaction() as session:
            plain = load(session).model_dump_json().encode()
        etag = f'W/"{hashlib.blake2b(plain, digest_size=12).hexdigest()}"'
        return EncodedBody(plain, gzip.compress(plain, compresslevel=6), etag)


async def get_cached_response(
    request: Request, load: LoadResponse, event_id: str | None = None
) -> Response:
    """Answer a public read. `load` must depend only on the request's path and query.

    A response about one event passes its `event_id`: a change of that event removes the body
    at once, and changes of other events do not outdate it.
    """
    cache: ResponseCache = request.app.state.response_cache
    key = get_cache_key(request)
    body = await cache.get_body(key, load, event_id, lambda: count_cache_miss(request))
    return render_body(request, body)


class CacheFirstRoute(APIRoute):
    """Answers a cache hit before parameter validation, which the same URL has already passed.

    Validation is a third of a hit's cost. A hit also skips the route's dependencies, so a
    route with authentication or a rate limit must not use this class.
    """

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_miss = super().get_route_handler()

        async def handle_request(request: Request) -> Response:
            body = request.app.state.response_cache.find_body(get_cache_key(request))
            return render_body(request, body) if body else await handle_miss(request)

        return handle_request


def get_cache_key(request: Request) -> str:
    return repr((request.scope["path"], request.scope["query_string"]))


def render_body(request: Request, body: EncodedBody) -> Response:
    headers = {"ETag": body.etag, "Cache-Control": "public, no-cache", "Vary": "Accept-Encoding"}
    if body.etag in request.headers.get("if-none-match", ""):
        return Response(status_code=304, headers=headers)
    if "gzip" in request.headers.get("accept-encoding", ""):
        headers["Content-Encoding"] = "gzip"
        return Response(body.compressed, headers=headers, media_type="application/json")
    return Response(body.plain, headers=headers, media_type="application/json")
