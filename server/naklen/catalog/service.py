"""Reads of the catalog."""

from collections.abc import Collection

from sqlalchemy import select
from sqlalchemy.orm import Session

from naklen.catalog.models import Channel, Competition, Team
from naklen.catalog.schemas import ChannelSummary, CompetitionSummary, TeamSummary
from naklen.core.database import match_any


def list_competitions(
    session: Session, ids: Collection[str] | None = None
) -> list[CompetitionSummary]:
    query = select(Competition.__table__).order_by(Competition.display_order, Competition.id)
    if ids is not None:
        query = query.where(Competition.id.in_(ids))
    return [CompetitionSummary.model_validate(row._asdict()) for row in session.execute(query)]


def list_channels(session: Session, ids: Collection[str] | None = None) -> list[ChannelSummary]:
    query = select(Channel.__table__).order_by(Channel.display_order, Channel.id)
    if ids is not None:
        query = query.where(Channel.id.in_(ids))
    return [ChannelSummary.model_validate(row._asdict()) for row in session.execute(query)]


def list_teams(session: Session, ids: Collection[str]) -> list[TeamSummary]:
    query = select(Team.__table__).where(match_any(Team.id, ids)).order_by(Team.id)
    return [TeamSummary.model_validate(row._asdict()) for row in session.execute(query)]
