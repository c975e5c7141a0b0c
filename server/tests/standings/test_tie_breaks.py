import pytest
from hypothesis import given
from hypothesis import strategies as st

from naklen.standings import tie_breaks
from naklen.standings.tallies import Result, compute_tallies
from naklen.standings.tie_breaks import get_tie_break_rule, rank_teams


def parse_results(text):
    """Convert "a 2-1 b, b 0-0 a" to results."""
    lines = (line.split() for line in text.split(","))
    return [Result(home, away, *map(int, score.split("-"))) for home, score, away in lines]


CASES = {
    "default: goal difference precedes head-to-head": (
        "premier-league",
        "a 1-0 b, b 0-1 a, b 9-0 x",
        "ba",
    ),
    "default: goals follow goal difference": ("premier-league", "a 1-0 x, b 3-2 x", "ba"),
    "süper lig: head-to-head precedes goal difference": (
        "super-lig",
        "b 1-0 a, a 0-0 b, a 9-0 x",
        "ba",
    ),
    "süper lig: one meeting is not enough": ("super-lig", "a 1-0 b, b 9-0 x", "ba"),
    "süper lig: head-to-head difference follows its points": (
        "super-lig",
        "b 3-0 a, a 1-0 b, a 9-0 x",
        "ba",
    ),
    "süper lig: away goals decide nothing": ("super-lig", "b 3-2 a, a 1-0 b, b 1-0 x", "ba"),
    "süper lig: three teams go by head-to-head goals": (
        "super-lig",
        "a 0-0 b, b 0-0 a, a 1-1 c, c 0-0 a, b 2-2 c, c 0-0 b, a 9-0 x",
        "cba",
    ),
    "la liga: three teams ignore head-to-head goals": (
        "la-liga",
        "a 0-0 b, b 0-0 a, a 1-1 c, c 0-0 a, b 2-2 c, c 0-0 b, a 9-0 x",
        "acb",
    ),
    "serie a: head-to-head precedes goal difference": (
        "serie-a",
        "b 1-0 a, a 0-0 b, a 9-0 x",
        "ba",
    ),
    "league phase: away goals follow goals": ("champions-league", "a 1-0 x, x 0-1 b", "ba"),
    "league phase: wins follow away goals": (
        "champions-league",
        "a 1-1 x, a 0-0 y, b 1-0 x, b 0-1 y",
        "ba",
    ),
    "league phase: away wins follow wins": (
        "champions-league",
        "a 1-0 x, y 2-1 a, x 0-1 b, b 1-2 y",
        "ba",
    ),
}


@pytest.mark.parametrize(("competition_id", "results", "expected"), CASES.values(), ids=CASES)
def test_teams_level_on_points_follow_the_competitions_rule(competition_id, results, expected):
    rule = get_tie_break_rule(competition_id, "2026/27", is_group=False)

    ranking = rank_teams(dict.fromkeys(expected, 10), parse_results(results), rule)

    assert ranking == list(expected)


def test_group_reapplies_head_to_head_to_the_teams_still_level():
    # a and b have equal figures among the three; b won their match.
    results = parse_results("b 3-2 a, a 2-1 c, c 2-1 b, a 9-0 x")
    rule = get_tie_break_rule("euro", "2024", is_group=True)

    assert rank_teams(dict.fromkeys("abc", 6), results, rule) == ["b", "a", "c"]


@pytest.mark.parametrize(("season", "expected"), [("2022", ["b", "a"]), ("2026", ["a", "b"])])
def test_world_cup_groups_put_head_to_head_first_from_2026(season, expected):
    rule = get_tie_break_rule("world-cup", season, is_group=True)

    assert rank_teams({"a": 3, "b": 3}, parse_results("a 1-0 b, b 9-0 x"), rule) == expected


random_results = st.lists(
    st.builds(
        lambda teams, home_score, away_score: Result(teams[0], teams[1], home_score, away_score),
        st.permutations("abcd"),
        st.integers(0, 2),
        st.integers(0, 2),
    ),
    max_size=30,
)


@given(random_results, st.sampled_from([tie_breaks.TURKISH_RULE, tie_breaks.GROUP_RULE]))
def test_ranking_does_not_depend_on_the_order_of_results(results, rule):
    points = {team_id: tally.points for team_id, tally in compute_tallies(results).items()}

    assert rank_teams(points, results, rule) == rank_teams(points, results[::-1], rule)
