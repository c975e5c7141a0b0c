"""The one Redis subscriber of an API process. It feeds the response cache and the hub."""

import asyncio
from typing import Any

import structlog
from pydantic import ValidationError
from redis import RedisError
from redis.asyncio import Redis
from redis.asyncio.client import PubSub
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff

from naklen.core.response_cache import ResponseCache
from naklen.core.services import REDIS_TIMEOUT_SECONDS
from naklen.core.settings import Settings
from naklen.live.changes import Changes, get_changes_channel
from naklen.live.hub import LiveHub
from naklen.live.messages import REFETCH_MESSAGE

logger = structlog.get_logger()

PING_INTERVAL_SECONDS = 2
RECONNECT_DELAY_SECONDS = 0.5


class ChangeSubscriber:
    def __init__(self, settings: Settings, cache: ResponseCache, hub: LiveHub) -> None:
        self._settings = settings
        self._cache = cache
        self._hub = hub
        # Set once the first attempt to subscribe has succeeded or failed.
        self.started = asyncio.Event()

    async def run(self) -> None:
        """Stay subscribed until cancelled."""
        while True:
            try:
                await self._subscribe()
            except (RedisError, OSError) as error:
                if self._cache.is_receiving_changes or not self.started.is_set():
                    logger.warning("changes_unavailable", error_type=type(error).__name__)
            finally:
                self._cache.is_receiving_changes = False
                self.started.set()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _subscribe(self) -> None:
        redis = Redis.from_url(
            self._settings.redis_url,
            socket_timeout=REDIS_TIMEOUT_SECONDS,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
            retry=Retry(NoBackoff(), retries=0),
        )
        async with redis, redis.pubsub() as pubsub:
            await pubsub.subscribe(get_changes_channel(self._settings.deployment_name))
            while True:
                message = await receive_message(pubsub)
                if message["type"] == "subscribe":
                    self._resynchronize()
                    self._cache.is_receiving_changes = True
                    self.started.set()
                elif message["type"] == "message":
                    self._apply_changes(message["data"])
                # Buffered messages arrive without suspending; let the clients' senders run.
                await asyncio.sleep(0)

    def _resynchronize(self) -> None:
        self._cache.clear()
        self._hub.broadcast_message(REFETCH_MESSAGE)

    def _apply_changes(self, data: bytes) -> None:
        """Invalidate before pushing, so that a client's next read is not older than the push."""
        try:
            changes = Changes.model_validate_json(data)
        except ValidationError:
            # During a rolling deployment another version may publish another format.
            logger.warning("changes_not_understood")
            changes = Changes(is_bulk=True)
        if changes.is_bulk:
            self._resynchronize()
            return
        if changes.has_catalog_change:
            self._cache.clear()
        self._cache.invalidate_events([event.id for event in changes.events])
        self._hub.broadcast_events(changes.events)


async def receive_message(pubsub: PubSub) -> dict[str, Any]:
    """Return the next message or pong. A dead peer sends no error, so silence is probed."""
    message: dict[str, Any] | None = await pubsub.get_message(timeout=PING_INTERVAL_SECONDS)
    if message is None:
        await pubsub.ping()
        message = await pubsub.get_message(timeout=PING_INTERVAL_SECONDS)
    if message is None:
        raise TimeoutError(f"Redis did not answer PING within {PING_INTERVAL_SECONDS} s")
    return message
