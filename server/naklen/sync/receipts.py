"""Recognizes retried uploads.

A repeated edit is not harmless: a future timestamp would be clamped to a later time than before,
and after a tombstone's purge the edit would restore the removed record.
"""

import hashlib
import json
from collections.abc import Iterable
from datetime import datetime

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from naklen.sync.merge import Edit
from naklen.sync.models import SyncReceipt


def get_digest(edit: Edit) -> str:
    version = edit.version
    fields = [edit.key, version.content, version.updated_at.timestamp(), version.deleted]
    return hashlib.blake2b(json.dumps(fields, sort_keys=True).encode(), digest_size=16).hexdigest()


def record_receipts(
    session: Session, user_id: str, edits: Iterable[Edit], now: datetime
) -> list[Edit]:
    """Store a receipt for each edit, and return the edits that had none."""
    edits_by_digest = {get_digest(edit): edit for edit in edits}
    if not edits_by_digest:
        return []
    new_digests = set(
        session.scalars(
            insert(SyncReceipt).on_conflict_do_nothing().returning(SyncReceipt.digest),
            [{"user_id": user_id, "digest": key, "stored_at": now} for key in edits_by_digest],
        )
    )
    return [edit for digest, edit in edits_by_digest.items() if digest in new_digests]
