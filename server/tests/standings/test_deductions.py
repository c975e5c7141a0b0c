import pytest
from typer.testing import CliRunner

from naklen.cli import app
from tests.standings.builders import create_match, get_rows


@pytest.fixture
def set_deduction(command_environment, ingest):
    ingest(create_match(0, "Galatasaray 1-0 Fenerbahçe"))

    def run_command(**options):
        defaults = {"competition": "super-lig", "season": "2026/27", "team": "Cimbom", "points": 12}
        arguments = [f"--{name}={value}" for name, value in (defaults | options).items()]
        return CliRunner().invoke(app, ["set-deduction", *arguments])

    return run_command


def get_points(client):
    return [(row["teamId"], row["points"], row["deductedPoints"]) for row in get_rows(client)]


def test_deduction_lowers_the_teams_points_and_position(client, set_deduction):
    set_deduction()

    assert get_points(client) == [("fenerbahce", 0, 0), ("galatasaray", -9, 12)]


@pytest.mark.parametrize("points", [1, 0])
def test_later_deduction_replaces_the_earlier_one(client, set_deduction, points):
    set_deduction()
    set_deduction(points=points)

    assert get_points(client)[0] == ("galatasaray", 3 - points, points)


@pytest.mark.parametrize(
    ("name", "value"),
    [("competition", "nope"), ("season", "1999/00"), ("team", "Beşiktaş"), ("points", "-3")],
)
def test_invalid_option_fails_and_names_its_value(set_deduction, name, value):
    result = set_deduction(**{name: value})

    assert result.exit_code != 0
    assert value in result.stderr
