from alembic import command
from alembic.config import Config
from sqlalchemy.orm import Session

from rozeta.liturgical_calendar.national import load_national_calendar


def create_alembic_config(session: Session) -> Config:
    config = Config(attributes={"connection": session.connection()})
    config.set_main_option("script_location", "rozeta:migrations")
    return config


def migrate_database(session: Session) -> None:
    """Upgrade the schema and load the national calendar, in the transaction of `session`."""
    command.upgrade(create_alembic_config(session), "head")
    load_national_calendar(session)
