import socket
import threading
from contextlib import ExitStack, contextmanager

import httpx
import pytest
import uvicorn
from websockets.sync.client import connect

from naklen.api import create_api
from tests.live.helpers import receive_message, wait_until


@contextmanager
def run_server(app):
    """Serve `app` on a loopback port, and yield its `host:port`."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        server = uvicorn.Server(uvicorn.Config(app, log_config=None, timeout_graceful_shutdown=1))
        thread = threading.Thread(target=server.run, args=[[listener]])
        thread.start()
        try:
            wait_until(lambda: server.started)
            yield f"127.0.0.1:{listener.getsockname()[1]}"
        finally:
            server.should_exit = True
            thread.join()


@pytest.fixture
def app(services):
    return create_api(services)


@pytest.fixture
def address(app):
    with run_server(app) as address:
        yield address


@pytest.fixture
def http(address):
    """A client of the running server. Unlike `client`, it does not bypass the cache."""
    with httpx.Client(base_url=f"http://{address}", timeout=10) as client:
        yield client


@pytest.fixture
def open_socket(address):
    """Connect to `/live`, and return once the first heartbeat confirms the subscription."""
    with ExitStack() as stack:

        def connect_and_wait(query=""):
            websocket = stack.enter_context(connect(f"ws://{address}/live{query}"))
            assert receive_message(websocket)["type"] == "heartbeat"
            return websocket

        yield connect_and_wait
