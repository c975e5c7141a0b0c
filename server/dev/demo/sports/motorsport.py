"""Motor sports: the classification of a session, lap by lap."""

from dataclasses import dataclass
from datetime import timedelta

from dev.demo.entrants import Entrant
from dev.demo.matches import Match
from dev.demo.randomness import create_random
from dev.demo.sports.parts import get_status
from naklen.core.database import JsonObject

DURATION = timedelta(hours=2)
POINTS = {"race": (25, 18, 15, 12, 10, 8, 6, 4, 2, 1), "sprint": (8, 7, 6, 5, 4, 3, 2, 1)}
RACE_SECONDS = {"race": 5400, "sprint": 1800}
DNF_PROBABILITY = 0.09


@dataclass(frozen=True)
class Run:
    driver: Entrant
    constructor: Entrant
    pace: float
    """Seconds lost per lap."""
    is_dnf: bool


def classify_runs(match: Match, progress: float) -> list[Run]:
    """Return the running order, which drifts from the starting order to the final one."""
    random = match.create_random("result")
    competition = match.competition
    runs = []
    for index, driver in enumerate(competition.athletes):
        first_form, last_form = random.random(), random.random()
        pace = 0.05 * index + 0.7 * (first_form + (last_form - first_form) * progress)
        is_dnf = match.session_type in POINTS and random.random() < DNF_PROBABILITY * progress
        runs.append(Run(driver, competition.teams[index // 2], pace, is_dnf))
    return sorted(runs, key=lambda run: (run.is_dnf, run.pace))


def get_points(match: Match, position: int, run: Run) -> int:
    points = POINTS.get(match.session_type or "", ())
    return points[position - 1] if position <= len(points) and not run.is_dnf else 0


def format_time(seconds: float) -> str:
    minutes, milliseconds = divmod(round(seconds * 1000), 60_000)
    prefix = f"{minutes // 60}:{minutes % 60:02}" if minutes >= 60 else str(minutes)
    return f"{prefix}:{milliseconds / 1000:06.3f}"


def get_duration(match: Match) -> timedelta:
    return DURATION


def describe_play(match: Match, progress: float) -> JsonObject:
    lap_seconds = create_random(match.competition.entry.id, match.venue).uniform(76, 104)
    total_laps = round(RACE_SECONDS.get(match.session_type or "", 0) / lap_seconds)
    # The order changes once a lap; a timed session has as many changes as a long race.
    step_count = total_laps or 60
    completed_laps = int(step_count * progress)
    runs = classify_runs(match, completed_laps / step_count)
    timed_laps = max(completed_laps, 1) if total_laps else 1
    results = []
    for position, run in enumerate(runs, 1):
        result: JsonObject = {
            "position": position,
            "participant": run.driver.create_reference(),
            "constructor": run.constructor.create_reference(),
            "isDnf": run.is_dnf,
        }
        if position == 1 or not total_laps:
            result["time"] = format_time((lap_seconds + run.pace) * timed_laps)
        if position > 1 and not run.is_dnf:
            result["gap"] = f"+{(run.pace - runs[0].pace) * timed_laps:.3f}"
        if progress >= 1 and total_laps:
            result["points"] = get_points(match, position, run)
        results.append(result)
    laps = {"completed": completed_laps, "total": total_laps} if total_laps else None
    return {"status": get_status(progress), "results": results, "laps": laps}
