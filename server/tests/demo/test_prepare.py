import socket

import pytest

from dev import prepare
from dev.demo.version import SOURCE_NAME
from tests.factories import create_record, get_events


@pytest.fixture
def closed_port():
    """A loopback port that this test holds and on which nothing listens."""
    with socket.socket() as holder:
        holder.bind(("127.0.0.1", 0))
        yield holder.getsockname()[1]


@pytest.mark.parametrize(
    ("variable", "scheme"), [("DATABASE_URL", "postgresql"), ("REDIS_URL", "redis")]
)
def test_unreachable_service_exits_with_the_variable_to_set(
    monkeypatch, closed_port, variable, scheme
):
    monkeypatch.setenv(variable, f"{scheme}://127.0.0.1:{closed_port}/0")

    with pytest.raises(SystemExit, match=f"set {variable}"):
        prepare.main()


@pytest.mark.parametrize(
    ("source", "expected_count"),
    [("demo-00000000", 0), (SOURCE_NAME, 1), ("provider", 1)],
    ids=["outdated", "current", "other"],
)
def test_only_an_outdated_demos_events_are_deleted(
    services, ingest, client, source, expected_count
):
    ingest(create_record(broadcasts=[{"channelId": "trt-1"}]), source=source)

    with services.begin_transaction() as session:
        prepare.delete_outdated_demo(session)

    assert len(get_events(client)) == expected_count
