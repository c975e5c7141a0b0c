import pytest
from fastapi.testclient import TestClient
from typer.testing import CliRunner

from naklen.cli import app as cli
from naklen.live.changes import Changes, get_changes_channel
from tests.factories import OPERATOR_HEADERS, create_record


@pytest.fixture
def operator_client(client):
    return TestClient(client.app, base_url="http://testserver/operator", headers=OPERATOR_HEADERS)


@pytest.fixture
def event_id(ingest):
    """The derby, which only the Süper Lig's rights rule gives a channel."""
    return ingest(create_record()).event_ids["derby"]


@pytest.fixture
def run_command(command_environment):
    return lambda arguments: CliRunner().invoke(cli, arguments, catch_exceptions=False)


@pytest.fixture
def subscribe_to_changes(services):
    """Subscribe, and return a function that reads the next announcement, or None."""
    with services.redis.pubsub() as subscription:

        def read_changes():
            message = subscription.get_message(timeout=0.5)
            return Changes.model_validate_json(message["data"]) if message else None

        def open_subscription():
            subscription.subscribe(get_changes_channel(services.settings.deployment_name))
            subscription.get_message(timeout=5)
            return read_changes

        yield open_subscription
