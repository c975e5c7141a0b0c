"""Finds the schedule-only event that a newly supplied event takes over."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from naklen.broadcasts.listings import candidates, matcher
from naklen.broadcasts.listings.candidate_index import (
    CandidateIndex,
    has_format_conflict,
    is_same_competition,
)
from naklen.broadcasts.listings.candidates import MAX_DAY_DISTANCE, Candidate
from naklen.broadcasts.listings.competitions import CompetitionDirectory
from naklen.broadcasts.listings.teams import TeamDirectory
from naklen.catalog.sports import SPORTS, SportId
from naklen.events.enums import SourceKind
from naklen.events.models import Event
from naklen.ingestion.records import ResolvedRecord

# Athletes play when the previous match or fight ends, so their listed time is only an estimate.
INDIVIDUAL_SPORT_WINDOW = timedelta(hours=12)
# Any further apart, the clubs' youth or women's sides may play before the senior ones.
TEAM_SPORT_WINDOW = timedelta(hours=2)
SEARCH_MARGIN = timedelta(days=MAX_DAY_DISTANCE + 1)


def find_adoptable_events(session: Session, records: Sequence[ResolvedRecord]) -> dict[int, Event]:
    """Return the schedule-only events to adopt, by the record's `index`, locked for update."""
    if not records:
        return {}
    start_times = [record.event.start_at for record in records]
    query = select(Event).where(
        Event.source_kind == SourceKind.LISTING,
        Event.sport_id.in_({record.sport_id for record in records}),
        Event.start_at.between(min(start_times) - SEARCH_MARGIN, max(start_times) + SEARCH_MARGIN),
    )
    events = session.scalars(query.order_by(Event.id).with_for_update()).all()
    if not events:
        return {}
    teams, competitions = TeamDirectory(session), CompetitionDirectory(session)
    record_indexes = {convert_record(item, teams, competitions): item.index for item in records}
    index = CandidateIndex(teams, record_indexes)
    claims: dict[Candidate, list[Event]] = defaultdict(list)
    for event in events:
        listed = candidates.create_candidate(event, teams, competitions)
        same_subject = matcher.find_same_subject(index, listed.subject, listed.start_at)
        if supplied := next((item for item in same_subject if is_adoptable(listed, item)), None):
            claims[supplied].append(event)
    return {
        record_indexes[supplied]: claimant
        for supplied, claimants in claims.items()
        if (claimant := select_claimant(supplied, claimants))
    }


def convert_record(
    record: ResolvedRecord, teams: TeamDirectory, competitions: CompetitionDirectory
) -> Candidate:
    event = record.event
    event_teams = candidates.get_event_teams(teams, record.home_team_id, record.away_team_id)
    competition = competitions.by_id[event.competition]
    subject = candidates.describe_event(event.title, event_teams, competition)
    return Candidate(
        event_id=str(record.index),
        subject=subject,
        sides=candidates.create_sides(subject, teams, event_teams),
        start_at=event.start_at,
        is_start_time_confirmed=event.is_start_time_confirmed,
        source_kind=SourceKind.FEED,
    )


def is_near(supplied: Candidate, start_at: datetime) -> bool:
    sport_id = supplied.subject.sport_id
    is_individual = sport_id is not None and SPORTS[sport_id].is_individual
    window = INDIVIDUAL_SPORT_WINDOW if is_individual else TEAM_SPORT_WINDOW
    return matcher.is_within(supplied, start_at, window)


def is_adoptable(listed: Candidate, supplied: Candidate) -> bool:
    """Whether two nearby events with the same sides, or the same title, are one event."""
    if not listed.sides:
        return matcher.is_within(supplied, listed.start_at, matcher.KICKOFF_TOLERANCE)
    if has_format_conflict(listed.subject, supplied.subject):
        return False
    if is_near(supplied, listed.start_at):
        return True
    if not supplied.is_start_time_confirmed:
        return is_same_competition(listed.subject, supplied.subject)
    # Unlike a play-off series, a football competition never repeats a fixture within days.
    return (
        listed.subject.sport_id == SportId.FOOTBALL
        and listed.subject.competition_id == supplied.subject.competition_id
    )


def select_claimant(supplied: Candidate, claimants: list[Event]) -> Event | None:
    """Of several events, only one that starts near a confirmed kick-off is certain."""
    nearest = min(claimants, key=lambda event: abs(event.start_at - supplied.start_at))
    return nearest if len(claimants) == 1 or is_near(supplied, nearest.start_at) else None
