"""Football: the result, and the match clock that reveals it."""

from dataclasses import dataclass
from datetime import timedelta
from random import Random

from dev.demo.matches import Match, Score
from dev.demo.sports import football_details
from dev.demo.sports.parts import SIDES, count_sides, dump_score, dump_total, locate_phase
from naklen.core.database import JsonObject
from naklen.events.enums import EventStatus, PeriodType, ResultType, Side

CHANCE_COUNT = 8
SHOOTOUT_PERIOD = 5


@dataclass(frozen=True)
class Phase:
    period: int
    minutes_before: int
    last_minute: int
    length: int
    status: EventStatus = EventStatus.LIVE


REGULATION = [Phase(1, 0, 45, 47), Phase(1, 45, 45, 15, EventStatus.HALFTIME), Phase(2, 45, 90, 50)]
EXTRA_TIME = [Phase(3, 90, 105, 16), Phase(4, 105, 120, 17)]
SHOOTOUT = [Phase(SHOOTOUT_PERIOD, 120, 120, 10)]
PERIODS = [(PeriodType.HALF, 1, 45), (PeriodType.HALF, 46, 90), (PeriodType.OVERTIME, 91, 120)]


@dataclass(frozen=True)
class Outcome:
    phases: list[Phase]
    goals: list[tuple[int, Side]]
    kicks: list[tuple[Side, bool]]


def draw_goals(random: Random, match: Match, first: int, last: int) -> list[tuple[int, Side]]:
    """Return the minute and the side of each goal from minute `first` to `last`."""
    share = (last - first + 1) / 90 / CHANCE_COUNT
    probabilities = {side: (1.35 + 0.75 * match.get_advantage(side)) * share for side in SIDES}
    return sorted(
        (random.randint(first, last), side)
        for side in SIDES * CHANCE_COUNT
        if random.random() < probabilities[side]
    )


def count_kicks(kicks: list[tuple[Side, bool]]) -> Score:
    return count_sides(side for side, is_scored in kicks if is_scored)


def draw_shootout(random: Random) -> list[tuple[Side, bool]]:
    kicks: list[tuple[Side, bool]] = []
    while True:
        kicks.append((SIDES[len(kicks) % 2], random.random() < 0.75))
        home, away = count_kicks(kicks)
        home_taken, away_taken = count_sides(side for side, _ in kicks)
        allowed = max(5, home_taken)
        if home > away + allowed - away_taken or away > home + allowed - home_taken:
            return kicks


def count_aggregate(match: Match, goals: list[tuple[int, Side]]) -> Score:
    home, away = count_sides(side for _, side in goals)
    first_away, first_home = get_deciding_score(match.first_leg) if match.first_leg else (0, 0)
    return home + first_home, away + first_away


def draw_outcome(match: Match) -> Outcome:
    random = match.create_random("result")
    goals = draw_goals(random, match, 1, 90)

    def needs_decider() -> bool:
        home, away = count_aggregate(match, goals)
        return match.is_knockout and not match.is_first_leg and home == away

    if not needs_decider():
        return Outcome(REGULATION, goals, [])
    goals += draw_goals(random, match, 91, 120)
    if not needs_decider():
        return Outcome(REGULATION + EXTRA_TIME, goals, [])
    return Outcome(REGULATION + EXTRA_TIME + SHOOTOUT, goals, draw_shootout(random))


def get_duration(match: Match) -> timedelta:
    phases = draw_outcome(match).phases if match.is_knockout else REGULATION
    return timedelta(minutes=sum(phase.length for phase in phases))


def get_deciding_score(match: Match) -> Score:
    outcome = draw_outcome(match)
    return count_kicks(outcome.kicks) if outcome.kicks else count_aggregate(match, outcome.goals)


def describe_play(match: Match, progress: float) -> JsonObject:
    outcome = draw_outcome(match)
    index, phase_progress = locate_phase([phase.length for phase in outcome.phases], progress)
    phase = outcome.phases[index]
    running_minute = phase.minutes_before + int(phase_progress * phase.length) + 1
    minute = min(running_minute, phase.last_minute)
    goals = [goal for goal in outcome.goals if goal[0] <= minute]
    is_shootout = phase.period == SHOOTOUT_PERIOD
    kicks = outcome.kicks[: int(len(outcome.kicks) * phase_progress)] if is_shootout else []
    incidents = football_details.list_incidents(match, outcome.goals, minute)
    record = dump_total(count_sides(side for _, side in goals)) | {
        "status": phase.status if progress < 1 else EventStatus.FINISHED,
        "period": phase.period,
        "minute": minute,
        "periodScores": [
            {"type": period_type}
            | dump_score(count_sides(side for scored, side in goals if first <= scored <= last))
            for period_type, first, last in PERIODS
            if first <= minute
        ],
        "incidents": incidents + football_details.list_kicks(match, kicks, incidents),
        "stats": football_details.list_stats(match, goals, incidents, minute),
    }
    if is_shootout:
        record["shootoutScore"] = dump_score(count_kicks(kicks))
    elif progress >= 1 and minute > 90:
        record["resultType"] = ResultType.EXTRA_TIME
    elif phase.status == EventStatus.LIVE and running_minute > minute:
        record["stoppageMinute"] = running_minute - minute
    return record
