import pytest
from sqlalchemy import func, select

from naklen.catalog.models import Team
from naklen.events.enums import SourceKind
from naklen.ingestion.feed import FeedDocument
from naklen.ingestion.service import ingest_feed
from tests.factories import MATCH_DATE, OPERATOR_HEADERS, create_record, get_events, get_only_event
from tests.listings.helpers import (
    create_row,
    get_confirmed_channels,
    get_only_channels,
    get_outcomes,
    import_rows,
)


def count_teams(services):
    with services.begin_transaction() as session:
        return session.scalar(select(func.count(Team.id)))


def test_row_with_no_event_appears_in_the_guide(client):
    import_rows(client, create_row())
    (event,) = client.get("/broadcasts", params={"date": MATCH_DATE}).json()["events"]
    assert event["isScheduleOnly"]
    assert (event["homeTeamId"], event["awayTeamId"]) == ("galatasaray", "fenerbahce")


def test_unknown_sides_give_a_title_and_no_team(client, services):
    team_count = count_teams(services)
    import_rows(client, create_row(match="Kuzey - Güney"))
    assert get_only_event(client)["title"] == "Kuzey - Güney"
    assert count_teams(services) == team_count


@pytest.mark.parametrize(
    ("sport", "competition", "expected"),
    [
        ("Futbol", "İspanya LaLiga", "la-liga"),
        ("Futbol", "Almanya Bundesliga 2", "bundesliga-2"),
        ("Futbol", "Malta Premier Lig", "other-football"),
        ("Amerikan Futbolu", "", "other-american-football"),
        ("", "UFC", "ufc"),
    ],
)
def test_event_is_in_its_competition_else_in_other(client, sport, competition, expected):
    import_rows(client, create_row(sport=sport, competition=competition))
    assert get_only_event(client)["competitionId"] == expected


@pytest.mark.parametrize(
    "cells",
    [
        {"sport": "Programlar"},
        {"sport": "Boks"},
        {"sport": ""},
        {"match": "Maç Önü"},
        {"match": "Galatasaray - Fenerbahçe (Tekrar)"},
        {"channel": "Yayın Yok"},
        {"channel": "Uzak TV"},
    ],
)
def test_row_that_is_not_a_supported_live_broadcast_creates_nothing(client, cells):
    import_rows(client, create_row(**cells))
    assert get_events(client) == []


def test_two_games_of_a_series_in_one_file_are_two_events(client):
    rows = [create_row(sport="Basketbol", date=date) for date in ("17.01.2027", "19.01.2027")]
    assert get_outcomes(import_rows(client, *rows)) == ["created", "created"]


def test_sessions_of_two_series_with_one_title_are_two_events(client):
    rows = [create_row(sport="Motosiklet", competition=name, match="Yarış") for name in "AB"]
    assert get_outcomes(import_rows(client, *rows)) == ["created", "created"]


def test_corrected_sheet_updates_the_time_and_the_competition(client):
    import_rows(client, create_row())
    import_rows(client, create_row(time="19:30", competition="Türkiye Kupası"))
    event = get_only_event(client)
    assert event["startAt"] == f"{MATCH_DATE}T16:30:00Z"
    assert event["competitionId"] == "turkiye-kupasi"


def test_schedule_only_event_can_be_deleted(client):
    import_rows(client, create_row())
    event_id = get_only_event(client)["id"]
    client.delete(f"/operator/schedule-only-events/{event_id}", headers=OPERATOR_HEADERS)
    assert get_events(client) == []


def test_feed_event_cannot_be_deleted(client, ingest):
    event_id = ingest(create_record()).event_ids["derby"]
    response = client.delete(f"/operator/schedule-only-events/{event_id}", headers=OPERATOR_HEADERS)
    assert response.status_code == 404


@pytest.mark.parametrize(
    ("cells", "fields"),
    [
        ({"match": "GS - FB"}, {}),
        ({"match": "Yeni Sponsor Galatasaray - Fenerbahçe", "time": "20:00"}, {}),
        ({"date": "16.01.2027", "competition": "Süper Lig"}, {}),
        (
            {"sport": "MMA", "match": "A.Demir - B.Kaya"},
            {"competition": "ufc", "home": "Ali Demir", "away": "Burak Kaya"},
        ),
        (
            {"sport": "Motosiklet", "competition": "MotoGP", "match": "Sprint Yarışı"},
            {"competition": "motogp", "home": None, "away": None, "title": "Qatar GP"},
        ),
    ],
)
def test_feed_adopts_the_event_and_keeps_its_id_and_channel(client, ingest, cells, fields):
    (line,) = import_rows(client, create_row(**cells))["lines"]
    ingest(create_record(**fields))
    event = get_only_event(client)
    assert (event["id"], event["isScheduleOnly"]) == (line["eventId"], False)
    assert get_confirmed_channels(event) == ["bein-sports-1"]


def test_openfootball_fixture_with_no_time_adopts_the_event_and_keeps_its_time(client, services):
    import_rows(client, create_row())
    document = FeedDocument(source="openfootball", events=[create_record(startAt="2027-01-16")])
    with services.begin_transaction() as session:
        ingest_feed(session, document, SourceKind.OPENFOOTBALL)
    assert get_events(client, "2027-01-16") == []
    assert get_only_channels(client) == ["bein-sports-1"]


@pytest.mark.parametrize(
    "cells",
    [{"time": "13:00"}, {"match": "Galatasaray (K) - Fenerbahçe (K)"}, {"sport": "Basketbol"}],
)
def test_feed_does_not_adopt_another_match_of_the_same_clubs(client, ingest, cells):
    import_rows(client, create_row(**cells))
    assert ingest(create_record()).created == 1
