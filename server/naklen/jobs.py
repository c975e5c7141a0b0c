"""Builds the Celery application from its services."""

from celery import Celery
from celery.signals import worker_process_init

from naklen.accounts import tasks as accounts_tasks
from naklen.alerts import tasks as alerts_tasks
from naklen.broadcasts import tasks as broadcasts_tasks
from naklen.broadcasts.listings import tasks as listings_tasks
from naklen.core.services import Services
from naklen.core.task_queue import create_task_queue
from naklen.ingestion import tasks as ingestion_tasks
from naklen.sync import tasks as sync_tasks


def create_worker(services: Services) -> Celery:
    celery = create_task_queue(services.settings)
    for tasks in (
        accounts_tasks,
        alerts_tasks,
        broadcasts_tasks,
        ingestion_tasks,
        listings_tasks,
        sync_tasks,
    ):
        tasks.register_tasks(celery, services)
    # A forked process must not reuse its parent's database connections.
    worker_process_init.connect(lambda **_: services.engine.dispose(close=False), weak=False)
    return celery
