"""Building blocks of every event read: columns, day filters and normalized lists."""

from collections.abc import Collection, Sequence
from datetime import date, timedelta
from typing import Any
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, Select, and_, func, literal_column, or_, select
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Session

from naklen.broadcasts.resolution import resolve_broadcasts
from naklen.catalog.service import list_channels, list_competitions, list_teams
from naklen.core.clock import get_current_time, get_day_bounds, get_unconfirmed_start
from naklen.core.database import AnyRow
from naklen.core.schemas import Schema
from naklen.events.enums import IN_PLAY_STATUSES, SourceKind
from naklen.events.models import Event
from naklen.events.schemas import EventList, EventState, EventSummary

DERIVED_COLUMNS = {
    "leaders": func.jsonb_path_query_array(
        Event.results, literal_column("'$[0 to 2]'"), type_=JSONB
    ),
    "is_schedule_only": Event.source_kind == SourceKind.LISTING,
}


def select_fields(schema: type[Schema]) -> Select[Any]:
    """Select the event columns that `schema` has a field for."""
    columns = {**dict(Event.__table__.columns.items()), **DERIVED_COLUMNS}
    return select(*(columns[name].label(name) for name in schema.model_fields if name in columns))


SELECT_STATES = select_fields(EventState)
SELECT_SUMMARIES = select_fields(EventSummary)
SUMMARY_FIELD_NAMES = SELECT_SUMMARIES.selected_columns.keys()


def match_day(day: date, time_zone: ZoneInfo) -> ColumnElement[bool]:
    """Match the events of `day`; today also has those that began yesterday and are in play."""
    start, end = get_day_bounds(day, time_zone)
    conditions = [
        and_(Event.is_start_time_confirmed, Event.start_at >= start, Event.start_at < end),
        and_(~Event.is_start_time_confirmed, Event.start_at == get_unconfirmed_start(day)),
    ]
    if start <= get_current_time() < end:
        began_yesterday = Event.start_at.between(start - timedelta(days=1), start)
        conditions.append(and_(began_yesterday, Event.status.in_(IN_PLAY_STATUSES)))
    return or_(*conditions)


def create_summaries(session: Session, rows: Sequence[AnyRow]) -> list[EventSummary]:
    """Convert rows of `SELECT_SUMMARIES` and attach their broadcasts."""
    events = [
        EventSummary.model_validate(dict(zip(SUMMARY_FIELD_NAMES, row, strict=True)))
        for row in rows
    ]
    broadcasts = resolve_broadcasts(session, events)
    for event in events:
        event.broadcasts = broadcasts[event.id]
    return events


def load_summaries(session: Session, query: Select[Any]) -> list[EventSummary]:
    """Run `query`, which extends `SELECT_SUMMARIES`."""
    return create_summaries(session, session.execute(query).all())


def create_event_list(
    session: Session, events: list[EventSummary], extra_team_ids: Collection[str] = ()
) -> EventList:
    """Add the teams, competitions and channels that `events` refer to."""
    team_ids = {
        team_id
        for event in events
        for team_id in (
            event.home_team_id,
            event.away_team_id,
            *(leader.team_id for leader in event.leaders),
        )
        if team_id
    }
    channel_ids = {broadcast.channel_id for event in events for broadcast in event.broadcasts}
    return EventList(
        events=events,
        teams=list_teams(session, team_ids.union(extra_team_ids)),
        competitions=list_competitions(session, {event.competition_id for event in events}),
        channels=list_channels(session, channel_ids),
    )
