"""Create devices, alert rules and the alert outbox"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0004_alerts"
down_revision = "review_items"


def upgrade() -> None:
    op.create_table(
        "alert_subscribers",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("user_id", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_alert_subscribers_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_alert_subscribers")),
        sa.UniqueConstraint("user_id", name=op.f("uq_alert_subscribers_user_id")),
    )
    op.create_table(
        "alert_rules",
        sa.Column("target_id", sa.Text(), nullable=False),
        sa.Column(
            "scope",
            sa.Enum("default", "team", "event", name="rulescope", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("subscriber_id", sa.BigInteger(), nullable=False),
        sa.Column("kickoff", sa.Boolean(), nullable=True),
        sa.Column("goal", sa.Boolean(), nullable=True),
        sa.Column("halftime", sa.Boolean(), nullable=True),
        sa.Column("period_end", sa.Boolean(), nullable=True),
        sa.Column("fulltime", sa.Boolean(), nullable=True),
        sa.ForeignKeyConstraint(
            ["subscriber_id"],
            ["alert_subscribers.id"],
            name=op.f("fk_alert_rules_subscriber_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "target_id",
            "scope",
            "subscriber_id",
            name=op.f("pk_alert_rules"),
            postgresql_include=["kickoff", "goal", "halftime", "period_end", "fulltime"],
        ),
    )
    op.create_index(
        op.f("ix_alert_rules_subscriber_id"), "alert_rules", ["subscriber_id"], unique=False
    )
    op.create_table(
        "devices",
        sa.Column("install_id", sa.Uuid(), nullable=False),
        sa.Column("secret_hash", sa.Text(), nullable=False),
        sa.Column("subscriber_id", sa.BigInteger(), nullable=False),
        sa.Column("push_token", sa.Text(), nullable=False),
        sa.Column(
            "platform",
            sa.Enum("ios", "android", name="platform", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "language",
            sa.Enum("tr", "en", name="language", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["subscriber_id"],
            ["alert_subscribers.id"],
            name=op.f("fk_devices_subscriber_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("install_id", name=op.f("pk_devices")),
    )
    op.create_index(op.f("ix_devices_push_token"), "devices", ["push_token"], unique=False)
    op.create_index(
        op.f("ix_devices_subscriber_id"),
        "devices",
        ["subscriber_id"],
        unique=False,
        postgresql_include=["platform", "language", "push_token"],
    )
    op.create_table(
        "alert_checkpoints",
        sa.Column("event_id", sa.Text(), nullable=False),
        sa.Column("home_score", sa.Integer(), nullable=False),
        sa.Column("away_score", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["event_id"],
            ["events.id"],
            name=op.f("fk_alert_checkpoints_event_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("event_id", name=op.f("pk_alert_checkpoints")),
    )
    op.create_table(
        "alerts",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("event_id", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "kickoff",
                "goal",
                "goalCancelled",
                "halftime",
                "periodEnd",
                "fulltime",
                name="alerttype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column(
            "facts", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("subscriber_cursor", sa.BigInteger(), nullable=False),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_alerts_event_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_alerts")),
        sa.UniqueConstraint("event_id", "type", "key", name=op.f("uq_alerts_event_id_type_key")),
    )
    op.create_index(
        "ix_alerts_pending",
        "alerts",
        ["event_id", "id"],
        unique=False,
        postgresql_where=sa.text("completed_at IS NULL"),
    )


def downgrade() -> None:
    op.drop_index(
        "ix_alerts_pending", table_name="alerts", postgresql_where=sa.text("completed_at IS NULL")
    )
    op.drop_table("alerts")
    op.drop_table("alert_checkpoints")
    op.drop_index(
        op.f("ix_devices_subscriber_id"),
        table_name="devices",
        postgresql_include=["platform", "language", "push_token"],
    )
    op.drop_index(op.f("ix_devices_push_token"), table_name="devices")
    op.drop_table("devices")
    op.drop_index(op.f("ix_alert_rules_subscriber_id"), table_name="alert_rules")
    op.drop_table("alert_rules")
    op.drop_table("alert_subscribers")
