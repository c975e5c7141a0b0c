"""The demo's calendar. A week runs from Friday to Thursday in Istanbul and has no off-season."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from naklen.core.clock import ISTANBUL

FIRST_WEEK_START = datetime(2021, 1, 1, tzinfo=ISTANBUL)
WEEK = timedelta(weeks=1)
WEEKDAYS = ("fri", "sat", "sun", "mon", "tue", "wed", "thu")
SPLIT_SEASON_START_MONTH = 9


def get_week_index(moment: datetime) -> int:
    return (moment - FIRST_WEEK_START) // WEEK


def get_week_start(week_index: int) -> datetime:
    return FIRST_WEEK_START + week_index * WEEK


@dataclass(frozen=True)
class Season:
    year: int
    is_calendar_year: bool

    @property
    def label(self) -> str:
        return str(self.year) if self.is_calendar_year else f"{self.year}/{self.year % 100 + 1:02}"

    @property
    def week_indexes(self) -> range:
        month = 1 if self.is_calendar_year else SPLIT_SEASON_START_MONTH
        # The seventh day of a month is in the first week that starts in that month.
        first, next_first = (
            get_week_index(datetime(year, month, 7, tzinfo=ISTANBUL))
            for year in (self.year, self.year + 1)
        )
        return range(first, next_first)


def find_season(week_index: int, is_calendar_year: bool) -> Season:
    start = get_week_start(week_index)
    has_started = is_calendar_year or start.month >= SPLIT_SEASON_START_MONTH
    return Season(start.year if has_started else start.year - 1, is_calendar_year)
