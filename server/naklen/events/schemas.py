from datetime import date, datetime

from pydantic import Field

from naklen.catalog.schemas import ChannelSummary, CompetitionSummary, TeamSummary
from naklen.catalog.sports import SportId
from naklen.core.schemas import Schema
from naklen.events.enums import EventStatus, ResultType, Side
from naklen.events.parts import (
    EventStat,
    Fight,
    Incident,
    Laps,
    LineupEntry,
    PeriodScore,
    Score,
    SessionResult,
    TennisGame,
)


class EventBroadcast(Schema):
    channel_id: str
    watch_url: str | None
    is_free_to_air: bool
    is_confirmed: bool


class EventState(Schema):
    """The fields that change during play."""

    id: str
    revision: int
    updated_at: datetime
    status: EventStatus
    minute: int | None
    stoppage_minute: int | None
    period: int | None
    clock: str | None
    home_score: int | None
    away_score: int | None
    period_scores: list[PeriodScore]
    shootout_score: Score | None
    result_type: ResultType | None
    winner: Side | None
    game: TennisGame | None
    fight: Fight | None
    laps: Laps | None
    leaders: list[SessionResult] = Field(description="The first three of a session's results")


class EventSummary(EventState):
    sport_id: SportId
    competition_id: str
    season_id: str | None
    round: str | None
    group_name: str | None
    start_at: datetime = Field(description="12:00 UTC of its date if the time is unconfirmed")
    is_start_time_confirmed: bool
    is_schedule_only: bool
    home_team_id: str | None
    away_team_id: str | None
    title: str | None
    session_type: str | None
    has_no_broadcast: bool
    broadcasts: list[EventBroadcast] = Field(default_factory=list)


class EventList(Schema):
    events: list[EventSummary]
    teams: list[TeamSummary]
    competitions: list[CompetitionSummary]
    channels: list[ChannelSummary]


class DayEventList(EventList):
    next_dates: dict[SportId, date] = Field(
        description="For each sport with no event on this day, its next day with one"
    )


class LiveEventList(Schema):
    events: list[EventState]


class EventFacts(EventSummary):
    """Everything that is stored with one event, all of the same revision."""

    venue_name: str | None
    venue_city: str | None
    referee_name: str | None
    home_formation: str | None
    away_formation: str | None
    incidents: list[Incident]
    lineups: list[LineupEntry]
    stats: list[EventStat]
    results: list[SessionResult]


class EventDetail(EventList, EventFacts):
    """`events` holds the summaries of this event and of those that the id lists name."""

    has_standings: bool = Field(description="Whether the event's season has a table")
    session_ids: list[str] = Field(description="The race weekend by start time, this one included")
    home_form_ids: list[str] = Field(description="The home side's last five results, newest first")
    away_form_ids: list[str]
    meeting_ids: list[str] = Field(description="The sides' last five meetings, newest first")
