from datetime import timedelta

import pytest
import time_machine

from naklen.core.clock import get_current_time
from naklen.jobs import create_worker
from naklen.sync.purge import purge_expired_records
from tests.sync.factories import create_favorite

TOMBSTONE = create_favorite(minute=1, deleted=True)
KEPT_FAVORITE = create_favorite("besiktas")


def purge_after(services, day_count):
    with time_machine.travel(get_current_time() + timedelta(days=day_count)):
        purge_expired_records(services)


@pytest.mark.parametrize(
    ("day_count", "expected_favorites"), [(29, [KEPT_FAVORITE, TOMBSTONE]), (31, [KEPT_FAVORITE])]
)
def test_tombstone_is_kept_for_30_days_from_its_upload(
    services, sync_records, day_count, expected_favorites
):
    sync_records(favorites=[KEPT_FAVORITE, TOMBSTONE])

    purge_after(services, day_count)

    assert sync_records()["favorites"] == expected_favorites


def test_cursor_from_before_a_purged_removal_gets_a_snapshot(services, sync_records):
    cursor = sync_records(favorites=[KEPT_FAVORITE, create_favorite()])["cursor"]
    sync_records(favorites=[TOMBSTONE])
    purge_after(services, 31)

    response = sync_records(cursor=cursor)

    assert (response["isSnapshot"], response["favorites"]) == (True, [KEPT_FAVORITE])


def test_cursor_that_has_seen_the_purged_removal_stays_valid(services, sync_records):
    cursor = sync_records(favorites=[TOMBSTONE])["cursor"]

    purge_after(services, 31)

    assert not sync_records(cursor=cursor)["isSnapshot"]


def test_upload_retried_after_the_purge_does_not_restore_the_favorite(services, sync_records):
    sync_records(favorites=[create_favorite()])
    sync_records(favorites=[TOMBSTONE])
    purge_after(services, 31)

    assert sync_records(favorites=[create_favorite()])["favorites"] == []


def test_worker_schedules_the_purge(services):
    schedule = create_worker(services).conf.beat_schedule

    assert "sync.purge_records" in {entry["task"] for entry in schedule.values()}
