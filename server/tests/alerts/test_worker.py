"""Real worker processes, the real sender and an HTTP gateway that stalls on request."""

import json
from collections import Counter
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from queue import Queue
from threading import Event, Thread

import pytest

from benchmarks.alerts import create_worker_process, insert_devices
from naklen.alerts.delivery import BATCH_SIZE
from tests.alerts.factories import create_live_record

DEVICE_COUNT = 2 * BATCH_SIZE + 100
TIMEOUT_SECONDS = 90


class StallingGateway(BaseHTTPRequestHandler):
    """Queues each request's `(token, push id)` pairs, and does not answer the second request."""

    def do_POST(self):
        body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        pushes = [
            (token, notification["data"]["id"])
            for notification in body["notifications"]
            for token in notification["tokens"]
        ]
        self.server.request_count += 1
        self.server.batches.put(pushes)
        if self.server.request_count == 2:
            self.server.is_closing.wait(TIMEOUT_SECONDS)
            return
        self.send_response(200)
        self.end_headers()
        self.wfile.write(json.dumps({"counts": len(pushes)}).encode())


@pytest.fixture
def gateway():
    with ThreadingHTTPServer(("127.0.0.1", 0), StallingGateway) as server:
        server.request_count, server.batches, server.is_closing = 0, Queue(), Event()
        Thread(target=server.serve_forever, daemon=True).start()
        yield server
        server.is_closing.set()
        server.shutdown()


def receive_pushes(gateway, batch_count):
    batches = [gateway.batches.get(timeout=TIMEOUT_SECONDS) for _ in range(batch_count)]
    return Counter(push for batch in batches for push in batch)


def test_killed_worker_loses_no_push_and_repeats_one_batch_under_the_same_id(
    services, ingest, event_id, gateway, tmp_path
):
    insert_devices(services, DEVICE_COUNT, recipient_interval=1)
    gateway_url = f"http://127.0.0.1:{gateway.server_port}"

    # Leaving the block sends SIGKILL. Without beat, only the enqueued task can start the fan-out.
    with create_worker_process(services, gateway_url):
        ingest(create_live_record(1, 0))
        pushes = receive_pushes(gateway, 2)
    with create_worker_process(
        services, gateway_url, "--beat", f"--schedule={tmp_path / 'schedule'}"
    ):
        pushes += receive_pushes(gateway, 2)

    assert len({token for token, _ in pushes}) == DEVICE_COUNT
    assert len({push_id for _, push_id in pushes}) == 1
    assert pushes.total() == DEVICE_COUNT + BATCH_SIZE
