"""Fixtures on a real PostgreSQL and Redis. Each run has its own database and Redis prefix."""

import os
from pathlib import Path
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import text

from dev.databases import drop_database, get_database_url, get_redis_url, prepare_database
from naklen.api import create_api
from naklen.catalog.loader import load_catalog
from naklen.core.services import create_services
from naklen.core.settings import Settings
from naklen.ingestion.feed import FeedDocument
from naklen.ingestion.service import ingest_feed
from naklen.models import metadata
from tests.factories import OPERATOR_TOKEN

CATALOG_TABLES = ("competitions", "channels", "rights_rules", "teams", "team_aliases")


@pytest.fixture(scope="session")
def database_url():
    """A migrated database, with a copy of the loaded catalog in the `snapshot` schema."""
    url = get_database_url(f"_test_{uuid4().hex[:8]}")
    prepare_database(url)
    services = create_services(
        Settings(database_url=url, redis_url=get_redis_url(), deployment_name=uuid4().hex)
    )
    with services.begin_transaction() as session:
        load_catalog(session)
        session.execute(text("CREATE SCHEMA snapshot"))
        for table in CATALOG_TABLES:
            session.execute(text(f"CREATE TABLE snapshot.{table} AS TABLE {table}"))
    services.engine.dispose()
    yield url
    drop_database(url)


@pytest.fixture
def settings(database_url):
    return Settings(
        database_url=database_url,
        redis_url=get_redis_url(),
        session_secret="test-session-secret-of-32-characters",
        operator_token=OPERATOR_TOKEN,
        deployment_name=f"naklen-test-{uuid4().hex}",
    )


@pytest.fixture
def services(settings):
    """Services on a database that holds only the catalog."""
    services = create_services(settings)
    with services.engine.begin() as connection:
        connection.execute(text(f"TRUNCATE {', '.join(metadata.tables)}"))
        for table in CATALOG_TABLES:
            connection.execute(text(f"INSERT INTO {table} TABLE snapshot.{table}"))
    yield services
    services.engine.dispose()
    for key in services.redis.scan_iter(f"*{settings.deployment_name}*"):
        services.redis.delete(key)


@pytest.fixture
def client(services):
    """An API client whose reads see every earlier write, without waiting for the cache."""
    app = create_api(services)
    with TestClient(app) as client:
        client.event_hooks["request"].append(lambda _request: app.state.response_cache.clear())
        yield client


@pytest.fixture
def ingest(services):
    """Ingest event records as one feed document and return the report."""

    def ingest_records(*records, source="provider", **document_fields):
        document = FeedDocument(source=source, events=list(records), **document_fields)
        with services.begin_transaction() as session:
            return ingest_feed(session, document)

    return ingest_records


@pytest.fixture
def command_environment(services, monkeypatch):
    """Point the `naklen` command at the test database."""
    monkeypatch.setenv("DATABASE_URL", services.settings.database_url)
    monkeypatch.setenv("REDIS_URL", services.settings.redis_url)
    monkeypatch.setenv("DEPLOYMENT_NAME", services.settings.deployment_name)


@pytest.fixture(scope="session")
def real_data_directory():
    return Path(os.environ["REAL_DATA_DIRECTORY"])
