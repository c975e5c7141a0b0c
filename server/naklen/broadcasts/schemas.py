"""Input and output of the operator's broadcast, channel and rights rule operations."""

from datetime import date, datetime
from typing import Annotated, Self, TypeVar

from pydantic import ConfigDict, Field, ValidationError, model_validator

from naklen.broadcasts.storage import BroadcastInput
from naklen.catalog.schemas import ChannelSummary
from naklen.core.clock import MAX_DATE, MIN_DATE
from naklen.core.errors import InvalidInputError, convert_validation_errors
from naklen.core.schemas import HexColor, HttpsUrl, Identifier, Schema, ShortText
from naklen.events.schemas import EventBroadcast

Day = Annotated[date, Field(ge=MIN_DATE, le=MAX_DATE)]
Aliases = Annotated[list[ShortText], Field(max_length=50)]
DisplayOrder = Annotated[int, Field(ge=0, le=9999)]


class OperatorInput(Schema):
    """A misspelled field is an error, since ignoring it would silently drop an edit."""

    model_config = ConfigDict(extra="forbid")


class OperatorBroadcast(BroadcastInput, OperatorInput):
    pass


class BroadcastSelection(OperatorInput):
    broadcasts: list[OperatorBroadcast] = Field(
        max_length=20, description="An empty list records that the event has no broadcast"
    )


class EventOverview(Schema):
    id: str
    name: str
    competition_name: str
    start_at: datetime
    is_start_time_confirmed: bool
    has_no_broadcast: bool
    broadcasts: list[EventBroadcast]


class EventOverviewList(Schema):
    events: list[EventOverview]


class ChannelInput(OperatorInput):
    id: Identifier
    name: ShortText
    short_name: ShortText
    platform: ShortText
    color: HexColor
    is_free_to_air: bool = False
    page_url: HttpsUrl | None = None
    aliases: Aliases = Field(default_factory=list)
    display_order: DisplayOrder = Field(default=9999, description="Default: last")


class ChannelChanges(OperatorInput):
    """An absent field keeps its value. Only `pageUrl` may be null."""

    name: ShortText | None = None
    short_name: ShortText | None = None
    platform: ShortText | None = None
    color: HexColor | None = None
    is_free_to_air: bool | None = None
    page_url: HttpsUrl | None = None
    aliases: Aliases | None = None
    display_order: DisplayOrder | None = None


class ChannelDetail(ChannelSummary):
    page_url: str | None
    aliases: list[str]


class ChannelDetailList(Schema):
    channels: list[ChannelDetail]


class RightsRuleInput(OperatorInput):
    competition_id: Identifier
    channel_id: Identifier
    starts_on: Day
    ends_on: Day = Field(description="Inclusive, in Istanbul")
    evidence: ShortText = Field(description="The source of the fact")

    @model_validator(mode="after")
    def check_date_range(self) -> Self:
        if self.ends_on < self.starts_on:
            raise ValueError(f"endsOn {self.ends_on} is before startsOn {self.starts_on}")
        return self


class RightsRuleChanges(OperatorInput):
    """An absent field keeps its value. No field may be null."""

    competition_id: Identifier | None = None
    channel_id: Identifier | None = None
    starts_on: Day | None = None
    ends_on: Day | None = None
    evidence: ShortText | None = None


class RightsRuleDetail(Schema):
    id: str
    competition_id: str
    channel_id: str
    starts_on: date
    ends_on: date
    evidence: str


class RightsRuleList(Schema):
    rules: list[RightsRuleDetail]


Input = TypeVar("Input", bound=OperatorInput)


def merge_changes(input_type: type[Input], stored: object, changes: OperatorInput) -> Input:
    """Validate the row `stored`, with the fields set in `changes`, as a complete `input_type`."""
    values = {
        field.alias: getattr(changes if name in changes.model_fields_set else stored, name)
        for name, field in input_type.model_fields.items()
    }
    try:
        return input_type.model_validate(values)
    except ValidationError as error:
        raise InvalidInputError.from_details(convert_validation_errors(error.errors())) from error
