"""One definition per sport."""

from dataclasses import dataclass
from datetime import timedelta
from enum import StrEnum


class SportId(StrEnum):
    FOOTBALL = "football"
    BASKETBALL = "basketball"
    VOLLEYBALL = "volleyball"
    TENNIS = "tennis"
    HANDBALL = "handball"
    MMA = "mma"
    AMERICAN_FOOTBALL = "american_football"
    MOTORSPORT = "motorsport"


@dataclass(frozen=True)
class Sport:
    name_tr: str
    usual_duration: timedelta
    has_goals: bool = False
    is_individual: bool = False


SPORTS = {
    SportId.FOOTBALL: Sport("Futbol", timedelta(minutes=120), has_goals=True),
    SportId.BASKETBALL: Sport("Basketbol", timedelta(minutes=120)),
    SportId.VOLLEYBALL: Sport("Voleybol", timedelta(minutes=120)),
    SportId.TENNIS: Sport("Tenis", timedelta(minutes=150), is_individual=True),
    SportId.HANDBALL: Sport("Hentbol", timedelta(minutes=100), has_goals=True),
    SportId.MMA: Sport("MMA", timedelta(minutes=60), is_individual=True),
    SportId.AMERICAN_FOOTBALL: Sport("Amerikan Futbolu", timedelta(minutes=200), has_goals=True),
    SportId.MOTORSPORT: Sport("Motor Sporları", timedelta(minutes=90), is_individual=True),
}
