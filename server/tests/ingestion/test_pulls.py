import json
from dataclasses import replace
from functools import partial
from http.server import SimpleHTTPRequestHandler, ThreadingHTTPServer
from threading import Thread

import pytest
from pydantic import HttpUrl

from naklen.core.settings import OpenfootballSource
from naklen.ingestion import sources
from naklen.ingestion.models import SourceStatus
from naklen.ingestion.tasks import pull_feed
from naklen.jobs import create_worker
from tests.factories import create_record, get_events
from tests.ingestion.builders import create_match

FEED_DOCUMENT = json.dumps({"source": "provider", "events": [create_record()]})


@pytest.fixture
def source_path(tmp_path):
    return tmp_path / "source.json"


@pytest.fixture
def url(source_path):
    """The address at which a local server offers `source_path`, with an API key in its query."""
    handler = partial(SimpleHTTPRequestHandler, directory=source_path.parent)
    with ThreadingHTTPServer(("127.0.0.1", 0), handler) as server:
        Thread(target=server.serve_forever, args=[0.01]).start()
        yield HttpUrl(f"http://127.0.0.1:{server.server_port}/{source_path.name}?key=secret")
        server.shutdown()


def get_status(services, url):
    with services.begin_transaction() as session:
        return session.get(SourceStatus, sources.get_source_name(url))


def create_pull_schedule(services, **settings):
    celery = create_worker(
        replace(services, settings=services.settings.model_copy(update=settings))
    )
    celery.finalize()
    schedule = celery.conf.beat_schedule
    return celery, [entry for name, entry in schedule.items() if name.startswith("ingestion.")]


def run_scheduled_pulls(services, **settings):
    celery, entries = create_pull_schedule(services, **settings)
    for entry in entries:
        celery.tasks[entry["task"]](*entry["args"])


def test_scheduled_pull_ingests_a_feed(services, client, source_path, url):
    source_path.write_text(FEED_DOCUMENT)

    run_scheduled_pulls(services, feed_urls=[url])

    assert len(get_events(client)) == 1


def test_scheduled_pull_imports_an_openfootball_file(services, client, source_path, url):
    source_path.write_text(json.dumps({"matches": [create_match()]}))
    source = OpenfootballSource(url=url, competition="super-lig", season="2026/27", time_zone="UTC")

    run_scheduled_pulls(services, openfootball_sources=[source])

    assert len(get_events(client)) == 1


def test_queued_pull_expires_when_the_next_is_due(services, url):
    _, (entry,) = create_pull_schedule(services, feed_urls=[url], feed_interval_seconds=7)

    assert (entry["schedule"], entry["options"]["expires"]) == (7, 7)


def test_failed_pull_keeps_the_time_of_the_last_success(services, source_path, url):
    source_path.write_text(FEED_DOCUMENT)
    pull_feed(services, url)
    source_path.unlink()

    pull_feed(services, url)

    status = get_status(services, url)
    assert (status.last_error, status.last_success_at is not None) == ("HTTP 404", True)


def test_successful_pull_clears_the_error(services, source_path, url):
    pull_feed(services, url)
    source_path.write_text(FEED_DOCUMENT)

    pull_feed(services, url)

    assert get_status(services, url).last_error is None


@pytest.mark.parametrize(
    ("content", "expected_error"), [("<html>", "not valid JSON"), ("{}", "source: Field required")]
)
def test_invalid_response_is_recorded(services, source_path, url, content, expected_error):
    source_path.write_text(content)

    pull_feed(services, url)

    assert expected_error in get_status(services, url).last_error


@pytest.mark.parametrize(
    ("limit_name", "expected_error"),
    [
        ("MAX_DOWNLOAD_BYTES", "The response exceeds 0 bytes"),
        ("MAX_DOWNLOAD_SECONDS", "ReadTimeout"),
    ],
)
def test_download_past_a_limit_is_refused(
    services, source_path, url, monkeypatch, limit_name, expected_error
):
    monkeypatch.setattr(sources, limit_name, 0)
    source_path.write_text(FEED_DOCUMENT)

    pull_feed(services, url)

    assert get_status(services, url).last_error == expected_error


def test_source_is_skipped_while_its_previous_pull_runs(services, client, source_path, url):
    source_path.write_text(FEED_DOCUMENT)

    sources.pull_source(services, url, lambda _session, _file: pull_feed(services, url))

    assert get_events(client) == []


def test_source_name_omits_the_api_key(url):
    assert "secret" not in sources.get_source_name(url)
