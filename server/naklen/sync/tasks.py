from celery import Celery
from celery.schedules import crontab

from naklen.core.services import Services
from naklen.sync.purge import purge_expired_records


def register_tasks(celery: Celery, services: Services) -> None:
    @celery.task(name="sync.purge_records", shared=False)
    def purge_records() -> None:
        purge_expired_records(services)

    celery.add_periodic_task(crontab(hour=5, minute=0), purge_records.s(), expires=3600)
