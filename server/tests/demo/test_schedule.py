from collections import Counter, defaultdict
from datetime import timedelta
from itertools import pairwise, permutations
from statistics import mean

import pytest

from dev.demo.broadcasts import get_channel_ids, list_channel_ids
from dev.demo.competitions import list_competitions, read_plans
from dev.demo.formats import pair_round
from dev.demo.schedule import find_free_day, iterate_fixtures
from naklen.catalog.sports import SportId

SEVEN_DAYS = timedelta(days=7)


def list_overlaps(fixtures_by_key):
    return [
        (key, earlier.match.id, later.match.id)
        for key, fixtures in fixtures_by_key.items()
        for earlier, later in pairwise(sorted(fixtures, key=lambda fixture: fixture.start_at))
        if later.start_at < earlier.end_at
    ]


@pytest.mark.parametrize("sport_id", SportId)
def test_every_minute_of_a_year_has_an_event_in_play(year_fixtures, sport_id):
    first, *others = [
        fixture
        for fixture in year_fixtures
        if fixture.match.competition.entry.sport_id == sport_id and not fixture.match.is_postponed
    ]
    covered_until = first.end_at
    for fixture in others:
        assert fixture.start_at <= covered_until
        covered_until = max(covered_until, fixture.end_at)


def test_no_team_is_in_two_events_at_once(year_fixtures):
    fixtures_by_team = defaultdict(list)
    for fixture in year_fixtures:
        entry = fixture.match.competition.entry
        for entrant in fixture.match.sides or fixture.match.competition.athletes:
            fixtures_by_team[entry.sport_id, entry.gender, entrant.name].append(fixture)

    assert list_overlaps(fixtures_by_team) == []


def test_knockout_match_starts_after_the_previous_round_ends(year_fixtures):
    end_times = {fixture.match.id: fixture.end_at for fixture in year_fixtures}

    early_ids = [
        fixture.match.id
        for fixture in year_fixtures
        if fixture.start_at < end_times.get(fixture.match.prerequisite_id, fixture.start_at)
    ]

    assert early_ids == []


def test_super_lig_plays_on_four_days_in_five(year_fixtures):
    days = {
        fixture.start_at.date()
        for fixture in year_fixtures
        if fixture.match.competition.entry.id == "super-lig"
    }

    assert len(days) > 0.8 * 365


@pytest.mark.parametrize(
    ("competition_id", "expected_round_count"),
    [("super-lig", 34), ("premier-league", 38), ("nfl", 17), ("formula-1", 24)],
)
def test_season_has_a_real_number_of_rounds(year_fixtures, competition_id, expected_round_count):
    matches = (fixture.match for fixture in year_fixtures)

    rounds = {int(match.round) for match in matches if match.competition.entry.id == competition_id}

    assert max(rounds) == expected_round_count


@pytest.mark.parametrize("hour", [2, 9, 18, 23])
def test_first_five_competitions_usually_have_an_event_that_has_started(year_fixtures, hour):
    display_order = {competition: index for index, competition in enumerate(list_competitions())}
    first_hours_by_day = defaultdict(dict)
    for fixture in year_fixtures:
        first_hours = first_hours_by_day[fixture.start_at.date()]
        first_hours.setdefault(display_order[fixture.match.competition], fixture.start_at.hour)

    has_started = [
        any(first_hour < hour for _, first_hour in sorted(first_hours.items())[:5])
        for first_hours in first_hours_by_day.values()
    ]

    assert mean(has_started) > 0.8


def test_seven_days_either_way_have_broadcasts_for_over_100_competitions(moment):
    fixtures = iterate_fixtures(moment - SEVEN_DAYS, moment + SEVEN_DAYS)

    assert len({item.match.competition for item in fixtures if get_channel_ids(item)}) > 100


def test_fixtures_have_no_channel_one_channel_or_two(moment):
    fixtures = iterate_fixtures(moment, moment + SEVEN_DAYS)

    assert {len(get_channel_ids(fixture)) for fixture in fixtures} == {0, 1, 2}


def test_no_channel_shows_two_events_at_once(moment):
    fixtures_by_channel = defaultdict(list)
    for fixture in iterate_fixtures(moment - SEVEN_DAYS, moment + SEVEN_DAYS):
        for channel_id in get_channel_ids(fixture):
            fixtures_by_channel[channel_id].append(fixture)

    assert list_overlaps(fixtures_by_channel) == []


def test_every_plan_names_a_catalog_competition_with_a_catalog_channel():
    ids = {item.entry.id for item in list_competitions() if list_channel_ids(item)}

    assert ids == read_plans().keys()


@pytest.mark.parametrize("team_count", [4, 6, 18, 20])
def test_double_round_robin_has_each_home_and_away_pair_once(team_count):
    teams = range(team_count)

    pairs = [pair for index in range(2 * (team_count - 1)) for pair in pair_round(teams, index)]

    assert Counter(pairs) == Counter(permutations(teams, 2))


@pytest.mark.parametrize(
    ("busy_days", "expected_day"), [(set(), 3), ({3}, 4), ({3, 4}, 2), ({2, 3, 4, 5}, 1)]
)
def test_match_moves_to_the_nearest_free_day(busy_days, expected_day):
    assert find_free_day(3, busy_days) == expected_day
