"""More requests than the API has threads or connections, and a database that does not answer."""

import asyncio
from dataclasses import replace

import httpx
import pytest
from sqlalchemy import text

from naklen.api import create_api
from naklen.core import connection_limiter, response_cache
from naklen.core.database import REQUEST_CONNECTION_COUNT
from tests.accounts.factories import create_session_headers, create_user

pytestmark = pytest.mark.anyio


@pytest.fixture
def anyio_backend():
    return "asyncio"


def create_client(services, **settings):
    app = create_api(replace(services, settings=services.settings.model_copy(update=settings)))
    app.state.response_cache.is_receiving_changes = True
    return create_client_of_app(app, "192.0.2.1")


def create_client_of_app(app, host):
    transport = httpx.ASGITransport(app, client=(host, 50000))
    client = httpx.AsyncClient(transport=transport, base_url="http://testserver")
    client.app = app
    return client


async def get_statuses(client, paths, **options):
    responses = await asyncio.gather(*(client.get(path, **options) for path in paths))
    return [response.status_code for response in responses]


@pytest.fixture
def headers(services):
    return create_session_headers(services, create_user(services))


@pytest.fixture
def blocking_connection(services):
    """A connection outside the API's pool, whose locks stall the API's queries."""
    with services.engine.connect() as connection:
        connection.execute(text("SET idle_in_transaction_session_timeout = '30s'"))
        connection.detach()
        yield connection


async def test_requests_that_outnumber_the_threads_all_succeed(services, headers, monkeypatch):
    monkeypatch.setattr(connection_limiter, "CONNECTION_TIMEOUT_SECONDS", 60)

    statuses = await get_statuses(create_client(services), ["/me"] * 120, headers=headers)

    assert set(statuses) == {200}


async def test_stalled_requests_cause_503_for_their_kind_and_do_not_block_cached_reads(
    services, headers, blocking_connection, monkeypatch
):
    monkeypatch.setattr(connection_limiter, "CONNECTION_TIMEOUT_SECONDS", 0.1)
    client = create_client(services)
    blocking_connection.execute(text("LOCK TABLE users"))
    requests = [
        asyncio.create_task(client.get("/me", headers=headers))
        for _ in range(REQUEST_CONNECTION_COUNT + 1)
    ]

    refusal = await next(asyncio.as_completed(requests))
    read = await client.get("/channels")
    blocking_connection.rollback()
    await asyncio.wait(requests)

    assert (refusal.json()["error"]["code"], read.status_code) == ("unavailable", 200)


async def test_cached_read_gets_503_when_its_query_stalls(
    services, blocking_connection, monkeypatch
):
    monkeypatch.setattr(response_cache, "LOAD_TIMEOUT_SECONDS", 0.1)
    blocking_connection.execute(text("LOCK TABLE channels"))

    statuses = await get_statuses(create_client(services), ["/channels"])
    blocking_connection.rollback()

    assert statuses == [503]


async def test_varied_query_strings_get_429_past_the_cache_miss_rate(services):
    client = create_client(services, cache_miss_rate_limit="2/minute")

    statuses = await get_statuses(client, [f"/channels?n={index}" for index in range(4)])

    assert sorted(statuses) == [200, 200, 429, 429]


async def test_simultaneous_requests_for_one_url_count_as_one_miss(services):
    client = create_client(services, cache_miss_rate_limit="1/minute")

    assert set(await get_statuses(client, ["/channels"] * 100)) == {200}


async def test_address_past_the_cache_miss_rate_does_not_limit_another(services):
    client = create_client(services, cache_miss_rate_limit="1/minute")
    await get_statuses(client, ["/channels", "/competitions"])
    other_client = create_client_of_app(client.app, "192.0.2.2")

    assert await get_statuses(other_client, ["/channels", "/competitions"]) == [200, 200]
