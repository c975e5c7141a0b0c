from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from sqlalchemy import select

from naklen.alerts.models import AlertRule
from naklen.core.clock import get_current_time
from naklen.sync.schemas import MAX_UPLOAD_LENGTH
from tests.accounts.factories import create_session_headers, create_user
from tests.sync.factories import create_favorite, create_preference, format_minute, post_sync


def list_alert_rules(services):
    with services.begin_transaction() as session:
        return session.execute(select(AlertRule.target_id, AlertRule.fulltime)).all()


def test_second_device_receives_the_uploaded_records(sync_records):
    sync_records(favorites=[create_favorite()], alertPreferences=[create_preference()])

    response = sync_records()

    assert response["favorites"] == [create_favorite()]
    assert response["alertPreferences"] == [create_preference()]


def test_response_describes_the_followed_teams_and_competitions(sync_records):
    favorites = [create_favorite(), create_favorite("super-lig", targetType="competition")]

    response = sync_records(favorites=favorites)

    assert [team["name"] for team in response["teams"]] == ["Galatasaray"]
    assert [item["id"] for item in response["competitions"]] == ["super-lig"]


def test_two_devices_that_star_one_team_give_one_record(sync_records):
    sync_records(favorites=[create_favorite(minute=1)])

    assert sync_records(favorites=[create_favorite(minute=2)])["favorites"] == [
        create_favorite(minute=2)
    ]


def test_cursor_limits_the_response_to_later_changes(sync_records):
    cursor = sync_records(favorites=[create_favorite()])["cursor"]
    sync_records(favorites=[create_favorite("besiktas")])

    response = sync_records(cursor=cursor)

    assert (response["isSnapshot"], response["favorites"]) == (False, [create_favorite("besiktas")])


def test_cursor_that_the_server_never_issued_gets_a_snapshot(sync_records):
    sync_records(favorites=[create_favorite()])

    response = sync_records(cursor=99)

    assert (response["isSnapshot"], response["favorites"]) == (True, [create_favorite()])


def test_device_whose_edit_loses_receives_the_winner(sync_records):
    tombstone = create_favorite(minute=5, deleted=True)
    cursor = sync_records(favorites=[tombstone])["cursor"]

    assert sync_records(cursor=cursor, favorites=[create_favorite(minute=1)])["favorites"] == [
        tombstone
    ]


def test_retried_upload_with_a_future_timestamp_does_not_restore_a_removed_favorite(sync_records):
    favorite = create_favorite(updatedAt=(get_current_time() + timedelta(days=1)).isoformat())
    sync_records(favorites=[favorite])
    sync_records(
        favorites=[create_favorite(updatedAt=get_current_time().isoformat(), deleted=True)]
    )

    (record,) = sync_records(favorites=[favorite])["favorites"]

    assert record["deleted"]


def test_settings_upload_keeps_the_fields_that_it_omits(sync_records):
    sync_records(
        settings=[{"theme": "dark", "defaultSportId": "tennis", "updatedAt": format_minute(1)}]
    )

    settings = sync_records(settings=[{"defaultSportId": None, "updatedAt": format_minute(2)}])[
        "settings"
    ]

    assert (settings["theme"], settings["defaultSportId"]) == ("dark", None)


def test_account_without_changed_settings_returns_none(sync_records):
    assert sync_records()["settings"] is None


def test_synced_preference_becomes_an_alert_rule(services, sync_records):
    sync_records(favorites=[create_favorite()])

    sync_records(alertPreferences=[create_preference(fulltime=False)])

    assert list_alert_rules(services) == [("galatasaray", False)]


def test_removed_favorite_loses_its_alert_rule(services, sync_records):
    sync_records(favorites=[create_favorite(), create_favorite("besiktas")])

    sync_records(favorites=[create_favorite(minute=1, deleted=True)])

    assert list_alert_rules(services) == [("besiktas", True)]


def test_merge_past_the_favorite_cap_keeps_every_record(sync_records):
    sync_records(favorites=[create_favorite(f"first-{index}") for index in range(50)])

    response = sync_records(favorites=[create_favorite(f"second-{index}") for index in range(50)])

    assert len(response["favorites"]) == 100


def test_concurrent_uploads_lose_no_record(sync_records):
    with ThreadPoolExecutor(8) as executor:
        list(
            executor.map(
                lambda index: sync_records(favorites=[create_favorite(f"t{index}")]), range(16)
            )
        )

    response = sync_records()

    assert (len(response["favorites"]), response["cursor"]) == (16, 16)


def test_user_cannot_read_another_users_records(client, services, sync_records, user):
    sync_records(favorites=[create_favorite()])
    other_headers = create_session_headers(services, create_user(services))

    assert post_sync(client, other_headers, userId=user.id)["favorites"] == []


def test_user_cannot_change_another_users_records(client, services, sync_records, user):
    sync_records(favorites=[create_favorite()])
    other_headers = create_session_headers(services, create_user(services))

    tombstone = create_favorite(minute=1, deleted=True, userId=user.id)
    post_sync(client, other_headers, favorites=[tombstone])

    assert sync_records()["favorites"] == [create_favorite()]


def test_upload_past_the_record_limit_gets_413_and_can_be_retried(
    client, headers, sync_records, monkeypatch
):
    favorites = [create_favorite("besiktas"), create_favorite()]
    with monkeypatch.context() as patch:
        patch.setattr("naklen.sync.service.MAX_RECORD_COUNT", 1)
        response = client.post("/sync", json={"favorites": favorites}, headers=headers)

    assert response.status_code == 413
    assert sync_records(favorites=favorites)["favorites"] == favorites


@pytest.mark.parametrize(
    ("body", "expected_field"),
    [
        ({"cursor": 10**30}, "cursor"),
        ({"favorites": [create_favorite("a\x00")]}, "favorites.0.targetId"),
        ({"favorites": [create_favorite(sortIndex=10**30)]}, "favorites.0.sortIndex"),
        ({"favorites": [create_favorite(updatedAt="2025-03-01T12:00")]}, "favorites.0.updatedAt"),
        (
            {"favorites": [create_favorite(updatedAt="0001-01-01T00:00:00+14:00")]},
            "favorites.0.updatedAt",
        ),
        ({"favorites": [create_favorite()] * (MAX_UPLOAD_LENGTH + 1)}, "favorites"),
        ({"alertPreferences": [create_preference(scope="default")]}, "alertPreferences.0"),
        ({"alertPreferences": [create_preference(targetId=None)]}, "alertPreferences.0"),
        ({"settings": [{"theme": "pink", "updatedAt": format_minute(0)}]}, "settings.0.theme"),
    ],
)
def test_invalid_upload_gets_422_that_names_the_field(client, headers, body, expected_field):
    response = client.post("/sync", json=body, headers=headers)

    assert response.status_code == 422
    assert response.json()["error"]["details"][0]["field"] == f"body.{expected_field}"
