"""Development entry point of the API: `uvicorn dev.main:app`. Stand-ins answer under /dev."""

from dev import billing, identity, push_gateway
from dev.demo.router import create_demo_router
from dev.services import create_development_services
from naklen.api import create_api
from naklen.core.clock import get_current_time
from naklen.core.logs import configure_logging

configure_logging()
app = create_api(create_development_services())
demo_router = create_demo_router(get_current_time())
for router in (demo_router, billing.router, identity.router, push_gateway.router):
    app.include_router(router, prefix="/dev", include_in_schema=False)
