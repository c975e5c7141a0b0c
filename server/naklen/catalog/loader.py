"""Loads the catalog's files into the database without overwriting an operator's edit."""

from sqlalchemy import ColumnElement
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from naklen.broadcasts.models import RightsRule
from naklen.catalog import files
from naklen.catalog.models import Channel, Competition, Team, TeamAlias
from naklen.catalog.team_merge import merge_ingested_teams
from naklen.core.database import Base, JsonObject
from naklen.core.text import fold_text
from naklen.live.changes import record_catalog_change


def load_catalog(session: Session) -> None:
    upsert_rows(session, Competition, add_display_order(files.read_competitions()))
    upsert_rows(
        session, Channel, add_display_order(files.read_channels()), ~Channel.is_operator_edited
    )
    rules = [rule.model_dump(by_alias=False) for rule in files.read_rights_rules()]
    upsert_rows(session, RightsRule, rules, ~RightsRule.is_operator_edited)
    teams = files.read_teams()
    upsert_rows(session, Team, [create_team_row(team) for team in teams])
    aliases = [{"key": key, "team_id": team.id} for team in teams for key in get_alias_keys(team)]
    session.execute(insert(TeamAlias).on_conflict_do_nothing(), aliases)
    merge_ingested_teams(session)
    record_catalog_change(session)


def add_display_order(
    entries: list[files.CompetitionEntry] | list[files.ChannelEntry],
) -> list[JsonObject]:
    return [
        entry.model_dump(mode="json", by_alias=False) | {"display_order": index}
        for index, entry in enumerate(entries)
    ]


def create_team_row(team: files.TeamEntry) -> JsonObject:
    primary_color, secondary_color = team.colors or (None, None)
    return team.model_dump(by_alias=False, exclude={"aliases", "colors"}) | {
        "short_name": team.short_name or team.name,
        "primary_color": primary_color,
        "secondary_color": secondary_color,
    }


def get_alias_keys(team: files.TeamEntry) -> set[str]:
    names = (team.name, team.name_en, team.short_name, *team.aliases)
    return {fold_text(name) for name in names if name}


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
