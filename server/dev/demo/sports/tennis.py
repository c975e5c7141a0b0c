"""Tennis: the best of three sets, point by point."""

from datetime import timedelta

from dev.demo.matches import Match, Score
from dev.demo.randomness import get_bucket
from dev.demo.sports import parts
from naklen.core.database import JsonObject
from naklen.events.enums import PeriodType, ResultType

DURATION = timedelta(hours=2)
SET_SCORES = ((6, 1), (6, 2), (6, 3), (6, 3), (6, 4), (6, 4), (7, 5), (7, 6), (7, 6))
TIEBREAK_GAME_COUNT = 13
POINT_NAMES = ("0", "15", "30", "40")
RETIREMENT_INTERVAL = 25
RETIREMENT_PROGRESS = 0.7
STAT_RANGES = {
    "aces": (1, 14),
    "double_faults": (0, 6),
    "winners": (16, 38),
    "unforced_errors": (14, 36),
}


def draw_sets(match: Match) -> list[Score]:
    random = match.create_random("result")
    sets: list[Score] = []
    while max(parts.count_sets(sets)) < 2:
        sets.append(
            parts.orient_score(parts.draw_winner(random, match), *random.choice(SET_SCORES))
        )
    return sets


def draw_tiebreak(match: Match, set_index: int, games: Score) -> Score:
    loser_points = match.create_random(f"tiebreak{set_index}").randint(2, 8)
    return parts.orient_score(parts.get_leader(games), max(7, loser_points + 2), loser_points)


def name_points(points: int, opponent_points: int) -> str:
    if points < len(POINT_NAMES):
        return POINT_NAMES[points]
    return "A" if points > opponent_points else "40"


def dump_set(match: Match, set_index: int, games: Score) -> JsonObject:
    period = {"type": PeriodType.SET} | parts.dump_score(games)
    if sum(games) == TIEBREAK_GAME_COUNT:
        return period | {"tiebreak": parts.dump_score(draw_tiebreak(match, set_index, games))}
    return period


def describe_set(
    match: Match, index: int, games: Score, progress: float
) -> tuple[Score, JsonObject]:
    """Return the games won so far in set `index`, and the points of the current game."""
    winners = parts.order_points(match.create_random(f"set{index}"), games, 6)
    game_index, game_progress = parts.locate_phase([1] * len(winners), progress)
    random = match.create_random(f"game{index}:{game_index}")
    is_tiebreak = game_index + 1 == TIEBREAK_GAME_COUNT
    if is_tiebreak:
        points = parts.order_points(random, draw_tiebreak(match, index, games), 7)
    else:
        lost = random.randint(0, 4)
        score = parts.orient_score(winners[game_index], max(4, lost + 2), lost)
        points = parts.order_points(random, score, 4)
    home, away = parts.count_sides(points[: int(len(points) * game_progress)])
    game = {
        "home": str(home) if is_tiebreak else name_points(home, away),
        "away": str(away) if is_tiebreak else name_points(away, home),
    }
    return parts.count_sides(winners[: int(len(winners) * progress)]), game


def get_duration(match: Match) -> timedelta:
    return DURATION


def get_deciding_score(match: Match) -> Score:
    return parts.count_sets(draw_sets(match))


def describe_play(match: Match, progress: float) -> JsonObject:
    sets = draw_sets(match)
    has_retirement = get_bucket(match.id, RETIREMENT_INTERVAL) == 0
    played = progress * RETIREMENT_PROGRESS if has_retirement else progress
    index, set_progress = parts.locate_phase([sum(games) for games in sets], played)
    current_set, game = describe_set(match, index, sets[index], set_progress)
    shown_sets = [*sets[:index], current_set]
    record = parts.dump_total(parts.count_sets(sets[:index] if played < 1 else sets)) | {
        "status": parts.get_status(progress),
        "period": index + 1,
        "game": game | {"server": parts.SIDES[sum(map(sum, shown_sets)) % 2]},
        "periodScores": [dump_set(match, *item) for item in enumerate(shown_sets)],
        "stats": parts.draw_stats(match, STAT_RANGES, played),
    }
    if has_retirement and progress >= 1:
        record |= {
            "resultType": ResultType.RETIRED,
            "winner": parts.get_leader(parts.count_sets(sets)),
        }
    return record
