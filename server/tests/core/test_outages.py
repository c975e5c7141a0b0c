from dataclasses import replace

import pytest
from fastapi.testclient import TestClient
from redis import Redis

from naklen.api import create_api
from naklen.core.database import create_database_engine
from tests.factories import OPERATOR_HEADERS, create_record, get_only_event


@pytest.fixture
def services_without_redis(services, tmp_path):
    return replace(services, redis=Redis.from_url(f"unix://{tmp_path}/absent.sock"))


@pytest.mark.parametrize("path", ["/health", "/events"])
def test_route_answers_503_without_postgresql(services, tmp_path, path):
    engine = create_database_engine(f"postgresql:///naklen?host={tmp_path}")

    with TestClient(create_api(replace(services, engine=engine))) as client:
        response = client.get(path)

    assert (response.status_code, response.json()["error"]["code"]) == (503, "unavailable")


def test_route_that_needs_redis_answers_503_without_it(services_without_redis):
    app = create_api(services_without_redis)
    app.add_api_route("/ping", lambda: services_without_redis.redis.ping())

    response = TestClient(app).get("/ping")

    assert (response.status_code, response.json()["error"]["code"]) == (503, "unavailable")


def test_health_is_degraded_without_redis(services_without_redis):
    client = TestClient(create_api(services_without_redis))

    assert client.get("/health").json()["status"] == "degraded"


def test_write_is_stored_without_redis(services_without_redis, client):
    document = {"source": "provider", "events": [create_record()]}

    TestClient(create_api(services_without_redis)).post(
        "/operator/feed", json=document, headers=OPERATOR_HEADERS
    ).raise_for_status()

    assert get_only_event(client)["round"] == "17"
