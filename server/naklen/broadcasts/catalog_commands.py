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
CompetitionOption = typer.Option("--competition")
ChannelOption = typer.Option("--channel")
DateOption = typer.Option(metavar="YYYY-MM-DD")


def get_option_values(context: typer.Context) -> dict[str, object]:
    """Return the given `--options` by parameter name, which is the schema's field name."""
    names = {item.name for item in context.command.params if item.param_type_name == "option"}
    return {
        name: value
        for name, value in context.params.items()
        if name in names and value not in (None, ())
    }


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
    context: typer.Context,
    channel_id: str,
    name: Annotated[str, typer.Option()],
    platform: Annotated[str, typer.Option()],
    color: Annotated[str, typer.Option(metavar="#RRGGBB")],
    short_name: Annotated[str | None, typer.Option(help="Default: the name")] = None,
    is_free_to_air: FreeOption = None,
    page_url: str | None = None,
    aliases: AliasOption = None,
    display_order: int | None = None,
) -> None:
    """Add a channel."""
    values = get_option_values(context) | {"id": channel_id, "short_name": short_name or name}
    with open_command_session() as session:
        channel = channels.create_channel(session, ChannelInput.model_validate(values))
    typer.echo(format_channel(channel))


@commands.command()
def edit_channel(
    context: typer.Context,
    channel_id: str,
    name: str | None = None,
    platform: str | None = None,
    color: str | None = None,
    short_name: str | None = None,
    is_free_to_air: FreeOption = None,
    page_url: Annotated[str | None, typer.Option(help='"" removes the page')] = None,
    aliases: AliasOption = None,
    display_order: int | None = None,
) -> None:
    """Change the given fields of a channel."""
    values = get_option_values(context)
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
    context: typer.Context,
    competition_id: Annotated[str, CompetitionOption],
    channel_id: Annotated[str, ChannelOption],
    starts_on: Annotated[str, DateOption],
    ends_on: Annotated[str, DateOption],
    evidence: Annotated[str, typer.Option(help="The source of the fact")],
) -> None:
    """Give a competition's events an unconfirmed channel between two dates."""
    values = get_option_values(context)
    with open_command_session() as session:
        rule = rights.create_rule(session, RightsRuleInput.model_validate(values))
    typer.echo(format_rule(rule))


@commands.command()
def edit_rights_rule(
    context: typer.Context,
    rule_id: str,
    competition_id: Annotated[str | None, CompetitionOption] = None,
    channel_id: Annotated[str | None, ChannelOption] = None,
    starts_on: Annotated[str | None, DateOption] = None,
    ends_on: Annotated[str | None, DateOption] = None,
    evidence: str | None = None,
) -> None:
    """Change the given fields of a rights rule."""
    values = get_option_values(context)
    with open_command_session() as session:
        rule = rights.edit_rule(session, rule_id, RightsRuleChanges.model_validate(values))
    typer.echo(format_rule(rule))


@commands.command()
def remove_rights_rule(rule_id: str) -> None:
    """Remove a rights rule. `load-catalog` does not restore it."""
    with open_command_session() as session:
        rights.remove_rule(session, rule_id)
    typer.echo(f"Removed rights rule {rule_id}.")
