import pytest

from naklen.catalog.files import read_competitions
from naklen.standings.tie_breaks import GROUP_RULE_FIRST_SEASONS, TABLE_RULES
from naklen.standings.zones import ZONE_RULES, get_zones
from tests.standings.builders import create_match, create_matches, get_rows


def create_feed_table(competition, *rows):
    return [{"competition": competition, "season": "2026/27", "rows": list(rows)}]


def test_row_adds_up_the_teams_results(client, ingest):
    ingest(*create_matches("Aa 3-0 Bb", "Cc 1-1 Aa", "Bb 2-1 Aa"))

    assert get_rows(client)[0] == {
        "seasonId": "super-lig-2026-27",
        "groupName": None,
        "teamId": "aa",
        "position": 1,
        "played": 3,
        "won": 1,
        "drawn": 1,
        "lost": 1,
        "goalsFor": 5,
        "goalsAgainst": 3,
        "points": 4,
        "form": "WDL",
        "deductedPoints": 0,
        "zone": None,
    }


def test_form_holds_the_last_five_results(client, ingest):
    ingest(*create_matches("Aa 0-1 Bb", *["Aa 1-0 Bb"] * 4, "Aa 0-0 Bb"))

    assert get_rows(client)[0]["form"] == "WWWWD"


@pytest.mark.parametrize(
    "fields",
    [{"status": "postponed"}, {"status": "live"}, {"resultType": "abandoned"}],
    ids=["postponed", "live", "abandoned"],
)
def test_match_without_a_final_result_gives_rows_of_zeros(client, ingest, fields):
    ingest(create_match(0, "Aa 0-0 Bb", **fields))

    assert [(row["played"], row["points"]) for row in get_rows(client)] == [(0, 0), (0, 0)]


def test_largest_accepted_scores_still_give_a_table(client, ingest):
    ingest(*create_matches(*["Aa 9999-0 Bb"] * 11))

    assert get_rows(client)[0]["goalsFor"] == 11 * 9999


def test_awarded_match_counts(client, ingest):
    ingest(create_match(0, "Aa 3-0 Bb", resultType="awarded"))

    assert get_rows(client)[0]["points"] == 3


def test_knockout_match_is_left_out(client, ingest):
    ingest(create_match(0, "Aa 1-0 Bb"), create_match(1, "Bb 5-0 Aa", round="playoff"))

    assert [row["played"] for row in get_rows(client)] == [1, 1]


def test_numbered_round_of_a_cup_gives_no_table(client, ingest):
    ingest(create_match(0, "Aa 1-0 Bb", competition="turkiye-kupasi", round="3"))

    assert get_rows(client, "turkiye-kupasi") == []


def test_each_group_has_its_own_positions(client, ingest):
    fields = {"competition": "turkiye-kupasi", "round": "group_stage"}
    ingest(
        create_match(0, "Cc 0-1 Dd", groupName="B", **fields),
        create_match(1, "Aa 1-0 Bb", groupName="A", **fields),
    )

    rows = get_rows(client, "turkiye-kupasi")

    assert [(row["groupName"], row["position"], row["teamId"]) for row in rows] == [
        ("A", 1, "aa"),
        ("A", 2, "bb"),
        ("B", 1, "dd"),
        ("B", 2, "cc"),
    ]


def test_feed_table_replaces_the_computed_one(client, ingest):
    table = create_feed_table(
        "super-lig", {"team": "Aa", "position": 2}, {"team": "Bb", "position": 1, "points": 40}
    )
    ingest(create_match(0, "Aa 1-0 Bb"), standings=table)

    assert [(row["teamId"], row["points"]) for row in get_rows(client)] == [("bb", 40), ("aa", 0)]


def test_feed_table_keeps_the_order_of_its_groups(client, ingest):
    table = create_feed_table(
        "formula-1",
        {"team": "Ada Ak", "position": 1, "groupName": "drivers"},
        {"team": "Hız", "position": 1, "groupName": "constructors"},
    )
    ingest(standings=table)

    rows = get_rows(client, "formula-1")

    assert [row["groupName"] for row in rows] == ["drivers", "constructors"]


def test_table_of_another_sport_is_not_computed(client, ingest):
    ingest(create_match(0, "Aa 80-70 Bb", competition="euroleague"))

    assert get_rows(client, "euroleague") == []


def test_complete_table_has_the_seasons_zones(client, ingest):
    ingest(*create_matches(*(f"Home{index} - Away{index}" for index in range(9))))

    zones = [row["zone"] for row in get_rows(client)]

    assert zones == ["champions_league"] * 2 + ["europe"] * 2 + [None] * 11 + ["relegation"] * 3


@pytest.mark.parametrize(("season_label", "team_count"), [("2019/20", 18), ("2026/27", 17)])
def test_unknown_season_or_partial_table_has_no_zones(season_label, team_count):
    assert get_zones("super-lig", season_label, team_count) == {}


def test_every_rule_names_a_competition_of_the_catalog():
    zone_ids = {competition_id for rule in ZONE_RULES for competition_id in rule.competition_ids}

    assert {*TABLE_RULES, *GROUP_RULE_FIRST_SEASONS, *zone_ids} <= {
        competition.id for competition in read_competitions()
    }
