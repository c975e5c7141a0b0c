"""The current time, time zones and calendar days."""

from datetime import UTC, date, datetime, time, timedelta
from functools import cache
from zoneinfo import ZoneInfo, available_timezones

from naklen.core.errors import InvalidInputError

ISTANBUL = ZoneInfo("Europe/Istanbul")
MIN_DATE = date(1900, 1, 1)
MAX_DATE = date(2199, 12, 31)

get_time_zone_names = cache(available_timezones)


def get_current_time() -> datetime:
    return datetime.now(UTC)


def parse_time_zone(name: str, field: str = "timeZone") -> ZoneInfo:
    if name not in get_time_zone_names():
        raise InvalidInputError.from_field(
            field, name, "must be an IANA time zone such as Europe/Istanbul"
        )
    return ZoneInfo(name)


def get_day_bounds(day: date, time_zone: ZoneInfo) -> tuple[datetime, datetime]:
    """Return the inclusive start and the exclusive end of `day` in `time_zone`."""
    next_day = day + timedelta(days=1)
    return datetime.combine(day, time(), time_zone), datetime.combine(next_day, time(), time_zone)


def get_unconfirmed_start(day: date) -> datetime:
    """Return the `start_at` that represents `day` for an event with no confirmed time."""
    return datetime.combine(day, time(12), UTC)
