"""Records what a transaction changed, and publishes it to Redis after the commit."""

from collections.abc import Collection

import structlog
from pydantic import Field
from redis import Redis, RedisError
from sqlalchemy import update
from sqlalchemy.orm import Session

from naklen.core.database import match_any
from naklen.core.schemas import Schema
from naklen.events.models import Event
from naklen.events.queries import SELECT_STATES
from naklen.events.schemas import EventState

logger = structlog.get_logger()

CHANGED_EVENT_IDS = "changed_event_ids"
HAS_CATALOG_CHANGE = "has_catalog_change"
MAX_PUSHED_EVENT_COUNT = 500


class Changes(Schema):
    events: list[EventState] = Field(default_factory=list)
    has_catalog_change: bool = False
    # More than MAX_PUSHED_EVENT_COUNT events changed, and `events` lists none of them.
    is_bulk: bool = False


def get_changes_channel(deployment_name: str) -> str:
    return f"{deployment_name}:changes"


def record_event_changes(session: Session, event_ids: Collection[str]) -> None:
    """Announce `event_ids` after the commit. The caller has incremented their revisions."""
    if event_ids:
        session.info.setdefault(CHANGED_EVENT_IDS, set()).update(event_ids)


def increment_revisions(session: Session, event_ids: Collection[str]) -> None:
    """Mark events as changed outside ingestion, such as by a broadcast edit."""
    if event_ids:
        statement = update(Event).where(match_any(Event.id, event_ids))
        session.execute(statement.values(revision=Event.revision + 1))
        record_event_changes(session, event_ids)


def record_catalog_change(session: Session) -> None:
    """Announce a change to public data other than an event: a channel, a rule, a table."""
    session.info[HAS_CATALOG_CHANGE] = True


def collect_changes(session: Session) -> Changes | None:
    event_ids = session.info.pop(CHANGED_EVENT_IDS, set())
    has_catalog_change = session.info.pop(HAS_CATALOG_CHANGE, False)
    if not event_ids and not has_catalog_change:
        return None
    if len(event_ids) > MAX_PUSHED_EVENT_COUNT:
        return Changes(is_bulk=True)
    rows = session.execute(SELECT_STATES.where(match_any(Event.id, event_ids)))
    events = [EventState.model_validate(row._asdict()) for row in rows]
    return Changes(events=events, has_catalog_change=has_catalog_change)


def publish_changes(redis: Redis, deployment_name: str, changes: Changes) -> None:
    """Publish at most once: the data is committed, and clients also poll."""
    try:
        redis.publish(get_changes_channel(deployment_name), changes.model_dump_json())
    except RedisError as error:
        logger.warning("changes_not_published", error_type=type(error).__name__)
