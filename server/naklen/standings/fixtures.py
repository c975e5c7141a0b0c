"""A season's events with the order of their rounds."""

import re
from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy.orm import Session

from naklen.core.clock import get_current_time
from naklen.events.models import Event
from naklen.events.queries import SELECT_SUMMARIES, create_event_list, load_summaries
from naklen.events.schemas import EventSummary
from naklen.events.service import UNPLAYED_STATUSES
from naklen.standings.rounds import MATCHDAY_PATTERN
from naklen.standings.schemas import Fixtures

# A round stays current this long after its last event starts.
ROUND_RETENTION = timedelta(hours=18)


def load_fixtures(session: Session, season_id: str) -> Fixtures:
    query = SELECT_SUMMARIES.where(Event.season_id == season_id).order_by(Event.start_at, Event.id)
    events = load_summaries(session, query)
    return Fixtures(
        **dict(create_event_list(session, events)),
        rounds=order_rounds([event.round for event in events]),
        current_round=select_current_round(events, get_current_time()),
    )


def order_rounds(round_keys: Sequence[str | None]) -> list[str | None]:
    """Order rounds by first appearance, but matchdays by number: a match can be moved forward."""
    rounds = list(dict.fromkeys(round_keys))
    matchdays = [key for key in rounds if key and re.match(MATCHDAY_PATTERN, key)]
    sorted_matchdays = iter(sorted(matchdays, key=int))
    return [next(sorted_matchdays) if key in matchdays else key for key in rounds]


def select_current_round(events: Sequence[EventSummary], now: datetime) -> str | None:
    """Return the round of the first recent or coming event, else that of the last event."""
    for event in events:
        if event.status not in UNPLAYED_STATUSES and event.start_at >= now - ROUND_RETENTION:
            return event.round
    return events[-1].round if events else None
