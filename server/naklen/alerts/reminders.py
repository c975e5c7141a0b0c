"""The events from which the app schedules its local reminders."""

from datetime import timedelta

from sqlalchemy import Text, literal, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Session

from naklen.alerts.schemas import ReminderTargets
from naklen.core.clock import get_current_time
from naklen.core.database import match_any
from naklen.events.enums import EventStatus
from naklen.events.models import Event
from naklen.events.queries import SELECT_SUMMARIES, create_event_list, load_summaries
from naklen.events.schemas import EventList

HORIZON = timedelta(days=30)
MAX_TEAM_EVENT_COUNT = 100


def list_reminder_events(session: Session, targets: ReminderTargets) -> EventList:
    """Return the teams' next events, and each named event whatever has become of it."""
    now = get_current_time()
    team_event_ids = (
        select(Event.id)
        .where(
            Event.participant_ids.overlap(literal(targets.team_ids, ARRAY(Text))),
            Event.status == EventStatus.SCHEDULED,
            Event.is_start_time_confirmed,
            Event.start_at.between(now, now + HORIZON),
        )
        .order_by(Event.start_at)
        .limit(MAX_TEAM_EVENT_COUNT)
    )
    event_ids = {*session.scalars(team_event_ids), *targets.event_ids}
    query = SELECT_SUMMARIES.where(match_any(Event.id, event_ids)).order_by(Event.start_at)
    return create_event_list(session, load_summaries(session, query))
