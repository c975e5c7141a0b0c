"""Fans an event's alerts out, one transaction per batch, so a crash repeats at most one batch."""

from dataclasses import dataclass

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from naklen.alerts.devices import delete_devices_by_token
from naklen.alerts.enums import AlertType, Language
from naklen.alerts.facts import MAX_ALERT_AGE
from naklen.alerts.messages import AlertRenderer
from naklen.alerts.models import Alert
from naklen.alerts.recipients import Audience, fetch_recipients
from naklen.alerts.sender import Push, PushMessage, PushSender
from naklen.catalog.models import Channel, Team
from naklen.core.clock import get_current_time
from naklen.core.database import match_any
from naklen.core.services import Services
from naklen.events.models import Event
from naklen.events.queries import SELECT_SUMMARIES, load_summaries

BATCH_SIZE = 5000

IS_PENDING = Alert.completed_at.is_(None)


@dataclass(frozen=True)
class FanOut:
    audience: Audience
    messages: dict[Language, PushMessage]


def list_pending_event_ids(session: Session) -> list[str]:
    return list(session.scalars(select(Alert.event_id).where(IS_PENDING).distinct()))


def lock_next_alert(session: Session, event_id: str) -> Alert | None:
    """Lock the event's oldest pending alert. If another worker has it, that worker continues."""
    oldest_id = select(func.min(Alert.id)).where(Alert.event_id == event_id, IS_PENDING)
    query = select(Alert).where(Alert.id == oldest_id.scalar_subquery(), IS_PENDING)
    return session.scalar(query.with_for_update(skip_locked=True))


def load_channels(session: Session, event_id: str) -> dict[str, bool]:
    """Return the name of each channel that shows the event, and whether that is confirmed."""
    (event,) = load_summaries(session, SELECT_SUMMARIES.where(Event.id == event_id))
    return {
        session.get_one(Channel, broadcast.channel_id).name: broadcast.is_confirmed
        for broadcast in event.broadcasts
    }


def prepare_fan_out(session: Session, alert: Alert) -> FanOut:
    event = session.get_one(Event, alert.event_id)
    participants = session.scalars(select(Team).where(match_any(Team.id, event.participant_ids)))
    teams = {team.id: team for team in participants}
    channels = load_channels(session, event.id) if alert.type == AlertType.KICKOFF else {}
    messages = {
        language: AlertRenderer(event, teams, channels, language).render_message(alert)
        for language in Language
    }
    return FanOut(Audience(event.id, event.participant_ids, alert.type), messages)


def send_batch(
    session: Session, sender: PushSender, alert: Alert, fan_out: FanOut, batch_size: int
) -> None:
    batch = fetch_recipients(session, fan_out.audience, alert.subscriber_cursor, batch_size)
    pushes = [
        Push(fan_out.messages[group.language], group.platform, group.tokens)
        for group in batch.groups
    ]
    if pushes and (invalid_tokens := sender.send_pushes(pushes)):
        delete_devices_by_token(session, invalid_tokens)
    if batch.next_cursor is None:
        alert.completed_at = get_current_time()
    else:
        alert.subscriber_cursor = batch.next_cursor


def deliver_event_alerts(
    services: Services, sender: PushSender | None, event_id: str, batch_size: int = BATCH_SIZE
) -> None:
    """Send the event's pending alerts in order. Without a `sender` they are discarded."""
    fan_outs: dict[int, FanOut] = {}
    while True:
        with services.begin_transaction() as session:
            alert = lock_next_alert(session, event_id)
            if alert is None:
                return
            now = get_current_time()
            if sender is None or now - alert.occurred_at > MAX_ALERT_AGE:
                alert.completed_at = now
                continue
            if alert.id not in fan_outs:
                fan_outs[alert.id] = prepare_fan_out(session, alert)
            send_batch(session, sender, alert, fan_outs[alert.id], batch_size)
