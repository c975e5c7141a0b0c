import socket
from dataclasses import replace
from datetime import UTC, datetime, timedelta
from email import message_from_bytes, policy

import pytest
import time_machine
from aiosmtpd.controller import Controller
from pydantic import HttpUrl, SecretStr

from naklen.broadcasts.daily_mail import render_daily_mail, send_daily_mail
from naklen.broadcasts.listings.models import ReviewItem, ReviewReason
from naklen.broadcasts.models import BroadcastSource
from naklen.broadcasts.tasks import DAILY_MAIL_TASK
from naklen.core.errors import UnavailableError
from naklen.ingestion.models import SourceStatus
from naklen.ingestion.sources import get_source_name
from naklen.jobs import create_worker
from tests.broadcasts.helpers import create_broadcasts
from tests.factories import create_record

NOW = datetime(2027, 1, 15, 5, tzinfo=UTC)
SOURCE_URL = HttpUrl("https://feed.invalid/scores?key=secret-key")


class Inbox:
    def __init__(self):
        self.messages = []

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@pytest.fixture(autouse=True)
def fixed_clock():
    with time_machine.travel(NOW):
        yield


@pytest.fixture
def smtp_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


@pytest.fixture
def inbox(smtp_port):
    controller = Controller(Inbox(), hostname="127.0.0.1", port=smtp_port)
    controller.start()
    yield controller.handler
    controller.stop()


def configure_services(services, **settings):
    return replace(services, settings=services.settings.model_copy(update=settings))


@pytest.fixture
def mail_services(services, smtp_port):
    return configure_services(
        services,
        smtp_url=SecretStr(f"smtp://127.0.0.1:{smtp_port}"),
        mail_sender="Naklen <naklen@example.com>",
        operator_email="operator@example.com",
    )


def get_mail_text(services):
    return render_daily_mail(services)[1]


def test_scheduled_task_delivers_the_mail(mail_services, inbox, event_id):
    worker = create_worker(mail_services)

    worker.tasks[worker.conf.beat_schedule[DAILY_MAIL_TASK]["task"]]()

    (message,) = inbox.messages
    assert message["To"] == "operator@example.com"
    assert message["Subject"] == "Naklen: 1 without a channel, 0 to review, 0 not updating"
    assert f"{event_id}  2027-01-17 19:00  Galatasaray - Fenerbahçe" in message.get_content()


def test_command_delivers_the_mail(run_command, inbox, smtp_port, monkeypatch):
    monkeypatch.setenv("SMTP_URL", f"smtp://127.0.0.1:{smtp_port}")
    monkeypatch.setenv("MAIL_SENDER", "naklen@example.com")
    monkeypatch.setenv("OPERATOR_EMAIL", "operator@example.com")

    assert run_command("send-daily-mail").exit_code == 0
    assert len(inbox.messages) == 1


def test_mail_is_not_scheduled_without_its_settings(services):
    assert DAILY_MAIL_TASK not in create_worker(services).conf.beat_schedule


def test_stopped_smtp_server_is_reported_as_unavailable(mail_services):
    with pytest.raises(UnavailableError, match="SMTP_URL"):
        send_daily_mail(mail_services)


@pytest.mark.parametrize(
    ("fields", "is_listed"),
    [
        ({"startAt": NOW + timedelta(hours=71)}, True),
        ({"startAt": NOW + timedelta(hours=73)}, False),
        ({"startAt": NOW - timedelta(hours=1)}, False),
        ({"startAt": "2027-01-18T12:00:00Z", "isStartTimeConfirmed": False}, True),
        ({"status": "postponed"}, False),
        ({"broadcasts": create_broadcasts("trt-1")}, False),
    ],
)
def test_only_upcoming_events_with_no_confirmed_channel_are_listed(
    services, ingest, fields, is_listed
):
    event_id = ingest(create_record(**fields)).event_ids["derby"]

    assert (event_id in get_mail_text(services)) is is_listed


def test_event_recorded_as_no_broadcast_is_not_listed(services, run_command, event_id):
    run_command(f"set-no-broadcast {event_id}")

    assert event_id not in get_mail_text(services)


def test_open_review_item_is_listed_with_its_title_as_text(services):
    item = ReviewItem(
        id="item-1",
        reason=ReviewReason.TIME_MISMATCH,
        source=BroadcastSource.OPERATOR,
        title="A & B - {{ C }}",
        start_at=NOW,
        broadcasts=[],
    )
    with services.begin_transaction() as session:
        session.add(item)

    assert "item-1  2027-01-15 08:00  A & B - {{ C }}: time mismatch\n" in get_mail_text(services)


@pytest.mark.parametrize(
    ("setting", "age", "is_listed"),
    [
        ("feed_urls", timedelta(minutes=1), False),
        ("feed_urls", timedelta(hours=1), True),
        ("xmltv_urls", timedelta(hours=12), False),
        ("xmltv_urls", timedelta(hours=25), True),
    ],
)
def test_source_is_listed_once_its_last_success_is_old(services, setting, age, is_listed):
    name = get_source_name(SOURCE_URL)
    with services.begin_transaction() as session:
        session.add(SourceStatus(name=name, last_success_at=NOW - age, last_error="HTTP 502"))

    text = get_mail_text(configure_services(services, **{setting: [SOURCE_URL]}))

    assert (f"{name}: last updated" in text and "; HTTP 502\n" in text) is is_listed


def test_source_that_never_succeeded_is_listed_without_its_api_key(services):
    text = get_mail_text(configure_services(services, feed_urls=[SOURCE_URL]))

    assert f"{get_source_name(SOURCE_URL)}: never updated\n" in text
    assert "secret-key" not in text
