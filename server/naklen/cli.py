"""The `naklen` command."""

import json
from pathlib import Path

import typer

from naklen.broadcasts.catalog_commands import commands as broadcasts_catalog_commands
from naklen.broadcasts.commands import commands as broadcasts_commands
from naklen.broadcasts.listings.commands import commands as listings_commands
from naklen.catalog.commands import commands as catalog_commands
from naklen.ingestion.commands import commands as ingestion_commands
from naklen.media.commands import commands as media_commands
from naklen.standings.commands import commands as standings_commands

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
app.add_typer(catalog_commands)
app.add_typer(ingestion_commands)
app.add_typer(listings_commands)
app.add_typer(broadcasts_commands)
app.add_typer(broadcasts_catalog_commands)
app.add_typer(standings_commands)
app.add_typer(media_commands)


@app.command()
def export_openapi(output_path: Path) -> None:
    """Write the API's OpenAPI document."""
    # Imported here because the other commands start faster without FastAPI.
    from naklen.api import create_routes

    document = json.dumps(create_routes().openapi(), indent=2, ensure_ascii=False)
    output_path.write_text(document + "\n", encoding="utf-8")
