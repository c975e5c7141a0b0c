from celery import Celery

from naklen.accounts.deletion import run_due_deletion_steps
from naklen.core.services import Services

DELETION_STEP_INTERVAL_SECONDS = 30


def register_tasks(celery: Celery, services: Services) -> None:
    @celery.task(name="accounts.run_deletion_steps", shared=False)
    def run_deletion_steps() -> None:
        run_due_deletion_steps(services)

    celery.add_periodic_task(
        DELETION_STEP_INTERVAL_SECONDS,
        run_deletion_steps.s(),
        expires=DELETION_STEP_INTERVAL_SECONDS,
    )
