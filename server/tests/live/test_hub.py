import asyncio

from naklen.live.hub import MAX_QUEUED_MESSAGE_COUNT, LiveHub


def test_overflowing_subscription_ends_while_another_receives_everything():
    async def broadcast_to_slow_and_fast_client():
        hub = LiveHub()
        with hub.subscribe() as slow, hub.subscribe() as fast:
            fast_messages = aiter(fast)
            await anext(fast_messages)
            for index in range(MAX_QUEUED_MESSAGE_COUNT + 1):
                hub.broadcast_message(str(index))
                assert await anext(fast_messages) == str(index)
            return [message async for message in slow]

    assert asyncio.run(broadcast_to_slow_and_fast_client()) == []
