"""Builds the HTTP API from its services."""

from fastapi import Depends, FastAPI

from naklen.accounts.router import router as accounts_router
from naklen.alerts.router import router as alerts_router
from naklen.broadcasts.listings.router import router as listings_router
from naklen.broadcasts.router import router as broadcasts_router
from naklen.catalog.router import router as catalog_router
from naklen.core.connection_limiter import ConnectionLimiter
from naklen.core.database import REQUEST_CONNECTION_COUNT
from naklen.core.error_handlers import ERROR_RESPONSES, add_error_handlers
from naklen.core.errors import ConfigurationError
from naklen.core.health import router as health_router
from naklen.core.rate_counter import RateCounter
from naklen.core.rate_limit import check_general_rate
from naklen.core.request_guard import RequestGuardMiddleware
from naklen.core.response_cache import ResponseCache
from naklen.core.services import Services
from naklen.events.router import router as events_router
from naklen.ingestion.router import router as ingestion_router
from naklen.live.lifespan import run_live_updates
from naklen.live.router import router as live_router
from naklen.media.router import operator_router as media_operator_router
from naklen.media.router import router as media_router
from naklen.search.router import router as search_router
from naklen.standings.router import router as standings_router
from naklen.sync.router import router as sync_router

# Routes are matched in order, so the most requested come first. Cached reads count only their
# misses, because the shared rate counter costs more than a hit does.
CACHED_ROUTERS = (events_router, live_router, catalog_router, standings_router, health_router)
RATE_LIMITED_ROUTERS = (search_router, media_router, accounts_router, sync_router, alerts_router)
OPERATOR_ROUTERS = (ingestion_router, broadcasts_router, listings_router, media_operator_router)


def create_routes() -> FastAPI:
    """Return the application without services, which suffices to generate its OpenAPI file."""
    app = FastAPI(
        title="Naklen",
        version="1.0.0",
        responses=ERROR_RESPONSES,
        lifespan=run_live_updates,
        generate_unique_id_function=lambda route: route.name,
    )
    add_error_handlers(app)
    for router in CACHED_ROUTERS:
        app.include_router(router)
    for router in RATE_LIMITED_ROUTERS:
        app.include_router(router, dependencies=[Depends(check_general_rate)])
    for router in OPERATOR_ROUTERS:
        app.include_router(router)
    return app


def create_api(services: Services) -> FastAPI:
    if services.settings.session_secret is None:
        raise ConfigurationError("SESSION_SECRET: must be a random value of 32 or more characters")
    app = create_routes()
    app.add_middleware(RequestGuardMiddleware, settings=services.settings)
    app.state.services = services
    app.state.rate_counter = RateCounter(services.redis, services.settings.deployment_name)
    app.state.connection_limiter = ConnectionLimiter(REQUEST_CONNECTION_COUNT)
    app.state.response_cache = ResponseCache(services)
    return app
