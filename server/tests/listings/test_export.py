import io

import openpyxl
import pytest
import time_machine

from tests.factories import MATCH_DATE, OPERATOR_HEADERS, create_record, get_only_event
from tests.listings.helpers import (
    create_row,
    get_only_channels,
    get_outcomes,
    import_rows,
    save_workbook,
    upload_file,
)

TIME_CELL, MATCH_CELL, CHANNEL_CELL, EVENT_ID_CELL = "B2", "E2", "F2", "I2"


@pytest.fixture(autouse=True)
def fixed_clock():
    with time_machine.travel("2027-01-15T09:00:00Z"):
        yield


def export_sheet(client):
    content = client.get("/operator/listings/export", headers=OPERATOR_HEADERS).content
    return openpyxl.load_workbook(io.BytesIO(content)).active


def import_sheet(client, sheet):
    return upload_file(client, save_workbook(sheet.parent)).json()


def test_export_covers_seven_days(client, ingest):
    days = ("14", "15", "21", "22")
    ingest(*(create_record(id=day, round=day, startAt=f"2027-01-{day}") for day in days))
    assert [cell.value.day for cell in export_sheet(client)["A"][1:]] == [15, 21]


def test_unconfirmed_time_and_channel_are_blank(client, ingest):
    ingest(create_record(startAt=MATCH_DATE))
    sheet = export_sheet(client)
    assert (sheet[TIME_CELL].value, sheet[CHANNEL_CELL].value) == (None, None)


def test_unedited_export_changes_nothing(client, ingest):
    broadcasts = [
        {"channelId": "tv8-5", "watchUrl": "https://example.com/"},
        {"channelId": "s-sport-plus", "isFreeToAir": True},
        {"channelId": "trt-1"},
        {"channelId": "trt-spor"},
    ]
    event_ids = ingest(
        create_record(broadcasts=broadcasts, startAt=f"{MATCH_DATE}T16:00:30Z"),
        create_record(id="open", home="Göztepe", away="Konyaspor", startAt=MATCH_DATE),
        create_record(id="hidden", home="Beşiktaş", away="Samsunspor"),
    ).event_ids
    client.delete(
        f"/operator/events/{event_ids['derby']}/broadcasts/trt-1", headers=OPERATOR_HEADERS
    )
    hidden_row = create_row(match="Beşiktaş - Samsunspor", channel="Yayın Yok")
    import_rows(client, hidden_row, create_row(match="Kuzey - Güney"))
    report = import_sheet(client, export_sheet(client))
    assert (set(get_outcomes(report)), report["changedEventCount"]) == ({"bound"}, 0)


def test_filled_in_export_sets_the_time_and_the_channel(client, ingest):
    ingest(create_record(startAt=MATCH_DATE))
    sheet = export_sheet(client)
    sheet[TIME_CELL], sheet[CHANNEL_CELL] = "20.45", "TRT 1"
    import_sheet(client, sheet)
    assert get_only_event(client)["startAt"] == f"{MATCH_DATE}T17:45:00Z"
    assert get_only_channels(client) == ["trt-1"]


def test_edited_time_of_a_feed_event_goes_to_review(client, ingest):
    ingest(create_record())
    sheet = export_sheet(client)
    sheet[TIME_CELL], sheet[CHANNEL_CELL] = "13:00", "TRT 1"
    assert get_outcomes(import_sheet(client, sheet)) == ["review"]


def test_copied_row_with_other_teams_does_not_edit_the_original_event(client, ingest):
    ingest(create_record())
    sheet = export_sheet(client)
    sheet[MATCH_CELL], sheet[CHANNEL_CELL] = "Göztepe - Konyaspor", "TRT 1"
    assert get_outcomes(import_sheet(client, sheet)) == ["rejected"]


def test_unknown_event_id_is_rejected(client, ingest):
    ingest(create_record())
    sheet = export_sheet(client)
    sheet[EVENT_ID_CELL] = "missing"
    assert get_outcomes(import_sheet(client, sheet)) == ["rejected"]


def test_name_that_looks_like_a_formula_is_text(client, ingest):
    ingest(create_record(home="=SUM(A1)"))
    cell = export_sheet(client)[MATCH_CELL]
    assert (cell.data_type, cell.value) == ("s", "=SUM(A1) - Fenerbahçe")
