"""Lists the review queue for the operator and applies the operator's decisions."""

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from naklen.broadcasts.listings import writer
from naklen.broadcasts.listings.competitions import CompetitionDirectory
from naklen.broadcasts.listings.listing import create_subject, split_sides
from naklen.broadcasts.listings.models import ReviewItem, ReviewStatus
from naklen.broadcasts.listings.review import list_open_review_items
from naklen.broadcasts.listings.schedule_only import create_event_row
from naklen.broadcasts.listings.schemas import (
    OpenReviewItem,
    ReviewAction,
    ReviewItemSummary,
    ReviewQueue,
    ReviewResolution,
)
from naklen.broadcasts.listings.teams import TeamDirectory, remove_gender_marker
from naklen.broadcasts.models import Broadcast, BroadcastSource
from naklen.broadcasts.overview import list_overviews
from naklen.broadcasts.storage import BroadcastInput, replace_broadcasts
from naklen.catalog.models import Team, TeamAlias
from naklen.core.database import match_any
from naklen.core.errors import InvalidInputError, NotFoundError
from naklen.core.text import fold_text
from naklen.events.models import Event
from naklen.live.changes import increment_revisions


def load_review_queue(session: Session, *, include_past: bool) -> ReviewQueue:
    items = list_open_review_items(session, include_past=include_past)
    event_ids = {item.event_id for item in items if item.event_id}
    events = {event.id: event for event in list_overviews(session, match_any(Event.id, event_ids))}
    return ReviewQueue(
        items=[
            OpenReviewItem(
                **dict(ReviewItemSummary.model_validate(item)), candidate=events[item.event_id]
            )
            for item in items
            if item.event_id in events
        ]
    )


def resolve_review_item(
    session: Session, item_id: str, resolution: ReviewResolution
) -> ReviewItemSummary:
    writer.lock_listings(session)
    item = session.get(ReviewItem, item_id)
    if item is None:
        raise NotFoundError(f"No review item has the id {item_id!r}")
    if item.status not in (ReviewStatus.OPEN, ReviewStatus.DISMISSED):
        raise InvalidInputError(f"The review item {item_id!r} is already {item.status}")
    if resolution.action == ReviewAction.BIND:
        bind_item(session, item, resolution)
    elif resolution.event_id or resolution.move_kickoff or resolution.save_aliases:
        raise InvalidInputError("eventId, moveKickoff and saveAliases apply only to `bind`")
    elif resolution.action == ReviewAction.CREATE:
        create_event(session, item)
    else:
        item.status = ReviewStatus.DISMISSED
    return ReviewItemSummary.model_validate(item)


def bind_item(session: Session, item: ReviewItem, resolution: ReviewResolution) -> None:
    event_id = resolution.event_id or item.event_id
    event = session.get(Event, event_id, with_for_update=True)
    if event is None:
        raise NotFoundError(f"No event has the id {event_id!r}")
    if resolution.save_aliases:
        save_aliases(session, item, event)
    if resolution.move_kickoff:
        writer.store_start_times(session, {event.id: item.start_at})
    item.status, item.event_id = ReviewStatus.BOUND, event.id
    store_broadcasts(session, item, event.id)


def create_event(session: Session, item: ReviewItem) -> None:
    if not item.broadcasts:
        raise InvalidInputError(
            f"The review item {item.id!r} has no channel to create an event for"
        )
    name = item.competition_name
    competition = CompetitionDirectory(session).find_competition(name or "", item.sport_id)
    subject = create_subject(item.title, item.sport_id, competition, name)
    row = create_event_row(subject, item.start_at, TeamDirectory(session).find_both_sides(subject))
    session.execute(insert(Event), [row])
    item.status, item.event_id = ReviewStatus.CREATED, row["id"]
    store_broadcasts(session, item, row["id"])


def store_broadcasts(session: Session, item: ReviewItem, event_id: str) -> None:
    """A spreadsheet row replaces the event's channels; a programme adds to the guide's."""
    broadcasts = [BroadcastInput.model_validate(broadcast) for broadcast in item.broadcasts]
    if item.source == BroadcastSource.OPERATOR:
        writer.store_operator_broadcasts(session, {event_id: broadcasts})
    else:
        rows = session.scalars(select(Broadcast).filter_by(event_id=event_id, source=item.source))
        stored = [BroadcastInput.model_validate(row) for row in rows]
        replace_broadcasts(session, item.source, {event_id: stored + broadcasts})
    increment_revisions(session, [event_id])


def save_aliases(session: Session, item: ReviewItem, event: Event) -> None:
    """Make the listing's two names aliases of the event's teams, unless one is another team's."""
    side_texts = split_sides(item.title)
    if not (side_texts and event.home_team_id and event.away_team_id):
        raise InvalidInputError("saveAliases needs a listing and an event with two teams each")
    for text, team_id in zip(side_texts, (event.home_team_id, event.away_team_id), strict=True):
        team = session.get_one(Team, team_id)
        key = fold_text(remove_gender_marker(text))
        owners = select(Team.id).join(TeamAlias).where(TeamAlias.key == key)
        owner_ids = session.scalars(
            owners.where(Team.sport_id == team.sport_id, Team.gender == team.gender)
        ).all()
        if owner_ids and team.id not in owner_ids:
            raise InvalidInputError.from_field("saveAliases", text, f"already names {owner_ids[0]}")
        session.execute(insert(TeamAlias).values(key=key, team_id=team.id).on_conflict_do_nothing())
