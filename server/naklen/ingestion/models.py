from datetime import datetime

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from naklen.core.database import Base


class EventSourceId(Base):
    """The id under which one source knows an event."""

    __tablename__ = "event_source_ids"

    source_name: Mapped[str] = mapped_column(primary_key=True)
    external_id: Mapped[str] = mapped_column(primary_key=True)
    event_id: Mapped[str] = mapped_column(ForeignKey("events.id", ondelete="CASCADE"), index=True)


class SourceStatus(Base):
    """The outcome of a source's latest pull, for the operator's daily mail."""

    __tablename__ = "source_statuses"

    name: Mapped[str] = mapped_column(primary_key=True)
    last_success_at: Mapped[datetime | None]
    last_error: Mapped[str | None]
