"""A season's standings: the feed's table, else one computed from finished events."""

from collections import Counter, defaultdict
from collections.abc import Mapping, Sequence

from sqlalchemy import and_, select
from sqlalchemy.orm import Session

from naklen.catalog.models import Season
from naklen.catalog.schemas import CompetitionSummary
from naklen.catalog.service import list_teams
from naklen.core.database import AnyRow
from naklen.events.enums import EventStatus, ResultType
from naklen.events.models import Event
from naklen.standings.models import FeedTable, PointDeduction
from naklen.standings.schemas import StandingRow, Standings
from naklen.standings.seasons import match_table_events
from naklen.standings.tallies import FORM_LENGTH, Result, compute_tallies
from naklen.standings.tie_breaks import get_tie_break_rule, rank_teams
from naklen.standings.zones import get_zones

SELECT_RESULTS = select(
    Event.group_name,
    Event.home_team_id,
    Event.away_team_id,
    Event.home_score,
    Event.away_score,
    and_(
        Event.status == EventStatus.FINISHED,
        Event.home_score.is_not(None),
        Event.result_type.is_distinct_from(ResultType.ABANDONED),
    ).label("has_result"),
).order_by(Event.start_at, Event.id)


def load_standings(session: Session, competition: CompetitionSummary, season: Season) -> Standings:
    rows = load_feed_rows(session, season) or load_computed_rows(session, competition, season)
    for group_name, team_count in Counter(row.group_name for row in rows).items():
        zones = get_zones(competition.id, season.label, team_count)
        for row in rows:
            if row.group_name == group_name:
                row.zone = zones.get(row.position)
    return Standings(rows=rows, teams=list_teams(session, {row.team_id for row in rows}))


def load_feed_rows(session: Session, season: Season) -> list[StandingRow]:
    """Return the feed's rows, with the groups in the feed's order."""
    items = session.scalar(select(FeedTable.rows).where(FeedTable.season_id == season.id)) or []
    rows = [StandingRow(season_id=season.id, **item) for item in items]
    group_names = list(dict.fromkeys(row.group_name for row in rows))
    return sorted(rows, key=lambda row: (group_names.index(row.group_name), row.position))


def load_computed_rows(
    session: Session, competition: CompetitionSummary, season: Season
) -> list[StandingRow]:
    events_by_group = defaultdict(list)
    query = SELECT_RESULTS.where(Event.season_id == season.id, match_table_events(competition))
    for event in session.execute(query):
        events_by_group[event.group_name].append(event)
    deductions = {
        deduction.team_id: deduction.points
        for deduction in session.scalars(select(PointDeduction).filter_by(season_id=season.id))
    }
    return [
        row
        for group_name in sorted(events_by_group, key=lambda name: name or "")
        for row in compute_rows(season, group_name, events_by_group[group_name], deductions)
    ]


def compute_rows(
    season: Season, group_name: str | None, events: Sequence[AnyRow], deductions: Mapping[str, int]
) -> list[StandingRow]:
    """Compute one table. A team that has a fixture but no result yet has a row of zeros."""
    team_ids = {team_id for event in events for team_id in (event.home_team_id, event.away_team_id)}
    results = [
        Result(event.home_team_id, event.away_team_id, event.home_score, event.away_score)
        for event in events
        if event.has_result
    ]
    tallies = compute_tallies(results)
    points = {team_id: tallies[team_id].points - deductions.get(team_id, 0) for team_id in team_ids}
    rule = get_tie_break_rule(season.competition_id, season.label, is_group=bool(group_name))
    rows = []
    for position, team_id in enumerate(rank_teams(points, results, rule), start=1):
        tally = tallies[team_id]
        # Not validated: a sum of valid scores can exceed the bounds set for a feed's figures.
        rows.append(
            StandingRow.model_construct(
                season_id=season.id,
                group_name=group_name,
                team_id=team_id,
                position=position,
                played=len(tally.outcomes),
                won=tally.wins,
                drawn=tally.outcomes.count("D"),
                lost=tally.outcomes.count("L"),
                goals_for=tally.goals_for,
                goals_against=tally.goals_against,
                points=points[team_id],
                deducted_points=deductions.get(team_id, 0),
                form=tally.outcomes[-FORM_LENGTH:],
            )
        )
    return rows
