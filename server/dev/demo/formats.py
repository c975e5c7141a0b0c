"""Competition formats: each yields a season's matches in playing order."""

from collections.abc import Callable, Iterator, Sequence
from functools import partial
from itertools import count, islice

from dev.demo.competitions import DemoCompetition
from dev.demo.entrants import Entrant
from dev.demo.matches import Match
from dev.demo.randomness import create_random
from dev.demo.sports.registry import get_deciding_score
from dev.demo.tallies import rank_entrants

KNOCKOUT_ROUNDS = {
    32: "round_of_32",
    16: "round_of_16",
    8: "quarter_final",
    4: "semi_final",
    2: "final",
}
SESSION_TYPES = ("practice_1", "practice_2", "sprint", "qualifying", "race")
GROUP_SIZE = 4
LEAGUE_PHASE_ROUND_COUNT = 8
TOUR_DRAW_SIZE = 16

Pair = tuple[Entrant, ...]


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


def pair_seeds(entrants: Sequence[Entrant]) -> list[Pair]:
    return [(entrants[index], entrants[-1 - index]) for index in range(len(entrants) // 2)]


def get_winner(match: Match) -> Entrant:
    home, away = get_deciding_score(match)
    return match.sides[0 if home > away else 1]


def generate_league(competition: DemoCompetition, season: str) -> Iterator[Match]:
    entrants = shuffle_entrants(competition, season)
    venue = next(iter(competition.plan.venues), None)
    for number in count(1):
        pairs = pair_round(entrants, number - 1)
        create_random(season, number).shuffle(pairs)
        round_key = None if competition.plan.is_daily else str(number)
        for index, pair in enumerate(pairs):
            yield Match(competition, season, f"{number}:{index}", pair, round_key, venue=venue)


def generate_bracket(
    competition: DemoCompetition,
    season: str,
    pairs: list[Pair],
    previous_match: Match | None = None,
    edition: int = 0,
) -> Iterator[Match]:
    venues = competition.plan.venues
    venue = venues[edition % len(venues)] if venues else None
    create_match = partial(Match, competition, season, is_knockout=True, venue=venue)
    while pairs:
        round_key = KNOCKOUT_ROUNDS[2 * len(pairs)]
        prerequisite_id = previous_match.id if previous_match else None
        matches = [
            create_match(
                f"{edition}:{round_key}:{index}", pair, round_key, prerequisite_id=prerequisite_id
            )
            for index, pair in enumerate(pairs)
        ]
        yield from matches
        winners = [get_winner(match) for match in matches]
        pairs, previous_match = list(zip(winners[::2], winners[1::2], strict=False)), matches[-1]


def generate_knockout(competition: DemoCompetition, season: str) -> Iterator[Match]:
    return generate_bracket(competition, season, pair_seeds(shuffle_entrants(competition, season)))


def generate_tour(competition: DemoCompetition, season: str) -> Iterator[Match]:
    for edition in count():
        draw = shuffle_entrants(competition, season, edition)[:TOUR_DRAW_SIZE]
        yield from generate_bracket(competition, season, pair_seeds(draw), edition=edition)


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
    yield from generate_bracket(competition, season, pair_seeds(seeds), matches[-1])


def generate_league_phase(competition: DemoCompetition, season: str) -> Iterator[Match]:
    """The top 8 enter the bracket, and the next 16 play off for its other half."""
    match_count = LEAGUE_PHASE_ROUND_COUNT * len(competition.entrants) // 2
    matches = list(islice(generate_league(competition, season), match_count))
    ranked = [tally.entrant for tally in rank_entrants(competition.entrants, matches)]
    create_playoff = partial(Match, is_knockout=True, prerequisite_id=matches[-1].id)
    playoffs = [
        create_playoff(competition, season, f"playoff:{index}", pair, "playoff")
        for index, pair in enumerate(pair_seeds(ranked[8:24]))
    ]
    yield from matches + playoffs
    seeds = ranked[:8] + [get_winner(match) for match in playoffs]
    yield from generate_bracket(competition, season, pair_seeds(seeds), playoffs[-1])


def generate_meetings(competition: DemoCompetition, season: str) -> Iterator[Match]:
    venues = competition.plan.venues
    for number in count(1):
        for session_type in SESSION_TYPES:
            yield Match(
                competition,
                season,
                f"{number}:{session_type}",
                round=str(number),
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


def create_matches(competition: DemoCompetition, season: str, week_count: int) -> list[Match]:
    """Return a cup's matches, or as many of an endless format's as fill `week_count` weeks."""
    plan = competition.plan
    matches = GENERATORS[plan.format](competition, season)
    if plan.is_daily:
        return list(islice(matches, week_count * 7 * len(plan.times.split())))
    if plan.format == "league":
        return list(islice(matches, week_count * (len(competition.entrants) // 2)))
    if plan.format == "meetings":
        return list(islice(matches, week_count * len(SESSION_TYPES)))
    return list(matches)
