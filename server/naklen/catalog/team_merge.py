"""Merges a team that ingestion created into a catalog entry that has since taken its name."""

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session, aliased

from naklen.catalog import files
from naklen.catalog.models import Team, TeamAlias
from naklen.catalog.team_resolver import create_team_id, get_lookup_keys, is_other_country
from naklen.core.database import match_any
from naklen.events.models import Event
from naklen.live.changes import increment_revisions
from naklen.standings.models import PointDeduction


def merge_ingested_teams(session: Session) -> None:
    for old_id, new_id in find_duplicate_teams(session).items():
        move_aliases(session, old_id, new_id)
        move_events(session, old_id, new_id)
        move_deductions(session, old_id, new_id)
        # The row stays, without aliases, because devices may still hold its id.


def find_duplicate_teams(session: Session) -> dict[str, str]:
    """Return the catalog team's id by the id of each ingested team that it duplicates."""
    catalog_ids = files.read_team_ids()
    catalog_team, catalog_alias = aliased(Team), aliased(TeamAlias)
    query = (
        select(Team, catalog_team, TeamAlias.key)
        .join(TeamAlias, TeamAlias.team_id == Team.id)
        .join(catalog_alias, catalog_alias.key == TeamAlias.key)
        .join(catalog_team, catalog_team.id == catalog_alias.team_id)
        .where(
            Team.sport_id == catalog_team.sport_id,
            Team.gender == catalog_team.gender,
            ~match_any(Team.id, catalog_ids),
            match_any(catalog_team.id, catalog_ids),
        )
    )
    return {
        team.id: target.id
        for team, target, key in session.execute(query)
        # A team with any other id was created under that id on purpose.
        if team.id == create_team_id(team.name, team.sport_id, team.gender)
        and key in get_lookup_keys(team.name)
        and not is_other_country(target, team.country_code)
    }


def move_aliases(session: Session, old_id: str, new_id: str) -> None:
    removal = delete(TeamAlias).where(TeamAlias.team_id == old_id).returning(TeamAlias.key)
    rows = [{"key": key, "team_id": new_id} for key in session.scalars(removal)]
    session.execute(insert(TeamAlias).on_conflict_do_nothing(), rows)


def move_events(session: Session, old_id: str, new_id: str) -> None:
    def replace_id(value: str) -> str:
        return new_id if value == old_id else value

    query = select(Event).where(Event.participant_ids.any_() == old_id).order_by(Event.id)
    events = session.scalars(query.with_for_update(key_share=True)).all()
    for event in events:
        event.participant_ids = sorted(set(map(replace_id, event.participant_ids)))
        event.results = [
            result
            | {name: new_id for name in ("teamId", "constructorId") if result.get(name) == old_id}
            for result in event.results
        ]
        event.home_team_id = event.home_team_id and replace_id(event.home_team_id)
        event.away_team_id = event.away_team_id and replace_id(event.away_team_id)
        if event.home_team_id and event.away_team_id:
            event.identity_key = "|".join(map(replace_id, event.identity_key.split("|")))
    increment_revisions(session, [event.id for event in events])


def move_deductions(session: Session, old_id: str, new_id: str) -> None:
    """In a season where both teams have a deduction, the catalog team's stands."""
    occupied_season_ids = select(PointDeduction.season_id).where(PointDeduction.team_id == new_id)
    session.execute(
        update(PointDeduction)
        .where(
            PointDeduction.team_id == old_id, PointDeduction.season_id.not_in(occupied_season_ids)
        )
        .values(team_id=new_id)
    )
