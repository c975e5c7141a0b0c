import json
import socket

import pytest
from websockets import ConnectionClosed, InvalidStatus
from websockets.sync.client import connect

from naklen.live import changes, hub, router
from naklen.live.changes import get_changes_channel, increment_revisions
from tests.factories import create_record, create_scored_record
from tests.live.helpers import receive_message, receive_update, wait_until

OTHER_MATCH = create_record(id="other", home="Göztepe", away="Samsunspor")


def get_close_code(websocket):
    with pytest.raises(ConnectionClosed) as closed:
        receive_update(websocket)
    return closed.value.rcvd.code


def test_committed_score_reaches_every_websocket(open_socket, ingest):
    websockets = [open_socket(), open_socket()]

    ingest(create_scored_record("live", 1, 0))

    scores = [receive_update(websocket)["events"][0]["homeScore"] for websocket in websockets]
    assert scores == [1, 1]


def test_committed_score_reaches_the_event_stream(http, ingest):
    with http.stream("GET", "/live/stream") as response:
        lines = (line for line in response.iter_lines() if line.startswith("data: "))
        messages = (json.loads(line.removeprefix("data: ")) for line in lines)
        assert next(messages)["type"] == "heartbeat"

        ingest(create_scored_record("live", 1, 0))

        assert next(messages)["events"][0]["homeScore"] == 1


def test_socket_with_event_ids_receives_only_those_events(ingest, request):
    event_id = ingest(create_record()).event_ids["derby"]
    websocket = request.getfixturevalue("open_socket")(f"?eventId={event_id}")

    ingest(OTHER_MATCH)
    ingest(create_scored_record("live", 1, 0), OTHER_MATCH | {"status": "live"})

    assert [event["id"] for event in receive_update(websocket)["events"]] == [event_id]


def test_rolled_back_change_is_not_pushed(open_socket, ingest, services):
    websocket = open_socket()
    event_id = ingest(create_record()).event_ids["derby"]
    receive_update(websocket)

    def increment_and_fail():
        with services.begin_transaction() as session:
            increment_revisions(session, [event_id])
            raise LookupError

    with pytest.raises(LookupError):
        increment_and_fail()
    other_id = ingest(OTHER_MATCH).event_ids["other"]

    assert receive_update(websocket)["events"][0]["id"] == other_id


def test_detail_read_after_a_push_has_the_pushed_revision(open_socket, http, ingest):
    websocket = open_socket()
    for home_score in range(5):
        ingest(create_scored_record("live", home_score, 0))
        (pushed,) = receive_update(websocket)["events"]

        assert http.get(f"/events/{pushed['id']}").json()["revision"] == pushed["revision"]


def test_revision_parameter_is_honoured_by_a_process_that_missed_the_change(
    http, ingest, services, monkeypatch
):
    monkeypatch.setattr(services.redis, "publish", lambda _channel, _message: 0)
    url = f"/events/{ingest(create_record()).event_ids['derby']}"
    next_revision = http.get(url).json()["revision"] + 1

    ingest(create_scored_record("live", 1, 0))

    assert http.get(url, params={"revision": next_revision}).json()["homeScore"] == 1


def test_commit_over_the_message_limit_is_announced_as_refetch(open_socket, ingest, monkeypatch):
    monkeypatch.setattr(changes, "MAX_PUSHED_EVENT_COUNT", 1)
    websocket = open_socket()

    ingest(create_record(), OTHER_MATCH)

    assert receive_update(websocket) == {"type": "refetch", "events": []}


def test_unreadable_redis_message_is_announced_as_refetch(open_socket, services):
    websocket = open_socket()

    services.redis.publish(get_changes_channel(services.settings.deployment_name), "not JSON")

    assert receive_update(websocket)["type"] == "refetch"


def test_idle_socket_receives_heartbeats(monkeypatch, request):
    monkeypatch.setattr(hub, "HEARTBEAT_INTERVAL_SECONDS", 0.05)
    websocket = request.getfixturevalue("open_socket")()

    assert receive_message(websocket)["type"] == "heartbeat"


def test_message_from_the_client_closes_the_socket(open_socket):
    websocket = open_socket()

    websocket.send("hello")

    assert get_close_code(websocket) == 1003


def test_closed_connections_release_their_subscriptions(app, open_socket, http):
    with open_socket(), http.stream("GET", "/live/stream"):
        wait_until(lambda: len(app.state.live_hub.subscriptions) == 2)

    wait_until(lambda: not app.state.live_hub.subscriptions)


def test_connection_over_the_process_limit_is_refused(app, address, open_socket, http):
    app.state.live_hub.max_subscription_count = 1
    open_socket()

    with connect(f"ws://{address}/live") as websocket:
        assert get_close_code(websocket) == 1013
    assert http.get("/live/stream").status_code == 503


def test_more_than_100_event_ids_are_refused(address, http):
    query = "&".join(f"eventId=e{index}" for index in range(101))

    with pytest.raises(InvalidStatus):
        connect(f"ws://{address}/live?{query}")
    assert http.get(f"/live/stream?{query}").status_code == 422


@pytest.mark.parametrize("path", ["/live", "/live/stream"])
def test_client_that_stops_reading_is_dropped(app, address, services, ingest, monkeypatch, path):
    monkeypatch.setattr(router, "SEND_TIMEOUT_SECONDS", 0.1)
    event_id = ingest(create_record()).event_ids["derby"]
    with services.begin_transaction() as session:
        increment_revisions(session, [event_id])
        (state,) = changes.collect_changes(session).events
    large_changes = changes.Changes(events=[state] * changes.MAX_PUSHED_EVENT_COUNT)
    upgrade_headers = (
        "Connection: Upgrade\r\nUpgrade: websocket\r\nSec-WebSocket-Version: 13\r\n"
        "Sec-WebSocket-Key: AAAAAAAAAAAAAAAAAAAAAA==\r\n"
    )
    headers = upgrade_headers if path == "/live" else ""

    def publish_and_check_dropped():
        changes.publish_changes(services.redis, services.settings.deployment_name, large_changes)
        return not app.state.live_hub.subscriptions

    with socket.create_connection(address.split(":")) as connection:
        connection.sendall(f"GET {path} HTTP/1.1\r\nHost: {address}\r\n{headers}\r\n".encode())
        wait_until(lambda: app.state.live_hub.subscriptions)

        wait_until(publish_and_check_dropped)
