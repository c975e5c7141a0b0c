"""Pairs a knockout round's events into ties and decides each from its own legs."""

from collections import defaultdict
from collections.abc import Sequence

from naklen.catalog.sports import SPORTS
from naklen.events.enums import EventStatus, ResultType, Side
from naklen.events.parts import Score
from naklen.events.schemas import EventSummary
from naklen.ingestion.rules import decide_winner
from naklen.standings.rounds import FINAL
from naklen.standings.schemas import BracketTie
from naklen.standings.tie_breaks import UEFA_CLUB_CUP_IDS

Legs = Sequence[EventSummary]


def create_ties(
    season_id: str, round_name: str, events: Sequence[EventSummary]
) -> list[BracketTie]:
    """Return the ties of one round. `events` must be in playing order."""
    legs_by_pair = defaultdict(list)
    for event in events:
        team_ids = frozenset(filter(None, (event.home_team_id, event.away_team_id)))
        legs_by_pair[team_ids or event.id].append(event)
    leg_count = get_leg_count(round_name, list(legs_by_pair.values()))
    return [create_tie(season_id, round_name, legs, leg_count) for legs in legs_by_pair.values()]


def get_leg_count(round_name: str, ties: Sequence[Legs]) -> int:
    """Return the legs that a tie needs, so that a first leg listed alone decides nothing."""
    if round_name != FINAL and any(legs[0].competition_id in UEFA_CLUB_CUP_IDS for legs in ties):
        return 2
    return 2 if any(len(legs) > 1 for legs in ties) else 1


def create_tie(season_id: str, round_name: str, legs: Legs, leg_count: int) -> BracketTie:
    first_leg, last_leg = legs[0], legs[-1]
    aggregate = compute_aggregate(legs)
    shootout_score = last_leg.shootout_score and orient_score(
        last_leg.shootout_score, last_leg, first_leg
    )
    winner = None
    if len(legs) >= leg_count and all(is_completed(leg) for leg in legs):
        if len(legs) == 1:
            winner = first_leg.winner
        # The length of a series of games is unknown, so only the next round shows its winner.
        elif SPORTS[first_leg.sport_id].has_goals:
            winner = decide_winner(aggregate, shootout_score, None)
    team_ids = {Side.HOME: first_leg.home_team_id, Side.AWAY: first_leg.away_team_id}
    return BracketTie(
        id=f"{season_id}-{first_leg.id}",
        season_id=season_id,
        round_name=round_name,
        home_team_id=first_leg.home_team_id,
        away_team_id=first_leg.away_team_id,
        event_ids=[leg.id for leg in legs],
        aggregate=aggregate,
        shootout_score=shootout_score,
        winner_team_id=team_ids[winner] if winner else None,
    )


def is_completed(leg: EventSummary) -> bool:
    return leg.status == EventStatus.FINISHED and leg.result_type != ResultType.ABANDONED


def orient_score(score: Score, leg: EventSummary, first_leg: EventSummary) -> Score:
    """Return `score` of `leg` with the sides in the order of `first_leg`."""
    if leg.home_team_id == first_leg.home_team_id:
        return score
    return Score(home=score.away, away=score.home)


def compute_aggregate(legs: Legs) -> Score | None:
    """Sum the goals, or count the games won in a series. Away goals decide nothing."""
    is_series = len(legs) > 1 and not SPORTS[legs[0].sport_id].has_goals
    scores = []
    for leg in legs:
        if leg.home_score is None or leg.away_score is None:
            continue
        score = Score(home=leg.home_score, away=leg.away_score)
        if is_series:
            score = Score(home=int(leg.winner == Side.HOME), away=int(leg.winner == Side.AWAY))
        scores.append(orient_score(score, leg, legs[0]))
    if not scores:
        return None
    # Not validated: the sum of two valid scores can exceed the bound of one.
    return Score.model_construct(
        home=sum(score.home for score in scores), away=sum(score.away for score in scores)
    )
