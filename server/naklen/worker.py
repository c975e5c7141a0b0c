"""Production entry point of the worker and of beat: `celery -A naklen.worker`."""

from naklen.core.logs import configure_logging
from naklen.core.services import create_services
from naklen.core.settings import Settings
from naklen.jobs import create_worker

configure_logging()
app = create_worker(create_services(Settings()))
