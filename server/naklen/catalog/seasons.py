"""Season labels and identifiers."""

from collections.abc import Iterable
from typing import Annotated

from pydantic import StringConstraints
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from naklen.catalog.models import Season

SeasonLabel = Annotated[str, StringConstraints(pattern=r"^[0-9]{4}(/[0-9]{2})?$")]


def get_season_id(competition_id: str, label: str) -> str:
    return f"{competition_id}-{label.replace('/', '-')}"


def ensure_seasons(session: Session, seasons: Iterable[tuple[str, str]]) -> None:
    """Insert each missing `(competition_id, label)` pair."""
    rows = [
        {
            "id": get_season_id(competition_id, label),
            "competition_id": competition_id,
            "label": label,
        }
        for competition_id, label in sorted(set(seasons))
    ]
    if rows:
        session.execute(insert(Season).on_conflict_do_nothing(), rows)
