import pytest

from naklen.alerts.delivery import BATCH_SIZE, deliver_event_alerts, list_pending_event_ids
from tests.alerts.factories import RecordingSender, create_live_record, register_device


@pytest.fixture
def sender():
    return RecordingSender()


@pytest.fixture
def deliver_alerts(services, sender):
    """Do the worker's job: send every pending alert."""

    def deliver_pending_alerts(batch_size=BATCH_SIZE):
        with services.begin_transaction() as session:
            event_ids = list_pending_event_ids(session)
        for event_id in event_ids:
            deliver_event_alerts(services, sender, event_id, batch_size)

    return deliver_pending_alerts


@pytest.fixture
def ingest_updates(client, ingest, deliver_alerts, sender):
    """Ingest `records` one by one, and return what a follower of the match reads."""

    def ingest_records(first_record, *records, language="tr"):
        event_id = ingest(first_record).event_ids["derby"]
        preferences = [{"scope": "event", "targetId": event_id}]
        register_device(client, [], preferences, language=language)
        for record in records:
            ingest(record)
        deliver_alerts()
        return [(message.title, message.body) for message in sender.get_messages()]

    return ingest_records


@pytest.fixture
def event_id(ingest):
    """The id of a match that is live at 0-0."""
    return ingest(create_live_record()).event_ids["derby"]
