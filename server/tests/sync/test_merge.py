from datetime import UTC, datetime, timedelta

import pytest

from naklen.sync.merge import (
    TIMESTAMP_STEP,
    Edit,
    RecordType,
    Version,
    clamp_timestamp,
    merge_edits,
)

NOW = datetime(2027, 1, 17, 12, tzinfo=UTC)
MINUTE = timedelta(minutes=1)
KEY = (RecordType.FAVORITE, "team:galatasaray")


def create_edit(minute, sort_index=0, *, deleted=False, is_move=False):
    return Edit(KEY, Version({"sortIndex": sort_index}, NOW + minute * MINUTE, deleted), is_move)


def merge_in_separate_uploads(edits):
    stored = {}
    for edit in edits:
        stored |= merge_edits(stored, [edit], NOW)
    return stored[KEY]


@pytest.mark.parametrize(
    ("claimed", "stored", "expected"),
    [
        pytest.param(NOW - MINUTE, None, NOW - MINUTE, id="past"),
        pytest.param(NOW + MINUTE, None, NOW, id="future"),
        pytest.param(NOW + MINUTE, NOW, NOW + TIMESTAMP_STEP, id="future, stored just now"),
        pytest.param(
            NOW - timedelta(microseconds=1), None, NOW - TIMESTAMP_STEP, id="microseconds"
        ),
    ],
)
def test_timestamp_is_clamped_to_the_present_in_milliseconds(claimed, stored, expected):
    assert clamp_timestamp(claimed, stored, NOW) == expected


@pytest.mark.parametrize("step", [1, -1], ids=["loser first", "winner first"])
@pytest.mark.parametrize(
    ("loser", "winner"),
    [
        pytest.param(create_edit(-2), create_edit(-1, deleted=True), id="later removal"),
        pytest.param(create_edit(-2, deleted=True), create_edit(-1), id="later addition"),
        pytest.param(create_edit(-1), create_edit(-1, deleted=True), id="removal at a tie"),
        pytest.param(create_edit(-1, 1), create_edit(-1, 2), id="greater content at a tie"),
    ],
)
def test_same_edit_wins_in_either_order(loser, winner, step):
    assert merge_in_separate_uploads([loser, winner][::step]) == winner.version


@pytest.mark.parametrize("step", [1, -1], ids=["removal first", "move first"])
def test_move_after_a_removal_does_not_restore_the_favorite(step):
    edits = [create_edit(-2, deleted=True), create_edit(-1, 5, is_move=True)]

    assert merge_in_separate_uploads([create_edit(-3), *edits[::step]]).deleted


@pytest.mark.parametrize("step", [1, -1], ids=["earlier first", "later first"])
def test_later_move_wins_in_either_order(step):
    moves = [create_edit(-2, 4, is_move=True), create_edit(-1, 5, is_move=True)]

    assert merge_in_separate_uploads([create_edit(-3), *moves[::step]]).content == {"sortIndex": 5}


def test_move_of_an_unknown_favorite_stores_nothing():
    assert merge_edits({}, [create_edit(-1, is_move=True)], NOW) == {}


def test_future_edits_of_one_upload_keep_their_order():
    edits = [create_edit(62), create_edit(61, deleted=True), create_edit(60)]

    assert not merge_edits({}, edits, NOW)[KEY].deleted
