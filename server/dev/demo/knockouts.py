"""Knockout rounds, whose pairs follow from the results of the round before."""

from collections.abc import Iterator, Sequence
from dataclasses import replace

from dev.demo.competitions import DemoCompetition
from dev.demo.entrants import Entrant
from dev.demo.matches import Match
from dev.demo.sports.registry import get_deciding_score

KNOCKOUT_ROUNDS = {
    32: "round_of_32",
    16: "round_of_16",
    8: "quarter_final",
    4: "semi_final",
    2: "final",
}

Pair = tuple[Entrant, ...]


def pair_seeds(entrants: Sequence[Entrant]) -> list[Pair]:
    return [(entrants[index], entrants[-1 - index]) for index in range(len(entrants) // 2)]


def list_winners(matches: list[Match]) -> list[Entrant]:
    scores = ((match, get_deciding_score(match)) for match in matches if not match.is_first_leg)
    return [match.sides[0 if home > away else 1] for match, (home, away) in scores]


def create_round(
    competition: DemoCompetition,
    season: str,
    round_key: str,
    pairs: list[Pair],
    previous_match: Match | None,
    edition: int = 0,
) -> list[Match]:
    venues = competition.plan.venues
    matches = [
        Match(
            competition,
            season,
            f"{edition}:{round_key}:{index}",
            pair,
            round_key,
            is_knockout=True,
            prerequisite_id=previous_match.id if previous_match else None,
            venue=venues[edition % len(venues)] if venues else None,
        )
        for index, pair in enumerate(pairs)
    ]
    has_two_legs = competition.plan.format == "league_phase" and round_key != "final"
    return add_first_legs(matches) if has_two_legs else matches


def add_first_legs(matches: list[Match]) -> list[Match]:
    """The higher seed, which is the home side of each of `matches`, hosts the second leg."""
    first_legs = [
        replace(match, key=f"{match.key}:first", sides=match.sides[::-1], is_first_leg=True)
        for match in matches
    ]
    return first_legs + [
        replace(match, first_leg=first_leg, prerequisite_id=first_legs[-1].id)
        for match, first_leg in zip(matches, first_legs, strict=True)
    ]


def generate_bracket(
    competition: DemoCompetition,
    season: str,
    seeds: Sequence[Entrant],
    previous_match: Match | None = None,
    edition: int = 0,
) -> Iterator[Match]:
    pairs = pair_seeds(seeds)
    while pairs:
        round_key = KNOCKOUT_ROUNDS[2 * len(pairs)]
        matches = create_round(competition, season, round_key, pairs, previous_match, edition)
        yield from matches
        winners = list_winners(matches)
        pairs, previous_match = list(zip(winners[::2], winners[1::2], strict=False)), matches[-1]
