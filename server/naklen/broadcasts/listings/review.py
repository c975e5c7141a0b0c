"""The review queue's storage."""

from collections import defaultdict
from collections.abc import Iterable, Mapping
from datetime import timedelta

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from naklen.broadcasts.listings.listing import Listing
from naklen.broadcasts.listings.models import ReviewItem, ReviewStatus
from naklen.broadcasts.listings.plan import Outcome, Plan
from naklen.broadcasts.listings.writer import merge_broadcasts
from naklen.core.clock import get_current_time
from naklen.core.database import match_any

REVIEW_EXPIRY = timedelta(days=1)


def list_open_review_items(session: Session, *, include_past: bool = False) -> list[ReviewItem]:
    """Return the open items by start; those older than `REVIEW_EXPIRY` need `include_past`."""
    query = select(ReviewItem).where(ReviewItem.status == ReviewStatus.OPEN)
    if not include_past:
        query = query.where(ReviewItem.start_at > get_current_time() - REVIEW_EXPIRY)
    return list(session.scalars(query.order_by(ReviewItem.start_at, ReviewItem.id)))


def load_review_items(session: Session, listings: Iterable[Listing]) -> dict[Listing, ReviewItem]:
    """Return the items that earlier imports made of `listings`."""
    item_ids = {listing: listing.review_item_id for listing in listings}
    query = select(ReviewItem).where(match_any(ReviewItem.id, set(item_ids.values())))
    items = {item.id: item for item in session.scalars(query)}
    return {listing: items[item_id] for listing, item_id in item_ids.items() if item_id in items}


def store_review_items(
    session: Session, plan: Plan, stored_items: Mapping[Listing, ReviewItem]
) -> None:
    """Queue the plan's doubtful listings, and drop the open items that need no review any more."""
    groups: dict[str, list[Listing]] = defaultdict(list)
    for listing, _ in plan.get_listings(Outcome.REVIEW):
        groups[listing.review_item_id].append(listing)
    obsolete_ids = {item.id for item in stored_items.values()} - groups.keys()
    is_open = ReviewItem.status == ReviewStatus.OPEN
    session.execute(delete(ReviewItem).where(match_any(ReviewItem.id, obsolete_ids), is_open))
    rows = [
        {
            "id": item_id,
            "reason": plan.decisions[first].review_reason,
            "event_id": plan.decisions[first].event_id,
            "source": first.source,
            "title": first.subject.title,
            "start_at": first.start_at,
            "sport_id": first.subject.sport_id,
            "competition_name": first.subject.competition_name,
            "broadcasts": [item.model_dump() for item in merge_broadcasts([first, *others])],
        }
        for item_id, (first, *others) in groups.items()
    ]
    if rows:
        statement = insert(ReviewItem)
        upsert = statement.on_conflict_do_update(
            index_elements=[ReviewItem.id],
            set_={name: statement.excluded[name] for name in rows[0] if name != "id"},
            where=is_open,
        )
        session.execute(upsert.execution_options(render_nulls=True), rows)
