from typing import Annotated

import typer

from naklen.core.commands import open_command_session
from naklen.standings import deductions
from naklen.standings.tables import load_feed_rows

commands = typer.Typer()


@commands.command()
def set_deduction(
    competition_id: Annotated[str, typer.Option("--competition", help="Such as super-lig")],
    season_label: Annotated[str, typer.Option("--season", help="Such as 2024/25")],
    team_name: Annotated[str, typer.Option("--team", help="A name, an alias or an id")],
    points: Annotated[int, typer.Option(help="0 removes the deduction")],
) -> None:
    """Set the total of points that a team loses in a season's computed table."""
    with open_command_session() as session:
        season = deductions.find_season(session, competition_id, season_label)
        team = deductions.find_participant(session, season, team_name)
        deductions.store_deduction(session, season, team, points)
        has_feed_table = bool(load_feed_rows(session, season))
    typer.echo(f"Set the deduction of {team.name} in {season.id} to {points} points.")
    if has_feed_table:
        typer.echo("A feed supplies this season's table, which is shown unchanged.", err=True)
