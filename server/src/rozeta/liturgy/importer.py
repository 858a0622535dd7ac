"""`rozeta import readings`. A row matches by celebration, Mass, cycles, section and option."""

from collections.abc import Iterator
from typing import Annotated

from pydantic import BaseModel, Field
from sqlalchemy import select
from sqlalchemy.orm import Session, selectinload

from rozeta.core.database import assign_fields
from rozeta.core.errors import ConflictError, InvalidInputError
from rozeta.imports.cells import IntegerCell, create_choice_validator
from rozeta.imports.importer import Importer
from rozeta.imports.report import ImportReport
from rozeta.imports.rows import ParsedRows, Row
from rozeta.imports.table import normalize_header
from rozeta.liturgical_calendar.types import SundayCycle, WeekdayCycle
from rozeta.liturgy.catalogue import get_celebration_names
from rozeta.liturgy.models import Reading, ReadingSet
from rozeta.liturgy.types import MASS_TYPE_LABELS, SECTION_KIND_LABELS, MassType, SectionKind

TEXT_FIELDS = ("reference", "text", "attribution", "heading", "refrain")

SetKey = tuple[str, MassType, SundayCycle | None, WeekdayCycle | None]
SundayCycleCell = Annotated[
    SundayCycle, create_choice_validator({cycle: cycle.value for cycle in SundayCycle})
]
WeekdayCycleCell = Annotated[
    WeekdayCycle, create_choice_validator({cycle: cycle.value for cycle in WeekdayCycle})
]
MassTypeCell = Annotated[MassType, create_choice_validator(MASS_TYPE_LABELS)]
SectionKindCell = Annotated[SectionKind, create_choice_validator(SECTION_KIND_LABELS)]


class ReadingRow(BaseModel):
    celebration: str = Field(title="Obchód")
    # Both cycle columns are required: a misspelled header would apply one year's text to all years.
    sunday_cycle: SundayCycleCell | None = Field(title="Cykl niedzielny")
    weekday_cycle: WeekdayCycleCell | None = Field(title="Cykl powszedni")
    mass_type: MassTypeCell = Field(MassType.DAY, title="Msza")
    section_index: IntegerCell = Field(title="Numer części", ge=1, le=99)
    option_index: IntegerCell = Field(1, title="Numer wariantu", ge=1, le=99)
    kind: SectionKindCell = Field(title="Rodzaj")
    reference: str | None = Field(None, title="Sigla")
    text: str | None = Field(None, title="Tekst")
    attribution: str | None = Field(None, title="Źródło")
    heading: str | None = Field(None, title="Nagłówek")
    refrain: str | None = Field(None, title="Refren")


def load_reading_sets(session: Session) -> dict[SetKey, ReadingSet]:
    query = select(ReadingSet).options(selectinload(ReadingSet.readings)).order_by(ReadingSet.id)
    return {
        (record.celebration_id, record.mass_type, record.sunday_cycle, record.weekday_cycle): record
        for record in session.scalars(query)
    }


def group_rows(
    rows: list[Row[ReadingRow]], names: dict[str, str], report: ImportReport
) -> dict[SetKey, list[Row[ReadingRow]]]:
    """Group `rows` by reading set, and report unknown celebrations and repeated rows."""
    ids = {
        normalize_header(spelling): key for key, name in names.items() for spelling in (key, name)
    }
    groups: dict[SetKey, list[Row[ReadingRow]]] = {}
    row_numbers: dict[tuple[SetKey, int, int], int] = {}
    for row in rows:
        values = row.values
        celebration_id = ids.get(normalize_header(values.celebration))
        if celebration_id is None:
            error = InvalidInputError(
                "The calendar has no celebration with this id or name.",
                polish="W kalendarzu nie ma takiego obchodu. Użyj nazwy z szablonu.",
                field="celebration",
            )
            report.errors.append(row.create_issue(error))
            continue
        key = (celebration_id, values.mass_type, values.sunday_cycle, values.weekday_cycle)
        first_number = row_numbers.setdefault(
            (key, values.section_index, values.option_index), row.number
        )
        if first_number != row.number:
            error = InvalidInputError(
                f"Row {first_number} has the same section_index and option_index.",
                polish=f"Wiersz {first_number} ma ten sam numer części i wariantu.",
                field="section_index",
            )
            report.errors.append(row.create_issue(error))
        elif any(getattr(values, name) for name in TEXT_FIELDS):
            # A row without any text is an unfilled row of the template.
            groups.setdefault(key, []).append(row)
    return groups


def apply_reading(
    reading_set: ReadingSet, values: ReadingRow, label: str, report: ImportReport
) -> None:
    stored_readings = {
        (item.section_index, item.option_index): item for item in reading_set.readings
    }
    reading = stored_readings.get((values.section_index, values.option_index))
    fields = values.model_dump(include={"kind", *TEXT_FIELDS}, exclude_unset=True)
    is_changed = reading is not None and assign_fields(reading, fields)
    if reading is None:
        reading_set.readings.append(
            Reading(section_index=values.section_index, option_index=values.option_index, **fields)
        )
    report.add_result(label, is_new=reading is None, is_changed=is_changed)


def list_moved_readings(reading_set: ReadingSet, group: list[Row[ReadingRow]]) -> list[Reading]:
    """Return the stored readings of a kind that `group` puts at another `section_index`."""
    sections = {(row.values.kind, row.values.section_index) for row in group}
    # Only a psalm occurs several times in one Mass.
    kinds = {kind for kind, _ in sections} - {SectionKind.PSALM}
    return [
        reading
        for reading in reading_set.readings
        if reading.kind in kinds and (reading.kind, reading.section_index) not in sections
    ]


def apply_group(
    reading_set: ReadingSet, group: list[Row[ReadingRow]], name: str, report: ImportReport
) -> None:
    stored_references = {reading.reference for reading in reading_set.readings}
    for row in group:
        label = f"{name}: {row.values.reference or SECTION_KIND_LABELS[row.values.kind]}"
        apply_reading(reading_set, row.values, label, report)
    for reading in list_moved_readings(reading_set, group):
        reading_set.readings.remove(reading)
        report.updated.append(f"{name}: usunięto zastąpioną część nr {reading.section_index}")
    removed_references = stored_references - {item.reference for item in reading_set.readings}
    if reading_set.audio_file_name and any(removed_references):
        warning = ConflictError(
            "A reference changed, so the stored recording may have another reading.",
            polish="Zmieniły się sigla. Sprawdź, czy nagranie tej Mszy nadal pasuje do czytań.",
        )
        report.warnings.append(group[0].create_issue(warning))


def apply_rows(session: Session, rows: ParsedRows[ReadingRow], report: ImportReport) -> None:
    names = get_celebration_names(session)
    reading_sets = load_reading_sets(session)
    for key, group in group_rows(rows.valid, names, report).items():
        celebration_id, mass_type, sunday_cycle, weekday_cycle = key
        reading_set = reading_sets.get(key) or ReadingSet(
            celebration_id=celebration_id,
            mass_type=mass_type,
            sunday_cycle=sunday_cycle,
            weekday_cycle=weekday_cycle,
            readings=[],
        )
        apply_group(reading_set, group, names[celebration_id], report)
        session.add(reading_set)


def export_rows(session: Session) -> Iterator[dict[str, object]]:
    names = get_celebration_names(session)
    for reading_set in load_reading_sets(session).values():
        for reading in reading_set.readings:
            yield {
                "celebration": names.get(reading_set.celebration_id, reading_set.celebration_id),
                "sunday_cycle": reading_set.sunday_cycle,
                "weekday_cycle": reading_set.weekday_cycle,
                "mass_type": MASS_TYPE_LABELS[reading_set.mass_type],
                "section_index": reading.section_index,
                "option_index": reading.option_index,
                "kind": SECTION_KIND_LABELS[reading.kind],
                **{name: getattr(reading, name) for name in TEXT_FIELDS},
            }


IMPORTERS = (Importer("readings", "Czytania", ReadingRow, apply_rows, export_rows),)
