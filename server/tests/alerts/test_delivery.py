import socket
from datetime import timedelta

import pytest
from structlog.testing import capture_logs

from naklen.alerts.delivery import deliver_event_alerts, lock_next_alert
from naklen.alerts.enqueueing import enqueue_deliveries
from naklen.alerts.outbox import purge_outbox
from naklen.alerts.sender import GatewayError
from naklen.core.clock import get_current_time
from naklen.core.services import create_services
from naklen.core.task_queue import create_task_queue
from naklen.ingestion.feed import FeedDocument
from naklen.ingestion.service import ingest_feed
from tests.alerts.factories import RecordingSender, count_rows, create_live_record, register_device


class SenderThatFailsAfterOneBatch(RecordingSender):
    def send_pushes(self, pushes):
        if self.pushes:
            raise GatewayError("The gateway answered 502")
        return super().send_pushes(pushes)


@pytest.fixture
def goal_document(client, event_id):
    register_device(client)
    return FeedDocument(source="provider", events=[create_live_record(1, 0)])


def test_gateway_failure_resumes_at_the_failed_batch(
    services, client, ingest, deliver_alerts, sender, event_id
):
    for token in ("first", "second"):
        register_device(client, pushToken=token)
    ingest(create_live_record(1, 0))
    with pytest.raises(GatewayError):
        deliver_event_alerts(services, SenderThatFailsAfterOneBatch(), event_id, batch_size=1)

    deliver_alerts()

    assert [push.tokens for push in sender.pushes] == [["second"]]


def test_later_alert_waits_while_another_worker_holds_the_first(
    services, client, ingest, deliver_alerts, sender, event_id
):
    register_device(client)
    ingest(create_live_record(2, 0))

    with services.begin_transaction() as session:
        lock_next_alert(session, event_id)
        deliver_alerts()

    assert sender.pushes == []


def test_alert_pending_for_over_ten_minutes_is_dropped(
    client, ingest, deliver_alerts, sender, event_id, time_machine
):
    register_device(client)
    ingest(create_live_record(1, 0))
    time_machine.move_to(get_current_time() + timedelta(minutes=11))

    deliver_alerts()

    assert sender.pushes == []


def test_rolled_back_ingestion_leaves_no_alert(services, goal_document):
    with services.begin_transaction() as session:
        ingest_feed(session, goal_document)
        session.rollback()
        session.info.clear()

    assert count_rows(services, "alerts") == 0


@pytest.fixture
def offline_settings(settings):
    """Settings whose Redis address is a port that is reserved here and refuses connections."""
    with socket.socket() as reserved:
        reserved.bind(("127.0.0.1", 0))
        redis_url = f"redis://127.0.0.1:{reserved.getsockname()[1]}"
        yield settings.model_copy(update={"redis_url": redis_url})


def test_enqueueing_without_redis_logs_and_returns(offline_settings):
    with capture_logs() as logs:
        enqueue_deliveries(create_task_queue(offline_settings), ["event"])

    assert [log["event"] for log in logs] == ["alerts_not_enqueued"]


def test_goal_ingested_without_redis_is_delivered_later(
    offline_settings, goal_document, deliver_alerts, sender
):
    offline_services = create_services(offline_settings)

    with offline_services.begin_transaction() as session:
        ingest_feed(session, goal_document)
    offline_services.engine.dispose()
    deliver_alerts()

    assert len(sender.get_messages()) == 1


@pytest.mark.parametrize(("age_days", "expected_count"), [(6, 1), (8, 0)])
def test_purge_keeps_a_week(services, ingest, event_id, time_machine, age_days, expected_count):
    ingest(create_live_record(1, 0))
    time_machine.move_to(get_current_time() + timedelta(days=age_days))

    with services.begin_transaction() as session:
        purge_outbox(session)

    assert count_rows(services, "alerts") == expected_count
