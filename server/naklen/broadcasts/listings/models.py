from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from naklen.broadcasts.models import BroadcastSource
from naklen.catalog.sports import SportId
from naklen.core.database import Base, JsonObject


class ReviewReason(StrEnum):
    TIME_MISMATCH = "time_mismatch"
    SIDES_REVERSED = "sides_reversed"
    TEAM_CONFLICT = "team_conflict"
    COMPETITION_MISMATCH = "competition_mismatch"
    MULTIPLE_CANDIDATES = "multiple_candidates"
    COMPETING_ROWS = "competing_rows"


class ReviewStatus(StrEnum):
    OPEN = "open"
    BOUND = "bound"
    CREATED = "created"
    DISMISSED = "dismissed"


class ReviewItem(Base):
    """A listing that the matcher could neither bind nor rule out.

    A closed item keeps its row, so that a repeated import applies the operator's decision.
    """

    __tablename__ = "review_items"
    __table_args__ = (Index(None, "status", "start_at"),)

    # A digest of the listing's source, sport, title and start.
    id: Mapped[str] = mapped_column(primary_key=True)
    status: Mapped[ReviewStatus] = mapped_column(default=ReviewStatus.OPEN)
    reason: Mapped[ReviewReason]
    source: Mapped[BroadcastSource]
    title: Mapped[str]
    start_at: Mapped[datetime]
    sport_id: Mapped[SportId | None]
    competition_name: Mapped[str | None]
    # `BroadcastInput` objects; an empty list records "Yayın Yok".
    broadcasts: Mapped[list[JsonObject]]
    # The candidate while the item is open, and the chosen event once it is bound or created.
    event_id: Mapped[str | None] = mapped_column(
        ForeignKey("events.id", ondelete="CASCADE"), index=True
    )
