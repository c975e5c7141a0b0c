from sqlalchemy.orm import Session

from naklen.catalog.sports import SPORTS
from naklen.core.clock import get_current_time
from naklen.events.models import Event
from naklen.events.queries import SELECT_SUMMARIES, create_event_list, load_summaries
from naklen.standings.schemas import CompetitionDetail
from naklen.standings.seasons import get_competition, list_seasons

MAX_SCHEDULE_ONLY_COUNT = 100


def load_competition_detail(session: Session, competition_id: str) -> CompetitionDetail:
    competition = get_competition(session, competition_id)
    query = SELECT_SUMMARIES.where(
        Event.season_id.is_(None),
        Event.competition_id == competition.id,
        Event.start_at >= get_current_time() - SPORTS[competition.sport_id].usual_duration,
    ).order_by(Event.start_at, Event.id)
    events = load_summaries(session, query.limit(MAX_SCHEDULE_ONLY_COUNT))
    event_list = create_event_list(session, events)
    # A client reads entities from the normalized lists, so they hold it even with no events.
    event_list.competitions = [competition]
    return CompetitionDetail(
        **dict(competition),
        **dict(event_list),
        seasons=list_seasons(session, competition),
    )
