"""The sandbox store's purchases by store account, kept in memory until the API restarts."""

from datetime import timedelta

from fastapi import APIRouter

from naklen.accounts.schemas import Entitlement
from naklen.core.clock import get_current_time
from naklen.core.schemas import Identifier

SUBSCRIPTION_PERIOD = timedelta(days=30)

router = APIRouter()
purchases: dict[str, Entitlement] = {}


@router.post("/purchases/{username}")
async def create_purchase(username: Identifier) -> Entitlement:
    expires_at = get_current_time() + SUBSCRIPTION_PERIOD
    purchases[username] = Entitlement(plus_active=True, plus_expires_at=expires_at)
    return purchases[username]


@router.get("/purchases/{username}")
async def get_purchase(username: Identifier) -> Entitlement:
    return purchases.get(username, Entitlement(plus_active=False))
