"""The spellings of the stored teams."""

from collections import defaultdict
from dataclasses import dataclass

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from naklen.broadcasts.listings.listing import Subject
from naklen.broadcasts.listings.markers import GENDER_WORDS, split_words
from naklen.broadcasts.listings.names import GENDER_LETTERS, TeamName, parse_team_name
from naklen.catalog.enums import Gender, TeamKind
from naklen.catalog.models import Team, TeamAlias
from naklen.catalog.sports import SportId
from naklen.catalog.team_resolver import get_lookup_keys


@dataclass(frozen=True, slots=True, eq=False)
class KnownTeam:
    id: str
    name: str
    sport_id: SportId
    kind: TeamKind
    gender: Gender
    alias_keys: frozenset[str]
    names: frozenset[TeamName]


def remove_gender_marker(text: str) -> str:
    words = split_words(text)
    if len(words) > 1 and (words[-1] in GENDER_WORDS or words[-1] in GENDER_LETTERS):
        return " ".join(words[:-1])
    return text


class TeamDirectory:
    def __init__(self, session: Session) -> None:
        self.by_id: dict[str, KnownTeam] = {}
        self._by_name: dict[TeamName, list[KnownTeam]] = defaultdict(list)
        query = (
            select(Team.id, Team.name, Team.sport_id, Team.kind, Team.gender)
            .add_columns(func.array_remove(func.array_agg(TeamAlias.key), None).label("aliases"))
            .outerjoin(TeamAlias)
            .group_by(Team.id)
        )
        for row in session.execute(query):
            keys = frozenset(row.aliases)
            names = frozenset(map(parse_team_name, (row.name, *keys)))
            team = KnownTeam(row.id, row.name, row.sport_id, row.kind, row.gender, keys, names)
            self.by_id[team.id] = team
            for name in names:
                self._by_name[name].append(team)

    def find_teams(
        self, name: TeamName, sport_id: SportId | None, gender: Gender | None
    ) -> list[KnownTeam]:
        """Return the teams that have exactly `name`. No gender means the men's side."""
        return [
            team
            for team in self._by_name.get(name, ())
            if (team.sport_id, team.gender) == (sport_id, gender or Gender.MEN)
        ]

    def find_both_sides(self, subject: Subject) -> tuple[KnownTeam, ...]:
        """Return the two teams if each side is an alias of exactly one, else nothing."""
        if subject.sport_id == SportId.VOLLEYBALL and subject.gender is None:
            return ()  # Unmarked volleyball is as often the women's as the men's.
        sides = []
        for text, name in zip(subject.side_texts, subject.side_names, strict=True):
            keys = get_lookup_keys(remove_gender_marker(text))
            teams = self.find_teams(name, subject.sport_id, subject.gender)
            teams = [team for team in teams if not team.alias_keys.isdisjoint(keys)]
            if len(teams) != 1 or teams[0] in sides:
                return ()
            sides.append(teams[0])
        return tuple(sides)
