"""The declarative base and the connection pool."""

import enum
from collections.abc import Mapping
from datetime import datetime
from typing import ClassVar, TypeVar

from sqlalchemy import URL, DateTime, Engine, Enum, MetaData, Text, create_engine, make_url
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import DeclarativeBase, Session, sessionmaker

from rozeta.core.errors import NotFoundError
from rozeta.core.resources import PublicResource

SessionFactory = sessionmaker[Session]

CONNECT_TIMEOUT_SECONDS = 3
POOL_TIMEOUT_SECONDS = 8


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map = {  # noqa: RUF012
        str: Text,
        list[str]: ARRAY(Text),
        datetime: DateTime(timezone=True),
        enum.StrEnum: Enum(
            enum.StrEnum,
            native_enum=False,
            length=40,
            values_callable=lambda members: [member.value for member in members],
        ),
    }

    # A committed write to a model that sets this invalidates the response cache.
    public_resource: ClassVar[PublicResource | None] = None


ModelT = TypeVar("ModelT", bound=Base)


def create_database_engine(database_url: str | URL, *, pool_size: int = 10) -> Engine:
    return create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        pool_size=pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        pool_pre_ping=True,
        hide_parameters=True,
        connect_args={"options": "-c timezone=UTC", "connect_timeout": CONNECT_TIMEOUT_SECONDS},
    )


def create_session_factory(engine: Engine) -> SessionFactory:
    return sessionmaker(engine, expire_on_commit=False)


def get_record(session: Session, model: type[ModelT], record_id: int | str) -> ModelT:
    """Return the `model` row with the primary key `record_id`, or raise NotFoundError."""
    record = session.get(model, record_id)
    if record is None:
        raise NotFoundError(f"{model.__name__} {record_id!r} does not exist.")
    return record


def assign_fields(record: Base, values: Mapping[str, object]) -> bool:
    """Set the attributes of `record` that differ from `values`, and return whether any did."""
    changes = {name: value for name, value in values.items() if getattr(record, name) != value}
    for name, value in changes.items():
        setattr(record, name, value)
    return bool(changes)
