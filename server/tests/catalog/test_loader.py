import pytest
from sqlalchemy import delete, select, update
from typer.testing import CliRunner

from naklen.broadcasts.models import RightsRule
from naklen.catalog.models import Channel, Team, TeamAlias
from naklen.cli import app
from tests.factories import create_record, get_only_event

INTER_RECORD = create_record(id=None, competition="serie-a", home="FC Internazionale Milano")
INGESTED_ID = "fc-internazionale-milano"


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


class TestTeamIngestedBeforeItsCatalogEntry:
    @pytest.fixture(autouse=True)
    def ingested_team(self, execute, ingest):
        execute(delete(Team).filter_by(id="inter"))
        ingest(INTER_RECORD)

    def test_it_keeps_its_id_and_gets_the_entrys_name(self, load_catalog, client):
        load_catalog()

        team_id = get_only_event(client)["homeTeamId"]
        assert (team_id, client.get(f"/teams/{team_id}").json()["name"]) == (INGESTED_ID, "Inter")

    def test_repeated_loads_create_no_second_team(self, load_catalog, services):
        load_catalog()
        load_catalog()

        assert get_scalar(services, select(Team.id).filter_by(id="inter")) is None

    def test_another_spelling_of_the_entry_resolves_to_it(self, load_catalog, ingest):
        load_catalog()

        assert ingest(INTER_RECORD | {"home": "Inter"}).unchanged == 1


class TestAliasThatAlreadyNamesAnotherStoredTeam:
    @pytest.fixture(autouse=True)
    def duplicate_team(self, execute, ingest):
        execute(delete(TeamAlias).filter_by(team_id="inter").where(TeamAlias.key != "inter"))
        ingest(INTER_RECORD)

    def test_the_sources_events_stay_with_that_team(self, load_catalog, ingest, client):
        load_catalog()

        ingest(INTER_RECORD)

        assert get_only_event(client)["homeTeamId"] == INGESTED_ID

    def test_the_command_names_both_teams(self, load_catalog):
        assert f"inter was skipped: it already names team {INGESTED_ID}" in load_catalog().stderr


def test_entry_leaves_a_namesake_from_another_country_unchanged(
    services, execute, ingest, load_catalog
):
    execute(delete(Team).filter_by(id="inter"))
    ingest(create_record(home={"name": "Inter FC", "countryCode": "FI"}))

    load_catalog()

    assert get_scalar(services, select(Team.name).filter_by(id="inter-fc")) == "Inter FC"
