"""Health and reachability routes."""

from typing import Literal

from fastapi import APIRouter, Depends
from redis import RedisError
from sqlalchemy import select

from naklen.core.dependencies import AppServices, DatabaseSession
from naklen.core.rate_limit import check_general_rate
from naklen.core.schemas import Schema

router = APIRouter(tags=["health"])


class Health(Schema):
    status: Literal["ok", "degraded"]
    is_demo: bool


@router.get("/health", dependencies=[Depends(check_general_rate)])
def get_health(services: AppServices, session: DatabaseSession) -> Health:
    """Answers 503 without PostgreSQL, and `degraded` without Redis."""
    session.execute(select(1))
    try:
        services.redis.ping()
    except RedisError:
        return Health(status="degraded", is_demo=services.is_demo)
    return Health(status="ok", is_demo=services.is_demo)


@router.head("/health", status_code=204)
async def check_reachability() -> None:
    """The app's connectivity probe. It touches no other service."""
