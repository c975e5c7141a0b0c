"""The operator's edits of one event's broadcasts."""

from collections.abc import Sequence

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from naklen.broadcasts.models import Broadcast, BroadcastRemoval, BroadcastSource
from naklen.broadcasts.overview import get_overview
from naklen.broadcasts.schemas import EventOverview
from naklen.broadcasts.storage import BroadcastInput, replace_broadcasts
from naklen.catalog.models import Channel
from naklen.core.database import check_reference, lock_row
from naklen.core.errors import InvalidInputError, NotFoundError
from naklen.events.models import Event
from naklen.live.changes import increment_revisions


def set_broadcasts(
    session: Session, event_id: str, broadcasts: Sequence[BroadcastInput]
) -> EventOverview:
    """Make `broadcasts` the event's only ones; an empty list records "no broadcast"."""
    event, previous = lock_event(session, event_id)
    channel_ids = [broadcast.channel_id for broadcast in broadcasts]
    for channel_id in channel_ids:
        check_reference(session, Channel, "channelId", channel_id)
        if channel_ids.count(channel_id) > 1:
            raise InvalidInputError.from_field("channelId", channel_id, "is listed twice")
    event.has_no_broadcast = not broadcasts
    replace_broadcasts(session, BroadcastSource.OPERATOR, {event_id: broadcasts})
    return announce_edit(session, previous)


def add_broadcast(session: Session, event_id: str, broadcast: BroadcastInput) -> EventOverview:
    """Add or update one channel. The event's other confirmed channels become the operator's."""
    _, previous = lock_event(session, event_id)
    kept_ids = {item.channel_id for item in previous.broadcasts if item.is_confirmed}
    query = select(Broadcast.__table__).where(
        Broadcast.event_id == event_id, Broadcast.channel_id.in_(kept_ids)
    )
    # The last row of a channel wins, so the sources are read in ascending precedence.
    order = (Broadcast.source == BroadcastSource.OPERATOR, Broadcast.source.desc())
    broadcasts = {
        row.channel_id: BroadcastInput.model_validate(row)
        for row in session.execute(query.order_by(*order))
    }
    broadcasts[broadcast.channel_id] = broadcast
    return set_broadcasts(session, event_id, list(broadcasts.values()))


def remove_broadcast(session: Session, event_id: str, channel_id: str) -> EventOverview:
    """Remove one channel, whatever its source. This does not record "no broadcast"."""
    _, previous = lock_event(session, event_id)
    if channel_id not in (broadcast.channel_id for broadcast in previous.broadcasts):
        raise NotFoundError(f"Event {event_id!r} has no broadcast on channel {channel_id!r}")
    session.execute(
        delete(Broadcast).filter_by(
            event_id=event_id, channel_id=channel_id, source=BroadcastSource.OPERATOR
        )
    )
    session.merge(BroadcastRemoval(event_id=event_id, channel_id=channel_id))
    return announce_edit(session, previous)


def reset_broadcasts(session: Session, event_id: str) -> EventOverview:
    """Discard the operator's edits, so that feeds, guides and rules decide again."""
    event, previous = lock_event(session, event_id)
    event.has_no_broadcast = False
    replace_broadcasts(session, BroadcastSource.OPERATOR, {event_id: []})
    session.execute(delete(BroadcastRemoval).filter_by(event_id=event_id))
    return announce_edit(session, previous)


def lock_event(session: Session, event_id: str) -> tuple[Event, EventOverview]:
    return lock_row(session, Event, event_id), get_overview(session, event_id)


def announce_edit(session: Session, previous: EventOverview) -> EventOverview:
    """Return the edited event, and announce it if it differs from `previous`."""
    session.flush()
    current = get_overview(session, previous.id)
    if current != previous:
        increment_revisions(session, [current.id])
    return current
