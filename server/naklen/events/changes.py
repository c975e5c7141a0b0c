from dataclasses import dataclass
from typing import Any

from naklen.core.database import JsonObject
from naklen.events.models import Event


@dataclass
class EventChange:
    """What one ingestion did to an event. `previous_values` has only the changed columns."""

    event: Event
    previous_values: JsonObject
    is_new: bool

    def get_previous(self, column_name: str) -> Any:
        return self.previous_values.get(column_name, getattr(self.event, column_name))
