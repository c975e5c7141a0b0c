"""The order in which teams are suggested, and in which equally good matches are listed."""

from sqlalchemy import ARRAY, Text, func, literal

from naklen.catalog.models import Team
from naklen.catalog.sports import SportId

POPULAR_TEAM_IDS = [
    "galatasaray",
    "fenerbahce",
    "besiktas",
    "trabzonspor",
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
