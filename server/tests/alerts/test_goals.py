from datetime import timedelta

import pytest

from naklen.core.clock import get_current_time
from tests.alerts.factories import create_goal, create_live_record

FIRST = create_goal("g1", 12, playerName="Kaya")
SECOND = create_goal("g2", 15, playerName="Demir")
AWAY = create_goal("a1", 14, playerName="Şahin", teamSide="away")
FIRST_TEXT = ("1-0", "Gol! 12' Kaya")
FIRST_CANCELLED_TEXT = ("0-0", "Gol iptal · 12' Kaya")
UNNAMED = "Gol! Galatasaray"


def create_update(home_score, away_score, *incidents, **fields):
    return create_live_record(home_score, away_score, incidents=list(incidents), **fields)


CANCELLED_GOAL = [
    create_update(0, 0, minute=1),
    create_update(1, 0, FIRST, minute=12),
    create_update(0, 0, minute=14),
]
REINSTATED_GOAL = [*CANCELLED_GOAL, create_update(1, 0, FIRST, minute=15)]

CASES = {
    "a goal reinstated under its id alerts again, once": (
        [*REINSTATED_GOAL, create_update(1, 0, FIRST, minute=16)],
        [FIRST_TEXT, FIRST_CANCELLED_TEXT, FIRST_TEXT],
    ),
    "a reinstated goal can be cancelled again": (
        [*REINSTATED_GOAL, create_update(0, 0, minute=16)],
        [FIRST_TEXT, FIRST_CANCELLED_TEXT] * 2,
    ),
    "a goal cancelled through the score alone alerts when reinstated": (
        [
            create_update(1, 0, FIRST),
            create_update(0, 0, FIRST),
            create_update(0, 0),
            create_update(1, 0, FIRST),
        ],
        [FIRST_TEXT, ("0-0", "Gol iptal · Galatasaray"), FIRST_TEXT],
    ),
    "replaying a cancelled goal sends nothing": (
        CANCELLED_GOAL * 2,
        [FIRST_TEXT, FIRST_CANCELLED_TEXT],
    ),
    "replaying a reinstated goal sends nothing": (
        REINSTATED_GOAL * 2,
        [FIRST_TEXT, FIRST_CANCELLED_TEXT, FIRST_TEXT],
    ),
    "a cancelled goal and a new one give goal, cancellation, goal": (
        [create_update(1, 0, FIRST), create_update(0, 0), create_update(1, 0, SECOND)],
        [FIRST_TEXT, FIRST_CANCELLED_TEXT, ("1-0", "Gol! 15' Demir")],
    ),
    "a goal re-sent with another scorer and minute alerts once": (
        [create_update(1, 0, FIRST), create_update(1, 0, create_goal("g1", 13, playerName="Ak"))],
        [FIRST_TEXT],
    ),
    "a goal re-sent under another id alerts once": (
        [create_update(1, 0, FIRST), create_update(1, 0, FIRST | {"id": "other"})],
        [FIRST_TEXT],
    ),
    "two goals in one update alert in order": (
        [create_update(2, 0, SECOND, FIRST)],
        [FIRST_TEXT, ("2-0", "Gol! 15' Demir")],
    ),
    "goals of both sides in one update carry the running score": (
        [create_update(2, 1, FIRST, AWAY, SECOND)],
        [FIRST_TEXT, ("1-1", "Gol! 14' Şahin"), ("2-1", "Gol! 15' Demir")],
    ),
    "an incident before the score alerts once, with the new score": (
        [create_update(0, 0, FIRST), create_update(1, 0, FIRST)],
        [FIRST_TEXT],
    ),
    "a score before the incident alerts once": (
        [create_update(1, 0), create_update(1, 0, FIRST)],
        [("1-0", UNNAMED)],
    ),
    "a late incident does not name the next goal's scorer": (
        [create_update(1, 0), create_update(2, 0, FIRST)],
        [("1-0", UNNAMED), ("2-0", UNNAMED)],
    ),
    "scores without incidents give goal, cancellation, goal": (
        [create_live_record(1, 0), create_live_record(0, 0), create_live_record(1, 0)],
        [("1-0", UNNAMED), ("0-0", "Gol iptal · Galatasaray"), ("1-0", UNNAMED)],
    ),
    "a jump of two without incidents gives two alerts": (
        [create_live_record(2, 0)],
        [("1-0", UNNAMED), ("2-0", UNNAMED)],
    ),
    "goals of both sides without incidents invent no order": (
        [create_live_record(1, 1)],
        [("1-1", "Gol!")],
    ),
    "a huge jump gives one alert": ([create_live_record(9999, 0)], [("9999-0", UNNAMED)]),
    "a score that drops before its incident goes is cancelled once": (
        [create_update(1, 0, FIRST), create_update(0, 0, FIRST), create_update(0, 0)],
        [FIRST_TEXT, ("0-0", "Gol iptal · Galatasaray")],
    ),
    "an incident that goes before the score drops is cancelled once": (
        [create_update(1, 0, FIRST), create_update(1, 0), create_update(0, 0)],
        [FIRST_TEXT, FIRST_CANCELLED_TEXT],
    ),
    "a goal that never reached the score is cancelled": (
        [create_update(0, 0, FIRST), create_update(0, 0, FIRST | {"isCancelled": True})],
        [FIRST_TEXT, FIRST_CANCELLED_TEXT],
    ),
    "a timeline that flickers sends no cancellation": (
        [create_update(1, 0, FIRST), create_update(1, 0), create_update(1, 0, FIRST)],
        [FIRST_TEXT],
    ),
    "an away player's own goal counts for the home side": (
        [create_update(1, 0, AWAY | {"type": "own_goal", "minute": 45, "stoppageMinute": 2})],
        [("1-0", "Gol! 45+2' Şahin (k.k.)")],
    ),
    "shoot-out kicks send no goal": (
        [
            create_update(0, 0, FIRST | {"type": kick_type}, shootoutScore={"home": 1, "away": 0})
            for kick_type in ("shootout_goal", "penalty")
        ],
        [],
    ),
    "a goal in the final update precedes full-time": (
        [create_update(1, 0, FIRST, status="finished")],
        [FIRST_TEXT, ("1-0", "Maç sona erdi")],
    ),
    "a score corrected after full-time sends nothing": (
        [create_update(0, 0, status="finished"), create_update(1, 0, FIRST, status="finished")],
        [("0-0", "Maç sona erdi")],
    ),
    "an awarded score sends no goal": (
        [create_update(3, 0, status="finished", resultType="awarded")],
        [("3-0", "Maç sona erdi · Hükmen · Kazanan: Galatasaray")],
    ),
    "replaying a live feed without timestamps sends nothing": (
        [create_update(0, 0, minute=1), create_update(1, 0, FIRST, minute=12)] * 2,
        [FIRST_TEXT],
    ),
}


@pytest.mark.parametrize(("updates", "expected"), CASES.values(), ids=CASES)
def test_football_updates_give_the_expected_alerts(ingest_updates, updates, expected):
    alerts = ingest_updates(create_update(0, 0), *updates)

    assert alerts == [(f"Galatasaray {score} Fenerbahçe", body) for score, body in expected]


def test_goals_missed_in_a_feed_outage_alert_only_if_recent(ingest_updates):
    last_update = (get_current_time() - timedelta(minutes=40)).isoformat()
    recent_goal = create_goal("g2", 38, playerName="Demir")

    alerts = ingest_updates(
        create_update(0, 0, minute=1, updatedAt=last_update),
        create_update(2, 0, FIRST, recent_goal, minute=41),
    )

    assert alerts == [("Galatasaray 2-0 Fenerbahçe", "Gol! 38' Demir")]


def test_touchdown_and_its_extra_point_alert_once(ingest_updates):
    game = {"competition": "nfl", "home": "Ankara", "away": "Bursa"}
    touchdown = create_goal("td", 4, points=6, detail="touchdown", playerName="Reed")

    alerts = ingest_updates(
        create_update(0, 0, **game),
        create_update(6, 0, touchdown, **game),
        create_update(7, 0, touchdown | {"points": 7}, **game),
    )

    assert alerts == [("Ankara 6-0 Bursa", "Touchdown! 4' Reed")]


@pytest.mark.parametrize(
    ("competition", "expected_count"), [("ehf-champions-league", 1), ("super-lig", 2)]
)
def test_only_handball_goals_replace_each_other(
    ingest_updates, sender, competition, expected_count
):
    ingest_updates(*(create_live_record(score, 0, competition=competition) for score in (0, 2)))

    messages = sender.get_messages()
    assert len({message.id for message in messages}) == 2
    assert len({message.collapse_id for message in messages}) == expected_count
