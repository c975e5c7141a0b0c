from datetime import date
from typing import Annotated
from zoneinfo import ZoneInfo

from fastapi import APIRouter, Path, Query, Request, Response

from naklen.catalog.sports import SportId
from naklen.core.clock import ISTANBUL, MAX_DATE, MIN_DATE, get_current_time, parse_time_zone
from naklen.core.response_cache import CacheFirstRoute, get_cached_response
from naklen.core.schemas import Identifier
from naklen.events import service
from naklen.events.detail import get_event_detail
from naklen.events.schemas import DayEventList, EventDetail, EventList, LiveEventList

router = APIRouter(tags=["events"], route_class=CacheFirstRoute)

DayParameter = Annotated[
    date | None, Query(alias="date", ge=MIN_DATE, le=MAX_DATE, description="Default: today")
]
TimeZoneParameter = Annotated[str, Query(alias="timeZone", description="IANA time zone")]
RevisionParameter = Annotated[
    int | None,
    Query(ge=1, description="A revision that the client has seen; the response is not older"),
]


def resolve_day(day: date | None, time_zone_name: str) -> tuple[date, ZoneInfo]:
    time_zone = parse_time_zone(time_zone_name)
    return day or get_current_time().astimezone(time_zone).date(), time_zone


@router.get("/events", response_model=DayEventList)
async def list_events(
    request: Request,
    day: DayParameter = None,
    time_zone: TimeZoneParameter = ISTANBUL.key,
    sport: SportId | None = None,
) -> Response:
    """A day's events by start time; those with an unconfirmed time come last."""
    return await get_cached_response(
        request,
        lambda session: service.list_day_events(session, *resolve_day(day, time_zone), sport),
    )


@router.get("/events/live", response_model=LiveEventList)
async def list_live_events(request: Request) -> Response:
    """The changing fields of every event in play."""
    return await get_cached_response(request, service.list_live_events)


@router.get("/events/{eventId}", response_model=EventDetail)
async def get_event(
    request: Request,
    event_id: Annotated[Identifier, Path(alias="eventId")],
    revision: RevisionParameter = None,
) -> Response:
    """One event with its timeline, lineups, statistics and related events."""
    # `revision` takes effect as part of the cache key.
    return await get_cached_response(
        request, lambda session: get_event_detail(session, event_id), event_id
    )


@router.get("/broadcasts", response_model=EventList)
async def list_broadcasts(
    request: Request,
    day: DayParameter = None,
    time_zone: TimeZoneParameter = ISTANBUL.key,
    channel: Identifier | None = None,
) -> Response:
    """A day's events that have a broadcast, confirmed or not."""
    return await get_cached_response(
        request,
        lambda session: service.list_day_broadcasts(session, *resolve_day(day, time_zone), channel),
    )
