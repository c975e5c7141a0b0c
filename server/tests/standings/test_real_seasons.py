"""Published seasons, imported through the CLI and read through the API."""

import csv
from collections import Counter

import pytest
from typer.testing import CliRunner

from naklen.cli import app
from naklen.core.text import fold_text
from tests.standings.builders import get_rows, get_view

pytestmark = pytest.mark.real_data

FIGURES = {
    "position": "position",
    "played": "played",
    "won": "won",
    "drawn": "drawn",
    "lost": "lost",
    "goals_for": "goalsFor",
    "goals_against": "goalsAgainst",
    "points": "points",
}


@pytest.fixture
def import_season(command_environment, real_data_directory):
    def run_import(path, competition, season):
        arguments = [f"--competition={competition}", f"--season={season}"]
        file_path = str(real_data_directory / path)
        CliRunner().invoke(
            app,
            ["import-openfootball", file_path, *arguments, "--time-zone=Europe/Istanbul"],
            catch_exceptions=False,
        )

    return run_import


def count_ties(ties):
    return Counter(tie["roundName"] for tie in ties if tie["homeTeamId"])


def test_super_lig_2024_25_reproduces_the_published_table(
    client, import_season, real_data_directory
):
    import_season("superlig/2024-25.json", "super-lig", "2024/25")
    options = ["--competition=super-lig", "--season=2024/25", "--team=Adana Demirspor"]
    CliRunner().invoke(app, ["set-deduction", *options, "--points=12"])
    with (real_data_directory / "superlig/2024-25.expected.csv").open(encoding="utf-8") as file:
        expected_rows = list(csv.DictReader(file))

    rows = get_rows(client, season="2024-25")

    for row, expected in zip(rows, expected_rows, strict=True):
        team = client.get("/search", params={"q": fold_text(expected["team"])}).json()["teams"][0]
        assert row["teamId"] == team["id"]
        assert {name: str(row[key]) for name, key in FIGURES.items()}.items() <= expected.items()


@pytest.mark.parametrize(
    ("season", "expected_ids"),
    [
        ("2018/19", ["galatasaray", "basaksehir", "besiktas", "trabzonspor"]),
        ("2019/20", ["basaksehir", "trabzonspor", "besiktas", "sivasspor"]),
        ("2020/21", ["besiktas", "galatasaray", "fenerbahce", "trabzonspor"]),
    ],
)
def test_earlier_super_lig_seasons_have_their_top_four(client, import_season, season, expected_ids):
    season_slug = season.replace("/", "-")
    import_season(f"openfootball/{season_slug}/tr.1.json", "super-lig", season)

    assert [row["teamId"] for row in get_rows(client, season=season_slug)[:4]] == expected_ids


def test_champions_league_table_predicts_who_played_in_the_playoff(client, import_season):
    import_season("openfootball/2024-25/uefa.cl.json", "champions-league", "2024/25")

    rows = get_rows(client, "champions-league", "2024-25")

    ties = get_view(client, "bracket", "champions-league", "2024-25")["ties"]
    playoff_ties = [tie for tie in ties if tie["roundName"] == "playoff"]
    assert [row["played"] for row in rows] == [8] * 36
    assert {row["teamId"] for row in rows if row["zone"] == "playoff"} == {
        tie[side] for tie in playoff_ties for side in ("homeTeamId", "awayTeamId")
    }


def test_champions_league_bracket_is_decided_up_to_the_unplayed_final(client, import_season):
    import_season("openfootball/2024-25/uefa.cl.json", "champions-league", "2024/25")

    ties = get_view(client, "bracket", "champions-league", "2024-25")["ties"]

    assert list(count_ties(ties).values()) == [8, 8, 4, 2, 1]
    assert [tie["roundName"] for tie in ties if not tie["winnerTeamId"]] == ["final"]


def test_world_cup_has_twelve_groups_whose_top_two_advanced(client, import_season):
    import_season("openfootball/2026/worldcup.json", "world-cup", "2026")

    rows = get_rows(client, "world-cup", "2026")

    ties = get_view(client, "bracket", "world-cup", "2026")["ties"]
    advanced_ids = {tie[side] for tie in ties for side in ("homeTeamId", "awayTeamId")}
    assert list(Counter(row["groupName"] for row in rows).values()) == [4] * 12
    assert Counter(row["position"] for row in rows if row["teamId"] in advanced_ids) == {
        1: 12,
        2: 12,
        3: 8,
    }


def test_world_cup_bracket_joins_each_pair_of_ties_to_the_next(client, import_season):
    import_season("openfootball/2026/worldcup.json", "world-cup", "2026")

    ties = get_view(client, "bracket", "world-cup", "2026")["ties"]

    orders = {tie["id"]: tie["order"] for tie in ties}
    assert list(count_ties(ties).values()) == [16, 8, 4, 2, 1, 1]
    assert [orders[tie["nextTieId"]] for tie in ties[:-2]] == [t["order"] // 2 for t in ties[:-2]]
