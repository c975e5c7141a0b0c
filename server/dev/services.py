"""Builds the development services: local defaults, with the stand-ins handed in."""

import os
from dataclasses import replace
from pathlib import Path

from sqlalchemy import make_url

from dev.databases import get_database_url, get_redis_url
from dev.identity import create_test_identity_providers
from dev.media_storage import FileSystemStorage
from naklen.core.services import Services, create_services
from naklen.core.settings import Settings

STATE_DIRECTORY = Path(__file__).parents[1] / ".state"
IS_DEMO = os.environ.get("DEMO_FEED") != "off"


def create_development_settings() -> Settings:
    stand_in_url = f"http://127.0.0.1:{os.environ.get('API_PORT', '8000')}/dev"
    database_url = get_database_url("_demo" if IS_DEMO else "")
    defaults = {
        "session_secret": "development-session-secret-of-32-characters",
        "operator_token": "development-operator-token",
        "push_gateway_url": f"{stand_in_url}/push-gateway",
        # Demo and imported data do not share a task queue or change signals.
        "deployment_name": make_url(database_url).database,
    }
    values: dict[str, object] = {
        name: value for name, value in defaults.items() if not os.environ.get(name.upper())
    }
    values |= {"database_url": database_url, "redis_url": get_redis_url()}
    if IS_DEMO:
        values["feed_urls"] = [f"{stand_in_url}/demo-feed"]
    return Settings(**values)  # type: ignore[arg-type]


def create_development_services() -> Services:
    return replace(
        create_services(create_development_settings()),
        media_storage=FileSystemStorage(STATE_DIRECTORY / "media"),
        identity_providers=create_test_identity_providers(),
        is_demo=IS_DEMO,
    )
