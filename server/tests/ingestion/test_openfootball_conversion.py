from zoneinfo import ZoneInfo

import pytest

from naklen.ingestion.openfootball.converter import convert_match
from naklen.ingestion.openfootball.rounds import parse_round
from naklen.ingestion.openfootball.schemas import Match, normalize_name_case
from tests.ingestion.builders import create_match


def convert(**fields):
    return convert_match(Match.model_validate(create_match(**fields)), ZoneInfo("Europe/London"))


def list_values(items, *names):
    return [tuple(item[name] for name in names) for item in items]


@pytest.mark.parametrize(
    ("label", "group", "expected"),
    [
        ("Matchday 1", None, ("1", None)),
        ("17. Round", None, ("17", None)),
        ("League, Matchday 8", None, ("8", None)),
        ("Matchday 3", "Group B", ("group_stage", "B")),
        ("First Stage, Group L", None, ("group_stage", "L")),
        ("Playoffs, Matchday 2", None, ("playoff", None)),
        ("Round of 32", None, ("round_of_32", None)),
        ("Finals, Round of 16", None, ("round_of_16", None)),
        ("Finals, Quarterfinals", None, ("quarter_final", None)),
        ("Semi-final", None, ("semi_final", None)),
        ("Bronze final", None, ("third_place", None)),
        ("Match for third place", None, ("third_place", None)),
        ("Finals, Final", None, ("final", None)),
        ("Preliminary round", None, ("Preliminary round", None)),
    ],
)
def test_round_key(label, group, expected):
    assert parse_round(label, group) == expected


@pytest.mark.parametrize(
    ("date", "time", "expected"),
    [
        ("2027-03-20", "15:00", "2027-03-20T15:00:00+00:00"),
        ("2027-04-03", "15:00", "2027-04-03T15:00:00+01:00"),
        ("2027-04-03", "13:00 UTC-6", "2027-04-03T13:00:00-06:00"),
        ("2027-04-03", "9.30 UTC+5:30", "2027-04-03T09:30:00+05:30"),
        ("2027-04-03", "13:00 UTC", "2027-04-03T13:00:00+00:00"),
        ("2027-04-03", None, "2027-04-03"),
    ],
)
def test_start(date, time, expected):
    assert convert(date=date, time=time)["startAt"] == expected


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({}, ("scheduled", None, None)),
        ({"score": {}}, ("scheduled", None, None)),
        ({"score": None}, ("scheduled", None, None)),
        ({"score": {"ht": [1, 0]}}, ("scheduled", None, None)),
        ({"score": [0, 0]}, ("finished", 0, None)),
        ({"score": {"ft": [1, 1], "et": [2, 1]}}, ("finished", 2, "extra_time")),
        ({"score": {"ft": [2, 2], "et": [3, 3], "p": [4, 2]}}, ("finished", 3, "penalties")),
        ({"score": {"ft": [3, 0]}, "status": "awarded"}, ("finished", 3, "awarded")),
        ({"score": [0, 0], "status": "postponed"}, ("postponed", None, None)),
        ({"status": "canceled"}, ("cancelled", None, None)),
    ],
)
def test_result(fields, expected):
    record = convert(**fields)

    assert (record["status"], record.get("homeScore"), record.get("resultType")) == expected


@pytest.mark.parametrize(
    ("score", "expected"),
    [
        ({"ht": [1, 0], "ft": [1, 1], "et": [3, 1]}, [(1, 0), (0, 1), (2, 0)]),
        ({"ft": [0, 0]}, [(0, 0), (0, 0)]),
        ({"ft": [2, 0]}, []),
        ({"ht": [3, 0], "ft": [2, 0]}, []),
    ],
)
def test_period_scores(score, expected):
    assert list_values(convert(score=score)["periodScores"], "home", "away") == expected


@pytest.mark.parametrize("minute_fields", [{"minute": "90+3"}, {"minute": 90, "offset": 3}])
def test_stoppage_minute_is_read_in_both_forms(minute_fields):
    incidents = convert(goals1=[{"name": "Ali"} | minute_fields])["incidents"]

    assert list_values(incidents, "minute", "stoppageMinute") == [(90, 3)]


def test_own_goal_belongs_to_the_players_side():
    incidents = convert(goals1=[{"name": "Ali", "minute": 5, "owngoal": True}])["incidents"]

    assert list_values(incidents, "type", "teamSide") == [("own_goal", "away")]


def test_second_yellow_is_a_red_card():
    incidents = convert(bookings=[[], [{"type": "Y/R", "name": "Ali", "minute": 70}]])["incidents"]

    assert list_values(incidents, "type", "teamSide") == [("card_red", "away")]


def test_substitution_names_both_players():
    incidents = convert(lineup=[{"subs": [{"on": "Ali", "off": "Can", "minute": 60}]}])["incidents"]

    assert list_values(incidents, "playerName", "replacedPlayerName") == [("Ali", "Can")]


def test_missed_opening_kick_belongs_to_the_side_that_did_not_score_the_second():
    kicks = [{"name": "Ali", "note": "missed"}, {"name": "Can", "score": [1, 0]}]

    assert list_values(convert(penalties=kicks)["incidents"], "type", "teamSide") == [
        ("shootout_miss", "away"),
        ("shootout_goal", "home"),
    ]


def test_lineups_separate_starters_from_the_bench():
    lineups = convert(lineup=[{"starter": [{"name": "Ali"}]}, {"bench": [{"name": "Can"}]}])

    assert list_values(lineups["lineups"], "teamSide", "starter") == [
        ("home", True),
        ("away", False),
    ]


@pytest.mark.parametrize(
    ("ground", "expected"), [("Arena, İzmir", ("Arena", "İzmir")), ("İzmir", (None, "İzmir"))]
)
def test_ground(ground, expected):
    assert list_values([convert(ground=ground)], "venueName", "venueCity") == [expected]


def test_country_suffix_becomes_the_country_code():
    assert convert(team1="Celtic FC (SCO)")["home"] == {
        "name": "Celtic FC",
        "countryCode": "GB-SCT",
    }


@pytest.mark.parametrize(
    ("name", "expected"),
    [("Ali KAYA-DEMIR", "Ali Kaya-Demir"), ("Ian McLEOD", "Ian McLeod"), ("İlkay Öz", "İlkay Öz")],
)
def test_upper_case_surname_is_capitalized(name, expected):
    assert normalize_name_case(name) == expected
