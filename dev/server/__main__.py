"""Starts the development server: `python -m dev.server`."""

import logging
import shutil
from pathlib import Path
from typing import Annotated

import typer
import uvicorn
from fastapi.middleware.cors import CORSMiddleware
from pydantic import SecretStr
from sqlalchemy import make_url

from dev.server import database
from dev.server.fixtures import seed_fixtures
from dev.server.outbox import start_outbox_logger
from dev.server.switches import add_switches
from rozeta.app import create_app
from rozeta.core.command_line import exit_on_database_error
from rozeta.core.database import create_database_engine, create_session_factory
from rozeta.core.storage import MediaStorage
from rozeta.migrations.runner import migrate_database
from rozeta.settings import Settings

MEDIA_ROOT = Path(__file__).parents[1] / "media"
DEVELOPMENT_SECRET_KEY = "development-only-key-7c41e9b02d5a86f3"


def create_settings(database_url: str) -> Settings:
    return Settings(
        database_url=database_url,
        secret_key=SecretStr(DEVELOPMENT_SECRET_KEY),
        media_directory=MEDIA_ROOT / str(make_url(database_url).database),
    )


def serve_fixtures(
    host: str = "127.0.0.1",
    port: int = 8080,
    scratch: Annotated[bool, typer.Option(help="Start on a new, disposable database.")] = False,
    prepare_only: Annotated[bool, typer.Option(help="Migrate and seed, then exit.")] = False,
) -> None:
    logging.basicConfig(level=logging.INFO, format="%(message)s")
    logging.getLogger("alembic").setLevel(logging.WARNING)
    settings = create_settings(
        database.get_scratch_url(f"scratch_{port}") if scratch else database.get_database_url()
    )
    settings.public_url = f"http://localhost:{port}"
    session_factory = create_session_factory(create_database_engine(settings.database_url))
    with exit_on_database_error():
        if scratch:
            database.drop_database(settings.database_url)
            shutil.rmtree(settings.media_directory, ignore_errors=True)
        database.create_missing_database(settings.database_url)
        with session_factory.begin() as session:
            migrate_database(session)
            seed_fixtures(session, MediaStorage(settings.media_directory))
    if prepare_only:
        return

    app = create_app(settings, session_factory=session_factory)
    add_switches(app)
    start_outbox_logger(app)
    # The browser preview has another origin. Phones need no CORS, so production has none.
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1):\d+",
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["ETag"],
    )
    uvicorn.run(app, host=host, port=port, log_level="warning", timeout_graceful_shutdown=1)


if __name__ == "__main__":
    typer.run(serve_fixtures)
