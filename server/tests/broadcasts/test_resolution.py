import pytest

from naklen.broadcasts.models import BroadcastSource
from tests.broadcasts.helpers import RULE_CHANNELS, create_broadcasts, get_channels, store_listing
from tests.factories import create_record, get_only_event

OPERATOR, FEED, XMLTV = BroadcastSource.OPERATOR, BroadcastSource.FEED, BroadcastSource.XMLTV


@pytest.fixture
def cup_rule(operator_client):
    """TRT 1 has the Turkish Cup in January 2031, when the catalog has no rule."""
    rule = {
        "competitionId": "turkiye-kupasi",
        "channelId": "trt-1",
        "startsOn": "2031-01-01",
        "endsOn": "2031-01-31",
        "evidence": "Press release",
    }
    operator_client.post("/rights-rules", json=rule).raise_for_status()


def create_cup_record(start_at, **fields):
    return create_record(competition="turkiye-kupasi", season="2030/31", startAt=start_at, **fields)


@pytest.mark.parametrize(
    ("listings", "expected"),
    [
        ({}, RULE_CHANNELS),
        ({FEED: "trt-1"}, {"trt-1": True}),
        ({XMLTV: "trt-1"}, {"trt-1": True}),
        ({FEED: "trt-1", XMLTV: "trt-spor"}, {"trt-1": True, "trt-spor": True}),
        ({OPERATOR: "s-sport", FEED: "trt-1", XMLTV: "trt-spor"}, {"s-sport": True}),
    ],
)
def test_operator_outranks_listings_which_outrank_rules(
    client, services, event_id, listings, expected
):
    for source, channel_id in listings.items():
        store_listing(services, source, event_id, channel_id)

    assert get_channels(client) == expected


def test_channel_from_two_sources_is_listed_once(client, services, event_id):
    store_listing(services, XMLTV, event_id, "trt-1")
    store_listing(services, FEED, event_id, "trt-1", watch_url="https://example.com/derby")

    (broadcast,) = get_only_event(client)["broadcasts"]

    assert broadcast["watchUrl"] == "https://example.com/derby"


def test_confirmed_trt_spor_replaces_the_rules_trt_1(client, ingest, cup_rule):
    ingest(create_cup_record("2031-01-15T17:00:00Z", broadcasts=create_broadcasts("trt-spor")))

    assert get_channels(client, "2031-01-15") == {"trt-spor": True}


@pytest.mark.parametrize(
    ("start_at", "expected"),
    [
        ("2030-12-31T23:59:00+03:00", {}),
        ("2031-01-01T00:00:00+03:00", {"trt-1": False}),
        ("2031-01-31T23:59:00+03:00", {"trt-1": False}),
        ("2031-02-01T00:00:00+03:00", {}),
    ],
)
def test_rule_applies_within_its_dates_in_istanbul(client, ingest, cup_rule, start_at, expected):
    ingest(create_cup_record(start_at))

    assert get_channels(client, start_at[:10]) == expected


@pytest.mark.parametrize(
    ("channel_id", "watch_url", "expected"),
    [
        ("trt-1", "https://example.com/derby", "https://example.com/derby"),
        ("trt-1", None, "https://www.trt1.com.tr/"),
        ("eurosport-1", None, None),
    ],
)
def test_link_falls_back_to_the_channels_page(
    client, services, event_id, channel_id, watch_url, expected
):
    store_listing(services, FEED, event_id, channel_id, watch_url=watch_url)

    assert get_only_event(client)["broadcasts"][0]["watchUrl"] == expected


@pytest.mark.parametrize(("is_free_to_air", "expected"), [(None, True), (False, False)])
def test_free_to_air_falls_back_to_the_channels_flag(
    client, services, event_id, is_free_to_air, expected
):
    store_listing(services, FEED, event_id, "trt-1", is_free_to_air=is_free_to_air)

    assert get_only_event(client)["broadcasts"][0]["isFreeToAir"] is expected
