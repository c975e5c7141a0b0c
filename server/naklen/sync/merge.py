"""The merge rules: last write wins, record by record."""

import json
from collections.abc import Iterable, Mapping
from dataclasses import dataclass, replace
from datetime import datetime, timedelta
from enum import StrEnum

from naklen.core.database import JsonObject

# The resolution of the app's timestamps.
TIMESTAMP_STEP = timedelta(milliseconds=1)


class RecordType(StrEnum):
    FAVORITE = "favorite"
    ALERT_PREFERENCE = "alert_preference"
    SETTING = "setting"


RecordKey = tuple[RecordType, str]


@dataclass(frozen=True)
class Version:
    content: JsonObject
    updated_at: datetime
    deleted: bool = False
    moved_at: datetime | None = None


@dataclass(frozen=True)
class Edit:
    key: RecordKey
    version: Version
    # A move changes `sortIndex` of an existing favourite and keeps its `updated_at`.
    is_move: bool = False


def get_precedence(version: Version) -> tuple[datetime, bool, str]:
    """At equal times a removal wins, then the greater content, in any order of arrival."""
    return version.updated_at, version.deleted, json.dumps(version.content, sort_keys=True)


def clamp_timestamp(claimed: datetime, stored: datetime | None, now: datetime) -> datetime:
    """Limit a future timestamp to `now`, or to just after `stored` if that is not yet past."""
    limit = now if stored is None else max(now, stored + TIMESTAMP_STEP)
    clamped = min(claimed, limit)
    return clamped.replace(microsecond=clamped.microsecond // 1000 * 1000)


def apply_write(stored: Version | None, uploaded: Version, now: datetime) -> Version:
    stored_at = stored.updated_at if stored else None
    clamped = replace(uploaded, updated_at=clamp_timestamp(uploaded.updated_at, stored_at, now))
    return clamped if stored is None else max(stored, clamped, key=get_precedence)


def apply_move(stored: Version, move: Version, now: datetime) -> Version:
    moved_at = clamp_timestamp(move.updated_at, stored.moved_at, now)
    if stored.deleted or (stored.moved_at is not None and moved_at < stored.moved_at):
        return stored
    return replace(stored, content=stored.content | move.content, moved_at=moved_at)


def merge_edits(
    stored: Mapping[RecordKey, Version], edits: Iterable[Edit], now: datetime
) -> dict[RecordKey, Version]:
    """Return the records that `edits` change."""
    merged = dict(stored)
    for edit in sorted(edits, key=lambda edit: (edit.is_move, edit.version.updated_at)):
        current = merged.get(edit.key)
        if not edit.is_move:
            merged[edit.key] = apply_write(current, edit.version, now)
        elif current is not None:
            merged[edit.key] = apply_move(current, edit.version, now)
    return {key: version for key, version in merged.items() if version != stored.get(key)}
