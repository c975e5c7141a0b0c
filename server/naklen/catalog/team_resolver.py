"""Maps a source's spelling of a team to the team's one id, creating unknown teams."""

from collections import defaultdict
from collections.abc import Iterable
from typing import Any

from pydantic import field_validator, model_validator
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from naklen.catalog import files
from naklen.catalog.enums import Gender, TeamKind
from naklen.catalog.models import Competition, Team, TeamAlias
from naklen.catalog.sports import SPORTS, SportId
from naklen.core.database import match_any
from naklen.core.errors import InvalidInputError
from naklen.core.schemas import CountryCode, HexColor, Identifier, Schema, ShortText
from naklen.core.text import create_slug, fold_text

LEGAL_FORM_WORDS = frozenset({"fc", "cf", "afc", "sk", "fk", "jk", "as"})
MAX_SLUG_LENGTH = 80
REGION_CODES = ("EU", "WORLD")


class TeamReference(Schema):
    """A team as a source names it. A bare string is read as `name`."""

    name: ShortText
    id: Identifier | None = None
    short_name: ShortText | None = None
    kind: TeamKind | None = None
    gender: Gender | None = None
    country_code: CountryCode | None = None
    primary_color: HexColor | None = None
    secondary_color: HexColor | None = None

    @model_validator(mode="before")
    @classmethod
    def expand_name(cls, value: Any) -> Any:
        return {"name": value} if isinstance(value, str) else value

    @field_validator("name")
    @classmethod
    def require_alphanumeric(cls, name: str) -> str:
        if not fold_text(name):
            raise ValueError("must contain a letter or a digit")
        return name


def get_lookup_keys(name: str) -> list[str]:
    """Return the alias keys to try for `name`: as written, then without its legal form."""
    key = fold_text(name)
    words = key.removesuffix(" a s").split()  # "A.Ş." folds to two words.
    core_key = " ".join(word for word in words if word not in LEGAL_FORM_WORDS)
    return [key, core_key] if core_key and core_key != key else [key]


def create_team_id(name: str, sport_id: SportId, gender: Gender) -> str:
    """`galatasaray` for men's football, else with suffixes: `galatasaray-volleyball-women`."""
    parts = [create_slug(name)[:MAX_SLUG_LENGTH]]
    if sport_id != SportId.FOOTBALL:
        parts.append(sport_id)
    if gender == Gender.WOMEN:
        parts.append(gender)
    return "-".join(parts)


def is_other_country(team: Team, country_code: str | None) -> bool:
    """Whether a club of `country_code` is only a namesake of `team`: Barcelona of Ecuador."""
    codes = (team.country_code, country_code)
    countries = {code[:2] for code in codes if code and code not in REGION_CODES}
    return team.kind == TeamKind.CLUB and len(countries) > 1


def narrow_candidates(teams: list[Team], country_code: str) -> list[Team]:
    """Among teams that share a name, prefer those of `country_code`, then the catalog's."""
    if len(teams) > 1:
        teams = [team for team in teams if team.country_code == country_code] or teams
    if len(teams) > 1:
        teams = [team for team in teams if team.id in files.read_team_ids()] or teams
    return teams


class TeamResolver:
    """Resolves the `references` given at construction with two queries in total."""

    def __init__(self, session: Session, references: Iterable[TeamReference]) -> None:
        self._session = session
        self._teams_by_key: dict[str, list[Team]] = defaultdict(list)
        self._new_teams: list[Team] = []
        keys: set[str] = set()
        ids: set[str] = set()
        for reference in references:
            keys.update(get_lookup_keys(reference.name))
            if reference.id:
                ids.add(reference.id)
        aliases = select(TeamAlias.key, Team).join(Team).where(match_any(TeamAlias.key, keys))
        for key, team in session.execute(aliases):
            self._teams_by_key[key].append(team)
        teams = session.scalars(select(Team).where(match_any(Team.id, ids))) if ids else ()
        self._teams_by_id = {team.id: team for team in teams}

    def resolve_id(self, reference: TeamReference, competition: Competition) -> str:
        gender = reference.gender or competition.gender
        if reference.id:
            team = self._teams_by_id.get(reference.id)
            if team and team.sport_id != competition.sport_id:
                raise InvalidInputError.from_field("id", team.id, f"is a {team.sport_id} team")
        else:
            team = self._find_by_name(reference, competition, gender)
        return (team or self._create_team(reference, competition.sport_id, gender)).id

    def save_new_teams(self) -> None:
        if not self._new_teams:
            return
        teams = sorted(self._new_teams, key=lambda team: team.id)
        column_names = Team.__table__.columns.keys()
        self._session.execute(
            insert(Team).on_conflict_do_nothing().execution_options(render_nulls=True),
            [{name: getattr(team, name) for name in column_names} for team in teams],
        )
        self._session.execute(
            insert(TeamAlias).on_conflict_do_nothing(),
            [
                {"key": key, "team_id": team.id}
                for team in teams
                for key in get_lookup_keys(team.name)
            ],
        )
        self._new_teams.clear()

    def _find_by_name(
        self, reference: TeamReference, competition: Competition, gender: Gender
    ) -> Team | None:
        for key in get_lookup_keys(reference.name):
            teams = [
                team
                for team in self._teams_by_key[key]
                if (team.sport_id, team.gender) == (competition.sport_id, gender)
                and not is_other_country(team, reference.country_code)
            ]
            teams = narrow_candidates(teams, reference.country_code or competition.country)
            if len(teams) > 1:
                team_ids = ", ".join(sorted(team.id for team in teams))
                raise InvalidInputError.from_field(
                    "name", reference.name, f"matches several teams ({team_ids}); give its id"
                )
            if teams:
                return teams[0]
        return None

    def _create_team(self, reference: TeamReference, sport_id: SportId, gender: Gender) -> Team:
        default_kind = TeamKind.ATHLETE if SPORTS[sport_id].is_individual else TeamKind.CLUB
        team = Team(
            id=reference.id or self._derive_team_id(reference, sport_id, gender),
            sport_id=sport_id,
            name=reference.name,
            short_name=reference.short_name or reference.name,
            kind=reference.kind or default_kind,
            gender=gender,
            country_code=reference.country_code,
            primary_color=reference.primary_color,
            secondary_color=reference.secondary_color,
        )
        self._new_teams.append(team)
        self._teams_by_id[team.id] = team
        for key in get_lookup_keys(team.name):
            self._teams_by_key[key].append(team)
        return team

    def _derive_team_id(self, reference: TeamReference, sport_id: SportId, gender: Gender) -> str:
        """A namesake from another country gets its country code as a suffix: `barcelona-ec`."""
        team_id = create_team_id(reference.name, sport_id, gender)
        namesakes = self._teams_by_key[fold_text(reference.name)]
        if reference.country_code and any(team.id == team_id for team in namesakes):
            return f"{team_id}-{reference.country_code.lower()}"
        return team_id
