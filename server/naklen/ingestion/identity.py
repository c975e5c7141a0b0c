"""Finds the stored event that a feed record describes."""

import hashlib
from collections import defaultdict
from collections.abc import Sequence

from sqlalchemy import ARRAY, Text, func, literal, or_, select
from sqlalchemy.orm import Session

from naklen.broadcasts.adoption import find_adoptable_events
from naklen.core.database import match_any
from naklen.events.models import Event
from naklen.ingestion.models import EventSourceId
from naklen.ingestion.records import ResolvedRecord


def create_event_id(identity: str) -> str:
    return hashlib.blake2b(identity.encode(), digest_size=7).hexdigest()


def lock_seasons(session: Session, records: Sequence[ResolvedRecord]) -> None:
    """Serialize concurrent ingestions of one season, so that neither creates a duplicate."""
    season_ids = sorted({record.season_id for record in records})
    if season_ids:
        season_id = func.unnest(literal(season_ids, ARRAY(Text))).column_valued()
        session.execute(select(func.pg_advisory_xact_lock(func.hashtext(season_id))))


class EventIndex:
    """The stored events that `records` may describe, locked for update.

    A record is identified by its source's id, else by season, round and participants.
    """

    def __init__(
        self, session: Session, source_name: str, records: Sequence[ResolvedRecord]
    ) -> None:
        self._source_name = source_name
        self.new_source_ids: list[EventSourceId] = []
        lock_seasons(session, records)
        external_ids = {record.event.id for record in records if record.event.id}
        source_ids = select(EventSourceId.external_id, EventSourceId.event_id).where(
            EventSourceId.source_name == source_name
        )
        known = session.execute(
            source_ids.where(match_any(EventSourceId.external_id, external_ids))
        )
        self._event_ids = {row.external_id: row.event_id for row in known}
        query = select(Event).where(
            or_(
                match_any(Event.id, self._event_ids.values()),
                match_any(Event.identity_key, {record.identity_key for record in records}),
            )
        )
        events = session.scalars(query.order_by(Event.id).with_for_update())
        self._events = {event.id: event for event in events}
        self._events_by_key: dict[str, list[Event]] = defaultdict(list)
        for event in self._events.values():
            self._events_by_key[event.identity_key].append(event)
        claimed = session.execute(source_ids.where(match_any(EventSourceId.event_id, self._events)))
        self._claimed_event_ids = {row.event_id for row in claimed}
        self._adoptable_events: dict[int, Event] = {}
        unknown_records = [record for record in records if self.find_event(record) is None]
        self._adoptable_events = find_adoptable_events(session, unknown_records)

    def find_event(self, record: ResolvedRecord) -> Event | None:
        external_id = record.event.id
        if external_id in self._event_ids:
            return self._events[self._event_ids[external_id]]
        # Two ids of one source are two events, such as two games of a play-off series.
        candidates = [
            event
            for event in self._events_by_key[record.identity_key]
            if external_id is None or event.id not in self._claimed_event_ids
        ]
        return min(
            candidates,
            key=lambda event: abs(event.start_at - record.event.start_at),
            default=self._adoptable_events.get(record.index),
        )

    def create_event(self, record: ResolvedRecord) -> Event:
        identity = f"{self._source_name}|{record.event.id}" if record.event.id else None
        event = Event(id=create_event_id(identity or record.identity_key), revision=0)
        self._events_by_key[record.identity_key].append(event)
        return event

    def link_record(self, record: ResolvedRecord, event: Event) -> None:
        """Make later records with the same source id resolve to `event`."""
        external_id = record.event.id
        if external_id and external_id not in self._event_ids:
            self._events[event.id] = event
            self._event_ids[external_id] = event.id
            self._claimed_event_ids.add(event.id)
            self.new_source_ids.append(
                EventSourceId(
                    source_name=self._source_name, external_id=external_id, event_id=event.id
                )
            )
