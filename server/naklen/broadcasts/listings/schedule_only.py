"""Events that only a spreadsheet knows.

They never create a team: unless both sides are stored teams, the event has only a title.
"""

import secrets
from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import delete
from sqlalchemy.orm import Session

from naklen.broadcasts.listings.listing import Subject, get_fallback_competition_id
from naklen.broadcasts.listings.teams import KnownTeam
from naklen.core.clock import get_current_time
from naklen.core.database import JsonObject
from naklen.core.errors import InvalidInputError, NotFoundError
from naklen.events.enums import SourceKind
from naklen.events.models import Event
from naklen.live.changes import record_catalog_change

SOURCE_NAME = "spreadsheet"


def create_event_row(
    subject: Subject, start_at: datetime, teams: Sequence[KnownTeam]
) -> JsonObject:
    if subject.sport_id is None:
        raise InvalidInputError(f"The listing {subject.title!r} has no sport to create an event in")
    event_id = secrets.token_hex(7)
    return {
        "id": event_id,
        "identity_key": f"{SourceKind.LISTING}|{event_id}",
        # The revision is incremented when the event's broadcasts are stored.
        "revision": 0,
        "updated_at": get_current_time(),
        "source_kind": SourceKind.LISTING,
        "source_name": SOURCE_NAME,
        "sport_id": subject.sport_id,
        "competition_id": get_fallback_competition_id(subject.sport_id),
        "round": subject.competition_name,
        "start_at": start_at,
        "is_start_set_by_operator": True,
    } | create_subject_columns(subject, teams)


def create_subject_columns(subject: Subject, teams: Sequence[KnownTeam]) -> JsonObject:
    competition = {"competition_id": subject.competition_id, "round": None}
    return {
        **(competition if subject.competition_id else {}),
        "home_team_id": teams[0].id if teams else None,
        "away_team_id": teams[1].id if teams else None,
        "participant_ids": sorted(team.id for team in teams),
        "title": None if teams else subject.title,
    }


def delete_schedule_only_event(session: Session, event_id: str) -> None:
    statement = delete(Event).where(Event.id == event_id, Event.source_kind == SourceKind.LISTING)
    if session.scalar(statement.returning(Event.id)) is None:
        raise NotFoundError(f"No schedule-only event has the id {event_id!r}")
    record_catalog_change(session)
