"""The figures of a standings row, shared by the feed document and the API."""

from pydantic import Field

from naklen.core.schemas import Count, Schema, ShortText


class StandingFigures(Schema):
    group_name: ShortText | None = Field(None, description="`A`, or `drivers` and `constructors`")
    position: Count
    played: Count = 0
    won: Count = 0
    drawn: Count = 0
    lost: Count = 0
    goals_for: int = Field(0, ge=0, le=99_999, description="Goals, points or sets, by sport")
    goals_against: int = Field(0, ge=0, le=99_999)
    points: int | float = Field(0, ge=-999, le=99_999)
    form: str = Field("", pattern=r"^[WDL]{0,5}$", description="Latest results, oldest first")
