from celery import Celery
from celery.schedules import crontab
from sqlalchemy.exc import OperationalError

from naklen.broadcasts import daily_mail
from naklen.core.errors import UnavailableError
from naklen.core.mail import is_mail_configured
from naklen.core.services import Services

DAILY_MAIL_TASK = "broadcasts.send_daily_mail"
# In the task queue's time zone, which is Istanbul's.
DAILY_MAIL_HOUR = 8
DAILY_MAIL_EXPIRY_SECONDS = 12 * 60 * 60


def register_tasks(celery: Celery, services: Services) -> None:
    """Register this domain's tasks and their schedule."""

    @celery.task(
        name=DAILY_MAIL_TASK,
        shared=False,
        autoretry_for=(UnavailableError, OperationalError),
        default_retry_delay=10 * 60,
        max_retries=6,
    )
    def send_daily_mail() -> None:
        daily_mail.send_daily_mail(services)

    if is_mail_configured(services.settings) and services.settings.operator_email:
        celery.conf.beat_schedule[DAILY_MAIL_TASK] = {
            "task": DAILY_MAIL_TASK,
            "schedule": crontab(hour=DAILY_MAIL_HOUR, minute=0),
            "options": {"expires": DAILY_MAIL_EXPIRY_SECONDS},
        }
