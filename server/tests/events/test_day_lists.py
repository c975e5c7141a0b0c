import pytest
import time_machine

from tests.factories import MATCH_DATE, create_record, create_scored_record, get_events

OTHER_MATCH = {"id": "other", "home": "Göztepe", "away": "Samsunspor"}


@pytest.mark.parametrize(("status", "expected_count"), [("live", 1), ("finished", 0)])
def test_match_from_yesterday_is_in_todays_list_only_while_live(
    client, ingest, status, expected_count
):
    with time_machine.travel("2027-01-12T00:20:00+03:00"):
        ingest(create_scored_record(status, 1, 0, startAt="2027-01-11T23:00:00+03:00"))

        assert len(get_events(client, "2027-01-12")) == expected_count
        assert len(get_events(client, "2027-01-11")) == 1


@pytest.mark.parametrize(
    ("time_zone", "expected_date", "other_date"),
    [
        ("Europe/Istanbul", "2027-01-12", "2027-01-11"),
        ("Europe/Berlin", "2027-01-11", "2027-01-12"),
    ],
)
def test_late_match_is_listed_on_its_date_in_the_requested_time_zone(
    client, ingest, time_zone, expected_date, other_date
):
    ingest(create_record(startAt="2027-01-11T21:30:00Z"))

    assert len(get_events(client, expected_date, timeZone=time_zone)) == 1
    assert get_events(client, other_date, timeZone=time_zone) == []


@pytest.mark.parametrize("time_zone", ["Pacific/Kiritimati", "Europe/Istanbul", "Etc/GMT+12"])
def test_unconfirmed_time_stays_on_its_date_in_every_time_zone(client, ingest, time_zone):
    ingest(create_record(startAt=MATCH_DATE))

    dates = ["2027-01-16", MATCH_DATE, "2027-01-18"]
    assert [len(get_events(client, date, timeZone=time_zone)) for date in dates] == [0, 1, 0]


def test_unconfirmed_time_sorts_last(client, ingest):
    ingest(create_record(startAt=MATCH_DATE), create_record(**OTHER_MATCH))

    assert [event["isStartTimeConfirmed"] for event in get_events(client)] == [True, False]


def test_sport_filter_excludes_other_sports(client, ingest):
    ingest(create_record(), create_record(id="basketball", competition="euroleague"))

    assert [event["sportId"] for event in get_events(client, sport="basketball")] == ["basketball"]


def test_list_holds_the_teams_competition_and_channel_of_its_events(client, ingest):
    ingest(create_record(broadcasts=[{"channelId": "trt-1"}]))

    body = client.get("/events", params={"date": MATCH_DATE}).json()

    assert {team["name"] for team in body["teams"]} == {"Galatasaray", "Fenerbahçe"}
    assert [competition["id"] for competition in body["competitions"]] == ["super-lig"]
    assert [channel["id"] for channel in body["channels"]] == ["trt-1"]


def test_empty_day_names_the_next_date_that_is_not_postponed(client, ingest):
    postponed = create_record(**OTHER_MATCH, status="postponed", startAt="2027-01-15T16:00:00Z")
    ingest(create_record(), postponed)

    body = client.get("/events", params={"date": "2027-01-10"}).json()

    assert body["nextDates"] == {"football": MATCH_DATE}


def test_broadcast_list_filters_by_channel(client, ingest):
    report = ingest(
        create_record(broadcasts=[{"channelId": "trt-1"}]), create_record(**OTHER_MATCH)
    )

    body = client.get("/broadcasts", params={"date": MATCH_DATE, "channel": "trt-1"}).json()

    assert [event["id"] for event in body["events"]] == [report.event_ids["derby"]]


def test_live_list_holds_only_events_in_play(client, ingest):
    with time_machine.travel(f"{MATCH_DATE}T16:50:00Z"):
        report = ingest(create_scored_record("halftime", 1, 0), create_record(**OTHER_MATCH))

        events = client.get("/events/live").json()["events"]

    assert [event["id"] for event in events] == [report.event_ids["derby"]]


def test_matching_etag_gives_304_until_the_list_changes(client, ingest):
    url = f"/events?date={MATCH_DATE}"
    headers = {"If-None-Match": client.get(url).headers["ETag"]}
    assert client.get(url, headers=headers).status_code == 304

    ingest(create_record())

    assert client.get(url, headers=headers).status_code == 200


@pytest.mark.parametrize(("accepted", "expected"), [("gzip, br", "gzip"), ("identity", None)])
def test_body_is_compressed_only_if_the_client_accepts_gzip(client, accepted, expected):
    response = client.get("/events/live", headers={"Accept-Encoding": accepted})

    assert response.headers.get("Content-Encoding") == expected
    assert response.json() == {"events": []}


@pytest.mark.parametrize("path", ["/events", "/broadcasts"])
@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("date", "2027-02-30"),
        ("date", "9999-12-31"),
        ("timeZone", "Mars/Olympus"),
        ("timeZone", "UTC\x00"),
    ],
)
def test_invalid_parameter_gives_422_with_its_field_and_value(client, path, field, value):
    response = client.get(path, params={field: value})

    (detail,) = response.json()["error"]["details"]
    assert response.status_code == 422
    assert detail["field"].endswith(field)
    assert detail["value"] == value


@pytest.mark.parametrize("time_zone", ["Asia/Calcutta", "Europe/Kiev", "Turkey", "CET"])
def test_legacy_time_zone_name_is_accepted(client, ingest, time_zone):
    ingest(create_record())

    body = client.get("/events", params={"date": "2027-01-10", "timeZone": time_zone}).json()

    assert body["nextDates"] == {"football": MATCH_DATE}
