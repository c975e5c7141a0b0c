from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import update

from naklen.events.models import Event
from naklen.standings.fixtures import order_rounds
from naklen.standings.seasons import select_current_label
from tests.standings.builders import FIRST_START, create_match, get_view

PAST, FUTURE = FIRST_START - timedelta(days=1), FIRST_START + timedelta(days=1)


@pytest.mark.parametrize(
    ("last_starts", "expected"),
    [
        ({"2024/25": PAST, "2025/26": PAST}, "2025/26"),
        ({"2024/25": PAST, "2025/26": FUTURE}, "2025/26"),
        ({"2024/25": FUTURE, "2025/26": FUTURE}, "2024/25"),
        ({"2024/25": PAST, "2025/26": None}, "2025/26"),
        ({}, None),
    ],
)
def test_current_season_is_the_oldest_unfinished_else_the_newest(last_starts, expected):
    assert select_current_label(last_starts, FIRST_START) == expected


def test_each_season_says_which_views_have_data(client, ingest):
    ingest(
        create_match(
            0, "Aa 1-0 Bb", competition="champions-league", season="2024/25", round="final"
        ),
        create_match(1, "Aa 1-0 Bb", competition="champions-league", season="2025/26", round="1"),
    )

    seasons = client.get("/competitions/champions-league").json()["seasons"]

    flags = ("label", "isCurrent", "hasStandings", "hasFixtures", "hasBracket")
    assert [tuple(season[flag] for flag in flags) for season in seasons] == [
        ("2025/26", True, True, True, False),
        ("2024/25", False, False, True, True),
    ]


def test_competition_lists_its_coming_events_that_have_no_season(client, services, ingest):
    ingest(create_match(-5, "Aa - Bb"), create_match(5, "Cc - Dd"))
    with services.begin_transaction() as session:
        session.execute(update(Event).values(season_id=None))

    with time_machine.travel(FIRST_START):
        events = client.get("/competitions/super-lig").json()["events"]

    assert [event["homeTeamId"] for event in events] == ["cc"]


def test_competition_is_in_its_own_normalized_list(client):
    competitions = client.get("/competitions/super-lig").json()["competitions"]

    assert [competition["id"] for competition in competitions] == ["super-lig"]


def test_competition_without_data_has_no_seasons(client):
    assert client.get("/competitions/super-lig").json()["seasons"] == []


@pytest.mark.parametrize(
    "path",
    [
        "/competitions/unknown",
        "/competitions/super-lig/seasons/super-lig-1999-00/standings",
        "/competitions/la-liga/seasons/super-lig-2026-27/fixtures",
        "/teams/unknown",
    ],
)
def test_unknown_id_is_not_found(client, ingest, path):
    ingest(create_match(0, "Aa - Bb"))

    assert client.get(path).status_code == 404


def test_id_with_a_nul_byte_is_refused(client):
    assert client.get("/teams/a%00").status_code == 422


@pytest.mark.parametrize(
    ("round_keys", "expected"),
    [
        (["1", "10", "2", "1"], ["1", "2", "10"]),
        (["qualifying", "2", "1", "final"], ["qualifying", "1", "2", "final"]),
        ([None, None], [None]),
    ],
)
def test_matchdays_go_by_number_and_other_rounds_by_date(round_keys, expected):
    assert order_rounds(round_keys) == expected


@pytest.mark.parametrize(("day", "expected"), [(-5, "1"), (0.5, "1"), (3, "3"), (99, "3")])
def test_current_round_is_that_of_the_next_match_to_be_played(client, ingest, day, expected):
    ingest(
        create_match(0, "Aa 1-0 Bb", round="1"),
        create_match(7, "Aa - Cc", round="2", status="postponed"),
        create_match(14, "Aa - Dd", round="3"),
    )

    with time_machine.travel(FIRST_START + timedelta(days=day)):
        assert get_view(client, "fixtures")["currentRound"] == expected
