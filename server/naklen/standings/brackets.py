"""Derives a bracket from knockout events: links the rounds and orders their ties."""

from collections.abc import Sequence

from sqlalchemy.orm import Session

from naklen.catalog.schemas import CompetitionSummary
from naklen.events.models import Event
from naklen.events.queries import SELECT_SUMMARIES, create_event_list, load_summaries
from naklen.events.schemas import EventSummary
from naklen.standings.rounds import PLAYOFF, THIRD_PLACE, TIE_COUNTS
from naklen.standings.schemas import Bracket, BracketTie
from naklen.standings.seasons import match_bracket_events
from naklen.standings.ties import create_ties


def load_bracket(session: Session, competition: CompetitionSummary, season_id: str) -> Bracket:
    query = SELECT_SUMMARIES.where(Event.season_id == season_id, match_bracket_events(competition))
    events = load_summaries(session, query.order_by(Event.start_at, Event.id))
    return Bracket(**dict(create_event_list(session, events)), ties=derive_ties(season_id, events))


def derive_ties(season_id: str, events: Sequence[EventSummary]) -> list[BracketTie]:
    def create_round(round_name: str) -> list[BracketTie]:
        return create_ties(season_id, round_name, [e for e in events if e.round == round_name])

    bracket = create_round(THIRD_PLACE)
    next_ties: list[BracketTie] = []
    # From the final backwards, because a tie's slot follows from that of its next tie.
    for round_name in reversed(list_rounds({event.round for event in events})):
        ties = create_round(round_name)
        feeders = link_ties(ties, next_ties)
        next_ties = []
        for order, slot in enumerate(assign_slots(ties, feeders, TIE_COUNTS.get(round_name, 0))):
            tie = slot or BracketTie(
                id=f"{season_id}-{round_name}-{order}", season_id=season_id, round_name=round_name
            )
            tie.order = order
            next_ties.append(tie)
        bracket = next_ties + bracket
    return bracket


def list_rounds(listed_rounds: set[str | None]) -> list[str]:
    """Return the play-off if it is listed, then every round from the first listed to the final."""
    rounds = list(TIE_COUNTS)
    while rounds and rounds[0] not in listed_rounds:
        del rounds[0]
    return [PLAYOFF, *rounds] if PLAYOFF in listed_rounds else rounds


def link_ties(
    ties: Sequence[BracketTie], next_ties: Sequence[BracketTie]
) -> list[BracketTie | None]:
    """Link `ties` to the next round, and return the tie that feeds each of its sides.

    A team's presence in the next round outranks the scores, which may be missing or decided by
    a rule that is not modelled here.
    """
    next_tie_ids = {
        team_id: tie.id for tie in next_ties for team_id in get_team_ids(tie) if team_id
    }
    ties_by_winner = {}
    for tie in ties:
        advancing_ids = [id_ for id_ in get_team_ids(tie) if id_ and id_ in next_tie_ids]
        if len(advancing_ids) == 1:
            (tie.winner_team_id,) = advancing_ids
            tie.next_tie_id = next_tie_ids[tie.winner_team_id]
            ties_by_winner[tie.winner_team_id] = tie
        elif len(next_ties) == 1 and len(ties) <= 2:
            tie.next_tie_id = next_ties[0].id
    return [
        ties_by_winner.pop(team_id, None) if team_id else None
        for next_tie in next_ties
        for team_id in get_team_ids(next_tie)
    ]


def get_team_ids(tie: BracketTie) -> tuple[str | None, str | None]:
    return tie.home_team_id, tie.away_team_id


def assign_slots(
    ties: Sequence[BracketTie], feeders: Sequence[BracketTie | None], slot_count: int
) -> list[BracketTie | None]:
    """Place each feeder beside its next tie and the other ties in the free slots."""
    slots = list(feeders) if slot_count == len(feeders) else [tie for tie in feeders if tie]
    slots += [None] * (max(slot_count, len(ties)) - len(slots))
    feeder_ids = {tie.id for tie in feeders if tie}
    other_ties = (tie for tie in ties if tie.id not in feeder_ids)
    return [tie or next(other_ties, None) for tie in slots]
