"""The production entry point, run by uvicorn on a Unix socket."""

import json
import os
import subprocess
import sys

import httpx
import pytest

from naklen.core.errors import ConfigurationError
from naklen.core.logs import redact_values
from naklen.core.settings import load_settings


@pytest.fixture
def start_server(command_environment, tmp_path_factory):
    socket_path = str(tmp_path_factory.mktemp("api") / "socket")
    processes = []

    def start_process(session_secret):
        command = [sys.executable, "-m", "uvicorn", "naklen.main:app", "--uds", socket_path]
        processes.append(
            subprocess.Popen(
                command,
                env=os.environ | {"SESSION_SECRET": session_secret},
                stdout=subprocess.PIPE,
                stderr=subprocess.STDOUT,
                text=True,
            )
        )
        return processes[-1], socket_path

    yield start_process
    for process in processes:
        process.kill()
        process.wait()


@pytest.mark.parametrize("session_secret", ["", "short-secret"])
def test_missing_or_short_session_secret_stops_the_server(start_server, session_secret):
    process, _ = start_server(session_secret)

    output, _ = process.communicate(timeout=60)

    assert process.returncode != 0
    assert json.loads(output.splitlines()[0])["error"] == (
        "SESSION_SECRET: must be a random value of 32 or more characters"
    )


def test_access_log_is_json_with_no_query_string_or_successful_read(start_server):
    process, socket_path = start_server("s" * 32)
    next(line for line in process.stdout if "Uvicorn running" in json.loads(line)["event"])
    with httpx.Client(transport=httpx.HTTPTransport(uds=socket_path)) as client:
        client.get("http://api/health")
        client.get("http://api/absent?token=secret")
    process.terminate()

    entries = [json.loads(line) for line in process.stdout]

    requests = [entry for entry in entries if entry["event"] == "request"]
    assert [(entry["method"], entry["path"], entry["status"]) for entry in requests] == [
        ("GET", "/absent", 404)
    ]


@pytest.mark.parametrize(
    ("message", "expected"),
    [
        ('"WebSocket /live?ids=a,b" [accepted]', '"WebSocket /live?[redacted]" [accepted]'),
        ("Key (email)=(fan@example.com) exists", "Key (email)=([redacted]) exists"),
        ("Invalid token eyJhbGc.eyJzdWI.c2ln", "Invalid token [redacted]"),
        ("Connected to redis://:password@redis/0", "Connected to redis://[redacted]@redis/0"),
    ],
)
def test_sensitive_text_is_redacted_from_log_entries(message, expected):
    assert redact_values(None, "info", {"exception": message}) == {"exception": expected}


@pytest.mark.parametrize(
    ("name", "value"),
    [("DATABASE_URL", "mysql://db"), ("REQUEST_RATE_LIMIT", "many"), ("FEED_URLS", "not-json")],
)
def test_invalid_variable_is_named_in_the_error(command_environment, monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(ConfigurationError, match=f"(?i){name}"):
        load_settings()
