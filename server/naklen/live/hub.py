"""Fans messages out to this process's subscriptions without waiting for any of them."""

import asyncio
from collections.abc import AsyncIterator, Collection, Iterator
from contextlib import contextmanager

from naklen.core.errors import UnavailableError
from naklen.events.schemas import EventState
from naklen.live.messages import HEARTBEAT_MESSAGE, encode_events

HEARTBEAT_INTERVAL_SECONDS = 15
MAX_SUBSCRIPTION_COUNT = 10_000
MAX_QUEUED_MESSAGE_COUNT = 256


class Subscription:
    """One client's messages. Iteration ends once the client has fallen too far behind."""

    def __init__(self, event_ids: Collection[str]) -> None:
        self.event_ids = frozenset(event_ids)
        self._queue: asyncio.Queue[str] = asyncio.Queue(MAX_QUEUED_MESSAGE_COUNT)
        self._has_overflowed = False

    def enqueue_message(self, message: str) -> None:
        try:
            self._queue.put_nowait(message)
        except asyncio.QueueFull:
            self._has_overflowed = True

    async def __aiter__(self) -> AsyncIterator[str]:
        while not self._has_overflowed:
            yield await self._queue.get()


class LiveHub:
    def __init__(self, max_subscription_count: int = MAX_SUBSCRIPTION_COUNT) -> None:
        self.max_subscription_count = max_subscription_count
        self.subscriptions: set[Subscription] = set()

    def check_capacity(self) -> None:
        if len(self.subscriptions) >= self.max_subscription_count:
            raise UnavailableError(
                f"This process has {self.max_subscription_count} live connections; retry later"
            )

    @contextmanager
    def subscribe(self, event_ids: Collection[str] = ()) -> Iterator[Subscription]:
        """Subscribe to the changes of `event_ids`, or of every event if it is empty."""
        subscription = Subscription(event_ids)
        subscription.enqueue_message(HEARTBEAT_MESSAGE)
        self.subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            self.subscriptions.remove(subscription)

    def broadcast_message(self, message: str) -> None:
        for subscription in self.subscriptions:
            subscription.enqueue_message(message)

    def broadcast_events(self, events: list[EventState]) -> None:
        """Encode one message for each distinct selection of `events`, not for each client."""
        changed_ids = frozenset(event.id for event in events)
        messages: dict[frozenset[str], str] = {}
        for subscription in self.subscriptions:
            ids = subscription.event_ids & changed_ids if subscription.event_ids else changed_ids
            if not ids:
                continue
            if ids not in messages:
                messages[ids] = encode_events([event for event in events if event.id in ids])
            subscription.enqueue_message(messages[ids])

    async def send_heartbeats(self) -> None:
        while True:
            await asyncio.sleep(HEARTBEAT_INTERVAL_SECONDS)
            self.broadcast_message(HEARTBEAT_MESSAGE)
