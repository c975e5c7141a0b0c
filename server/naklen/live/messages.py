"""What `/live` and `/live/stream` send."""

from enum import StrEnum

from pydantic import Field

from naklen.core.schemas import Schema
from naklen.events.schemas import EventState


class MessageType(StrEnum):
    HEARTBEAT = "heartbeat"
    EVENTS = "events"
    REFETCH = "refetch"


class LiveMessage(Schema):
    type: MessageType = Field(
        description="`heartbeat`: sent on connection and every 15 s. `events`: the events of one"
        " commit. `refetch`: some changes were not pushed, so reload what is on screen."
    )
    events: list[EventState] = Field(default_factory=list, description="At most 500")


HEARTBEAT_MESSAGE = LiveMessage(type=MessageType.HEARTBEAT).model_dump_json()
REFETCH_MESSAGE = LiveMessage(type=MessageType.REFETCH).model_dump_json()


def encode_events(events: list[EventState]) -> str:
    return LiveMessage(type=MessageType.EVENTS, events=events).model_dump_json()
