"""Season labels and identifiers."""

import re
from collections.abc import Iterable
from typing import Annotated

from pydantic import AfterValidator, Field
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from naklen.catalog.models import Season

SEASON_LABEL_PATTERN = r"^[0-9]{4}(/[0-9]{2})?$"


def create_split_season_label(start_year: int) -> str:
    return f"{start_year}/{(start_year + 1) % 100:02}"


def validate_season_label(label: str) -> str:
    is_well_formed = re.fullmatch(SEASON_LABEL_PATTERN, label)
    if not is_well_formed or label not in (label[:4], create_split_season_label(int(label[:4]))):
        raise ValueError("must be a year or two consecutive years, such as 2026 or 2026/27")
    return label


SeasonLabel = Annotated[
    str,
    Field(json_schema_extra={"pattern": SEASON_LABEL_PATTERN}),
    AfterValidator(validate_season_label),
]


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
