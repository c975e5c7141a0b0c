"""The scheduled pull. The task takes its URL's index, because a URL may hold an API key."""

from celery import Celery

from naklen.broadcasts.listings.service import import_xmltv
from naklen.core.services import Services
from naklen.ingestion.sources import pull_source

XMLTV_INTERVAL_SECONDS = 60 * 60


def register_tasks(celery: Celery, services: Services) -> None:
    urls = services.settings.xmltv_urls

    @celery.task(name="listings.pull_xmltv", shared=False)
    def pull_xmltv(url_index: int) -> None:
        pull_source(services, urls[url_index], import_xmltv)

    for index in range(len(urls)):
        celery.add_periodic_task(
            XMLTV_INTERVAL_SECONDS,
            pull_xmltv.s(index),
            name=f"{pull_xmltv.name}:{index}",
            expires=XMLTV_INTERVAL_SECONDS,
        )
