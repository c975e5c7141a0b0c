"""The catalog's YAML files under `data/`. A file's order is the display order."""

from datetime import date
from functools import cache
from pathlib import Path
from typing import TypeVar

import yaml
from pydantic import ConfigDict

from naklen.catalog.enums import CompetitionType, Gender, TeamKind
from naklen.catalog.sports import SportId
from naklen.core.schemas import CountryCode, HexColor, HttpsUrl, Identifier, Schema

DATA_DIRECTORY = Path(__file__).parent / "data"


class CatalogEntry(Schema):
    model_config = ConfigDict(extra="forbid", frozen=True)

    id: Identifier


class CompetitionEntry(CatalogEntry):
    sport_id: SportId
    name: str
    name_en: str | None = None
    country: CountryCode
    type: CompetitionType = CompetitionType.LEAGUE
    gender: Gender = Gender.MEN
    has_bracket: bool = False
    aliases: tuple[str, ...] = ()


class TeamEntry(CatalogEntry):
    sport_id: SportId = SportId.FOOTBALL
    name: str
    name_en: str | None = None
    short_name: str | None = None
    abbreviation: str | None = None
    kind: TeamKind = TeamKind.CLUB
    gender: Gender = Gender.MEN
    country_code: CountryCode
    colors: tuple[HexColor, HexColor] | None = None
    aliases: tuple[str, ...] = ()


class ChannelEntry(CatalogEntry):
    name: str
    short_name: str
    platform: str
    color: HexColor
    is_free_to_air: bool = False
    page_url: HttpsUrl | None = None
    aliases: tuple[str, ...] = ()


class RightsRuleEntry(CatalogEntry):
    competition_id: Identifier
    channel_id: Identifier
    starts_on: date
    ends_on: date
    evidence: str


Entry = TypeVar("Entry", bound=CatalogEntry)


def read_entries(entry_type: type[Entry], pattern: str) -> list[Entry]:
    return [
        entry_type.model_validate(item)
        for path in sorted(DATA_DIRECTORY.glob(pattern))
        for item in yaml.load(path.read_bytes(), yaml.CSafeLoader)
    ]


@cache
def read_competitions() -> list[CompetitionEntry]:
    return read_entries(CompetitionEntry, "competitions.yaml")


@cache
def read_teams() -> list[TeamEntry]:
    return read_entries(TeamEntry, "teams/*.yaml")


@cache
def read_team_ids() -> frozenset[str]:
    return frozenset(team.id for team in read_teams())


@cache
def read_channels() -> list[ChannelEntry]:
    return read_entries(ChannelEntry, "channels.yaml")


@cache
def read_rights_rules() -> list[RightsRuleEntry]:
    return read_entries(RightsRuleEntry, "rights.yaml")
