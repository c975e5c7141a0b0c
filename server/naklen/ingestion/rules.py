"""Pure rules: which records apply, and what they make of an event."""

from datetime import datetime

from naklen.events.enums import IN_PLAY_STATUSES, EventStatus, ResultType, Side, SourceKind
from naklen.events.models import Event
from naklen.events.parts import Score
from naklen.ingestion.records import ResolvedRecord

RESULT_TYPES_NOT_DECIDED_BY_SCORE = (ResultType.RETIRED, ResultType.WALKOVER, ResultType.ABANDONED)
STATUSES_AWAITING_RESULT = (EventStatus.SCHEDULED, EventStatus.POSTPONED)


def is_transition_allowed(current: EventStatus, incoming: EventStatus) -> bool:
    """A source may skip states, but nothing leaves `finished` and play never un-starts."""
    if current == EventStatus.FINISHED:
        return incoming == EventStatus.FINISHED
    return not (current in IN_PLAY_STATUSES and incoming == EventStatus.SCHEDULED)


def is_outranked(source_kind: SourceKind, stored: Event) -> bool:
    return source_kind == SourceKind.OPENFOOTBALL and stored.source_kind == SourceKind.FEED


def is_record_applicable(
    stored: Event, record: ResolvedRecord, source_kind: SourceKind, record_time: datetime | None
) -> bool:
    if is_outranked(source_kind, stored):
        # openfootball may only supply a result that the feed never did, for the same pairing.
        return (
            stored.status in STATUSES_AWAITING_RESULT
            and record.event.status == EventStatus.FINISHED
            and record.identity_key == stored.identity_key
        )
    if record_time and stored.source_updated_at and record_time < stored.source_updated_at:
        return False
    return is_transition_allowed(stored.status, record.event.status)


def decide_winner(
    score: Score | None, shootout_score: Score | None, result_type: ResultType | None
) -> Side | None:
    """Return the winner of a finished event whose source names none."""
    is_decided_by_shootout = shootout_score or result_type == ResultType.PENALTIES
    deciding_score = shootout_score if is_decided_by_shootout else score
    if (
        result_type in RESULT_TYPES_NOT_DECIDED_BY_SCORE
        or deciding_score is None
        or deciding_score.home == deciding_score.away
    ):
        return None
    return Side.HOME if deciding_score.home > deciding_score.away else Side.AWAY
