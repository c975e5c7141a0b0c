import io
from datetime import date, time
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from naklen.broadcasts.listings import tables
from tests.factories import MATCH_DATE, create_record, get_events, get_only_event
from tests.listings.helpers import (
    create_csv,
    create_row,
    create_xlsx,
    get_only_channels,
    get_outcomes,
    get_review_items,
    import_rows,
    upload_file,
)

TURKISH_CSV = (
    "Haftalık yayın listesi;;;\r\n;;;\r\nTARİH;SAAT;MAÇ;KANAL\r\n\r\n"
    "17.01.2027;19.00;Galatasaray - Fenerbahçe;TV8,5\r\n;;;\r\n"
)
ENGLISH_CSV = 'Channel,Match,Date,Time\n"TV8,5",Galatasaray - Fenerbahçe,2027-01-17,7:00 PM\n'
HEADER = ["Tarih", "Saat", "Maç", "Kanal"]


@pytest.fixture(autouse=True)
def derby(ingest):
    ingest(create_record())


def replace_part(workbook, name, content):
    output = io.BytesIO()
    with ZipFile(io.BytesIO(workbook)) as source, ZipFile(output, "w", ZIP_DEFLATED) as target:
        for part in source.namelist():
            target.writestr(part, content if part == name else source.read(part))
    return output.getvalue()


@pytest.mark.parametrize(
    "content",
    [
        TURKISH_CSV.encode("cp1254"),
        TURKISH_CSV.encode("utf-8-sig"),
        TURKISH_CSV.replace(";", "\t").encode("utf-16"),
        ENGLISH_CSV.encode(),
        create_xlsx(["Başlık"], [], HEADER, [date(2027, 1, 17), time(19), "GS - FB", "TV8,5"]),
    ],
    ids=["windows-1254", "utf-8-bom", "utf-16-tabs", "english-commas", "xlsx"],
)
def test_file_as_excel_saves_it_binds(client, content):
    upload_file(client, content)
    assert get_only_channels(client) == ["tv8-5"]


def test_line_number_counts_title_and_blank_rows(client):
    assert upload_file(client, TURKISH_CSV.encode()).json()["lines"][0]["line"] == 5


def test_unknown_channel_is_reported_and_the_others_are_kept(client):
    report = import_rows(client, create_row(channel="S Sport+, Uzak TV / Bein Sport 2 HD"))
    assert report["unknownChannels"] == ["Uzak TV"]
    assert set(get_only_channels(client)) == {"s-sport-plus", "bein-sports-2"}


def test_row_with_only_unknown_channels_keeps_the_earlier_ones(client):
    import_rows(client, create_row())
    assert get_outcomes(import_rows(client, create_row(channel="Uzak TV"))) == ["rejected"]
    assert get_only_channels(client) == ["bein-sports-1"]


def test_link_and_free_flag_are_stored(client):
    import_rows(client, create_row(link="https://example.com/derbi", free="Evet"))
    (broadcast,) = get_only_event(client)["broadcasts"]
    assert (broadcast["watchUrl"], broadcast["isFreeToAir"]) == ("https://example.com/derbi", True)


def test_rows_of_one_event_are_joined(client):
    import_rows(client, create_row(), create_row(channel="TRT 1"))
    assert set(get_only_channels(client)) == {"bein-sports-1", "trt-1"}


@pytest.mark.parametrize("first_channel", ["TRT 1", "Yayın Yok"])
def test_corrected_sheet_replaces_the_earlier_entry(client, first_channel):
    import_rows(client, create_row(channel=first_channel))
    import_rows(client, create_row())
    assert get_only_channels(client) == ["bein-sports-1"]


def test_no_broadcast_suppresses_the_rights_rule(client):
    import_rows(client, create_row(channel="YAYIN YOK"))
    event = get_only_event(client)
    assert (event["hasNoBroadcast"], event["broadcasts"]) == (True, [])


def test_sheet_survives_a_later_feed(client, ingest):
    import_rows(client, create_row())
    ingest(create_record(broadcasts=[{"channelId": "trt-1"}]))
    assert get_only_channels(client) == ["bein-sports-1"]


def test_changed_channel_increments_the_revision(client):
    revision = get_only_event(client)["revision"]
    import_rows(client, create_row())
    assert get_only_event(client)["revision"] == revision + 1


MIXED_ROWS = (create_row(), create_row(time="13:00"), create_row(match="Kuzey - Güney"))


def test_second_import_changes_nothing(client):
    import_rows(client, *MIXED_ROWS)
    state = (get_events(client), get_review_items(client))
    assert import_rows(client, *MIXED_ROWS)["changedEventCount"] == 0
    assert (get_events(client), get_review_items(client)) == state


def test_dry_run_reports_and_stores_nothing(client):
    events = get_events(client)
    report = import_rows(client, *MIXED_ROWS, dryRun=True)
    assert get_outcomes(report) == ["bound", "review", "created"]
    assert (get_events(client), get_review_items(client)) == (events, [])


@pytest.mark.parametrize(
    ("cells", "message"),
    [
        ({"link": "http://example.com/"}, "Link: must be an https:// URL"),
        ({"link": "javascript:alert(1)"}, "Link: must be an https:// URL"),
        ({"date": "31.02.2027"}, "Tarih: must be a date such as 17.01.2027 (got '31.02.2027')"),
        ({"date": "01.01.9999"}, "Tarih: must be between"),
        ({"time": ""}, "Saat: is required"),
        ({"match": "Galatasaray\x00 - Fenerbahçe"}, "Maç: must not contain a control character"),
        ({"match": "a" * 501}, "Maç: must have at most 500 characters"),
        ({"free": "belki"}, "Şifresiz: must be Evet"),
        ({"free": "Evet;fazla"}, "more cells than the header"),
    ],
)
def test_invalid_row_is_rejected_and_blocks_no_other(client, cells, message):
    report = import_rows(client, create_row(**cells), create_row(channel="TRT 1"))
    assert message in report["lines"][0]["reason"]
    assert get_only_channels(client) == ["trt-1"]


WORKBOOK = create_xlsx(HEADER, [MATCH_DATE, "19:00", "GS - FB", "TRT 1"])
SHEET_PART = "xl/worksheets/sheet1.xml"
ENTITY_XML = '<!DOCTYPE a [<!ENTITY b "c">]><worksheet>&b;</worksheet>'


@pytest.mark.parametrize(
    ("content", "message"),
    [
        (b"", "has the headers Tarih, Saat, Maç and Kanal"),
        (b"Tarih;Saat;Kanal\n", "has the headers Tarih, Saat, Maç and Kanal"),
        (b"Date;Time;Match;Channel;Channel\n", "has a column twice"),
        (create_csv(create_row(match='"Galatasaray'), create_row()), "unclosed quotation mark"),
        (tables.XLS_SIGNATURE, "save it as XLSX or CSV"),
        (WORKBOOK[:500], "not a readable XLSX workbook"),
        (replace_part(WORKBOOK, SHEET_PART, ENTITY_XML), "declares an XML entity"),
    ],
    ids=["empty", "missing-header", "repeated-header", "quote", "xls", "truncated", "entity"],
)
def test_unreadable_file_is_refused(client, content, message):
    response = upload_file(client, content)
    assert response.status_code == 422
    assert message in response.json()["error"]["message"]


def test_decompression_bomb_is_refused(client):
    bomb = replace_part(WORKBOOK, SHEET_PART, b" " * tables.MAX_UNCOMPRESSED_BYTES)
    assert upload_file(client, bomb).status_code == 413


def test_oversized_upload_is_refused(client):
    assert upload_file(client, b" " * (tables.MAX_FILE_BYTES + 1)).status_code == 413


def test_too_many_rows_are_refused(client):
    content = create_csv(create_row()) + b"\nx" * tables.MAX_ROW_COUNT
    assert upload_file(client, content).status_code == 413
    assert get_only_channels(client) == []


def test_wrong_token_is_refused(client):
    response = client.post(
        "/operator/listings",
        files={"file": ("week.csv", create_csv(create_row()))},
        headers={"Authorization": "Bearer wrong"},
    )
    assert response.status_code == 401
    assert get_only_channels(client) == []
