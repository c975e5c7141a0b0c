"""The summary of an import, by line."""

from collections import Counter

from pydantic import Field

from naklen.broadcasts.listings.listing import Listing
from naklen.broadcasts.listings.models import ReviewReason
from naklen.broadcasts.listings.plan import Decision, Outcome
from naklen.core.schemas import Schema

REVIEW_MESSAGES = {
    ReviewReason.TIME_MISMATCH: "The same match is stored at another or an unconfirmed time",
    ReviewReason.SIDES_REVERSED: "The stored match has home and away the other way round",
    ReviewReason.TEAM_CONFLICT: "One side already has another event near this time",
    ReviewReason.COMPETITION_MISMATCH: "The same sides meet nearby in another competition",
    ReviewReason.MULTIPLE_CANDIDATES: "Several events fit",
    ReviewReason.COMPETING_ROWS: "Another row gives this event a different kick-off",
}


class LineResult(Schema):
    line: int = Field(description="The spreadsheet's row number, or the programme's position")
    sheet: str | None = Field(None, description="The worksheet of an XLSX file")
    title: str
    outcome: Outcome = Outcome.SKIPPED
    event_id: str | None = Field(None, description="The bound, created or candidate event")
    review_item_id: str | None = None
    reason: str | None = None
    unknown_channels: tuple[str, ...] = ()

    def record_decision(self, listing: Listing, decision: Decision) -> None:
        self.outcome, self.event_id = decision.outcome, decision.event_id
        self.reason = decision.message
        if decision.review_reason:
            self.review_item_id = listing.review_item_id
            self.reason = REVIEW_MESSAGES[decision.review_reason]


class ImportReport(Schema):
    is_dry_run: bool
    bound: int
    created: int
    review: int
    rejected: int
    skipped: int
    changed_event_count: int
    unknown_channels: list[str]
    lines: list[LineResult] = Field(description="For XMLTV, without the skipped programmes")


def create_report(
    lines: list[LineResult],
    *,
    line_count: int,
    changed_event_count: int,
    is_dry_run: bool,
) -> ImportReport:
    """Summarize `lines`. The difference to `line_count` counts as skipped."""
    counts = Counter(line.outcome for line in lines)
    return ImportReport(
        is_dry_run=is_dry_run,
        bound=counts[Outcome.BOUND],
        created=counts[Outcome.CREATED],
        review=counts[Outcome.REVIEW],
        rejected=counts[Outcome.REJECTED],
        skipped=counts[Outcome.SKIPPED] + line_count - len(lines),
        changed_event_count=changed_event_count,
        unknown_channels=sorted({name for line in lines for name in line.unknown_channels}),
        lines=lines,
    )
