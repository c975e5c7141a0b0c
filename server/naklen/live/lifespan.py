import asyncio
import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from naklen.live.hub import LiveHub
from naklen.live.subscriber import ChangeSubscriber

# At the default of 700, the objects that one fan-out allocates trigger full collections, each
# of which scans every connection and delays the push by hundreds of milliseconds.
GC_ALLOCATION_THRESHOLD = 100_000
CANCELLATION_INTERVAL_SECONDS = 0.1


async def cancel_tasks(tasks: list[asyncio.Task[None]]) -> None:
    """Cancel until each has ended: a task that is connecting to Redis can miss a cancellation."""
    while not all(task.done() for task in tasks):
        for task in tasks:
            task.cancel()
        await asyncio.wait(tasks, timeout=CANCELLATION_INTERVAL_SECONDS)


@asynccontextmanager
async def run_live_updates(app: FastAPI) -> AsyncIterator[None]:
    """Run the process's Redis subscriber and heartbeat. The API also starts without Redis."""
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    hub = app.state.live_hub = LiveHub()
    subscriber = ChangeSubscriber(app.state.services.settings, app.state.response_cache, hub)
    tasks = [asyncio.create_task(subscriber.run()), asyncio.create_task(hub.send_heartbeats())]
    try:
        await subscriber.started.wait()
        yield
    finally:
        await cancel_tasks(tasks)
