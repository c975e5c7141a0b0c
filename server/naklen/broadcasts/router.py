from typing import Annotated

from fastapi import Path, Query

from naklen.broadcasts import channels, edits, overview, rights
from naklen.broadcasts.schemas import (
    BroadcastSelection,
    ChannelChanges,
    ChannelDetail,
    ChannelDetailList,
    ChannelInput,
    Day,
    EventOverview,
    EventOverviewList,
    OperatorBroadcast,
    RightsRuleChanges,
    RightsRuleDetail,
    RightsRuleInput,
    RightsRuleList,
)
from naklen.core.dependencies import DatabaseSession, create_operator_router
from naklen.core.schemas import Identifier

router = create_operator_router()

PathId = Annotated[Identifier, Path(alias="id")]


@router.get("/events")
def find_events(
    session: DatabaseSession,
    query: Annotated[
        str, Query(alias="q", max_length=200, description="Sides or competition")
    ] = "",
    day: Annotated[Day | None, Query(alias="date", description="Default: the next 7 days")] = None,
) -> EventOverviewList:
    """Find an event's id."""
    return EventOverviewList(events=overview.find_events(session, query, day))


@router.put("/events/{id}/broadcasts")
def set_broadcasts(
    event_id: PathId, selection: BroadcastSelection, session: DatabaseSession
) -> EventOverview:
    """Set the event's channels. Feeds, XMLTV guides and rights rules no longer apply to it."""
    return edits.set_broadcasts(session, event_id, selection.broadcasts)


@router.post("/events/{id}/broadcasts")
def add_broadcast(
    event_id: PathId, broadcast: OperatorBroadcast, session: DatabaseSession
) -> EventOverview:
    """Add or update one channel, and keep the event's other confirmed channels."""
    return edits.add_broadcast(session, event_id, broadcast)


@router.delete("/events/{id}/broadcasts/{channelId}")
def remove_broadcast(
    event_id: PathId,
    channel_id: Annotated[Identifier, Path(alias="channelId")],
    session: DatabaseSession,
) -> EventOverview:
    """Remove one channel. No later feed, XMLTV guide or rights rule restores it."""
    return edits.remove_broadcast(session, event_id, channel_id)


@router.delete("/events/{id}/broadcasts")
def reset_broadcasts(event_id: PathId, session: DatabaseSession) -> EventOverview:
    """Discard the operator's channels, removals and "no broadcast" for the event."""
    return edits.reset_broadcasts(session, event_id)


@router.get("/channels")
def list_channel_details(session: DatabaseSession) -> ChannelDetailList:
    return ChannelDetailList(channels=channels.list_channels(session))


@router.post("/channels", status_code=201)
def create_channel(channel: ChannelInput, session: DatabaseSession) -> ChannelDetail:
    return channels.create_channel(session, channel)


@router.patch("/channels/{id}")
def edit_channel(
    channel_id: PathId, changes: ChannelChanges, session: DatabaseSession
) -> ChannelDetail:
    return channels.edit_channel(session, channel_id, changes)


@router.get("/rights-rules")
def list_rights_rules(session: DatabaseSession) -> RightsRuleList:
    return RightsRuleList(rules=rights.list_rules(session))


@router.post("/rights-rules", status_code=201)
def create_rights_rule(rule: RightsRuleInput, session: DatabaseSession) -> RightsRuleDetail:
    return rights.create_rule(session, rule)


@router.patch("/rights-rules/{id}")
def edit_rights_rule(
    rule_id: PathId, changes: RightsRuleChanges, session: DatabaseSession
) -> RightsRuleDetail:
    return rights.edit_rule(session, rule_id, changes)


@router.delete("/rights-rules/{id}", status_code=204)
def remove_rights_rule(rule_id: PathId, session: DatabaseSession) -> None:
    rights.remove_rule(session, rule_id)
