import pytest
from sqlalchemy import delete, select, update
from typer.testing import CliRunner

from naklen.broadcasts.models import RightsRule
from naklen.catalog.models import Channel, Team
from naklen.cli import app
from naklen.standings.models import PointDeduction
from tests.factories import create_record, get_only_event

INTER_RECORD = create_record(id=None, competition="serie-a", home="FC Internazionale Milano")


@pytest.fixture
def load_catalog(command_environment):
    return lambda: CliRunner().invoke(app, ["load-catalog"], catch_exceptions=False)


@pytest.fixture
def execute(services):
    def execute_statement(statement):
        with services.begin_transaction() as session:
            session.execute(statement)

    return execute_statement


def get_scalar(services, query):
    with services.begin_transaction() as session:
        return session.scalar(query)


@pytest.mark.parametrize(("is_operator_edited", "expected_name"), [(True, "X"), (False, "TRT 1")])
def test_reload_overwrites_a_channel_unless_the_operator_edited_it(
    services, execute, load_catalog, is_operator_edited, expected_name
):
    execute(update(Channel).values(name="X", is_operator_edited=is_operator_edited))

    load_catalog()

    assert get_scalar(services, select(Channel.name).filter_by(id="trt-1")) == expected_name


def test_reload_does_not_restore_a_removed_rule(execute, load_catalog, ingest, client):
    execute(update(RightsRule).values(is_removed=True, is_operator_edited=True))
    ingest(create_record())

    load_catalog()

    assert get_only_event(client)["broadcasts"] == []


class TestTeamIngestedBeforeTheCatalogKnewIt:
    @pytest.fixture(autouse=True)
    def ingested_team(self, execute, ingest):
        execute(delete(Team).filter_by(id="inter"))
        ingest(INTER_RECORD)

    def test_its_events_move_to_the_catalog_team(self, load_catalog, client):
        load_catalog()

        event = get_only_event(client)
        assert (event["homeTeamId"], event["revision"]) == ("inter", 2)

    def test_reimport_changes_nothing(self, load_catalog, ingest):
        load_catalog()

        assert ingest(INTER_RECORD).unchanged == 1

    def test_its_deduction_moves_to_the_catalog_team(self, load_catalog, services):
        with services.begin_transaction() as session:
            session.add(
                PointDeduction(
                    season_id="serie-a-2026-27", team_id="fc-internazionale-milano", points=3
                )
            )

        load_catalog()

        assert get_scalar(services, select(PointDeduction.team_id)) == "inter"
