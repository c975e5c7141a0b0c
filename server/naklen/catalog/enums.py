from enum import StrEnum


class CompetitionType(StrEnum):
    LEAGUE = "league"
    CUP = "cup"
    TOUR = "tour"
    SERIES = "series"


class Gender(StrEnum):
    MEN = "men"
    WOMEN = "women"


class TeamKind(StrEnum):
    CLUB = "club"
    NATIONAL = "national"
    ATHLETE = "athlete"
