from enum import StrEnum


class EventStatus(StrEnum):
    SCHEDULED = "scheduled"
    LIVE = "live"
    HALFTIME = "halftime"
    FINISHED = "finished"
    POSTPONED = "postponed"
    CANCELLED = "cancelled"


class Side(StrEnum):
    HOME = "home"
    AWAY = "away"


class ResultType(StrEnum):
    EXTRA_TIME = "extra_time"
    PENALTIES = "penalties"
    AWARDED = "awarded"
    RETIRED = "retired"
    WALKOVER = "walkover"
    ABANDONED = "abandoned"


class PeriodType(StrEnum):
    HALF = "half"
    QUARTER = "quarter"
    SET = "set"
    OVERTIME = "overtime"


class IncidentType(StrEnum):
    GOAL = "goal"
    OWN_GOAL = "own_goal"
    PENALTY = "penalty"
    CARD_YELLOW = "card_yellow"
    CARD_RED = "card_red"
    SUB = "sub"
    PERIOD_END = "period_end"
    SHOOTOUT_GOAL = "shootout_goal"
    SHOOTOUT_MISS = "shootout_miss"


class SourceKind(StrEnum):
    """The origin of an event's data. A `listing` event is schedule-only."""

    LISTING = "listing"
    OPENFOOTBALL = "openfootball"
    FEED = "feed"


IN_PLAY_STATUSES = (EventStatus.LIVE, EventStatus.HALFTIME)
GOAL_TYPES = (IncidentType.GOAL, IncidentType.OWN_GOAL, IncidentType.PENALTY)
