"""The clubs, national teams and athletes that take part in the demo's competitions."""

import re
from dataclasses import dataclass

from naklen.catalog.enums import TeamKind
from naklen.core.database import JsonObject

COLORS = {
    "black": "#16181D",
    "blue": "#1558C0",
    "brown": "#5B3A29",
    "claret": "#7A1737",
    "gold": "#C9A23A",
    "green": "#0B7A3E",
    "grey": "#9AA1A9",
    "navy": "#12254F",
    "orange": "#F26A1B",
    "pink": "#F29BBB",
    "purple": "#56298C",
    "red": "#D31F2B",
    "sky": "#6CB4E8",
    "teal": "#0A8C8C",
    "white": "#FFFFFF",
    "yellow": "#FBD116",
}
TEAM_PATTERN = re.compile(
    r"(?P<name>.+?)(?: (?P<primary>[a-z]+)/(?P<secondary>[a-z]+))?(?: @(?P<country>[A-Z-]+))?"
)


@dataclass(frozen=True)
class Entrant:
    name: str
    country_code: str
    kind: TeamKind
    colors: tuple[str, str] | None = None

    def create_reference(self) -> JsonObject:
        """The colours and the country apply only to a team that the catalog lacks."""
        reference = {"name": self.name, "kind": self.kind, "countryCode": self.country_code}
        if self.kind == TeamKind.ATHLETE:
            reference["shortName"] = f"{self.name[0]}. {self.name.split()[-1]}"
        if self.colors:
            reference["primaryColor"], reference["secondaryColor"] = self.colors
        return reference


def parse_team(text: str, default_country_code: str, kind: TeamKind) -> Entrant:
    """Parse `Olympiakos red/white @GR`, whose colours and country are optional."""
    parts = TEAM_PATTERN.fullmatch(text.strip())
    if parts is None:
        raise ValueError(f"team {text!r} must have a name")
    colors = (COLORS[parts["primary"]], COLORS[parts["secondary"]]) if parts["primary"] else None
    return Entrant(parts["name"], parts["country"] or default_country_code, kind, colors)
