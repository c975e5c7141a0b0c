"""Converts a spreadsheet's rows to listings."""

import re
import unicodedata
from collections.abc import Callable
from datetime import datetime
from typing import IO, TypeVar

from pydantic import TypeAdapter, ValidationError

from naklen.broadcasts.listings import cells
from naklen.broadcasts.listings.channels import ChannelDirectory, is_no_broadcast
from naklen.broadcasts.listings.competitions import CompetitionDirectory
from naklen.broadcasts.listings.listing import Listing, Subject, create_subject
from naklen.broadcasts.listings.markers import find_sport, has_not_live_marker, names_other_sport
from naklen.broadcasts.listings.plan import Outcome
from naklen.broadcasts.listings.report import LineResult
from naklen.broadcasts.listings.tables import Column, Row, read_rows
from naklen.broadcasts.models import BroadcastSource
from naklen.broadcasts.storage import BroadcastInput, create_broadcast
from naklen.catalog.sports import SPORTS, SportId
from naklen.core.clock import ISTANBUL, get_unconfirmed_start
from naklen.core.errors import MAX_REPORTED_VALUE_LENGTH, InvalidInputError
from naklen.core.schemas import HttpsUrl
from naklen.core.text import fold_text

MAX_TEXT_LENGTH = 500
CONTROL_CHARACTER_PATTERN = re.compile(r"[\x00-\x1f\x7f-\x9f\ud800-\udfff]")
LINK_ADAPTER: TypeAdapter[str] = TypeAdapter(HttpsUrl)

Value = TypeVar("Value")


def parse_text(cell: object) -> str:
    text = " ".join(unicodedata.normalize("NFC", str(cell)).split())
    if len(text) > MAX_TEXT_LENGTH:
        raise ValueError(f"must have at most {MAX_TEXT_LENGTH} characters")
    if CONTROL_CHARACTER_PATTERN.search(text):
        raise ValueError("must not contain a control character")
    return text


def parse_title(cell: object) -> str:
    title = parse_text(cell)
    if not fold_text(title):
        raise ValueError("must contain a letter or a digit")
    return title


def parse_link(cell: object) -> str:
    try:
        return LINK_ADAPTER.validate_python(str(cell))
    except ValidationError as error:
        raise ValueError("must be an https:// URL with a host and no credentials") from error


def parse_sport(cell: object) -> SportId:
    sport_id = find_sport(parse_text(cell))
    if sport_id is None:
        raise ValueError("is not one of the eight supported sports")
    return sport_id


def parse_channel_text(cell: object) -> str:
    """Keep a line break as a separator of channels."""
    return parse_text(str(cell).strip().replace("\n", " / "))


def parse_optional(row: Row, column: Column, parse: Callable[[object], Value]) -> Value | None:
    return parse_required(row, column, parse) if column in row.cells else None


def parse_required(row: Row, column: Column, parse: Callable[[object], Value]) -> Value:
    if column not in row.cells:
        raise InvalidInputError.from_field(column, None, "is required")
    try:
        return parse(row.cells[column])
    except ValueError as error:
        raise InvalidInputError.from_field(column, row.cells[column], str(error)) from error


def read_spreadsheet(
    file: IO[bytes], channels: ChannelDirectory, competitions: CompetitionDirectory
) -> list[tuple[LineResult, Listing | None]]:
    """Return each row's result with its listing; an invalid row is rejected and has none."""
    rows = read_rows(file)
    date_order = cells.detect_date_order(row.cells.get(Column.DATE) for row in rows)
    entries: list[tuple[LineResult, Listing | None]] = []
    for row in rows:
        title = " ".join(str(row.cells.get(Column.MATCH, ""))[:MAX_REPORTED_VALUE_LENGTH].split())
        result = LineResult(line=row.line, sheet=row.sheet, title=title)
        try:
            broadcasts, result.unknown_channels = read_broadcasts(row, channels)
            entries.append((result, read_listing(row, date_order, broadcasts, competitions)))
        except InvalidInputError as error:
            result.outcome, result.reason = Outcome.REJECTED, str(error)
            entries.append((result, None))
    return entries


def read_listing(
    row: Row,
    date_order: cells.DateOrder,
    broadcasts: tuple[BroadcastInput, ...] | None,
    competitions: CompetitionDirectory,
) -> Listing:
    if row.has_extra_cells:
        raise InvalidInputError("The row has more cells than the header; quote a cell with a comma")
    event_id = parse_optional(row, Column.EVENT_ID, parse_text)
    if event_id is None:
        for column in (Column.DATE, Column.TIME, Column.MATCH, Column.CHANNEL):
            parse_required(row, column, str)
    day = parse_required(row, Column.DATE, lambda cell: cells.parse_date(cell, date_order))
    time = parse_optional(row, Column.TIME, cells.parse_time)
    subject = read_subject(row, competitions)
    description = f"{subject.title} / {subject.competition_name or ''}"
    if event_id is None and has_not_live_marker(description):
        raise InvalidInputError("The row is a replay or a studio show")
    if event_id is None and is_unsupported_variant(subject):
        raise InvalidInputError("The competition is not in one of the eight supported sports")
    return Listing(
        source=BroadcastSource.OPERATOR,
        subject=subject,
        start_at=datetime.combine(day, time, ISTANBUL) if time else get_unconfirmed_start(day),
        broadcasts=broadcasts,
        event_id=event_id,
        has_time=time is not None,
    )


def is_unsupported_variant(subject: Subject) -> bool:
    """Whether clubs meet in a sport such as futsal. "Delray Beach" is a tennis tournament."""
    is_individual = subject.sport_id and SPORTS[subject.sport_id].is_individual
    if is_individual or subject.competition_id or not subject.side_names:
        return False
    return names_other_sport(subject.competition_name or "")


def read_subject(row: Row, competitions: CompetitionDirectory) -> Subject:
    sport_id = parse_optional(row, Column.SPORT, parse_sport)
    name = parse_optional(row, Column.COMPETITION, parse_text)
    name = name if name and fold_text(name) else None
    competition = competitions.find_competition(name, sport_id) if name else None
    title = parse_required(row, Column.MATCH, parse_title)
    if competition is None and name:
        sport_id = sport_id or find_sport(name)
    sport_name = str(row.cells.get(Column.SPORT, ""))
    subject = create_subject(title, sport_id, competition, name, sport_name=sport_name)
    if subject.sport_id is None and subject.side_texts:
        return create_subject(title, find_sport(subject.side_texts[-1]), None, name)
    return subject


def read_broadcasts(
    row: Row, channels: ChannelDirectory
) -> tuple[tuple[BroadcastInput, ...] | None, tuple[str, ...]]:
    """Return the value of `Listing.broadcasts`, and the names of the unknown channels."""
    text = parse_optional(row, Column.CHANNEL, parse_channel_text) or ""
    watch_url = parse_optional(row, Column.LINK, parse_link)
    is_free_to_air = parse_optional(row, Column.FREE, cells.parse_boolean)
    if is_no_broadcast(text):
        return (), ()
    channel_ids, unknown_names = channels.resolve_names(text)
    broadcasts = tuple(create_broadcast(item, watch_url, is_free_to_air) for item in channel_ids)
    return broadcasts or None, tuple(unknown_names)
