from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import update

from naklen.events.models import Event
from tests.factories import create_record, create_scored_record, get_events, get_only_event
from tests.ingestion.builders import create_incident, get_score, list_errors

NEXT_WEEK = "2027-01-24T16:00:00Z"


def test_reimport_changes_nothing(ingest, client):
    record = create_scored_record(
        "live",
        1,
        0,
        incidents=[create_incident("g1", 12)],
        stats=[{"key": "possession", "home": 55, "away": 45.0}],
        broadcasts=[{"channelId": "trt-1"}],
    )
    ingest(record)

    report = ingest(record)

    assert (report.unchanged, get_only_event(client)["revision"]) == (1, 1)


def test_moved_event_keeps_its_id_and_round(ingest, client):
    ingest(create_record(id=None))
    original = get_only_event(client)

    ingest(create_record(id=None, startAt="2027-02-10T17:00:00Z"))

    moved = get_only_event(client, "2027-02-10")
    assert (moved["id"], moved["round"], get_events(client)) == (original["id"], "17", [])


def test_two_sources_with_their_own_ids_and_spellings_share_one_event(ingest):
    first = ingest(create_record(id="a"))

    second = ingest(create_record(id="b", home="GALATASARAY SK"), source="other")

    assert second.event_ids["b"] == first.event_ids["a"]


@pytest.mark.parametrize("rounds", [("17", None), (None, "17")])
def test_records_with_and_without_a_round_share_one_event_that_has_it(ingest, client, rounds):
    for round_key in rounds:
        ingest(create_record(id=None, round=round_key))

    assert get_only_event(client)["round"] == "17"


def test_record_without_a_round_a_week_later_is_another_event(ingest):
    ingest(create_record(id=None))

    assert ingest(create_record(id=None, round=None, startAt=NEXT_WEEK)).created == 1


def test_two_ids_of_one_source_are_two_events(ingest):
    assert ingest(create_record(id="a"), create_record(id="b", startAt=NEXT_WEEK)).created == 2


def test_second_meeting_without_an_id_is_rejected_instead_of_replacing_the_first(ingest, client):
    report = ingest(create_record(id=None), create_record(id=None, startAt=NEXT_WEEK))

    assert list_errors(report) == [("events[1].startAt", "2027-01-24T16:00:00+00:00")]
    assert len(get_events(client)) == 1


def test_record_finds_its_event_after_another_source_changed_the_round(ingest):
    ingest(create_record(id=None))
    ingest(create_record(), source="other")
    ingest(create_record(round="18"), source="other")

    assert ingest(create_record(id=None)).created == 0


def test_two_records_of_one_event_apply_in_order_as_one_revision(ingest, client):
    ingest(create_scored_record("live", 1, 0), create_scored_record("live", 2, 0))

    event = get_only_event(client)
    assert (get_score(event), event["revision"]) == ((2, 0), 1)


def test_reimport_of_two_records_of_one_event_changes_nothing(ingest):
    records = (create_scored_record("live", 1, 0), create_scored_record("live", 2, 0))
    ingest(*records)

    assert ingest(*records).unchanged == 2


def test_new_score_and_new_channel_are_one_revision(ingest, client):
    ingest(create_record())

    ingest(create_scored_record("live", 0, 0, broadcasts=[{"channelId": "trt-1"}]))

    assert get_only_event(client)["revision"] == 2


def test_new_channel_alone_increments_the_revision(ingest, client):
    ingest(create_record())

    ingest(create_record(broadcasts=[{"channelId": "trt-1"}]))

    assert get_only_event(client)["revision"] == 2


def test_repeated_record_adopts_a_schedule_only_event_once(ingest, client, services):
    ingest(create_record(id=None, round=None))
    with services.begin_transaction() as session:
        session.execute(
            update(Event).values(
                id="listed", identity_key="listed", source_kind="listing", season_id=None
            )
        )

    ingest(create_record(id=None), create_scored_record("live", 0, 0, id=None))

    event = get_only_event(client)
    assert (event["id"], event["status"], event["isScheduleOnly"]) == ("listed", "live", False)


def test_concurrent_sources_create_one_event(ingest, client):
    record = create_record(home="Yeni Takım", away="Öteki Takım")

    with ThreadPoolExecutor(4) as executor:
        reports = list(executor.map(lambda name: ingest(record, source=name), "abcd"))

    assert (sum(report.created for report in reports), len(get_events(client))) == (1, 1)


def test_concurrent_updates_each_get_a_revision(ingest, client):
    ingest(create_record())
    records = [create_scored_record("live", score, 0) for score in range(8)]

    with ThreadPoolExecutor(4) as executor:
        list(executor.map(ingest, records))

    assert get_only_event(client)["revision"] == 9
