"""Scheduled pulls. A task takes its source's index, because a URL may hold an API key."""

from typing import IO

import structlog
from celery import Celery
from pydantic import HttpUrl
from sqlalchemy.orm import Session

from naklen.core.services import Services
from naklen.core.settings import OpenfootballSource
from naklen.ingestion.openfootball.options import ImportOptions
from naklen.ingestion.openfootball.service import import_openfootball
from naklen.ingestion.report import IngestionReport
from naklen.ingestion.service import import_feed
from naklen.ingestion.sources import get_source_name, pull_source

logger = structlog.get_logger()

OPENFOOTBALL_INTERVAL_SECONDS = 15 * 60


def register_tasks(celery: Celery, services: Services) -> None:
    settings = services.settings

    @celery.task(name="ingestion.pull_feed", shared=False)
    def pull_feed_task(source_index: int) -> None:
        pull_feed(services, settings.feed_urls[source_index])

    @celery.task(name="ingestion.pull_openfootball", shared=False)
    def pull_openfootball_task(source_index: int) -> None:
        pull_openfootball(services, settings.openfootball_sources[source_index])

    for task, source_count, interval in (
        (pull_feed_task, len(settings.feed_urls), settings.feed_interval_seconds),
        (pull_openfootball_task, len(settings.openfootball_sources), OPENFOOTBALL_INTERVAL_SECONDS),
    ):
        for index in range(source_count):
            # A pull that is still queued when the next one is due is dropped.
            celery.add_periodic_task(
                interval, task.s(index), name=f"{task.name}:{index}", expires=interval
            )


def pull_feed(services: Services, url: HttpUrl) -> None:
    pull_source(services, url, lambda session, file: log_errors(url, import_feed(session, file)))


def pull_openfootball(services: Services, source: OpenfootballSource) -> None:
    def import_file(session: Session, file: IO[bytes]) -> None:
        options = ImportOptions.model_validate(source)
        log_errors(source.url, import_openfootball(session, file, options))

    pull_source(services, source.url, import_file)


def log_errors(url: HttpUrl, report: IngestionReport) -> None:
    if report.errors:
        logger.warning(
            "pull_has_invalid_records",
            source=get_source_name(url),
            error_count=len(report.errors),
            first_error=str(report.errors[0]),
        )
