"""Production entry point of the API: `uvicorn naklen.main:app`."""

import sys

import structlog
from uvicorn.config import STARTUP_FAILURE

from naklen.api import create_api
from naklen.core.errors import ConfigurationError
from naklen.core.logs import configure_logging
from naklen.core.services import create_services
from naklen.core.settings import load_settings

configure_logging()
try:
    app = create_api(create_services(load_settings()))
except ConfigurationError as error:
    structlog.get_logger().error("invalid_configuration", error=str(error))
    # On this status uvicorn stops instead of restarting the worker process.
    sys.exit(STARTUP_FAILURE)
