from typing import Annotated

from fastapi import APIRouter, Query, Request, Response

from naklen.catalog.sports import SportId
from naklen.core.response_cache import get_cached_response
from naklen.search import service
from naklen.search.schemas import SearchResults, TeamList
from naklen.search.teams import list_popular_teams

router = APIRouter(tags=["search"])

SearchText = Annotated[
    str, Query(alias="q", min_length=service.MIN_QUERY_LENGTH, max_length=service.MAX_QUERY_LENGTH)
]


@router.get("/search", response_model=SearchResults)
async def search_catalog(request: Request, text: SearchText) -> Response:
    """Up to 20 teams and 20 competitions by name, alias or a near spelling, best first."""
    return await get_cached_response(request, lambda session: service.search_catalog(session, text))


@router.get("/teams", response_model=TeamList)
async def list_suggested_teams(request: Request, sport: SportId | None = None) -> Response:
    """Up to 20 teams to suggest to a new user, most popular first."""
    return await get_cached_response(
        request, lambda session: TeamList(teams=list_popular_teams(session, sport))
    )
