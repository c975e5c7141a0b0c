"""Gives each match its start time, so that no team plays twice on one day."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import cache, lru_cache

from dev.demo.competitions import DemoCompetition, list_competitions
from dev.demo.formats import create_matches
from dev.demo.matches import Match
from dev.demo.sports.registry import get_simulation
from dev.demo.weeks import WEEKDAYS, Season, find_season, get_week_index, get_week_start

Slot = tuple[int, timedelta]
"""The index of a day in its week, and the time of that day in Istanbul."""


@dataclass(frozen=True, eq=False, slots=True)
class Fixture:
    match: Match
    start_at: datetime
    end_at: datetime


@lru_cache(maxsize=512)
def split_season(competition: DemoCompetition, season: Season) -> dict[int, list[Match]]:
    """Spread the season's matches evenly over its weeks."""
    weeks = season.week_indexes
    if competition.plan.weeks:
        weeks = weeks[competition.plan.weeks[0] - 1 : competition.plan.weeks[1]]
    matches = create_matches(competition, season.label, len(weeks))
    bounds = [len(matches) * index // len(weeks) for index in range(len(weeks) + 1)]
    return {week: matches[bounds[index] : bounds[index + 1]] for index, week in enumerate(weeks)}


@cache
def list_slots(competition: DemoCompetition, slot_count: int) -> list[Slot]:
    """Give every day the first of the plan's times, then the second, and so on."""
    days = [WEEKDAYS.index(day) for day in competition.plan.days.split()]
    times = [
        timedelta(hours=int(text[:2]), minutes=int(text[3:]))
        for text in competition.plan.times.split()
    ]
    return sorted(
        (days[index % len(days)], times[index // len(days) % len(times)])
        for index in range(slot_count)
    )


def get_priority(competition: DemoCompetition) -> int:
    """Daily competitions keep their slots, cups keep their order, and leagues move around both."""
    return 0 if competition.plan.is_daily else 2 if competition.plan.format == "league" else 1


@lru_cache(maxsize=128)
def plan_week(week_index: int) -> list[Fixture]:
    week_start = get_week_start(week_index)
    busy_days: dict[tuple[str, str, str], set[int]] = {}
    fixtures = []
    for competition in sorted(list_competitions(), key=get_priority):
        entry = competition.entry
        season = find_season(week_index, competition.is_calendar_year)
        matches = split_season(competition, season).get(week_index, [])
        for match, (day, time) in zip(matches, list_slots(competition, len(matches)), strict=True):
            calendars = [
                busy_days.setdefault((entry.sport_id, entry.gender, side.name), set())
                for side in match.sides
                if not competition.athletes
            ]
            if not competition.plan.is_daily:
                day = find_free_day(day, set().union(*calendars))
            for calendar in calendars:
                calendar.add(day)
            start_at = week_start + timedelta(days=day) + time
            end_at = start_at + get_simulation(match).get_duration(match)
            fixtures.append(Fixture(match, start_at, end_at))
    return fixtures


def find_free_day(preferred_day: int, busy_days: set[int]) -> int:
    if preferred_day not in busy_days:
        return preferred_day
    free_days = set(range(len(WEEKDAYS))) - busy_days
    return min(free_days, key=lambda day: (abs(day - preferred_day), -day), default=preferred_day)


def iterate_fixtures(start: datetime, end: datetime) -> Iterator[Fixture]:
    """Yield the fixtures that start from `start` to `end`."""
    for week_index in range(get_week_index(start), get_week_index(end) + 1):
        yield from (item for item in plan_week(week_index) if start <= item.start_at <= end)
