"""The import's options, checked against the file: nothing removes wrongly imported events."""

import re
from collections.abc import Collection, Mapping
from statistics import median_low
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.orm import Session

from naklen.catalog.models import Competition, Team, TeamAlias
from naklen.catalog.seasons import SeasonLabel, create_split_season_label
from naklen.catalog.sports import SportId
from naklen.catalog.team_resolver import get_lookup_keys, is_other_country
from naklen.core.clock import parse_time_zone
from naklen.core.database import match_any
from naklen.core.errors import InvalidInputError
from naklen.core.schemas import Schema, ShortText
from naklen.core.text import fold_text
from naklen.ingestion.openfootball.schemas import Match

TRAILING_SEASON_PATTERN = re.compile(r"\b(?P<year>\d{4})(?P<next_year>[/-]\d{2,4})?\s*$")
SPLIT_SEASON_START_MONTH = 7


class ImportOptions(Schema):
    """What an openfootball file does not reliably say about itself."""

    competition: ShortText
    season: SeasonLabel
    time_zone: str | None = None


def validate_competition(
    session: Session, competition_id: str, title: str, matches: Collection[Match]
) -> None:
    query = select(Competition).where(Competition.sport_id == SportId.FOOTBALL)
    competitions = {item.id: item for item in session.scalars(query)}
    title_key = fold_text(TRAILING_SEASON_PATTERN.sub("", title))
    titled_ids = [item.id for item in competitions.values() if title_key in get_name_keys(item)]
    if not competitions:
        message = "is unknown, because the catalog is empty; run `naklen load-catalog`"
    elif titled_ids and competition_id not in titled_ids:
        message = f"must be {titled_ids[0]} for a file with the name {title!r}"
    elif competition_id not in competitions:
        message = "must be the id of a football competition in the catalog, such as super-lig"
    elif has_foreign_clubs(session, competitions[competition_id].country, matches):
        message = "is not a competition of the country of the file's clubs"
    else:
        return
    raise InvalidInputError.from_field("competition", competition_id, message)


def get_name_keys(competition: Competition) -> set[str]:
    names = (competition.name, competition.name_en, *competition.aliases)
    return {fold_text(name) for name in names if name}


def has_foreign_clubs(session: Session, country: str, matches: Collection[Match]) -> bool:
    """Whether most of the home sides are known clubs, and none is a club of `country`."""
    names = {match.team1 for match in matches}
    keys = {key for name in names for key in get_lookup_keys(name)}
    team_ids = select(TeamAlias.team_id).where(match_any(TeamAlias.key, keys))
    query = select(Team).where(Team.sport_id == SportId.FOOTBALL, Team.id.in_(team_ids))
    teams = session.scalars(query.where(Team.country_code.is_not(None))).all()
    return len(teams) > len(names) / 2 and all(is_other_country(team, country) for team in teams)


def validate_season(season: str, title: str, matches: Collection[Match]) -> None:
    """Another season's results would finish this season's fixtures for good."""
    if ending := TRAILING_SEASON_PATTERN.search(title):
        year = int(ending["year"])
        labels = [create_split_season_label(year) if ending["next_year"] else str(year)]
    elif matches:
        day = median_low(match.date for match in matches)
        start_year = day.year if day.month >= SPLIT_SEASON_START_MONTH else day.year - 1
        labels = [create_split_season_label(start_year), str(day.year)]
    else:
        return
    if season not in labels:
        message = f"differs from the file's season {' or '.join(labels)}"
        raise InvalidInputError.from_field("season", season, message)


def resolve_time_zone(name: str | None, matches: Mapping[int, Match]) -> ZoneInfo | None:
    if name is not None:
        return parse_time_zone(name)
    for index, match in matches.items():
        if match.time and match.time.tzinfo is None:
            raise InvalidInputError.from_field(
                "timeZone", None, f"is required, because matches[{index}].time has no UTC offset"
            )
    return None
