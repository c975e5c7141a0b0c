from datetime import timedelta

import pytest

from naklen.broadcasts.models import BroadcastSource
from naklen.core.clock import get_current_time
from tests.broadcasts.helpers import RULE_CHANNELS, create_broadcasts, get_channels, store_listing
from tests.factories import MATCH_DATE, create_record, get_only_event


@pytest.fixture
def path(event_id):
    return f"/events/{event_id}/broadcasts"


@pytest.fixture
def set_channels(operator_client, path):
    return lambda *ids: operator_client.put(path, json={"broadcasts": create_broadcasts(*ids)})


@pytest.fixture
def import_channels(ingest, services, event_id):
    """List the channels in a feed, and the first of them in an XMLTV guide too."""

    def import_listings(*channel_ids):
        ingest(create_record(broadcasts=create_broadcasts(*channel_ids)))
        store_listing(services, BroadcastSource.XMLTV, event_id, channel_ids[0])

    return import_listings


def test_set_channels_survive_later_imports(client, set_channels, import_channels):
    set_channels("trt-1", "trt-spor")

    import_channels("s-sport")

    assert get_channels(client) == {"trt-1": True, "trt-spor": True}


def test_no_broadcast_suppresses_the_rule_and_later_imports(client, set_channels, import_channels):
    set_channels()

    import_channels("s-sport")

    event = get_only_event(client)
    assert (event["hasNoBroadcast"], event["broadcasts"]) == (True, [])


def test_channel_replaces_no_broadcast(client, set_channels):
    set_channels()

    set_channels("trt-1")

    assert get_channels(client) == {"trt-1": True}


def test_removed_feed_channel_stays_removed(client, operator_client, path, import_channels):
    import_channels("trt-1", "trt-spor")
    operator_client.delete(f"{path}/trt-1")

    import_channels("trt-1", "trt-spor", "s-sport")

    assert get_channels(client) == {"trt-spor": True, "s-sport": True}


def test_removing_the_last_channel_does_not_record_no_broadcast(client, operator_client, path):
    operator_client.delete(f"{path}/bein-sports")

    event = get_only_event(client)
    assert (event["hasNoBroadcast"], event["broadcasts"]) == (False, [])


def test_operator_can_restore_a_removed_channel(client, operator_client, path, set_channels):
    set_channels("trt-1")
    operator_client.delete(f"{path}/trt-1").raise_for_status()

    set_channels("trt-1")

    assert get_channels(client) == {"trt-1": True}


def test_added_channel_keeps_the_confirmed_ones_and_their_links(
    client, operator_client, ingest, path
):
    ingest(create_record(broadcasts=[{"channelId": "trt-1", "watchUrl": "https://example.com/"}]))

    operator_client.post(path, json={"channelId": "eurosport-1"})

    links = {item["channelId"]: item["watchUrl"] for item in get_only_event(client)["broadcasts"]}
    assert links == {"trt-1": "https://example.com/", "eurosport-1": None}


def test_reset_discards_every_edit(client, operator_client, path, set_channels):
    operator_client.delete(f"{path}/bein-sports")
    set_channels()

    operator_client.delete(path)

    assert get_channels(client) == RULE_CHANNELS


def test_edit_is_announced_with_a_higher_revision(event_id, set_channels, subscribe_to_changes):
    read_changes = subscribe_to_changes()

    set_channels("trt-1")

    assert [(event.id, event.revision) for event in read_changes().events] == [(event_id, 2)]


def test_repeated_edit_keeps_the_revision(client, set_channels):
    set_channels("trt-1")
    set_channels("trt-1")

    assert get_only_event(client)["revision"] == 2


@pytest.mark.parametrize(
    ("broadcast", "message"),
    [
        ({"channelId": "trt-1", "watchUrl": "http://example.com/"}, "https://"),
        ({"channelId": "trt-1", "watchUrl": "javascript:alert(1)"}, "https://"),
        ({"channelId": "trt-1", "watchUrl": "https://user@example.com/"}, "no credentials"),
        ({"channelId": "trt-1", "url": "https://example.com/"}, "url: Extra inputs"),
        ({"channelId": "absent"}, "is not in the catalog (got 'absent')"),
        ({"channelId": "s-sport"}, "is listed twice"),
    ],
)
def test_invalid_broadcast_changes_nothing(client, operator_client, path, broadcast, message):
    response = operator_client.put(path, json={"broadcasts": [{"channelId": "s-sport"}, broadcast]})

    assert response.status_code == 422
    assert message in response.json()["error"]["message"]
    assert get_channels(client) == RULE_CHANNELS


def test_unknown_event_or_broadcast_is_404(operator_client, path):
    assert operator_client.delete("/events/absent/broadcasts").status_code == 404
    assert operator_client.delete(f"{path}/trt-1").status_code == 404


@pytest.mark.parametrize(
    ("query", "is_found"),
    [("", True), ("FENERBAHCE galata", True), ("süper lig", True), ("Beşiktaş", False)],
)
def test_event_is_found_by_folded_words(operator_client, event_id, query, is_found):
    events = operator_client.get("/events", params={"q": query, "date": MATCH_DATE}).json()[
        "events"
    ]

    assert [event["id"] for event in events] == ([event_id] if is_found else [])


def test_search_without_a_date_covers_the_next_7_days(operator_client, ingest):
    now = get_current_time()
    report = ingest(
        *(
            create_record(id=f"day{days}", round=f"{index + 1}", startAt=now + timedelta(days=days))
            for index, days in enumerate((-2, 5, 9))
        )
    )

    events = operator_client.get("/events").json()["events"]

    assert [event["id"] for event in events] == [report.event_ids["day5"]]
