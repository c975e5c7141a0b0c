"""What the simulations share."""

from collections.abc import Iterable, Mapping, Sequence
from random import Random

from dev.demo.matches import Match, Score
from naklen.core.database import JsonObject
from naklen.events.enums import EventStatus, Side

SIDES = (Side.HOME, Side.AWAY)


def get_opponent(side: Side) -> Side:
    return Side.AWAY if side == Side.HOME else Side.HOME


def get_leader(score: Score) -> Side:
    return Side.HOME if score[0] > score[1] else Side.AWAY


def get_status(progress: float) -> EventStatus:
    return EventStatus.LIVE if progress < 1 else EventStatus.FINISHED


def count_sides(sides: Iterable[Side]) -> Score:
    items = list(sides)
    return items.count(Side.HOME), items.count(Side.AWAY)


def count_sets(sets: list[Score]) -> Score:
    return count_sides(map(get_leader, sets))


def orient_score(winner: Side, winner_points: int, loser_points: int) -> Score:
    return (winner_points, loser_points) if winner == Side.HOME else (loser_points, winner_points)


def dump_score(score: Score) -> JsonObject:
    return {"home": score[0], "away": score[1]}


def dump_total(score: Score) -> JsonObject:
    return {"homeScore": score[0], "awayScore": score[1]}


def format_clock(seconds: float) -> str:
    return f"{int(seconds // 60)}:{int(seconds % 60):02}"


def locate_phase(lengths: Sequence[float], progress: float) -> tuple[int, float]:
    """Return the index of the phase at `progress` (0 to 1), and the progress within it."""
    remaining = progress * sum(lengths)
    for index, length in enumerate(lengths):
        if remaining < length:
            return index, remaining / length
        remaining -= length
    return len(lengths) - 1, 1


def draw_winner(random: Random, match: Match) -> Side:
    return Side.HOME if random.random() < 0.5 + match.get_advantage(Side.HOME) / 4 else Side.AWAY


def order_points(random: Random, score: Score, target: int) -> list[Side]:
    """Return who won each point of a game to `target`, so that only the last one decides it."""
    winner = get_leader(score)
    loser = get_opponent(winner)
    points = [winner] * (target - 1) + [loser] * min(*score, target - 1)
    random.shuffle(points)
    points += [winner, loser] * (min(score) - points.count(loser))
    return points + [winner] * (max(score) - points.count(winner))


def draw_stats(match: Match, ranges: Mapping[str, Score], progress: float) -> list[JsonObject]:
    """Return counts that grow with `progress` towards a total within each key's range."""
    random = match.create_random("stats")
    return [
        {"key": key} | {side: int(random.randint(*limits) * progress) for side in SIDES}
        for key, limits in ranges.items()
    ]
