"""The operator's edits of rights rules. `load-catalog` leaves an edited rule alone."""

from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session

from naklen.broadcasts.models import RightsRule
from naklen.broadcasts.schemas import (
    RightsRuleChanges,
    RightsRuleDetail,
    RightsRuleInput,
    merge_changes,
)
from naklen.catalog.models import Channel, Competition
from naklen.core.database import check_reference, lock_row
from naklen.core.errors import NotFoundError
from naklen.live.changes import record_catalog_change


def list_rules(session: Session) -> list[RightsRuleDetail]:
    query = (
        select(RightsRule)
        .where(~RightsRule.is_removed)
        .order_by(RightsRule.competition_id, RightsRule.starts_on, RightsRule.id)
    )
    return [RightsRuleDetail.model_validate(rule) for rule in session.scalars(query)]


def create_rule(session: Session, values: RightsRuleInput) -> RightsRuleDetail:
    return save_rule(session, RightsRule(id=f"rule-{uuid4().hex[:12]}"), values)


def edit_rule(session: Session, rule_id: str, changes: RightsRuleChanges) -> RightsRuleDetail:
    rule = lock_rule(session, rule_id)
    return save_rule(session, rule, merge_changes(RightsRuleInput, rule, changes))


def remove_rule(session: Session, rule_id: str) -> None:
    rule = lock_rule(session, rule_id)
    rule.is_removed = rule.is_operator_edited = True
    record_catalog_change(session)


def lock_rule(session: Session, rule_id: str) -> RightsRule:
    rule = lock_row(session, RightsRule, rule_id)
    if rule.is_removed:
        raise NotFoundError(f"RightsRule {rule_id!r} has been removed")
    return rule


def save_rule(session: Session, rule: RightsRule, values: RightsRuleInput) -> RightsRuleDetail:
    check_reference(session, Competition, "competitionId", values.competition_id)
    check_reference(session, Channel, "channelId", values.channel_id)
    for name, value in values:
        setattr(rule, name, value)
    rule.is_operator_edited = True
    session.add(rule)
    record_catalog_change(session)
    return RightsRuleDetail.model_validate(rule)
