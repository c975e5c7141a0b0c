import json
import time

TIMEOUT_SECONDS = 15


def wait_until(is_satisfied):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not is_satisfied():
        assert time.monotonic() < deadline, f"Not satisfied within {TIMEOUT_SECONDS} s"
        time.sleep(0.02)


def receive_message(websocket):
    return json.loads(websocket.recv(timeout=TIMEOUT_SECONDS))


def receive_update(websocket):
    """Return the next message that is not a heartbeat."""
    message = receive_message(websocket)
    return receive_message(websocket) if message["type"] == "heartbeat" else message
