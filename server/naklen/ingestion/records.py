"""Validates a document's records and resolves their names to catalog ids."""

from collections.abc import Collection, Iterable, Iterator, Mapping
from dataclasses import dataclass, replace
from datetime import timedelta
from typing import Self, TypeVar

from pydantic import BaseModel, ValidationError
from sqlalchemy import select
from sqlalchemy.orm import Session

from naklen.catalog.models import Channel, Competition
from naklen.catalog.seasons import ensure_seasons, get_season_id
from naklen.catalog.sports import SportId
from naklen.catalog.team_resolver import TeamReference, TeamResolver
from naklen.core.database import match_any
from naklen.core.errors import InvalidInputError, convert_validation_errors, create_field_error
from naklen.core.text import fold_text
from naklen.events.enums import EventStatus
from naklen.events.parts import SessionResult
from naklen.ingestion.feed import FeedDocument, FeedEvent
from naklen.ingestion.report import IngestionReport

Record = TypeVar("Record", bound=BaseModel)

SEPARATE_MEETING_INTERVAL = timedelta(hours=18)


@dataclass(frozen=True)
class ResolvedRecord:
    index: int
    event: FeedEvent
    sport_id: SportId
    home_team_id: str | None
    away_team_id: str | None
    results: list[SessionResult] | None

    @property
    def season_id(self) -> str:
        return get_season_id(self.event.competition, self.event.season)

    @property
    def identity_key(self) -> str:
        if self.home_team_id and self.away_team_id:
            subject = f"{self.home_team_id}|{self.away_team_id}"
        else:
            subject = f"{fold_text(self.event.title or '')}|{self.event.session_type or ''}"
        return f"{self.season_id}|{self.event.round or ''}|{subject}"

    def add_default_round(self, round_key: str | None) -> Self:
        if self.event.round or round_key is None:
            return self
        return replace(self, event=self.event.model_copy(update={"round": round_key}))


def validate_records(
    record_type: type[Record], items: Iterable[object], list_name: str, report: IngestionReport
) -> dict[int, Record]:
    """Return the valid items by index, and add the others to `report`."""
    records = {}
    for index, item in enumerate(items):
        try:
            records[index] = record_type.model_validate(item, from_attributes=False)
        except ValidationError as error:
            report.reject_record(f"{list_name}[{index}]", convert_validation_errors(error.errors()))
    return records


def load_competitions(session: Session, ids: Collection[str]) -> dict[str, Competition]:
    query = select(Competition).where(match_any(Competition.id, ids))
    return {competition.id: competition for competition in session.scalars(query)}


def get_competition(competitions: Mapping[str, Competition], competition_id: str) -> Competition:
    if competition_id not in competitions:
        raise InvalidInputError.from_field("competition", competition_id, "is not in the catalog")
    return competitions[competition_id]


def resolve_records(
    session: Session, document: FeedDocument, report: IngestionReport
) -> list[ResolvedRecord]:
    events = validate_records(FeedEvent, document.events, "events", report)
    competitions = load_competitions(session, {event.competition for event in events.values()})
    has_broadcasts = any(event.broadcasts for event in events.values())
    channel_ids = set(session.scalars(select(Channel.id))) if has_broadcasts else set()
    teams = TeamResolver(
        session, (reference for event in events.values() for reference in list_teams(event))
    )
    records = []
    records_by_key: dict[str, ResolvedRecord] = {}
    for index, event in events.items():
        try:
            competition = get_competition(competitions, event.competition)
            record = resolve_record(index, event, competition, teams)
            if event.id is None and event.status != EventStatus.POSTPONED:
                validate_same_date(record, records_by_key.setdefault(record.identity_key, record))
        except InvalidInputError as error:
            report.reject_record(f"events[{index}]", error.details)
        else:
            records.append(record)
            drop_unknown_channels(index, event, channel_ids, report)
    teams.save_new_teams()
    ensure_seasons(session, ((record.event.competition, record.event.season) for record in records))
    return records


def validate_same_date(record: ResolvedRecord, first_record: ResolvedRecord) -> None:
    """Refuse a second meeting that, having no id, would overwrite the first."""
    if abs(record.event.start_at - first_record.event.start_at) >= SEPARATE_MEETING_INTERVAL:
        raise InvalidInputError.from_field(
            "startAt",
            record.event.start_at.isoformat(),
            f"differs from events[{first_record.index}], which has the same season, round and "
            "participants; two events need distinct ids or rounds",
        )


def list_teams(event: FeedEvent) -> Iterator[TeamReference]:
    yield from filter(None, (event.home, event.away))
    for result in event.results or ():
        yield from filter(None, (result.participant, result.constructor))


def resolve_record(
    index: int, event: FeedEvent, competition: Competition, teams: TeamResolver
) -> ResolvedRecord:
    def resolve_team(reference: TeamReference | None) -> str | None:
        return teams.resolve_id(reference, competition) if reference else None

    home_team_id, away_team_id = resolve_team(event.home), resolve_team(event.away)
    if event.away and home_team_id == away_team_id:
        raise InvalidInputError.from_field("away", event.away.name, "is the same team as home")
    results = None
    if event.results is not None:
        results = [
            SessionResult(
                **result.model_dump(exclude={"participant", "constructor"}),
                team_id=teams.resolve_id(result.participant, competition),
                constructor_id=resolve_team(result.constructor),
            )
            for result in sorted(event.results, key=lambda result: result.position)
        ]
    return ResolvedRecord(index, event, competition.sport_id, home_team_id, away_team_id, results)


def drop_unknown_channels(
    index: int, event: FeedEvent, channel_ids: set[str], report: IngestionReport
) -> None:
    """Report each unknown channel and keep the rest of the record: its score is still valid."""
    if not event.broadcasts:
        return
    report.errors.extend(
        create_field_error(
            f"events[{index}].broadcasts.{position}.channelId",
            broadcast.channel_id,
            "is not in the catalog",
        )
        for position, broadcast in enumerate(event.broadcasts)
        if broadcast.channel_id not in channel_ids
    )
    event.broadcasts = [item for item in event.broadcasts if item.channel_id in channel_ids]
