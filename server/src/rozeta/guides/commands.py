import typer

from rozeta.core.command_line import begin_command_session
from rozeta.guides.starter_content import load_starter_content

commands = typer.Typer()


@commands.command("seed-content")
def seed_content() -> None:
    """Load the starter saints' texts, prayers and guides. Edits and deletions are kept."""
    with begin_command_session() as session:
        created_count = load_starter_content(session)
    typer.echo(f"{created_count} entries created.")
    if created_count:
        typer.echo("The texts are model-written: have the curia review them before publication.")
