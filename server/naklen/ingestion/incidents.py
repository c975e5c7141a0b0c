"""Merges a source's incidents into an event's timeline."""

from collections import Counter
from collections.abc import Iterable, Sequence

from naklen.events.enums import GOAL_TYPES, IncidentType, Side
from naklen.events.parts import Incident, IncidentFacts, Score

SHOOTOUT_TYPES = (IncidentType.SHOOTOUT_GOAL, IncidentType.SHOOTOUT_MISS)


def get_scoring_side(incident: IncidentFacts) -> Side | None:
    """Return the side whose score `incident` raises, if it is a goal that stands."""
    if incident.type not in GOAL_TYPES or incident.is_cancelled or incident.team_side is None:
        return None
    if incident.type == IncidentType.OWN_GOAL:
        return Side.AWAY if incident.team_side == Side.HOME else Side.HOME
    return incident.team_side


def count_points(incidents: Iterable[IncidentFacts]) -> Counter[Side]:
    points: Counter[Side] = Counter()
    for incident in incidents:
        if side := get_scoring_side(incident):
            points[side] += incident.points
    return points


def merge_incidents(
    stored: Sequence[Incident], incoming: Sequence[IncidentFacts], score: Score | None
) -> list[Incident]:
    """Return the timeline in match order, with the running score on each goal.

    A stored goal that `incoming` lacks is kept, and is cancelled once `score` excludes it.
    """
    merged = [Incident.model_validate(incident) for incident in incoming]
    incoming_ids = {incident.id for incident in incoming}
    points = count_points(incoming)
    for goal in stored:
        if goal.id in incoming_ids or goal.type not in GOAL_TYPES:
            continue
        side = get_scoring_side(goal)
        is_counted = False
        if side and score and points[side] + goal.points <= getattr(score, side):
            points[side] += goal.points
            is_counted = True
        merged.append(goal.model_copy(update={"is_cancelled": not is_counted, "score": None}))
    merged.sort(key=get_timeline_position)
    add_running_scores(merged)
    return merged


def get_timeline_position(incident: Incident) -> tuple[bool, int, bool, int]:
    """A period's end follows its stoppage time, and the shoot-out follows everything."""
    if incident.type in SHOOTOUT_TYPES:
        return (True, 0, False, 0)
    is_period_end = incident.type == IncidentType.PERIOD_END
    return (False, incident.minute, is_period_end, incident.stoppage_minute or 0)


def add_running_scores(incidents: Iterable[Incident]) -> None:
    points: Counter[Side] = Counter()
    for incident in incidents:
        if side := get_scoring_side(incident):
            points[side] += incident.points
            incident.score = Score.model_construct(home=points[Side.HOME], away=points[Side.AWAY])
