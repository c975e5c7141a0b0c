from collections.abc import Sequence

from sqlalchemy.orm import Session

from naklen.events.changes import EventChange


def record_alerts(session: Session, changes: Sequence[EventChange]) -> None:
    """Write the alerts that `changes` cause, in the ingestion's transaction."""
