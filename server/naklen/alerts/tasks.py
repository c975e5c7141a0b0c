import httpx
import structlog
from celery import Celery
from celery.schedules import crontab

from naklen.alerts.delivery import deliver_event_alerts, list_pending_event_ids
from naklen.alerts.enqueueing import DELIVER_TASK_NAME
from naklen.alerts.outbox import purge_outbox
from naklen.alerts.sender import GATEWAY_TIMEOUT, GatewayError, GatewaySender, PushSender
from naklen.core.services import Services
from naklen.core.settings import Settings

logger = structlog.get_logger()

SWEEP_TASK_NAME = "alerts.sweep"
SWEEP_INTERVAL_SECONDS = 5


def create_sender(settings: Settings) -> PushSender | None:
    if settings.push_gateway_url is None:
        return None
    client = httpx.Client(base_url=str(settings.push_gateway_url), timeout=GATEWAY_TIMEOUT)
    return GatewaySender(client, settings.ios_bundle_id)


def register_tasks(celery: Celery, services: Services) -> None:
    """Register this domain's tasks and their schedule."""
    sender = create_sender(services.settings)

    @celery.task(name=DELIVER_TASK_NAME, shared=False)
    def deliver_alerts(event_id: str) -> None:
        try:
            deliver_event_alerts(services, sender, event_id)
        except GatewayError as error:
            logger.warning("alert_delivery_deferred", event_id=event_id, reason=str(error))

    @celery.task(name=SWEEP_TASK_NAME, shared=False)
    def sweep_alerts() -> None:
        """Resume what a crash, a gateway failure or a lost task left pending."""
        with services.begin_transaction() as session:
            event_ids = list_pending_event_ids(session)
        for event_id in event_ids:
            deliver_alerts.apply_async((event_id,), expires=SWEEP_INTERVAL_SECONDS)

    @celery.task(name="alerts.purge", shared=False)
    def purge_alerts() -> None:
        with services.begin_transaction() as session:
            purge_outbox(session)

    celery.add_periodic_task(
        SWEEP_INTERVAL_SECONDS,
        sweep_alerts.s(),
        name=SWEEP_TASK_NAME,
        expires=SWEEP_INTERVAL_SECONDS,
    )
    celery.add_periodic_task(crontab(hour=4, minute=20), purge_alerts.s(), name="alerts.purge")
