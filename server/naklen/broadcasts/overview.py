"""Events as the operator reads them: by name, with their resolved broadcasts."""

from datetime import date, datetime, timedelta

from sqlalchemy import ColumnElement, or_
from sqlalchemy.orm import Session

from naklen.broadcasts.schemas import EventOverview
from naklen.core.clock import ISTANBUL, get_current_time
from naklen.core.errors import NotFoundError
from naklen.core.text import fold_text
from naklen.events.models import Event
from naklen.events.queries import SELECT_SUMMARIES, create_event_list, load_summaries, match_day
from naklen.events.schemas import EventSummary

SEARCH_DAY_COUNT = 7


def list_overviews(session: Session, *conditions: ColumnElement[bool]) -> list[EventOverview]:
    query = SELECT_SUMMARIES.where(*conditions).order_by(Event.start_at, Event.id)
    event_list = create_event_list(session, load_summaries(session, query))
    team_names = {team.id: team.name for team in event_list.teams}
    competition_names = {item.id: item.name for item in event_list.competitions}
    return [
        EventOverview(
            **dict(event),
            name=get_event_name(event, team_names),
            competition_name=competition_names[event.competition_id],
        )
        for event in event_list.events
    ]


def get_event_name(event: EventSummary, team_names: dict[str, str]) -> str:
    if event.home_team_id and event.away_team_id:
        return f"{team_names[event.home_team_id]} - {team_names[event.away_team_id]}"
    return " ".join(filter(None, (event.title, event.session_type)))


def get_overview(session: Session, event_id: str) -> EventOverview:
    overviews = list_overviews(session, Event.id == event_id)
    if not overviews:
        raise NotFoundError(f"Event {event_id!r} does not exist")
    return overviews[0]


def find_events(session: Session, query: str, day: date | None) -> list[EventOverview]:
    """Return the events of `day`, else of the next 7 days, that have every word of `query`."""
    today = get_current_time().astimezone(ISTANBUL).date()
    days = [day] if day else [today + timedelta(days=offset) for offset in range(SEARCH_DAY_COUNT)]
    words = fold_text(query).split()
    return [
        event
        for event in list_overviews(session, or_(*(match_day(item, ISTANBUL) for item in days)))
        if all(word in fold_text(f"{event.name} {event.competition_name}") for word in words)
    ]


def format_time(time: datetime) -> str:
    return f"{time.astimezone(ISTANBUL):%Y-%m-%d %H:%M}"


def format_overview(event: EventOverview) -> str:
    """Return one line for the CLI and the daily mail, with the time in Istanbul."""
    start = format_time(event.start_at)
    if not event.is_start_time_confirmed:
        start = f"{event.start_at:%Y-%m-%d} --:--"
    channels = ", ".join(
        item.channel_id if item.is_confirmed else f"{item.channel_id} (unconfirmed)"
        for item in event.broadcasts
    )
    placeholder = "no broadcast" if event.has_no_broadcast else "no channel"
    return (
        f"{event.id}  {start}  {event.name} ({event.competition_name}): {channels or placeholder}"
    )
