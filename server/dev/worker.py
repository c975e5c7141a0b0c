"""Development entry point of the worker and of beat: `celery -A dev.worker`."""

from dev.services import create_development_services
from naklen.core.logs import configure_logging
from naklen.jobs import create_worker

configure_logging()
app = create_worker(create_development_services())
