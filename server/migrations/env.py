"""Runs migrations on DATABASE_URL, or on the `database_url` attribute that a caller sets."""

import os

from alembic import context

from naklen.core.database import create_database_engine
from naklen.models import metadata

engine = create_database_engine(
    context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]
)
with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=metadata)
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
