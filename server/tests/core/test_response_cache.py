import asyncio
import json
import threading
from datetime import timedelta

import pytest
import time_machine
from pydantic import RootModel

from naklen.core import response_cache
from naklen.core.response_cache import ENTRY_OVERHEAD_BYTES, ResponseCache

pytestmark = pytest.mark.anyio


class CountingLoader:
    """Its body is the number of loads so far."""

    def __init__(self):
        self.load_count = 0
        self.may_finish = threading.Event()
        self.may_finish.set()

    def __call__(self, _session):
        self.load_count += 1
        body = RootModel[int](self.load_count)
        self.may_finish.wait(timeout=5)
        return body


@pytest.fixture
def anyio_backend():
    return "asyncio"


@pytest.fixture(autouse=True)
def wall_clock():
    with time_machine.travel("2027-01-11T23:59:59.9+03:00", tick=False) as wall_clock:
        yield wall_clock


@pytest.fixture
def loader():
    return CountingLoader()


@pytest.fixture
def cache(services, monkeypatch):
    """A subscribed cache whose outdated bodies expire at once."""
    monkeypatch.setattr(response_cache, "MAX_STALE_SECONDS", 0)
    cache = ResponseCache(services, max_total_bytes=3 * ENTRY_OVERHEAD_BYTES)
    cache.is_receiving_changes = True
    return cache


@pytest.fixture
def read(cache, loader):
    async def read_body(key="list", event_id=None):
        return json.loads((await cache.get_body(key, loader, event_id)).plain)

    return read_body


async def test_concurrent_requests_share_one_load(read):
    assert set(await asyncio.gather(*(read() for _ in range(1000)))) == {1}


async def test_list_is_rebuilt_once_per_change(cache, read):
    bodies = [await read(), await read()]
    cache.invalidate_events(["derby"])

    assert [*bodies, await read(), await read()] == [1, 1, 2, 2]


async def test_changes_within_the_stale_limit_cause_no_rebuild(cache, read, monkeypatch):
    monkeypatch.setattr(response_cache, "MAX_STALE_SECONDS", 60)
    await read()
    cache.invalidate_events(["derby"])

    assert await read() == 1


@pytest.mark.parametrize(("changed_id", "expected"), [("derby", 2), ("other", 1)])
async def test_detail_is_rebuilt_at_once_only_for_its_own_event(
    cache, read, monkeypatch, changed_id, expected
):
    monkeypatch.setattr(response_cache, "MAX_STALE_SECONDS", 60)
    await read("detail", "derby")
    cache.invalidate_events([changed_id])

    assert await read("detail", "derby") == expected


@pytest.mark.parametrize("event_id", ["derby", None])
async def test_request_after_a_change_does_not_join_an_earlier_load(cache, loader, read, event_id):
    loader.may_finish.clear()
    earlier = asyncio.create_task(read(event_id=event_id))
    while loader.load_count == 0:
        await asyncio.sleep(0.001)
    cache.invalidate_events(["derby"])
    later = asyncio.create_task(read(event_id=event_id))
    await asyncio.sleep(0)
    loader.may_finish.set()

    assert (await earlier, await later) == (1, 2)


@pytest.mark.parametrize("event_id", ["derby", None])
async def test_without_change_signals_no_body_outlives_the_stale_limit(cache, read, event_id):
    await read(event_id=event_id)
    cache.is_receiving_changes = False

    assert await read(event_id=event_id) == 2


async def test_unchanged_body_expires_at_the_maximum_age(read, monkeypatch):
    await read()
    monkeypatch.setattr(response_cache, "MAX_AGE_SECONDS", 0)

    assert await read() == 2


async def test_body_is_rebuilt_after_midnight(read, wall_clock):
    await read()
    wall_clock.shift(timedelta(seconds=0.2))

    assert await read() == 2


async def test_find_body_returns_only_a_loaded_and_fresh_body(cache, read):
    assert cache.find_body("list") is None
    await read()
    assert cache.find_body("list").plain == b"1"

    cache.invalidate_events(["derby"])

    assert cache.find_body("list") is None


async def test_error_is_not_cached(cache, read):
    def raise_error(_session):
        raise LookupError

    with pytest.raises(LookupError):
        await cache.get_body("list", raise_error)

    assert await read() == 1


async def test_least_recently_used_body_is_evicted_over_the_byte_limit(read):
    for key in ("first", "second", "first", "third"):
        await read(key)

    assert (await read("first"), await read("second")) == (1, 4)


async def test_cancelled_request_does_not_cancel_the_shared_load(read):
    cancelled, waiting = asyncio.create_task(read()), asyncio.create_task(read())
    await asyncio.sleep(0)
    cancelled.cancel()

    assert await waiting == 1
