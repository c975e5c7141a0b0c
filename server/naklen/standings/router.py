from fastapi import APIRouter, Request, Response
from sqlalchemy.orm import Session

from naklen.core.response_cache import get_cached_response
from naklen.core.schemas import Identifier
from naklen.standings.brackets import load_bracket
from naklen.standings.competitions import load_competition_detail
from naklen.standings.fixtures import load_fixtures
from naklen.standings.schemas import Bracket, CompetitionDetail, Fixtures, Standings, TeamDetail
from naklen.standings.seasons import get_competition, get_season
from naklen.standings.tables import load_standings
from naklen.standings.teams import load_team_detail

router = APIRouter(tags=["standings"])

SEASON_PATH = "/competitions/{competition_id}/seasons/{season_id}"


@router.get("/competitions/{competition_id}", response_model=CompetitionDetail)
async def get_competition_detail(request: Request, competition_id: Identifier) -> Response:
    """A competition with its seasons, and which views have data in each."""
    return await get_cached_response(
        request, lambda session: load_competition_detail(session, competition_id)
    )


@router.get(f"{SEASON_PATH}/standings", response_model=Standings)
async def get_standings(
    request: Request, competition_id: Identifier, season_id: Identifier
) -> Response:
    """The feed's table, else a football table computed from finished events."""

    def load(session: Session) -> Standings:
        competition = get_competition(session, competition_id)
        return load_standings(session, competition, get_season(session, competition_id, season_id))

    return await get_cached_response(request, load)


@router.get(f"{SEASON_PATH}/fixtures", response_model=Fixtures)
async def get_fixtures(
    request: Request, competition_id: Identifier, season_id: Identifier
) -> Response:
    """Every event of the season by start time."""

    def load(session: Session) -> Fixtures:
        return load_fixtures(session, get_season(session, competition_id, season_id).id)

    return await get_cached_response(request, load)


@router.get(f"{SEASON_PATH}/bracket", response_model=Bracket)
async def get_bracket(
    request: Request, competition_id: Identifier, season_id: Identifier
) -> Response:
    """The knockout ties; none if the competition's `hasBracket` is false."""

    def load(session: Session) -> Bracket:
        competition = get_competition(session, competition_id)
        return load_bracket(session, competition, get_season(session, competition_id, season_id).id)

    return await get_cached_response(request, load)


@router.get("/teams/{team_id}", response_model=TeamDetail)
async def get_team_detail(request: Request, team_id: Identifier) -> Response:
    """A team or an athlete with up to 10 coming and 10 finished events."""
    return await get_cached_response(request, lambda session: load_team_detail(session, team_id))
