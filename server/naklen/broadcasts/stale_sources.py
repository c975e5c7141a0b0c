"""Finds the configured pulls that have stopped updating."""

from datetime import timedelta

from sqlalchemy.orm import Session

from naklen.core.clock import get_current_time
from naklen.core.settings import Settings
from naklen.ingestion.models import SourceStatus
from naklen.ingestion.sources import get_source_name

MAX_FEED_DELAY = timedelta(minutes=15)
MAX_SCHEDULE_AGE = timedelta(hours=24)


def list_stale_sources(session: Session, settings: Settings) -> list[SourceStatus]:
    """A source that has never been pulled has no row, and is returned as an unsaved one."""
    max_feed_age = timedelta(seconds=settings.feed_interval_seconds) + MAX_FEED_DELAY
    schedule_urls = [
        *(source.url for source in settings.openfootball_sources),
        *settings.xmltv_urls,
    ]
    max_ages = dict.fromkeys(schedule_urls, MAX_SCHEDULE_AGE)
    max_ages |= dict.fromkeys(settings.feed_urls, max_feed_age)
    stale_sources = []
    for url, max_age in max_ages.items():
        name = get_source_name(url)
        status = session.get(SourceStatus, name) or SourceStatus(name=name)
        if status.last_success_at is None or get_current_time() - status.last_success_at > max_age:
            stale_sources.append(status)
    return stale_sources
