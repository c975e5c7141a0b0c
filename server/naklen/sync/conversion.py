"""Converts the API's records to and from the uniform ones that are merged and stored."""

from collections.abc import Iterable, Iterator

from naklen.core.database import JsonObject
from naklen.core.schemas import Schema
from naklen.sync.merge import Edit, RecordType, Version
from naklen.sync.models import SyncRecord
from naklen.sync.schemas import Favorite, SyncedAlertPreference, SyncRequest, UserSettings


def dump_content(record: Schema, *, exclude_unset: bool = False) -> JsonObject:
    excluded = {"updated_at", "deleted"}
    return record.model_dump(mode="json", exclude=excluded, exclude_unset=exclude_unset)


def iterate_edits(request: SyncRequest) -> Iterator[Edit]:
    for favorite in request.favorites:
        key = (RecordType.FAVORITE, f"{favorite.target_type}:{favorite.target_id}")
        yield Edit(key, Version(dump_content(favorite), favorite.updated_at, favorite.deleted))
    for move in request.favorite_moves:
        key = (RecordType.FAVORITE, f"{move.target_type}:{move.target_id}")
        yield Edit(key, Version(dump_content(move), move.updated_at), is_move=True)
    for preference in request.alert_preferences:
        key = (RecordType.ALERT_PREFERENCE, f"{preference.scope}:{preference.target_id or ''}")
        version = Version(dump_content(preference), preference.updated_at, preference.deleted)
        yield Edit(key, version)
    # Each setting is a record, so a change of one never reverts another device's change of another.
    for settings in request.settings:
        for name, value in dump_content(settings, exclude_unset=True).items():
            yield Edit((RecordType.SETTING, name), Version({name: value}, settings.updated_at))


def select_contents(rows: Iterable[SyncRecord], record_type: RecordType) -> list[JsonObject]:
    return [
        row.content | {"updatedAt": row.updated_at, "deleted": row.deleted}
        for row in rows
        if row.type == record_type
    ]


def convert_favorites(rows: Iterable[SyncRecord]) -> list[Favorite]:
    return list(map(Favorite.model_validate, select_contents(rows, RecordType.FAVORITE)))


def convert_alert_preferences(rows: Iterable[SyncRecord]) -> list[SyncedAlertPreference]:
    contents = select_contents(rows, RecordType.ALERT_PREFERENCE)
    return list(map(SyncedAlertPreference.model_validate, contents))


def convert_settings(rows: Iterable[SyncRecord]) -> UserSettings | None:
    """Return None if the user has changed no setting."""
    settings = [row for row in rows if row.type == RecordType.SETTING]
    if not settings:
        return None
    values = {row.key: row.content[row.key] for row in settings}
    updated_at = max(row.updated_at for row in settings)
    return UserSettings.model_validate(values | {"updatedAt": updated_at})
