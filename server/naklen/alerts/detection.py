"""Pure rules: which alerts an event's change causes, and which of them are backfill."""

from dataclasses import dataclass
from datetime import datetime

from naklen.alerts.enums import AlertType
from naklen.alerts.facts import (
    MAX_ALERT_AGE,
    MAX_ALERT_AGE_MINUTES,
    AlertFacts,
    DetectedAlert,
    Snapshot,
    Tally,
)
from naklen.alerts.goal_detection import advance_tally, detect_goals, get_known_tally
from naklen.alerts.models import AlertCheckpoint
from naklen.catalog.sports import SPORTS
from naklen.events.changes import EventChange
from naklen.events.enums import IN_PLAY_STATUSES, EventStatus, IncidentType, ResultType, Side
from naklen.events.models import Event
from naklen.ingestion.columns import get_score

# A break or a result reported this many usual durations after the start is backfill.
MAX_DURATION_FACTOR = 2


@dataclass(frozen=True)
class Detection:
    alerts: list[DetectedAlert]
    handled_tally: Tally


def count_completed_periods(snapshot: Snapshot) -> int:
    in_progress_count = 0 if snapshot.status == EventStatus.HALFTIME else 1
    ended_periods = [
        incident.period or 0
        for incident in snapshot.incidents
        if incident.type == IncidentType.PERIOD_END and not incident.is_cancelled
    ]
    return max(0, snapshot.period - in_progress_count, *ended_periods)


def is_kickoff(before: Snapshot, after: Snapshot) -> bool:
    return (
        before.status not in IN_PLAY_STATUSES
        and after.status == EventStatus.LIVE
        and after.period <= 1
        and (after.minute or 0) <= MAX_ALERT_AGE_MINUTES
    )


def create_status_alert(event: Event, alert_type: AlertType) -> DetectedAlert:
    """The date is the key, so a suspended match that is replayed another day alerts again."""
    return DetectedAlert(alert_type, f"{event.start_at:%F}", AlertFacts(score=get_score(event)))


def detect_stoppage(event: Event, before: Snapshot, after: Snapshot) -> list[DetectedAlert]:
    """Return the full-time, half-time or period-end alert, if the update has one."""
    if after.status == EventStatus.FINISHED:
        return [create_status_alert(event, AlertType.FULLTIME)]
    if SPORTS[event.sport_id].has_goals:
        is_break = after.status == EventStatus.HALFTIME and before.status != after.status
        return [create_status_alert(event, AlertType.HALFTIME)] if is_break else []
    period = count_completed_periods(after)
    if before.status not in IN_PLAY_STATUSES or period <= count_completed_periods(before):
        return []
    facts = AlertFacts(score=get_score(event), period=period)
    return [DetectedAlert(AlertType.PERIOD_END, str(period), facts)]


def is_goal_recent(alert: DetectedAlert, before: Snapshot, after: Snapshot) -> bool:
    """Judge a goal that arrives after a gap in the feed by the match clock, if it has one."""
    incident = alert.facts.incident
    if alert.type == AlertType.GOAL and incident and after.minute is not None:
        return after.minute - incident.minute <= MAX_ALERT_AGE_MINUTES
    if after.status == EventStatus.FINISHED:
        return False
    return before.status in IN_PLAY_STATUSES or is_kickoff(before, after)


def detect_alerts(
    change: EventChange, checkpoint: AlertCheckpoint | None, now: datetime
) -> Detection:
    """Return the alerts of a change that leaves its event in play or finishes it."""
    event = change.event
    after = Snapshot.from_columns(lambda name: getattr(event, name))
    if change.is_new:
        return Detection([], get_known_tally(after))
    before = Snapshot.from_columns(change.get_previous)
    sport = SPORTS[event.sport_id]
    handled, is_continuous = get_known_tally(before), False
    if checkpoint and before.status in IN_PLAY_STATUSES:
        handled = {Side.HOME: checkpoint.home_score, Side.AWAY: checkpoint.away_score}
        is_continuous = now - checkpoint.updated_at <= MAX_ALERT_AGE
    target = advance_tally(handled, before, after)

    alerts = [create_status_alert(event, AlertType.KICKOFF)] if is_kickoff(before, after) else []
    if sport.has_goals and not event.shootout_score and event.result_type != ResultType.AWARDED:
        goals = detect_goals(event.sport_id, handled, target, before, after, event.revision)
        alerts += [goal for goal in goals if is_continuous or is_goal_recent(goal, before, after)]
    if is_continuous or now <= event.start_at + MAX_DURATION_FACTOR * sport.usual_duration:
        alerts += detect_stoppage(event, before, after)
    return Detection(alerts, target)
