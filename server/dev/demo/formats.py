"""Competition formats: each yields a season's matches in playing order."""

from collections.abc import Callable, Iterator, Sequence
from itertools import count, islice

from dev.demo.competitions import DemoCompetition
from dev.demo.entrants import Entrant
from dev.demo.knockouts import Pair, create_round, generate_bracket, list_winners, pair_seeds
from dev.demo.matches import Match
from dev.demo.randomness import create_random
from dev.demo.tallies import rank_entrants

SESSION_TYPES = ("practice_1", "practice_2", "sprint", "qualifying", "race")
GROUP_SIZE = 4
LEAGUE_PHASE_ROUND_COUNT = 8
TOUR_DRAW_SIZE = 16


def shuffle_entrants(competition: DemoCompetition, *keys: object) -> list[Entrant]:
    entrants = competition.entrants
    return create_random(competition.entry.id, *keys).sample(entrants, len(entrants))


def pair_round(entrants: Sequence[Entrant], round_index: int) -> list[Pair]:
    """Pair a round robin by the circle method, so that home and away alternate."""
    fixed, *others = entrants
    size = len(others)
    pivot = round_index * (size + 1) // 2
    pairs: list[Pair] = [
        (others[(pivot + step) % size], others[(pivot - step) % size])
        for step in range(1, size // 2 + 1)
    ]
    if size % 2:
        pivot_team = others[pivot % size]
        pairs.append((fixed, pivot_team) if round_index % size % 2 else (pivot_team, fixed))
    return [pair[::-1] for pair in pairs] if round_index // size % 2 else pairs


def generate_league(competition: DemoCompetition, season: str) -> Iterator[Match]:
    entrants = shuffle_entrants(competition, season)
    venue = next(iter(competition.plan.venues), None)
    previous_indexes: dict[str, int] = {}
    for number in count(1):
        pairs = pair_round(entrants, number - 1)
        create_random(season, number).shuffle(pairs)
        # One round follows another without a break, so the best-rested teams play first.
        pairs.sort(key=lambda pair: max(previous_indexes.get(side.name, 0) for side in pair))
        previous_indexes.update(
            (side.name, index) for index, pair in enumerate(pairs) for side in pair
        )
        round_key = None if competition.plan.is_daily else str(number)
        for index, pair in enumerate(pairs):
            yield Match(competition, season, f"{number}:{index}", pair, round_key, venue=venue)


def generate_knockout(competition: DemoCompetition, season: str) -> Iterator[Match]:
    return generate_bracket(competition, season, shuffle_entrants(competition, season))


def generate_tour(competition: DemoCompetition, season: str) -> Iterator[Match]:
    for edition in count():
        draw = shuffle_entrants(competition, season, edition)[:TOUR_DRAW_SIZE]
        yield from generate_bracket(competition, season, draw, edition=edition)


def generate_groups(competition: DemoCompetition, season: str) -> Iterator[Match]:
    """Groups play home and away, and the top two of each enter the bracket."""
    entrants = shuffle_entrants(competition, season)
    groups = {
        chr(ord("A") + start // GROUP_SIZE): entrants[start : start + GROUP_SIZE]
        for start in range(0, len(entrants), GROUP_SIZE)
    }
    matches = [
        Match(competition, season, f"{name}:{round_index}:{index}", pair, "group_stage", name)
        for round_index in range(2 * (GROUP_SIZE - 1))
        for name, group in groups.items()
        for index, pair in enumerate(pair_round(group, round_index))
    ]
    yield from matches
    tables = [rank_entrants(group, matches) for group in groups.values()]
    seeds = [table[position].entrant for position in (0, 1) for table in tables]
    yield from generate_bracket(competition, season, seeds, matches[-1])


def generate_league_phase(competition: DemoCompetition, season: str) -> Iterator[Match]:
    """The top 8 enter the bracket, and the next 16 play off for its other half."""
    match_count = LEAGUE_PHASE_ROUND_COUNT * len(competition.entrants) // 2
    matches = list(islice(generate_league(competition, season), match_count))
    ranked = [tally.entrant for tally in rank_entrants(competition.entrants, matches)]
    playoffs = create_round(competition, season, "playoff", pair_seeds(ranked[8:24]), matches[-1])
    yield from matches + playoffs
    seeds = ranked[:8] + list_winners(playoffs)
    yield from generate_bracket(competition, season, seeds, playoffs[-1])


def generate_meetings(competition: DemoCompetition, season: str) -> Iterator[Match]:
    venues = competition.plan.venues
    for number in count(1):
        for session_type in SESSION_TYPES:
            yield Match(
                competition,
                season,
                f"{number}:{session_type}",
                round=str((number - 1) % competition.round_count + 1),
                venue=venues[(number - 1) % len(venues)],
                session_type=session_type,
            )


GENERATORS: dict[str, Callable[[DemoCompetition, str], Iterator[Match]]] = {
    "league": generate_league,
    "bouts": generate_league,
    "knockout": generate_knockout,
    "tour": generate_tour,
    "groups": generate_groups,
    "league_phase": generate_league_phase,
    "meetings": generate_meetings,
}


def count_season_matches(competition: DemoCompetition) -> int:
    """Return the matches or sessions in a league's or a race series' number of rounds."""
    is_series = competition.plan.format == "meetings"
    round_size = len(SESSION_TYPES) if is_series else len(competition.entrants) // 2
    return competition.round_count * round_size


def create_matches(competition: DemoCompetition, season: str, week_count: int) -> list[Match]:
    """Return a season's matches. A daily competition has as many as fill `week_count` weeks."""
    plan = competition.plan
    matches = GENERATORS[plan.format](competition, season)
    if plan.is_daily:
        return list(islice(matches, week_count * 7 * len(plan.times.split())))
    if plan.format in ("league", "meetings"):
        return list(islice(matches, count_season_matches(competition)))
    return list(matches)
