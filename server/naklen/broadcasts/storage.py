"""Writes one source's confirmed listings."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from functools import lru_cache

from pydantic import ConfigDict
from sqlalchemy import delete, func, insert, literal, literal_column, select
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Session

from naklen.broadcasts.models import Broadcast, BroadcastSource
from naklen.core.database import JsonObject, match_any
from naklen.core.schemas import HttpsUrl, Identifier, Schema


class BroadcastInput(Schema):
    model_config = ConfigDict(frozen=True)

    channel_id: Identifier
    watch_url: HttpsUrl | None = None
    is_free_to_air: bool | None = None


@lru_cache(maxsize=4096)
def create_broadcast(
    channel_id: str, watch_url: str | None, is_free_to_air: bool | None
) -> BroadcastInput:
    """Cached, because thousands of rows share a few values."""
    return BroadcastInput(channel_id=channel_id, watch_url=watch_url, is_free_to_air=is_free_to_air)


def insert_broadcasts(session: Session, rows: list[JsonObject]) -> None:
    """Insert `rows` as one JSON parameter, which is faster than a statement for each."""
    column_names = Broadcast.__table__.columns.keys()
    records = func.jsonb_populate_recordset(
        literal_column("NULL::broadcasts"), literal(rows, JSONB)
    )
    query = select(records.table_valued(*column_names))
    session.execute(insert(Broadcast).from_select(column_names, query))


def replace_broadcasts(
    session: Session, source: BroadcastSource, inputs: Mapping[str, Sequence[BroadcastInput]]
) -> set[str]:
    """Replace the rows of `source` for each event id in `inputs`; return the ids that changed."""
    stored: dict[str, dict[str, BroadcastInput]] = defaultdict(dict)
    query = select(Broadcast.__table__).where(
        Broadcast.source == source, match_any(Broadcast.event_id, inputs.keys())
    )
    for row in session.execute(query):
        broadcast = create_broadcast(row.channel_id, row.watch_url, row.is_free_to_air)
        stored[row.event_id][row.channel_id] = broadcast
    expected = {
        event_id: {item.channel_id: item for item in items} for event_id, items in inputs.items()
    }
    changed_ids = {event_id for event_id in expected if expected[event_id] != stored[event_id]}
    if not changed_ids:
        return changed_ids
    session.execute(
        delete(Broadcast).where(
            Broadcast.source == source, match_any(Broadcast.event_id, changed_ids)
        )
    )
    rows = [
        item.model_dump(by_alias=False) | {"event_id": event_id, "source": source}
        for event_id in changed_ids
        for item in expected[event_id].values()
    ]
    if rows:
        insert_broadcasts(session, rows)
    return changed_ids
