"""Who takes part in each catalog competition and when it plays, from `data/competitions/`."""

from collections import Counter
from dataclasses import dataclass
from functools import cache, cached_property
from itertools import zip_longest
from typing import Literal

from pydantic import BaseModel, ConfigDict

from dev.demo.data_files import DATA_DIRECTORY, read_data_file
from dev.demo.entrants import Entrant, parse_team
from dev.demo.people import list_people
from naklen.catalog.enums import TeamKind
from naklen.catalog.files import CompetitionEntry, read_competitions
from naklen.catalog.sports import SPORTS

MAX_DEFAULT_ROUND_COUNT = 38


class Plan(BaseModel):
    """One entry of a data file. docs/demo-feed.md describes the fields."""

    model_config = ConfigDict(extra="forbid")

    format: Literal["league", "groups", "league_phase", "knockout", "tour", "bouts", "meetings"] = (
        "league"
    )
    teams: str = ""
    teams_from: dict[str, int] = {}
    is_national: bool = False
    athlete_count: int = 0
    days: str = "sat sun fri mon tue wed thu"
    times: str = "19:00 17:00"
    is_daily: bool = False
    round_count: int | None = None
    weeks: tuple[int, int] | None = None
    is_calendar_year: bool = False
    has_history: bool = False
    has_previous_season: bool = False
    venues: list[str] = []


@dataclass(frozen=True, eq=False)
class DemoCompetition:
    entry: CompetitionEntry
    plan: Plan
    teams: list[Entrant]
    athletes: list[Entrant]

    @property
    def entrants(self) -> list[Entrant]:
        """The strongest first. In a race series, `teams` are the athletes' constructors."""
        return self.athletes or self.teams

    @property
    def is_calendar_year(self) -> bool:
        return self.plan.is_calendar_year or SPORTS[self.entry.sport_id].is_individual

    @property
    def round_count(self) -> int:
        """By default, one round per venue of a race series, or whole double round robins."""
        if self.plan.round_count:
            return self.plan.round_count
        if self.plan.format == "meetings":
            return len(self.plan.venues)
        cycle_length = 2 * (len(self.entrants) - 1)
        return cycle_length * max(1, MAX_DEFAULT_ROUND_COUNT // cycle_length)

    @cached_property
    def strengths(self) -> dict[str, float]:
        count = len(self.entrants)
        return {entrant.name: 1 - index / count for index, entrant in enumerate(self.entrants)}


def read_plans() -> dict[str, Plan]:
    return {
        competition_id: Plan.model_validate(fields)
        for path in sorted(DATA_DIRECTORY.glob("competitions/*.yaml"))
        for competition_id, fields in read_data_file(path).items()
    }


def parse_teams(entry: CompetitionEntry, plan: Plan) -> list[Entrant]:
    kind = TeamKind.NATIONAL if plan.is_national else TeamKind.CLUB
    return [parse_team(text, entry.country, kind) for text in plan.teams.split(",") if text]


def interleave_teams(sources: list[list[Entrant]]) -> list[Entrant]:
    """Keep the strongest first: every source's first team, then every source's second."""
    return [team for teams in zip_longest(*sources) for team in teams if team]


@cache
def list_competitions() -> list[DemoCompetition]:
    """Return the competitions that have a plan, in the catalog's display order."""
    plans = read_plans()
    entries = [entry for entry in read_competitions() if entry.id in plans]
    own_teams = {entry.id: parse_teams(entry, plans[entry.id]) for entry in entries}
    # A team's colours and country are written once, in any of its competitions.
    described_teams = {
        (entry.sport_id, team.name): team
        for entry in entries
        for team in own_teams[entry.id]
        if team.colors
    }
    athlete_counts: Counter[tuple[str, str]] = Counter()
    competitions = []
    for entry in entries:
        plan = plans[entry.id]
        sources = [own_teams[source][:count] for source, count in plan.teams_from.items()]
        teams = interleave_teams([*sources, own_teams[entry.id]])
        teams = [described_teams.get((entry.sport_id, team.name), team) for team in teams]
        offset = athlete_counts[entry.sport_id, entry.gender]
        athlete_counts[entry.sport_id, entry.gender] += plan.athlete_count
        people = list_people(entry.gender, entry.sport_id)[offset : offset + plan.athlete_count]
        athletes = [Entrant(name, country_code, TeamKind.ATHLETE) for name, country_code in people]
        competitions.append(DemoCompetition(entry, plan, teams, athletes))
    return competitions
