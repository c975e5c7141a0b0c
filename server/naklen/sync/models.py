from datetime import datetime

from sqlalchemy import BigInteger, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from naklen.core.database import Base, JsonObject
from naklen.sync.merge import RecordType


class SyncState(Base):
    __tablename__ = "sync_states"

    user_id: Mapped[str] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    # Incremented by each sync that changes a record. A device's cursor is one of its values.
    revision: Mapped[int] = mapped_column(BigInteger)
    # The highest revision of a purged tombstone. An older cursor has missed that removal.
    purged_revision: Mapped[int] = mapped_column(BigInteger)


class SyncRecord(Base):
    """A favourite, an alert preference or one setting."""

    __tablename__ = "sync_records"
    __table_args__ = (
        Index("ix_sync_records_tombstones", "stored_at", postgresql_where=text("deleted")),
    )

    user_id: Mapped[str] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    type: Mapped[RecordType] = mapped_column(primary_key=True)
    key: Mapped[str] = mapped_column(primary_key=True)
    content: Mapped[JsonObject]
    deleted: Mapped[bool]
    updated_at: Mapped[datetime]
    moved_at: Mapped[datetime | None]
    revision: Mapped[int] = mapped_column(BigInteger)
    # The server's time of the last write, from which a tombstone's retention counts.
    stored_at: Mapped[datetime]


class SyncReceipt(Base):
    """The digest of a processed edit, by which a retried upload is recognized."""

    __tablename__ = "sync_receipts"

    user_id: Mapped[str] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    digest: Mapped[str] = mapped_column(primary_key=True)
    stored_at: Mapped[datetime] = mapped_column(index=True)
