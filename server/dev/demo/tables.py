"""The tables that the feed supplies, for competitions whose earlier rounds it does not send."""

from collections import Counter, defaultdict
from collections.abc import Iterator
from datetime import datetime

from dev.demo.competitions import DemoCompetition
from dev.demo.entrants import Entrant
from dev.demo.formats import count_season_matches
from dev.demo.matches import Match
from dev.demo.schedule import plan_sport_week, split_season
from dev.demo.sports.motorsport import POINTS, classify_runs, get_points
from dev.demo.tallies import rank_entrants
from dev.demo.weeks import Season, find_season, get_week_index
from naklen.catalog.enums import CompetitionType
from naklen.catalog.sports import SportId
from naklen.core.database import JsonObject


def has_feed_table(competition: DemoCompetition) -> bool:
    """The server computes a football table from results, where it has them all."""
    plan, entry = competition.plan, competition.entry
    if entry.sport_id == SportId.FOOTBALL and plan.has_history:
        return False
    if entry.type == CompetitionType.SERIES:
        return plan.format == "meetings"
    return plan.format in ("league", "league_phase", "groups")


def list_played_matches(competition: DemoCompetition, season: Season, now: datetime) -> list[Match]:
    week_index = get_week_index(now)
    # A match of the previous week may still be in play after midnight.
    sport_id = competition.entry.sport_id
    fixtures = plan_sport_week(sport_id, week_index - 1) + plan_sport_week(sport_id, week_index)
    unfinished_ids = {fixture.match.id for fixture in fixtures if fixture.end_at > now}
    return [
        match
        for week, matches in split_season(competition, season).items()
        if week <= week_index
        for match in matches
        if not (match.is_knockout or match.is_postponed or match.id in unfinished_ids)
    ]


def iterate_team_rows(competition: DemoCompetition, matches: list[Match]) -> Iterator[JsonObject]:
    groups: dict[str | None, set[Entrant]] = defaultdict(set)
    for match in matches:
        groups[match.group_name].update(match.sides)
    for group_name, members in groups.items():
        entrants = [team for team in competition.teams if not group_name or team in members]
        for position, tally in enumerate(rank_entrants(entrants, matches), 1):
            yield {
                "team": tally.entrant.create_reference(),
                "groupName": group_name,
                "position": position,
                "played": len(tally.results),
                "won": tally.results.count("W"),
                "drawn": tally.results.count("D"),
                "lost": tally.results.count("L"),
                "goalsFor": tally.scored,
                "goalsAgainst": tally.conceded,
                "points": tally.points,
                "form": tally.results[-5:],
            }


def iterate_series_rows(matches: list[Match]) -> Iterator[JsonObject]:
    points: dict[str, Counter[Entrant]] = defaultdict(Counter)
    wins: Counter[Entrant] = Counter()
    for match in matches:
        runs = classify_runs(match, 1) if match.session_type in POINTS else []
        for position, run in enumerate(runs, 1):
            for group_name, entrant in (("drivers", run.driver), ("constructors", run.constructor)):
                points[group_name][entrant] += get_points(match, position, run)
                wins[entrant] += position == 1 and match.session_type == "race"
    race_count = sum(match.session_type == "race" for match in matches)
    for group_name, totals in points.items():
        for position, (entrant, total) in enumerate(totals.most_common(), 1):
            yield {
                "team": entrant.create_reference(),
                "groupName": group_name,
                "position": position,
                "played": race_count,
                "won": wins[entrant],
                "points": total,
            }


def create_table(competition: DemoCompetition, now: datetime) -> JsonObject:
    season = find_season(get_week_index(now), competition.is_calendar_year)
    matches = list_played_matches(competition, season, now)
    if competition.plan.is_daily:
        # It plays several seasons' rounds in a year, so its table restarts after each.
        season_length = count_season_matches(competition)
        matches = matches[max(len(matches) - 1, 0) // season_length * season_length :]
    is_series = competition.plan.format == "meetings"
    rows = iterate_series_rows(matches) if is_series else iterate_team_rows(competition, matches)
    return {"competition": competition.entry.id, "season": season.label, "rows": list(rows)}
