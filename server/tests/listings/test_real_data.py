import csv

import pytest
from sqlalchemy import select

from naklen.events.enums import SourceKind
from naklen.events.models import Event
from naklen.ingestion.openfootball.options import ImportOptions
from naklen.ingestion.openfootball.service import import_openfootball
from tests.ingestion.test_real_data import COMPETITIONS_BY_FILE_STEM
from tests.listings.helpers import get_confirmed_channels, upload_file

pytestmark = pytest.mark.real_data

AUTUMN_PATH = "listings/2026-autumn.csv"
ALL_SPORTS_PATH = "listings/2026-september-all-sports.csv"


@pytest.fixture
def import_fixtures(services, real_data_directory):
    def import_season(season):
        for pattern in (f"openfootball/{season}/*.json", f"superlig/{season}.json"):
            for path in real_data_directory.glob(pattern):
                stem = "tr.1" if path.stem == season else path.stem
                competition, time_zone = COMPETITIONS_BY_FILE_STEM[stem]
                options = ImportOptions(
                    competition=competition, season=season.replace("-", "/"), time_zone=time_zone
                )
                with path.open("rb") as file, services.begin_transaction() as session:
                    import_openfootball(session, file, options)

    return import_season


@pytest.fixture
def upload_path(client, real_data_directory):
    def upload_real_file(relative_path):
        route = "/operator/xmltv" if relative_path.endswith(".xml") else "/operator/listings"
        response = upload_file(client, (real_data_directory / relative_path).read_bytes(), route)
        assert response.status_code == 200
        return response.json()

    return upload_real_file


@pytest.fixture
def expected_lines(real_data_directory):
    with (real_data_directory / "listings/2026-autumn.expected.csv").open() as file:
        return {int(row["line_number"]) for row in csv.DictReader(file)}


def get_fixture_lines(services, report):
    """Return the lines that are bound to an event of openfootball."""
    with services.begin_transaction() as session:
        ids = set(session.scalars(select(Event.id).filter_by(source_kind=SourceKind.OPENFOOTBALL)))
    lines = (line for line in report["lines"] if line["outcome"] in ("bound", "created"))
    return {line["line"] for line in lines if line["eventId"] in ids}


def get_guide(client, *dates):
    responses = (client.get("/broadcasts", params={"date": date}) for date in dates)
    return [event for response in responses for event in response.json()["events"]]


def test_autumn_sheet_binds_the_expected_lines_and_no_other(
    import_fixtures, upload_path, services, expected_lines
):
    import_fixtures("2026-27")
    bound_lines = get_fixture_lines(services, upload_path(AUTUMN_PATH))
    assert bound_lines <= expected_lines
    assert len(bound_lines) >= 0.97 * len(expected_lines)


def test_fixtures_imported_after_the_sheet_adopt_the_expected_lines_and_no_other(
    import_fixtures, upload_path, services, expected_lines
):
    report = upload_path(AUTUMN_PATH)
    import_fixtures("2026-27")
    adopted_lines = get_fixture_lines(services, report)
    assert adopted_lines <= expected_lines
    assert len(adopted_lines) >= 0.9 * len(expected_lines)


@pytest.mark.parametrize("path", [AUTUMN_PATH, ALL_SPORTS_PATH])
def test_second_import_changes_nothing(import_fixtures, upload_path, path):
    import_fixtures("2026-27")
    first, second = upload_path(path), upload_path(path)
    assert (second["changedEventCount"], second["review"]) == (0, first["review"])


def test_other_sports_are_in_the_guide_and_studio_shows_are_not(
    import_fixtures, upload_path, client, real_data_directory
):
    import_fixtures("2026-27")
    lines = upload_path(ALL_SPORTS_PATH)["lines"]
    guide = get_guide(client, *(f"2026-09-{day:02}" for day in range(8, 25)))
    schedule_only_ids = {event["id"] for event in guide if event["isScheduleOnly"]}
    with (real_data_directory / ALL_SPORTS_PATH).open(encoding="utf-8-sig") as file:
        sports = [row["Spor"] for row in csv.DictReader(file, delimiter=";")]
    for sport, line in zip(sports, lines, strict=True):
        if sport in ("Dövüş Sporları", "Amerikan Futbolu", "Motosiklet"):
            assert (line["outcome"], line["eventId"] in schedule_only_ids) == ("created", True)
        elif sport == "Programlar":
            assert line["eventId"] is None


def test_guides_bind_the_live_matches_only(import_fixtures, upload_path, client):
    import_fixtures("2025-26")
    names = ("2025-09-27-a", "2025-09-27-b", "2026-11-16-all-channels")
    reports = [upload_path(f"xmltv/{name}.xml") for name in names]
    guide = get_guide(client, "2025-09-27", "2025-09-28")
    assert [report["bound"] for report in reports] == [1, 15, 0]
    assert [len(channels) for channels in map(get_confirmed_channels, guide) if channels] == [
        1
    ] * 16
