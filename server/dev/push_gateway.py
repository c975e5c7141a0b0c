"""A stand-in for gorush, APNs and FCM. It relays pushes to dev/fakePush.js over a WebSocket."""

import asyncio
from collections import defaultdict
from contextlib import suppress
from typing import Literal

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from pydantic import BaseModel, Field

from naklen.core.database import JsonObject

# The gateway reports a token with this prefix as one of an uninstalled app.
INVALID_TOKEN_PREFIX = "invalid"
INVALID_TOKEN_ERRORS = {1: "Unregistered", 2: "Requested entity was not found."}
SEND_TIMEOUT_SECONDS = 2

router = APIRouter(prefix="/push-gateway")
sockets_by_token: defaultdict[str, set[WebSocket]] = defaultdict(set)


class Notification(BaseModel):
    tokens: list[str] = Field(min_length=1, max_length=500)
    platform: Literal[1, 2]
    title: str
    message: str
    data: dict[str, str]


class PushRequest(BaseModel):
    notifications: list[Notification] = Field(min_length=1, max_length=100)


async def relay_notification(notification: Notification, token: str) -> None:
    message = {"title": notification.title, "body": notification.message, "data": notification.data}
    for socket in list(sockets_by_token.get(token, ())):
        with suppress(WebSocketDisconnect, RuntimeError, TimeoutError):
            await asyncio.wait_for(socket.send_json(message), SEND_TIMEOUT_SECONDS)


@router.post("/api/push")
async def accept_pushes(request: PushRequest) -> JsonObject:
    """Answer as gorush does with `core.sync: true` and `log.hide_token: false`."""
    logs = []
    for notification in request.notifications:
        for token in notification.tokens:
            if token.startswith(INVALID_TOKEN_PREFIX):
                error = INVALID_TOKEN_ERRORS[notification.platform]
                logs.append({"type": "failed-push", "token": token, "error": error})
            else:
                await relay_notification(notification, token)
    token_count = sum(len(notification.tokens) for notification in request.notifications)
    return {"success": "ok", "counts": token_count, "logs": logs}


@router.websocket("/devices/{token}")
async def connect_device(socket: WebSocket, token: str) -> None:
    await socket.accept()
    sockets_by_token[token].add(socket)
    try:
        async for _ in socket.iter_text():
            pass
    finally:
        sockets_by_token[token].discard(socket)
        if not sockets_by_token[token]:
            del sockets_by_token[token]
