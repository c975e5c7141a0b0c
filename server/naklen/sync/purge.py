"""Removes expired tombstones and receipts."""

from datetime import timedelta

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from naklen.core.clock import get_current_time
from naklen.core.services import Services
from naklen.sync.models import SyncReceipt, SyncRecord, SyncState

TOMBSTONE_RETENTION = timedelta(days=30)
RECEIPT_RETENTION = timedelta(days=365)


def purge_user_tombstones(session: Session, user_id: str) -> None:
    state = session.get(SyncState, user_id, with_for_update=True)
    if state is None:
        return
    cutoff = get_current_time() - TOMBSTONE_RETENTION
    revisions = session.scalars(
        delete(SyncRecord)
        .where(SyncRecord.user_id == user_id, SyncRecord.deleted, SyncRecord.stored_at < cutoff)
        .returning(SyncRecord.revision)
    )
    state.purged_revision = max([state.purged_revision, *revisions])


def purge_expired_records(services: Services) -> None:
    now = get_current_time()
    with services.begin_transaction() as session:
        session.execute(delete(SyncReceipt).where(SyncReceipt.stored_at < now - RECEIPT_RETENTION))
        user_ids = session.scalars(
            select(SyncRecord.user_id)
            .where(SyncRecord.deleted, SyncRecord.stored_at < now - TOMBSTONE_RETENTION)
            .distinct()
        ).all()
    # One transaction per user keeps each user's lock short.
    for user_id in user_ids:
        with services.begin_transaction() as session:
            purge_user_tombstones(session, user_id)
