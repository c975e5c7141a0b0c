from dataclasses import replace

import pytest
from fastapi import Depends
from fastapi.testclient import TestClient
from redis import Redis

from naklen.api import create_api
from naklen.core.rate_limit import get_client_key, limit_rate


def create_limited_client(services, host="192.0.2.1"):
    """A client of its own API process, with a route that allows two requests a minute."""
    app = create_api(services)
    app.add_api_route(
        "/limited", lambda: None, dependencies=[Depends(limit_rate("test", "2/minute"))]
    )
    return TestClient(app, client=(host, 50000))


def get_statuses(client, request_count):
    return [client.get("/limited").status_code for _ in range(request_count)]


def test_request_past_the_rate_gets_429_with_retry_after(services):
    client = create_limited_client(services)
    assert get_statuses(client, 2) == [200, 200]

    response = client.get("/limited")

    assert (response.status_code, response.json()["error"]["code"]) == (429, "rate_limited")
    assert 1 <= int(response.headers["Retry-After"]) <= 60


def test_api_processes_share_one_count(services):
    get_statuses(create_limited_client(services), 2)

    assert get_statuses(create_limited_client(services), 1) == [429]


def test_another_address_has_its_own_count(services):
    get_statuses(create_limited_client(services), 3)

    assert get_statuses(create_limited_client(services, "192.0.2.2"), 1) == [200]


def test_count_is_stored_under_the_deployment_prefix(services):
    get_statuses(create_limited_client(services), 1)

    assert services.redis.keys(f"{services.settings.deployment_name}:rate-limit:*")


def test_rate_is_enforced_per_process_without_redis(services, tmp_path):
    unavailable_redis = Redis.from_url(f"unix://{tmp_path}/absent.sock")
    client = create_limited_client(replace(services, redis=unavailable_redis))

    assert get_statuses(client, 3) == [200, 200, 429]


@pytest.mark.parametrize(
    ("host", "expected"),
    [
        ("192.0.2.1", "192.0.2.1"),
        ("::ffff:192.0.2.1", "192.0.2.1"),
        ("2001:db8:0:1:aaaa::1", "2001:db8:0:1::/64"),
        ("unknown", "unknown"),
    ],
)
def test_client_key_is_the_ipv4_address_or_the_ipv6_network(host, expected):
    assert get_client_key(host) == expected
