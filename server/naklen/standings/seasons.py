"""A competition's seasons, and which of its views have data in each."""

from collections.abc import Mapping
from datetime import datetime

from sqlalchemy import ColumnElement, and_, exists, false, func, or_, select
from sqlalchemy.orm import Session

from naklen.catalog.enums import CompetitionType
from naklen.catalog.models import Competition, Season
from naklen.catalog.schemas import CompetitionSummary
from naklen.catalog.sports import SportId
from naklen.core.clock import get_current_time
from naklen.core.errors import NotFoundError
from naklen.events.enums import EventStatus
from naklen.events.models import Event
from naklen.standings.models import FeedTable
from naklen.standings.rounds import GROUP_STAGE, KNOCKOUT_ROUNDS, MATCHDAY_PATTERN
from naklen.standings.schemas import SeasonSummary
from naklen.standings.tie_breaks import UEFA_CLUB_CUP_IDS


def get_competition(session: Session, competition_id: str) -> CompetitionSummary:
    competition = session.get(Competition, competition_id)
    if competition is None:
        raise NotFoundError(f"No competition has the id {competition_id!r}")
    return CompetitionSummary.model_validate(competition)


def get_season(session: Session, competition_id: str, season_id: str) -> Season:
    season = session.get(Season, season_id)
    if season is None or season.competition_id != competition_id:
        raise NotFoundError(f"Competition {competition_id!r} has no season {season_id!r}")
    return season


def match_table_events(competition: CompetitionSummary) -> ColumnElement[bool]:
    """Match the events that a computed table is built from. Only football's are computed."""
    if competition.sport_id != SportId.FOOTBALL:
        return false()
    is_table_round = or_(
        Event.round.is_(None), Event.round == GROUP_STAGE, Event.round.op("~")(MATCHDAY_PATTERN)
    )
    conditions = [is_table_round, Event.home_team_id.is_not(None), Event.away_team_id.is_not(None)]
    if competition.id in UEFA_CLUB_CUP_IDS:
        conditions.append(Event.round.is_not(None))
    elif competition.type != CompetitionType.LEAGUE:
        # Outside its groups, a cup's numbered rounds are knockout rounds.
        conditions.append(Event.group_name.is_not(None))
    return and_(*conditions)


def match_bracket_events(competition: CompetitionSummary) -> ColumnElement[bool]:
    if not competition.has_bracket:
        return false()
    return and_(Event.round.in_(KNOCKOUT_ROUNDS), Event.status != EventStatus.CANCELLED)


def select_current_label(last_starts: Mapping[str, datetime | None], now: datetime) -> str | None:
    """Return the oldest season with an event still to start, else the newest season."""
    unfinished_labels = [label for label, start in last_starts.items() if start and start >= now]
    return min(unfinished_labels, default=max(last_starts, default=None))


def list_seasons(session: Session, competition: CompetitionSummary) -> list[SeasonSummary]:
    is_in_season = Event.season_id == Season.id
    has_feed_table = exists().where(FeedTable.season_id == Season.id, FeedTable.rows != [])
    has_table_events = exists().where(is_in_season, match_table_events(competition))
    query = select(
        Season.__table__,
        select(func.max(Event.start_at)).where(is_in_season).scalar_subquery().label("last_start"),
        or_(has_feed_table, has_table_events).label("has_standings"),
        exists().where(is_in_season).label("has_fixtures"),
        exists().where(is_in_season, match_bracket_events(competition)).label("has_bracket"),
    ).where(Season.competition_id == competition.id)
    rows = [
        row
        for row in session.execute(query.order_by(Season.label.desc()))
        if row.has_standings or row.has_fixtures
    ]
    last_starts = {row.label: row.last_start for row in rows}
    current_label = select_current_label(last_starts, get_current_time())
    return [SeasonSummary(**row._asdict(), is_current=row.label == current_label) for row in rows]
