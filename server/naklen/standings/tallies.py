"""Adds football results up, team by team."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from typing import NamedTuple

POINTS_FOR_WIN = 3
FORM_LENGTH = 5


class Result(NamedTuple):
    home_team_id: str
    away_team_id: str
    home_score: int
    away_score: int


@dataclass
class Tally:
    outcomes: str = ""
    goals_for: int = 0
    goals_against: int = 0
    away_goals: int = 0
    away_wins: int = 0

    @property
    def wins(self) -> int:
        return self.outcomes.count("W")

    @property
    def points(self) -> int:
        return POINTS_FOR_WIN * self.wins + self.outcomes.count("D")

    @property
    def goal_difference(self) -> int:
        return self.goals_for - self.goals_against

    def add_result(self, goals_for: int, goals_against: int, *, is_away: bool) -> None:
        is_win = goals_for > goals_against
        self.outcomes += "W" if is_win else "D" if goals_for == goals_against else "L"
        self.goals_for += goals_for
        self.goals_against += goals_against
        if is_away:
            self.away_goals += goals_for
            self.away_wins += is_win


def compute_tallies(results: Iterable[Result]) -> defaultdict[str, Tally]:
    """Return a tally by team id. `results` must be in playing order."""
    tallies: defaultdict[str, Tally] = defaultdict(Tally)
    for home_team_id, away_team_id, home_score, away_score in results:
        tallies[home_team_id].add_result(home_score, away_score, is_away=False)
        tallies[away_team_id].add_result(away_score, home_score, is_away=True)
    return tallies
