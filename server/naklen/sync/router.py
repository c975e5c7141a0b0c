from fastapi import APIRouter

from naklen.accounts.dependencies import CurrentUser
from naklen.core.dependencies import DatabaseSession
from naklen.sync import service
from naklen.sync.schemas import SyncRequest, SyncResponse

router = APIRouter(tags=["sync"])


@router.post("/sync")
def synchronize_records(
    request: SyncRequest, user: CurrentUser, session: DatabaseSession
) -> SyncResponse:
    """Merges the uploaded edits by `updatedAt`, and returns the changes after `cursor`."""
    return service.synchronize_records(session, user, request)
