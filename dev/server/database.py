"""Creates development databases on the PostgreSQL server that DATABASE_URL names."""

import os
from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import Connection, make_url, text

from rozeta.core.database import create_database_engine

DEFAULT_DATABASE_URL = "postgresql:///rozeta_dev"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def get_scratch_url(suffix: str) -> str:
    """Return the URL of a disposable database beside the development database."""
    url = make_url(get_database_url())
    return url.set(database=f"{url.database}_{suffix}").render_as_string(hide_password=False)


@contextmanager
def connect_to_server(database_url: str) -> Iterator[tuple[Connection, str]]:
    """Yield a maintenance connection and the quoted database name of `database_url`."""
    url = make_url(database_url)
    engine = create_database_engine(url.set(database="postgres"))
    with engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        yield connection, engine.dialect.identifier_preparer.quote(str(url.database))
    engine.dispose()


def create_missing_database(database_url: str) -> None:
    query = text("SELECT 1 FROM pg_database WHERE datname = :name")
    with connect_to_server(database_url) as (connection, quoted_name):
        if not connection.scalar(query, {"name": make_url(database_url).database}):
            connection.execute(
                text(f"CREATE DATABASE {quoted_name} ENCODING 'UTF8' TEMPLATE template0")
            )


def drop_database(database_url: str) -> None:
    with connect_to_server(database_url) as (connection, quoted_name):
        connection.execute(text(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)"))


def recreate_database(database_url: str) -> None:
    drop_database(database_url)
    create_missing_database(database_url)
