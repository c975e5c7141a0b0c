import asyncio
from dataclasses import replace

import pytest
from fastapi.testclient import TestClient

from naklen.api import create_api
from naklen.core.request_guard import MAX_BODY_BYTES, MAX_OPERATOR_BODY_BYTES
from tests.factories import OPERATOR_HEADERS, OPERATOR_TOKEN


def create_app(services, **settings):
    app = create_api(replace(services, settings=services.settings.model_copy(update=settings)))

    @app.post("/echo")
    def count_items(items: list[int]) -> int:
        return len(items)

    return app


def post_without_reading(app, path, headers):
    """Return the status of a request whose body must not be read."""
    messages = []

    async def receive():
        pytest.fail("The body was read")

    async def send(message):
        messages.append(message)

    encoded_headers = [(name.lower().encode(), value.encode()) for name, value in headers.items()]
    scope = {"type": "http", "method": "POST", "path": path, "headers": encoded_headers}
    asyncio.run(app(scope, receive, send))
    return messages[0]["status"]


@pytest.mark.parametrize("is_chunked", [False, True])
@pytest.mark.parametrize(
    ("path", "max_bytes", "limit_text"),
    [("/echo", MAX_BODY_BYTES, "1 MiB"), ("/operator/feed", MAX_OPERATOR_BODY_BYTES, "16 MiB")],
)
def test_body_past_the_limit_gets_413(services, path, max_bytes, limit_text, is_chunked):
    body = b" " * (max_bytes + 1)
    client = TestClient(create_app(services))

    response = client.post(
        path, content=iter([body]) if is_chunked else body, headers=OPERATOR_HEADERS
    )

    assert response.status_code == 413
    assert response.json()["error"] == {
        "code": "too_large",
        "message": f"The request body exceeds the limit of {limit_text}",
        "details": [],
    }


def test_body_at_the_limit_is_accepted(services):
    body = b"[1]".ljust(MAX_BODY_BYTES)
    headers = {"Content-Type": "application/json"}

    assert TestClient(create_app(services)).post("/echo", content=body, headers=headers).json() == 1


def test_declared_oversized_body_is_not_read(services):
    headers = {"Content-Length": str(MAX_BODY_BYTES + 1)}

    assert post_without_reading(create_app(services), "/echo", headers) == 413


@pytest.mark.parametrize(
    "authorization", ["", "Bearer", "Bearer wrong", "Bearer şifre", f"Basic {OPERATOR_TOKEN}"]
)
def test_wrong_operator_token_is_refused_before_the_body_is_read(services, authorization):
    headers = {"Authorization": authorization, "Content-Length": "100"}

    assert post_without_reading(create_app(services), "/operator/feed", headers) == 401


def test_operator_routes_answer_401_when_no_token_is_configured(services):
    client = TestClient(create_app(services, operator_token=None))

    response = client.post("/operator/feed", json={}, headers=OPERATOR_HEADERS)

    assert (response.status_code, response.json()["error"]["code"]) == (401, "unauthorized")


def test_uncached_routes_share_the_general_rate_limit(services):
    client = TestClient(create_app(services, request_rate_limit="2/minute"))
    paths = ["/health", f"/media/{'0' * 32}.png", "/health"]

    assert [client.get(path).status_code for path in paths] == [200, 404, 429]


def test_cached_reads_are_not_counted(services):
    client = TestClient(create_app(services, request_rate_limit="1/minute"))

    with client:
        assert {client.get("/channels").status_code for _ in range(5)} == {200}
