"""The rules that relate one listing to the candidate events. See docs/listings.md."""

from collections.abc import Container, Iterable
from datetime import datetime, timedelta

from naklen.broadcasts.listings.candidate_index import (
    IN_ORDER,
    REVERSED,
    CandidateIndex,
    has_format_conflict,
    is_same_competition,
)
from naklen.broadcasts.listings.candidates import MAX_DAY_DISTANCE, Candidate, get_local_date
from naklen.broadcasts.listings.listing import Listing, Subject
from naklen.broadcasts.listings.models import ReviewReason
from naklen.broadcasts.listings.names import is_similar_name
from naklen.broadcasts.models import BroadcastSource
from naklen.core.text import fold_text
from naklen.events.enums import EventStatus

KICKOFF_TOLERANCE = timedelta(minutes=30)
# A side that plays within this time of a listing cannot also play the listing's match.
CONFLICT_WINDOW = timedelta(hours=12)
UNPLAYED_STATUSES = (EventStatus.POSTPONED, EventStatus.CANCELLED)


def get_day_distance(candidate: Candidate, start_at: datetime) -> int:
    return abs((get_local_date(candidate.start_at) - get_local_date(start_at)).days)


def is_within(candidate: Candidate, start_at: datetime, tolerance: timedelta) -> bool:
    return candidate.is_start_time_confirmed and abs(candidate.start_at - start_at) <= tolerance


def sort_by_distance(candidates: Iterable[Candidate], start_at: datetime) -> list[Candidate]:
    return sorted(candidates, key=lambda item: (abs(item.start_at - start_at), item.event_id))


def find_same_subject(
    index: CandidateIndex, subject: Subject, start_at: datetime
) -> list[Candidate]:
    """Return the nearby events with both sides in order, or with the title; nearest first."""
    if subject.side_names:
        matches = index.find_side_matches(subject, start_at)
        found = [candidate for candidate, sides in matches.items() if sides >= IN_ORDER]
    else:
        # A series' sessions are named in many ways, so one at the same time is the same session.
        found = [
            candidate
            for candidate in index.find_sessions(subject, start_at)
            if fold_text(candidate.subject.title) == fold_text(subject.title)
            or is_within(candidate, start_at, KICKOFF_TOLERANCE)
        ]
    nearby = (
        candidate
        for candidate in found
        if get_day_distance(candidate, start_at) <= MAX_DAY_DISTANCE
        or (candidate.status == EventStatus.POSTPONED and candidate.start_at < start_at)
    )
    return sort_by_distance(nearby, start_at)


def names_other_sides(subject: Subject, candidate: Candidate) -> bool:
    """Whether `subject` is a different match, as in an exported row that was copied."""
    for name, side in zip(subject.side_names, candidate.sides, strict=False):
        # The export's competition cell does not always say that an event is a youth match.
        aliases = (alias._replace(is_junior=name.is_junior) for alias in side.names)
        if not any(is_similar_name(name, alias) for alias in aliases):
            return True
    return False


def select_on_time(listing: Listing, candidates: list[Candidate]) -> list[Candidate]:
    """Return the candidates that start with `listing`; its competition breaks a tie."""
    on_time = [item for item in candidates if is_within(item, listing.start_at, KICKOFF_TOLERANCE)]
    if len(on_time) > 1 and listing.subject.competition_id:
        preferred = [
            item
            for item in on_time
            if item.subject.competition_id == listing.subject.competition_id
        ]
        return preferred or on_time
    return on_time


def is_other_competition(listing: Listing, candidate: Candidate) -> bool:
    """Whether a row contradicts the fixture's format. A guide's categories are too unreliable."""
    return (
        listing.source == BroadcastSource.OPERATOR
        and not candidate.is_schedule_only
        and has_format_conflict(listing.subject, candidate.subject)
    )


def select_unconfirmed(listing: Listing, candidates: list[Candidate]) -> Candidate | None:
    """Return the event whose kick-off `listing` may set: the only one of its pair nearby."""
    if listing.source != BroadcastSource.OPERATOR or len(candidates) != 1:
        return None
    (candidate,) = candidates
    if candidate.is_start_time_confirmed or candidate.status in UNPLAYED_STATUSES:
        return None
    return candidate if is_same_competition(listing.subject, candidate.subject) else None


def find_review_reason(
    index: CandidateIndex,
    listing: Listing,
    candidates: list[Candidate],
    claimed: Container[Candidate],
) -> tuple[ReviewReason, Candidate] | None:
    """Return why an unbound `listing` may still be a stored event, and that event.

    `candidates` is the result of `find_same_subject`, and `claimed` holds the events that other
    listings of the same file are bound to.
    """
    subject, start_at = listing.subject, listing.start_at
    if len(on_time := select_on_time(listing, candidates)) > 1:
        return ReviewReason.MULTIPLE_CANDIDATES, on_time[0]
    for candidate in candidates:
        # A file that lists a pair on two days, or a session twice, describes two events.
        is_other_event = (
            candidate.is_schedule_only
            and candidate in claimed
            and not (subject.side_names and is_within(candidate, start_at, CONFLICT_WINDOW))
        )
        if is_other_competition(listing, candidate) or (
            subject.competition_id and not is_same_competition(subject, candidate.subject)
        ):
            return ReviewReason.COMPETITION_MISMATCH, candidate
        if not is_other_event:
            return ReviewReason.TIME_MISMATCH, candidate
    if listing.can_create_event and (fixture := index.find_league_fixture(subject)):
        return ReviewReason.TIME_MISMATCH, fixture
    return find_side_conflict(index, listing)


def find_side_conflict(
    index: CandidateIndex, listing: Listing
) -> tuple[ReviewReason, Candidate] | None:
    matches = index.find_side_matches(listing.subject, listing.start_at)
    for candidate in sort_by_distance(matches, listing.start_at):
        if candidate.status not in UNPLAYED_STATUSES and is_conflicting(listing, candidate):
            is_reversed = matches[candidate] >= REVERSED
            reason = ReviewReason.SIDES_REVERSED if is_reversed else ReviewReason.TEAM_CONFLICT
            return reason, candidate
    return None


def is_conflicting(listing: Listing, candidate: Candidate) -> bool:
    if not listing.can_create_event:
        # No duplicate can result, so only a probable misspelling is worth a review.
        return is_within(candidate, listing.start_at, KICKOFF_TOLERANCE)
    if not candidate.is_start_time_confirmed:
        return get_day_distance(candidate, listing.start_at) <= 1
    return is_within(candidate, listing.start_at, CONFLICT_WINDOW)
