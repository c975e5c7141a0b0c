"""Gives each match its start time, so that no team plays twice on one day."""

from collections import defaultdict
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import cache, lru_cache
from itertools import groupby
from operator import attrgetter

from dev.demo.competitions import DemoCompetition, list_competitions
from dev.demo.formats import create_matches
from dev.demo.matches import Match
from dev.demo.sports.registry import get_simulation
from dev.demo.weeks import WEEKDAYS, Season, find_season, get_week_index, get_week_start
from naklen.catalog.enums import Gender
from naklen.catalog.sports import SportId

Slot = tuple[int, timedelta]
"""The index of a day in its week, and the time of that day in Istanbul."""


@dataclass(frozen=True, eq=False, slots=True)
class Fixture:
    match: Match
    start_at: datetime
    end_at: datetime


@lru_cache(maxsize=512)
def split_season(competition: DemoCompetition, season: Season) -> dict[int, list[Match]]:
    """Spread the season's matches evenly over its weeks. Two rounds of a cup never share one."""
    weeks = season.week_indexes
    if competition.plan.weeks:
        weeks = weeks[competition.plan.weeks[0] - 1 : competition.plan.weeks[1]]
    matches = create_matches(competition, season.label, len(weeks))
    if competition.plan.format == "meetings" and not competition.plan.is_daily:
        return split_meetings(matches, weeks)
    prerequisite_ids = {match.prerequisite_id for match in matches if match.is_knockout}
    has_weekly_rounds = bool(prerequisite_ids) and not competition.athletes
    matches_by_week: dict[int, list[Match]] = {week: [] for week in weeks}
    latest_index = len(weeks) - 1
    for position, match in reversed(list(enumerate(matches, 1))):
        if has_weekly_rounds and match.id in prerequisite_ids:
            latest_index -= 1
        latest_index = min(latest_index, (position * len(weeks) - 1) // len(matches))
        matches_by_week[weeks[latest_index]].insert(0, match)
    return matches_by_week


def split_meetings(sessions: list[Match], weeks: range) -> dict[int, list[Match]]:
    """Keep each meeting's sessions in one week."""
    meetings = [list(group) for _, group in groupby(sessions, key=attrgetter("round"))]
    return {
        weeks[index * len(weeks) // len(meetings)]: meeting
        for index, meeting in enumerate(meetings)
    }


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


def find_free_day(preferred_day: int, busy_days: set[int]) -> int:
    """Return the day nearest to `preferred_day`, the later of two, that is not in `busy_days`."""
    if preferred_day not in busy_days:
        return preferred_day
    free_days = set(range(len(WEEKDAYS))) - busy_days
    return min(free_days, key=lambda day: (abs(day - preferred_day), -day), default=preferred_day)


@lru_cache(maxsize=256)
def plan_sport_week(sport_id: SportId, week_index: int) -> list[Fixture]:
    week_start = get_week_start(week_index)
    competitions = [item for item in list_competitions() if item.entry.sport_id == sport_id]
    busy_days: dict[tuple[Gender, str], set[int]] = defaultdict(set)
    fixtures = []
    for competition in sorted(competitions, key=get_priority):
        season = find_season(week_index, competition.is_calendar_year)
        matches = split_season(competition, season).get(week_index, [])
        for match, (day, time) in zip(matches, list_slots(competition, len(matches)), strict=True):
            # An athlete has one competition, whose slots already keep the matches apart.
            teams = () if competition.athletes else match.sides
            calendars = [busy_days[competition.entry.gender, team.name] for team in teams]
            if not competition.plan.is_daily:
                day = find_free_day(day, set().union(*calendars))
            for calendar in calendars:
                calendar.add(day)
            start_at = week_start + timedelta(days=day) + time
            end_at = start_at + get_simulation(match).get_duration(match)
            fixtures.append(Fixture(match, start_at, end_at))
    return fixtures


def plan_week(week_index: int, sport_ids: Iterable[SportId] = SportId) -> list[Fixture]:
    return [fixture for sport_id in sport_ids for fixture in plan_sport_week(sport_id, week_index)]


def iterate_fixtures(
    start: datetime, end: datetime, sport_ids: Iterable[SportId] = SportId
) -> Iterator[Fixture]:
    """Yield the fixtures that start from `start` to `end`."""
    for week_index in range(get_week_index(start), get_week_index(end) + 1):
        fixtures = plan_week(week_index, sport_ids)
        yield from (fixture for fixture in fixtures if start <= fixture.start_at <= end)
