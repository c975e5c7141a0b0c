"""Stores a plan's events, kick-offs and broadcasts."""

from collections import defaultdict
from collections.abc import Collection, Iterable, Mapping
from datetime import datetime

from sqlalchemy import exists, func, insert, select, update
from sqlalchemy.orm import Session

from naklen.broadcasts.listings.listing import Listing
from naklen.broadcasts.listings.plan import Outcome, Plan
from naklen.broadcasts.models import Broadcast, BroadcastRemoval, BroadcastSource
from naklen.broadcasts.storage import BroadcastInput, replace_broadcasts
from naklen.catalog.models import Channel
from naklen.core.database import match_any
from naklen.events.models import Event

BroadcastsByEvent = dict[str, list[BroadcastInput]]


def lock_listings(session: Session) -> None:
    """Serialize imports and review decisions, so that two cannot create the same event."""
    session.execute(select(func.pg_advisory_xact_lock(func.hashtext("listings"))))


def merge_broadcasts(listings: Iterable[Listing]) -> list[BroadcastInput]:
    """Join the channels of `listings`; a later entry for a channel replaces an earlier one."""
    items = (item for listing in listings for item in listing.broadcasts or ())
    return list({item.channel_id: item for item in items}.values())


def group_bound_listings(plan: Plan) -> dict[str, list[Listing]]:
    """Return the listings that state a channel or "Yayın Yok", by the id of their event."""
    groups = defaultdict(list)
    for listing, decision in plan.get_listings(Outcome.BOUND, Outcome.CREATED):
        if decision.event_id and listing.broadcasts is not None:
            groups[decision.event_id].append(listing)
    return groups


def load_confirmed_broadcasts(session: Session, event_ids: Collection[str]) -> BroadcastsByEvent:
    """Return the rows that the precedence rules select, without the channels' default values."""
    is_operator_row = Broadcast.source == BroadcastSource.OPERATOR
    is_removed = exists().where(
        BroadcastRemoval.event_id == Broadcast.event_id,
        BroadcastRemoval.channel_id == Broadcast.channel_id,
    )
    query = (
        select(Broadcast.__table__)
        .join(Channel)
        .where(match_any(Broadcast.event_id, event_ids), is_operator_row | ~is_removed)
        .order_by(Channel.display_order, Broadcast.source)
    )
    rows = session.execute(query).all()
    edited_ids = {row.event_id for row in rows if row.source == BroadcastSource.OPERATOR}
    broadcasts: dict[str, dict[str, BroadcastInput]] = defaultdict(dict)
    for row in rows:
        if row.source == BroadcastSource.OPERATOR or row.event_id not in edited_ids:
            broadcasts[row.event_id].setdefault(row.channel_id, BroadcastInput.model_validate(row))
    return {event_id: list(items.values()) for event_id, items in broadcasts.items()}


def store_events(session: Session, plan: Plan) -> set[str]:
    """Insert the schedule-only events and update the others; return the updated ids."""
    if plan.new_events:
        session.execute(insert(Event).execution_options(render_nulls=True), plan.new_events)
    if rows := [{"id": key, **columns} for key, columns in plan.reclassified_events.items()]:
        session.execute(update(Event), rows)
    return store_start_times(session, plan.start_times) | plan.reclassified_events.keys()


def store_start_times(session: Session, start_times: Mapping[str, datetime]) -> set[str]:
    flags = {"is_start_time_confirmed": True, "is_start_set_by_operator": True}
    rows = [{"id": key, "start_at": value, **flags} for key, value in sorted(start_times.items())]
    if rows:
        session.execute(update(Event), rows)
    return set(start_times)


def store_operator_broadcasts(session: Session, broadcasts: BroadcastsByEvent) -> set[str]:
    """Replace the operator's channels, where none means "Yayın Yok"; return the changed ids."""
    changed_ids = replace_broadcasts(session, BroadcastSource.OPERATOR, broadcasts)
    for has_no_broadcast in (True, False):
        event_ids = [key for key, items in broadcasts.items() if bool(items) != has_no_broadcast]
        statement = (
            update(Event)
            .where(match_any(Event.id, event_ids), Event.has_no_broadcast != has_no_broadcast)
            .values(has_no_broadcast=has_no_broadcast)
            .returning(Event.id)
        )
        changed_ids.update(session.scalars(statement))
    return changed_ids


def store_spreadsheet_broadcasts(session: Session, plan: Plan) -> set[str]:
    """Store the bound rows' channels, except where an exported row repeats the current ones."""
    groups = group_bound_listings(plan)
    broadcasts = {event_id: merge_broadcasts(listings) for event_id, listings in groups.items()}
    exported_ids = [key for key, listings in groups.items() if listings[0].event_id]
    on_air = select(Event.id).where(match_any(Event.id, exported_ids), ~Event.has_no_broadcast)
    for event_id, items in load_confirmed_broadcasts(
        session, session.scalars(on_air).all()
    ).items():
        if set(items) == set(broadcasts[event_id]):
            del broadcasts[event_id]
    return store_operator_broadcasts(session, broadcasts)


def store_guide_broadcasts(
    session: Session, plan: Plan, coverage: Mapping[str, tuple[datetime, datetime]]
) -> set[str]:
    """Replace the XMLTV channels within `coverage`, the period that the guide has per channel.

    Other channels and periods stay, because they come from another guide.
    """
    if not coverage:
        return set()
    new_listings = group_bound_listings(plan)
    first = min(start for start, _ in coverage.values())
    last = max(end for _, end in coverage.values())
    query = (
        select(Broadcast.event_id, Broadcast.channel_id, Event.start_at)
        .join(Event)
        .where(Broadcast.source == BroadcastSource.XMLTV)
        .where(Event.start_at.between(first, last) | match_any(Event.id, new_listings))
    )
    broadcasts = {key: merge_broadcasts(listings) for key, listings in new_listings.items()}
    for event_id, channel_id, start_at in session.execute(query):
        items = broadcasts.setdefault(event_id, [])
        period = coverage.get(channel_id)
        if period is None or not period[0] <= start_at <= period[1]:
            items.append(BroadcastInput(channel_id=channel_id))
    return replace_broadcasts(session, BroadcastSource.XMLTV, broadcasts)
