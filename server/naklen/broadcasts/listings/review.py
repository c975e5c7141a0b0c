"""The review queue's storage."""

from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from naklen.broadcasts.listings.models import ReviewItem, ReviewStatus
from naklen.core.clock import get_current_time

REVIEW_EXPIRY = timedelta(days=1)


def list_open_review_items(session: Session, *, include_past: bool = False) -> list[ReviewItem]:
    """Return the open items by start; those older than `REVIEW_EXPIRY` need `include_past`."""
    query = select(ReviewItem).where(ReviewItem.status == ReviewStatus.OPEN)
    if not include_past:
        query = query.where(ReviewItem.start_at > get_current_time() - REVIEW_EXPIRY)
    return list(session.scalars(query.order_by(ReviewItem.start_at, ReviewItem.id)))
