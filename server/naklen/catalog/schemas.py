from pydantic import Field

from naklen.catalog.enums import CompetitionType, Gender, TeamKind
from naklen.catalog.sports import SportId
from naklen.core.schemas import Schema


class CompetitionSummary(Schema):
    id: str
    sport_id: SportId
    name: str
    name_en: str | None = Field(description="The English name, where it differs from `name`")
    country: str = Field(description="ISO 3166 code (`TR`, `GB-ENG`), `EU` or `WORLD`")
    type: CompetitionType
    gender: Gender
    has_bracket: bool
    display_order: int
    logo_url: str | None


class TeamSummary(Schema):
    id: str
    sport_id: SportId
    name: str
    name_en: str | None = Field(description="The English name, where it differs from `name`")
    short_name: str
    abbreviation: str | None
    kind: TeamKind
    gender: Gender
    country_code: str | None
    primary_color: str | None
    secondary_color: str | None
    crest_url: str | None


class ChannelSummary(Schema):
    id: str
    name: str
    short_name: str
    platform: str
    color: str
    is_free_to_air: bool
    display_order: int
    logo_url: str | None


class CompetitionList(Schema):
    competitions: list[CompetitionSummary]


class ChannelList(Schema):
    channels: list[ChannelSummary]
