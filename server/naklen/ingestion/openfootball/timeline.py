"""Converts a match's goals, cards, substitutions, shoot-out kicks and lineups."""

from collections.abc import Iterator

from naklen.core.database import JsonObject
from naklen.events.enums import IncidentType, Side
from naklen.ingestion.openfootball.schemas import Match, Minute

SIDES = (Side.HOME, Side.AWAY)
OPPONENTS = {Side.HOME: Side.AWAY, Side.AWAY: Side.HOME}


def convert_incidents(match: Match) -> list[JsonObject]:
    groups = {
        "goal": convert_goals(match),
        "card": convert_bookings(match),
        "sub": convert_substitutions(match),
        "kick": convert_shootout(match),
    }
    return [
        incident | {"id": f"{prefix}-{number}"}
        for prefix, incidents in groups.items()
        for number, incident in enumerate(incidents, start=1)
    ]


def create_incident(type_: IncidentType, minute: Minute, side: Side, name: str) -> JsonObject:
    return {
        "type": type_,
        "minute": minute.regular,
        "stoppageMinute": minute.stoppage,
        "teamSide": side,
        "playerName": name,
    }


def convert_goals(match: Match) -> Iterator[JsonObject]:
    for side, goals in zip(SIDES, (match.goals1, match.goals2), strict=True):
        for goal in goals:
            minute = Minute(goal.minute.regular, goal.minute.stoppage or goal.offset)
            if goal.owngoal:
                # openfootball lists it under the side that it counts for; the feed, the player's.
                yield create_incident(IncidentType.OWN_GOAL, minute, OPPONENTS[side], goal.name)
            else:
                type_ = IncidentType.PENALTY if goal.penalty else IncidentType.GOAL
                yield create_incident(type_, minute, side, goal.name)


def convert_bookings(match: Match) -> Iterator[JsonObject]:
    for side, bookings in zip(SIDES, match.bookings, strict=False):
        for booking in bookings:
            type_ = IncidentType.CARD_YELLOW if booking.type == "Y" else IncidentType.CARD_RED
            detail = "second_yellow" if booking.type == "Y/R" else None
            yield create_incident(type_, booking.minute, side, booking.name) | {"detail": detail}


def convert_substitutions(match: Match) -> Iterator[JsonObject]:
    for side, lineup in zip(SIDES, match.lineup, strict=False):
        for substitution in lineup.subs:
            incident = create_incident(IncidentType.SUB, substitution.minute, side, substitution.on)
            yield incident | {"replacedPlayerName": substitution.off}


def convert_shootout(match: Match) -> Iterator[JsonObject]:
    """A kick names no side. The sides alternate, so the first scored kick reveals the order."""
    scores = ((index, kick.score) for index, kick in enumerate(match.penalties) if kick.score)
    first_goal = next(scores, None)
    if first_goal is None:
        return
    first_goal_index, (home_score, _) = first_goal
    first_goal_side = Side.HOME if home_score else Side.AWAY
    minute = Minute(120 if match.score.et else 90, None)
    for index, kick in enumerate(match.penalties):
        side = OPPONENTS[first_goal_side] if (index - first_goal_index) % 2 else first_goal_side
        type_ = IncidentType.SHOOTOUT_GOAL if kick.score else IncidentType.SHOOTOUT_MISS
        yield create_incident(type_, minute, side, kick.name)


def convert_lineups(match: Match) -> list[JsonObject]:
    return [
        {"teamSide": side, "playerName": player.name, "starter": is_starter}
        for side, lineup in zip(SIDES, match.lineup, strict=False)
        for is_starter, players in ((True, lineup.starter), (False, lineup.bench))
        for player in players
    ]
