"""One simulation per sport. `progress` runs from 0 at the start to 1 at the end."""

from dataclasses import replace
from datetime import timedelta
from functools import lru_cache
from typing import Protocol

from dev.demo.matches import Match, Score
from dev.demo.sports import football, mma, motorsport, tennis, volleyball
from dev.demo.sports.timed import TimedSport
from naklen.catalog.sports import SportId
from naklen.core.database import JsonObject
from naklen.events.enums import PeriodType


class Simulation(Protocol):
    def get_duration(self, match: Match) -> timedelta: ...

    def describe_play(self, match: Match, progress: float) -> JsonObject: ...


class TwoSidedSimulation(Simulation, Protocol):
    def get_deciding_score(self, match: Match) -> Score: ...


BASKETBALL = TimedSport(
    duration=timedelta(hours=2),
    period_type=PeriodType.QUARTER,
    period_count=4,
    period_minutes=10,
    overtime_minutes=5,
    plays_per_minute=1.05,
    play_deviation=1.8,
    play_points=(1, 2, 2, 2, 2, 3, 3),
    stat_ranges={"rebounds": (28, 44), "assists": (14, 26), "steals": (4, 11)}
    | {"blocks": (1, 6), "turnovers": (8, 17), "fouls": (16, 25)},
)
NBA = replace(BASKETBALL, period_minutes=12, plays_per_minute=1.1)
TWO_SIDED_SIMULATIONS: dict[SportId, TwoSidedSimulation] = {
    SportId.FOOTBALL: football,
    SportId.VOLLEYBALL: volleyball,
    SportId.TENNIS: tennis,
    SportId.MMA: mma,
    SportId.BASKETBALL: BASKETBALL,
    SportId.HANDBALL: TimedSport(
        duration=timedelta(minutes=90),
        period_type=PeriodType.HALF,
        period_count=2,
        period_minutes=30,
        overtime_minutes=10,
        plays_per_minute=0.48,
        play_deviation=2.4,
        play_points=(1,),
        play_details={1: None},
        stat_ranges={"saves": (7, 16), "turnovers": (6, 14), "suspensions": (1, 6)},
        allows_draws=True,
    ),
    SportId.AMERICAN_FOOTBALL: TimedSport(
        duration=timedelta(hours=3),
        period_type=PeriodType.QUARTER,
        period_count=4,
        period_minutes=15,
        overtime_minutes=10,
        plays_per_minute=0.07,
        play_deviation=0.7,
        play_points=(7, 7, 7, 3, 3),
        play_details={7: "touchdown", 3: "field_goal"},
        stat_ranges={"passing_yards": (150, 340), "rushing_yards": (60, 180)}
        | {"first_downs": (14, 27), "turnovers": (0, 3)},
    ),
}


def get_two_sided_simulation(match: Match) -> TwoSidedSimulation:
    entry = match.competition.entry
    return NBA if entry.id == "nba" else TWO_SIDED_SIMULATIONS[entry.sport_id]


def get_simulation(match: Match) -> Simulation:
    return get_two_sided_simulation(match) if match.sides else motorsport


@lru_cache(maxsize=65_536)
def get_deciding_score(match: Match) -> Score:
    """Return the shoot-out's score, else a second leg's aggregate, else the final score."""
    return get_two_sided_simulation(match).get_deciding_score(match)
