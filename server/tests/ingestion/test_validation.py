import pytest

from tests.factories import OPERATOR_HEADERS, create_record, get_only_event
from tests.ingestion.builders import create_incident, list_errors

OTHER_RECORD = create_record(id="other", home="Beşiktaş", away="Göztepe")
TIED_SHOOTOUT = {"status": "finished", "shootoutScore": {"home": 4, "away": 4}}


def post_feed(client, document, headers=OPERATOR_HEADERS):
    return client.post("/operator/feed", json=document, headers=headers)


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("startAt", "2027-02-30"),
        ("startAt", "2027-01-17T19:00:00"),
        ("startAt", "17.01.2027"),
        ("startAt", "20270117"),
        ("startAt", "9999-12-31T23:59:59-12:00"),
        ("updatedAt", 1800000000),
        ("competition", "no-such-league"),
        ("season", "26/27"),
        ("season", "2026/28"),
        ("status", "playing"),
        ("minute", -1),
        ("minute", 10**30),
        ("round", "17\x00"),
        ("away", "Galatasaray SK"),
    ],
)
def test_invalid_field_is_named_with_its_value_and_other_records_are_kept(ingest, name, value):
    report = ingest(OTHER_RECORD, create_record(**{name: value}))

    assert (report.created, list_errors(report)) == (1, [(f"events[1].{name}", str(value))])


@pytest.mark.parametrize(
    ("record", "expected_message"),
    [
        (None, "valid dictionary"),
        (create_record(away=None), "home and away, or a title"),
        (create_record(home="?"), "a letter or a digit"),
        (create_record(homeScore=1), "both homeScore and awayScore"),
        (create_record(**TIED_SHOOTOUT), "4-4"),
        (create_record(incidents=[create_incident("g", 1)] * 2), "distinct ids"),
        (create_record(incidents=[create_incident(id_, 1, points=9999) for id_ in "ab"]), "9999"),
        (create_record(broadcasts=[{"channelId": "trt-1", "watchUrl": "http://a.b"}]), "https"),
    ],
)
def test_inconsistent_record_is_rejected_with_its_reason(ingest, record, expected_message):
    report = ingest(record)

    assert report.rejected == 1
    assert expected_message in report.errors[0].message


def test_unknown_channel_is_reported_and_the_other_channels_are_kept(ingest, client):
    report = ingest(create_record(broadcasts=[{"channelId": "nope"}, {"channelId": "trt-1"}]))

    assert list_errors(report) == [("events[0].broadcasts.0.channelId", "nope")]
    assert [item["channelId"] for item in get_only_event(client)["broadcasts"]] == ["trt-1"]


def test_date_without_a_time_is_unconfirmed(ingest, client):
    ingest(create_record(startAt="2027-01-17"))

    assert get_only_event(client)["isStartTimeConfirmed"] is False


def test_posted_document_reports_event_ids_and_errors(client):
    response = post_feed(client, {"source": "provider", "events": [create_record(), 7]})

    report = response.json()
    assert report["eventIds"] == {"derby": get_only_event(client)["id"]}
    assert [(error["field"], error["value"]) for error in report["errors"]] == [("events[1]", "7")]


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer wrong"}])
def test_post_without_the_operator_token_is_unauthorized(client, headers):
    response = post_feed(client, {"source": "provider", "events": [create_record()]}, headers)

    assert response.status_code == 401


def test_posted_document_without_a_source_is_refused(client):
    response = post_feed(client, {"events": []})

    assert (response.status_code, response.json()["error"]["code"]) == (422, "invalid_input")


def test_invalid_table_is_reported_and_the_events_are_kept(ingest):
    table = {"competition": "nope", "season": "2026/27", "rows": []}

    report = ingest(create_record(), standings=[table])

    assert (report.created, list_errors(report)) == (1, [("standings[0].competition", "nope")])
