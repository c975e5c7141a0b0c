from enum import StrEnum


class AlertType(StrEnum):
    KICKOFF = "kickoff"
    GOAL = "goal"
    GOAL_CANCELLED = "goalCancelled"
    HALFTIME = "halftime"
    PERIOD_END = "periodEnd"
    FULLTIME = "fulltime"


class RuleScope(StrEnum):
    DEFAULT = "default"
    TEAM = "team"
    EVENT = "event"


class Platform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class Language(StrEnum):
    TURKISH = "tr"
    ENGLISH = "en"


def get_preference_type(alert_type: AlertType) -> AlertType:
    """Return the type whose flag enables `alert_type`; a cancellation has no flag of its own."""
    return AlertType.GOAL if alert_type == AlertType.GOAL_CANCELLED else alert_type
