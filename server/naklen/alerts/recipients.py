"""The one recipient query, for users and guests, in keyset batches of subscribers."""

from collections.abc import Collection
from dataclasses import dataclass
from typing import Any

from pydantic.alias_generators import to_snake
from sqlalchemy import Select, and_, func, select, union_all
from sqlalchemy.orm import Session

from naklen.alerts.enums import AlertType, Language, Platform, RuleScope, get_preference_type
from naklen.alerts.models import AlertRule, Device

SCOPES_BY_PRECEDENCE = (RuleScope.EVENT, RuleScope.TEAM, RuleScope.DEFAULT)


@dataclass(frozen=True)
class Audience:
    event_id: str
    team_ids: Collection[str]
    alert_type: AlertType


@dataclass(frozen=True)
class RecipientGroup:
    platform: Platform
    language: Language
    tokens: list[str]


@dataclass(frozen=True)
class RecipientBatch:
    groups: list[RecipientGroup]
    # None if this batch is the last.
    next_cursor: int | None


def select_subscribers(
    audience: Audience, cursor: int, limit: int | None
) -> Select[*tuple[Any, ...]]:
    """Select the first `limit` subscribers after `cursor`, each with its decision."""
    flag = getattr(AlertRule, to_snake(get_preference_type(audience.alert_type)))
    targets = [(RuleScope.EVENT, audience.event_id), (RuleScope.DEFAULT, audience.event_id)]
    targets += [(RuleScope.TEAM, team_id) for team_id in audience.team_ids]
    # The first `limit` subscribers overall are among the first `limit` of each target.
    rules = union_all(
        *(
            select(AlertRule.subscriber_id, AlertRule.scope, flag.label("flag"))
            .where(AlertRule.target_id == target_id, AlertRule.scope == scope)
            .where(AlertRule.subscriber_id > cursor)
            .order_by(AlertRule.subscriber_id)
            .limit(limit)
            for scope, target_id in targets
        )
    ).subquery()
    is_enabled = func.coalesce(
        *(
            func.bool_or(rules.c.flag).filter(rules.c.scope == scope)
            for scope in SCOPES_BY_PRECEDENCE
        )
    )
    return (
        select(rules.c.subscriber_id, is_enabled.label("is_enabled"))
        .group_by(rules.c.subscriber_id)
        .order_by(rules.c.subscriber_id)
        .limit(limit)
    )


def fetch_recipients(
    session: Session, audience: Audience, cursor: int, limit: int
) -> RecipientBatch:
    subscribers = select_subscribers(audience, cursor, limit).cte("subscribers")
    subscriber_count = select(func.count()).select_from(subscribers).scalar_subquery()
    last_id = select(func.max(subscribers.c.subscriber_id)).scalar_subquery()
    is_recipient = and_(
        subscribers.c.is_enabled,
        Device.subscriber_id == subscribers.c.subscriber_id,
        # With both bounds, no join strategy reads devices outside the batch.
        Device.subscriber_id.between(cursor + 1, last_id),
    )
    rows = session.execute(
        select(
            Device.platform,
            Device.language,
            func.json_agg(Device.push_token).label("tokens"),
            subscriber_count.label("subscriber_count"),
            last_id.label("last_id"),
        )
        .select_from(subscribers.outerjoin(Device, is_recipient))
        .group_by(Device.platform, Device.language)
    ).all()
    groups = [
        RecipientGroup(row.platform, row.language, list(dict.fromkeys(row.tokens)))
        for row in rows
        if row.platform
    ]
    is_full = bool(rows) and rows[0].subscriber_count == limit
    return RecipientBatch(groups, rows[0].last_id if is_full else None)
