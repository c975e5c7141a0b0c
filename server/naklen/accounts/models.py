from datetime import datetime
from uuid import uuid4

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from naklen.accounts.enums import DeletionStepType, Provider
from naklen.core.clock import get_current_time
from naklen.core.database import Base, JsonObject


class User(Base):
    __tablename__ = "users"
    __table_args__ = (UniqueConstraint("provider", "subject"),)

    id: Mapped[str] = mapped_column(primary_key=True, default=lambda: str(uuid4()))
    provider: Mapped[Provider]
    # The identity token's `sub` claim.
    subject: Mapped[str]
    email: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # As the app last reported it. It only hides ads and authorizes nothing on the server.
    plus_active: Mapped[bool] = mapped_column(default=False)
    plus_expires_at: Mapped[datetime | None]
    # Kept only to revoke the Apple grant when the account is deleted.
    apple_client_id: Mapped[str | None]
    apple_refresh_token: Mapped[str | None]


class PendingDeletionStep(Base):
    """The Apple revocation or the confirmation mail of a deleted account, until it is done."""

    __tablename__ = "pending_deletion_steps"

    id: Mapped[int] = mapped_column(primary_key=True)
    type: Mapped[DeletionStepType]
    arguments: Mapped[JsonObject]
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_current_time)
