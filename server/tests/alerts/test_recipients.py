import pytest

from naklen.alerts.rules import replace_user_rules
from tests.alerts.factories import (
    AWAY_TEAM_ID,
    HOME_TEAM_ID,
    create_live_record,
    create_preference,
    register_device,
    sign_in_user,
)

HOME, AWAY, EVENT, DEFAULT = HOME_TEAM_ID, AWAY_TEAM_ID, "event", "default"

# Followed teams, the goal flag by target, and the expected number of pushes.
CASES = {
    "a follower without preferences": ([HOME], {}, 1),
    "a follower of another team": (["besiktas"], {DEFAULT: True}, 0),
    "a follower whose default is off": ([HOME], {DEFAULT: False}, 0),
    "a team's on overrides the default": ([HOME], {DEFAULT: False, HOME: True}, 1),
    "a team's off overrides the default": ([HOME], {HOME: False}, 0),
    "a team's null inherits the default": ([HOME], {DEFAULT: False, HOME: None}, 0),
    "a team's preference needs no favorite": ([], {HOME: None}, 1),
    "an event's on overrides the team": ([HOME], {HOME: False, EVENT: True}, 1),
    "an event's off overrides both teams": ([HOME, AWAY], {HOME: True, EVENT: False}, 0),
    "an event's null inherits the team's off": ([HOME], {HOME: False, EVENT: None}, 0),
    "an event's null inherits the team's on": ([], {DEFAULT: False, HOME: True, EVENT: None}, 1),
    "an event's null inherits the default's off": ([], {DEFAULT: False, EVENT: None}, 0),
    "an event's preference needs no favorite": ([], {EVENT: None}, 1),
    "a follower of both teams gets one push": ([HOME, AWAY], {}, 1),
    "either followed team enables the alert": ([HOME, AWAY], {HOME: False}, 1),
}


@pytest.mark.parametrize(("team_ids", "flags", "expected_count"), CASES.values(), ids=CASES)
def test_guest_and_user_get_the_same_pushes(
    services, client, ingest, deliver_alerts, sender, event_id, team_ids, flags, expected_count
):
    targets = {DEFAULT: ("default", None), EVENT: ("event", event_id)}
    preferences = [
        create_preference(*targets.get(target, ("team", target)), goal=flag)
        for target, flag in flags.items()
    ]
    register_device(client, team_ids, preferences, pushToken="guest")
    user_id, headers = sign_in_user(services)
    register_device(client, headers=headers, pushToken="user")
    with services.begin_transaction() as session:
        replace_user_rules(session, user_id, team_ids, preferences)

    ingest(create_live_record(1, 0))
    deliver_alerts()

    assert [len(sender.get_messages(token)) for token in ("guest", "user")] == [expected_count] * 2


def test_goal_on_and_fulltime_off_sends_only_the_goal(
    client, ingest, deliver_alerts, sender, event_id
):
    register_device(client, [], [create_preference("team", HOME, goal=True, fulltime=False)])

    ingest(create_live_record(1, 0))
    ingest(create_live_record(1, 0, "finished"))
    deliver_alerts()

    assert [message.type for message in sender.get_messages()] == ["goal"]


def test_cancellation_follows_the_goal_flag(client, ingest, deliver_alerts, sender, event_id):
    register_device(client, preferences=[create_preference("default", goal=False)])

    ingest(create_live_record(1, 0))
    ingest(create_live_record(0, 0))
    deliver_alerts()

    assert sender.pushes == []


@pytest.mark.parametrize("batch_size", [1, 2, 3, 12])
def test_batches_reach_each_recipient_once(
    client, ingest, deliver_alerts, sender, event_id, batch_size
):
    goal_off = [create_preference("event", event_id, goal=False)]
    rule_sets = [([HOME], []), ([HOME], goal_off), ([AWAY], []), ([HOME, AWAY], [])] * 3
    for index, (team_ids, preferences) in enumerate(rule_sets):
        register_device(client, team_ids, preferences, pushToken=f"token-{index}")

    ingest(create_live_record(1, 0))
    deliver_alerts(batch_size)

    counts = [len(sender.get_messages(f"token-{index}")) for index in range(len(rule_sets))]
    assert counts == [1, 0, 1, 1] * 3


def test_each_device_of_a_user_gets_its_own_language(
    services, client, ingest, deliver_alerts, sender, event_id
):
    user_id, headers = sign_in_user(services)
    with services.begin_transaction() as session:
        replace_user_rules(session, user_id, [HOME], [])
    for language in ("tr", "en"):
        register_device(client, headers=headers, pushToken=language, language=language)

    ingest(create_live_record(1, 0))
    deliver_alerts(batch_size=1)

    bodies = [message.body for token in ("tr", "en") for message in sender.get_messages(token)]
    assert bodies == ["Gol! Galatasaray", "Goal! Galatasaray"]
