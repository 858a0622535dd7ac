"""Searchable option lists. They expose an id and a name, and none of a record's other fields."""

from abc import ABC, abstractmethod
from collections.abc import Collection
from dataclasses import dataclass
from itertools import islice
from typing import Any

from sqlalchemy import Text, cast, func, select
from sqlalchemy.orm import Session

from rozeta.admin.access import CHANCELLORS, EDITORS, STAFF, Roles
from rozeta.admin.search import Expression, build_search_clause
from rozeta.clergy.models import Clergy
from rozeta.core.text import fold_text
from rozeta.curia.models import Retreat
from rozeta.liturgical_calendar.models import FixedCelebration
from rozeta.liturgy.catalogue import get_celebration_names
from rozeta.parishes.models import Church, Parish

MAX_OPTION_COUNT = 50

Labels = dict[Any, str]


@dataclass(frozen=True, eq=False)
class Lookup(ABC):
    key: str
    roles: Roles

    @abstractmethod
    def search_labels(self, session: Session, *, term: str, parent_id: str) -> Labels: ...

    @abstractmethod
    def load_labels(self, session: Session, *, ids: Collection[str]) -> Labels:
        """Return the labels of the existing `ids`, keyed by the id in its column's type."""


@dataclass(frozen=True, eq=False)
class TableLookup(Lookup):
    id_column: Expression
    label: Expression
    parent_column: Expression | None = None

    def search_labels(self, session: Session, *, term: str, parent_id: str) -> Labels:
        label: Expression = self.label.label("label")
        query = (
            select(self.id_column, label)
            .where(self.id_column.is_not(None), build_search_clause([self.label], term))
            .distinct()
            .order_by(label)
            .limit(MAX_OPTION_COUNT)
        )
        if self.parent_column is not None:
            query = query.where(cast(self.parent_column, Text) == parent_id)
        return {row[0]: row[1] for row in session.execute(query)}

    def load_labels(self, session: Session, *, ids: Collection[str]) -> Labels:
        query = select(self.id_column, self.label).where(cast(self.id_column, Text).in_(ids))
        return {row[0]: row[1] for row in session.execute(query)}


def find_celebrations(session: Session, term: str) -> dict[str, str]:
    words = fold_text(term).split()
    return {
        celebration_id: name
        for celebration_id, name in get_celebration_names(session).items()
        if all(word in fold_text(name) for word in words)
    }


class CelebrationLookup(Lookup):
    def search_labels(self, session: Session, *, term: str, parent_id: str) -> Labels:
        return dict(islice(find_celebrations(session, term).items(), MAX_OPTION_COUNT))

    def load_labels(self, session: Session, *, ids: Collection[str]) -> Labels:
        return {key: name for key, name in get_celebration_names(session).items() if key in ids}


CLERGY_TOWN = select(Parish.town).where(Parish.id == Clergy.parish_id).scalar_subquery()

PARISHES = TableLookup(
    "parishes", EDITORS | CHANCELLORS, Parish.id, Parish.town + ", " + Parish.name
)
DEANERIES = TableLookup("deaneries", EDITORS | CHANCELLORS, Parish.deanery, Parish.deanery)
CHURCHES = TableLookup("churches", EDITORS, Church.id, Church.name, Church.parish_id)
CLERGY = TableLookup(
    "clergy", STAFF, Clergy.id, func.concat_ws(", ", Clergy.name, Clergy.title, CLERGY_TOWN)
)
RETREATS = TableLookup(
    "retreats",
    CHANCELLORS,
    Retreat.id,
    func.concat_ws(", ", Retreat.title, func.to_char(Retreat.start_date, "DD.MM.YYYY")),
)
FIXED_CELEBRATIONS = TableLookup(
    "fixed-celebrations", EDITORS, FixedCelebration.id, FixedCelebration.name
)
CELEBRATIONS = CelebrationLookup("celebrations", EDITORS)

LOOKUPS = {
    lookup.key: lookup
    for lookup in (
        PARISHES,
        DEANERIES,
        CHURCHES,
        CLERGY,
        RETREATS,
        FIXED_CELEBRATIONS,
        CELEBRATIONS,
    )
}
