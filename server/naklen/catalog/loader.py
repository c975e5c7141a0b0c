"""Loads the catalog's files into the database without overwriting an operator's edit."""

from sqlalchemy import ColumnElement
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from naklen.broadcasts.models import RightsRule
from naklen.catalog import files
from naklen.catalog.models import Channel, Competition, Team, TeamAlias
from naklen.catalog.team_assignment import TeamAssignment, assign_teams
from naklen.core.database import Base, JsonObject
from naklen.live.changes import record_catalog_change


def load_catalog(session: Session) -> list[TeamAssignment]:
    upsert_rows(session, Competition, add_display_order(files.read_competitions()))
    upsert_rows(
        session, Channel, add_display_order(files.read_channels()), ~Channel.is_operator_edited
    )
    rules = [rule.model_dump(by_alias=False) for rule in files.read_rights_rules()]
    upsert_rows(session, RightsRule, rules, ~RightsRule.is_operator_edited)
    assignments = assign_teams(session)
    upsert_rows(session, Team, [item.create_team_row() for item in assignments])
    aliases = [row for item in assignments for row in item.create_alias_rows()]
    session.execute(insert(TeamAlias).on_conflict_do_nothing(), aliases)
    record_catalog_change(session)
    return assignments


def add_display_order(
    entries: list[files.CompetitionEntry] | list[files.ChannelEntry],
) -> list[JsonObject]:
    return [
        entry.model_dump(mode="json", by_alias=False) | {"display_order": index}
        for index, entry in enumerate(entries)
    ]


def upsert_rows(
    session: Session,
    model: type[Base],
    rows: list[JsonObject],
    update_condition: ColumnElement[bool] | None = None,
) -> None:
    """Insert `rows`; on an existing id, update only the columns that the rows carry."""
    statement = insert(model)
    upsert = statement.on_conflict_do_update(
        index_elements=["id"],
        set_={name: statement.excluded[name] for name in rows[0] if name != "id"},
        where=update_condition,
    )
    session.execute(upsert.execution_options(render_nulls=True), rows)
