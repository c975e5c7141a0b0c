from itertools import pairwise
from random import Random
from statistics import mean

import pytest

from dev.demo.records import create_record
from dev.demo.sports.parts import get_leader
from dev.demo.sports.registry import get_deciding_score
from naklen.ingestion.feed import FeedEvent
from naklen.ingestion.incidents import count_points

SAMPLE_SIZE = 150
SCORED_SPORTS = ["football", "basketball", "handball", "american_football", "volleyball", "tennis"]


def describe_event(fixture, progress=1):
    now = fixture.start_at + (fixture.end_at - fixture.start_at) * progress
    return FeedEvent.model_validate(create_record(fixture, now))


@pytest.fixture
def sample_fixtures(year_fixtures):
    """Sample the played fixtures of a sport or of a competition, in playing order."""

    def sample(subject, is_knockout=False):
        fixtures = [
            fixture
            for fixture in year_fixtures
            for entry in [fixture.match.competition.entry]
            if subject in (entry.sport_id, entry.id)
            and not fixture.match.is_postponed
            and fixture.match.is_knockout >= is_knockout
        ]
        return fixtures[:SAMPLE_SIZE]

    return sample


@pytest.mark.parametrize(
    ("subject", "minimum", "maximum"),
    [
        ("football", 2.2, 3.3),
        ("euroleague", 155, 185),
        ("nba", 210, 240),
        ("handball", 52, 64),
        ("american_football", 38, 54),
    ],
)
def test_mean_total_score_is_plausible(sample_fixtures, subject, minimum, maximum):
    events = map(describe_event, sample_fixtures(subject))

    assert minimum < mean(event.home_score + event.away_score for event in events) < maximum


@pytest.mark.parametrize("sport_id", SCORED_SPORTS)
def test_score_never_decreases_during_a_match(sample_fixtures, sport_id):
    for fixture in sample_fixtures(sport_id)[:10]:
        events = [describe_event(fixture, step / 50) for step in range(51)]

        for earlier, later in pairwise(events):
            assert earlier.home_score <= later.home_score
            assert earlier.away_score <= later.away_score


@pytest.mark.parametrize("sport_id", ["football", "handball", "american_football"])
def test_timeline_adds_up_to_the_score_at_any_time(sample_fixtures, sport_id):
    random = Random(1)
    for fixture in sample_fixtures(sport_id):
        event = describe_event(fixture, random.random())

        points = count_points(event.incidents)

        assert (points["home"], points["away"]) == (event.home_score, event.away_score)


@pytest.mark.parametrize("sport_id", ["football", "basketball"])
def test_single_leg_result_has_the_winner_that_the_bracket_advances(sample_fixtures, sport_id):
    for fixture in sample_fixtures(sport_id, is_knockout=True):
        if fixture.match.is_first_leg or fixture.match.first_leg:
            continue
        event = describe_event(fixture)
        shootout = event.shootout_score

        score = (shootout.home, shootout.away) if shootout else (event.home_score, event.away_score)

        assert score[0] != score[1]
        assert get_leader(score) == get_leader(get_deciding_score(fixture.match))


@pytest.mark.parametrize(
    ("sport_id", "is_knockout", "expected_types"),
    [
        ("football", True, {None, "extra_time"}),
        ("basketball", False, {None, "extra_time"}),
        ("tennis", True, {None, "retired"}),
    ],
)
def test_results_include_the_unusual_endings(
    sample_fixtures, sport_id, is_knockout, expected_types
):
    events = map(describe_event, sample_fixtures(sport_id, is_knockout))

    assert {event.result_type for event in events} == expected_types


def test_cup_matches_include_every_kind_of_football_incident(sample_fixtures):
    events = map(describe_event, sample_fixtures("football", is_knockout=True))

    kinds = {
        "cancelled" if incident.is_cancelled else incident.type
        for event in events
        for incident in event.incidents
    }

    assert kinds == {
        *("goal", "own_goal", "penalty", "cancelled", "card_yellow", "card_red", "sub"),
        *("shootout_goal", "shootout_miss"),
    }


def test_starters_follow_the_formation_from_the_goalkeeper(sample_fixtures):
    for event in map(describe_event, sample_fixtures("football")):
        lines = [int(size) for size in event.home_formation.split("-")]

        positions = [
            entry.position for entry in event.lineups if entry.team_side == "home" and entry.starter
        ]

        assert (
            positions == ["GK"] + ["DF"] * lines[0] + ["MF"] * sum(lines[1:-1]) + ["FW"] * lines[-1]
        )


def test_volleyball_sets_are_won_by_two_points(sample_fixtures):
    for event in map(describe_event, sample_fixtures("volleyball")):
        assert all(abs(score.home - score.away) >= 2 for score in event.period_scores)


def test_only_a_seven_six_tennis_set_has_a_tiebreak(sample_fixtures):
    sets = [
        score for item in sample_fixtures("tennis") for score in describe_event(item).period_scores
    ]

    assert {(score.home, score.away) for score in sets if score.tiebreak} == {(7, 6), (6, 7)}


def test_fight_that_goes_to_a_decision_lasts_three_full_rounds(sample_fixtures):
    fights = [describe_event(fixture).fight for fixture in sample_fixtures("mma")]

    assert {(item.round, item.time) for item in fights if item.method == "decision"} == {
        (3, "5:00")
    }


def test_retired_drivers_score_no_points(sample_fixtures):
    events = map(describe_event, sample_fixtures("formula-1"))

    assert {result.points for event in events for result in event.results if result.is_dnf} == {0}
