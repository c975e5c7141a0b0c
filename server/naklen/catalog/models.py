from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from naklen.catalog.enums import CompetitionType, Gender, TeamKind
from naklen.catalog.sports import SportId
from naklen.core.database import Base


class Competition(Base):
    __tablename__ = "competitions"

    id: Mapped[str] = mapped_column(primary_key=True)
    sport_id: Mapped[SportId]
    name: Mapped[str]
    name_en: Mapped[str | None]
    country: Mapped[str]
    type: Mapped[CompetitionType]
    gender: Mapped[Gender]
    has_bracket: Mapped[bool]
    display_order: Mapped[int]
    aliases: Mapped[list[str]] = mapped_column(default=list)
    logo_url: Mapped[str | None]


class Season(Base):
    __tablename__ = "seasons"

    id: Mapped[str] = mapped_column(primary_key=True)
    competition_id: Mapped[str] = mapped_column(ForeignKey("competitions.id"), index=True)
    label: Mapped[str]


class Team(Base):
    __tablename__ = "teams"
    __table_args__ = (
        Index("ix_teams_with_colors", "id", postgresql_where=text("primary_color IS NOT NULL")),
    )

    id: Mapped[str] = mapped_column(primary_key=True)
    sport_id: Mapped[SportId]
    name: Mapped[str]
    name_en: Mapped[str | None]
    short_name: Mapped[str]
    abbreviation: Mapped[str | None]
    kind: Mapped[TeamKind]
    gender: Mapped[Gender]
    country_code: Mapped[str | None]
    primary_color: Mapped[str | None]
    secondary_color: Mapped[str | None]
    crest_url: Mapped[str | None]


class TeamAlias(Base):
    """A spelling of a team's name, folded with `fold_text`. The name itself is one of them."""

    __tablename__ = "team_aliases"
    __table_args__ = (
        Index(
            "ix_team_aliases_key_trigram",
            "key",
            postgresql_using="gin",
            postgresql_ops={"key": "gin_trgm_ops"},
            # PostgreSQL also uses this index for equality, and would scan a pending list per key.
            postgresql_with={"fastupdate": "off"},
        ),
    )

    key: Mapped[str] = mapped_column(primary_key=True)
    team_id: Mapped[str] = mapped_column(
        ForeignKey("teams.id", ondelete="CASCADE"), primary_key=True, index=True
    )


class Channel(Base):
    __tablename__ = "channels"

    id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    short_name: Mapped[str]
    platform: Mapped[str]
    color: Mapped[str]
    is_free_to_air: Mapped[bool]
    page_url: Mapped[str | None]
    logo_url: Mapped[str | None]
    display_order: Mapped[int]
    aliases: Mapped[list[str]] = mapped_column(default=list)
    # `load-catalog` skips a channel that the operator has edited.
    is_operator_edited: Mapped[bool] = mapped_column(default=False)
