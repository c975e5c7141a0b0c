from enum import StrEnum
from typing import Annotated, Literal

from pydantic import Field

from naklen.accounts.schemas import DeviceTime, UserProfile
from naklen.alerts.schemas import RulePreference
from naklen.catalog.schemas import CompetitionSummary, TeamSummary
from naklen.catalog.sports import SportId
from naklen.core.schemas import Identifier, Schema, ShortText

MAX_UPLOAD_LENGTH = 500

SortIndex = Annotated[int, Field(ge=-1_000_000, le=1_000_000)]


class TargetType(StrEnum):
    TEAM = "team"
    COMPETITION = "competition"


class Favorite(Schema):
    target_type: TargetType
    target_id: Identifier
    sort_index: SortIndex
    created_at: DeviceTime
    updated_at: DeviceTime
    deleted: bool = False


class FavoriteMove(Schema):
    """A change of order. It never adds a favourite, so it cannot restore a removed one."""

    target_type: TargetType
    target_id: Identifier
    sort_index: SortIndex
    updated_at: DeviceTime


class SyncedAlertPreference(RulePreference):
    updated_at: DeviceTime
    deleted: bool = False


class UserSettings(Schema):
    """An upload sets only the fields that it contains. A response contains every field."""

    theme: Literal["system", "light", "dark"] = "system"
    language: Literal["system", "tr", "en"] = "system"
    default_sport_id: SportId | None = None
    match_sort: Literal["league", "time"] = "league"
    sport_ids: list[SportId] = Field(default=[], max_length=len(SportId))
    platforms: list[ShortText] = Field(default=[], max_length=100)
    updated_at: DeviceTime


class SyncRequest(Schema):
    """The device's queued edits. Uploading an edit again has no effect."""

    cursor: int | None = Field(
        default=None, ge=0, lt=2**53, description="The previous response's cursor"
    )
    favorites: list[Favorite] = Field(default=[], max_length=MAX_UPLOAD_LENGTH)
    favorite_moves: list[FavoriteMove] = Field(default=[], max_length=MAX_UPLOAD_LENGTH)
    alert_preferences: list[SyncedAlertPreference] = Field(default=[], max_length=MAX_UPLOAD_LENGTH)
    settings: list[UserSettings] = Field(default=[], max_length=MAX_UPLOAD_LENGTH)


class SyncResponse(Schema):
    """The records that changed after the request's cursor, and those that it uploaded."""

    cursor: int
    is_snapshot: bool = Field(
        description="The response holds every record, and the device replaces its own with them"
    )
    favorites: list[Favorite]
    alert_preferences: list[SyncedAlertPreference]
    settings: UserSettings | None
    teams: list[TeamSummary]
    competitions: list[CompetitionSummary]
    user: UserProfile
