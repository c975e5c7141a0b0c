"""Imports a spreadsheet or an XMLTV guide. The API, the CLI and the worker all call these."""

from collections.abc import Callable, Sequence
from typing import IO

from sqlalchemy.orm import Session

from naklen.broadcasts.listings import writer
from naklen.broadcasts.listings.candidate_index import CandidateIndex
from naklen.broadcasts.listings.candidates import create_candidate, load_candidate_rows
from naklen.broadcasts.listings.channels import ChannelDirectory
from naklen.broadcasts.listings.competitions import CompetitionDirectory
from naklen.broadcasts.listings.listing import Listing
from naklen.broadcasts.listings.plan import Outcome, Plan
from naklen.broadcasts.listings.planner import Planner
from naklen.broadcasts.listings.report import ImportReport, LineResult, create_report
from naklen.broadcasts.listings.review import load_review_items, store_review_items
from naklen.broadcasts.listings.spreadsheet import read_spreadsheet
from naklen.broadcasts.listings.teams import TeamDirectory
from naklen.broadcasts.listings.xmltv import read_guide
from naklen.live.changes import increment_revisions


def import_spreadsheet(
    session: Session, file: IO[bytes], *, is_dry_run: bool = False
) -> ImportReport:
    competitions = CompetitionDirectory(session)
    entries = read_spreadsheet(file, ChannelDirectory(session), competitions)
    changed_event_count = import_entries(
        session,
        entries,
        competitions,
        lambda plan: writer.store_spreadsheet_broadcasts(session, plan),
        is_dry_run=is_dry_run,
    )
    lines = [result for result, _ in entries]
    return create_report(
        lines,
        line_count=len(lines),
        changed_event_count=changed_event_count,
        is_dry_run=is_dry_run,
    )


def import_xmltv(session: Session, file: IO[bytes], *, is_dry_run: bool = False) -> ImportReport:
    competitions = CompetitionDirectory(session)
    guide = read_guide(file, ChannelDirectory(session), competitions)
    changed_event_count = import_entries(
        session,
        guide.entries,
        competitions,
        lambda plan: writer.store_guide_broadcasts(session, plan, guide.coverage),
        is_dry_run=is_dry_run,
    )
    return create_report(
        [result for result, _ in guide.entries if result.outcome != Outcome.SKIPPED],
        line_count=guide.programme_count,
        changed_event_count=changed_event_count,
        is_dry_run=is_dry_run,
    )


def import_entries(
    session: Session,
    entries: Sequence[tuple[LineResult, Listing | None]],
    competitions: CompetitionDirectory,
    store_broadcasts: Callable[[Plan], set[str]],
    *,
    is_dry_run: bool,
) -> int:
    """Match and store the listings, fill in their results, and count the changed events."""
    writer.lock_listings(session)
    listings = [listing for _, listing in entries if listing]
    review_items = load_review_items(session, listings)
    event_ids = [listing.event_id for listing in listings if listing.event_id]
    event_ids += [item.event_id for item in review_items.values() if item.event_id]
    rows = load_candidate_rows(session, listings, event_ids)
    teams = TeamDirectory(session)
    index = CandidateIndex(teams, (create_candidate(row, teams, competitions) for row in rows))
    plan = Planner(index, review_items).create_plan(listings)
    for result, listing in entries:
        if listing:
            result.record_decision(listing, plan.decisions[listing])
    # A dry run writes too, and rolls back, so that it reports what a real run would change.
    with session.begin_nested() as savepoint:
        changed_ids = writer.store_events(session, plan) | store_broadcasts(plan)
        store_review_items(session, plan, review_items)
        if is_dry_run:
            savepoint.rollback()
        else:
            increment_revisions(session, changed_ids)
    return len(changed_ids)
