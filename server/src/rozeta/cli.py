"""The `rozeta` command.

Alembic, Celery, uvicorn and the admin load inside their commands, so that the others start sooner.
"""

import json
from pathlib import Path
from typing import Annotated

import typer

from rozeta.accounts.commands import commands as account_commands
from rozeta.core.command_line import begin_command_session
from rozeta.guides.commands import commands as content_commands
from rozeta.imports.importer import run_import
from rozeta.registry import IMPORTERS
from rozeta.settings import Settings, load_settings

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
app.add_typer(account_commands)
app.add_typer(content_commands)


@app.command("migrate")
def run_migrations() -> None:
    """Create or upgrade the schema, and load the national calendar."""
    from rozeta.migrations.runner import migrate_database

    with begin_command_session() as session:
        migrate_database(session)
    typer.echo("The database is up to date.")


@app.command("import")
def import_file(
    kind: Annotated[str, typer.Argument(help=", ".join(IMPORTERS))],
    file: Annotated[Path, typer.Argument(exists=True, dir_okay=False, help="CSV or XLSX")],
    dry_run: Annotated[bool, typer.Option("--dry-run", help="Report, and store nothing.")] = False,
    skip_invalid: Annotated[
        bool, typer.Option("--skip-invalid", help="Apply the valid rows despite errors.")
    ] = False,
) -> None:
    """Import a table. Exits with 1 when errors prevent the import."""
    if kind not in IMPORTERS:
        raise typer.BadParameter(f"KIND {kind!r} is not one of: {', '.join(IMPORTERS)}.")
    with begin_command_session() as session:
        report = run_import(
            session,
            importer=IMPORTERS[kind],
            content=file.read_bytes(),
            dry_run=dry_run,
            skip_invalid=skip_invalid,
        )
    typer.echo("\n".join(report.format_lines()))
    if report.is_refused(skip_invalid=skip_invalid):
        raise typer.Exit(1)


@app.command("serve")
def serve_api(
    host: str = "127.0.0.1",
    port: Annotated[int, typer.Option(min=1, max=65535)] = 8000,
    workers: Annotated[int, typer.Option(min=1)] = 1,
) -> None:
    """Serve the API and the admin."""
    import uvicorn

    # Invalid settings stop the command here, not each worker process in a restart loop.
    load_settings(Settings)
    typer.echo(f"Starting on http://{host}:{port}.")
    uvicorn.run(
        "rozeta.app:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        # An access log would link client addresses to the pages that they read.
        access_log=False,
        # At "info", uvicorn also logs the client address of every socket.
        log_level="warning",
        # Clients send nothing on /live, and compression state costs memory per socket.
        ws_max_size=1024,
        ws_per_message_deflate=False,
    )


@app.command("worker")
def start_worker() -> None:
    """Deliver queued mail and push notifications. Needs REDIS_URL."""
    from rozeta.worker import WorkerSettings, run_worker

    run_worker(load_settings(WorkerSettings))


@app.command("export-openapi")
def export_openapi(file: Path) -> None:
    """Write the OpenAPI document to FILE."""
    from rozeta.app import create_api

    document = json.dumps(create_api().openapi(), ensure_ascii=False, indent=2)
    file.write_text(document + "\n", encoding="utf-8")
