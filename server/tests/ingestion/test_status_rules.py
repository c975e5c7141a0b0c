import pytest

from naklen.events.enums import EventStatus
from naklen.events.parts import Score
from naklen.ingestion.rules import decide_winner, is_transition_allowed
from tests.factories import create_record, create_scored_record, get_only_event
from tests.ingestion.builders import get_score

EARLIER, LATER = "2020-01-01T10:00:00Z", "2020-01-01T10:00:05Z"


@pytest.mark.parametrize(
    ("current", "incoming", "expected"),
    [
        ("scheduled", "finished", True),
        ("scheduled", "postponed", True),
        ("live", "halftime", True),
        ("halftime", "live", True),
        ("live", "postponed", True),
        ("postponed", "scheduled", True),
        ("finished", "finished", True),
        ("live", "scheduled", False),
        ("halftime", "scheduled", False),
        ("finished", "live", False),
        ("finished", "cancelled", False),
    ],
)
def test_status_transition(current, incoming, expected):
    assert is_transition_allowed(EventStatus(current), EventStatus(incoming)) is expected


@pytest.mark.parametrize(
    ("score", "shootout_score", "result_type", "expected"),
    [
        (Score(home=2, away=1), None, None, "home"),
        (Score(home=0, away=3), None, "awarded", "away"),
        (Score(home=1, away=1), None, None, None),
        (Score(home=1, away=0), Score(home=2, away=4), "penalties", "away"),
        (Score(home=1, away=0), None, "penalties", None),
        (Score(home=1, away=0), None, "retired", None),
        (Score(home=1, away=0), None, "abandoned", None),
        (None, None, None, None),
    ],
)
def test_winner(score, shootout_score, result_type, expected):
    assert decide_winner(score, shootout_score, result_type) == expected


def test_postponed_event_has_no_score(ingest, client):
    ingest(create_scored_record("postponed", 0, 0))

    assert get_score(get_only_event(client)) == (None, None)


def test_finished_event_does_not_return_to_scheduled(ingest, client):
    ingest(create_scored_record("finished", 0, 1))

    ingest(create_record())

    event = get_only_event(client)
    assert (event["status"], get_score(event)) == ("finished", (0, 1))


def test_corrected_final_score_changes_the_winner(ingest, client):
    ingest(create_scored_record("finished", 0, 1))

    ingest(create_scored_record("finished", 3, 0, resultType="awarded"))

    assert get_only_event(client)["winner"] == "home"


def test_final_record_without_a_score_keeps_the_live_score_and_stops_the_clock(ingest, client):
    ingest(create_scored_record("live", 2, 1, minute=90, stoppageMinute=4))

    ingest(create_record(status="finished"))

    event = get_only_event(client)
    assert (get_score(event), event["winner"], event["minute"]) == ((2, 1), "home", None)


def test_live_event_has_no_winner(ingest, client):
    ingest(create_scored_record("live", 2, 1, winner="home"))

    assert get_only_event(client)["winner"] is None


def test_shootout_decides_the_winner_without_adding_to_the_score(ingest, client):
    ingest(create_scored_record("live", 3, 3))

    ingest(create_record(status="finished", shootoutScore={"home": 4, "away": 2}))

    event = get_only_event(client)
    assert (get_score(event), event["resultType"], event["winner"]) == ((3, 3), "penalties", "home")


def test_named_winner_beats_a_leader_who_retired(ingest, client):
    players = {"competition": "australian-open", "home": "Ali Kaya", "away": "Can Demir"}

    ingest(create_scored_record("finished", 1, 0, resultType="retired", winner="away", **players))

    assert get_only_event(client)["winner"] == "away"


def test_record_older_than_the_stored_one_is_ignored(ingest, client):
    ingest(create_scored_record("live", 2, 0, updatedAt=LATER))

    report = ingest(create_scored_record("live", 1, 0), generated_at=EARLIER)

    assert (report.ignored, get_score(get_only_event(client))) == (1, (2, 0))


def test_unchanged_record_still_outdates_a_delayed_one(ingest):
    ingest(create_scored_record("live", 0, 0))
    ingest(create_scored_record("live", 0, 0, updatedAt=LATER))

    assert ingest(create_scored_record("live", 1, 0, updatedAt=EARLIER)).ignored == 1


def test_timestamp_in_the_future_does_not_block_later_records(ingest):
    ingest(create_scored_record("live", 0, 0, updatedAt="2199-01-01T00:00:00Z"))

    assert ingest(create_scored_record("live", 1, 0, updatedAt="2198-01-01T00:00:00Z")).updated == 1
