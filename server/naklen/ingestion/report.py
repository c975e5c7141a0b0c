"""The outcome of ingesting one feed document."""

from collections.abc import Iterable

from pydantic import Field

from naklen.core.errors import FieldError
from naklen.core.schemas import Schema


class IngestionReport(Schema):
    created: int = 0
    updated: int = 0
    unchanged: int = 0
    ignored: int = Field(0, description="Older than the stored record, or outranked by it")
    rejected: int = 0
    errors: list[FieldError] = Field(default_factory=list)
    event_ids: dict[str, str] = Field(default_factory=dict, description="By the source's own id")

    def reject_record(self, position: str, details: Iterable[FieldError]) -> None:
        self.rejected += 1
        for detail in details:
            field = position if detail.field == "(root)" else f"{position}.{detail.field}"
            self.errors.append(detail.model_copy(update={"field": field}))
