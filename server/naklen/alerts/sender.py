"""Posts pushes to a gateway in the protocol of gorush."""

import time
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Protocol, TypeVar

import httpx
import structlog

from naklen.alerts.enums import AlertType, Platform, get_preference_type
from naklen.alerts.facts import MAX_ALERT_AGE
from naklen.core.database import JsonObject
from naklen.core.schemas import Schema

logger = structlog.get_logger()

Item = TypeVar("Item")

PLATFORM_CODES = {Platform.IOS: 1, Platform.ANDROID: 2}
MAX_TOKENS_PER_NOTIFICATION = 500
MAX_NOTIFICATIONS_PER_REQUEST = 100
GATEWAY_TIMEOUT = httpx.Timeout(15, connect=3)
# Without a pause, a gateway that hangs would occupy every worker process and stall the feeds.
PAUSE_AFTER_TIMEOUT_SECONDS = 30
# The errors of APNs and FCM that condemn the token. Any other may be temporary.
INVALID_TOKEN_ERRORS = (
    "BadDeviceToken",
    "ExpiredToken",
    "Unregistered",
    "NotRegistered",
    "Requested entity was not found",
    "not a valid FCM registration token",
)


@dataclass(frozen=True)
class PushMessage:
    # The same on every attempt, so a device can drop a redelivery.
    id: str
    # A notification replaces the one on screen that has the same `collapse_id`.
    collapse_id: str
    type: AlertType
    event_id: str
    title: str
    body: str
    expires_at: datetime


@dataclass(frozen=True)
class Push:
    message: PushMessage
    platform: Platform
    tokens: list[str]


class PushSender(Protocol):
    def send_pushes(self, pushes: Sequence[Push]) -> set[str]:
        """Return the tokens that are no longer valid. Raise `GatewayError` to have it retried."""


class GatewayError(Exception):
    pass


class GatewayLog(Schema):
    token: str = ""
    error: str = ""


class GatewayResponse(Schema):
    counts: int
    logs: list[GatewayLog] | None = None


def split_items(items: list[Item], size: int) -> Iterator[list[Item]]:
    return (items[start : start + size] for start in range(0, len(items), size))


def create_notification(push: Push, ios_bundle_id: str) -> JsonObject:
    message = push.message
    channel_id = get_preference_type(message.type)
    notification: JsonObject = {
        "platform": PLATFORM_CODES[push.platform],
        "title": message.title,
        "message": message.body,
        "priority": "high",
        "data": {
            "id": message.id,
            "collapseId": message.collapse_id,
            "channelId": channel_id,
            "type": message.type,
            "eventId": message.event_id,
        },
    }
    if push.platform == Platform.IOS:
        return notification | {
            "topic": ios_bundle_id,
            "collapse_id": message.collapse_id,
            "thread-id": message.event_id,
            "expiration": int(message.expires_at.timestamp()),
            "sound": "default",
        }
    # On Android `topic` would broadcast to a topic's subscribers.
    return notification | {
        "android": {
            "priority": "high",
            "ttl": f"{MAX_ALERT_AGE.seconds}s",
            "notification": {"tag": message.collapse_id, "channel_id": channel_id},
        }
    }


@dataclass
class GatewaySender:
    client: httpx.Client
    ios_bundle_id: str
    # A value of `time.monotonic()`.
    paused_until: float = 0

    def send_pushes(self, pushes: Sequence[Push]) -> set[str]:
        notifications = [
            create_notification(push, self.ios_bundle_id) | {"tokens": tokens}
            for push in pushes
            for tokens in split_items(push.tokens, MAX_TOKENS_PER_NOTIFICATION)
        ]
        return {
            log.token
            for chunk in split_items(notifications, MAX_NOTIFICATIONS_PER_REQUEST)
            for log in self.post_notifications(chunk)
            if any(error in log.error for error in INVALID_TOKEN_ERRORS)
        }

    def post_notifications(self, notifications: list[JsonObject]) -> list[GatewayLog]:
        if time.monotonic() < self.paused_until:
            raise GatewayError("Requests are paused after a gateway timeout")
        try:
            response = self.client.post("api/push", json={"notifications": notifications})
            result = GatewayResponse.model_validate_json(response.raise_for_status().content)
        except httpx.TimeoutException:
            self.paused_until = time.monotonic() + PAUSE_AFTER_TIMEOUT_SECONDS
            raise GatewayError("The gateway timed out") from None
        except httpx.HTTPStatusError as error:
            raise GatewayError(f"The gateway answered {error.response.status_code}") from None
        except (httpx.HTTPError, ValueError) as error:
            # The original message may quote the URL's credentials or a token.
            raise GatewayError(f"The gateway request failed: {type(error).__name__}") from None
        token_count = sum(len(notification["tokens"]) for notification in notifications)
        if result.counts < token_count:
            # The gateway drops a disabled platform, which a retry would not change.
            logger.error("pushes_dropped", token_count=token_count, accepted_count=result.counts)
        return result.logs or []
