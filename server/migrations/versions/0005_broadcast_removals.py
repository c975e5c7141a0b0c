"""Create the broadcast removals"""

import sqlalchemy as sa
from alembic import op

revision = "broadcast_removals"
down_revision = "0005_sync"


def upgrade() -> None:
    op.create_table(
        "broadcast_removals",
        sa.Column("event_id", sa.Text(), nullable=False),
        sa.Column("channel_id", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["event_id"],
            ["events.id"],
            name=op.f("fk_broadcast_removals_event_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["channel_id"], ["channels.id"], name=op.f("fk_broadcast_removals_channel_id")
        ),
        sa.PrimaryKeyConstraint("event_id", "channel_id", name=op.f("pk_broadcast_removals")),
    )


def downgrade() -> None:
    op.drop_table("broadcast_removals")
