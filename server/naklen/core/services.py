"""The external resources that routes, tasks and commands use. Entry points build them."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass

from celery import Celery
from redis import Redis
from redis.backoff import NoBackoff
from redis.retry import Retry
from sqlalchemy import Engine
from sqlalchemy.orm import Session

from naklen.accounts.providers import IdentityProviders, create_identity_providers
from naklen.alerts.enqueueing import start_deliveries
from naklen.core.database import create_database_engine
from naklen.core.settings import Settings
from naklen.core.task_queue import create_task_queue
from naklen.live.changes import collect_changes, publish_changes
from naklen.media.storage import MediaStorage, create_media_storage

REDIS_TIMEOUT_SECONDS = 1


@dataclass(frozen=True)
class Services:
    settings: Settings
    engine: Engine
    redis: Redis
    task_queue: Celery
    media_storage: MediaStorage | None
    identity_providers: IdentityProviders
    is_demo: bool = False

    @contextmanager
    def begin_transaction(self) -> Iterator[Session]:
        """Yield a session, commit it, then announce the changes and alerts that it recorded."""
        with Session(self.engine, expire_on_commit=False) as session:
            with session.begin():
                yield session
                changes = collect_changes(session)
            start_deliveries(session, self.task_queue)
            if changes is not None:
                publish_changes(self.redis, self.settings.deployment_name, changes)


def create_services(settings: Settings) -> Services:
    return Services(
        settings=settings,
        engine=create_database_engine(settings.database_url),
        redis=Redis.from_url(
            settings.redis_url,
            socket_timeout=REDIS_TIMEOUT_SECONDS,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
            retry=Retry(NoBackoff(), retries=1),
        ),
        task_queue=create_task_queue(settings),
        media_storage=create_media_storage(settings),
        identity_providers=create_identity_providers(settings),
    )
