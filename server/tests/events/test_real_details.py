import pytest
from typer.testing import CliRunner

from naklen.cli import app

pytestmark = pytest.mark.real_data


@pytest.fixture
def turkiye_details(client, command_environment, real_data_directory):
    """The details of Türkiye's matches in the 2026 World Cup, in order."""
    path = real_data_directory / "openfootball/2026/worldcup-full.json"
    options = ["--competition", "world-cup", "--season", "2026", "--time-zone", "UTC"]
    assert CliRunner().invoke(app, ["import-openfootball", str(path), *options]).exit_code == 0
    details = []
    for date in ("2026-06-14", "2026-06-20", "2026-06-26"):
        day = client.get("/events", params={"date": date}).json()
        (team_id,) = (team["id"] for team in day["teams"] if team["name"] == "Türkiye")
        (event,) = (e for e in day["events"] if team_id in (e["homeTeamId"], e["awayTeamId"]))
        details.append(client.get(f"/events/{event['id']}").json())
    return details


def test_each_timeline_ends_at_the_final_score(turkiye_details):
    for detail in turkiye_details:
        scores = [incident["score"] for incident in detail["incidents"] if incident["score"]]
        assert scores[-1] == {"home": detail["homeScore"], "away": detail["awayScore"]}


def test_each_match_has_22_starters_and_a_referee(turkiye_details):
    for detail in turkiye_details:
        assert sum(player["starter"] for player in detail["lineups"]) == 22
        assert detail["refereeName"]
