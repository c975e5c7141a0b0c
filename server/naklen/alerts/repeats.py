"""Pure rule: when a goal or a cancellation that already has an alert is news again."""

from collections.abc import Sequence
from dataclasses import replace

from naklen.alerts.facts import DetectedAlert


def is_same_goal_alert(first: DetectedAlert, second: DetectedAlert) -> bool:
    return (
        first.facts.incident is not None
        and second.facts.incident is not None
        and first.facts.incident.id == second.facts.incident.id
        and (first.type, first.facts.side) == (second.type, second.facts.side)
    )


def is_contradicted(alert: DetectedAlert, later_alerts: Sequence[DetectedAlert]) -> bool:
    """Whether one of `later_alerts` said the opposite, and the match clock is not behind it."""
    minutes = [
        later.facts.minute or 0
        for later in later_alerts
        if later.facts.side == alert.facts.side and later.type != alert.type
    ]
    return bool(minutes) and (alert.facts.minute or 0) >= max(minutes)


def assign_repeat_key(alert: DetectedAlert, history: Sequence[DetectedAlert]) -> DetectedAlert:
    """Give a reinstated goal, or its next cancellation, a key that the outbox does not have.

    `history` holds the event's stored goals and cancellations, oldest first. Any other repeat
    keeps its key, so the outbox discards it.
    """
    indexes = [index for index, stored in enumerate(history) if is_same_goal_alert(stored, alert)]
    if indexes and is_contradicted(alert, history[indexes[-1] + 1 :]):
        return replace(alert, key=f"repeat-{len(indexes)}:{alert.key}")
    return alert
