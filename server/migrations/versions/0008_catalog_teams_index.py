"""Index the teams that have colours, which search lists first."""

import sqlalchemy as sa
from alembic import op

revision = "catalog_teams_index"
down_revision = "alias_index_without_pending_list"


def upgrade() -> None:
    op.create_index(
        "ix_teams_with_colors",
        "teams",
        ["id"],
        postgresql_where=sa.text("primary_color IS NOT NULL"),
    )


def downgrade() -> None:
    op.drop_index("ix_teams_with_colors", "teams")
