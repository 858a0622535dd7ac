"""Writes tables that Polish Excel opens correctly and that import again without a change."""

import csv
import io
import re
from collections.abc import Iterable, Mapping
from datetime import date
from decimal import Decimal

from openpyxl import Workbook
from openpyxl.cell import Cell
from openpyxl.styles import Font
from openpyxl.utils import get_column_letter
from pydantic import BaseModel

from rozeta.imports.rows import get_column_labels

Rows = Iterable[Mapping[str, object]]

FORMULA_START = re.compile(r"'*[=+\-@]")
TEXT_FORMAT = "@"
COLUMN_WIDTH = 26


def escape_formula(text: str) -> str:
    """Add the apostrophe that `table.format_cell` removes."""
    return f"'{text}" if FORMULA_START.match(text) else text


def format_csv_cell(value: object) -> str:
    match value:
        case None:
            return ""
        case date():
            return f"{value:%d.%m.%Y}"
        case int() | float() | Decimal():
            return str(value).replace(".", ",")
    return escape_formula(str(value))


def write_csv(row_model: type[BaseModel], rows: Rows) -> bytes:
    labels = get_column_labels(row_model)
    output = io.StringIO()
    writer = csv.writer(output, delimiter=";")
    writer.writerow(labels.values())
    writer.writerows([format_csv_cell(row.get(name)) for name in labels] for row in rows)
    return output.getvalue().encode("utf-8-sig")


def fill_xlsx_cell(cell: Cell, value: object) -> None:
    match value:
        case date():
            cell.value, cell.number_format = value, "DD.MM.YYYY"
        case Decimal():
            cell.value, cell.number_format = value, "#,##0.00"
        case int():
            cell.value = value
        case _:
            # A text cell is never evaluated, and keeps a float's digits beyond the fifteenth.
            is_verbatim = isinstance(value, str) and not value.startswith("'")
            cell.value = str(value) if is_verbatim else format_csv_cell(value)
            cell.data_type, cell.number_format = "s", TEXT_FORMAT


def write_xlsx(row_model: type[BaseModel], rows: Rows) -> bytes:
    labels = get_column_labels(row_model)
    workbook = Workbook()
    sheet = workbook.worksheets[0]
    sheet.title = "Dane"
    sheet.freeze_panes = "A2"
    for column_number, label in enumerate(labels.values(), start=1):
        sheet.cell(1, column_number, label).font = Font(bold=True)
        dimension = sheet.column_dimensions[get_column_letter(column_number)]
        dimension.width = COLUMN_WIDTH
        # Otherwise Excel turns a typed "8.10" into a date, and "007" into 7.
        dimension.number_format = TEXT_FORMAT
    for row_number, row in enumerate(rows, start=2):
        cells = [Cell(sheet, row_number, number) for number in range(1, len(labels) + 1)]
        for name, cell in zip(labels, cells, strict=True):
            if row.get(name) is not None:
                fill_xlsx_cell(cell, row[name])
        sheet.append(cells)
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()
