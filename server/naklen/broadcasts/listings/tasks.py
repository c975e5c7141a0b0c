from celery import Celery

from naklen.core.services import Services


def register_tasks(celery: Celery, services: Services) -> None:
    """Register this domain's tasks and their schedule."""
