"""These tests stop and start a `redis-server` process of their own."""

import signal
import socket
import subprocess

import pytest

from naklen.live import subscriber
from tests.factories import OPERATOR_HEADERS, create_scored_record, get_events
from tests.live.helpers import receive_update, wait_until


class RedisServer:
    def __init__(self, directory):
        self.directory = directory
        with socket.create_server(("127.0.0.1", 0)) as listener:
            self.port = listener.getsockname()[1]

    def start(self):
        command = ["redis-server", "--bind", "127.0.0.1", "--port", str(self.port), "--save", ""]
        self.process = subprocess.Popen(command, cwd=self.directory, stdout=subprocess.DEVNULL)
        wait_until(self.is_listening)

    def is_listening(self):
        with socket.socket() as connection:
            return connection.connect_ex(("127.0.0.1", self.port)) == 0

    def stop(self):
        self.process.kill()
        self.process.wait()


@pytest.fixture
def redis_server(tmp_path):
    server = RedisServer(tmp_path)
    server.start()
    yield server
    server.stop()


@pytest.fixture
def settings(settings, redis_server):
    return settings.model_copy(update={"redis_url": f"redis://127.0.0.1:{redis_server.port}"})


def post_score(http, home_score):
    document = {"source": "provider", "events": [create_scored_record("live", home_score, 0)]}
    assert http.post("/operator/feed", json=document, headers=OPERATOR_HEADERS).status_code == 200


def wait_for_listed_score(http, home_score):
    wait_until(lambda: [event["homeScore"] for event in get_events(http)] == [home_score])


def test_reads_and_ingestion_continue_while_redis_is_stopped(http, redis_server):
    post_score(http, 0)
    wait_for_listed_score(http, 0)
    redis_server.stop()

    post_score(http, 1)

    wait_for_listed_score(http, 1)
    redis_server.start()


def test_open_socket_is_told_to_refetch_and_resumes_when_redis_returns(
    http, open_socket, redis_server
):
    websocket = open_socket()
    redis_server.stop()
    post_score(http, 1)

    redis_server.start()

    assert receive_update(websocket)["type"] == "refetch"
    post_score(http, 2)
    assert receive_update(websocket)["events"][0]["homeScore"] == 2


def test_api_started_without_redis_subscribes_when_it_appears(services, redis_server, request):
    redis_server.stop()
    websocket = request.getfixturevalue("open_socket")()

    redis_server.start()

    assert receive_update(websocket)["type"] == "refetch"


def test_unresponsive_redis_is_detected_by_ping(app, address, redis_server, monkeypatch):
    monkeypatch.setattr(subscriber, "PING_INTERVAL_SECONDS", 0.2)

    redis_server.process.send_signal(signal.SIGSTOP)
    wait_until(lambda: not app.state.response_cache.is_receiving_changes)

    redis_server.process.send_signal(signal.SIGCONT)
    wait_until(lambda: app.state.response_cache.is_receiving_changes)
