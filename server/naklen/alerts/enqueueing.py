"""Starts the delivery of new alerts at once. If that fails, the sweep finds them."""

from collections.abc import Collection
from threading import Thread

import structlog
from kombu.exceptions import OperationalError
from redis import RedisError
from sqlalchemy.orm import Session

from naklen.core.database import run_after_commit
from naklen.core.settings import Settings
from naklen.core.task_queue import create_task_queue

logger = structlog.get_logger()

DELIVER_TASK_NAME = "alerts.deliver"
FAIL_FAST_OPTIONS = {"max_retries": 0, "socket_timeout": 1, "socket_connect_timeout": 1}


def enqueue_deliveries(settings: Settings, event_ids: Collection[str]) -> None:
    try:
        with (
            create_task_queue(settings) as celery,
            celery.connection_for_write(transport_options=FAIL_FAST_OPTIONS) as connection,
        ):
            for event_id in event_ids:
                celery.send_task(DELIVER_TASK_NAME, (event_id,), connection=connection, retry=False)
    except (OperationalError, RedisError) as error:
        logger.warning("alerts_not_enqueued", error_type=type(error).__name__)


def enqueue_after_commit(session: Session, event_ids: Collection[str]) -> None:
    """Enqueue on a thread, so an unresponsive Redis does not delay ingestion."""
    if event_ids:
        thread = Thread(target=enqueue_deliveries, args=(session.info["settings"], event_ids))
        run_after_commit(session, thread.start)
