from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from rozeta.core.database import Base


def test_migrations_match_models(session):
    context = MigrationContext.configure(session.connection())

    assert compare_metadata(context, Base.metadata) == []


def test_migrate_succeeds_on_current_database(run_cli):
    assert run_cli("migrate").exit_code == 0


def test_unreachable_database_names_database_url(run_cli, tmp_path):
    result = run_cli("migrate", DATABASE_URL=f"postgresql:///rozeta?host={tmp_path}")

    assert result.exit_code == 1
    assert "check DATABASE_URL" in result.output
