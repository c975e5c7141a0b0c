from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from naklen.core.database import Base, JsonObject


class FeedTable(Base):
    """A season's standings as a feed supplied them; `rows` holds `StandingRow` objects."""

    __tablename__ = "feed_tables"

    season_id: Mapped[str] = mapped_column(ForeignKey("seasons.id"), primary_key=True)
    rows: Mapped[list[JsonObject]]


class PointDeduction(Base):
    __tablename__ = "point_deductions"

    season_id: Mapped[str] = mapped_column(ForeignKey("seasons.id"), primary_key=True)
    team_id: Mapped[str] = mapped_column(ForeignKey("teams.id"), primary_key=True)
    points: Mapped[int]
