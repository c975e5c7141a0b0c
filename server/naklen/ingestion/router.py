from naklen.core.dependencies import DatabaseSession, create_operator_router
from naklen.ingestion.feed import FeedDocument
from naklen.ingestion.report import IngestionReport
from naklen.ingestion.service import ingest_feed

router = create_operator_router()


@router.post("/feed")
def post_feed(document: FeedDocument, session: DatabaseSession) -> IngestionReport:
    """Ingest a feed document. Invalid records are listed in `errors`; the others are stored."""
    return ingest_feed(session, document)
