"""The day lists and the live list."""

from datetime import date, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import Date, case, cast, func, select
from sqlalchemy.orm import Session

from naklen.catalog.sports import SportId
from naklen.core.clock import get_current_time, get_day_bounds
from naklen.events.enums import IN_PLAY_STATUSES, EventStatus
from naklen.events.models import Event
from naklen.events.queries import (
    SELECT_STATES,
    SELECT_SUMMARIES,
    create_event_list,
    load_summaries,
    match_day,
)
from naklen.events.schemas import DayEventList, EventList, EventState, EventSummary, LiveEventList

NEXT_DATE_HORIZON = timedelta(days=120)
MAX_LIVE_DURATION = timedelta(days=2)
UNPLAYED_STATUSES = (EventStatus.POSTPONED, EventStatus.CANCELLED)


def load_day_summaries(
    session: Session, day: date, time_zone: ZoneInfo, sport_id: SportId | None = None
) -> list[EventSummary]:
    query = SELECT_SUMMARIES.where(match_day(day, time_zone))
    if sport_id:
        query = query.where(Event.sport_id == sport_id)
    return load_summaries(
        session, query.order_by(Event.is_start_time_confirmed.desc(), Event.start_at, Event.id)
    )


def list_day_events(
    session: Session, day: date, time_zone: ZoneInfo, sport_id: SportId | None
) -> DayEventList:
    events = load_day_summaries(session, day, time_zone, sport_id)
    absent_sport_ids = set([sport_id] if sport_id else SportId) - {e.sport_id for e in events}
    next_dates = find_next_dates(session, day, time_zone, absent_sport_ids)
    return DayEventList(**dict(create_event_list(session, events)), next_dates=next_dates)


def find_next_dates(
    session: Session, day: date, time_zone: ZoneInfo, sport_ids: set[SportId]
) -> dict[SportId, date]:
    if not sport_ids:
        return {}
    zone_name = case((Event.is_start_time_confirmed, time_zone.key), else_="UTC")
    local_date = cast(func.timezone(zone_name, Event.start_at), Date)
    start, end = get_day_bounds(day, time_zone)
    query = (
        select(Event.sport_id, func.min(local_date))
        .where(
            Event.sport_id.in_(sport_ids),
            Event.start_at.between(start, end + NEXT_DATE_HORIZON),
            Event.status.not_in(UNPLAYED_STATUSES),
            local_date > day,
        )
        .group_by(Event.sport_id)
        .order_by(Event.sport_id)
    )
    return {sport_id: next_date for sport_id, next_date in session.execute(query)}  # noqa: C416


def list_day_broadcasts(
    session: Session, day: date, time_zone: ZoneInfo, channel_id: str | None
) -> EventList:
    events = [
        event
        for event in load_day_summaries(session, day, time_zone)
        if event.status not in UNPLAYED_STATUSES
        and any(channel_id in (None, broadcast.channel_id) for broadcast in event.broadcasts)
    ]
    return create_event_list(session, events)


def list_live_events(session: Session) -> LiveEventList:
    query = SELECT_STATES.where(
        Event.status.in_(IN_PLAY_STATUSES), Event.start_at > get_current_time() - MAX_LIVE_DURATION
    ).order_by(Event.sport_id, Event.id)
    return LiveEventList(
        events=[EventState.model_validate(row._asdict()) for row in session.execute(query)]
    )
