"""Runs the commands of docs/backup.md on the development fixtures."""

import hashlib
import subprocess

import pytest
from sqlalchemy import func, select

from dev.server.database import drop_database, recreate_database
from dev.server.fixtures import seed_fixtures
from rozeta.core.database import Base, create_database_engine


@pytest.fixture
def empty_engine(engine):
    url = engine.url.set(database=f"{engine.url.database}_restored")
    recreate_database(url)
    empty_engine = create_database_engine(url)
    yield empty_engine
    empty_engine.dispose()
    drop_database(url)


def get_libpq_url(engine):
    return engine.url.set(drivername="postgresql").render_as_string(hide_password=False)


def count_rows(engine):
    with engine.connect() as connection:
        return {
            table.name: connection.scalar(select(func.count()).select_from(table))
            for table in Base.metadata.sorted_tables
        }


def hash_files(directory):
    return {
        path.relative_to(directory): hashlib.sha256(path.read_bytes()).digest()
        for path in directory.rglob("*.*")
    }


def test_restored_backup_has_same_rows_and_files(
    settings, session, storage, engine, empty_engine, tmp_path
):
    seed_fixtures(session, storage)
    session.commit()
    restored_directory = tmp_path / "restored"
    restored_directory.mkdir()

    for command in (
        ["pg_dump", "--format=custom", "--file=rozeta.dump", get_libpq_url(engine)],
        ["tar", "-czf", "media.tar.gz", "-C", settings.media_directory, "."],
        [
            "pg_restore",
            "--no-owner",
            "--single-transaction",
            "--dbname",
            get_libpq_url(empty_engine),
            "rozeta.dump",
        ],
        ["tar", "-xzf", "media.tar.gz", "-C", restored_directory],
    ):
        subprocess.run(command, cwd=tmp_path, check=True)

    restored_files = hash_files(restored_directory)
    assert count_rows(empty_engine) == count_rows(engine)
    assert restored_files == hash_files(settings.media_directory)
    assert {path.suffix for path in restored_files} >= {".jpg", ".mp3", ".pdf"}
