"""Pure rules: which records apply, and what they make of an event."""

from datetime import datetime

from naklen.events.enums import IN_PLAY_STATUSES, EventStatus, ResultType, Side, SourceKind
from naklen.events.models import Event
from naklen.events.parts import Score
from naklen.ingestion.feed import FeedEvent

RESULT_TYPES_NOT_DECIDED_BY_SCORE = (ResultType.RETIRED, ResultType.WALKOVER, ResultType.ABANDONED)


def is_transition_allowed(current: EventStatus, incoming: EventStatus) -> bool:
    """A source may skip states, but nothing leaves `finished` and play never un-starts."""
    if current == EventStatus.FINISHED:
        return incoming == EventStatus.FINISHED
    return not (current in IN_PLAY_STATUSES and incoming == EventStatus.SCHEDULED)


def is_record_applicable(
    stored: Event, record: FeedEvent, source_kind: SourceKind, record_time: datetime | None
) -> bool:
    if source_kind == SourceKind.OPENFOOTBALL and stored.source_kind == SourceKind.FEED:
        # A feed outranks openfootball, which may only supply a result that the feed never did.
        return stored.status == EventStatus.SCHEDULED and record.status == EventStatus.FINISHED
    if record_time and stored.source_updated_at and record_time < stored.source_updated_at:
        return False
    return is_transition_allowed(stored.status, record.status)


def decide_winner(
    score: Score | None, shootout_score: Score | None, result_type: ResultType | None
) -> Side | None:
    """Return the winner of a finished event whose source names none."""
    deciding_score = shootout_score or score
    if (
        result_type in RESULT_TYPES_NOT_DECIDED_BY_SCORE
        or deciding_score is None
        or deciding_score.home == deciding_score.away
    ):
        return None
    return Side.HOME if deciding_score.home > deciding_score.away else Side.AWAY
