"""The one ingestion function, through which every source's data passes."""

from typing import IO

from sqlalchemy.orm import Session

from naklen.alerts.outbox import record_alerts
from naklen.broadcasts.models import BroadcastSource
from naklen.broadcasts.storage import replace_broadcasts
from naklen.events.enums import SourceKind
from naklen.ingestion.feed import FeedDocument
from naklen.ingestion.identity import EventIndex
from naklen.ingestion.json_files import read_json
from naklen.ingestion.records import resolve_records
from naklen.ingestion.report import IngestionReport
from naklen.ingestion.standings import store_standings
from naklen.ingestion.updates import EventUpdates
from naklen.live.changes import increment_revisions, record_event_changes


def import_feed(session: Session, file: IO[bytes]) -> IngestionReport:
    return ingest_feed(session, FeedDocument.model_validate(read_json(file)))


def ingest_feed(
    session: Session, document: FeedDocument, source_kind: SourceKind = SourceKind.FEED
) -> IngestionReport:
    """Apply `document` idempotently. An invalid record is reported and skipped."""
    report = IngestionReport()
    records = resolve_records(session, document, report)
    index = EventIndex(session, document.source, records)
    updates = EventUpdates(document, source_kind)
    for record in records:
        event = index.find_or_create_event(record)
        if record.event.id:
            report.event_ids[record.event.id] = event.id
        if not updates.apply_record(record, event):
            report.ignored += 1

    changes = updates.finalize_changes()
    changed_ids = {change.event.id for change in changes}
    session.add_all(change.event for change in changes if change.is_new)
    session.flush()
    index.save_source_ids(session)
    rebroadcast_ids = replace_broadcasts(session, BroadcastSource.FEED, updates.broadcasts)
    increment_revisions(session, rebroadcast_ids - changed_ids)
    record_event_changes(session, changed_ids)
    record_alerts(session, changes)
    store_standings(session, document, report)

    report.created = sum(change.is_new for change in changes)
    report.updated = len(changed_ids | rebroadcast_ids) - report.created
    report.unchanged = len(records) - report.ignored - report.created - report.updated
    return report
