"""MMA: a fight of three rounds, slowed down to fill its slot on the card."""

from datetime import timedelta

from dev.demo.matches import Match, Score
from dev.demo.sports import parts
from naklen.core.database import JsonObject

DURATION = timedelta(hours=1)
ROUND_SECONDS = 300
ROUND_COUNT = 3
METHODS = ("decision", "decision", "decision", "tko", "tko", "ko", "submission")
STAT_RANGES = {"significant_strikes": (35, 110), "takedowns": (0, 5), "submission_attempts": (0, 3)}


def get_duration(match: Match) -> timedelta:
    return DURATION


def get_deciding_score(match: Match) -> Score:
    return parts.orient_score(parts.draw_winner(match.create_random("winner"), match), 1, 0)


def describe_play(match: Match, progress: float) -> JsonObject:
    random = match.create_random("result")
    method = random.choice(METHODS)
    share = progress * (1 if method == "decision" else random.uniform(0.15, 0.95))
    index, round_progress = parts.locate_phase([1] * ROUND_COUNT, share)
    record: JsonObject = {
        "status": parts.get_status(progress),
        "period": index + 1,
        "clock": parts.format_clock((1 - round_progress) * ROUND_SECONDS),
        "stats": parts.draw_stats(match, STAT_RANGES, share),
    }
    if progress >= 1:
        time = parts.format_clock(round_progress * ROUND_SECONDS)
        record["fight"] = {"method": method, "round": index + 1, "time": time}
        record["winner"] = parts.get_leader(get_deciding_score(match))
    return record
