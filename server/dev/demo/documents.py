"""The demo's feed documents. Each is a function of the times that it is given."""

from collections.abc import Iterable, Iterator
from datetime import datetime, timedelta

from dev.demo.competitions import DemoCompetition, list_competitions
from dev.demo.randomness import get_bucket
from dev.demo.records import LINEUP_NOTICE, create_record, create_result_record
from dev.demo.schedule import Fixture, iterate_fixtures
from dev.demo.tables import create_table, has_feed_table
from dev.demo.weeks import find_season, get_week_index, get_week_start
from naklen.catalog.sports import SportId
from naklen.core.database import JsonObject

SOURCE_NAME = "demo"
# One day more than the app shows, so that its first and last days are whole.
WINDOW = timedelta(days=8)
# An update repeats each change for this long, so that a missed pull loses nothing.
CHANGE_RETENTION = timedelta(minutes=2)
SLICE_SECONDS = 5
SLICE_COUNT = 240


def list_window_fixtures(now: datetime) -> list[Fixture]:
    """Leave out a knockout match until the results that decide its sides are in."""
    fixtures = list(iterate_fixtures(now - WINDOW, now + WINDOW))
    unfinished_ids = {fixture.match.id for fixture in fixtures if fixture.end_at > now}
    return [fixture for fixture in fixtures if fixture.match.prerequisite_id not in unfinished_ids]


def get_history_start(competition: DemoCompetition, now: datetime) -> datetime:
    plan = competition.plan
    if not plan.has_history and plan.format != "knockout":
        return now
    weeks = find_season(get_week_index(now), competition.is_calendar_year).week_indexes
    if plan.has_previous_season:
        weeks = find_season(weeks.start - 1, competition.is_calendar_year).week_indexes
    return get_week_start(weeks.start)


def iterate_history(now: datetime) -> Iterator[Fixture]:
    for sport_id in SportId:
        competitions = [item for item in list_competitions() if item.entry.sport_id == sport_id]
        starts = {competition: get_history_start(competition, now) for competition in competitions}
        for fixture in iterate_fixtures(min(starts.values()), now - WINDOW, [sport_id]):
            if fixture.start_at >= starts[fixture.match.competition]:
                yield fixture


def create_document(
    now: datetime, records: Iterable[JsonObject], competitions: Iterable[DemoCompetition]
) -> JsonObject:
    return {
        "source": SOURCE_NAME,
        "generatedAt": now.isoformat(),
        "events": list({record["id"]: record for record in records}.values()),
        "standings": [create_table(item, now) for item in competitions if has_feed_table(item)],
    }


def create_full_document(now: datetime, previous_time: datetime | None = None) -> JsonObject:
    """Return the window, the earlier rounds and every table.

    For a database that was current at `previous_time`, it leaves out the results stored by then,
    and adds those of the events that were scheduled then and have since left the window.
    """
    past_fixtures = list(iterate_history(now))
    window_fixtures = list_window_fixtures(now)
    if previous_time:
        past_fixtures += iterate_fixtures(
            previous_time - WINDOW, min(previous_time + WINDOW, now - WINDOW)
        )

    def is_missing(fixture: Fixture) -> bool:
        return previous_time is None or fixture.end_at >= previous_time - CHANGE_RETENTION

    records = [create_result_record(item, now) for item in past_fixtures if is_missing(item)]
    records += [create_record(item, now) for item in window_fixtures if is_missing(item)]
    return create_document(now, records, list_competitions())


def create_update_document(now: datetime) -> JsonObject:
    """Return the events around `now`, and a rotating slice of the coming ones."""
    slice_index = int(now.timestamp()) // SLICE_SECONDS % SLICE_COUNT
    fixtures = [
        fixture
        for fixture in list_window_fixtures(now)
        if now <= fixture.end_at + CHANGE_RETENTION
        and (
            now >= fixture.start_at
            or timedelta() <= now - (fixture.start_at - LINEUP_NOTICE) <= CHANGE_RETENTION
            or get_bucket(fixture.match.id, SLICE_COUNT) == slice_index
        )
    ]
    changed = dict.fromkeys(item.match.competition for item in fixtures if item.end_at <= now)
    return create_document(now, (create_record(fixture, now) for fixture in fixtures), changed)
