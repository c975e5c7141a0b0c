"""The feed document, to which every source is converted. See docs/feed-format.md."""

import re
from datetime import date, datetime
from typing import Annotated, Any, Self

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BeforeValidator,
    Field,
    SkipValidation,
    model_validator,
)

from naklen.broadcasts.storage import BroadcastInput
from naklen.catalog.seasons import SeasonLabel
from naklen.catalog.team_resolver import TeamReference
from naklen.core.clock import MAX_DATE, MIN_DATE, get_unconfirmed_start
from naklen.core.schemas import Count, Identifier, Schema, ShortText
from naklen.events import parts
from naklen.events.enums import EventStatus, ResultType, Side
from naklen.standings.figures import StandingFigures

MAX_EVENT_COUNT = 20_000
MAX_INCIDENT_POINTS = 9999
DATE_PATTERN = re.compile(r"\d{4}-\d{2}-\d{2}")


def reject_unix_time(value: object) -> object:
    """pydantic would read `20270117` as a number of seconds."""
    if isinstance(value, datetime) or (isinstance(value, str) and DATE_PATTERN.match(value)):
        return value
    raise ValueError("must be ISO 8601, such as 2027-01-17T19:00:00+03:00")


def validate_year(moment: datetime) -> datetime:
    if not MIN_DATE <= moment.date() <= MAX_DATE:
        raise ValueError(f"must be between {MIN_DATE} and {MAX_DATE}")
    return moment


Timestamp = Annotated[
    AwareDatetime, BeforeValidator(reject_unix_time), AfterValidator(validate_year)
]


class FeedResult(parts.Classification):
    participant: TeamReference
    constructor: TeamReference | None = None


class FeedEvent(Schema):
    id: ShortText | None = Field(None, description="The source's own id")
    updated_at: Timestamp | None = None
    competition: Identifier
    season: SeasonLabel
    round: ShortText | None = Field(None, coerce_numbers_to_str=True)
    group_name: ShortText | None = None
    start_at: Timestamp = Field(description="With an offset, or a date if the time is unconfirmed")
    is_start_time_confirmed: bool = True
    home: TeamReference | None = None
    away: TeamReference | None = None
    title: ShortText | None = None
    session_type: ShortText | None = None

    status: EventStatus = EventStatus.SCHEDULED
    minute: Count | None = None
    stoppage_minute: Count | None = None
    period: Count | None = None
    clock: ShortText | None = None
    home_score: Count | None = None
    away_score: Count | None = None
    shootout_score: parts.Score | None = None
    result_type: ResultType | None = None
    winner: Side | None = None
    game: parts.TennisGame | None = None
    fight: parts.Fight | None = None
    laps: parts.Laps | None = None

    # An omitted field below keeps its stored value.
    venue_name: ShortText | None = None
    venue_city: ShortText | None = None
    referee_name: ShortText | None = None
    home_formation: parts.Formation | None = None
    away_formation: parts.Formation | None = None
    period_scores: list[parts.PeriodScore] | None = Field(None, max_length=20)
    results: list[FeedResult] | None = Field(None, max_length=200)
    incidents: list[parts.IncidentFacts] | None = Field(None, max_length=500)
    lineups: list[parts.LineupEntry] | None = Field(None, max_length=150)
    stats: list[parts.EventStat] | None = Field(None, max_length=100)
    broadcasts: list[BroadcastInput] | None = Field(None, max_length=20)

    @model_validator(mode="before")
    @classmethod
    def expand_date_only_start(cls, record: Any) -> Any:
        start = record.get("startAt") if isinstance(record, dict) else None
        if not isinstance(start, str) or not DATE_PATTERN.fullmatch(start):
            return record
        try:
            day = date.fromisoformat(start)
        except ValueError:
            return record  # Field validation reports the invalid date.
        return record | {"startAt": get_unconfirmed_start(day), "isStartTimeConfirmed": False}

    @model_validator(mode="after")
    def validate_consistency(self) -> Self:
        if not (self.title or (self.home and self.away)):
            raise ValueError("needs home and away, or a title")
        if (self.home_score is None) != (self.away_score is None):
            raise ValueError("needs both homeScore and awayScore, or neither")
        if self.shootout_score and self.status == EventStatus.FINISHED:
            home, away = self.shootout_score.home, self.shootout_score.away
            if home == away:
                raise ValueError(f"shootoutScore {home}-{away} of a finished event has no winner")
        if self.incidents and len({item.id for item in self.incidents}) < len(self.incidents):
            raise ValueError("incidents must have distinct ids")
        if sum(incident.points for incident in self.incidents or ()) > MAX_INCIDENT_POINTS:
            raise ValueError(f"the points of incidents must total at most {MAX_INCIDENT_POINTS}")
        if not self.is_start_time_confirmed:
            self.start_at = get_unconfirmed_start(self.start_at.date())
        return self


class FeedStandingRow(StandingFigures):
    team: TeamReference


class FeedStandings(Schema):
    competition: Identifier
    season: SeasonLabel
    rows: list[FeedStandingRow] = Field(max_length=500)


class FeedDocument(Schema):
    """Ingestion validates the records one by one, so that a bad one blocks no other."""

    source: Identifier
    generated_at: Timestamp | None = Field(None, description="The default `updatedAt` of a record")
    events: list[SkipValidation[FeedEvent]] = Field([], max_length=MAX_EVENT_COUNT)
    standings: list[SkipValidation[FeedStandings]] = Field([], max_length=500)
