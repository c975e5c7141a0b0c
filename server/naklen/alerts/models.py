from datetime import datetime
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    ForeignKey,
    Identity,
    Index,
    PrimaryKeyConstraint,
    UniqueConstraint,
    text,
)
from sqlalchemy.orm import Mapped, mapped_column

from naklen.alerts.enums import AlertType, Language, Platform, RuleScope
from naklen.core.database import Base, JsonObject

FLAG_NAMES = ("kickoff", "goal", "halftime", "period_end", "fulltime")


class Subscriber(Base):
    """The owner of a set of rules: a user with any number of devices, or one guest install."""

    __tablename__ = "alert_subscribers"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    user_id: Mapped[str | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), unique=True
    )


class Device(Base):
    __tablename__ = "devices"
    __table_args__ = (
        Index(None, "subscriber_id", postgresql_include=["platform", "language", "push_token"]),
    )

    install_id: Mapped[UUID] = mapped_column(primary_key=True)
    secret_hash: Mapped[str]
    subscriber_id: Mapped[int] = mapped_column(
        BigInteger, ForeignKey("alert_subscribers.id", ondelete="CASCADE")
    )
    # Not unique: an install that knew another's token could otherwise evict it.
    push_token: Mapped[str] = mapped_column(index=True)
    platform: Mapped[Platform]
    language: Mapped[Language]
    updated_at: Mapped[datetime]


class AlertRule(Base):
    """A subscriber's flags for one team or event; see `rules.compile_rules`."""

    __tablename__ = "alert_rules"
    __table_args__ = (
        PrimaryKeyConstraint(
            "target_id", "scope", "subscriber_id", postgresql_include=list(FLAG_NAMES)
        ),
    )

    target_id: Mapped[str]
    scope: Mapped[RuleScope]
    subscriber_id: Mapped[int] = mapped_column(
        BigInteger, ForeignKey("alert_subscribers.id", ondelete="CASCADE"), index=True
    )
    kickoff: Mapped[bool | None]
    goal: Mapped[bool | None]
    halftime: Mapped[bool | None]
    period_end: Mapped[bool | None]
    fulltime: Mapped[bool | None]


class Alert(Base):
    """A row of the outbox. One event's alerts are delivered in `id` order."""

    __tablename__ = "alerts"
    __table_args__ = (
        UniqueConstraint("event_id", "type", "key"),
        Index("ix_alerts_pending", "event_id", "id", postgresql_where=text("completed_at IS NULL")),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    event_id: Mapped[str] = mapped_column(ForeignKey("events.id", ondelete="CASCADE"))
    type: Mapped[AlertType]
    key: Mapped[str]
    # An `AlertFacts`: the state when the alert occurred, not when it is delivered.
    facts: Mapped[JsonObject]
    occurred_at: Mapped[datetime]
    # The last subscriber whose batch the gateway accepted.
    subscriber_cursor: Mapped[int] = mapped_column(BigInteger, default=0)
    completed_at: Mapped[datetime | None]


class AlertCheckpoint(Base):
    """The score up to which an in-play event's goals are handled, and when it last changed."""

    __tablename__ = "alert_checkpoints"

    event_id: Mapped[str] = mapped_column(
        ForeignKey("events.id", ondelete="CASCADE"), primary_key=True
    )
    home_score: Mapped[int]
    away_score: Mapped[int]
    updated_at: Mapped[datetime]
