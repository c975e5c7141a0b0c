"""Create the review queue"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "review_items"
down_revision = "0002_users"


def upgrade() -> None:
    op.create_table(
        "review_items",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "bound",
                "created",
                "dismissed",
                name="reviewstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "reason",
            sa.Enum(
                "time_mismatch",
                "sides_reversed",
                "team_conflict",
                "competition_mismatch",
                "multiple_candidates",
                "competing_rows",
                name="reviewreason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "source",
            sa.Enum(
                "operator", "feed", "xmltv", name="broadcastsource", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "sport_id",
            sa.Enum(
                "football",
                "basketball",
                "volleyball",
                "tennis",
                "handball",
                "mma",
                "american_football",
                "motorsport",
                name="sportid",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("competition_name", sa.Text(), nullable=True),
        sa.Column(
            "broadcasts", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column("event_id", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_review_items_event_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_review_items")),
    )
    op.create_index(op.f("ix_review_items_event_id"), "review_items", ["event_id"], unique=False)
    op.create_index(
        op.f("ix_review_items_status_start_at"),
        "review_items",
        ["status", "start_at"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_review_items_status_start_at"), table_name="review_items")
    op.drop_index(op.f("ix_review_items_event_id"), table_name="review_items")
    op.drop_table("review_items")
