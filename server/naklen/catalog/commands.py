import typer

from naklen.catalog import files, loader
from naklen.core.commands import open_command_session

commands = typer.Typer()


@commands.command()
def load_catalog() -> None:
    """Load competitions, teams, channels and rights rules. An operator's edits are kept."""
    with open_command_session() as session:
        assignments = loader.load_catalog(session)
    for assignment in assignments:
        for key, duplicate_id in sorted(assignment.duplicate_ids_by_key.items()):
            typer.echo(
                f"Alias {key!r} of team {assignment.team_id} was skipped: it already names team "
                f"{duplicate_id}, which fans may follow.",
                err=True,
            )
    typer.echo(
        f"Loaded {len(files.read_competitions())} competitions, {len(files.read_teams())} teams, "
        f"{len(files.read_channels())} channels and {len(files.read_rights_rules())} rights rules."
    )
