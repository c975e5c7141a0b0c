"""Create the sync tables and the pending deletion steps"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0005_sync"
down_revision = "0004_alerts"


def upgrade() -> None:
    op.create_table(
        "pending_deletion_steps",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "revoke_apple_token",
                "send_confirmation",
                name="deletionsteptype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "arguments", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pending_deletion_steps")),
    )
    op.create_table(
        "sync_receipts",
        sa.Column("user_id", sa.Text(), nullable=False),
        sa.Column("digest", sa.Text(), nullable=False),
        sa.Column("stored_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_sync_receipts_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "digest", name=op.f("pk_sync_receipts")),
    )
    op.create_index(
        op.f("ix_sync_receipts_stored_at"), "sync_receipts", ["stored_at"], unique=False
    )
    op.create_table(
        "sync_records",
        sa.Column("user_id", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "favorite",
                "alert_preference",
                "setting",
                name="recordtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column(
            "content", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("moved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("stored_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_sync_records_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "type", "key", name=op.f("pk_sync_records")),
    )
    op.create_index(
        "ix_sync_records_tombstones",
        "sync_records",
        ["stored_at"],
        unique=False,
        postgresql_where=sa.text("deleted"),
    )
    op.create_table(
        "sync_states",
        sa.Column("user_id", sa.Text(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("purged_revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_sync_states_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_sync_states")),
    )


def downgrade() -> None:
    op.drop_table("sync_states")
    op.drop_index(
        "ix_sync_records_tombstones", table_name="sync_records", postgresql_where=sa.text("deleted")
    )
    op.drop_table("sync_records")
    op.drop_index(op.f("ix_sync_receipts_stored_at"), table_name="sync_receipts")
    op.drop_table("sync_receipts")
    op.drop_table("pending_deletion_steps")
