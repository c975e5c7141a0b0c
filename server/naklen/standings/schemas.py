from pydantic import Field

from naklen.catalog.schemas import CompetitionSummary, TeamSummary
from naklen.core.schemas import Schema
from naklen.events.parts import Score, SessionResult
from naklen.events.schemas import EventList
from naklen.standings.figures import StandingFigures
from naklen.standings.zones import Zone


class SeasonSummary(Schema):
    id: str
    competition_id: str
    label: str
    is_current: bool
    has_standings: bool
    has_fixtures: bool
    has_bracket: bool


class CompetitionDetail(CompetitionSummary, EventList):
    """`events` holds the coming schedule-only events, which belong to no season."""

    seasons: list[SeasonSummary] = Field(description="Newest first")


class StandingRow(StandingFigures):
    season_id: str
    team_id: str
    deducted_points: int = Field(0, description="Already subtracted from `points`")
    zone: Zone | None = None


class Standings(Schema):
    rows: list[StandingRow] = Field(description="By group, then by position")
    teams: list[TeamSummary]


class Fixtures(EventList):
    rounds: list[str | None] = Field(description="The round keys of `events`, in playing order")
    current_round: str | None


class BracketTie(Schema):
    """Two teams' meeting in a knockout round. A slot that is still undecided has no teams."""

    id: str
    season_id: str
    round_name: str
    order: int = Field(0, description="The index in its round, from the top of the bracket")
    home_team_id: str | None = Field(None, description="The home side of the first leg")
    away_team_id: str | None = None
    event_ids: list[str] = Field(default_factory=list, description="The legs, in playing order")
    aggregate: Score | None = Field(None, description="Goals, or games won in a series")
    shootout_score: Score | None = None
    winner_team_id: str | None = None
    next_tie_id: str | None = Field(None, description="The winner's next tie, once it is known")


class Bracket(EventList):
    ties: list[BracketTie] = Field(description="By round in playing order, then by `order`")


class TeamDetail(TeamSummary, EventList):
    """`competitions` holds those that the team has lately played in or is about to."""

    upcoming_event_ids: list[str] = Field(description="Soonest first, starting with any in play")
    recent_event_ids: list[str] = Field(description="Latest first")
    form: str = Field(description="Up to five of `W`, `D` and `L`, oldest first")
    session_results: dict[str, SessionResult] = Field(
        description="A driver's or constructor's best result, by the id of a recent session"
    )
