import json

import pytest
from typer.testing import CliRunner

from naklen.cli import app
from tests.factories import create_record, get_events, get_only_event
from tests.ingestion.builders import create_match

OPENFOOTBALL_OPTIONS = ["--competition", "super-lig", "--season", "2026/27", "--time-zone"]


@pytest.fixture
def run_import(command_environment, tmp_path):
    def run_command(command, content, *options):
        path = tmp_path / "input.json"
        path.write_bytes(content)
        return CliRunner().invoke(app, [command, str(path), *options])

    return run_command


def encode_feed(*records, encoding="utf-8"):
    return json.dumps({"source": "file", "events": records}, ensure_ascii=False).encode(encoding)


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16"])
def test_feed_file_imports_in_each_unicode_encoding(run_import, client, encoding):
    result = run_import("import-feed", encode_feed(create_record(), encoding=encoding))

    assert (result.exit_code, get_only_event(client)["awayTeamId"]) == (0, "fenerbahce")


def test_rejected_record_fails_the_command_and_keeps_the_others(run_import, client):
    result = run_import("import-feed", encode_feed(create_record(), create_record(status="over")))

    assert (result.exit_code, len(get_events(client))) == (1, 1)
    assert result.stdout == "1 created, 0 updated, 0 unchanged, 0 ignored, 1 rejected.\n"
    assert result.stderr.startswith("events[1].status:")


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (b"", "is empty"),
        (b"[]", "one JSON object"),
        (b'{"source": "file",', "line 1 column 19"),
        pytest.param(b"[" * 100_000, "not valid JSON", id="deep nesting"),
        (encode_feed(create_record(), encoding="cp1254"), "not encoded in UTF-8"),
        (b'{"matches": []}', "source: Field required"),
    ],
)
def test_unreadable_file_fails_with_its_cause(run_import, content, expected_message):
    result = run_import("import-feed", content)

    assert result.exit_code == 1
    assert expected_message in result.stderr


def test_openfootball_file_imports_in_the_given_time_zone(run_import, client):
    content = json.dumps({"matches": [create_match()]}).encode()

    run_import("import-openfootball", content, *OPENFOOTBALL_OPTIONS, "Europe/Berlin")

    assert get_only_event(client)["startAt"] == "2027-01-17T18:00:00Z"
