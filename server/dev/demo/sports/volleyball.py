"""Volleyball: the best of five sets, rally by rally."""

from datetime import timedelta

from dev.demo.matches import Match, Score
from dev.demo.sports import parts
from naklen.core.database import JsonObject
from naklen.events.enums import PeriodType

DURATION = timedelta(hours=2)
SET_TARGETS = (25, 25, 25, 25, 15)
STAT_RANGES = {"attack_points": (38, 62), "blocks": (5, 14), "aces": (2, 9), "errors": (14, 27)}


def draw_sets(match: Match) -> list[Score]:
    random = match.create_random("result")
    sets: list[Score] = []
    while max(parts.count_sets(sets)) < 3:
        target = SET_TARGETS[len(sets)]
        loser_points = round(random.triangular(target - 10, target + 2, target - 4))
        winner = parts.draw_winner(random, match)
        sets.append(parts.orient_score(winner, max(target, loser_points + 2), loser_points))
    return sets


def get_duration(match: Match) -> timedelta:
    return DURATION


def get_deciding_score(match: Match) -> Score:
    return parts.count_sets(draw_sets(match))


def describe_play(match: Match, progress: float) -> JsonObject:
    sets = draw_sets(match)
    index, set_progress = parts.locate_phase([sum(score) for score in sets], progress)
    rallies = parts.order_points(
        match.create_random(f"set{index}"), sets[index], SET_TARGETS[index]
    )
    current_set = parts.count_sides(rallies[: int(len(rallies) * set_progress)])
    return parts.dump_total(parts.count_sets(sets[:index] if progress < 1 else sets)) | {
        "status": parts.get_status(progress),
        "period": index + 1,
        "periodScores": [
            {"type": PeriodType.SET} | parts.dump_score(score)
            for score in (*sets[:index], current_set)
        ],
        "stats": parts.draw_stats(match, STAT_RANGES, progress),
    }
