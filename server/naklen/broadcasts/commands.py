"""Commands for an event's broadcasts and the daily mail."""

from collections.abc import Callable
from datetime import datetime
from typing import Annotated

import typer
from pydantic import TypeAdapter
from sqlalchemy.orm import Session

from naklen.broadcasts import daily_mail, edits, overview
from naklen.broadcasts.schemas import Day, EventOverview, OperatorBroadcast
from naklen.core.commands import exit_with_error, open_command_services, open_command_session

commands = typer.Typer()

UrlOption = Annotated[str | None, typer.Option(help="https link; default: the channel's page")]
FreeOption = Annotated[bool | None, typer.Option("--free/--paid", help="Default: the channel's")]


def run_edit(edit: Callable[[Session], EventOverview]) -> None:
    with open_command_session() as session:
        event = edit(session)
    typer.echo(overview.format_overview(event))


@commands.command()
def find_events(
    query: Annotated[str, typer.Argument(help="Words of the sides or the competition")] = "",
    date: Annotated[
        datetime | None, typer.Option(formats=["%Y-%m-%d"], help="Default: the next 7 days")
    ] = None,
) -> None:
    """List events with their ids and channels."""
    with open_command_session() as session:
        day = TypeAdapter(Day).validate_python(date) if date else None
        events = overview.find_events(session, query, day)
    typer.echo("\n".join(map(overview.format_overview, events)) or "No event found.")


@commands.command()
def set_broadcasts(
    event_id: str, channel_ids: list[str], url: UrlOption = None, free: FreeOption = None
) -> None:
    """Replace an event's channels."""
    if url and len(channel_ids) > 1:
        raise exit_with_error("--url needs exactly one channel; use add-broadcast for the others")
    run_edit(
        lambda session: edits.set_broadcasts(
            session,
            event_id,
            [
                OperatorBroadcast(channel_id=channel_id, watch_url=url, is_free_to_air=free)
                for channel_id in channel_ids
            ],
        )
    )


@commands.command()
def add_broadcast(
    event_id: str, channel_id: str, url: UrlOption = None, free: FreeOption = None
) -> None:
    """Add or update one channel of an event, and keep its other confirmed channels."""
    run_edit(
        lambda session: edits.add_broadcast(
            session,
            event_id,
            OperatorBroadcast(channel_id=channel_id, watch_url=url, is_free_to_air=free),
        )
    )


@commands.command()
def set_no_broadcast(event_id: str) -> None:
    """Record that no channel shows an event."""
    run_edit(lambda session: edits.set_broadcasts(session, event_id, []))


@commands.command()
def remove_broadcast(event_id: str, channel_id: str) -> None:
    """Remove one channel from an event. No later feed, XMLTV guide or rule restores it."""
    run_edit(lambda session: edits.remove_broadcast(session, event_id, channel_id))


@commands.command()
def reset_broadcasts(event_id: str) -> None:
    """Discard the operator's broadcast edits of an event."""
    run_edit(lambda session: edits.reset_broadcasts(session, event_id))


@commands.command()
def send_daily_mail(
    dry_run: Annotated[bool, typer.Option("--dry-run", help="Print it instead")] = False,
) -> None:
    """Send the operator's daily mail now."""
    with open_command_services() as services:
        if dry_run:
            typer.echo("\n\n".join(daily_mail.render_daily_mail(services)))
        else:
            daily_mail.send_daily_mail(services)
            typer.echo("Sent the daily mail to OPERATOR_EMAIL.")
