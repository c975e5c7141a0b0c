"""Pairs a record with a stored event when only one of the two has a round."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from naklen.core.database import match_any
from naklen.events.models import Event
from naklen.ingestion.records import ResolvedRecord

# Without a round, only the date separates two meetings of one pair in one season.
MAX_START_DIFFERENCE = timedelta(days=3)


def find_roundless_matches(
    session: Session, records: Sequence[ResolvedRecord]
) -> dict[int, list[Event]]:
    """Return the nearby events of each record's pair, by its `index`, locked for update."""
    records = [record for record in records if record.home_team_id and record.away_team_id]
    if not records:
        return {}
    query = select(Event).where(
        match_any(Event.season_id, {record.season_id for record in records}),
        match_any(Event.home_team_id, {record.home_team_id or "" for record in records}),
    )
    if all(record.event.round for record in records):
        query = query.where(Event.round.is_(None))
    events_by_pair = defaultdict(list)
    for event in session.scalars(query.order_by(Event.id).with_for_update(key_share=True)):
        events_by_pair[event.season_id, event.home_team_id, event.away_team_id].append(event)
    return {
        record.index: [
            event
            for event in events_by_pair[record.season_id, record.home_team_id, record.away_team_id]
            if (event.round is None) != (record.event.round is None)
            and abs(event.start_at - record.event.start_at) <= MAX_START_DIFFERENCE
        ]
        for record in records
    }
