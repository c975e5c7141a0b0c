"""Each competition's rule for ordering teams that are level on points."""

from collections import Counter
from collections.abc import Callable, Iterable, Mapping, Sequence
from dataclasses import dataclass
from itertools import combinations, groupby
from operator import attrgetter

from naklen.standings.tallies import Result, Tally, compute_tallies

GetSortKey = Callable[[Tally], tuple[int, ...]]

POINTS_AND_DIFFERENCE: GetSortKey = attrgetter("points", "goal_difference")
POINTS_DIFFERENCE_AND_GOALS: GetSortKey = attrgetter("points", "goal_difference", "goals_for")


@dataclass(frozen=True)
class HeadToHead:
    """Compares the tied teams on the matches among them."""

    # The comparison applies once every pair of the tied teams has met this many times.
    meeting_count: int
    two_team_key: GetSortKey
    several_team_key: GetSortKey
    # Whether teams that remain level are compared again, on the matches among those only.
    is_reapplied: bool = False


@dataclass(frozen=True)
class TieBreakRule:
    head_to_head: HeadToHead | None = None
    overall_key: GetSortKey = attrgetter("goal_difference", "goals_for")


DEFAULT_RULE = TieBreakRule()
TURKISH_RULE = TieBreakRule(HeadToHead(2, POINTS_AND_DIFFERENCE, POINTS_DIFFERENCE_AND_GOALS))
HEAD_TO_HEAD_RULE = TieBreakRule(HeadToHead(2, POINTS_AND_DIFFERENCE, POINTS_AND_DIFFERENCE))
LEAGUE_PHASE_RULE = TieBreakRule(
    overall_key=attrgetter("goal_difference", "goals_for", "away_goals", "wins", "away_wins")
)
GROUP_RULE = TieBreakRule(
    HeadToHead(1, POINTS_DIFFERENCE_AND_GOALS, POINTS_DIFFERENCE_AND_GOALS, is_reapplied=True)
)

UEFA_CLUB_CUP_IDS = ("champions-league", "europa-league", "conference-league")
TABLE_RULES = {
    "super-lig": TURKISH_RULE,
    "tff-1-lig": TURKISH_RULE,
    "la-liga": HEAD_TO_HEAD_RULE,
    "serie-a": HEAD_TO_HEAD_RULE,
    **dict.fromkeys(UEFA_CLUB_CUP_IDS, LEAGUE_PHASE_RULE),
}
# The first season in which a competition's groups put head-to-head before goal difference.
GROUP_RULE_FIRST_SEASONS = {
    "world-cup": "2026",
    "euro": "1996",
    **dict.fromkeys(UEFA_CLUB_CUP_IDS, "2009/10"),
}


def get_tie_break_rule(competition_id: str, season_label: str, *, is_group: bool) -> TieBreakRule:
    if not is_group:
        return TABLE_RULES.get(competition_id, DEFAULT_RULE)
    first_season = GROUP_RULE_FIRST_SEASONS.get(competition_id)
    return GROUP_RULE if first_season and season_label >= first_season else DEFAULT_RULE


def rank_teams(
    points: Mapping[str, int], results: Sequence[Result], rule: TieBreakRule
) -> list[str]:
    """Order the team ids of `points`, best first. Teams that nothing separates go by id."""
    tallies = compute_tallies(results)
    ranking = []
    for tied_ids in partition_teams(sorted(points), lambda team_id: (points[team_id],)):
        for level_ids in split_head_to_head(tied_ids, results, rule.head_to_head):
            ranking += sorted(
                level_ids, key=lambda team_id: rule.overall_key(tallies[team_id]), reverse=True
            )
    return ranking


def partition_teams(
    team_ids: Iterable[str], get_key: Callable[[str], tuple[int, ...]]
) -> list[list[str]]:
    """Group the teams with equal keys, highest key first."""
    ordered_ids = sorted(team_ids, key=get_key, reverse=True)
    return [list(group) for _, group in groupby(ordered_ids, get_key)]


def split_head_to_head(
    team_ids: list[str], results: Sequence[Result], rule: HeadToHead | None
) -> list[list[str]]:
    if rule is None or len(team_ids) == 1:
        return [team_ids]
    mutual_results = [
        result
        for result in results
        if result.home_team_id in team_ids and result.away_team_id in team_ids
    ]
    meetings = Counter(frozenset((r.home_team_id, r.away_team_id)) for r in mutual_results)
    if any(meetings[frozenset(pair)] < rule.meeting_count for pair in combinations(team_ids, 2)):
        return [team_ids]
    tallies = compute_tallies(mutual_results)
    get_key = rule.two_team_key if len(team_ids) == 2 else rule.several_team_key
    groups = partition_teams(team_ids, lambda team_id: get_key(tallies[team_id]))
    if not rule.is_reapplied or len(groups) == 1:
        return groups
    return [part for group in groups for part in split_head_to_head(group, mutual_results, rule)]
