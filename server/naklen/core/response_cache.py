"""In-process cache of public responses, each serialized and compressed once."""

import asyncio
import gzip
import hashlib
import time
from collections.abc import Callable
from dataclasses import dataclass

from fastapi import Request, Response
from fastapi.concurrency import run_in_threadpool
from pydantic import BaseModel
from sqlalchemy.orm import Session

from naklen.core.services import Services

MAX_AGE_SECONDS = 0.5
MAX_ENTRY_COUNT = 512

LoadResponse = Callable[[Session], BaseModel]


@dataclass(frozen=True)
class EncodedBody:
    plain: bytes
    compressed: bytes
    etag: str


class ResponseCache:
    """Concurrent requests for one key await the same task, and so share one query."""

    def __init__(self, services: Services) -> None:
        self._services = services
        self._entries: dict[str, tuple[float, asyncio.Task[EncodedBody]]] = {}

    def clear(self) -> None:
        self._entries.clear()

    async def get_body(self, key: str, load: LoadResponse) -> EncodedBody:
        created_at, task = self._entries.get(key, (0.0, None))
        if task is None or (task.done() and time.monotonic() - created_at > MAX_AGE_SECONDS):
            task = asyncio.create_task(run_in_threadpool(self._encode_body, load))
            if len(self._entries) >= MAX_ENTRY_COUNT:
                del self._entries[next(iter(self._entries))]
            self._entries[key] = (time.monotonic(), task)
        return await asyncio.shield(task)

    def _encode_body(self, load: LoadResponse) -> EncodedBody:
        with self._services.begin_transaction() as session:
            plain = load(session).model_dump_json().encode()
        etag = f'W/"{hashlib.blake2b(plain, digest_size=12).hexdigest()}"'
        return EncodedBody(plain, gzip.compress(plain, compresslevel=6), etag)


async def get_cached_response(request: Request, load: LoadResponse) -> Response:
    """Answer a public read. `load` must depend only on the request's path and query."""
    cache: ResponseCache = request.app.state.response_cache
    body = await cache.get_body(f"{request.url.path}?{request.url.query}", load)
    headers = {"ETag": body.etag, "Cache-Control": "public, no-cache", "Vary": "Accept-Encoding"}
    if body.etag in request.headers.get("if-none-match", ""):
        return Response(status_code=304, headers=headers)
    if "gzip" in request.headers.get("accept-encoding", ""):
        headers["Content-Encoding"] = "gzip"
        return Response(body.compressed, headers=headers, media_type="application/json")
    return Response(body.plain, headers=headers, media_type="application/json")
