from datetime import timedelta

import pytest
import time_machine

from tests.factories import create_record
from tests.standings.builders import FIRST_START, create_match, create_matches

RACE_RESULTS = [{"participant": f"Pilot {position}", "position": position} for position in (1, 7)]


def create_race(day, **fields):
    return create_record(
        id=f"race-{day}",
        competition="formula-1",
        startAt=(FIRST_START + timedelta(days=day)).isoformat(),
        home=None,
        away=None,
        title=f"Grand Prix {day}",
        sessionType="race",
        **fields,
    )


@pytest.fixture
def get_team(client):
    """Read a team on day 20 of the builders' calendar."""

    def read_team(team_id="aa"):
        with time_machine.travel(FIRST_START + timedelta(days=20)):
            return client.get(f"/teams/{team_id}").json()

    return read_team


def list_away_ids(team, field):
    events = {event["id"]: event for event in team["events"]}
    return [events[event_id]["awayTeamId"] for event_id in team[field]]


def test_upcoming_matches_start_with_the_one_in_play(ingest, get_team):
    ingest(
        create_match(25, "Aa - Cc"),
        create_match(20, "Aa 0-0 Bb", status="live"),
        create_match(21, "Xx - Yy"),
    )

    assert list_away_ids(get_team(), "upcomingEventIds") == ["bb", "cc"]


def test_postponed_or_overdue_match_is_not_upcoming(ingest, get_team):
    ingest(create_match(25, "Aa - Bb", status="postponed"), create_match(5, "Aa - Cc"))

    assert get_team()["upcomingEventIds"] == []


def test_recent_matches_are_the_last_ten_latest_first(ingest, get_team):
    ingest(*create_matches(*(f"Aa 1-0 B{index}" for index in range(12))))

    assert list_away_ids(get_team(), "recentEventIds") == [f"b{i}" for i in range(11, 1, -1)]


def test_form_is_read_from_the_teams_side(ingest, get_team):
    ingest(*create_matches("Aa 1-0 Bb", "Bb 1-0 Aa", "Bb 2-2 Aa", "Bb 0-1 Aa"))

    assert get_team()["form"] == "WLDW"


def test_next_match_carries_its_channel(ingest, get_team):
    ingest(create_match(25, "Aa - Bb", broadcasts=[{"channelId": "trt-1"}]))

    assert [channel["id"] for channel in get_team()["channels"]] == ["trt-1"]


def test_competitions_are_those_of_its_events(ingest, get_team):
    ingest(create_match(0, "Aa 1-0 Bb"), create_match(25, "Cc - Aa", competition="turkiye-kupasi"))

    competitions = get_team()["competitions"]

    assert {competition["id"] for competition in competitions} == {"super-lig", "turkiye-kupasi"}


def test_team_without_events_is_still_described(get_team):
    team = get_team("galatasaray")

    assert (team["name"], team["events"], team["form"]) == ("Galatasaray", [], "")


def test_driver_has_a_position_in_each_recent_session(ingest, get_team):
    ingest(create_race(10, status="finished", results=RACE_RESULTS))

    driver = get_team("pilot-7-motorsport")

    (event_id,) = driver["recentEventIds"]
    assert driver["sessionResults"][event_id]["position"] == 7


def test_drivers_upcoming_events_are_the_seasons_coming_sessions(ingest, get_team):
    report = ingest(create_race(10, status="finished", results=RACE_RESULTS), create_race(25))

    assert get_team("pilot-7-motorsport")["upcomingEventIds"] == [report.event_ids["race-25"]]
