"""Database access for command-line entry points."""

from collections.abc import Iterator
from contextlib import contextmanager

from psycopg.errors import UndefinedTable
from sqlalchemy.exc import OperationalError, ProgrammingError
from sqlalchemy.orm import Session

from rozeta.core.database import create_database_engine, create_session_factory
from rozeta.core.errors import DomainError
from rozeta.settings import Settings, load_settings


@contextmanager
def exit_on_database_error() -> Iterator[None]:
    """Turn an unreachable or unmigrated database into a one-line message and exit status 1."""
    try:
        yield
    except OperationalError as error:
        reason = str(error.orig).splitlines()[0]
        raise SystemExit(f"Cannot reach PostgreSQL; check DATABASE_URL ({reason}).") from None
    except ProgrammingError as error:
        if isinstance(error.orig, UndefinedTable):
            raise SystemExit("The database lacks a table; run `rozeta migrate`.") from None
        raise


@contextmanager
def begin_command_session() -> Iterator[Session]:
    """Open one transaction on DATABASE_URL that commits, or exits on a DomainError."""
    engine = create_database_engine(load_settings(Settings).database_url)
    try:
        with exit_on_database_error(), create_session_factory(engine).begin() as session:
            yield session
    except DomainError as error:
        raise SystemExit(f"error: {error.message}") from None
    finally:
        engine.dispose()
