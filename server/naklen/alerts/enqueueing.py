"""Starts the delivery of new alerts after the commit. If that fails, the sweep finds them."""

from collections.abc import Collection
from threading import Thread

import structlog
from celery import Celery
from kombu.exceptions import OperationalError
from redis import RedisError
from sqlalchemy.orm import Session

logger = structlog.get_logger()

DELIVER_TASK_NAME = "alerts.deliver"
ALERTED_EVENT_IDS = "alerted_event_ids"
FAIL_FAST_OPTIONS = {"max_retries": 0, "socket_timeout": 1, "socket_connect_timeout": 1}


def record_new_alerts(session: Session, event_ids: Collection[str]) -> None:
    session.info.setdefault(ALERTED_EVENT_IDS, set()).update(event_ids)


def start_deliveries(session: Session, task_queue: Celery) -> None:
    """Enqueue the recorded events on a thread, so an unresponsive Redis delays no ingestion."""
    if event_ids := session.info.pop(ALERTED_EVENT_IDS, None):
        Thread(target=enqueue_deliveries, args=(task_queue, event_ids)).start()


def enqueue_deliveries(task_queue: Celery, event_ids: Collection[str]) -> None:
    try:
        with task_queue.connection_for_write(transport_options=FAIL_FAST_OPTIONS) as connection:
            for event_id in event_ids:
                task_queue.send_task(
                    DELIVER_TASK_NAME, (event_id,), connection=connection, retry=False
                )
    except (OperationalError, RedisError) as error:
        logger.warning("alerts_not_enqueued", error_type=type(error).__name__)
