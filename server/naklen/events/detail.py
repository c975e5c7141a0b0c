"""One event with everything that Match Detail shows."""

from datetime import timedelta

from sqlalchemy import or_
from sqlalchemy.orm import Session

from naklen.broadcasts.resolution import resolve_broadcasts
from naklen.core.errors import NotFoundError
from naklen.events.enums import EventStatus, ResultType
from naklen.events.models import Event
from naklen.events.queries import SELECT_SUMMARIES, create_event_list, load_summaries, select_fields
from naklen.events.schemas import EventDetail, EventFacts, EventSummary
from naklen.standings.seasons import get_competition, list_seasons

SELECT_FACTS = select_fields(EventFacts)
PREVIOUS_RESULT_COUNT = 5
WEEKEND_RADIUS = timedelta(days=4)


def get_event_detail(session: Session, event_id: str) -> EventDetail:
    row = session.execute(SELECT_FACTS.where(Event.id == event_id)).one_or_none()
    if row is None:
        raise NotFoundError(f"No event has the id {event_id!r}")
    event = EventFacts.model_validate(row._asdict())
    event.broadcasts = resolve_broadcasts(session, [event])[event.id]

    sessions = list_weekend_sessions(session, event)
    home_form = list_previous_results(session, event, event.home_team_id)
    away_form = list_previous_results(session, event, event.away_team_id)
    meetings = list_previous_results(session, event, event.home_team_id, event.away_team_id)
    classified_team_ids = [
        team_id
        for result in event.results
        for team_id in (result.team_id, result.constructor_id)
        if team_id
    ]
    # The event's own summary comes last, so that it has the revision of its facts.
    summaries = {item.id: item for item in [*sessions, *home_form, *away_form, *meetings, event]}
    return EventDetail(
        **dict(event),
        **dict(create_event_list(session, list(summaries.values()), classified_team_ids)),
        has_standings=has_standings(session, event),
        session_ids=[item.id for item in sessions],
        home_form_ids=[item.id for item in home_form],
        away_form_ids=[item.id for item in away_form],
        meeting_ids=[item.id for item in meetings],
    )


def has_standings(session: Session, event: EventSummary) -> bool:
    seasons = list_seasons(session, get_competition(session, event.competition_id))
    return any(season.id == event.season_id and season.has_standings for season in seasons)


def list_weekend_sessions(session: Session, event: EventSummary) -> list[EventSummary]:
    """A weekend is the sessions of one round, or of one title if the source gives no round."""
    if event.season_id is None or event.home_team_id is not None:
        return []
    query = SELECT_SUMMARIES.where(
        Event.season_id == event.season_id,
        Event.home_team_id.is_(None),
        Event.round == event.round if event.round else Event.title == event.title,
        Event.start_at.between(event.start_at - WEEKEND_RADIUS, event.start_at + WEEKEND_RADIUS),
    )
    return load_summaries(session, query.order_by(Event.start_at, Event.id))


def list_previous_results(
    session: Session, event: EventSummary, *team_ids: str | None
) -> list[EventSummary]:
    """Return the last results before `event` in which all of `team_ids` took part."""
    if None in team_ids:
        return []
    query = SELECT_SUMMARIES.where(
        Event.participant_ids.contains(list(team_ids)),
        Event.start_at < event.start_at,
        Event.status == EventStatus.FINISHED,
        or_(
            Event.winner.is_not(None),
            Event.home_score.is_not(None)
            & Event.result_type.is_distinct_from(ResultType.ABANDONED),
        ),
    )
    return load_summaries(
        session, query.order_by(Event.start_at.desc(), Event.id).limit(PREVIOUS_RESULT_COUNT)
    )
