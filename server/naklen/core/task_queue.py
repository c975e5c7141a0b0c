"""Celery's configuration, shared by the worker and by the processes that enqueue tasks."""

from celery import Celery

from naklen.core.clock import ISTANBUL
from naklen.core.settings import Settings


def create_task_queue(settings: Settings) -> Celery:
    celery = Celery("naklen", broker=settings.redis_url, set_as_current=False)
    celery.conf.update(
        broker_transport_options={
            "global_keyprefix": f"{settings.deployment_name}:",
            # With emulation, Celery 5.7 exits if Redis fails while a task is prefetched. No task
            # needs redelivery: each is periodic, or repeated from its state in PostgreSQL.
            "ack_emulation": False,
        },
        broker_connection_max_retries=None,
        task_ignore_result=True,
        timezone=ISTANBUL.key,
        worker_hijack_root_logger=False,
        worker_prefetch_multiplier=1,
    )
    return celery
