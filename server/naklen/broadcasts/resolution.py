"""Decides an event's broadcasts: the operator's, else a feed's or XMLTV's, else a rule's."""

from collections import defaultdict
from collections.abc import Sequence

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from naklen.broadcasts.models import Broadcast, BroadcastRemoval, BroadcastSource, RightsRule
from naklen.catalog.models import Channel
from naklen.core.clock import ISTANBUL
from naklen.core.database import AnyRow, match_any
from naklen.events.schemas import EventBroadcast, EventSummary

SELECT_LISTINGS = (
    select(
        Broadcast.event_id,
        Broadcast.source,
        Broadcast.channel_id,
        func.coalesce(Broadcast.watch_url, Channel.page_url).label("watch_url"),
        func.coalesce(Broadcast.is_free_to_air, Channel.is_free_to_air).label("is_free_to_air"),
    )
    .join(Channel)
    .order_by(Channel.display_order, Broadcast.source)
)
SELECT_RULES = (
    select(
        RightsRule.competition_id,
        RightsRule.starts_on,
        RightsRule.ends_on,
        RightsRule.channel_id,
        Channel.page_url.label("watch_url"),
        Channel.is_free_to_air,
    )
    .join(Channel)
    .where(~RightsRule.is_removed)
    .order_by(Channel.display_order)
)


def resolve_broadcasts(
    session: Session, events: Sequence[EventSummary]
) -> dict[str, list[EventBroadcast]]:
    """Return the broadcasts by event id, with three queries."""
    listings = defaultdict(list)
    event_ids = [event.id for event in events]
    for listing in session.execute(SELECT_LISTINGS.where(match_any(Broadcast.event_id, event_ids))):
        listings[listing.event_id].append(listing)
    rules = defaultdict(list)
    for rule in session.execute(SELECT_RULES):
        rules[rule.competition_id].append(rule)
    removed_channel_ids = defaultdict(set)
    removals = select(BroadcastRemoval.__table__).where(
        match_any(BroadcastRemoval.event_id, event_ids)
    )
    for removal in session.execute(removals):
        removed_channel_ids[removal.event_id].add(removal.channel_id)
    return {
        event.id: select_broadcasts(
            event, listings[event.id], rules[event.competition_id], removed_channel_ids[event.id]
        )
        for event in events
    }


def select_broadcasts(
    event: EventSummary, listings: list[AnyRow], rules: list[AnyRow], removed_channel_ids: set[str]
) -> list[EventBroadcast]:
    if event.has_no_broadcast:
        return []
    operator_listings = [row for row in listings if row.source == BroadcastSource.OPERATOR]
    kept_listings = [row for row in listings if row.channel_id not in removed_channel_ids]
    if operator_listings or kept_listings:
        return create_broadcasts(operator_listings or kept_listings, is_confirmed=True)
    day = event.start_at.astimezone(ISTANBUL).date()
    active_rules = [
        rule
        for rule in rules
        if rule.starts_on <= day <= rule.ends_on and rule.channel_id not in removed_channel_ids
    ]
    return create_broadcasts(active_rules, is_confirmed=False)


def create_broadcasts(rows: list[AnyRow], *, is_confirmed: bool) -> list[EventBroadcast]:
    """Convert `rows`, keeping the first of each channel."""
    broadcasts: dict[str, EventBroadcast] = {}
    for row in rows:
        if row.channel_id not in broadcasts:
            broadcasts[row.channel_id] = EventBroadcast(
                channel_id=row.channel_id,
                watch_url=row.watch_url,
                is_free_to_air=row.is_free_to_air,
                is_confirmed=is_confirmed,
            )
    return list(broadcasts.values())
