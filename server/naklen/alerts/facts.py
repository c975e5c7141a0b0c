"""The input and the output of alert detection."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta
from typing import Any, Self

from naklen.alerts.enums import AlertType
from naklen.core.schemas import Schema
from naklen.events.enums import EventStatus, Side
from naklen.events.parts import Incident, Score

MAX_ALERT_AGE_MINUTES = 10
MAX_ALERT_AGE = timedelta(minutes=MAX_ALERT_AGE_MINUTES)

Tally = dict[Side, int]


@dataclass(frozen=True)
class Snapshot:
    """An event's state before or after one ingestion."""

    status: EventStatus
    minute: int | None
    period: int
    score: Tally
    incidents: list[Incident]

    @classmethod
    def from_columns(cls, get_column: Callable[[str], Any]) -> Self:
        return cls(
            status=get_column("status"),
            minute=get_column("minute"),
            period=get_column("period") or len(get_column("period_scores") or []),
            score={side: get_column(f"{side}_score") or 0 for side in Side},
            incidents=[Incident.model_validate(item) for item in get_column("incidents") or []],
        )


class AlertFacts(Schema):
    score: Score | None = None
    side: Side | None = None
    incident: Incident | None = None
    period: int | None = None
    # The match clock when a goal or a cancellation was reported.
    minute: int | None = None


@dataclass(frozen=True)
class DetectedAlert:
    """An event has at most one alert for each `type` and `key`."""

    type: AlertType
    key: str
    facts: AlertFacts


def convert_tally(tally: Tally) -> Score:
    return Score.model_construct(home=tally[Side.HOME], away=tally[Side.AWAY])
