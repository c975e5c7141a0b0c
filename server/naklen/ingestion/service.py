"""The one ingestion function, through which every source's data passes."""

from datetime import datetime
from typing import IO

from sqlalchemy.orm import Session

from naklen.alerts.outbox import record_alerts
from naklen.broadcasts.models import BroadcastSource
from naklen.broadcasts.storage import BroadcastInput, replace_broadcasts
from naklen.core.clock import get_current_time
from naklen.core.database import JsonObject
from naklen.events.changes import EventChange
from naklen.events.enums import SourceKind
from naklen.events.models import Event
from naklen.ingestion.columns import compute_columns
from naklen.ingestion.feed import FeedDocument
from naklen.ingestion.identity import EventIndex
from naklen.ingestion.json_files import read_json
from naklen.ingestion.records import ResolvedRecord, resolve_records
from naklen.ingestion.report import IngestionReport
from naklen.ingestion.rules import is_record_applicable
from naklen.ingestion.standings import store_standings
from naklen.live.changes import increment_revisions, record_event_changes


def import_feed(session: Session, file: IO[bytes]) -> IngestionReport:
    return ingest_feed(session, FeedDocument.model_validate(read_json(file)))


def ingest_feed(
    session: Session, document: FeedDocument, source_kind: SourceKind = SourceKind.FEED
) -> IngestionReport:
    """Apply `document` idempotently. An invalid record is reported and skipped."""
    report = IngestionReport()
    now = get_current_time()
    records = resolve_records(session, document, report)
    index = EventIndex(session, document.source, records)
    changes: dict[str, EventChange] = {}
    broadcasts: dict[str, list[BroadcastInput]] = {}
    applied_event_ids = []
    for record in records:
        stored = index.find_event(record)
        event = stored or index.create_event(record)
        index.link_record(record, event)
        if record.event.id:
            report.event_ids[record.event.id] = event.id
        record_time = get_record_time(document, record, now)
        if stored and not is_record_applicable(stored, record.event, source_kind, record_time):
            report.ignored += 1
            continue
        previous = apply_columns(
            event, compute_columns(event, record, source_kind, document.source)
        )
        if previous:
            event.source_name = document.source
            event.revision += 1
            event.updated_at = record_time or now
            change = changes.setdefault(event.id, EventChange(event, {}, is_new=stored is None))
            change.previous_values = previous | change.previous_values
        event.source_updated_at = record_time or event.source_updated_at
        session.add(event)
        applied_event_ids.append(event.id)
        if record.event.broadcasts is not None:
            broadcasts[event.id] = record.event.broadcasts
    session.flush()
    session.add_all(index.new_source_ids)

    rebroadcast_ids = replace_broadcasts(session, BroadcastSource.FEED, broadcasts)
    increment_revisions(session, rebroadcast_ids - changes.keys())
    record_event_changes(session, changes.keys())
    record_alerts(session, list(changes.values()))
    store_standings(session, document, report)

    report.created = sum(change.is_new for change in changes.values())
    report.updated = len(rebroadcast_ids | changes.keys()) - report.created
    report.unchanged = len(applied_event_ids) - report.created - report.updated
    return report


def get_record_time(
    document: FeedDocument, record: ResolvedRecord, now: datetime
) -> datetime | None:
    """Clamp to `now`: a timestamp in the future would make every later record look older."""
    record_time = record.event.updated_at or document.generated_at
    return min(record_time, now) if record_time else None


def apply_columns(event: Event, columns: JsonObject) -> JsonObject:
    """Set `columns` on `event` and return the previous values of those that changed."""
    previous = {
        name: getattr(event, name)
        for name, value in columns.items()
        if getattr(event, name) != value
    }
    for name in previous:
        setattr(event, name, columns[name])
    return previous
