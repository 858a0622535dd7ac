"""`rozeta import parishes`. A row matches by `external_id`, or else by patron and town."""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from typing import Annotated, Any, Self

from pydantic import BaseModel, BeforeValidator, Field, model_validator
from sqlalchemy import select
from sqlalchemy.orm import Session, subqueryload

from rozeta.core.database import assign_fields
from rozeta.core.errors import DomainError, InvalidInputError
from rozeta.core.text import fold_text
from rozeta.imports.cells import create_choice_validator, parse_decimal
from rozeta.imports.importer import Importer
from rozeta.imports.report import ImportReport
from rozeta.imports.rows import ParsedRows, Row
from rozeta.parishes.models import MassTime, Parish
from rozeta.parishes.schedule_cells.parser import MAX_CELL_LENGTH
from rozeta.parishes.schedule_import import get_cell_text, replace_cell, require_unedited_times
from rozeta.parishes.types import (
    PARISH_TYPE_LABELS,
    SCHEDULE_COLUMN_LABELS,
    ParishType,
    ScheduleColumn,
)

CoordinateCell = Annotated[float, BeforeValidator(parse_decimal)]
ParishTypeCell = Annotated[ParishType, create_choice_validator(PARISH_TYPE_LABELS)]
ScheduleText = Annotated[str, Field(max_length=MAX_CELL_LENGTH)]


class ParishRow(BaseModel):
    external_id: str | None = Field(None, title="Identyfikator")
    name: str = Field("", title="Nazwa")
    type: ParishTypeCell = Field(ParishType.PARISH, title="Rodzaj")
    patron: str = Field(title="Wezwanie")
    town: str = Field(title="Miejscowość")
    deanery: str | None = Field(None, title="Dekanat")
    address: str = Field(title="Adres")
    latitude: CoordinateCell = Field(title="Szerokość geograficzna")
    longitude: CoordinateCell = Field(title="Długość geograficzna")
    phone: str | None = Field(None, title="Telefon")
    sick_call_phone: str | None = Field(None, title="Telefon do chorych")
    email: str | None = Field(None, title="E-mail")
    website: str | None = Field(None, title="Strona internetowa")
    office_hours: str | None = Field(None, title="Godziny kancelarii")
    stream_url: str | None = Field(None, title="Adres transmisji")
    sunday_schedule: ScheduleText | None = Field(
        None, title=SCHEDULE_COLUMN_LABELS[ScheduleColumn.SUNDAY]
    )
    weekday_schedule: ScheduleText | None = Field(
        None, title=SCHEDULE_COLUMN_LABELS[ScheduleColumn.WEEKDAY]
    )

    def get_parish_fields(self) -> dict[str, Any]:
        """Return the present columns, validated and normalized by the model."""
        fields = self.model_dump(exclude={*map(str, ScheduleColumn)}, exclude_unset=True)
        if self.external_id is None:
            fields.pop("external_id", None)
        draft = Parish(**fields)
        return {name: getattr(draft, name) for name in fields}

    @model_validator(mode="after")
    def validate_parish_fields(self) -> Self:
        self.get_parish_fields()
        return self


def get_natural_key(parish: Parish | ParishRow) -> tuple[str, str]:
    return fold_text(parish.patron), fold_text(parish.town)


class ParishIndex:
    def __init__(self, parishes: Sequence[Parish]) -> None:
        self._by_external_id: dict[str, Parish] = {}
        self._by_natural_key: dict[tuple[str, str], set[Parish]] = defaultdict(set)
        for parish in parishes:
            self.add_parish(parish)

    def add_parish(self, parish: Parish) -> None:
        self._by_natural_key[get_natural_key(parish)].add(parish)
        if parish.external_id:
            self._by_external_id[parish.external_id] = parish

    def find_parish(self, values: ParishRow) -> Parish | None:
        if values.external_id in self._by_external_id:
            return self._by_external_id[values.external_id]
        candidates = [
            parish
            for parish in self._by_natural_key[get_natural_key(values)]
            if not (values.external_id and parish.external_id)
        ]
        if len(candidates) > 1:
            raise InvalidInputError(
                "Several parishes have this patron and town; set external_id.",
                polish="Kilka parafii ma to wezwanie i miejscowość. Podaj identyfikator.",
                field="patron",
            )
        return candidates[0] if candidates else None


def load_parishes(session: Session) -> Sequence[Parish]:
    query = select(Parish).options(
        subqueryload(Parish.churches),
        subqueryload(Parish.schedule_cells),
        subqueryload(Parish.mass_times).joinedload(MassTime.church),
    )
    return session.scalars(query.order_by(Parish.id)).all()


def apply_row(stored_parish: Parish | None, row: Row[ParishRow], report: ImportReport) -> Parish:
    values = row.values
    default_name = f"{PARISH_TYPE_LABELS[values.type]} {values.patron}"
    parish = stored_parish or Parish(
        name=default_name, churches=[], mass_times=[], schedule_cells=[]
    )
    changed_columns = [
        column
        for column in ScheduleColumn
        if column in values.model_fields_set
        and getattr(values, column) != get_cell_text(parish, column)
    ]
    # A conflict refuses the whole row, so it is checked before any change.
    for column in changed_columns:
        require_unedited_times(parish, column)
    stored_church_count = len(parish.churches)
    is_changed = assign_fields(parish, values.get_parish_fields())
    for column in changed_columns:
        if error := replace_cell(parish, column, getattr(values, column)):
            report.warnings.append(row.create_issue(error))
    label = f"{parish.name}, {parish.town}"
    # A church is recognized by the form of its name, so the editor must see each new one.
    if new_churches := parish.churches[stored_church_count:]:
        label += f" (nowe miejsca Mszy: {'; '.join(church.name for church in new_churches)})"
    report.add_result(
        label,
        is_new=stored_parish is None,
        is_changed=is_changed or bool(changed_columns),
    )
    return parish


def apply_rows(session: Session, rows: ParsedRows[ParishRow], report: ImportReport) -> None:
    index = ParishIndex(load_parishes(session))
    row_numbers: dict[Parish, int] = {}
    for row in rows.valid:
        try:
            parish = index.find_parish(row.values)
            if parish in row_numbers:
                raise InvalidInputError(
                    f"Row {row_numbers[parish]} describes the same parish.",
                    polish=f"Wiersz {row_numbers[parish]} opisuje tę samą parafię.",
                    field="external_id" if row.values.external_id else "patron",
                )
            parish = apply_row(parish, row, report)
        except DomainError as error:
            report.errors.append(row.create_issue(error))
            continue
        row_numbers[parish] = row.number
        index.add_parish(parish)
        session.add(parish)


def export_rows(session: Session) -> Iterator[dict[str, object]]:
    for parish in load_parishes(session):
        cells = {str(column): get_cell_text(parish, column) for column in ScheduleColumn}
        cells["type"] = PARISH_TYPE_LABELS[parish.type]
        yield {
            name: cells[name] if name in cells else getattr(parish, name)
            for name in ParishRow.model_fields
        }


IMPORTERS = (Importer("parishes", "Parafie", ParishRow, apply_rows, export_rows),)
