from datetime import datetime
from enum import StrEnum

from pydantic import ConfigDict, Field

from naklen.broadcasts.listings.models import ReviewReason, ReviewStatus
from naklen.broadcasts.models import BroadcastSource
from naklen.broadcasts.schemas import EventOverview
from naklen.broadcasts.storage import BroadcastInput
from naklen.catalog.sports import SportId
from naklen.core.schemas import Identifier, Schema


class ReviewItemSummary(Schema):
    id: str
    status: ReviewStatus
    reason: ReviewReason
    source: BroadcastSource
    title: str
    start_at: datetime
    sport_id: SportId | None
    competition_name: str | None
    broadcasts: list[BroadcastInput] = Field(description='Empty for "Yayın Yok"')
    event_id: str | None = Field(description="The candidate, or the event that was chosen")


class OpenReviewItem(ReviewItemSummary):
    candidate: EventOverview


class ReviewQueue(Schema):
    items: list[OpenReviewItem]


class ReviewAction(StrEnum):
    BIND = "bind"
    CREATE = "create"
    DISMISS = "dismiss"


class ReviewResolution(Schema):
    model_config = ConfigDict(extra="forbid")

    action: ReviewAction
    event_id: Identifier | None = Field(None, description="For `bind`; default: the candidate")
    move_kickoff: bool = Field(False, description="For `bind`: take the listing's time")
    save_aliases: bool = Field(False, description="For `bind`: learn the listing's team names")
