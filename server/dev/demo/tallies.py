"""Adds up the results of two-sided matches."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass

from dev.demo.entrants import Entrant
from dev.demo.matches import Match
from dev.demo.sports.registry import get_deciding_score
from naklen.catalog.sports import SportId

RESULT_POINTS = {
    SportId.FOOTBALL: {"W": 3, "D": 1, "L": 0},
    SportId.BASKETBALL: {"W": 2, "L": 1},
    SportId.HANDBALL: {"W": 2, "D": 1, "L": 0},
    SportId.VOLLEYBALL: {"W": 3, "L": 0},
    SportId.AMERICAN_FOOTBALL: {"W": 1, "L": 0},
}


@dataclass
class Tally:
    entrant: Entrant
    results: str = ""
    scored: int = 0
    conceded: int = 0
    points: int = 0

    def add_result(self, sport_id: SportId, scored: int, conceded: int) -> None:
        result = "W" if scored > conceded else "L" if scored < conceded else "D"
        self.results += result
        self.scored += scored
        self.conceded += conceded
        if sport_id == SportId.VOLLEYBALL and scored + conceded == 5:
            self.points += 2 if result == "W" else 1
        else:
            self.points += RESULT_POINTS[sport_id][result]


def rank_entrants(entrants: Sequence[Entrant], matches: Iterable[Match]) -> list[Tally]:
    """Return the tallies of `entrants` by points, score difference and score."""
    tallies = {entrant.name: Tally(entrant) for entrant in entrants}
    for match in matches:
        home, away = match.sides
        if home.name in tallies:
            score = get_deciding_score(match)
            tallies[home.name].add_result(match.competition.entry.sport_id, *score)
            tallies[away.name].add_result(match.competition.entry.sport_id, *score[::-1])
    return sorted(
        tallies.values(), key=lambda item: (-item.points, item.conceded - item.scored, -item.scored)
    )
