"""The events that a listing may describe, in the form that the matcher compares."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass, replace
from datetime import date, datetime, timedelta

from sqlalchemy import ARRAY, Date, and_, any_, cast, literal, or_, select
from sqlalchemy.orm import Session

from naklen.broadcasts.listings.competitions import CompetitionDirectory
from naklen.broadcasts.listings.listing import Listing, Subject, create_subject
from naklen.broadcasts.listings.names import TeamName
from naklen.broadcasts.listings.teams import KnownTeam, TeamDirectory
from naklen.catalog.enums import Gender, TeamKind
from naklen.catalog.models import Competition
from naklen.catalog.sports import SPORTS, SportId
from naklen.core.clock import ISTANBUL
from naklen.core.database import AnyRow, match_any
from naklen.events.enums import EventStatus, SourceKind
from naklen.events.models import Event

MAX_DAY_DISTANCE = 3
RESCHEDULING_HORIZON = timedelta(days=180)

SELECT_CANDIDATES = select(
    Event.id,
    Event.source_kind,
    Event.status,
    Event.competition_id,
    Event.round,
    Event.start_at,
    Event.is_start_time_confirmed,
    Event.is_start_set_by_operator,
    Event.home_team_id,
    Event.away_team_id,
    Event.title,
).order_by(Event.start_at, Event.id)


@dataclass(frozen=True, slots=True)
class CandidateSide:
    names: frozenset[TeamName]
    is_known_team: bool
    is_national: bool


@dataclass(slots=True, eq=False)
class Candidate:
    event_id: str
    subject: Subject
    sides: tuple[CandidateSide, ...]
    start_at: datetime
    is_start_time_confirmed: bool = True
    is_start_set_by_operator: bool = True
    source_kind: SourceKind = SourceKind.LISTING
    status: EventStatus = EventStatus.SCHEDULED
    # Home and away of an event that a score source supplied.
    team_ids: tuple[str, ...] = ()

    @property
    def is_schedule_only(self) -> bool:
        return self.source_kind == SourceKind.LISTING


def get_local_date(moment: datetime) -> date:
    return moment.astimezone(ISTANBUL).date()


def create_sides(
    subject: Subject, teams: TeamDirectory, event_teams: Sequence[KnownTeam] = ()
) -> tuple[CandidateSide, ...]:
    """Give each side the aliases of its team: the event's, else the one that its name denotes."""
    sides = []
    for index, name in enumerate(subject.side_names):
        matches = event_teams[index : index + 1] or teams.find_teams(
            name, subject.sport_id, subject.gender
        )
        if len(matches) != 1:
            sides.append(CandidateSide(frozenset({name}), is_known_team=False, is_national=False))
            continue
        names = matches[0].names
        if name not in names:
            # A youth competition lists its teams under the senior names.
            names = frozenset(alias._replace(is_junior=name.is_junior) for alias in names)
        is_national = matches[0].kind == TeamKind.NATIONAL
        sides.append(CandidateSide(names, is_known_team=True, is_national=is_national))
    return tuple(sides)


def describe_event(
    title: str | None,
    event_teams: Sequence[KnownTeam],
    competition: Competition,
    competition_name: str | None = None,
) -> Subject:
    side_texts = tuple(team.name for team in event_teams)
    title = " - ".join(side_texts) or title or ""
    subject = create_subject(title, None, competition, competition_name, side_texts)
    is_women = any(team.gender == Gender.WOMEN for team in event_teams)
    if is_women and not SPORTS[competition.sport_id].is_individual:
        return replace(subject, gender=Gender.WOMEN)
    return subject


def get_event_teams(teams: TeamDirectory, *team_ids: str | None) -> list[KnownTeam]:
    """Return both teams, or nothing for an event that has only a title."""
    found = [teams.by_id[team_id] for team_id in team_ids if team_id in teams.by_id]
    return found if len(found) == len(team_ids) else []


def create_candidate(
    row: AnyRow | Event, teams: TeamDirectory, competitions: CompetitionDirectory
) -> Candidate:
    event_teams = get_event_teams(teams, row.home_team_id, row.away_team_id)
    # A schedule-only event keeps a competition name that the catalog lacks in `round`.
    is_schedule_only = row.source_kind == SourceKind.LISTING
    competition_name = row.round if is_schedule_only else None
    competition = competitions.by_id[row.competition_id]
    subject = describe_event(row.title, event_teams, competition, competition_name)
    return Candidate(
        event_id=row.id,
        subject=subject,
        sides=create_sides(subject, teams, event_teams),
        start_at=row.start_at,
        is_start_time_confirmed=row.is_start_time_confirmed,
        is_start_set_by_operator=row.is_start_set_by_operator,
        source_kind=row.source_kind,
        status=row.status,
        team_ids=() if is_schedule_only else tuple(team.id for team in event_teams),
    )


def load_candidate_rows(
    session: Session, listings: Sequence[Listing], event_ids: Iterable[str]
) -> Iterable[AnyRow]:
    """Load the events near `listings`, those that may have moved to them, and `event_ids`."""
    if not listings:
        return ()
    margin = MAX_DAY_DISTANCE + 2
    days = {
        day + timedelta(days=offset)
        for day in {listing.start_at.date() for listing in listings}
        for offset in range(-margin, margin + 1)
    }
    is_near = cast(Event.start_at, Date) == any_(literal(sorted(days), ARRAY(Date)))
    competition_ids = {listing.subject.competition_id or "" for listing in listings}
    is_league_fixture = and_(
        Event.sport_id == SportId.FOOTBALL,
        Event.status == EventStatus.SCHEDULED,
        match_any(Event.competition_id, competition_ids),
    )
    is_in_range = and_(
        Event.start_at.between(min(days) - RESCHEDULING_HORIZON, max(days) + RESCHEDULING_HORIZON),
        or_(is_near, is_league_fixture, Event.status == EventStatus.POSTPONED),
    )
    query = SELECT_CANDIDATES.where(or_(is_in_range, match_any(Event.id, set(event_ids))))
    return session.execute(query)
