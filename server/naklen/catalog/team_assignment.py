"""Assigns each catalog team to its row. A stored id never changes: favourites refer to it."""

from collections import defaultdict
from dataclasses import dataclass

from sqlalchemy import select
from sqlalchemy.orm import Session

from naklen.catalog import files
from naklen.catalog.models import Team, TeamAlias
from naklen.catalog.team_resolver import is_other_country
from naklen.core.database import JsonObject, match_any
from naklen.core.text import fold_text


@dataclass(frozen=True)
class TeamAssignment:
    entry: files.TeamEntry
    team_id: str
    duplicate_ids_by_key: dict[str, str]
    """The entry's alias keys that stay with another stored team, and that team's id."""

    def create_team_row(self) -> JsonObject:
        primary_color, secondary_color = self.entry.colors or (None, None)
        return self.entry.model_dump(by_alias=False, exclude={"aliases", "colors"}) | {
            "id": self.team_id,
            "short_name": self.entry.short_name or self.entry.name,
            "primary_color": primary_color,
            "secondary_color": secondary_color,
        }

    def create_alias_rows(self) -> list[JsonObject]:
        keys = get_alias_keys(self.entry) - self.duplicate_ids_by_key.keys()
        return [{"key": key, "team_id": self.team_id} for key in sorted(keys)]


def get_alias_keys(entry: files.TeamEntry) -> set[str]:
    names = (entry.name, entry.name_en, entry.short_name, *entry.aliases)
    return {fold_text(name) for name in names if name}


def assign_teams(session: Session) -> list[TeamAssignment]:
    """An entry with no row of its own takes that of an ingested team with one of its names."""
    entries, entry_ids = files.read_teams(), files.read_team_ids()
    stored_ids = set(session.scalars(select(Team.id).where(match_any(Team.id, entry_ids))))
    teams_by_key = load_ingested_teams(session, entries)
    assignments: dict[str, TeamAssignment] = {}
    for entry in entries:
        matches = {
            key: team
            for key in get_alias_keys(entry)
            for team in teams_by_key[key]
            if is_same_team(team, entry)
        }
        candidates = [team for team in matches.values() if team.id not in assignments]
        team_id = entry.id
        if candidates and entry.id not in stored_ids:
            # The team that an earlier load chose has the entry's name.
            team_id = min(candidates, key=lambda team: (team.name != entry.name, team.id)).id
        duplicate_ids = {key: team.id for key, team in matches.items() if team.id != team_id}
        assignments[team_id] = TeamAssignment(entry, team_id, duplicate_ids)
    return list(assignments.values())


def load_ingested_teams(session: Session, entries: list[files.TeamEntry]) -> dict[str, list[Team]]:
    """Return the teams whose id is not the catalog's, by each alias key that `entries` share."""
    keys = {key for entry in entries for key in get_alias_keys(entry)}
    query = select(TeamAlias.key, Team).join(Team).where(match_any(TeamAlias.key, keys))
    teams_by_key: dict[str, list[Team]] = defaultdict(list)
    for key, team in session.execute(query.where(~match_any(Team.id, files.read_team_ids()))):
        teams_by_key[key].append(team)
    return teams_by_key


def is_same_team(team: Team, entry: files.TeamEntry) -> bool:
    """Whether `team`, which has one of the entry's names, is more than a namesake."""
    is_same_category = (team.sport_id, team.gender) == (entry.sport_id, entry.gender)
    return is_same_category and not is_other_country(team, entry.country_code)
