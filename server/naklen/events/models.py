from datetime import datetime

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from naklen.catalog.sports import SportId
from naklen.core.database import Base, JsonObject
from naklen.events.enums import EventStatus, ResultType, Side, SourceKind


class Event(Base):
    """A match, fight or race session.

    The JSON columns hold the models of `events.parts`. They are always written and read with
    their event, so one revision describes the score and the timeline together.
    """

    __tablename__ = "events"
    __table_args__ = (
        Index(None, "season_id", "start_at"),
        Index(None, "participant_ids", postgresql_using="gin"),
        Index(
            "ix_events_in_play", "start_at", postgresql_where=text("status IN ('live', 'halftime')")
        ),
    )

    id: Mapped[str] = mapped_column(primary_key=True)
    # Season, round and participants: identifies the event across sources, whatever its date.
    identity_key: Mapped[str] = mapped_column(index=True)
    revision: Mapped[int] = mapped_column(default=1)
    # When the sporting data last changed; a broadcast edit increments only `revision`.
    updated_at: Mapped[datetime]
    source_kind: Mapped[SourceKind]
    source_name: Mapped[str]
    source_updated_at: Mapped[datetime | None]

    sport_id: Mapped[SportId]
    competition_id: Mapped[str] = mapped_column(ForeignKey("competitions.id"))
    # Null only for a schedule-only event.
    season_id: Mapped[str | None] = mapped_column(ForeignKey("seasons.id"))
    round: Mapped[str | None]
    group_name: Mapped[str | None]
    start_at: Mapped[datetime] = mapped_column(index=True)
    is_start_time_confirmed: Mapped[bool] = mapped_column(default=True)
    is_start_set_by_operator: Mapped[bool] = mapped_column(default=False)
    has_no_broadcast: Mapped[bool] = mapped_column(default=False)

    home_team_id: Mapped[str | None] = mapped_column(ForeignKey("teams.id"))
    away_team_id: Mapped[str | None] = mapped_column(ForeignKey("teams.id"))
    # Both sides, or every driver and constructor of a session.
    participant_ids: Mapped[list[str]] = mapped_column(default=list)
    title: Mapped[str | None]
    session_type: Mapped[str | None]

    status: Mapped[EventStatus] = mapped_column(default=EventStatus.SCHEDULED)
    minute: Mapped[int | None]
    stoppage_minute: Mapped[int | None]
    period: Mapped[int | None]
    clock: Mapped[str | None]
    home_score: Mapped[int | None]
    away_score: Mapped[int | None]
    period_scores: Mapped[list[JsonObject]] = mapped_column(default=list)
    shootout_score: Mapped[JsonObject | None]
    result_type: Mapped[ResultType | None]
    winner: Mapped[Side | None]
    game: Mapped[JsonObject | None]
    fight: Mapped[JsonObject | None]
    laps: Mapped[JsonObject | None]

    venue_name: Mapped[str | None]
    venue_city: Mapped[str | None]
    referee_name: Mapped[str | None]
    home_formation: Mapped[str | None]
    away_formation: Mapped[str | None]
    results: Mapped[list[JsonObject]] = mapped_column(default=list)
    incidents: Mapped[list[JsonObject]] = mapped_column(default=list)
    lineups: Mapped[list[JsonObject]] = mapped_column(default=list)
    stats: Mapped[list[JsonObject]] = mapped_column(default=list)
