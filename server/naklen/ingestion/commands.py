from typing import Annotated

import typer

from naklen.core.commands import open_command_session
from naklen.ingestion import service
from naklen.ingestion.openfootball import service as openfootball_service
from naklen.ingestion.openfootball.options import ImportOptions
from naklen.ingestion.report import IngestionReport

commands = typer.Typer()

InputFile = Annotated[typer.FileBinaryRead, typer.Argument(help="A JSON file, or - for stdin")]


@commands.command()
def import_feed(file: InputFile) -> None:
    """Import a feed document. Invalid records are listed; the others are stored."""
    with open_command_session() as session:
        report = service.import_feed(session, file)
    finish_import(report)


@commands.command()
def import_openfootball(
    file: InputFile,
    competition: Annotated[str, typer.Option(help="The competition's id, such as super-lig")],
    season: Annotated[str, typer.Option(help="2026/27 or 2026")],
    time_zone: Annotated[
        str | None, typer.Option(help="The IANA zone of times that carry no UTC offset")
    ] = None,
) -> None:
    """Import one season's openfootball JSON. Invalid matches are listed; the others are stored."""
    with open_command_session() as session:
        options = ImportOptions(competition=competition, season=season, time_zone=time_zone)
        report = openfootball_service.import_openfootball(session, file, options)
    finish_import(report)


def finish_import(report: IngestionReport) -> None:
    """Print `report`, and exit with status 1 if a record was rejected."""
    for error in report.errors:
        typer.echo(error, err=True)
    typer.echo(
        f"{report.created} created, {report.updated} updated, {report.unchanged} unchanged, "
        f"{report.ignored} ignored, {report.rejected} rejected."
    )
    if report.rejected:
        raise typer.Exit(1)
