from datetime import date
from enum import StrEnum

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from naklen.core.database import Base


class BroadcastSource(StrEnum):
    OPERATOR = "operator"
    FEED = "feed"
    XMLTV = "xmltv"


class Broadcast(Base):
    """A confirmed listing. Each source keeps its own rows, so none overwrites another's."""

    __tablename__ = "broadcasts"

    event_id: Mapped[str] = mapped_column(
        ForeignKey("events.id", ondelete="CASCADE"), primary_key=True
    )
    source: Mapped[BroadcastSource] = mapped_column(primary_key=True)
    channel_id: Mapped[str] = mapped_column(ForeignKey("channels.id"), primary_key=True)
    # Null means the channel's own value.
    watch_url: Mapped[str | None]
    is_free_to_air: Mapped[bool | None]


class BroadcastRemoval(Base):
    """A channel that the operator removed from an event; no feed, guide or rule restores it."""

    __tablename__ = "broadcast_removals"

    event_id: Mapped[str] = mapped_column(
        ForeignKey("events.id", ondelete="CASCADE"), primary_key=True
    )
    channel_id: Mapped[str] = mapped_column(ForeignKey("channels.id"), primary_key=True)


class RightsRule(Base):
    """A broadcaster's rights to a competition; it gives unconfirmed broadcasts."""

    __tablename__ = "rights_rules"

    id: Mapped[str] = mapped_column(primary_key=True)
    competition_id: Mapped[str] = mapped_column(ForeignKey("competitions.id"))
    channel_id: Mapped[str] = mapped_column(ForeignKey("channels.id"))
    starts_on: Mapped[date]
    ends_on: Mapped[date]
    evidence: Mapped[str]
    # A removed rule keeps its row, so that `load-catalog` does not restore it.
    is_removed: Mapped[bool] = mapped_column(default=False)
    is_operator_edited: Mapped[bool] = mapped_column(default=False)
