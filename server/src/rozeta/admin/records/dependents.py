"""What a deletion affects, derived from the foreign keys."""

from collections.abc import Iterator
from dataclasses import dataclass

from sqlalchemy import ColumnElement, FromClause, func, inspect, select
from sqlalchemy.orm import Session

from rozeta.core.database import Base

TABLE_LABELS = {
    "accounts": "Konta",
    "announcements": "Ogłoszenia parafialne",
    "calendar_overrides": "Przeniesienia obchodu",
    "cash_entries": "Zapisy w kasie",
    "certificates": "Zaświadczenia",
    "churches": "Kościoły filialne i kaplice",
    "clergy": "Duchowni",
    "day_overrides": "Zmiany godzin",
    "intentions": "Intencje mszalne",
    "mass_times": "Stałe godziny",
    "obligations": "Obowiązki",
    "override_times": "Godziny w wybrane dni",
    "prayer_sets": "Modlitwy wiernych",
    "primary_masses": "Wybory głównego formularza",
    "reading_sets": "Zestawy czytań",
    "readings": "Czytania",
    "reflections": "Rozważania",
    "retreat_registrations": "Zgłoszenia na rekolekcje",
    "saint_texts": "Teksty o patronie",
    "schedule_cells": "Zaimportowane opisy godzin",
}


@dataclass(frozen=True)
class Dependent:
    """`on_delete` is the foreign key's rule: CASCADE, SET NULL or RESTRICT."""

    label: str
    row_count: int
    on_delete: str


def count_dependents(
    session: Session, table_name: str, clause: ColumnElement[bool], on_delete: str = "CASCADE"
) -> Dependent:
    row_count = session.scalars(select(func.count()).where(clause)).one()
    return Dependent(TABLE_LABELS[table_name], row_count, on_delete)


def iterate_references(
    table: FromClause, record: Base
) -> Iterator[tuple[str, ColumnElement[bool], str]]:
    for name in TABLE_LABELS:
        for key in Base.metadata.tables[name].foreign_keys:
            if key.column.table is table:
                clause = key.parent == getattr(record, key.column.name)
                yield name, clause, key.ondelete or "RESTRICT"


def list_dependents(session: Session, record: Base) -> list[Dependent]:
    references = iterate_references(inspect(type(record)).local_table, record)
    return [count_dependents(session, *reference) for reference in references]
