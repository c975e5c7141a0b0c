"""Compiles favorites and preferences to the rows that the recipient query reads."""

from collections.abc import Collection, Iterable

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from naklen.alerts.enums import RuleScope
from naklen.alerts.models import FLAG_NAMES, AlertRule, Subscriber
from naklen.alerts.schemas import RulePreference

Flags = dict[str, bool | None]
ALL_ENABLED: Flags = dict.fromkeys(FLAG_NAMES, True)


def inherit_flags(flags: Flags, parent: Flags) -> Flags:
    return parent | {name: value for name, value in flags.items() if value is not None}


def compile_rules(
    followed_team_ids: Collection[str], preferences: Iterable[RulePreference]
) -> dict[tuple[RuleScope, str], Flags]:
    """Return the flags by scope and target id.

    Each rule names a team or an event, so a fan-out reads only its own audience. A team's rule
    has the defaults filled in. An event's rule keeps its nulls, and a `default` rule on the same
    event supplies them for a subscriber who has no rule on a participant.
    """
    overrides = {
        (preference.scope, preference.target_id or ""): preference.model_dump(
            include=set(FLAG_NAMES), by_alias=False
        )
        for preference in preferences
    }
    defaults = inherit_flags(overrides.pop((RuleScope.DEFAULT, ""), {}), ALL_ENABLED)
    rules = {(RuleScope.TEAM, team_id): defaults for team_id in followed_team_ids}
    for (scope, target_id), flags in overrides.items():
        if scope == RuleScope.TEAM:
            rules[scope, target_id] = inherit_flags(flags, defaults)
        else:
            rules[scope, target_id] = flags
            rules[RuleScope.DEFAULT, target_id] = defaults
    return rules


def replace_rules(
    session: Session,
    subscriber_id: int,
    followed_team_ids: Collection[str],
    preferences: Iterable[RulePreference],
) -> None:
    session.execute(delete(AlertRule).where(AlertRule.subscriber_id == subscriber_id))
    rows = [
        {"subscriber_id": subscriber_id, "scope": scope, "target_id": target_id, **flags}
        for (scope, target_id), flags in compile_rules(followed_team_ids, preferences).items()
    ]
    if rows:
        session.execute(insert(AlertRule).execution_options(render_nulls=True), rows)


def lock_user_subscriber(session: Session, user_id: str) -> int:
    """Return the id of the user's subscriber, created if missing and locked until the commit."""
    statement = (
        insert(Subscriber)
        .values(user_id=user_id)
        .on_conflict_do_update(index_elements=["user_id"], set_={"user_id": user_id})
    )
    return session.execute(statement.returning(Subscriber.id)).scalar_one()


def replace_user_rules(
    session: Session,
    user_id: str,
    followed_team_ids: Collection[str],
    preferences: Iterable[object],
) -> None:
    """Replace the rules of all the user's devices.

    Each of `preferences` is a mapping or an object with the fields of `RulePreference`.
    """
    replace_rules(
        session,
        lock_user_subscriber(session, user_id),
        followed_team_ids,
        map(RulePreference.model_validate, preferences),
    )
