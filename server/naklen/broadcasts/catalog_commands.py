"""Commands for channels and rights rules."""

from typing import Annotated

import typer

from naklen.broadcasts import channels, rights
from naklen.broadcasts.schemas import (
    ChannelChanges,
    ChannelDetail,
    ChannelInput,
    RightsRuleChanges,
    RightsRuleDetail,
    RightsRuleInput,
)
from naklen.core.commands import open_command_session

commands = typer.Typer()

FreeOption = Annotated[bool | None, typer.Option("--free/--paid")]
AliasOption = Annotated[
    list[str] | None, typer.Option("--alias", help="Repeatable; replaces the channel's aliases")
]
DateOption = typer.Option(metavar="YYYY-MM-DD")


def drop_absent_values(**values: object) -> dict[str, object]:
    return {name: value for name, value in values.items() if value is not None}


def format_channel(channel: ChannelDetail) -> str:
    access = "free" if channel.is_free_to_air else "paid"
    fields = (channel.id, channel.name, channel.platform, access, channel.page_url)
    return "  ".join(filter(None, (*fields, "; ".join(channel.aliases))))


def format_rule(rule: RightsRuleDetail) -> str:
    dates = f"{rule.starts_on} to {rule.ends_on}"
    return f"{rule.id}  {rule.competition_id}  {rule.channel_id}  {dates}  {rule.evidence}"


@commands.command()
def list_channels() -> None:
    """List the channels with their ids and aliases."""
    with open_command_session() as session:
        typer.echo("\n".join(map(format_channel, channels.list_channels(session))))


@commands.command()
def create_channel(
    channel_id: str,
    name: Annotated[str, typer.Option()],
    platform: Annotated[str, typer.Option()],
    color: Annotated[str, typer.Option(metavar="#RRGGBB")],
    short_name: Annotated[str | None, typer.Option(help="Default: the name")] = None,
    free: FreeOption = None,
    page_url: str | None = None,
    aliases: AliasOption = None,
    display_order: int | None = None,
) -> None:
    """Add a channel."""
    values = drop_absent_values(
        id=channel_id,
        name=name,
        short_name=short_name or name,
        platform=platform,
        color=color,
        is_free_to_air=free,
        page_url=page_url,
        aliases=aliases,
        display_order=display_order,
    )
    with open_command_session() as session:
        channel = channels.create_channel(session, ChannelInput.model_validate(values))
    typer.echo(format_channel(channel))


@commands.command()
def edit_channel(
    channel_id: str,
    name: str | None = None,
    platform: str | None = None,
    color: str | None = None,
    short_name: str | None = None,
    free: FreeOption = None,
    page_url: Annotated[str | None, typer.Option(help='"" removes the page')] = None,
    aliases: AliasOption = None,
    display_order: int | None = None,
) -> None:
    """Change the given fields of a channel."""
    values = drop_absent_values(
        name=name,
        short_name=short_name,
        platform=platform,
        color=color,
        is_free_to_air=free,
        aliases=aliases,
        display_order=display_order,
    )
    if page_url is not None:
        values["page_url"] = page_url or None
    with open_command_session() as session:
        channel = channels.edit_channel(session, channel_id, ChannelChanges.model_validate(values))
    typer.echo(format_channel(channel))


@commands.command()
def list_rights_rules() -> None:
    """List the rights rules with their ids."""
    with open_command_session() as session:
        typer.echo("\n".join(map(format_rule, rights.list_rules(session))))


@commands.command()
def create_rights_rule(
    competition: Annotated[str, typer.Option()],
    channel: Annotated[str, typer.Option()],
    starts_on: Annotated[str, DateOption],
    ends_on: Annotated[str, DateOption],
    evidence: Annotated[str, typer.Option(help="The source of the fact")],
) -> None:
    """Give a competition's events an unconfirmed channel between two dates."""
    values = drop_absent_values(
        competition_id=competition,
        channel_id=channel,
        starts_on=starts_on,
        ends_on=ends_on,
        evidence=evidence,
    )
    with open_command_session() as session:
        rule = rights.create_rule(session, RightsRuleInput.model_validate(values))
    typer.echo(format_rule(rule))


@commands.command()
def edit_rights_rule(
    rule_id: str,
    competition: str | None = None,
    channel: str | None = None,
    starts_on: Annotated[str | None, DateOption] = None,
    ends_on: Annotated[str | None, DateOption] = None,
    evidence: str | None = None,
) -> None:
    """Change the given fields of a rights rule."""
    values = drop_absent_values(
        competition_id=competition,
        channel_id=channel,
        starts_on=starts_on,
        ends_on=ends_on,
        evidence=evidence,
    )
    with open_command_session() as session:
        rule = rights.edit_rule(session, rule_id, RightsRuleChanges.model_validate(values))
    typer.echo(format_rule(rule))


@commands.command()
def remove_rights_rule(rule_id: str) -> None:
    """Remove a rights rule. `load-catalog` does not restore it."""
    with open_command_session() as session:
        rights.remove_rule(session, rule_id)
    typer.echo(f"Removed rights rule {rule_id}.")
