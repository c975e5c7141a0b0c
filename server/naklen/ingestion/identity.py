"""Finds the stored event that a feed record describes."""

import hashlib
from collections import defaultdict
from collections.abc import Sequence

from sqlalchemy import ARRAY, Text, func, insert, literal, or_, select
from sqlalchemy.orm import Session

from naklen.broadcasts.adoption import find_adoptable_events
from naklen.core.database import match_any
from naklen.events.models import Event
from naklen.ingestion.models import EventSourceId
from naklen.ingestion.records import ResolvedRecord
from naklen.ingestion.roundless import find_roundless_matches

NEW_EVENT_REVISION = 0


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
        self._new_source_ids: list[dict[str, str]] = []
        lock_seasons(session, records)
        source_ids = select(EventSourceId.external_id, EventSourceId.event_id).where(
            EventSourceId.source_name == source_name
        )
        external_ids = {record.event.id for record in records if record.event.id}
        known = session.execute(
            source_ids.where(match_any(EventSourceId.external_id, external_ids))
        )
        self._event_ids = {row.external_id: row.event_id for row in known}
        self._events = {event.id: event for event in self._load_events(session, records)}
        self._events_by_key: dict[str, list[Event]] = defaultdict(list)
        for event in self._events.values():
            self._events_by_key[event.identity_key].append(event)
        self._roundless_matches = find_roundless_matches(
            session, [record for record in records if not self._has_direct_match(record)]
        )
        self._events |= {
            event.id: event for events in self._roundless_matches.values() for event in events
        }
        claimed = session.execute(source_ids.where(match_any(EventSourceId.event_id, self._events)))
        self._claimed_event_ids = {row.event_id for row in claimed}
        unknown_records = [record for record in records if self._find_event(record) is None]
        self._adoptable_events = find_adoptable_events(session, unknown_records)

    def find_or_create_event(self, record: ResolvedRecord) -> Event:
        """A created event has only its id and NEW_EVENT_REVISION, and is not in the session."""
        event = self._find_event(record)
        if event is None:
            event = self._adoptable_events.get(record.index) or Event(
                id=self._derive_event_id(record), revision=NEW_EVENT_REVISION
            )
            self._events[event.id] = event
            self._events_by_key[record.identity_key].append(event)
        external_id = record.event.id
        if external_id and external_id not in self._event_ids:
            self._event_ids[external_id] = event.id
            self._claimed_event_ids.add(event.id)
            self._new_source_ids.append(
                {"source_name": self._source_name, "external_id": external_id, "event_id": event.id}
            )
        return event

    def save_source_ids(self, session: Session) -> None:
        """Make later documents' records resolve to the same events. Flush the events first."""
        if self._new_source_ids:
            session.execute(insert(EventSourceId), self._new_source_ids)

    def _load_events(self, session: Session, records: Sequence[ResolvedRecord]) -> Sequence[Event]:
        event_ids = {*self._event_ids.values(), *map(self._derive_event_id, records)}
        identity_keys = {record.identity_key for record in records}
        query = (
            select(Event)
            .where(
                or_(match_any(Event.id, event_ids), match_any(Event.identity_key, identity_keys))
            )
            .order_by(Event.id)
            # FOR NO KEY UPDATE does not block the insertion of an event's broadcasts or alerts.
            .with_for_update(key_share=True)
            .execution_options(populate_existing=True)
        )
        return session.scalars(query).all()

    def _has_direct_match(self, record: ResolvedRecord) -> bool:
        return record.event.id in self._event_ids or record.identity_key in self._events_by_key

    def _find_event(self, record: ResolvedRecord) -> Event | None:
        external_id = record.event.id
        if external_id in self._event_ids:
            return self._events[self._event_ids[external_id]]
        # Two ids of one source are two events, such as two games of a play-off series.
        matches = self._events_by_key[record.identity_key] or self._roundless_matches.get(
            record.index, []
        )
        candidates = [
            event
            for event in matches
            if external_id is None or event.id not in self._claimed_event_ids
        ]
        if candidates:
            return min(candidates, key=lambda event: abs(event.start_at - record.event.start_at))
        # The event that this record created, if another source has since changed its round.
        return self._events.get(self._derive_event_id(record))

    def _derive_event_id(self, record: ResolvedRecord) -> str:
        external_id = record.event.id
        return create_event_id(
            f"{self._source_name}|{external_id}" if external_id else record.identity_key
        )
