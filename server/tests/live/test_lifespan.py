import asyncio
from contextlib import suppress

from naklen.live.lifespan import cancel_tasks


def test_task_that_misses_one_cancellation_is_still_cancelled():
    async def miss_first_cancellation():
        with suppress(asyncio.CancelledError):
            await asyncio.sleep(10)
        await asyncio.sleep(10)

    async def start_and_cancel_task():
        task = asyncio.create_task(miss_first_cancellation())
        await asyncio.sleep(0)
        await cancel_tasks([task])
        return task

    assert asyncio.run(start_and_cancel_task()).cancelled()
