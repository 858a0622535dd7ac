"""Applies an imported schedule cell to a parish whose churches, times and cells are loaded."""

import hashlib

from rozeta.core.errors import ConflictError
from rozeta.core.text import fold_text
from rozeta.parishes.models import Church, MassTime, Parish, ScheduleCell
from rozeta.parishes.schedule_cells.parser import COLUMN_DAYS, parse_schedule_cell
from rozeta.parishes.schedule_cells.types import ScheduleCellError, WeeklyTime
from rozeta.parishes.types import ScheduleColumn, ServiceKind

DIGEST_FIELDS = (
    "weekday", "time", "note", "is_streamed", "week_of_month",
    "season_from", "season_to", "repeats_yearly", "period", "excluded_period",
)  # fmt: skip


def find_cell(parish: Parish, column: ScheduleColumn) -> ScheduleCell | None:
    return next((cell for cell in parish.schedule_cells if cell.column == column), None)


def get_cell_text(parish: Parish, column: ScheduleColumn) -> str | None:
    cell = find_cell(parish, column)
    return cell.text if cell else None


def list_column_times(parish: Parish, column: ScheduleColumn) -> list[MassTime]:
    """Return the Masses that `column` created, and those that editors added on its weekdays."""
    return [
        record
        for record in parish.mass_times
        if record.kind == ServiceKind.MASS
        and (
            record.source_column == column
            or (record.source_column is None and record.weekday in COLUMN_DAYS[column])
        )
    ]


def compute_digest(records: list[MassTime]) -> str:
    rows = sorted(
        [record.church.name if record.church else ""]
        + [str(getattr(record, name)) for name in DIGEST_FIELDS]
        for record in records
    )
    return hashlib.sha256(repr(rows).encode()).hexdigest()


def require_unedited_times(parish: Parish, column: ScheduleColumn) -> None:
    records = list_column_times(parish, column)
    cell = find_cell(parish, column)
    if records and (cell is None or cell.times_digest != compute_digest(records)):
        raise ConflictError(
            "The changed cell would overwrite Mass times that were edited manually.",
            polish="Te godziny były zmieniane ręcznie. Popraw je na stronie parafii "
            "albo usuń je tam i powtórz import.",
            field=column,
        )


def resolve_church(parish: Parish, name: str | None) -> Church | None:
    """Return the filial church called `name`, which is added to `parish` when it is new."""
    if name is None or fold_text(name) == fold_text(parish.town):
        return None
    for church in parish.churches:
        if fold_text(church.name) == fold_text(name):
            return church
    parish.churches.append(Church(name=name[0].upper() + name[1:]))
    return parish.churches[-1]


def build_mass_time(parish: Parish, column: ScheduleColumn, value: WeeklyTime) -> MassTime:
    return MassTime(
        kind=ServiceKind.MASS,
        weekday=value.weekday,
        time=value.time,
        church=resolve_church(parish, value.church_name),
        note=value.note,
        is_streamed=value.is_streamed,
        source_column=column,
        **value.recurrence._asdict(),
    )


def replace_cell(
    parish: Parish, column: ScheduleColumn, text: str | None
) -> ScheduleCellError | None:
    """Replace the cell and its Mass times. Return the reason when `text` could not be parsed."""
    for record in list_column_times(parish, column):
        parish.mass_times.remove(record)
    cell = find_cell(parish, column) or ScheduleCell(column=column)
    other_cells = [other for other in parish.schedule_cells if other is not cell]
    if text is None:
        parish.schedule_cells = other_cells
        return None
    try:
        values, parse_error = parse_schedule_cell(text, column=column), None
    except ScheduleCellError as error:
        values, parse_error = [], error
        parse_error.field = column
    records = [build_mass_time(parish, column, value) for value in values]
    parish.mass_times.extend(records)
    cell.text = text
    cell.is_parsed = parse_error is None
    cell.times_digest = compute_digest(records)
    parish.schedule_cells = [*other_cells, cell]
    return parse_error
