"""Point deductions, which apply to computed tables."""

from sqlalchemy import delete, exists, or_, select
from sqlalchemy.orm import Session

from naklen.catalog.models import Season, Team, TeamAlias
from naklen.catalog.team_resolver import get_lookup_keys
from naklen.core.errors import InvalidInputError
from naklen.events.models import Event
from naklen.live.changes import record_catalog_change
from naklen.standings.models import PointDeduction
from naklen.standings.seasons import get_competition

MAX_DEDUCTED_POINTS = 200


def find_season(session: Session, competition_id: str, label: str) -> Season:
    competition = get_competition(session, competition_id)
    query = select(Season).filter_by(competition_id=competition.id).order_by(Season.label)
    seasons = {season.label: season for season in session.scalars(query)}
    if label not in seasons:
        labels = ", ".join(seasons) or "none"
        raise InvalidInputError.from_field(
            "season", label, f"is not an imported season of {competition.id} (imported: {labels})"
        )
    return seasons[label]


def find_participant(session: Session, season: Season, name_or_id: str) -> Team:
    alias_team_ids = select(TeamAlias.team_id).where(TeamAlias.key.in_(get_lookup_keys(name_or_id)))
    is_participant = exists().where(
        Event.season_id == season.id,
        or_(Event.home_team_id == Team.id, Event.away_team_id == Team.id),
    )
    query = select(Team).where(or_(Team.id == name_or_id, Team.id.in_(alias_team_ids)))
    teams = session.scalars(query.where(is_participant).order_by(Team.id)).all()
    if not teams:
        raise InvalidInputError.from_field("team", name_or_id, f"has no event in {season.id}")
    if len(teams) > 1:
        team_ids = ", ".join(team.id for team in teams)
        raise InvalidInputError.from_field(
            "team", name_or_id, f"matches several teams ({team_ids}); give its id"
        )
    return teams[0]


def store_deduction(session: Session, season: Season, team: Team, points: int) -> None:
    """Replace the team's deduction; 0 `points` removes it."""
    if not 0 <= points <= MAX_DEDUCTED_POINTS:
        raise InvalidInputError.from_field(
            "points", points, f"must be between 0 and {MAX_DEDUCTED_POINTS}"
        )
    if points:
        session.merge(PointDeduction(season_id=season.id, team_id=team.id, points=points))
    else:
        session.execute(delete(PointDeduction).filter_by(season_id=season.id, team_id=team.id))
    record_catalog_change(session)
