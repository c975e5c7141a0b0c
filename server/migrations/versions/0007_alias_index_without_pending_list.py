"""Update the aliases' trigram index at once, instead of through a pending list."""

from alembic import op

revision = "alias_index_without_pending_list"
down_revision = "broadcast_removals"


def upgrade() -> None:
    op.execute("ALTER INDEX ix_team_aliases_key_trigram SET (fastupdate = off)")
    op.execute("SELECT gin_clean_pending_list('ix_team_aliases_key_trigram')")


def downgrade() -> None:
    op.execute("ALTER INDEX ix_team_aliases_key_trigram RESET (fastupdate)")
