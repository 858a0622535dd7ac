import os

from alembic import context
from sqlalchemy import Connection

import rozeta.registry  # noqa: F401
from rozeta.core.database import Base, create_database_engine


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    with create_database_engine(os.environ["DATABASE_URL"]).begin() as cli_connection:
        run_migrations(cli_connection)
