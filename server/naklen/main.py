"""Production entry point of the API: `uvicorn naklen.main:app`."""

from naklen.api import create_api
from naklen.core.logs import configure_logging
from naklen.core.services import create_services
from naklen.core.settings import Settings

configure_logging()
app = create_api(create_services(Settings()))
