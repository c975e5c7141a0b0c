"""Basketball, handball and American football: scoring plays in periods of a fixed length."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import timedelta
from random import Random

from dev.demo.matches import Match, Score
from dev.demo.sports import parts
from dev.demo.sports.parts import SIDES
from naklen.core.database import JsonObject
from naklen.events.enums import EventStatus, IncidentType, PeriodType, ResultType, Side

HALFTIME_LENGTH = 12
Period = dict[Side, list[int]]
"""The points of each side's scoring plays."""


def sum_periods(periods: list[Period]) -> Score:
    home, away = (sum(sum(period[side]) for period in periods) for side in SIDES)
    return home, away


@dataclass(frozen=True)
class TimedSport:
    duration: timedelta
    period_type: PeriodType
    period_count: int
    period_minutes: int
    overtime_minutes: int
    plays_per_minute: float
    play_deviation: float
    play_points: tuple[int, ...]
    stat_ranges: Mapping[str, Score]
    play_details: Mapping[int, str | None] | None = None
    """By points. Without it, the plays are too many for a timeline."""
    allows_draws: bool = False

    def get_duration(self, match: Match) -> timedelta:
        return self.duration

    def get_deciding_score(self, match: Match) -> Score:
        return sum_periods(self.draw_periods(match))

    def draw_period(self, random: Random, match: Match, minutes: int) -> Period:
        period = {}
        for side in SIDES:
            mean = self.plays_per_minute * minutes + 0.3 * match.get_advantage(side)
            play_count = max(0, round(random.gauss(mean, self.play_deviation)))
            period[side] = random.choices(self.play_points, k=play_count)
        return period

    def draw_periods(self, match: Match) -> list[Period]:
        random = match.create_random("result")
        periods = [
            self.draw_period(random, match, self.period_minutes) for _ in range(self.period_count)
        ]
        while (match.is_knockout or not self.allows_draws) and len(set(sum_periods(periods))) == 1:
            periods[self.period_count :] = [self.draw_period(random, match, self.overtime_minutes)]
        return periods

    def list_plays(self, match: Match, periods: list[Period]) -> list[tuple[float, Side, int]]:
        """Return `(position, side, points)`; position 2.5 is the middle of the third period."""
        random = match.create_random("plays")
        return sorted(
            (index + (play_index + random.uniform(0.05, 0.95)) / len(plays), side, points)
            for index, period in enumerate(periods)
            for side, plays in period.items()
            for play_index, points in enumerate(plays)
        )

    def get_period_minutes(self, index: int) -> int:
        return self.period_minutes if index < self.period_count else self.overtime_minutes

    def get_minute(self, index: int, period_progress: float) -> int:
        length = self.get_period_minutes(index)
        return index * self.period_minutes + min(int(period_progress * length) + 1, length)

    def list_incidents(
        self, match: Match, plays: list[tuple[float, Side, int]]
    ) -> list[JsonObject]:
        if self.play_details is None:
            return []
        random = match.create_random("players")
        return [
            {
                "id": str(index),
                "type": IncidentType.GOAL,
                "minute": self.get_minute(int(position), position % 1),
                "period": int(position) + 1,
                "teamSide": side,
                "playerName": random.choice(match.get_squad(side)[:8]),
                "points": points,
                "detail": self.play_details[points],
            }
            for index, (position, side, points) in enumerate(plays)
        ]

    def describe_play(self, match: Match, progress: float) -> JsonObject:
        periods = self.draw_periods(match)
        halftime_index = self.period_count // 2
        lengths = [100 / self.period_count] * len(periods)
        lengths.insert(halftime_index, HALFTIME_LENGTH)
        phase_index, period_progress = parts.locate_phase(lengths, progress)
        index = phase_index - 1 if phase_index >= halftime_index else phase_index
        status = parts.get_status(progress)
        if phase_index == halftime_index:
            status, period_progress = EventStatus.HALFTIME, 1
        plays = [p for p in self.list_plays(match, periods) if p[0] < index + period_progress]
        played: list[Period] = [{side: [] for side in SIDES} for _ in range(index + 1)]
        for position, side, points in plays:
            played[int(position)][side].append(points)
        record = parts.dump_total(sum_periods(played)) | {
            "status": status,
            "period": index + 1,
            "periodScores": [
                {"type": self.period_type if number <= self.period_count else PeriodType.OVERTIME}
                | parts.dump_score(sum_periods([period]))
                for number, period in enumerate(played, 1)
            ],
            "incidents": self.list_incidents(match, plays),
            "stats": parts.draw_stats(match, self.stat_ranges, progress),
        }
        if self.period_type == PeriodType.HALF:
            record["minute"] = self.get_minute(index, period_progress)
        else:
            remaining_minutes = (1 - period_progress) * self.get_period_minutes(index)
            record["clock"] = parts.format_clock(remaining_minutes * 60)
        if progress >= 1 and len(periods) > self.period_count:
            record["resultType"] = ResultType.EXTRA_TIME
        return record
