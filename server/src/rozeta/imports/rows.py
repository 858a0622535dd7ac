"""Validates a table against a Pydantic row model.

Each field is a column, and its `title` is the Polish header. A field without a default is a
required column. An empty cell gives None where the field allows it, and the default otherwise.
"""

from dataclasses import dataclass
from types import NoneType
from typing import Generic, TypeVar, get_args

from pydantic import BaseModel, ValidationError
from pydantic_core import ErrorDetails

from rozeta.core.errors import DomainError, InvalidInputError
from rozeta.imports.report import ImportReport, RowIssue
from rozeta.imports.table import normalize_header, read_table

ValuesT = TypeVar("ValuesT", bound=BaseModel)


@dataclass(frozen=True)
class RawRow:
    """`cells` and `headers` are keyed by field name."""

    number: int
    cells: dict[str, str]
    headers: dict[str, str]

    def create_issue(self, error: DomainError) -> RowIssue:
        """Locate `error` in this row by its `field`."""
        field = error.field or ""
        return RowIssue(self.number, self.headers.get(field), self.cells.get(field), error)


@dataclass(frozen=True)
class Row(RawRow, Generic[ValuesT]):
    """`values.model_fields_set` omits absent columns, whose stored values must stay."""

    values: ValuesT


@dataclass(frozen=True)
class ParsedRows(Generic[ValuesT]):
    valid: list[Row[ValuesT]]
    invalid: list[RawRow]


def require_unique_external_id(row: RawRow, row_numbers: dict[str, int]) -> None:
    """Record the `external_id` of `row` in `row_numbers`, and raise when an earlier row has it."""
    first_number = row_numbers.setdefault(row.cells["external_id"], row.number)
    if first_number != row.number:
        raise InvalidInputError(
            f"Row {first_number} has the same external_id.",
            polish=f"Wiersz {first_number} ma ten sam identyfikator.",
            field="external_id",
        )


def get_column_labels(row_model: type[BaseModel]) -> dict[str, str]:
    return {name: field.title or name for name, field in row_model.model_fields.items()}


def map_columns(headers: list[str], field_names: dict[str, str]) -> dict[str, int]:
    """Return the column index of each field that `headers` names."""
    indexes: dict[str, int] = {}
    for index, header in enumerate(headers):
        name = field_names.get(normalize_header(header))
        if name in indexes:
            raise InvalidInputError(
                f"Column {header!r} occurs twice.", polish=f"Kolumna „{header}” występuje dwa razy."
            )
        if name:
            indexes[name] = index
    return indexes


def require_columns(row_model: type[BaseModel], indexes: dict[str, int]) -> None:
    labels = get_column_labels(row_model)
    fields = row_model.model_fields
    if missing := [name for name in fields if fields[name].is_required() and name not in indexes]:
        raise InvalidInputError(
            f"The header row lacks required columns: {', '.join(missing)}.",
            polish=f"W nagłówku brakuje kolumn: {', '.join(labels[name] for name in missing)}.",
        )


def convert_error(detail: ErrorDetails) -> DomainError:
    field = str(detail["loc"][0]) if detail["loc"] else None
    cause = detail.get("ctx", {}).get("error")
    if isinstance(cause, DomainError):
        return InvalidInputError(cause.message, polish=cause.polish, field=field or cause.field)
    if detail["type"] == "missing":
        return InvalidInputError("A value is required.", polish="Uzupełnij to pole.", field=field)
    return InvalidInputError(f"{detail['msg']}.", field=field)


def parse_rows(
    content: bytes, *, row_model: type[ValuesT], report: ImportReport
) -> ParsedRows[ValuesT]:
    """Add row errors to `report`; raise InvalidInputError when the whole file is unusable."""
    field_names = {
        normalize_header(header): name
        for name, label in get_column_labels(row_model).items()
        for header in (name, label)
    }
    table = read_table(content, field_names=field_names)
    indexes = map_columns(table.headers, field_names)
    require_columns(row_model, indexes)
    headers = {name: table.headers[index] for name, index in indexes.items()}
    report.unknown_columns = [
        name for name in table.headers if name and name not in headers.values()
    ]
    nullable_fields = {
        name
        for name, field in row_model.model_fields.items()
        if NoneType in get_args(field.annotation)
    }

    rows = ParsedRows[ValuesT]([], [])
    for number, row_cells in table.rows.items():
        padded_cells = row_cells + [""] * len(table.headers)
        cells = {name: padded_cells[index] for name, index in indexes.items()}
        data = {
            name: cell or None for name, cell in cells.items() if cell or name in nullable_fields
        }
        errors: list[DomainError] = []
        if any(row_cells[len(table.headers) :]):
            errors.append(
                InvalidInputError(
                    "The row has more cells than the header; quote cells with a separator.",
                    polish="Wiersz ma więcej pól niż nagłówek. Sprawdź separatory i cudzysłowy.",
                )
            )
        else:
            try:
                rows.valid.append(Row(number, cells, headers, row_model.model_validate(data)))
            except ValidationError as error:
                errors.extend(map(convert_error, error.errors()))
        if errors:
            rows.invalid.append(RawRow(number, cells, headers))
            report.errors.extend(map(rows.invalid[-1].create_issue, errors))
    return rows
