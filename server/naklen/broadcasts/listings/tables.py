"""Reads the rows of a CSV or XLSX file by their column headers."""

import csv
import io
import re
import warnings
import zlib
from collections.abc import Iterable, Iterator, Sequence
from enum import StrEnum
from itertools import islice
from typing import IO, NamedTuple
from zipfile import BadZipFile, ZipFile

import charset_normalizer
import openpyxl
from defusedxml import DefusedXmlException

from naklen.core.errors import InvalidInputError, TooLargeError
from naklen.core.text import fold_text

MAX_FILE_BYTES = 16 * 1024 * 1024
MAX_UNCOMPRESSED_BYTES = 64 * 1024 * 1024
MAX_ROW_COUNT = 120_000
MAX_COLUMN_COUNT = 60
MAX_HEADER_ROW = 30
CSV_ENCODINGS = ["utf_8", "cp1254", "utf_16"]
CSV_DELIMITERS = ";,\t|"
ZIP_SIGNATURE = b"PK\x03\x04"
XLS_SIGNATURE = b"\xd0\xcf\x11\xe0"
# openpyxl passes on whatever its parsers raise for a damaged part.
WORKBOOK_ERRORS = (
    *(BadZipFile, zlib.error, OSError, EOFError, SyntaxError),
    *(ValueError, LookupError, TypeError, AttributeError, ArithmeticError, RuntimeError),
)


class Column(StrEnum):
    """The values are the headers that the export writes."""

    DATE = "Tarih"
    TIME = "Saat"
    SPORT = "Spor"
    COMPETITION = "Lig"
    MATCH = "Maç"
    CHANNEL = "Kanal"
    LINK = "Link"
    FREE = "Şifresiz"
    EVENT_ID = "Etkinlik Kodu"


HEADER_PATTERNS = {
    Column.DATE: "tarih|date",
    Column.TIME: "saat|time",
    Column.SPORT: "spor|sport|brans|spor dali",
    Column.COMPETITION: "lig|competition|league|organizasyon|turnuva",
    Column.MATCH: "mac|match|karsilasma",
    Column.CHANNEL: "kanal|kanallar|channels?|yayinci",
    Column.LINK: "link|url|baglanti",
    Column.FREE: "sifresiz|free|free to air",
    Column.EVENT_ID: "etkinlik kodu|event id",
}
REQUIRED_COLUMNS = frozenset({Column.DATE, Column.TIME, Column.MATCH, Column.CHANNEL})


class Row(NamedTuple):
    sheet: str | None
    line: int
    cells: dict[Column, object]
    # In a CSV file, the sign of an unquoted delimiter inside a cell.
    has_extra_cells: bool


def read_rows(file: IO[bytes]) -> list[Row]:
    content = file.read(MAX_FILE_BYTES + 1)
    if len(content) > MAX_FILE_BYTES:
        raise TooLargeError(f"The spreadsheet exceeds {MAX_FILE_BYTES} bytes")
    if content.startswith(XLS_SIGNATURE):
        raise InvalidInputError("The file is an XLS or encrypted workbook; save it as XLSX or CSV")
    tables = read_workbook(content) if content.startswith(ZIP_SIGNATURE) else read_csv(content)
    if not tables:
        raise InvalidInputError(
            f"None of the first {MAX_HEADER_ROW} rows has the headers Tarih, Saat, Maç and Kanal "
            "(or Date, Time, Match and Channel)"
        )
    return [row for sheet, records in tables.items() for row in convert_records(sheet, records)]


def read_csv(content: bytes) -> dict[str | None, list[Sequence[object]]]:
    match = charset_normalizer.from_bytes(content, cp_isolation=CSV_ENCODINGS, threshold=1).best()
    if match is None:
        raise InvalidInputError("The file is neither XLSX nor CSV in UTF-8 or Windows-1254")
    text = str(match)
    first_lines = list(islice(io.StringIO(text, newline=""), MAX_HEADER_ROW))
    for delimiter in CSV_DELIMITERS:
        if any(find_columns(line.split(delimiter, MAX_COLUMN_COUNT)) for line in first_lines):
            reader = csv.reader(
                io.StringIO(text, newline=""),
                delimiter=delimiter,
                skipinitialspace=True,
                strict=True,
            )
            try:
                return {None: limit_records(reader, MAX_ROW_COUNT)}
            except csv.Error as error:
                raise InvalidInputError(
                    f"Line {reader.line_num} or above has a stray or unclosed quotation mark "
                    f"({error})"
                ) from error
    return {}


def read_workbook(content: bytes) -> dict[str | None, list[Sequence[object]]]:
    """Return the visible worksheets that have the required headers."""
    tables: dict[str | None, list[Sequence[object]]] = {}
    try:
        with ZipFile(io.BytesIO(content)) as archive:
            if sum(part.file_size for part in archive.infolist()) > MAX_UNCOMPRESSED_BYTES:
                raise TooLargeError(f"The workbook expands beyond {MAX_UNCOMPRESSED_BYTES} bytes")
        with warnings.catch_warnings(action="ignore"):
            workbook = openpyxl.load_workbook(io.BytesIO(content), read_only=True, data_only=True)
            remaining_count = MAX_ROW_COUNT
            for sheet in workbook.worksheets:
                # Some writers store wrong dimensions, which would cut off rows.
                sheet.reset_dimensions()
                head = sheet.iter_rows(
                    max_row=MAX_HEADER_ROW, max_col=MAX_COLUMN_COUNT, values_only=True
                )
                columns = next(filter(None, map(find_columns, head)), None)
                if columns and sheet.sheet_state == "visible":
                    column_count = max(index for _, index in columns) + 1
                    rows = sheet.iter_rows(max_col=column_count, values_only=True)
                    tables[sheet.title] = limit_records(rows, remaining_count)
                    remaining_count -= len(tables[sheet.title])
    except WORKBOOK_ERRORS as error:
        if isinstance(error.__cause__ or error, DefusedXmlException):
            raise InvalidInputError("The workbook declares an XML entity") from error
        raise InvalidInputError("The file is not a readable XLSX workbook") from error
    return tables


def limit_records(records: Iterable[Sequence[object]], max_count: int) -> list[Sequence[object]]:
    limited = list(islice(records, max_count + 1))
    if len(limited) > max_count:
        raise TooLargeError(f"The spreadsheet exceeds {MAX_ROW_COUNT} rows")
    return limited


def find_columns(record: Sequence[object]) -> list[tuple[Column, int]]:
    """Return the known headers with their indexes, or nothing unless `record` is a header row."""
    headers = [fold_text(re.sub(r"\(.*\)", "", str(cell)[:100])) for cell in record]
    columns = [
        (column, index)
        for index, header in enumerate(headers[:MAX_COLUMN_COUNT])
        for column, pattern in HEADER_PATTERNS.items()
        if re.fullmatch(pattern, header)
    ]
    return columns if dict(columns).keys() >= REQUIRED_COLUMNS else []


def is_blank(cell: object) -> bool:
    return cell is None or (isinstance(cell, str) and not cell.strip())


def convert_records(sheet: str | None, records: list[Sequence[object]]) -> Iterator[Row]:
    header: Sequence[object] = ()
    columns: list[tuple[Column, int]] = []
    for line, record in enumerate(records, start=1):
        if not columns:
            header, columns = record, find_columns(record)
            if len(dict(columns)) < len(columns):
                raise InvalidInputError(f"The header in row {line} has a column twice")
        elif record != header:
            cells = {
                column: record[index]
                for column, index in columns
                if index < len(record) and not is_blank(record[index])
            }
            if cells:
                yield Row(sheet, line, cells, not all(map(is_blank, record[len(header) :])))
