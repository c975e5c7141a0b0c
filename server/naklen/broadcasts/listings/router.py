from typing import Annotated

from fastapi import File, Query, Response, UploadFile

from naklen.broadcasts.listings import export, review_actions, schedule_only, service
from naklen.broadcasts.listings.report import ImportReport
from naklen.broadcasts.listings.schemas import ReviewItemSummary, ReviewQueue, ReviewResolution
from naklen.core.dependencies import DatabaseSession, create_operator_router
from naklen.core.schemas import Identifier

router = create_operator_router()

DryRunParameter = Annotated[bool, Query(alias="dryRun", description="Report, and store nothing")]


@router.post("/listings")
def import_listings(
    session: DatabaseSession,
    file: Annotated[UploadFile, File(description="CSV or XLSX")],
    is_dry_run: DryRunParameter = False,
) -> ImportReport:
    """Import a spreadsheet. An invalid row is rejected; the others are stored."""
    return service.import_spreadsheet(session, file.file, is_dry_run=is_dry_run)


@router.post("/xmltv")
def import_xmltv(
    session: DatabaseSession,
    file: Annotated[UploadFile, File(description="XMLTV, plain or gzipped")],
    is_dry_run: DryRunParameter = False,
) -> ImportReport:
    """Import an XMLTV guide."""
    return service.import_xmltv(session, file.file, is_dry_run=is_dry_run)


@router.get(
    "/listings/export",
    response_class=Response,
    responses={200: {"content": {export.XLSX_MEDIA_TYPE: {}}}},
)
def export_listings(session: DatabaseSession) -> Response:
    """The next 7 days as an XLSX workbook that can be filled in and imported."""
    headers = {"Content-Disposition": 'attachment; filename="naklen-yayinlar.xlsx"'}
    return Response(export.export_listings(session), 200, headers, export.XLSX_MEDIA_TYPE)


@router.delete("/schedule-only-events/{event_id}", status_code=204)
def delete_schedule_only_event(session: DatabaseSession, event_id: Identifier) -> None:
    """Delete an event that a spreadsheet created."""
    schedule_only.delete_schedule_only_event(session, event_id)


@router.get("/review-items")
def list_review_items(
    session: DatabaseSession, include_past: Annotated[bool, Query(alias="includePast")] = False
) -> ReviewQueue:
    """The open review items. Those that started over a day ago need `includePast`."""
    return review_actions.load_review_queue(session, include_past=include_past)


@router.post("/review-items/{item_id}/resolution")
def resolve_review_item(
    session: DatabaseSession, item_id: Identifier, resolution: ReviewResolution
) -> ReviewItemSummary:
    """Bind the listing to an event, create a schedule-only event for it, or dismiss it."""
    return review_actions.resolve_review_item(session, item_id, resolution)
