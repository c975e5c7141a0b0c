"""Gives most fixtures a channel, so that no channel shows two at once."""

from collections import Counter, defaultdict
from functools import cache, lru_cache

from dev.demo.competitions import DemoCompetition
from dev.demo.data_files import read_data_file
from dev.demo.randomness import get_bucket
from dev.demo.schedule import Fixture, plan_week
from dev.demo.weeks import get_week_index, get_week_start
from naklen.catalog.files import read_channels

UNLISTED_INTERVAL = 8
SIMULCAST_INTERVAL = 4


@cache
def list_channel_ids(competition: DemoCompetition) -> list[str]:
    channel_ids = read_data_file("channels.yaml")
    entry = competition.entry
    catalog_ids = {channel.id for channel in read_channels()}
    candidates = channel_ids.get(entry.id) or channel_ids[entry.sport_id]
    return [channel_id for channel_id in candidates if channel_id in catalog_ids]


def is_overlapping(first: Fixture, second: Fixture) -> bool:
    return first.start_at < second.end_at and second.start_at < first.end_at


@lru_cache(maxsize=8)
def assign_channels(week_index: int) -> dict[str, list[str]]:
    """Serve the main leagues, then each competition's first fixture, its second, and so on."""
    counts: Counter[DemoCompetition] = Counter()
    ranks = {}
    for fixture in plan_week(week_index):
        competition = fixture.match.competition
        counts[competition] += 1
        ranks[fixture] = 0 if competition.plan.has_history else counts[competition]
    programmes: dict[str, list[Fixture]] = defaultdict(list)
    assignments = {}
    for fixture in sorted(ranks, key=ranks.__getitem__):
        match = fixture.match
        is_unlisted = get_bucket(f"unlisted:{match.id}", UNLISTED_INTERVAL) == 0
        # The next week's channels are assigned without knowledge of this week's.
        runs_into_next_week = fixture.end_at > get_week_start(week_index + 1)
        if match.is_postponed or is_unlisted or runs_into_next_week:
            continue
        free_ids = [
            channel_id
            for channel_id in list_channel_ids(match.competition)
            if not any(is_overlapping(fixture, other) for other in programmes[channel_id])
        ]
        is_simulcast = get_bucket(f"simulcast:{match.id}", SIMULCAST_INTERVAL) == 0
        assignments[match.id] = free_ids[: 2 if is_simulcast else 1]
        for channel_id in assignments[match.id]:
            programmes[channel_id].append(fixture)
    return assignments


def get_channel_ids(fixture: Fixture) -> list[str]:
    """An empty list leaves the event to its competition's rights rule, if there is one."""
    return assign_channels(get_week_index(fixture.start_at)).get(fixture.match.id, [])
