"""Merges a device's edits into the account and returns what the device lacks."""

from collections.abc import Collection, Sequence
from datetime import datetime

from sqlalchemy import Select, func, or_, select
from sqlalchemy.orm import Session

from naklen.accounts.models import User
from naklen.accounts.service import get_user_profile
from naklen.alerts.rules import replace_user_rules
from naklen.catalog.service import list_competitions, list_teams
from naklen.core.clock import get_current_time
from naklen.core.database import match_any
from naklen.core.errors import TooLargeError
from naklen.sync import conversion
from naklen.sync.merge import Edit, RecordKey, RecordType, Version, merge_edits
from naklen.sync.models import SyncRecord, SyncState
from naklen.sync.receipts import record_receipts
from naklen.sync.schemas import Favorite, SyncRequest, SyncResponse, TargetType

# Bounds storage only. The app enforces the favourite caps, and a merge may exceed those.
MAX_RECORD_COUNT = 20_000


def select_records(user_id: str) -> Select[SyncRecord]:
    return select(SyncRecord).where(SyncRecord.user_id == user_id)


def get_target_ids(favorites: Sequence[Favorite], target_type: TargetType) -> list[str]:
    return [
        item.target_id for item in favorites if item.target_type == target_type and not item.deleted
    ]


def get_sync_state(session: Session, user_id: str) -> SyncState:
    # The lock excludes the purge, which would otherwise remove a tombstone during this sync.
    state = session.get(SyncState, user_id, with_for_update=True)
    if state is None:
        state = SyncState(user_id=user_id, revision=0, purged_revision=0)
        session.add(state)
    return state


def store_edits(
    session: Session, state: SyncState, edits: Sequence[Edit], now: datetime
) -> Collection[RecordKey]:
    """Return the keys of the records that `edits` changed."""
    is_edited = match_any(SyncRecord.key, {edit.key[1] for edit in edits})
    query = select_records(state.user_id).where(is_edited)
    rows = {(row.type, row.key): row for row in session.scalars(query)}
    stored = {
        key: Version(row.content, row.updated_at, row.deleted, row.moved_at)
        for key, row in rows.items()
    }
    changes = merge_edits(stored, edits, now)
    if changes:
        state.revision += 1
    for key, version in changes.items():
        row = rows.get(key) or SyncRecord(user_id=state.user_id, type=key[0], key=key[1])
        row.content, row.deleted = version.content, version.deleted
        row.updated_at, row.moved_at = version.updated_at, version.moved_at
        row.revision, row.stored_at = state.revision, now
        session.add(row)
    if changes.keys() - rows.keys():
        check_record_count(session, state.user_id)
    return changes.keys()


def check_record_count(session: Session, user_id: str) -> None:
    record_count = session.execute(select(func.count()).where(SyncRecord.user_id == user_id))
    if record_count.scalar_one() > MAX_RECORD_COUNT:
        raise TooLargeError(f"An account holds at most {MAX_RECORD_COUNT} records")


def update_alert_rules(session: Session, user_id: str) -> None:
    rows = session.scalars(select_records(user_id).where(~SyncRecord.deleted)).all()
    team_ids = get_target_ids(conversion.convert_favorites(rows), TargetType.TEAM)
    replace_user_rules(session, user_id, team_ids, conversion.convert_alert_preferences(rows))


def list_changed_records(
    session: Session, user_id: str, cursor: int, edits: Sequence[Edit]
) -> Sequence[SyncRecord]:
    """Include each edited record, so that a device whose edit lost receives the winner."""
    is_needed = or_(
        SyncRecord.revision > cursor,
        SyncRecord.type == RecordType.SETTING,
        match_any(SyncRecord.key, {edit.key[1] for edit in edits}),
    )
    return session.scalars(select_records(user_id).where(is_needed).order_by(SyncRecord.key)).all()


def synchronize_records(session: Session, user: User, request: SyncRequest) -> SyncResponse:
    """`user`'s row must be locked, so that revisions commit in order."""
    now = get_current_time()
    state = get_sync_state(session, user.id)
    cursor = request.cursor or 0
    # A cursor above the revision means that the database was restored from a backup.
    is_snapshot = request.cursor is None or not state.purged_revision <= cursor <= state.revision

    edits = list(conversion.iterate_edits(request))
    if new_edits := record_receipts(session, user.id, edits, now):
        changed_keys = store_edits(session, state, new_edits, now)
        if any(record_type != RecordType.SETTING for record_type, _ in changed_keys):
            update_alert_rules(session, user.id)

    rows = list_changed_records(session, user.id, 0 if is_snapshot else cursor, edits)
    favorites = conversion.convert_favorites(rows)
    team_ids = get_target_ids(favorites, TargetType.TEAM)
    competition_ids = get_target_ids(favorites, TargetType.COMPETITION)
    return SyncResponse(
        cursor=state.revision,
        is_snapshot=is_snapshot,
        favorites=favorites,
        alert_preferences=conversion.convert_alert_preferences(rows),
        settings=conversion.convert_settings(rows),
        teams=list_teams(session, team_ids) if team_ids else [],
        competitions=list_competitions(session, competition_ids) if competition_ids else [],
        user=get_user_profile(user),
    )
