"""Production entry point of the worker and of beat: `celery -A naklen.worker`."""

import sys

from naklen.core.errors import ConfigurationError
from naklen.core.logs import configure_logging
from naklen.core.services import create_services
from naklen.core.settings import load_settings
from naklen.jobs import create_worker

configure_logging()
try:
    app = create_worker(create_services(load_settings()))
except ConfigurationError as error:
    sys.exit(f"Error: {error}")
