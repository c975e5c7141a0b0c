"""What a table position leads to. A table that no rule below describes has no zones."""

from dataclasses import dataclass
from enum import StrEnum

from naklen.standings.tie_breaks import UEFA_CLUB_CUP_IDS


class Zone(StrEnum):
    CHAMPIONS_LEAGUE = "champions_league"
    EUROPE = "europe"
    NEXT_ROUND = "next_round"
    BEST_THIRDS = "best_thirds"
    PLAYOFF = "playoff"
    RELEGATION_PLAYOFF = "relegation_playoff"
    RELEGATION = "relegation"


@dataclass(frozen=True)
class ZoneRule:
    """Applies only to a table of `team_count` rows, so a partial table shows no zone."""

    competition_ids: tuple[str, ...]
    # The first and the last season label, inclusive. European places change between seasons.
    seasons: tuple[str, str]
    team_count: int
    # The first and the last position of each zone, inclusive.
    positions: dict[Zone, tuple[int, int]]


RECENT_SEASONS = ("2024/25", "2026/27")

ZONE_RULES = (
    ZoneRule(
        ("super-lig",),
        ("2025/26", "2026/27"),
        18,
        {Zone.CHAMPIONS_LEAGUE: (1, 2), Zone.EUROPE: (3, 4), Zone.RELEGATION: (16, 18)},
    ),
    ZoneRule(
        ("super-lig",),
        ("2024/25", "2024/25"),
        19,
        {Zone.CHAMPIONS_LEAGUE: (1, 2), Zone.EUROPE: (3, 5), Zone.RELEGATION: (16, 19)},
    ),
    ZoneRule(
        ("premier-league",),
        RECENT_SEASONS,
        20,
        {Zone.CHAMPIONS_LEAGUE: (1, 4), Zone.EUROPE: (5, 5), Zone.RELEGATION: (18, 20)},
    ),
    ZoneRule(
        ("la-liga", "serie-a"),
        RECENT_SEASONS,
        20,
        {Zone.CHAMPIONS_LEAGUE: (1, 4), Zone.EUROPE: (5, 6), Zone.RELEGATION: (18, 20)},
    ),
    ZoneRule(
        ("bundesliga", "ligue-1"),
        RECENT_SEASONS,
        18,
        {
            Zone.CHAMPIONS_LEAGUE: (1, 4),
            Zone.EUROPE: (5, 6),
            Zone.RELEGATION_PLAYOFF: (16, 16),
            Zone.RELEGATION: (17, 18),
        },
    ),
    ZoneRule(
        ("eredivisie", "primeira-liga"),
        RECENT_SEASONS,
        18,
        {
            Zone.CHAMPIONS_LEAGUE: (1, 2),
            Zone.EUROPE: (3, 4),
            Zone.RELEGATION_PLAYOFF: (16, 16),
            Zone.RELEGATION: (17, 18),
        },
    ),
    ZoneRule(
        UEFA_CLUB_CUP_IDS, RECENT_SEASONS, 36, {Zone.NEXT_ROUND: (1, 8), Zone.PLAYOFF: (9, 24)}
    ),
    ZoneRule(("champions-league",), ("2003/04", "2023/24"), 4, {Zone.NEXT_ROUND: (1, 2)}),
    ZoneRule(
        ("world-cup",), ("2026", "2026"), 4, {Zone.NEXT_ROUND: (1, 2), Zone.BEST_THIRDS: (3, 3)}
    ),
    ZoneRule(("euro",), ("2016", "2028"), 4, {Zone.NEXT_ROUND: (1, 2), Zone.BEST_THIRDS: (3, 3)}),
)


def get_zones(competition_id: str, season_label: str, team_count: int) -> dict[int, Zone]:
    """Return the zone by position for a table of `team_count` rows."""
    return {
        position: zone
        for rule in ZONE_RULES
        if competition_id in rule.competition_ids
        and rule.seasons[0] <= season_label <= rule.seasons[1]
        and rule.team_count == team_count
        for zone, (first, last) in rule.positions.items()
        for position in range(first, last + 1)
    }
