"""Writes the coming week as a workbook that the spreadsheet import reads back."""

import io
from collections import defaultdict
from collections.abc import Iterator, Mapping
from datetime import date, timedelta

from openpyxl import Workbook
from openpyxl.cell.cell import ILLEGAL_CHARACTERS_RE, TYPE_STRING
from openpyxl.styles import Font
from openpyxl.utils import get_column_letter
from sqlalchemy import select
from sqlalchemy.orm import Session

from naklen.broadcasts.listings.candidates import get_local_date
from naklen.broadcasts.listings.channels import NO_BROADCAST_LABEL
from naklen.broadcasts.listings.matcher import UNPLAYED_STATUSES
from naklen.broadcasts.listings.tables import Column
from naklen.broadcasts.listings.writer import load_confirmed_broadcasts
from naklen.broadcasts.overview import list_overviews
from naklen.broadcasts.storage import BroadcastInput
from naklen.catalog.service import list_channels
from naklen.catalog.sports import SPORTS
from naklen.core.clock import ISTANBUL, get_current_time, get_day_bounds
from naklen.core.database import match_any
from naklen.events.models import Event

EXPORT_DAY_COUNT = 7
XLSX_MEDIA_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
COLUMN_WIDTHS = {
    Column.DATE: 12,
    Column.TIME: 8,
    Column.SPORT: 18,
    Column.COMPETITION: 30,
    Column.MATCH: 46,
    Column.CHANNEL: 32,
    Column.LINK: 32,
    Column.FREE: 10,
    Column.EVENT_ID: 18,
}
# The text format keeps Excel from turning a typed 20.05 into a date, or a name into a formula.
TEXT_FORMAT = "@"
DATE_FORMAT = "dd.mm.yyyy"
FREE_LABELS = {True: "Evet", False: "Hayır", None: None}

Cells = dict[Column, object]


def export_listings(session: Session) -> bytes:
    workbook = Workbook()
    sheet = workbook.worksheets[0]
    sheet.title, sheet.freeze_panes = "Yayınlar", "A2"
    for column_number, (column, width) in enumerate(COLUMN_WIDTHS.items(), start=1):
        sheet.cell(1, column_number, column.value).font = Font(bold=True)
        sheet.column_dimensions[get_column_letter(column_number)].width = width
    for row_number, row in enumerate(create_rows(session), start=2):
        for column_number, column in enumerate(COLUMN_WIDTHS, start=1):
            cell, value = sheet.cell(row_number, column_number), row.get(column)
            cell.number_format = DATE_FORMAT if column == Column.DATE else TEXT_FORMAT
            if isinstance(value, str):
                # openpyxl would store text that starts with "=" as a formula.
                cell.value, cell.data_type = ILLEGAL_CHARACTERS_RE.sub("", value), TYPE_STRING
            elif isinstance(value, date):
                cell.value = value
    sheet.auto_filter.ref = sheet.dimensions
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


def create_rows(session: Session) -> Iterator[Cells]:
    start, _ = get_day_bounds(get_local_date(get_current_time()), ISTANBUL)
    events = list_overviews(
        session,
        Event.start_at >= start,
        Event.start_at < start + timedelta(days=EXPORT_DAY_COUNT),
        Event.status.not_in(UNPLAYED_STATUSES),
    )
    channel_names = {channel.id: channel.name for channel in list_channels(session)}
    event_ids = [event.id for event in events]
    sport_rows = session.execute(
        select(Event.id, Event.sport_id).where(match_any(Event.id, event_ids))
    )
    sport_names = {event_id: SPORTS[sport_id].name_tr for event_id, sport_id in sport_rows}
    broadcasts = load_confirmed_broadcasts(session, event_ids)
    for event in events:
        start_at = event.start_at.astimezone(ISTANBUL)
        cells: Cells = {
            Column.DATE: start_at.date(),
            Column.TIME: f"{start_at:%H:%M}" if event.is_start_time_confirmed else None,
            Column.SPORT: sport_names[event.id],
            Column.COMPETITION: event.competition_name,
            Column.MATCH: event.name,
            Column.EVENT_ID: event.id,
        }
        if event.has_no_broadcast:
            yield cells | {Column.CHANNEL: NO_BROADCAST_LABEL}
            continue
        for channel_cells in group_channels(broadcasts.get(event.id, []), channel_names):
            yield cells | channel_cells


def group_channels(broadcasts: list[BroadcastInput], names: Mapping[str, str]) -> list[Cells]:
    """Return one row per distinct link and free-to-air flag, or one blank row."""
    groups = defaultdict(list)
    for item in broadcasts:
        groups[item.watch_url, item.is_free_to_air].append(names[item.channel_id])
    return [
        {Column.CHANNEL: " / ".join(group), Column.LINK: link, Column.FREE: FREE_LABELS[is_free]}
        for (link, is_free), group in groups.items()
    ] or [{}]
