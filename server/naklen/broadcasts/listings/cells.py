"""Parses date, time and yes/no cells as spreadsheets store them and people type them."""

import re
from collections.abc import Iterable
from datetime import date, datetime, time, timedelta
from enum import Enum, auto

from naklen.core.clock import MAX_DATE, MIN_DATE
from naklen.core.text import fold_text

MONTH_PREFIXES = (
    ("oca", "sub", "mar", "nis", "may", "haz", "tem", "agu", "eyl", "eki", "kas", "ara"),
    ("jan", "feb", "mar", "apr", "may", "jun", "jul", "aug", "sep", "oct", "nov", "dec"),
)
MONTHS = {prefix: index + 1 for names in MONTH_PREFIXES for index, prefix in enumerate(names)}
EXCEL_EPOCH = date(1899, 12, 30)
DATE_MESSAGE = "must be a date such as 17.01.2027"

ISO_DATE_PATTERN = re.compile(r"(\d{4})([-./]?)(\d\d?)\2(\d\d?)(?!\d)")
NUMERIC_DATE_PATTERN = re.compile(r"(?<!\d)(\d\d?)([-./]) ?(\d\d?)\2 ?(\d{4}|\d\d)(?!\d)")
NAMED_DATE_PATTERNS = (
    re.compile(r"\b(?P<day>\d\d?) (?P<month>[a-z]{3})[a-z]* (?P<year>\d{4}|\d\d)\b"),
    re.compile(r"\b(?P<month>[a-z]{3})[a-z]* (?P<day>\d\d?) (?P<year>\d{4})\b"),
)
TIME_PATTERN = re.compile(
    r"(?P<hour>[01]?\d|2[0-3])(?:(?P<separator>[:.,])(?P<minute>[0-5]\d?)(?:[:.]\d\d)?)?"
    r"\s?(?P<period>am|pm|öö|ös)?"
)
BOOLEANS = dict.fromkeys(
    ("evet", "e", "yes", "y", "true", "dogru", "1", "x", "var", "sifresiz", "free"), True
) | dict.fromkeys(("hayir", "h", "no", "n", "false", "yanlis", "0", "yok", "sifreli"), False)


class DateOrder(Enum):
    """How a file orders day and month in dates with slashes or hyphens."""

    DAY_FIRST = auto()
    MONTH_FIRST = auto()
    UNKNOWN = auto()


def detect_date_order(cells: Iterable[object]) -> DateOrder:
    """Return the order that a number above 12 proves, unless the file contradicts itself."""
    orders = set()
    for text in {cell for cell in cells if isinstance(cell, str)}:
        match = NUMERIC_DATE_PATTERN.search(text)
        if match and int(match[1]) > 12:
            orders.add(DateOrder.DAY_FIRST)
        elif match and int(match[3]) > 12:
            orders.add(DateOrder.MONTH_FIRST)
    return orders.pop() if len(orders) == 1 else DateOrder.UNKNOWN


def parse_date(cell: object, order: DateOrder) -> date:
    if isinstance(cell, date):
        day = date(cell.year, cell.month, cell.day)
    elif re.fullmatch(r"[3-7]\d{4}", text := str(cell).strip()):
        day = EXCEL_EPOCH + timedelta(days=int(text))
    else:
        year, month, day_of_month = split_date(text, order)
        try:
            day = date(year + 2000 if year < 100 else year, month, day_of_month)
        except ValueError as error:
            raise ValueError(DATE_MESSAGE) from error
    if not MIN_DATE <= day <= MAX_DATE:
        raise ValueError(f"must be between {MIN_DATE} and {MAX_DATE}")
    return day


def split_date(text: str, order: DateOrder) -> tuple[int, int, int]:
    if match := ISO_DATE_PATTERN.match(text):
        return int(match[1]), int(match[3]), int(match[4])
    if match := NUMERIC_DATE_PATTERN.search(text):
        first, second, year = int(match[1]), int(match[3]), int(match[4])
        if match[2] == "." or order == DateOrder.DAY_FIRST or first > 12 or first == second:
            return year, second, first
        if order == DateOrder.MONTH_FIRST:
            return year, first, second
        raise ValueError("may be day/month or month/day; write it with dots, as 17.01.2027")
    for pattern in NAMED_DATE_PATTERNS:
        if (match := pattern.search(fold_text(text))) and match["month"] in MONTHS:
            return int(match["year"]), MONTHS[match["month"]], int(match["day"])
    raise ValueError(DATE_MESSAGE)


def parse_time(cell: object) -> time:
    if isinstance(cell, datetime) and cell.time() == time() and cell.year > 1904:
        raise ValueError("was turned into a date by the spreadsheet; type it as 20:45")
    if isinstance(cell, timedelta) and timedelta() <= cell < timedelta(days=1):
        cell = datetime.combine(EXCEL_EPOCH, time()) + cell
    if isinstance(cell, datetime | time):
        # A fraction of a day is often stored a moment short of the minute.
        minutes = cell.hour * 60 + cell.minute + round(cell.second / 60)
        return time(*divmod(min(minutes, 24 * 60 - 1), 60))
    match = TIME_PATTERN.fullmatch(str(cell).strip().lower())
    if match is None or (match["separator"] == ":" and len(match["minute"]) == 1):
        raise ValueError("must be a time such as 20:45")
    hour = int(match["hour"])
    if match["period"] and hour <= 12:
        hour = hour % 12 + (12 if match["period"] in ("pm", "ös") else 0)
    # A spreadsheet reads 20.30 as a number and drops the zero.
    return time(hour, int((match["minute"] or "").ljust(2, "0")))


def parse_boolean(cell: object) -> bool:
    key = fold_text(str(cell))
    if key not in BOOLEANS:
        raise ValueError("must be Evet, Hayır, Yes or No")
    return BOOLEANS[key]
