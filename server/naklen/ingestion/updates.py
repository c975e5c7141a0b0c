"""Applies one document's records to their events, in memory."""

from datetime import datetime

from naklen.broadcasts.storage import BroadcastInput
from naklen.core.clock import get_current_time
from naklen.core.database import JsonObject
from naklen.events.changes import EventChange
from naklen.events.enums import SourceKind
from naklen.events.models import Event
from naklen.ingestion.columns import compute_columns
from naklen.ingestion.feed import FeedDocument
from naklen.ingestion.identity import NEW_EVENT_REVISION
from naklen.ingestion.records import ResolvedRecord
from naklen.ingestion.rules import is_record_applicable


class EventUpdates:
    """Several records of one event apply in order, and only their net effect is a change."""

    def __init__(self, document: FeedDocument, source_kind: SourceKind) -> None:
        self._document = document
        self._source_kind = source_kind
        self._now = get_current_time()
        self._changes: dict[str, EventChange] = {}
        self._update_times: dict[str, datetime] = {}
        self.broadcasts: dict[str, list[BroadcastInput]] = {}

    def apply_record(self, record: ResolvedRecord, event: Event) -> bool:
        """Return False, and leave `event` as it is, if the rules ignore `record`."""
        record = record.add_default_round(event.round)
        record_time = self._get_record_time(record)
        if not is_record_applicable(event, record, self._source_kind, record_time):
            return False
        columns = compute_columns(event, record, self._source_kind, self._document.source)
        if previous_values := apply_columns(event, columns):
            is_new = event.revision == NEW_EVENT_REVISION
            change = self._changes.setdefault(event.id, EventChange(event, {}, is_new))
            change.previous_values = previous_values | change.previous_values
            self._update_times[event.id] = record_time or self._now
            event.source_name = self._document.source
        if record_time:
            event.source_updated_at = record_time
        if record.event.broadcasts is not None:
            self.broadcasts[event.id] = record.event.broadcasts
        return True

    def finalize_changes(self) -> list[EventChange]:
        """Increment the revision of each event that differs from its stored state, once."""
        changes = []
        for change in self._changes.values():
            event = change.event
            change.previous_values = select_differing_values(event, change.previous_values)
            if change.previous_values:
                event.revision += 1
                event.updated_at = self._update_times[event.id]
                changes.append(change)
        return changes

    def _get_record_time(self, record: ResolvedRecord) -> datetime | None:
        """Clamp to now: a timestamp in the future would make every later record look older."""
        record_time = record.event.updated_at or self._document.generated_at
        return min(record_time, self._now) if record_time else None


def select_differing_values(event: Event, values: JsonObject) -> JsonObject:
    return {name: value for name, value in values.items() if getattr(event, name) != value}


def apply_columns(event: Event, columns: JsonObject) -> JsonObject:
    """Set `columns` on `event` and return the previous values of those that changed."""
    previous_values = {}
    for name, value in select_differing_values(event, columns).items():
        previous_values[name] = getattr(event, name)
        setattr(event, name, value)
    return previous_values
