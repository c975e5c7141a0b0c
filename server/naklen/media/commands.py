from typing import Annotated

import typer

from naklen.core.commands import open_command_services, open_command_session
from naklen.media import service
from naklen.media.service import ImageOwner

commands = typer.Typer()


@commands.command()
def set_image(
    owner: ImageOwner,
    owner_id: str,
    file: Annotated[typer.FileBinaryRead, typer.Argument(help="PNG, JPEG, WebP or GIF")],
) -> None:
    """Upload the logo of a channel or competition, or the crest of a team."""
    with open_command_services() as services, services.begin_transaction() as session:
        path = service.set_image(session, services.media_storage, owner, owner_id, file)
    typer.echo(f"Stored {path}")


@commands.command()
def remove_image(owner: ImageOwner, owner_id: str) -> None:
    """Remove a logo or crest."""
    with open_command_session() as session:
        service.set_image_path(session, owner, owner_id, None)
    typer.echo(f"Removed the image of {owner} {owner_id}.")
