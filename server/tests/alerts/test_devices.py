from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest
from sqlalchemy import delete

from naklen.accounts.models import User
from naklen.alerts.router import REGISTRATION_RATE
from naklen.alerts.rules import replace_user_rules
from tests.alerts.factories import (
    HOME_TEAM_ID,
    SECRET,
    count_rows,
    create_live_record,
    register_device,
    sign_in_user,
)

INSTALL_ID = str(uuid4())
OTHER_SECRET_HEADER = {"X-Install-Secret": "another-secret-of-32-characters-or-more"}
TABLE_NAMES = ("devices", "alert_subscribers", "alert_rules")


@pytest.fixture
def score_goal(ingest, deliver_alerts, sender, event_id):
    """Score a goal and return the tokens that receive it."""

    def list_notified_tokens():
        ingest(create_live_record(1, 0))
        deliver_alerts()
        return [token for push in sender.pushes for token in push.tokens]

    return list_notified_tokens


def count_records(services):
    return [count_rows(services, name) for name in TABLE_NAMES]


def test_second_registration_replaces_the_token(client, score_goal):
    register_device(client, installId=INSTALL_ID)
    register_device(client, installId=INSTALL_ID, pushToken="rotated")

    assert score_goal() == ["rotated"]


def test_second_registration_replaces_the_rules(client, score_goal):
    register_device(client, installId=INSTALL_ID)
    register_device(client, [], installId=INSTALL_ID)

    assert score_goal() == []


def test_concurrent_first_registrations_create_one_device(services, client):
    with ThreadPoolExecutor(4) as pool:
        responses = pool.map(lambda _: register_device(client, installId=INSTALL_ID), range(4))

    assert {response.status_code for response in responses} == {200}
    assert count_records(services) == [1, 1, 1]


def test_another_secret_cannot_change_a_registration(services, client, score_goal):
    register_device(client, installId=INSTALL_ID)
    headers = sign_in_user(services)[1] | OTHER_SECRET_HEADER

    response = register_device(client, [], headers=headers, installId=INSTALL_ID, pushToken="other")

    assert (response.status_code, score_goal()) == (403, ["token"])


def test_another_secret_cannot_delete_a_registration(client, score_goal):
    register_device(client, installId=INSTALL_ID)

    response = client.delete(f"/devices/{INSTALL_ID}", headers=OTHER_SECRET_HEADER)

    assert (response.status_code, score_goal()) == (403, ["token"])


def test_another_install_with_the_same_token_evicts_nobody(client, score_goal):
    register_device(client)
    register_device(client, [], headers=OTHER_SECRET_HEADER)

    assert score_goal() == ["token"]


def test_unregistering_erases_a_guest(services, client):
    register_device(client, installId=INSTALL_ID)

    response = client.delete(f"/devices/{INSTALL_ID}", headers={"X-Install-Secret": SECRET})

    assert (response.status_code, count_records(services)) == (204, [0, 0, 0])


def test_signing_in_erases_the_guest_rules(services, client):
    register_device(client, installId=INSTALL_ID)

    register_device(client, headers=sign_in_user(services)[1], installId=INSTALL_ID)

    assert count_records(services) == [1, 1, 0]


def test_signing_out_stops_the_users_alerts_on_that_device_only(services, client, score_goal):
    user_id, headers = sign_in_user(services)
    with services.begin_transaction() as session:
        replace_user_rules(session, user_id, [HOME_TEAM_ID], [])
    register_device(client, headers=headers, installId=INSTALL_ID)
    register_device(client, headers=headers, pushToken="tablet")

    register_device(client, [], installId=INSTALL_ID)

    assert score_goal() == ["tablet"]


def test_deleting_a_user_erases_its_devices_and_rules(services, client):
    user_id, headers = sign_in_user(services)
    register_device(client, headers=headers)

    with services.begin_transaction() as session:
        replace_user_rules(session, user_id, [HOME_TEAM_ID], [])
        session.execute(delete(User))

    assert count_records(services) == [0, 0, 0]


def test_invalid_token_is_removed_with_its_rules(services, client, sender, score_goal):
    register_device(client, pushToken="uninstalled")
    register_device(client)
    sender.invalid_tokens = {"uninstalled"}

    score_goal()

    assert count_records(services) == [1, 1, 1]


def test_invalid_session_is_not_treated_as_a_guest(client):
    assert register_device(client, headers={"Authorization": "Bearer x"}).status_code == 401


def test_registration_reports_a_missing_gateway(client):
    assert register_device(client).json()["isPushEnabled"] is False


@pytest.mark.parametrize(
    ("arguments", "expected_field"),
    [
        ({"pushToken": "a\x00b"}, "pushToken"),
        ({"pushToken": "a" * 1025}, "pushToken"),
        ({"platform": "web"}, "platform"),
        ({"installId": "1"}, "installId"),
        ({"team_ids": ["team"] * 501}, "followedTeamIds"),
        ({"preferences": [{"scope": "team"}]}, "preferences"),
        ({"headers": {"X-Install-Secret": "short"}}, "X-Install-Secret"),
    ],
)
def test_invalid_registration_names_the_field(client, arguments, expected_field):
    response = register_device(client, **arguments)

    assert response.status_code == 422
    assert expected_field in response.json()["error"]["details"][0]["field"]


def test_registration_is_rate_limited(client, time_machine):
    time_machine.move_to("2027-01-17T16:00:00Z", tick=False)
    allowed_count = int(REGISTRATION_RATE.split("/")[0])

    statuses = [register_device(client).status_code for _ in range(allowed_count + 1)]

    assert statuses[-2:] == [200, 429]
