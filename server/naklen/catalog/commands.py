import typer

from naklen.catalog import files, loader
from naklen.core.commands import open_command_session

commands = typer.Typer()


@commands.command()
def load_catalog() -> None:
    """Load competitions, teams, channels and rights rules. An operator's edits are kept."""
    with open_command_session() as session:
        loader.load_catalog(session)
    typer.echo(
        f"Loaded {len(files.read_competitions())} competitions, {len(files.read_teams())} teams, "
        f"{len(files.read_channels())} channels and {len(files.read_rights_rules())} rights rules."
    )
