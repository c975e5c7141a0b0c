import json
import os
import subprocess
import sys
from datetime import UTC, datetime, timedelta

import pytest
import time_machine
from fastapi import FastAPI
from fastapi.testclient import TestClient
from sqlalchemy import select

from dev.demo.competitions import list_competitions
from dev.demo.documents import create_full_document, create_update_document
from dev.demo.router import create_demo_router
from dev.demo.tables import create_table, has_feed_table
from naklen.catalog.sports import SportId
from naklen.events.enums import IN_PLAY_STATUSES
from naklen.events.models import Event
from naklen.ingestion.feed import FeedDocument
from naklen.ingestion.service import ingest_feed

SATURDAY_EVENING = datetime(2026, 10, 10, 17, 30, tzinfo=UTC)


@pytest.fixture(scope="module")
def full_document():
    return create_full_document(SATURDAY_EVENING)


@pytest.fixture
def ingest_document(services):
    def ingest(document):
        with services.begin_transaction() as session:
            return ingest_feed(session, FeedDocument.model_validate(document))

    return ingest


def list_rows(document, competition_id):
    return next(item for item in document["standings"] if item["competition"] == competition_id)[
        "rows"
    ]


def test_full_document_is_ingested_without_errors(full_document, ingest_document):
    report = ingest_document(full_document)

    assert (report.errors, report.created) == ([], len(full_document["events"]))


def test_update_stores_events_in_play_in_all_sports(moment, ingest_document, services):
    ingest_document(create_update_document(moment))

    with services.begin_transaction() as session:
        query = select(Event.sport_id).where(Event.status.in_(IN_PLAY_STATUSES))
        assert set(session.scalars(query)) == set(SportId)


def test_update_on_a_saturday_evening_has_under_60_events():
    assert len(create_update_document(SATURDAY_EVENING)["events"]) < 60


def test_another_process_creates_the_same_document():
    script = (
        "import datetime, json; from dev.demo.documents import create_update_document;"
        f"print(json.dumps(create_update_document({SATURDAY_EVENING!r})))"
    )

    output = subprocess.check_output(
        [sys.executable, "-c", script], env=os.environ | {"PYTHONHASHSEED": "1"}
    )

    assert output.decode().strip() == json.dumps(create_update_document(SATURDAY_EVENING))


def test_full_document_has_postponed_events_and_unconfirmed_times(full_document):
    events = full_document["events"]

    assert any(event["status"] == "postponed" for event in events)
    assert any("T" not in event["startAt"] for event in events)


def test_previous_cup_season_has_every_round(full_document):
    rounds = {
        event["round"]
        for event in full_document["events"]
        if (event["competition"], event["season"]) == ("turkiye-kupasi", "2025/26")
    }

    assert rounds == {"group_stage", "round_of_16", "quarter_final", "semi_final", "final"}


def test_previous_european_bracket_has_two_legs_whose_winner_advances(
    full_document, ingest_document, client
):
    events = [item for item in full_document["events"] if item["competition"] == "champions-league"]
    ingest_document(full_document | {"events": events, "standings": []})

    path = "/competitions/champions-league/seasons/champions-league-2025-26/bracket"
    ties = client.get(path).json()["ties"]

    assert [len(tie["eventIds"]) for tie in ties] == [2] * 22 + [1]
    for tie in ties:
        score = tie["shootoutScore"] or tie["aggregate"]
        assert (tie["winnerTeamId"] == tie["homeTeamId"]) == (score["home"] > score["away"])


def test_no_table_counts_more_matches_than_its_season_has_rounds():
    end_of_season = datetime(2027, 8, 25, tzinfo=UTC)

    for competition in filter(has_feed_table, list_competitions()):
        rows = create_table(competition, end_of_season)["rows"]

        assert max(row["played"] for row in rows) <= competition.round_count <= 82


def test_league_table_has_as_many_wins_as_losses(full_document):
    rows = list_rows(full_document, "euroleague")

    assert sum(row["won"] for row in rows) == sum(row["lost"] for row in rows) > 0


def test_drivers_and_constructors_share_the_same_points(full_document):
    rows = list_rows(full_document, "formula-1")

    drivers, constructors = (
        sum(row["points"] for row in rows if row["groupName"] == name)
        for name in ("drivers", "constructors")
    )

    assert drivers == constructors > 0


@pytest.mark.parametrize("pause", [timedelta(hours=9), timedelta(days=30)], ids=str)
def test_pull_after_a_pause_leaves_no_past_event_unfinished(services, ingest_document, pause):
    app = FastAPI()
    app.include_router(create_demo_router(SATURDAY_EVENING))
    now = SATURDAY_EVENING + pause
    ingest_document(create_update_document(SATURDAY_EVENING))

    with time_machine.travel(now):
        ingest_document(TestClient(app).get("/demo-feed").json())

    with services.begin_transaction() as session:
        query = select(Event.status).where(Event.start_at < now - timedelta(hours=4))
        assert set(session.scalars(query)) <= {"finished", "postponed"}
