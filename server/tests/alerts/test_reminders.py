from datetime import timedelta

import pytest

from naklen.core.clock import get_current_time
from tests.alerts.factories import HOME_TEAM_ID
from tests.factories import create_record


def create_upcoming_record(day_count=1, **fields):
    start_at = get_current_time() + timedelta(days=day_count)
    return create_record(startAt=start_at.isoformat(), **fields)


def fetch_reminder_events(client, **targets):
    return client.post("/reminders/events", json=targets).json()


def test_team_event_comes_with_its_channel(client, ingest):
    ingest(create_upcoming_record(broadcasts=[{"channelId": "trt-1"}]))

    result = fetch_reminder_events(client, teamIds=[HOME_TEAM_ID])

    assert [channel["name"] for channel in result["channels"]] == ["TRT 1"]


@pytest.mark.parametrize(
    "fields",
    [
        {"home": "Beşiktaş"},
        {"status": "postponed"},
        {"isStartTimeConfirmed": False},
        {"day_count": -1},
        {"day_count": 31},
    ],
)
def test_event_that_needs_no_reminder_is_left_out(client, ingest, fields):
    ingest(create_upcoming_record(**fields))

    assert fetch_reminder_events(client, teamIds=[HOME_TEAM_ID])["events"] == []


def test_named_event_is_returned_after_its_postponement(client, ingest):
    event_id = ingest(create_upcoming_record(status="postponed")).event_ids["derby"]

    result = fetch_reminder_events(client, eventIds=[event_id, "unknown"])

    assert [event["status"] for event in result["events"]] == ["postponed"]
