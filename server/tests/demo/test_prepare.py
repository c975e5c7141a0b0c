import socket

import pytest

from dev import prepare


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
