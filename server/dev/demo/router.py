"""Serves the demo feed, which the worker pulls as it would a provider's."""

from datetime import datetime

from fastapi import APIRouter
from fastapi.responses import JSONResponse

from dev.demo.documents import CHANGE_RETENTION, create_catch_up_document, create_update_document
from naklen.core.clock import get_current_time


def create_demo_router(prepared_at: datetime) -> APIRouter:
    """`prepared_at` is when the database last received a full document."""
    router = APIRouter()
    previous_time = prepared_at

    @router.get("/demo-feed")
    def get_demo_feed() -> JSONResponse:
        nonlocal previous_time
        now = get_current_time()
        # After a pause, such as the computer's sleep, an update would miss results.
        if now - previous_time > CHANGE_RETENTION:
            document = create_catch_up_document(now, previous_time)
        else:
            document = create_update_document(now)
        previous_time = now
        return JSONResponse(document)

    return router
