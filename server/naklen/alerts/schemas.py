from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, StringConstraints, model_validator

from naklen.alerts.enums import Language, Platform, RuleScope
from naklen.core.schemas import Identifier, Schema

MAX_FOLLOWED_TEAM_COUNT = 500
MAX_PREFERENCE_COUNT = 2000
MAX_REMINDER_EVENT_COUNT = 200

PushToken = Annotated[str, StringConstraints(max_length=1024, pattern=r"^[!-~]+$")]


class RulePreference(Schema):
    """A null flag is inherited: an event's from the teams, a team's from the default."""

    scope: RuleScope
    target_id: Identifier | None = None
    kickoff: bool | None = None
    goal: bool | None = None
    halftime: bool | None = None
    period_end: bool | None = None
    fulltime: bool | None = None

    @model_validator(mode="after")
    def validate_target(self) -> Self:
        if (self.scope == RuleScope.DEFAULT) != (self.target_id is None):
            raise ValueError("targetId must be null if and only if scope is default")
        return self


class GuestRules(Schema):
    followed_team_ids: list[Identifier] = Field([], max_length=MAX_FOLLOWED_TEAM_COUNT)
    preferences: list[RulePreference] = Field([], max_length=MAX_PREFERENCE_COUNT)


class DeviceRequest(Schema):
    install_id: UUID
    push_token: PushToken
    platform: Platform
    language: Language = Language.TURKISH
    rules: GuestRules = Field(
        default_factory=GuestRules,
        description="Replaces a guest's rules. A user's rules come from `/sync` instead.",
    )


class DeviceRegistration(Schema):
    install_id: UUID
    user_id: str | None
    platform: Platform
    language: Language
    updated_at: datetime
    is_push_enabled: bool = Field(description="False if the server has no push gateway")


class ReminderTargets(Schema):
    team_ids: list[Identifier] = Field([], max_length=MAX_FOLLOWED_TEAM_COUNT)
    event_ids: list[Identifier] = Field([], max_length=MAX_REMINDER_EVENT_COUNT)
