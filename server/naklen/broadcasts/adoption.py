"""Finds the schedule-only event that a newly supplied event takes over."""

from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from naklen.events.enums import SourceKind
from naklen.events.models import Event
from naklen.ingestion.records import ResolvedRecord

ADOPTION_WINDOW = timedelta(hours=3)


def find_adoptable_events(session: Session, records: Sequence[ResolvedRecord]) -> dict[int, Event]:
    """Return the schedule-only events to adopt, by the record's `index`, locked for update."""
    if not records:
        return {}
    start_times = [record.event.start_at for record in records]
    query = select(Event).where(
        Event.source_kind == SourceKind.LISTING,
        Event.start_at.between(
            min(start_times) - ADOPTION_WINDOW, max(start_times) + ADOPTION_WINDOW
        ),
    )
    candidates = list(session.scalars(query.with_for_update()))
    adopted: dict[int, Event] = {}
    for record in records:
        for event in candidates:
            if (
                record.home_team_id is not None
                and (event.home_team_id, event.away_team_id)
                == (record.home_team_id, record.away_team_id)
                and abs(event.start_at - record.event.start_at) <= ADOPTION_WINDOW
            ):
                adopted[record.index] = event
                candidates.remove(event)
                break
    return adopted
