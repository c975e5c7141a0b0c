from datetime import datetime

import pytest
from sqlalchemy import select

from naklen.catalog import files
from naklen.catalog.models import Team
from naklen.core.clock import ISTANBUL
from naklen.events.models import Event
from naklen.ingestion.openfootball.options import ImportOptions
from naklen.ingestion.openfootball.service import import_openfootball
from tests.factories import get_events

pytestmark = pytest.mark.real_data

COMPETITIONS_BY_FILE_STEM = {
    "tr.1": ("super-lig", "Europe/Istanbul"),
    "en.1": ("premier-league", "Europe/London"),
    "pt.1": ("primeira-liga", "Europe/Lisbon"),
    "es.1": ("la-liga", "Europe/Berlin"),
    "it.1": ("serie-a", "Europe/Berlin"),
    "de.1": ("bundesliga", "Europe/Berlin"),
    "fr.1": ("ligue-1", "Europe/Berlin"),
    "nl.1": ("eredivisie", "Europe/Berlin"),
    "uefa.cl": ("champions-league", "Europe/Berlin"),
    "euro": ("euro", "Europe/Berlin"),
    "worldcup": ("world-cup", None),
    "worldcup-full": ("world-cup", None),
}


@pytest.fixture
def import_file(services, real_data_directory):
    def import_path(relative_path):
        path = real_data_directory / relative_path
        is_superlig = path.parent.name == "superlig"
        competition, time_zone = COMPETITIONS_BY_FILE_STEM["tr.1" if is_superlig else path.stem]
        season = (path.stem if is_superlig else path.parent.name).replace("-", "/")
        options = ImportOptions(competition=competition, season=season, time_zone=time_zone)
        with path.open("rb") as file, services.begin_transaction() as session:
            return import_openfootball(session, file, options)

    return import_path


def load_rows(services, query):
    with services.begin_transaction() as session:
        return list(session.scalars(query))


def test_every_file_imports_with_catalog_teams_only(import_file, services, real_data_directory):
    paths = [
        *real_data_directory.glob("openfootball/*/*.json"),
        *real_data_directory.glob("superlig/*.json"),
    ]

    rejected_counts = [import_file(path).rejected for path in paths]

    assert rejected_counts == [0] * 21
    assert set(load_rows(services, select(Team.id))) == {team.id for team in files.read_teams()}


@pytest.mark.parametrize(
    ("path", "match_count"),
    [("superlig/2026-27.json", 306), ("openfootball/2026/worldcup-full.json", 104)],
)
def test_second_import_changes_nothing(import_file, path, match_count):
    import_file(path)

    assert import_file(path).unchanged == match_count


def test_round_17_has_its_istanbul_times_and_bein_unconfirmed(import_file, client):
    import_file("superlig/2026-27.json")

    events = [event for day in range(15, 19) for event in get_events(client, f"2027-01-{day}")]

    start_times = {
        event["homeTeamId"]: datetime.fromisoformat(event["startAt"]).astimezone(ISTANBUL)
        for event in events
    }
    assert [event["round"] for event in events] == ["17"] * 9
    assert f"{start_times['gaziantep-fk']:%d %H:%M}" == "15 20:00"
    assert f"{start_times['fenerbahce']:%d %H:%M}" == "16 19:00"
    assert f"{start_times['eyupspor']:%d %H:%M}" == "18 20:00"
    assert {
        (item["channelId"], item["isConfirmed"], item["watchUrl"])
        for event in events
        for item in event["broadcasts"]
    } == {("bein-sports", False, "https://beinsports.com.tr/")}


def test_both_world_cup_files_describe_the_same_events(import_file):
    import_file("openfootball/2026/worldcup.json")

    assert import_file("openfootball/2026/worldcup-full.json").created == 0


def test_world_cup_timelines_add_up_to_the_scores(import_file, services):
    import_file("openfootball/2026/worldcup-full.json")

    for event in load_rows(services, select(Event)):
        scores = [{"home": 0, "away": 0}, *(x["score"] for x in event.incidents if "score" in x)]
        kicks = [item["teamSide"] for item in event.incidents if item["type"] == "shootout_goal"]
        shootout_score = {side: kicks.count(side) for side in ("home", "away")} if kicks else None
        assert scores[-1] == {"home": event.home_score, "away": event.away_score}
        assert shootout_score == event.shootout_score


def test_turkiye_matches_have_timelines_lineups_and_referees(import_file, services):
    import_file("openfootball/2026/worldcup-full.json")

    events = load_rows(services, select(Event).where(Event.participant_ids.any_() == "turkiye"))

    assert [(event.round, event.group_name) for event in events] == [("group_stage", "D")] * 3
    for event in events:
        assert sum(entry.get("starter", True) for entry in event.lineups) == 22
        assert "sub" in {incident["type"] for incident in event.incidents}
        assert event.referee_name


def test_impossible_shootouts_are_reported_and_their_matches_kept(import_file):
    report = import_file("openfootball/2024-25/uefa.cl.json")

    assert (report.created, [error.value for error in report.errors]) == (189, ["4-4", "4-4"])
