"""Converts one openfootball match to a feed record."""

from datetime import datetime
from itertools import pairwise
from zoneinfo import ZoneInfo

from naklen.core.database import JsonObject
from naklen.events.enums import EventStatus, PeriodType, ResultType
from naklen.ingestion.openfootball.rounds import parse_round
from naklen.ingestion.openfootball.schemas import Match, MatchScore
from naklen.ingestion.openfootball.teams import convert_team
from naklen.ingestion.openfootball.timeline import convert_incidents, convert_lineups

UNPLAYED_STATUSES = {
    "postponed": EventStatus.POSTPONED,
    "canceled": EventStatus.CANCELLED,
    "cancelled": EventStatus.CANCELLED,
}


def convert_match(match: Match, time_zone: ZoneInfo | None) -> JsonObject:
    """Return the record without `competition` and `season`, which the file does not name."""
    round_key, group_name = parse_round(match.round, match.group)
    # `ground` is `Stadium, City`, or only a city.
    venue_name, _, venue_city = (match.ground or "").rpartition(", ")
    return {
        "round": round_key,
        "groupName": group_name,
        "startAt": convert_start(match, time_zone),
        "home": convert_team(match.team1),
        "away": convert_team(match.team2),
        "venueName": venue_name or None,
        "venueCity": venue_city or None,
        "refereeName": match.referees[0].name if match.referees else None,
        "incidents": convert_incidents(match) or None,
        "lineups": convert_lineups(match) or None,
    } | convert_result(match)


def convert_start(match: Match, time_zone: ZoneInfo | None) -> str:
    if match.time is None:
        return match.date.isoformat()
    return datetime.combine(match.date, match.time, match.time.tzinfo or time_zone).isoformat()


def convert_result(match: Match) -> JsonObject:
    if match.status in UNPLAYED_STATUSES:
        return {"status": UNPLAYED_STATUSES[match.status]}
    score = match.score
    final_score = score.et or score.ft
    if final_score is None:
        return {"status": EventStatus.SCHEDULED}
    result: JsonObject = {
        "status": EventStatus.FINISHED,
        "homeScore": final_score[0],
        "awayScore": final_score[1],
    }
    if match.status == "awarded":
        return result | {"resultType": ResultType.AWARDED, "periodScores": []}
    if score.p:
        result["resultType"] = ResultType.PENALTIES
        if not has_tied_shootout(score):
            result["shootoutScore"] = {"home": score.p[0], "away": score.p[1]}
    elif score.et:
        result["resultType"] = ResultType.EXTRA_TIME
    return result | {"periodScores": convert_periods(score)}


def has_tied_shootout(score: MatchScore) -> bool:
    return score.p is not None and score.p[0] == score.p[1]


def convert_periods(score: MatchScore) -> list[JsonObject]:
    """Return each period's own score; none if the running totals are missing or decrease."""
    half_time = (0, 0) if score.ft == (0, 0) else score.ht
    if half_time is None or score.ft is None:
        return []
    totals = [(0, 0), half_time, score.ft, *([score.et] if score.et else [])]
    types = (PeriodType.HALF, PeriodType.HALF, PeriodType.OVERTIME)
    periods: list[JsonObject] = [
        {"type": type_, "home": after[0] - before[0], "away": after[1] - before[1]}
        for type_, (before, after) in zip(types, pairwise(totals), strict=False)
    ]
    return [] if any(min(item["home"], item["away"]) < 0 for item in periods) else periods
