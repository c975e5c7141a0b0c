"""The order in which teams are suggested, and in which equally good matches are listed."""

from sqlalchemy import ARRAY, Text, func, literal, select

from naklen.catalog.models import Team, TeamAlias
from naklen.catalog.sports import SportId
from naklen.core.database import match_any

POPULAR_TEAM_IDS = [
    "galatasaray",
    "fenerbahce",
    "besiktas",
    "trabzonspor",
    "turkiye",
    "real-madrid",
    "barcelona",
    "fenerbahce-basketball",
    "anadolu-efes-basketball",
    "turkiye-volleyball-women",
    "vakifbank-volleyball-women",
    "liverpool",
    "manchester-city",
    "arsenal",
    "manchester-united",
    "inter",
    "juventus",
    "bayern-munih",
    "paris-saint-germain",
    "eczacibasi-volleyball-women",
    "fenerbahce-volleyball-women",
    "galatasaray-volleyball-women",
    "turkiye-basketball",
    "besiktas-basketball",
    "galatasaray-basketball",
    "besiktas-handball",
]

POPULARITY_ORDER = (
    func.array_position(literal(POPULAR_TEAM_IDS, ARRAY(Text)), Team.id).nulls_last(),
    Team.country_code.is_distinct_from("TR"),
    # A team that a source created from its name alone has no colours.
    Team.primary_color.is_(None),
    Team.sport_id != SportId.FOOTBALL,
    Team.gender,
    Team.id,
)

# An approximation of POPULARITY_ORDER that needs no join.
SHORTLIST_ORDER = (
    ~match_any(TeamAlias.team_id, POPULAR_TEAM_IDS),
    TeamAlias.team_id.not_in(select(Team.id).where(Team.primary_color.is_not(None))),
    TeamAlias.team_id.collate("C"),
)
