"""The demo's feed documents. Each is a function of the times that it is given."""

from collections.abc import Iterable, Iterator
from datetime import datetime, timedelta

from dev.demo.competitions import DemoCompetition, list_competitions
from dev.demo.randomness import get_bucket
from dev.demo.records import LINEUP_NOTICE, create_record, create_result_record
from dev.demo.schedule import Fixture, iterate_fixtures
from dev.demo.tables import create_table, has_feed_table
from dev.demo.version import SOURCE_NAME
from dev.demo.weeks import FIRST_WEEK_START, find_season, get_week_index, get_week_start
from naklen.catalog.sports import SportId
from naklen.core.database import JsonObject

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


def iterate_history(now: datetime, earliest_start: datetime) -> Iterator[Fixture]:
    for sport_id in SportId:
        competitions = [item for item in list_competitions() if item.entry.sport_id == sport_id]
        starts = {competition: get_history_start(competition, now) for competition in competitions}
        start = max(min(starts.values()), earliest_start)
        for fixture in iterate_fixtures(start, now - WINDOW, [sport_id]):
            if fixture.start_at >= starts[fixture.match.competition]:
                yield fixture


def list_changed_competitions(fixtures: Iterable[Fixture], now: datetime) -> list[DemoCompetition]:
    return list(dict.fromkeys(item.match.competition for item in fixtures if item.end_at <= now))


def create_document(
    now: datetime, records: Iterable[JsonObject], competitions: Iterable[DemoCompetition]
) -> JsonObject:
    return {
        "source": SOURCE_NAME,
        "generatedAt": now.isoformat(),
        "events": list({record["id"]: record for record in records}.values()),
        "standings": [create_table(item, now) for item in competitions if has_feed_table(item)],
    }


def create_full_document(now: datetime) -> JsonObject:
    """Return the window, the earlier rounds and every table."""
    records = [create_result_record(item, now) for item in iterate_history(now, FIRST_WEEK_START)]
    records += [create_record(item, now) for item in list_window_fixtures(now)]
    return create_document(now, records, list_competitions())


def create_catch_up_document(now: datetime, previous_time: datetime) -> JsonObject:
    """Return what a database that was current at `previous_time` lacks.

    That includes the results of the events that were scheduled then and have left the window.
    """

    def select_missing(fixtures: Iterable[Fixture]) -> list[Fixture]:
        return [item for item in fixtures if item.end_at >= previous_time - CHANGE_RETENTION]

    start = previous_time - WINDOW
    past_fixtures = select_missing(iterate_history(now, start))
    past_fixtures += select_missing(
        iterate_fixtures(start, min(previous_time + WINDOW, now - WINDOW))
    )
    window_fixtures = select_missing(list_window_fixtures(now))
    records = [create_result_record(item, now) for item in past_fixtures]
    records += [create_record(item, now) for item in window_fixtures]
    competitions = list_changed_competitions(past_fixtures + window_fixtures, now)
    return create_document(now, records, competitions)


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
    changed = list_changed_competitions(fixtures, now)
    return create_document(now, (create_record(fixture, now) for fixture in fixtures), changed)
