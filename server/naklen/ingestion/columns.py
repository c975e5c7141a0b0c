"""Computes the column values that a record gives its event."""

from collections.abc import Iterable

from naklen.core.database import JsonObject
from naklen.core.schemas import Schema
from naklen.events.enums import GOAL_TYPES, IN_PLAY_STATUSES, EventStatus, ResultType, SourceKind
from naklen.events.models import Event
from naklen.events.parts import Incident, IncidentFacts, Score
from naklen.ingestion.feed import FeedEvent
from naklen.ingestion.incidents import merge_incidents
from naklen.ingestion.records import ResolvedRecord
from naklen.ingestion.rules import decide_winner, is_outranked

OPTIONAL_TEXT_COLUMNS = (
    "group_name",
    "venue_name",
    "venue_city",
    "referee_name",
    "home_formation",
    "away_formation",
)
CLOCK_COLUMNS = ("minute", "stoppage_minute", "period", "clock")
UNPLAYED_COLUMNS: JsonObject = {
    "home_score": None,
    "away_score": None,
    "shootout_score": None,
    "result_type": None,
    "winner": None,
    "fight": None,
    "laps": None,
    "period_scores": [],
    "incidents": [],
    "stats": [],
}


def dump_part(part: Schema | None) -> JsonObject | None:
    return part.model_dump(mode="json", exclude_defaults=True) if part else None


def dump_parts(parts: Iterable[Schema]) -> list[JsonObject | None]:
    return [dump_part(part) for part in parts]


def compute_columns(
    stored: Event, record: ResolvedRecord, source_kind: SourceKind, source_name: str
) -> JsonObject:
    """Return the values to set; a column that is absent keeps its stored value."""
    event = record.event
    is_in_play = event.status in IN_PLAY_STATUSES
    columns: JsonObject = {}
    if not is_outranked(source_kind, stored):
        columns |= compute_fixture_columns(stored, record, source_kind)
    columns |= {
        name: getattr(event, name) for name in OPTIONAL_TEXT_COLUMNS if getattr(event, name)
    }
    columns |= {name: getattr(event, name) if is_in_play else None for name in CLOCK_COLUMNS}
    columns |= {"status": event.status, "game": dump_part(event.game) if is_in_play else None}
    if event.lineups is not None:
        columns["lineups"] = dump_parts(event.lineups)
    if is_in_play or event.status == EventStatus.FINISHED:
        columns |= compute_play_columns(stored, event)
        incidents = compute_incidents(stored, event, source_kind, source_name)
        return columns if incidents is None else columns | {"incidents": dump_parts(incidents)}
    return columns | UNPLAYED_COLUMNS


def compute_fixture_columns(
    stored: Event, record: ResolvedRecord, source_kind: SourceKind
) -> JsonObject:
    event = record.event
    columns: JsonObject = {
        "identity_key": record.identity_key,
        "source_kind": source_kind,
        "sport_id": record.sport_id,
        "competition_id": event.competition,
        "season_id": record.season_id,
        "round": event.round,
        "home_team_id": record.home_team_id,
        "away_team_id": record.away_team_id,
        "title": event.title,
        "session_type": event.session_type,
    }
    keeps_operator_start = stored.is_start_set_by_operator and (
        source_kind == SourceKind.OPENFOOTBALL or not event.is_start_time_confirmed
    )
    if not keeps_operator_start:
        columns["start_at"] = event.start_at
        columns["is_start_time_confirmed"] = event.is_start_time_confirmed
        columns["is_start_set_by_operator"] = False
    if record.results is not None:
        columns["results"] = dump_parts(record.results)
    participant_ids = {record.home_team_id, record.away_team_id}
    for result in columns.get("results", stored.results or []):
        participant_ids |= {result["teamId"], result.get("constructorId")}
    columns["participant_ids"] = sorted(filter(None, participant_ids))
    return columns


def compute_play_columns(stored: Event, event: FeedEvent) -> JsonObject:
    columns: JsonObject = {}
    has_score = event.home_score is not None
    score = get_score(event if has_score else stored)
    if has_score or event.shootout_score or event.winner or event.result_type:
        result_type = event.result_type or (ResultType.PENALTIES if event.shootout_score else None)
        winner = event.winner or decide_winner(score, event.shootout_score, result_type)
        columns |= {
            "shootout_score": dump_part(event.shootout_score),
            "result_type": result_type,
            "winner": winner if event.status == EventStatus.FINISHED else None,
        }
    elif event.status == EventStatus.FINISHED and stored.status != EventStatus.FINISHED:
        shootout_score = Score(**stored.shootout_score) if stored.shootout_score else None
        columns["winner"] = decide_winner(score, shootout_score, stored.result_type)
    if has_score:
        columns |= {"home_score": event.home_score, "away_score": event.away_score}
    for name in ("fight", "laps"):
        if getattr(event, name) is not None:
            columns[name] = dump_part(getattr(event, name))
    for name in ("period_scores", "stats"):
        if getattr(event, name) is not None:
            columns[name] = dump_parts(getattr(event, name))
    return columns


def compute_incidents(
    stored: Event, event: FeedEvent, source_kind: SourceKind, source_name: str
) -> list[Incident] | None:
    """Return the new timeline, or None to keep the stored one."""
    stored_score = get_score(stored)
    score = get_score(event) or stored_score
    if event.incidents is None and not has_score_decreased(stored_score, score):
        return None
    previous = [Incident.model_validate(incident) for incident in stored.incidents or []]
    other_than_goals: list[IncidentFacts] = [
        incident for incident in previous if incident.type not in GOAL_TYPES
    ]
    if event.incidents is None:
        return merge_incidents(previous, other_than_goals, score)
    # Incident ids are comparable only within one source.
    if stored.source_name != source_name:
        return merge_incidents([], event.incidents, score)
    if source_kind == SourceKind.FEED:
        return merge_incidents(previous, event.incidents, score)
    # An openfootball file with only goals does not erase a fuller file's cards and substitutions.
    has_only_goals = all(incident.type in GOAL_TYPES for incident in event.incidents)
    return merge_incidents(
        [], event.incidents + (other_than_goals if has_only_goals else []), score
    )


def has_score_decreased(before: Score | None, after: Score | None) -> bool:
    return bool(before and after and (after.home < before.home or after.away < before.away))


def get_score(event: Event | FeedEvent) -> Score | None:
    if event.home_score is None or event.away_score is None:
        return None
    return Score(home=event.home_score, away=event.away_score)
