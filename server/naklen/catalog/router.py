from fastapi import APIRouter, Request, Response

from naklen.catalog import service
from naklen.catalog.schemas import ChannelList, CompetitionList
from naklen.core.response_cache import get_cached_response

router = APIRouter(tags=["catalog"])


@router.get("/competitions", response_model=CompetitionList)
async def list_competitions(request: Request) -> Response:
    return await get_cached_response(
        request, lambda session: CompetitionList(competitions=service.list_competitions(session))
    )


@router.get("/channels", response_model=ChannelList)
async def list_channels(request: Request) -> Response:
    return await get_cached_response(
        request, lambda session: ChannelList(channels=service.list_channels(session))
    )
