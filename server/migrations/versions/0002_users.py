"""Create the users"""

import sqlalchemy as sa
from alembic import op

revision = "0002_users"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "users",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column(
            "provider",
            sa.Enum("apple", "google", name="provider", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("plus_active", sa.Boolean(), nullable=False),
        sa.Column("plus_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("apple_client_id", sa.Text(), nullable=True),
        sa.Column("apple_refresh_token", sa.Text(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("provider", "subject", name=op.f("uq_users_provider_subject")),
    )


def downgrade() -> None:
    op.drop_table("users")
