"""The nested parts of an event, shared by the feed document and the API."""

from typing import Annotated

from pydantic import Field, StringConstraints

from naklen.core.schemas import Count, Schema, ShortText
from naklen.events.enums import IncidentType, PeriodType, Side

Formation = Annotated[str, StringConstraints(pattern=r"^[1-6](-[1-6]){1,4}$")]


class Score(Schema):
    home: Count
    away: Count


class PeriodScore(Score):
    """What each side scored in one period, not the running total."""

    type: PeriodType
    tiebreak: Score | None = None


class TennisGame(Schema):
    home: ShortText = Field(description="`0`, `15`, `30`, `40`, `A`, or tie-break points")
    away: ShortText
    server: Side | None = None


class Fight(Schema):
    method: ShortText | None = Field(None, description="`ko`, `tko`, `submission`, `decision`…")
    round: Count | None = None
    time: ShortText | None = None


class Laps(Schema):
    completed: Count
    total: Count


class Classification(Schema):
    position: Count
    time: ShortText | None = None
    gap: ShortText | None = None
    points: float | None = None
    is_dnf: bool = False


class SessionResult(Classification):
    team_id: str
    constructor_id: str | None = None


class IncidentFacts(Schema):
    id: ShortText
    type: IncidentType
    minute: Count
    stoppage_minute: Count | None = None
    period: Count | None = None
    team_side: Side | None = Field(None, description="The player's side, also for an own goal")
    player_name: ShortText | None = None
    assist_name: ShortText | None = None
    replaced_player_name: ShortText | None = None
    points: Count = Field(1, description="What a goal adds to the score, such as 7 or 3")
    detail: ShortText | None = Field(None, description="`touchdown`, `field_goal`, `safety`…")
    is_cancelled: bool = False


class Incident(IncidentFacts):
    score: Score | None = Field(None, description="The running score after a goal")


class LineupEntry(Schema):
    team_side: Side
    player_name: ShortText
    number: Count | None = None
    position: ShortText | None = None
    starter: bool = True


class EventStat(Schema):
    key: ShortText
    home: float
    away: float
