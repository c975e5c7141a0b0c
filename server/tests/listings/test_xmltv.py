import gzip
from functools import partial
from http.server import HTTPServer, SimpleHTTPRequestHandler
from threading import Thread

import pytest
from pydantic import HttpUrl

from naklen.broadcasts.listings import xmltv_parser
from naklen.jobs import create_worker
from tests.factories import create_record, get_events
from tests.listings.helpers import (
    create_programme,
    create_row,
    create_xmltv,
    get_only_channels,
    get_outcomes,
    get_review_reasons,
    import_programmes,
    import_rows,
    upload_file,
)

GUIDE = create_xmltv(create_programme())
PATH = "/operator/xmltv"


@pytest.fixture(autouse=True)
def derby(ingest):
    ingest(create_record())


@pytest.mark.parametrize("content", [GUIDE, gzip.compress(GUIDE)], ids=["plain", "gzip"])
def test_live_programme_binds(client, content):
    upload_file(client, content, PATH)
    assert get_only_channels(client) == ["trt-spor"]


@pytest.mark.parametrize(
    "fields",
    [
        {"start": "20270117160000"},
        {"start": "202701171700 +0100"},
        {"channel": "TRT SPOR HD.tr"},
        {"title": "Süper Lig: Galatasaray - Fenerbahçe"},
        {"title": "Futbol", "children": "<sub-title>Galatasaray - Fenerbahçe</sub-title>"},
    ],
)
def test_programme_in_another_notation_binds(client, fields):
    import_programmes(client, create_programme(**fields))
    assert get_only_channels(client) == ["trt-spor"]


def test_channel_is_found_by_its_display_name(client):
    channel = '<channel id="17"><display-name>TRT 1</display-name></channel>'
    import_programmes(client, create_programme(channel="17"), channel)
    assert get_only_channels(client) == ["trt-1"]


@pytest.mark.parametrize(
    "fields",
    [
        {"children": "<previously-shown/>"},
        {"children": "<category>Basketbol</category>"},
        {"children": "<desc>Kadınlar Futbol Ligi</desc>"},
        {"title": "Galatasaray - Fenerbahçe (Tekrar)"},
        {"title": "Maç Önü: Galatasaray - Fenerbahçe"},
    ],
)
def test_other_programme_at_the_kickoff_does_not_bind(client, fields):
    import_programmes(client, create_programme(**fields))
    assert get_only_channels(client) == []


def test_replay_after_the_live_programme_is_skipped(client):
    replay = create_programme(start="20270118013000 +0300", channel="TRT 1")
    import_programmes(client, replay, create_programme())
    assert (get_only_channels(client), get_review_reasons(client)) == (["trt-spor"], [])


def test_only_programme_at_another_time_goes_to_review(client):
    import_programmes(client, create_programme(start="20270118190000 +0300"))
    assert get_review_reasons(client) == ["time_mismatch"]


def test_programme_creates_no_event(client):
    import_programmes(client, create_programme("Futbol: Kuzey - Güney"))
    assert len(get_events(client)) == 1


def test_unknown_channel_is_reported_only_if_it_shows_an_event(client):
    film = create_programme("Kedi - Fare", channel="Film TV")
    report = import_programmes(client, film, create_programme(channel="Uzak TV"))
    assert report["unknownChannels"] == ["Uzak TV"]


def test_invalid_start_is_rejected_and_blocks_no_other_programme(client):
    report = import_programmes(client, create_programme(start="yarın"), create_programme())
    assert get_outcomes(report) == ["rejected", "bound"]


def test_guide_keeps_the_channels_of_another_guide(client):
    import_programmes(client, create_programme())
    import_programmes(client, create_programme(channel="TRT 1"))
    assert set(get_only_channels(client)) == {"trt-spor", "trt-1"}


def test_updated_guide_removes_a_channel_that_dropped_the_match(client):
    import_programmes(client, create_programme())
    import_programmes(client, create_programme("Belgesel"))
    assert get_only_channels(client) == []


def test_second_import_changes_nothing(client):
    upload_file(client, GUIDE, PATH)
    assert upload_file(client, GUIDE, PATH).json()["changedEventCount"] == 0


def test_sheet_survives_a_later_guide(client):
    import_rows(client, create_row())
    upload_file(client, GUIDE, PATH)
    assert get_only_channels(client) == ["bein-sports-1"]


@pytest.mark.parametrize(
    ("content", "message"),
    [
        (b'<!DOCTYPE tv [<!ENTITY a "b">]><tv>&a;</tv>', "declares an XML entity"),
        (GUIDE[:-3], "not well-formed XML"),
        (b"", "not well-formed XML"),
        (b"<html/>", "XMLTV requires <tv>"),
        (gzip.compress(GUIDE)[:-9], "gzip file is damaged"),
    ],
    ids=["entity", "truncated", "empty", "html", "truncated-gzip"],
)
def test_unreadable_guide_is_refused_and_changes_nothing(client, content, message):
    assert message in upload_file(client, content, PATH).json()["error"]["message"]
    assert get_only_channels(client) == []


def test_decompression_bomb_is_refused(client):
    member = gzip.compress(b" " * xmltv_parser.CHUNK_BYTES)
    bomb = gzip.compress(b"<tv>") + member * 1000
    assert upload_file(client, bomb, PATH).status_code == 413


def test_deeply_nested_element_is_refused(client):
    assert upload_file(client, b"<tv>" + b"<a>" * 100_000, PATH).status_code == 413


@pytest.fixture
def guide_url(tmp_path):
    (tmp_path / "guide.xml.gz").write_bytes(gzip.compress(GUIDE))
    with HTTPServer(
        ("127.0.0.1", 0), partial(SimpleHTTPRequestHandler, directory=tmp_path)
    ) as server:
        Thread(target=server.serve_forever, daemon=True).start()
        yield HttpUrl(f"http://127.0.0.1:{server.server_port}/guide.xml.gz")
        server.shutdown()


def test_scheduled_pull_imports_the_guide(client, services, guide_url):
    services.settings.xmltv_urls = [guide_url]
    worker = create_worker(services)
    entry = worker.conf.beat_schedule["listings.pull_xmltv:0"]
    worker.tasks[entry["task"]](*entry["args"])
    assert get_only_channels(client) == ["trt-spor"]
