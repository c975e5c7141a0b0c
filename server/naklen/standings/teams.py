"""A team's or an athlete's overview: coming and past events, form and competitions."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from operator import attrgetter

from sqlalchemy import select
from sqlalchemy.orm import Session

from naklen.catalog.service import list_competitions, list_teams
from naklen.catalog.sports import SPORTS
from naklen.core.clock import get_current_time
from naklen.core.database import AnyRow, match_any
from naklen.core.errors import NotFoundError
from naklen.events.enums import IN_PLAY_STATUSES, EventStatus, ResultType, Side
from naklen.events.models import Event
from naklen.events.parts import SessionResult
from naklen.events.queries import SELECT_SUMMARIES, create_event_list, load_summaries
from naklen.events.schemas import EventSummary
from naklen.events.service import MAX_LIVE_DURATION
from naklen.standings.schemas import TeamDetail
from naklen.standings.tallies import FORM_LENGTH

MAX_UPCOMING_COUNT = 10
MAX_RECENT_COUNT = 10
# A competition is listed if the team had an event in it this recently, or has one to come.
COMPETITION_RETENTION = timedelta(days=240)
# An event with no confirmed time is stored at noon and may be played until its day ends.
UNCONFIRMED_START_RANGE = timedelta(hours=12)

SELECT_TIMELINE = select(
    Event.id,
    Event.sport_id,
    Event.competition_id,
    Event.season_id,
    Event.session_type,
    Event.status,
    Event.start_at,
    Event.is_start_time_confirmed,
)


def load_team_detail(session: Session, team_id: str) -> TeamDetail:
    teams = list_teams(session, [team_id])
    if not teams:
        raise NotFoundError(f"No team has the id {team_id!r}")
    now = get_current_time()
    timeline = load_timeline(session, team_id)
    upcoming_ids = [row.id for row in timeline if is_upcoming(row, now)][:MAX_UPCOMING_COUNT]
    finished_ids = [row.id for row in reversed(timeline) if row.status == EventStatus.FINISHED]
    recent_ids = finished_ids[:MAX_RECENT_COUNT]

    query = SELECT_SUMMARIES.where(match_any(Event.id, upcoming_ids + recent_ids))
    events = load_summaries(session, query.order_by(Event.start_at, Event.id))
    event_list = create_event_list(session, events)
    event_list.competitions = list_competitions(
        session,
        {row.competition_id for row in timeline if row.start_at >= now - COMPETITION_RETENTION}
        | {event.competition_id for event in events},
    )
    if teams[0] not in event_list.teams:
        event_list.teams += teams
    return TeamDetail(
        **dict(teams[0]),
        **dict(event_list),
        upcoming_event_ids=upcoming_ids,
        recent_event_ids=recent_ids,
        form=compute_form(team_id, events),
        session_results=load_session_results(session, team_id, recent_ids),
    )


def load_timeline(session: Session, team_id: str) -> list[AnyRow]:
    """Return the team's events in playing order, as rows of `SELECT_TIMELINE`."""
    get_order = attrgetter("start_at", "id")
    # No ORDER BY or LIMIT: with them the planner may scan the start_at index of all events.
    rows = list(session.execute(SELECT_TIMELINE.where(Event.participant_ids.op("@>")([team_id]))))
    latest = max(rows, key=get_order, default=None)
    if latest and latest.session_type:
        # A session has participants only once it has results, so a driver gets the season's rest.
        rows += session.execute(
            SELECT_TIMELINE.where(
                Event.season_id == latest.season_id,
                Event.status != EventStatus.FINISHED,
                Event.participant_ids == [],
            )
        )
    return sorted(rows, key=get_order)


def is_upcoming(event: AnyRow, now: datetime) -> bool:
    """Whether a row of `SELECT_TIMELINE` is in play or still to be played on a known date."""
    if event.status in IN_PLAY_STATUSES:
        return bool(event.start_at >= now - MAX_LIVE_DURATION)
    duration = SPORTS[event.sport_id].usual_duration
    grace_period = duration if event.is_start_time_confirmed else UNCONFIRMED_START_RANGE
    return bool(event.status == EventStatus.SCHEDULED and event.start_at >= now - grace_period)


def get_outcome(team_id: str, event: EventSummary) -> str:
    """Return `W`, `D` or `L`, or an empty string if `event` has no two-sided result."""
    if event.status != EventStatus.FINISHED or event.result_type == ResultType.ABANDONED:
        return ""
    if event.winner:
        return "W" if (event.winner == Side.HOME) == (event.home_team_id == team_id) else "L"
    return "D" if event.home_score is not None and event.home_score == event.away_score else ""


def compute_form(team_id: str, events: Sequence[EventSummary]) -> str:
    return "".join(get_outcome(team_id, event) for event in events)[-FORM_LENGTH:]


def load_session_results(
    session: Session, team_id: str, event_ids: Sequence[str]
) -> dict[str, SessionResult]:
    query = select(Event.id, Event.results).where(match_any(Event.id, event_ids))
    best_results: dict[str, SessionResult] = {}
    for event_id, results in session.execute(query.order_by(Event.id)):
        for result in results:
            if team_id in (result["teamId"], result.get("constructorId")):
                best_results.setdefault(event_id, SessionResult.model_validate(result))
    return best_results
