from datetime import timedelta

import pytest

from naklen.core.clock import get_current_time
from naklen.events.enums import SourceKind
from naklen.ingestion.feed import FeedDocument
from naklen.ingestion.service import ingest_feed
from tests.alerts.factories import count_rows, create_goal, create_live_record

CUP = {"competition": "other-football", "home": "Ankara", "away": "Bursa"}


def create_state(status, home_score=0, away_score=0, **fields):
    return create_live_record(home_score, away_score, status, **CUP | fields)


def format_past_time(**duration):
    return (get_current_time() - timedelta(**duration)).isoformat()


def create_whole_match():
    return [
        create_state("scheduled"),
        create_state("live", minute=1, broadcasts=[{"channelId": "trt-1"}]),
        create_state("live", 1, minute=9, incidents=[create_goal("g1", 9, playerName="Kaya")]),
        create_state("halftime", 1),
        create_state("live", 1, minute=46),
        create_state("finished", 1),
    ]


@pytest.mark.parametrize(
    ("language", "expected_bodies"),
    [
        ("tr", ["Maç başladı · TRT 1", "Gol! 9' Kaya", "İlk yarı sona erdi", "Maç sona erdi"]),
        ("en", ["Match started · TRT 1", "Goal! 9' Kaya", "Half-time", "Full-time"]),
    ],
)
def test_whole_match_alerts_in_order_in_the_device_language(
    ingest_updates, language, expected_bodies
):
    alerts = ingest_updates(*create_whole_match(), language=language)

    titles = ["Ankara - Bursa"] + ["Ankara 1-0 Bursa"] * 3
    assert alerts == list(zip(titles, expected_bodies, strict=True))


def test_replayed_feed_sends_nothing_more(ingest_updates):
    assert len(ingest_updates(*create_whole_match() * 2)) == 4


def test_kickoff_marks_a_rights_rule_as_unconfirmed(ingest_updates):
    fixture = {"competition": "super-lig", "startAt": "2027-01-17T16:00:00Z"}

    alerts = ingest_updates(create_state("scheduled", **fixture), create_state("live", **fixture))

    assert alerts == [("Ankara - Bursa", "Maç başladı · beIN SPORTS (kanal kesinleşmedi)")]


SILENT_CASES = {
    "postponed with a score of 0-0": [create_state("scheduled"), create_state("postponed")],
    "cancelled during play": [create_state("live", 1), create_state("cancelled")],
    "finished, then scheduled, then live": [
        create_state(status, 0, 1) for status in ("finished", "scheduled", "live")
    ],
    "first seen during play": [create_state("live", 2, 1)],
    "joined in the 70th minute": [create_state("scheduled"), create_state("live", 2, 1, minute=70)],
    "a record older than ten minutes": [
        create_state("live", updatedAt=format_past_time(minutes=12)),
        create_state("live", 1, updatedAt=format_past_time(minutes=11)),
    ],
    "yesterday's result": [
        create_state(status, 2, 1, startAt=format_past_time(days=1))
        for status in ("scheduled", "finished")
    ],
}


@pytest.mark.parametrize("records", SILENT_CASES.values(), ids=SILENT_CASES)
def test_backfill_and_unplayed_states_send_nothing(ingest_updates, records):
    assert ingest_updates(*records) == []


def test_openfootball_result_sends_nothing(services):
    for status in ("scheduled", "finished"):
        document = FeedDocument(source="openfootball", events=[create_state(status)])
        with services.begin_transaction() as session:
            ingest_feed(session, document, SourceKind.OPENFOOTBALL)

    assert count_rows(services, "alerts") == 0


def test_feed_that_skips_to_the_result_sends_only_fulltime(ingest_updates):
    alerts = ingest_updates(create_state("scheduled"), create_state("finished", 2, 1))

    assert alerts == [("Ankara 2-1 Bursa", "Maç sona erdi")]


def test_shootout_is_reported_apart_from_the_score(ingest_updates):
    result = create_state("finished", 3, 3, shootoutScore={"home": 4, "away": 2})

    alerts = ingest_updates(create_state("live", 3, 3), result)

    assert alerts == [("Ankara 3-3 Bursa", "Maç sona erdi · Pen. 4-2 · Kazanan: Ankara")]


def test_basketball_sends_one_alert_per_period_and_none_for_points(ingest_updates):
    quarters = [{"type": "quarter", "home": 20, "away": 18}] * 2
    game = {"competition": "euroleague", "periodScores": quarters}

    alerts = ingest_updates(
        create_state("live", 2, 0, period=1, **game),
        create_state("live", 20, 18, period=2, **game),
        create_state("halftime", 40, 36, period=2, **game),
        create_state("live", 42, 36, period=3, **game),
    )

    assert alerts == [
        ("Ankara 20-18 Bursa", "1. periyot sona erdi (20-18)"),
        ("Ankara 40-36 Bursa", "2. periyot sona erdi (20-18)"),
    ]


def test_womens_set_is_counted_from_the_period_scores(ingest_updates):
    sets = [{"type": "set", "home": 25, "away": 21}, {"type": "set", "home": 0, "away": 0}]

    alerts = ingest_updates(
        create_state("live", competition="sultanlar-ligi", periodScores=sets[:1]),
        create_state("live", 1, competition="sultanlar-ligi", periodScores=sets),
    )

    assert alerts == [("Ankara (K) 1-0 Bursa (K)", "1. set sona erdi (25-21)")]


def test_retirement_names_the_winner_not_the_leader(ingest_updates):
    match = {"competition": "australian-open", "home": "Ali Kaya", "away": "Can Demir"}

    alerts = ingest_updates(
        create_state("live", 1, **match),
        create_state("finished", 1, resultType="retired", winner="away", **match),
    )

    assert alerts == [("Ali Kaya 1-0 Can Demir", "Maç sona erdi · Çekildi · Kazanan: Can Demir")]


def test_race_alerts_name_the_session_and_the_winner(ingest_updates):
    race = {"competition": "formula-1", "home": None, "away": None}
    race |= {"title": "İstanbul GP", "sessionType": "race"}
    results = [{"position": 1, "participant": "Ali Kaya"}]

    alerts = ingest_updates(
        create_state("scheduled", None, None, **race),
        create_state("live", None, None, **race),
        create_state("finished", None, None, results=results, **race),
    )

    title = "İstanbul GP · Yarış"
    assert alerts == [(title, "Başladı"), (title, "Sona erdi · Kazanan: Ali Kaya")]
