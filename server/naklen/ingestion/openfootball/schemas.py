"""The parts of openfootball's JSON format that the importer reads."""

import re
from datetime import date, datetime, time, timedelta, timezone, tzinfo
from typing import Annotated, Any, Literal, NamedTuple

from pydantic import (
    AfterValidator,
    BaseModel,
    BeforeValidator,
    Field,
    PlainValidator,
    model_validator,
)

from naklen.core.clock import MAX_DATE, MIN_DATE
from naklen.core.schemas import Count, ShortText
from naklen.ingestion.feed import MAX_EVENT_COUNT

TIME_PATTERN = re.compile(r"(\d{1,2})[:.](\d{2})(?::00)?(?: UTC([+-]\d{1,2})?(?::(\d{2}))?)?")
MINUTE_PATTERN = re.compile(r"(\d{1,3})(?:\+(\d{1,2}))?'?")
UPPER_CASE_RUN_PATTERN = re.compile(r"[A-ZÀ-Þ]{2,}")


class Minute(NamedTuple):
    regular: int
    stoppage: int | None


def parse_date(value: object) -> date:
    try:
        return datetime.strptime(str(value).strip(), "%Y-%m-%d").date()  # noqa: DTZ007
    except ValueError:
        raise ValueError("must be a valid date in the form YYYY-MM-DD") from None


def parse_time(value: object) -> time | None:
    """Parse `20:45` to a naive time, and `13:00 UTC-6` to an aware one."""
    if value in (None, ""):
        return None
    match = TIME_PATTERN.fullmatch(str(value).strip())
    if not match:
        raise ValueError("must be HH:MM, optionally with an offset such as UTC-6")
    hour, minute, offset_hours, offset_minutes = match.groups()
    time_zone: tzinfo | None = None
    if "UTC" in match.group():
        offset = timedelta(hours=abs(int(offset_hours or 0)), minutes=int(offset_minutes or 0))
        time_zone = timezone(-offset if "-" in match.group() else offset)
    return time(int(hour), int(minute), tzinfo=time_zone)


def parse_minute(value: object) -> Minute:
    match = MINUTE_PATTERN.fullmatch(str(value).strip())
    if not match:
        raise ValueError("must be a minute such as 17 or 90+3")
    return Minute(int(match[1]), int(match[2]) if match[2] else None)


def normalize_name_case(name: str) -> str:
    """`Kenny McLEAN` becomes `Kenny McLean`."""
    return UPPER_CASE_RUN_PATTERN.sub(lambda match: match.group().capitalize(), name)


MatchDate = Annotated[date, Field(ge=MIN_DATE, le=MAX_DATE), BeforeValidator(parse_date)]
MatchTime = Annotated[time | None, PlainValidator(parse_time)]
MatchMinute = Annotated[Minute, PlainValidator(parse_minute)]
PlayerName = Annotated[ShortText, AfterValidator(normalize_name_case)]
ScorePair = tuple[Count, Count]


class MatchScore(BaseModel):
    """Running totals at half-time, full time and after extra time, and the shoot-out."""

    ht: ScorePair | None = None
    ft: ScorePair | None = None
    et: ScorePair | None = None
    p: ScorePair | None = None

    @model_validator(mode="before")
    @classmethod
    def expand_short_forms(cls, score: Any) -> Any:
        if score is None or score == []:
            return {}
        return {"ft": score} if isinstance(score, list) else score


class Player(BaseModel):
    name: PlayerName


class Goal(Player):
    minute: MatchMinute
    offset: Count | None = None
    penalty: bool = False
    owngoal: bool = False


class Booking(Player):
    type: Literal["Y", "R", "Y/R"]
    minute: MatchMinute


class ShootoutKick(Player):
    score: ScorePair | None = None


class Substitution(BaseModel):
    on: PlayerName
    off: PlayerName
    minute: MatchMinute


class Lineup(BaseModel):
    starter: list[Player] = []
    bench: list[Player] = []
    subs: list[Substitution] = []


class Referee(BaseModel):
    name: ShortText


class Match(BaseModel):
    round: ShortText | None = Field(None, coerce_numbers_to_str=True)
    group: ShortText | None = None
    date: MatchDate
    time: MatchTime = None
    team1: ShortText
    team2: ShortText
    status: Literal["awarded", "postponed", "canceled", "cancelled"] | None = None
    score: MatchScore = MatchScore()
    goals1: list[Goal] = []
    goals2: list[Goal] = []
    penalties: list[ShootoutKick] = []
    # Both lists have the home side's entry first.
    bookings: list[list[Booking]] = Field([], max_length=2)
    lineup: list[Lineup] = Field([], max_length=2)
    referees: list[Referee] = []
    ground: ShortText | None = None


class OpenfootballFile(BaseModel):
    """The matches are validated one by one, so that a bad one blocks no other."""

    name: str = Field("", max_length=200)
    matches: list[Any] = Field(max_length=MAX_EVENT_COUNT)
