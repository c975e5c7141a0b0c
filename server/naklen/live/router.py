"""WebSocket and server-sent events: two transports of the same `LiveMessage`s."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import suppress
from typing import Annotated

from fastapi import APIRouter, Query, Request, WebSocket, WebSocketDisconnect, status
from fastapi.websockets import WebSocketState
from sse_starlette import EventSourceResponse

from naklen.core.errors import UnavailableError
from naklen.core.schemas import Identifier
from naklen.live.hub import LiveHub, Subscription
from naklen.live.messages import LiveMessage

router = APIRouter(tags=["live"])

MAX_EVENT_ID_COUNT = 100
SEND_TIMEOUT_SECONDS = 5

EventIdsParameter = Annotated[
    list[Identifier] | None,
    Query(alias="eventId", max_length=MAX_EVENT_ID_COUNT, description="Default: every event"),
]


@router.websocket("/live")
async def stream_over_websocket(websocket: WebSocket, event_ids: EventIdsParameter = None) -> None:
    """Push only: a message from the client closes the socket."""
    hub: LiveHub = websocket.app.state.live_hub
    await websocket.accept()
    try:
        hub.check_capacity()
    except UnavailableError as error:
        await close_websocket(websocket, status.WS_1013_TRY_AGAIN_LATER, str(error))
        return
    with hub.subscribe(event_ids or ()) as subscription:
        sender = asyncio.create_task(send_messages(websocket, subscription))
        receiver = asyncio.create_task(websocket.receive())
        try:
            await asyncio.wait([sender, receiver], return_when=asyncio.FIRST_COMPLETED)
        finally:
            sender.cancel()
            receiver.cancel()
    if not receiver.done():
        await close_websocket(websocket, status.WS_1013_TRY_AGAIN_LATER, "The client is too slow")
    elif receiver.result()["type"] == "websocket.receive":
        await close_websocket(websocket, status.WS_1003_UNSUPPORTED_DATA, "The socket is push-only")


async def send_messages(websocket: WebSocket, subscription: Subscription) -> None:
    """Return once the client is gone or too slow."""
    with suppress(WebSocketDisconnect, TimeoutError):
        async for message in subscription:
            async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
                await websocket.send_text(message)


async def close_websocket(websocket: WebSocket, code: int, reason: str) -> None:
    if websocket.application_state == WebSocketState.CONNECTED:
        with suppress(WebSocketDisconnect, TimeoutError):
            async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
                await websocket.close(code, reason)


@router.get(
    "/live/stream",
    response_class=EventSourceResponse,
    responses={200: {"model": LiveMessage, "description": "Each `data` line holds one message"}},
)
async def stream_over_sse(
    request: Request, event_ids: EventIdsParameter = None
) -> EventSourceResponse:
    """The messages of WebSocket `/live`, as server-sent events."""
    hub: LiveHub = request.app.state.live_hub
    hub.check_capacity()

    async def generate_messages() -> AsyncIterator[str]:
        with hub.subscribe(event_ids or ()) as subscription:
            async for message in subscription:
                yield message

    return EventSourceResponse(generate_messages(), send_timeout=SEND_TIMEOUT_SECONDS)
