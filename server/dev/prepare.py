"""Creates, migrates and fills the development database: `python -m dev.prepare`."""

import gc
import sys

import psycopg
import redis
from sqlalchemy import delete, exists, func, select
from sqlalchemy.orm import Session

from dev.databases import prepare_database
from dev.demo.documents import create_catch_up_document, create_full_document
from dev.demo.version import SOURCE_NAME, SOURCE_PREFIX
from dev.services import create_development_services
from naklen.catalog.loader import load_catalog
from naklen.core.clock import get_current_time
from naklen.events.models import Event
from naklen.ingestion.feed import FeedDocument
from naklen.ingestion.service import ingest_feed
from naklen.standings.models import FeedTable


def delete_outdated_demo(session: Session) -> None:
    """Delete every demo event and table if another version of the demo wrote any of the events."""
    is_demo = Event.source_name.startswith(SOURCE_PREFIX)
    if session.scalar(select(exists().where(is_demo, Event.source_name != SOURCE_NAME))):
        session.execute(delete(Event).where(is_demo))
        session.execute(delete(FeedTable))


def ingest_demo_feed(session: Session) -> None:
    delete_outdated_demo(session)
    previous_time = session.scalar(
        select(func.max(Event.source_updated_at)).where(Event.source_name == SOURCE_NAME)
    )
    now = get_current_time()
    document = (
        create_catch_up_document(now, previous_time) if previous_time else create_full_document(now)
    )
    report = ingest_feed(session, FeedDocument.model_validate(document))
    for error in report.errors:
        print(f"Demo feed: {error.field}: {error.message}", file=sys.stderr)


def main() -> None:
    services = create_development_services()
    try:
        services.redis.ping()
        prepare_database(services.settings.database_url)
    except redis.RedisError as error:
        sys.exit(f"Cannot use Redis. Start it, or set REDIS_URL to its address.\n{error}")
    except psycopg.Error as error:
        sys.exit(
            "Cannot use PostgreSQL. Start it, or set DATABASE_URL to its address, with a role"
            f" that may create databases.\n{error}"
        )
    with services.begin_transaction() as session:
        load_catalog(session)
        if services.is_demo:
            ingest_demo_feed(session)


if __name__ == "__main__":
    # The process is short and keeps what it allocates; collections would take a fifth of its time.
    gc.disable()
    main()
