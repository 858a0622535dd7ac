"""The columns and filters of a list."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass
from typing import Any

from sqlalchemy import SQLColumnExpression
from starlette.requests import Request
from starlette_admin.fields import BaseField

from rozeta.admin import lookups
from rozeta.admin.fields.choices import ChoiceField, LookupField
from rozeta.admin.fields.text import DateField, Field
from rozeta.admin.formatting import format_value, truncate_text
from rozeta.admin.search import Expression
from rozeta.admin.transactions import run_in_transaction
from rozeta.liturgy.catalogue import get_celebration_names
from rozeta.parishes.models import Parish

ClauseBuilder = Callable[[Any], SQLColumnExpression[bool]]


@dataclass
class Column(BaseField):
    """Shows the attribute `name`, or the result of `read`. `tones` maps values to badge styles."""

    read: Callable[[Any], object] | None = None
    labels: Mapping[Any, str] | None = None
    tones: Mapping[Any, str] | None = None
    build_link: Callable[[Any], str] | None = None
    is_numeric: bool = False

    async def parse_obj(self, request: Request, obj: Any) -> Any:
        return self.read(obj) if self.read else getattr(obj, self.name)

    async def build_cell(self, request: Request, record: object) -> dict[str, str | None]:
        value = await self.parse_obj(request, record)
        return {
            "text": truncate_text(
                self.labels.get(value, "") if self.labels else format_value(value)
            ),
            "tone": self.tones.get(value, "neutral") if self.tones else None,
            "url": self.build_link(record) if self.build_link else None,
        }


@dataclass
class CelebrationColumn(Column):
    async def parse_obj(self, request: Request, obj: Any) -> Any:
        if not hasattr(request.state, "celebration_names"):
            names = await run_in_transaction(request, get_celebration_names)
            request.state.celebration_names = names
        return request.state.celebration_names.get(getattr(obj, self.name))


@dataclass(frozen=True)
class Filter:
    """Without `build_clause`, the model's column with the field's name must equal the value."""

    field: Field
    build_clause: ClauseBuilder | None = None


def create_choice_filter(
    name: str, label: str, labels: Mapping[Any, str], build_clause: ClauseBuilder | None = None
) -> Filter:
    return Filter(ChoiceField(name, label, labels=labels, empty_label="Wszystkie"), build_clause)


def create_date_filters(column: Expression) -> tuple[Filter, Filter]:
    return (
        Filter(DateField("from", "Od dnia"), lambda day: column >= day),
        Filter(DateField("to", "Do dnia"), lambda day: column <= day),
    )


def get_parish_label(parish: Parish | None) -> str:
    return f"{parish.town}, {parish.name}" if parish else ""


PARISH_COLUMN = Column("parish", "Parafia", read=lambda record: get_parish_label(record.parish))
CLERGY_COLUMN = Column("clergy", "Duchowny", read=lambda record: record.clergy.name)
PARISH_FILTER = Filter(
    LookupField("parish_id", "Parafia", lookup=lookups.PARISHES, placeholder="Wszystkie")
)
CLERGY_FILTER = Filter(
    LookupField("clergy_id", "Duchowny", lookup=lookups.CLERGY, placeholder="Wszyscy")
)
