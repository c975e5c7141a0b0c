"""Imports an openfootball file through the ingestion function."""

import re
from collections.abc import Mapping
from typing import IO

from sqlalchemy.orm import Session

from naklen.core.errors import create_field_error
from naklen.events.enums import SourceKind
from naklen.ingestion.feed import FeedDocument
from naklen.ingestion.json_files import read_json
from naklen.ingestion.openfootball.converter import convert_match, has_tied_shootout
from naklen.ingestion.openfootball.options import (
    ImportOptions,
    resolve_time_zone,
    validate_competition,
    validate_season,
)
from naklen.ingestion.openfootball.schemas import Match, OpenfootballFile
from naklen.ingestion.openfootball.teams import is_placeholder
from naklen.ingestion.records import validate_records
from naklen.ingestion.report import IngestionReport
from naklen.ingestion.service import ingest_feed

SOURCE_NAME = "openfootball"
RECORD_POSITION_PATTERN = re.compile(r"events\[(\d+)\]")


def import_openfootball(
    session: Session, file: IO[bytes], options: ImportOptions
) -> IngestionReport:
    content = OpenfootballFile.model_validate(read_json(file))
    file_report = IngestionReport()
    valid_matches = validate_records(Match, content.matches, "matches", file_report)
    matches = {
        index: match
        for index, match in valid_matches.items()
        if not (is_placeholder(match.team1) or is_placeholder(match.team2))
    }
    validate_competition(session, options.competition, content.name, matches.values())
    validate_season(options.season, content.name, matches.values())
    time_zone = resolve_time_zone(options.time_zone, matches)
    shared_fields = {"competition": options.competition, "season": options.season}
    records = [shared_fields | convert_match(match, time_zone) for match in matches.values()]
    document = FeedDocument.model_validate({"source": SOURCE_NAME, "events": records})

    report = ingest_feed(session, document, SourceKind.OPENFOOTBALL)

    translate_positions(report, list(matches))
    report_tied_shootouts(report, matches)
    report.errors = file_report.errors + report.errors
    report.rejected += file_report.rejected
    report.ignored += len(valid_matches) - len(matches)
    return report


def translate_positions(report: IngestionReport, match_indexes: list[int]) -> None:
    """Make the errors point at the file's matches instead of the converted records."""

    def get_match_position(position: re.Match[str]) -> str:
        return f"matches[{match_indexes[int(position[1])]}]"

    for error in report.errors:
        error.field = RECORD_POSITION_PATTERN.sub(get_match_position, error.field)
        error.message = RECORD_POSITION_PATTERN.sub(get_match_position, error.message)


def report_tied_shootouts(report: IngestionReport, matches: Mapping[int, Match]) -> None:
    report.errors.extend(
        create_field_error(
            f"matches[{index}].score.p",
            "-".join(map(str, match.score.p or ())),
            "has no winner; the match is stored without the shoot-out score",
        )
        for index, match in matches.items()
        if has_tied_shootout(match.score)
    )
