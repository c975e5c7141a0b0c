import json
from datetime import UTC, datetime

import httpx
import pytest
from fastapi import FastAPI
from fastapi.testclient import TestClient
from structlog.testing import capture_logs

from dev import push_gateway
from naklen.alerts.enums import AlertType, Platform
from naklen.alerts.sender import GatewayError, GatewaySender, Push, PushMessage

MESSAGE = PushMessage(
    id="push-id",
    collapse_id="collapse-id",
    type=AlertType.GOAL_CANCELLED,
    event_id="derby",
    title="Galatasaray 0-0 Fenerbahçe",
    body="Gol iptal",
    expires_at=datetime(2027, 1, 17, tzinfo=UTC),
)


@pytest.fixture
def gateway():
    app = FastAPI()
    app.include_router(push_gateway.router)
    with TestClient(app, base_url="http://testserver/push-gateway") as client:
        yield client


def send_push(client, tokens=("token",), platform=Platform.ANDROID):
    sender = GatewaySender(client, "com.naklen.app")
    return sender.send_pushes([Push(MESSAGE, platform, list(tokens))])


def create_mock_client(handle_request):
    return httpx.Client(base_url="http://gateway", transport=httpx.MockTransport(handle_request))


def capture_notification(platform):
    notifications = []

    def handle_request(request):
        notifications.extend(json.loads(request.content)["notifications"])
        return httpx.Response(200, json={"counts": 1, "logs": None})

    send_push(create_mock_client(handle_request), platform=platform)
    return notifications[0]


def test_ios_notification_has_the_topic_and_the_collapse_id():
    notification = capture_notification(Platform.IOS)

    fields = [notification[name] for name in ("platform", "topic", "collapse_id")]
    assert fields == [1, "com.naklen.app", "collapse-id"]


def test_android_notification_has_a_tag_and_a_channel_but_no_topic():
    notification = capture_notification(Platform.ANDROID)

    assert "topic" not in notification
    assert notification["android"]["notification"] == {"tag": "collapse-id", "channel_id": "goal"}


def test_gateway_relays_a_push_to_its_device(gateway):
    with gateway.websocket_connect("/push-gateway/devices/token") as socket:
        send_push(gateway)

        message = socket.receive_json()

    assert (message["body"], message["data"]["eventId"]) == ("Gol iptal", "derby")


def test_large_push_stays_within_the_gateway_limits(gateway):
    tokens = [f"token-{index}" for index in range(50_001)]

    assert send_push(gateway, [*tokens, "invalid-last"]) == {"invalid-last"}


@pytest.mark.parametrize("platform", Platform)
def test_unregistered_token_is_reported(gateway, platform):
    assert send_push(gateway, ["token", "invalid-1"], platform) == {"invalid-1"}


def test_temporary_failure_keeps_the_token():
    body = {"counts": 1, "logs": [{"token": "token", "error": "TooManyRequests"}]}

    assert send_push(create_mock_client(lambda _: httpx.Response(200, json=body))) == set()


def test_dropped_platform_is_logged():
    with capture_logs() as logs:
        send_push(create_mock_client(lambda _: httpx.Response(200, json={"counts": 0})))

    assert [log["event"] for log in logs] == ["pushes_dropped"]


@pytest.mark.parametrize("response", [httpx.Response(502), httpx.Response(200, text="<html>")])
def test_bad_response_raises_a_gateway_error(response):
    with pytest.raises(GatewayError):
        send_push(create_mock_client(lambda _: response))


def test_timeout_pauses_further_requests():
    requests = []

    def handle_request(request):
        requests.append(request)
        raise httpx.ReadTimeout("timed out")

    sender = GatewaySender(create_mock_client(handle_request), "com.naklen.app")
    for _ in range(2):
        with pytest.raises(GatewayError):
            sender.send_pushes([Push(MESSAGE, Platform.IOS, ["token"])])

    assert len(requests) == 1
