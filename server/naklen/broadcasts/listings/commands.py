import gc
from pathlib import Path
from typing import Annotated

import typer

from naklen.broadcasts.listings import export, review_actions, schedule_only, service
from naklen.broadcasts.listings.report import REVIEW_MESSAGES, ImportReport, LineResult
from naklen.broadcasts.listings.schemas import ReviewAction, ReviewResolution
from naklen.broadcasts.overview import format_overview, format_time
from naklen.core.commands import exit_with_error, open_command_session

commands = typer.Typer()

# At the default of 700, a fifth of an import is spent scanning rows that are all still in use.
GC_ALLOCATION_THRESHOLD = 100_000

InputPath = Annotated[Path, typer.Argument(metavar="FILE", exists=True, dir_okay=False)]
DryRunOption = Annotated[bool, typer.Option("--dry-run", help="Report, and store nothing.")]
JsonOption = Annotated[bool, typer.Option("--json", help="Print the report as JSON.")]


def format_line(result: LineResult) -> str:
    position = f"{result.sheet} line" if result.sheet else "line"
    details = (
        result.reason,
        result.event_id and f"event {result.event_id}",
        result.review_item_id and f"review item {result.review_item_id}",
        *(f"unknown channel {name!r}" for name in result.unknown_channels),
    )
    detail_text = "; ".join(filter(None, details))
    return f"{position} {result.line}: {result.outcome}: {result.title!r} ({detail_text})"


def print_report(report: ImportReport, *, as_json: bool) -> None:
    if as_json:
        typer.echo(report.model_dump_json())
        return
    lines = list(map(format_line, report.lines))
    if report.unknown_channels:
        lines.append(f"Unknown channels: {', '.join(map(repr, report.unknown_channels))}")
    change = "would change; nothing was stored" if report.is_dry_run else "changed"
    lines.append(
        f"{report.bound} bound, {report.created} created, {report.review} sent to review, "
        f"{report.rejected} rejected, {report.skipped} skipped. "
        f"{report.changed_event_count} events {change}."
    )
    typer.echo("\n".join(lines))


@commands.command()
def import_listings(
    path: InputPath, is_dry_run: DryRunOption = False, as_json: JsonOption = False
) -> None:
    """Import a CSV or XLSX spreadsheet of broadcasts."""
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    with open_command_session() as session, path.open("rb") as file:
        report = service.import_spreadsheet(session, file, is_dry_run=is_dry_run)
    print_report(report, as_json=as_json)


@commands.command()
def import_xmltv(
    path: InputPath, is_dry_run: DryRunOption = False, as_json: JsonOption = False
) -> None:
    """Import an XMLTV guide, plain or gzipped."""
    with open_command_session() as session, path.open("rb") as file:
        report = service.import_xmltv(session, file, is_dry_run=is_dry_run)
    print_report(report, as_json=as_json)


@commands.command()
def export_listings(path: Annotated[Path, typer.Argument(metavar="FILE")]) -> None:
    """Write the next 7 days to a new XLSX file, to fill in and import."""
    with open_command_session() as session:
        content = export.export_listings(session)
    try:
        # An existing file may hold channels that were typed and not yet imported.
        with path.open("xb") as file:
            file.write(content)
    except OSError as error:
        raise exit_with_error(f"Cannot create {path}: {error.strerror}") from error
    typer.echo(f"Wrote {path}.")


@commands.command()
def list_review_items(
    include_past: Annotated[bool, typer.Option("--include-past")] = False,
) -> None:
    """List the open review items with their candidate events."""
    with open_command_session() as session:
        queue = review_actions.load_review_queue(session, include_past=include_past)
    for item in queue.items:
        channels = ", ".join(entry.channel_id for entry in item.broadcasts) or "no broadcast"
        typer.echo(f"{item.id}  {format_time(item.start_at)}  {item.title}: {channels}")
        typer.echo(f"    {REVIEW_MESSAGES[item.reason]}:\n    {format_overview(item.candidate)}")
    typer.echo(f"{len(queue.items)} open review items.")


@commands.command()
def resolve_review_item(
    item_id: str,
    action: ReviewAction,
    event_id: Annotated[str | None, typer.Option("--event", help="Default: the candidate.")] = None,
    move_kickoff: Annotated[bool, typer.Option("--move-kickoff")] = False,
    save_aliases: Annotated[bool, typer.Option("--save-aliases")] = False,
) -> None:
    """Bind a review item to an event, create a schedule-only event for it, or dismiss it."""
    with open_command_session() as session:
        resolution = ReviewResolution(
            action=action, event_id=event_id, move_kickoff=move_kickoff, save_aliases=save_aliases
        )
        item = review_actions.resolve_review_item(session, item_id, resolution)
    typer.echo(f"Review item {item.id} is {item.status}.")


@commands.command()
def delete_schedule_only_event(event_id: str) -> None:
    """Delete an event that a spreadsheet created."""
    with open_command_session() as session:
        schedule_only.delete_schedule_only_event(session, event_id)
    typer.echo(f"Deleted event {event_id}.")
