import os

import hypothesis
import pytest
from fastapi.testclient import TestClient
from sqlalchemy import text
from typer.testing import CliRunner

from dev.server.database import drop_database, get_scratch_url, recreate_database
from rozeta import cli
from rozeta.app import create_app
from rozeta.core.database import Base, create_database_engine, create_session_factory
from rozeta.core.response_cache import ResponseCache
from rozeta.liturgical_calendar.national import load_national_calendar
from rozeta.migrations.runner import migrate_database
from rozeta.settings import Settings
from tests.factories.base import factory_session

pytest_plugins = ["tests.fixtures.accounts"]

hypothesis.settings.register_profile(
    "seeded",
    derandomize=True,
    deadline=None,
    database=None,
    suppress_health_check=[hypothesis.HealthCheck.too_slow],
)
hypothesis.settings.load_profile("seeded")


@pytest.fixture(scope="session")
def database_url():
    url = get_scratch_url(f"test_{os.getpid()}")
    recreate_database(url)
    yield url
    drop_database(url)


@pytest.fixture(scope="session")
def engine(database_url):
    engine = create_database_engine(database_url)
    with create_session_factory(engine).begin() as session:
        migrate_database(session)
    factory_session.configure(bind=engine)
    yield engine
    engine.dispose()


@pytest.fixture
def session_factory(engine):
    """A database in the state that `rozeta migrate` leaves. Tests commit for real."""
    session_factory = create_session_factory(engine)
    tables = reversed(Base.metadata.sorted_tables)
    with session_factory.begin() as session:
        session.execute(text(";".join(f'DELETE FROM "{table.name}"' for table in tables)))
        load_national_calendar(session)
    yield session_factory
    factory_session.remove()


@pytest.fixture
def session(session_factory):
    return factory_session()


@pytest.fixture
def settings(database_url, tmp_path):
    return Settings(
        database_url=database_url,
        secret_key="5f1c9a7e3b8d2046c1e9f7a5b3d80264",
        media_directory=tmp_path / "media",
    )


@pytest.fixture
def app(settings, session_factory):
    response_cache = ResponseCache(session_factory, poll_interval_seconds=0)
    return create_app(settings, session_factory=session_factory, response_cache=response_cache)


@pytest.fixture
def storage(app):
    return app.state.context.storage


@pytest.fixture
def client(app):
    with TestClient(app) as client:
        yield client


@pytest.fixture
def run_cli(settings, session_factory):
    environment = {
        "DATABASE_URL": settings.database_url,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "MEDIA_DIRECTORY": str(settings.media_directory),
    }

    def run_command(*arguments, stdin=None, **overrides):
        return CliRunner().invoke(
            cli.app, list(map(str, arguments)), input=stdin, env=environment | overrides
        )

    return run_command
