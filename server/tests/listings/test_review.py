import pytest

from tests.factories import MATCH_DATE, OPERATOR_HEADERS, create_record, get_events, get_only_event
from tests.listings.helpers import (
    create_programme,
    create_row,
    get_only_channels,
    get_outcomes,
    get_review_items,
    import_programmes,
    import_rows,
)

MOVED_ROW = create_row(time="21:45")


@pytest.fixture(autouse=True)
def derby(ingest):
    ingest(create_record())


def post_resolution(client, item_id, **resolution):
    path = f"/operator/review-items/{item_id}/resolution"
    return client.post(path, json=resolution, headers=OPERATOR_HEADERS)


def resolve_row(client, row, **resolution):
    (line,) = import_rows(client, row)["lines"]
    return post_resolution(client, line["reviewItemId"], **resolution)


def test_item_shows_its_candidate(client):
    import_rows(client, MOVED_ROW)
    (item,) = get_review_items(client)
    assert item["candidate"]["name"] == "Galatasaray - Fenerbahçe"


@pytest.mark.parametrize(("move_kickoff", "expected"), [(True, "18:45"), (False, "16:00")])
def test_binding_stores_the_channel_and_moves_the_kickoff_on_request(
    client, move_kickoff, expected
):
    resolve_row(client, MOVED_ROW, action="bind", moveKickoff=move_kickoff)
    assert get_only_event(client)["startAt"] == f"{MATCH_DATE}T{expected}:00Z"
    assert get_only_channels(client) == ["bein-sports-1"]


def test_saved_alias_binds_a_later_row(client, ingest):
    title = "Galatasaray - Sarı Kanaryalar"
    resolve_row(client, create_row(match=title), action="bind", saveAliases=True)
    ingest(create_record(id="cup", round="final", startAt="2027-05-20T16:00:00Z"))
    report = import_rows(client, create_row(match=title, date="20.05.2027"))
    assert get_outcomes(report) == ["bound"]


def test_name_of_another_team_is_not_saved_as_an_alias(client):
    row = create_row(match="Galatasaray - Beşiktaş")
    response = resolve_row(client, row, action="bind", saveAliases=True)
    assert "already names besiktas" in response.json()["error"]["message"]
    assert get_only_channels(client) == []


def test_create_adds_a_schedule_only_event(client):
    resolve_row(client, MOVED_ROW, action="create")
    assert [event["isScheduleOnly"] for event in get_events(client)] == [False, True]


@pytest.mark.parametrize(
    ("action", "expected"), [("bind", "bound"), ("create", "bound"), ("dismiss", "skipped")]
)
def test_later_import_follows_the_resolution(client, action, expected):
    resolve_row(client, MOVED_ROW, action=action)
    report = import_rows(client, MOVED_ROW)
    assert (get_outcomes(report), report["changedEventCount"]) == ([expected], 0)
    assert get_review_items(client) == []


def test_item_disappears_when_its_row_binds(client, ingest):
    import_rows(client, MOVED_ROW)
    ingest(create_record(startAt=f"{MATCH_DATE}T18:45:00Z"))
    import_rows(client, MOVED_ROW)
    assert get_review_items(client) == []


def test_bound_programme_adds_to_the_channels_of_the_guide(client):
    early = create_programme(start="20270117180000 +0300", channel="TRT 1")
    line, _ = import_programmes(client, early, create_programme())["lines"]
    post_resolution(client, line["reviewItemId"], action="bind")
    assert set(get_only_channels(client)) == {"trt-1", "trt-spor"}


def test_item_cannot_be_resolved_twice(client):
    item_id = resolve_row(client, MOVED_ROW, action="create").json()["id"]
    assert post_resolution(client, item_id, action="create").status_code == 422


def test_unknown_item_is_not_found(client):
    assert post_resolution(client, "missing", action="dismiss").status_code == 404


def test_unknown_event_is_not_found(client):
    assert resolve_row(client, MOVED_ROW, action="bind", eventId="missing").status_code == 404
