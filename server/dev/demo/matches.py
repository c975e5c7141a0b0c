"""What the formats produce and the sports simulate: a match or a session, with no date yet."""

from dataclasses import dataclass
from random import Random

from dev.demo.competitions import DemoCompetition
from dev.demo.entrants import Entrant
from dev.demo.people import create_squad
from dev.demo.randomness import create_random, get_bucket
from naklen.events.enums import Side

HOME_ADVANTAGE = 0.15
POSTPONEMENT_INTERVAL = 90

Score = tuple[int, int]


@dataclass(frozen=True, eq=False, slots=True)
class Match:
    competition: DemoCompetition
    season: str
    key: str
    sides: tuple[Entrant, ...] = ()
    round: str | None = None
    group_name: str | None = None
    is_knockout: bool = False
    is_first_leg: bool = False
    first_leg: "Match | None" = None
    prerequisite_id: str | None = None
    """The match that must finish before this one's sides are known."""
    venue: str | None = None
    session_type: str | None = None

    @property
    def id(self) -> str:
        return f"{self.competition.entry.id}:{self.season}:{self.key}"

    @property
    def is_postponed(self) -> bool:
        """A daily competition keeps its sport live, and a cup needs every result."""
        plan = self.competition.plan
        is_weekly_league = plan.format == "league" and not plan.is_daily
        return is_weekly_league and get_bucket(self.id, POSTPONEMENT_INTERVAL) == 0

    def get_advantage(self, side: Side) -> float:
        """Return how much stronger `side` is than its opponent, from about -1 to 1."""
        home, away = (self.competition.strengths[entrant.name] for entrant in self.sides)
        advantage = home - away + HOME_ADVANTAGE
        return advantage if side == Side.HOME else -advantage

    def get_squad(self, side: Side) -> list[str]:
        team = self.sides[0 if side == Side.HOME else 1]
        entry = self.competition.entry
        return create_squad(f"{entry.sport_id}:{team.name}", entry.gender, team.country_code)

    def create_random(self, purpose: str) -> Random:
        return create_random(self.id, purpose)
