"""Writes alerts in the ingestion's transaction, so a stored goal always has its alert."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from datetime import timedelta

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from naklen.alerts.detection import detect_alerts
from naklen.alerts.enqueueing import record_new_alerts
from naklen.alerts.enums import AlertType
from naklen.alerts.facts import MAX_ALERT_AGE, AlertFacts, DetectedAlert
from naklen.alerts.models import Alert, AlertCheckpoint
from naklen.alerts.repeats import assign_repeat_key
from naklen.core.clock import get_current_time
from naklen.core.database import JsonObject, match_any
from naklen.events.changes import EventChange
from naklen.events.enums import IN_PLAY_STATUSES, EventStatus, Side, SourceKind

RETENTION = timedelta(days=7)


def is_live_change(change: EventChange) -> bool:
    """Only a feed reports play as it happens, and nothing after the result is news."""
    event = change.event
    if event.source_kind != SourceKind.FEED:
        return False
    if event.status == EventStatus.FINISHED:
        return not change.is_new and change.get_previous("status") != EventStatus.FINISHED
    return event.status in IN_PLAY_STATUSES


def load_goal_histories(
    session: Session, event_ids: Collection[str]
) -> defaultdict[str, list[DetectedAlert]]:
    """Return the goals and cancellations of those events that have a cancellation."""
    cancelled_ids = select(Alert.event_id).where(
        match_any(Alert.event_id, event_ids), Alert.type == AlertType.GOAL_CANCELLED
    )
    query = select(Alert).where(
        Alert.event_id.in_(cancelled_ids),
        Alert.type.in_((AlertType.GOAL, AlertType.GOAL_CANCELLED)),
    )
    histories = defaultdict(list)
    for alert in session.scalars(query.order_by(Alert.id)):
        facts = AlertFacts.model_validate(alert.facts)
        histories[alert.event_id].append(DetectedAlert(alert.type, alert.key, facts))
    return histories


def record_alerts(session: Session, changes: Sequence[EventChange]) -> None:
    """Write the alerts that `changes` cause, in the ingestion's transaction."""
    live_changes = {change.event.id: change for change in changes if is_live_change(change)}
    if not live_changes:
        return
    now = get_current_time()
    query = select(AlertCheckpoint).where(match_any(AlertCheckpoint.event_id, live_changes))
    checkpoints = {checkpoint.event_id: checkpoint for checkpoint in session.scalars(query)}
    histories = load_goal_histories(session, live_changes)
    rows: list[JsonObject] = []
    for event_id, change in live_changes.items():
        detection = detect_alerts(change, checkpoints.get(event_id), now)
        checkpoint = checkpoints.get(event_id) or AlertCheckpoint(event_id=event_id)
        checkpoint.home_score = detection.handled_tally[Side.HOME]
        checkpoint.away_score = detection.handled_tally[Side.AWAY]
        checkpoint.updated_at = change.event.updated_at
        session.add(checkpoint)
        if now - change.event.updated_at > MAX_ALERT_AGE:
            continue
        rows += (
            {
                "event_id": event_id,
                "type": alert.type,
                "key": assign_repeat_key(alert, histories[event_id]).key,
                "facts": alert.facts.model_dump(mode="json", exclude_defaults=True),
                "occurred_at": change.event.updated_at,
            }
            for alert in detection.alerts
        )
    if rows:
        statement = insert(Alert).on_conflict_do_nothing().returning(Alert.event_id)
        record_new_alerts(session, session.scalars(statement, rows).all())


def purge_outbox(session: Session) -> None:
    cutoff = get_current_time() - RETENTION
    session.execute(delete(Alert).where(Alert.occurred_at < cutoff))
    session.execute(delete(AlertCheckpoint).where(AlertCheckpoint.updated_at < cutoff))
