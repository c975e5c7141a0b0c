import io
import re
from pathlib import Path

from naklen.ingestion.feed import FeedEvent
from naklen.ingestion.service import import_feed

MANUAL = (Path(__file__).parents[3] / "docs" / "feed-format.md").read_text(encoding="utf-8")


def test_example_document_imports(services):
    example = re.search(r"```json\n(.*?)```", MANUAL, re.DOTALL)[1]

    with services.begin_transaction() as session:
        report = import_feed(session, io.BytesIO(example.encode()))

    assert (report.created, report.errors) == (1, [])


def test_every_event_field_is_documented():
    names = [field.alias for field in FeedEvent.model_fields.values()]

    assert [name for name in names if f"`{name}`" not in MANUAL] == []
