"""Decides all listings of one file together, since one row can affect another's event."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from datetime import datetime

from naklen.broadcasts.listings import matcher
from naklen.broadcasts.listings.candidate_index import CandidateIndex
from naklen.broadcasts.listings.candidates import Candidate, create_sides, get_local_date
from naklen.broadcasts.listings.listing import Listing
from naklen.broadcasts.listings.models import ReviewItem, ReviewReason, ReviewStatus
from naklen.broadcasts.listings.plan import Decision, Outcome, Plan
from naklen.broadcasts.listings.schedule_only import create_event_row, create_subject_columns
from naklen.broadcasts.models import BroadcastSource
from naklen.events.enums import EventStatus, SourceKind


class Planner:
    """The order of the steps in `create_plan` makes a second import of a file change nothing."""

    def __init__(self, index: CandidateIndex, review_items: Mapping[Listing, ReviewItem]) -> None:
        self._index = index
        self._review_items = review_items
        self._plan = Plan()
        self._bound_listings: dict[Candidate, list[Listing]] = defaultdict(list)

    def create_plan(self, listings: Sequence[Listing]) -> Plan:
        for listing in listings:
            self._apply_operator_choice(listing)
        same_subject = {
            listing: matcher.find_same_subject(self._index, listing.subject, listing.start_at)
            for listing in self._select_undecided(listings)
        }
        self._confirm_kickoffs(same_subject)
        for listing in self._select_undecided(listings):
            self._bind_on_time(listing, same_subject[listing])
        remaining = self._select_undecided(listings)
        for listing in sorted(remaining, key=lambda listing: not listing.can_create_event):
            self._decide_remaining(listing)
        for candidate, bound_listings in self._bound_listings.items():
            rows = [listing for listing in bound_listings if listing.can_create_event]
            self._correct_kickoff(candidate, rows)
            self._correct_competition(candidate, rows)
        for listing in listings:
            self._reject_unknown_channel(listing)
        # In file order, because a later row's link for a channel replaces an earlier row's.
        self._plan.decisions = {listing: self._plan.decisions[listing] for listing in listings}
        return self._plan

    def _select_undecided(self, listings: Sequence[Listing]) -> list[Listing]:
        return [listing for listing in listings if listing not in self._plan.decisions]

    def _apply_operator_choice(self, listing: Listing) -> None:
        """Bind by the row's event id, or as the operator resolved its review item."""
        item = self._review_items.get(listing)
        if item and item.event_id and item.status in (ReviewStatus.BOUND, ReviewStatus.CREATED):
            self._bind(listing, self._index.by_event_id[item.event_id])
        elif listing.event_id and listing.event_id in self._index.by_event_id:
            self._bind_by_id(listing, self._index.by_event_id[listing.event_id])
        elif listing.event_id:
            self._reject(listing, f"No event has the id {listing.event_id!r}")

    def _bind_by_id(self, listing: Listing, candidate: Candidate) -> None:
        if matcher.names_other_sides(listing.subject, candidate):
            self._reject(listing, "The event id belongs to another match; clear it for a new one")
        elif not listing.has_time:
            if get_local_date(listing.start_at) == get_local_date(candidate.start_at):
                self._bind(listing, candidate)
            else:
                self._reject(listing, "The date differs from the event's, so a time is required")
        elif candidate.status == EventStatus.SCHEDULED and (
            candidate.source_kind != SourceKind.FEED or not candidate.is_start_time_confirmed
        ):
            self._move(candidate, listing.start_at)
            self._bind(listing, candidate)
        elif matcher.select_on_time(listing, [candidate]):
            self._bind(listing, candidate)
        else:
            self._queue(listing, ReviewReason.TIME_MISMATCH, candidate)

    def _confirm_kickoffs(self, same_subject: Mapping[Listing, list[Candidate]]) -> None:
        rivals: dict[Candidate, list[Listing]] = defaultdict(list)
        for listing, candidates in same_subject.items():
            candidate = matcher.select_unconfirmed(listing, candidates)
            if candidate and listing.broadcasts != () and not self._is_dismissed(listing):
                rivals[candidate].append(listing)
        for candidate, listings in rivals.items():
            if len({listing.start_at for listing in listings}) > 1:
                for listing in listings:
                    self._queue(listing, ReviewReason.COMPETING_ROWS, candidate)
            elif any(listing.broadcasts for listing in listings):
                self._move(candidate, listings[0].start_at)

    def _bind_on_time(self, listing: Listing, candidates: list[Candidate]) -> bool:
        on_time = matcher.select_on_time(listing, candidates)
        if len(on_time) != 1 or matcher.is_other_competition(listing, on_time[0]):
            return False
        self._bind(listing, on_time[0])
        return True

    def _decide_remaining(self, listing: Listing) -> None:
        # Search again: an earlier row may have created the event.
        candidates = matcher.find_same_subject(self._index, listing.subject, listing.start_at)
        if self._bind_on_time(listing, candidates):
            return
        if self._is_dismissed(listing):
            self._skip(listing, "Dismissed in the review queue")
        elif self._is_replay(listing, candidates):
            self._skip(listing, "A replay")
        elif finding := matcher.find_review_reason(
            self._index, listing, candidates, self._bound_listings
        ):
            self._queue(listing, *finding)
        elif listing.can_create_event:
            self._create_event(listing)
        elif listing.source == BroadcastSource.OPERATOR and listing.broadcasts:
            self._reject(listing, "No event matches; give the sport to create one")
        else:
            self._skip(listing, "No event matches")

    def _correct_kickoff(self, candidate: Candidate, rows: list[Listing]) -> None:
        """Follow a corrected sheet where an earlier sheet was the only source of the time."""
        if (
            candidate.is_start_set_by_operator
            and len({row.start_at for row in rows}) == 1
            and rows[0].has_time
            and matcher.select_on_time(rows[0], [candidate])
        ):
            self._move(candidate, rows[0].start_at)

    def _correct_competition(self, candidate: Candidate, rows: list[Listing]) -> None:
        subject = next((row.subject for row in rows if row.subject.competition_id), None)
        is_unclassified = candidate.is_schedule_only and not candidate.subject.competition_id
        if is_unclassified and subject and subject.sport_id == candidate.subject.sport_id:
            columns = create_subject_columns(subject, self._index.teams.find_both_sides(subject))
            self._plan.reclassified_events[candidate.event_id] = columns

    def _reject_unknown_channel(self, listing: Listing) -> None:
        """A guide has many channels outside the catalog; only one that shows an event matters."""
        is_bound = self._plan.decisions[listing].outcome == Outcome.BOUND
        is_reported = is_bound or listing.source == BroadcastSource.OPERATOR
        if listing.broadcasts is None and listing.event_id is None and is_reported:
            self._reject(listing, "No channel of the listing is in the catalog")

    def _is_dismissed(self, listing: Listing) -> bool:
        item = self._review_items.get(listing)
        return item is not None and item.status == ReviewStatus.DISMISSED

    def _is_replay(self, listing: Listing, candidates: list[Candidate]) -> bool:
        return listing.source == BroadcastSource.XMLTV and any(
            candidate.start_at < listing.start_at
            and (candidate.status == EventStatus.FINISHED or candidate in self._bound_listings)
            for candidate in candidates
        )

    def _create_event(self, listing: Listing) -> None:
        event_teams = self._index.teams.find_both_sides(listing.subject)
        row = create_event_row(listing.subject, listing.start_at, event_teams)
        sides = create_sides(listing.subject, self._index.teams, event_teams)
        candidate = Candidate(row["id"], listing.subject, sides, listing.start_at)
        self._index.add_candidate(candidate)
        self._plan.new_events.append(row)
        self._bind(listing, candidate, Outcome.CREATED)

    def _move(self, candidate: Candidate, start_at: datetime) -> None:
        # A spreadsheet has no seconds.
        current_start_at = candidate.start_at.replace(second=0, microsecond=0)
        if not candidate.is_start_time_confirmed or current_start_at != start_at:
            candidate.start_at, candidate.is_start_time_confirmed = start_at, True
            self._index.add_candidate(candidate)
            self._plan.start_times[candidate.event_id] = start_at

    def _bind(
        self, listing: Listing, candidate: Candidate, outcome: Outcome = Outcome.BOUND
    ) -> None:
        self._bound_listings[candidate].append(listing)
        self._plan.decisions[listing] = Decision(outcome, candidate.event_id)

    def _queue(self, listing: Listing, reason: ReviewReason, candidate: Candidate) -> None:
        if self._is_dismissed(listing):
            self._skip(listing, "Dismissed in the review queue")
        elif listing.broadcasts is None:
            self._skip(listing, "The time differs from the event's, and the row has no channel")
        else:
            self._plan.decisions[listing] = Decision(Outcome.REVIEW, candidate.event_id, reason)

    def _reject(self, listing: Listing, message: str) -> None:
        self._plan.decisions[listing] = Decision(Outcome.REJECTED, message=message)

    def _skip(self, listing: Listing, message: str) -> None:
        self._plan.decisions[listing] = Decision(Outcome.SKIPPED, message=message)
