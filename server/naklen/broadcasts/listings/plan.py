"""What an import has decided, before it is stored."""

from dataclasses import dataclass, field
from datetime import datetime
from enum import StrEnum

from naklen.broadcasts.listings.listing import Listing
from naklen.broadcasts.listings.models import ReviewReason
from naklen.core.database import JsonObject


class Outcome(StrEnum):
    BOUND = "bound"
    CREATED = "created"
    REVIEW = "review"
    REJECTED = "rejected"
    SKIPPED = "skipped"


@dataclass(frozen=True, slots=True)
class Decision:
    outcome: Outcome
    event_id: str | None = None
    review_reason: ReviewReason | None = None
    message: str | None = None


@dataclass
class Plan:
    decisions: dict[Listing, Decision] = field(default_factory=dict)
    new_events: list[JsonObject] = field(default_factory=list)
    # Schedule-only events of "Diğer" for which a row names the competition.
    reclassified_events: dict[str, JsonObject] = field(default_factory=dict)
    # The new kick-offs, by event id.
    start_times: dict[str, datetime] = field(default_factory=dict)

    def get_listings(self, *outcomes: Outcome) -> list[tuple[Listing, Decision]]:
        return [item for item in self.decisions.items() if item[1].outcome in outcomes]
