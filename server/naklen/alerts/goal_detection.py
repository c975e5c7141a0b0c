"""Pure rules: which goals and cancellations an update contains.

A feed reports a goal through the score, through an incident, or through both in either order.
Whichever comes first raises the `handled` tally and causes the alert; the other causes none.
"""

from naklen.alerts.enums import AlertType
from naklen.alerts.facts import AlertFacts, DetectedAlert, Snapshot, Tally, convert_tally
from naklen.catalog.sports import SportId
from naklen.events.enums import Side
from naklen.events.parts import Incident
from naklen.ingestion.incidents import count_points, get_scoring_side

# A larger jump without incidents is one alert with the resulting score.
MAX_ITEMIZED_GOAL_COUNT = 5
# A clock that runs back further than this marks a replayed record, not a cancelled goal.
MAX_CLOCK_CORRECTION_MINUTES = 5


def get_known_tally(snapshot: Snapshot) -> Tally:
    points = count_points(snapshot.incidents)
    return {side: max(snapshot.score[side], points[side]) for side in Side}


def advance_tally(handled: Tally, before: Snapshot, after: Snapshot) -> Tally:
    """Return the tally after the update, following whichever signal changed."""
    if (
        before.minute is not None
        and after.minute is not None
        and before.minute - after.minute > MAX_CLOCK_CORRECTION_MINUTES
    ):
        return handled
    previous_points, points = count_points(before.incidents), count_points(after.incidents)
    tally = dict(handled)
    for side in Side:
        score = after.score[side]
        if score < before.score[side]:
            tally[side] = min(tally[side], score)
        elif points[side] < previous_points[side]:
            tally[side] = min(tally[side], max(score, points[side]))
        if score > before.score[side]:
            tally[side] = max(tally[side], score)
        if points[side] > previous_points[side]:
            tally[side] = max(tally[side], points[side])
    return tally


def list_goals_between(snapshot: Snapshot, low: Tally, high: Tally) -> list[tuple[Side, Incident]]:
    """Return the standing goals that raise a side's tally from `low` towards `high`."""
    return [
        (side, goal)
        for goal in snapshot.incidents
        if (side := get_scoring_side(goal))
        and goal.points > 0
        and low[side] + goal.points <= getattr(goal.score, side) <= high[side]
    ]


def detect_cancellations(
    handled: Tally, remaining: Tally, before: Snapshot, after: Snapshot, revision: int
) -> list[DetectedAlert]:
    """Return one alert for each side whose tally fell from `handled` to `remaining`."""
    alerts = []
    standing_ids = {goal.id for goal in after.incidents if get_scoring_side(goal)}
    for side in Side:
        if remaining[side] == handled[side]:
            continue
        goals = [goal for goal in before.incidents if get_scoring_side(goal) == side]
        goal = next((goal for goal in reversed(goals) if goal.id not in standing_ids), None)
        key = f"{side}:{goal.id}" if goal else f"revision-{revision}:{side}"
        facts = AlertFacts(
            score=convert_tally(remaining), side=side, incident=goal, minute=after.minute
        )
        alerts.append(DetectedAlert(AlertType.GOAL_CANCELLED, key, facts))
    return alerts


def list_score_steps(
    sport_id: SportId, tally: Tally, target: Tally
) -> list[tuple[Side | None, Tally]]:
    """Split a rise that no incident explains into goals, each with its side and its score."""
    is_american_football = sport_id == SportId.AMERICAN_FOOTBALL
    # In American football a single point completes a touchdown that already had its alert.
    min_gain = 2 if is_american_football else 1
    sides = [side for side in Side if target[side] - tally[side] >= min_gain]
    if len(sides) != 1:
        # If both sides scored, the order and so the intermediate scores are unknown.
        return [(None, target)] if sides else []
    (side,) = sides
    if is_american_football or target[side] - tally[side] > MAX_ITEMIZED_GOAL_COUNT:
        return [(side, target)]
    return [(side, tally | {side: count}) for count in range(tally[side] + 1, target[side] + 1)]


def detect_goals(
    sport_id: SportId,
    handled: Tally,
    target: Tally,
    before: Snapshot,
    after: Snapshot,
    revision: int,
) -> list[DetectedAlert]:
    """Return the cancellations and goals that lead from `handled` to `target`, in match order."""
    tally = {side: min(handled[side], target[side]) for side in Side}
    alerts = detect_cancellations(handled, tally, before, after, revision)
    known_goals = {(get_scoring_side(goal), goal.id) for goal in before.incidents}
    for side, goal in list_goals_between(after, dict(tally), target):
        if (side, goal.id) not in known_goals:
            tally[side] = getattr(goal.score, side)
            facts = AlertFacts(
                score=convert_tally(tally), side=side, incident=goal, minute=after.minute
            )
            alerts.append(DetectedAlert(AlertType.GOAL, f"{side}:{goal.id}", facts))
    for index, (scoring_side, score) in enumerate(list_score_steps(sport_id, tally, target)):
        facts = AlertFacts(score=convert_tally(score), side=scoring_side, minute=after.minute)
        alerts.append(DetectedAlert(AlertType.GOAL, f"revision-{revision}:{index}", facts))
    return alerts
