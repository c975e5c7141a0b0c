import pytest

from naklen.catalog.loader import load_catalog
from tests.broadcasts.helpers import RULE_CHANNELS, get_channels
from tests.factories import get_only_event

CHANNEL = {
    "id": "yeni-spor",
    "name": "Yeni Spor",
    "shortName": "Yeni",
    "platform": "Yeni",
    "color": "#112233",
}
RULE_PATH = "/rights-rules/super-lig-bein"


@pytest.fixture
def reload_catalog(services):
    def run_loader():
        with services.begin_transaction() as session:
            load_catalog(session)

    return run_loader


def get_channel(operator_client, channel_id):
    channels = operator_client.get("/channels").json()["channels"]
    return next(channel for channel in channels if channel["id"] == channel_id)


def test_created_channel_is_listed_last(client, operator_client, reload_catalog):
    assert operator_client.post("/channels", json=CHANNEL).status_code == 201

    reload_catalog()

    assert client.get("/channels").json()["channels"][-1].items() >= CHANNEL.items()


@pytest.mark.parametrize("fields", [{"id": "trt-1"}, {"name": "trt spor"}, {"aliases": ["TRT1"]}])
def test_channel_with_a_used_id_or_name_is_409(operator_client, fields):
    assert operator_client.post("/channels", json=CHANNEL | fields).status_code == 409


def test_channel_edit_changes_only_its_fields_and_survives_load_catalog(
    operator_client, reload_catalog
):
    previous = get_channel(operator_client, "trt-1")
    changes = {"color": "#000000", "aliases": ["TRT Bir"]}

    operator_client.patch("/channels/trt-1", json=changes)
    reload_catalog()

    assert get_channel(operator_client, "trt-1") == previous | changes


@pytest.mark.parametrize("page_url", ["https://example.com/live", None])
def test_channels_page_becomes_the_events_link(client, operator_client, event_id, page_url):
    operator_client.patch("/channels/bein-sports", json={"pageUrl": page_url})

    assert get_only_event(client)["broadcasts"][0]["watchUrl"] == page_url


@pytest.mark.parametrize(
    "changes",
    [
        {"pageUrl": "http://example.com/"},
        {"name": None},
        {"name": "TRT\x001"},
        {"color": "red"},
        {"colour": "#000000"},
        {"displayOrder": 10**20},
    ],
)
def test_invalid_channel_edit_names_the_field_and_changes_nothing(operator_client, changes):
    previous = get_channel(operator_client, "trt-1")

    response = operator_client.patch("/channels/trt-1", json=changes)

    assert response.status_code == 422
    assert response.json()["error"]["details"][0]["field"].endswith(*changes)
    assert get_channel(operator_client, "trt-1") == previous


def test_rule_edit_survives_load_catalog(client, operator_client, event_id, reload_catalog):
    operator_client.patch(RULE_PATH, json={"channelId": "trt-1"})

    reload_catalog()

    assert get_channels(client) == {"trt-1": False}


def test_rule_removal_survives_load_catalog(client, operator_client, event_id, reload_catalog):
    operator_client.delete(RULE_PATH)

    reload_catalog()

    assert get_channels(client) == {}
    assert "super-lig-bein" not in operator_client.get("/rights-rules").text


@pytest.mark.parametrize(
    ("changes", "message"),
    [
        ({"endsOn": "2020-01-01"}, "endsOn 2020-01-01 is before startsOn"),
        ({"channelId": "absent"}, "channelId: is not in the catalog"),
        ({"competitionId": "absent"}, "competitionId: is not in the catalog"),
        ({"evidence": " "}, "evidence"),
    ],
)
def test_invalid_rule_edit_changes_nothing(client, operator_client, event_id, changes, message):
    response = operator_client.patch(RULE_PATH, json=changes)

    assert response.status_code == 422
    assert message in response.json()["error"]["message"]
    assert get_channels(client) == RULE_CHANNELS


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("POST", "/channels", CHANNEL),
        ("PATCH", "/channels/trt-1", {"color": "#000000"}),
        ("PATCH", RULE_PATH, {"channelId": "trt-1"}),
        ("DELETE", RULE_PATH, None),
    ],
)
def test_catalog_edit_is_announced(operator_client, subscribe_to_changes, method, path, body):
    read_changes = subscribe_to_changes()

    operator_client.request(method, path, json=body)

    assert read_changes() is not None
