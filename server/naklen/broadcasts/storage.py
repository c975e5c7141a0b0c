"""Writes one source's confirmed listings."""

from collections import defaultdict
from collections.abc import Mapping, Sequence

from pydantic import ConfigDict
from sqlalchemy import delete, insert, select
from sqlalchemy.orm import Session

from naklen.broadcasts.models import Broadcast, BroadcastSource
from naklen.core.database import match_any
from naklen.core.schemas import HttpsUrl, Identifier, Schema


class BroadcastInput(Schema):
    model_config = ConfigDict(frozen=True)

    channel_id: Identifier
    watch_url: HttpsUrl | None = None
    is_free_to_air: bool | None = None


def replace_broadcasts(
    session: Session, source: BroadcastSource, inputs: Mapping[str, Sequence[BroadcastInput]]
) -> set[str]:
    """Replace the rows of `source` for each event id in `inputs`; return the ids that changed."""
    stored: dict[str, dict[str, BroadcastInput]] = defaultdict(dict)
    query = select(Broadcast.__table__).where(
        Broadcast.source == source, match_any(Broadcast.event_id, inputs.keys())
    )
    for row in session.execute(query):
        stored[row.event_id][row.channel_id] = BroadcastInput.model_validate(row)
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
        session.execute(insert(Broadcast).execution_options(render_nulls=True), rows)
    return changed_ids
