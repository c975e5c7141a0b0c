import pytest

from tests.broadcasts.helpers import RULE_CHANNELS, get_channels
from tests.factories import MATCH_DATE


def test_find_events_prints_the_id_time_and_channels(run_command, event_id):
    result = run_command(f"find-events fenerbahce --date {MATCH_DATE}")

    assert result.output == (
        f"{event_id}  2027-01-17 19:00  Galatasaray - Fenerbahçe (Süper Lig): "
        "bein-sports (unconfirmed)\n"
    )


@pytest.mark.parametrize(
    ("commands", "expected"),
    [
        (["set-broadcasts {} trt-1 s-sport"], {"trt-1": True, "s-sport": True}),
        (["add-broadcast {} trt-1", "add-broadcast {} s-sport"], {"trt-1": True, "s-sport": True}),
        (["set-broadcasts {} trt-1 s-sport", "remove-broadcast {} trt-1"], {"s-sport": True}),
        (["set-no-broadcast {}"], {}),
        (["set-broadcasts {} trt-1", "reset-broadcasts {}"], RULE_CHANNELS),
        (["edit-rights-rule super-lig-bein --channel trt-1"], {"trt-1": False}),
        (["remove-rights-rule super-lig-bein"], {}),
        (
            [
                "create-channel yeni --name Yeni --platform Yeni --color '#112233'",
                "create-rights-rule --competition super-lig --channel yeni "
                "--starts-on 2027-01-01 --ends-on 2027-01-31 --evidence Press",
            ],
            RULE_CHANNELS | {"yeni": False},
        ),
    ],
)
def test_commands_change_the_events_channels(client, run_command, event_id, commands, expected):
    for command in commands:
        assert run_command(command.format(event_id)).exit_code == 0

    assert get_channels(client) == expected


def test_edited_channel_is_listed_with_its_changes(run_command):
    run_command("edit-channel trt-1 --paid --page-url '' --alias 'TRT Bir'")

    assert "trt-1  TRT 1  TRT  paid  TRT Bir" in run_command("list-channels").output.splitlines()


@pytest.mark.parametrize(
    ("command", "message"),
    [
        ("set-broadcasts {} trt-1 --url http://example.com/", "must be an https:// URL"),
        ("set-broadcasts {} trt-1 s-sport --url https://example.com/", "exactly one channel"),
        ("set-broadcasts {} absent", "is not in the catalog (got 'absent')"),
        ("set-no-broadcast absent", "Event 'absent' does not exist"),
        ("edit-rights-rule super-lig-bein --ends-on 31.01.2027", "(got '31.01.2027')"),
        ("find-events --date 9999-12-31", "2199-12-31"),
        ("send-daily-mail", "Set OPERATOR_EMAIL"),
    ],
)
def test_invalid_command_exits_with_a_message(client, run_command, event_id, command, message):
    result = run_command(command.format(event_id))

    assert result.exit_code == 1
    assert message in result.output
    assert get_channels(client) == RULE_CHANNELS
