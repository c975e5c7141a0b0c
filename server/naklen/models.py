"""Imports every model, so that `Base.metadata` describes the whole schema."""

import naklen.accounts.models
import naklen.alerts.models
import naklen.broadcasts.listings.models
import naklen.broadcasts.models
import naklen.catalog.models
import naklen.events.models
import naklen.ingestion.models
import naklen.standings.models
import naklen.sync.models  # noqa: F401
from naklen.core.database import Base

metadata = Base.metadata
