"""Stores the tables that a feed document supplies."""

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from naklen.catalog.seasons import ensure_seasons, get_season_id
from naklen.catalog.team_resolver import TeamResolver
from naklen.core.errors import InvalidInputError
from naklen.ingestion.feed import FeedDocument, FeedStandings
from naklen.ingestion.records import get_competition, load_competitions, validate_records
from naklen.ingestion.report import IngestionReport
from naklen.live.changes import record_catalog_change
from naklen.standings.models import FeedTable


def store_standings(session: Session, document: FeedDocument, report: IngestionReport) -> None:
    tables = validate_records(FeedStandings, document.standings, "standings", report)
    if not tables:
        return
    competitions = load_competitions(session, {table.competition for table in tables.values()})
    teams = TeamResolver(session, (row.team for table in tables.values() for row in table.rows))
    rows_by_season = {}
    for index, table in tables.items():
        try:
            competition = get_competition(competitions, table.competition)
            rows_by_season[table.competition, table.season] = [
                row.model_dump(exclude={"team"})
                | {"teamId": teams.resolve_id(row.team, competition)}
                for row in table.rows
            ]
        except InvalidInputError as error:
            report.reject_record(f"standings[{index}]", error.details)
    if not rows_by_season:
        return
    teams.save_new_teams()
    ensure_seasons(session, rows_by_season)
    statement = insert(FeedTable).values(
        [
            {"season_id": get_season_id(*season), "rows": rows}
            for season, rows in sorted(rows_by_season.items())
        ]
    )
    upsert = statement.on_conflict_do_update(
        index_elements=[FeedTable.season_id],
        set_={"rows": statement.excluded.rows},
        where=FeedTable.rows != statement.excluded.rows,
    )
    if session.scalars(upsert.returning(FeedTable.season_id)).all():
        record_catalog_change(session)
