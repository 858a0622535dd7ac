"""Reads a CSV or XLSX file into rows of text, and finds its header."""

import csv
import io
import re
import unicodedata
import zipfile
from collections.abc import Iterable, Iterator, Mapping
from dataclasses import dataclass
from datetime import datetime, time
from itertools import islice

import charset_normalizer
import openpyxl

from rozeta.core.errors import InvalidInputError
from rozeta.core.text import fold_text

MAX_FILE_BYTES = 20 * 1024 * 1024
MAX_UNPACKED_BYTES = 100 * 1024 * 1024
MAX_ROW_COUNT = 200_000
MAX_COLUMN_COUNT = 100
MAX_HEADER_ROW_NUMBER = 30
DELIMITERS = ",;\t|"
ZIP_SIGNATURE = b"PK\x03\x04"
# Exports put an apostrophe before text that a spreadsheet would evaluate.
FORMULA_ESCAPE = re.compile(r"^'(?='*[=+\-@])")
INVISIBLE_CHARACTERS = re.compile("[\x00-\x08\x0e-\x1f\u00ad\u200b\ufeff]")

Grid = Iterator[list[str]]


@dataclass(frozen=True)
class Table:
    """`rows` maps a spreadsheet row number to its cells, and omits empty rows."""

    headers: list[str]
    rows: dict[int, list[str]]


def normalize_header(header: str) -> str:
    return re.sub(r"[^a-z0-9]", "", fold_text(header))


def normalize_text(text: str) -> str:
    """Remove the invisible differences that word processors and spreadsheets add to `text`."""
    text = INVISIBLE_CHARACTERS.sub("", unicodedata.normalize("NFC", text))
    return "\n".join(text.replace("\N{NO-BREAK SPACE}", " ").strip().splitlines())


def format_cell(value: object) -> str:
    match value:
        case None:
            return ""
        case datetime() if value.time() == time.min:
            return value.date().isoformat()
        case time():
            return value.strftime("%H:%M")
        case float():
            # A spreadsheet keeps 15 significant digits; further ones are binary rounding noise.
            return f"{value:.15g}"
    return FORMULA_ESCAPE.sub("", normalize_text(str(value)))


def iterate_csv_rows(text: str, delimiter: str) -> Grid:
    stream = io.StringIO(text, newline="")
    reader = csv.reader(stream, delimiter=delimiter, skipinitialspace=True, strict=True)
    try:
        for row in reader:
            yield [format_cell(cell) for cell in row]
    except csv.Error as error:
        raise InvalidInputError(
            f"Line {reader.line_num} is not valid CSV; check its quotation marks ({error}).",
            polish=f"Plik CSV jest uszkodzony w linii {reader.line_num}. Sprawdź cudzysłowy.",
        ) from error


def read_csv_grids(content: bytes) -> list[Grid]:
    encodings = ["utf_8", "utf_16", "cp1250"]
    decoded = charset_normalizer.from_bytes(content, cp_isolation=encodings, threshold=1).best()
    if decoded is None:
        raise InvalidInputError(
            "The file is neither XLSX nor CSV in UTF-8, UTF-16 or Windows-1250.",
            polish="Nie można odczytać pliku. Zapisz go jako XLSX albo CSV UTF-8.",
        )
    return [iterate_csv_rows(str(decoded), delimiter) for delimiter in DELIMITERS]


def read_xlsx_grids(content: bytes) -> list[Grid]:
    try:
        with zipfile.ZipFile(io.BytesIO(content)) as archive:
            if sum(entry.file_size for entry in archive.infolist()) > MAX_UNPACKED_BYTES:
                raise ValueError(f"it unpacks to more than {MAX_UNPACKED_BYTES} bytes")
        workbook = openpyxl.load_workbook(io.BytesIO(content), read_only=True, data_only=True)
        grids: list[Grid] = []
        for sheet in workbook.worksheets:
            rows = sheet.iter_rows(max_col=MAX_COLUMN_COUNT, values_only=True)
            limited_rows = islice(rows, MAX_ROW_COUNT + 1)
            grids.append(iter([list(map(format_cell, row)) for row in limited_rows]))
    except Exception as error:  # openpyxl has no common base class for its parse errors.
        raise InvalidInputError(
            f"The file is not a readable XLSX workbook: {error}.",
            polish="Plik jest uszkodzony, zbyt duży albo nie jest skoroszytem XLSX.",
        ) from error
    return grids


def count_known_headers(cells: Iterable[str], field_names: Mapping[str, str]) -> int:
    return sum(normalize_header(cell) in field_names for cell in cells if cell)


def collect_rows(numbered_rows: Iterable[tuple[int, list[str]]]) -> dict[int, list[str]]:
    rows = {}
    for row_number, cells in numbered_rows:
        if not any(cells):
            continue
        if row_number > MAX_ROW_COUNT:
            raise InvalidInputError(
                f"The file has more than {MAX_ROW_COUNT} rows.",
                polish=f"Plik ma ponad {MAX_ROW_COUNT} wierszy. Podziel go na części.",
            )
        rows[row_number] = cells
    return rows


def find_headers(
    numbered_rows: Iterator[tuple[int, list[str]]], field_names: Mapping[str, str]
) -> list[str] | None:
    """Consume `numbered_rows` up to the first row that names two known columns."""
    try:
        for _, cells in islice(numbered_rows, MAX_HEADER_ROW_NUMBER):
            if count_known_headers(cells, field_names) >= 2:
                return cells
    except InvalidInputError:
        # Quoted cells are malformed under every delimiter except the file's own.
        return None
    return None


def read_table(content: bytes, *, field_names: Mapping[str, str]) -> Table:
    """Read the first sheet, or try the first delimiter, that yields a header row.

    `field_names` maps normalized headers to fields. A file without a header gives an empty table.
    """
    if len(content) > MAX_FILE_BYTES:
        raise InvalidInputError(
            f"The file has {len(content)} bytes; the limit is {MAX_FILE_BYTES}.",
            polish=f"Plik jest większy niż {MAX_FILE_BYTES // 2**20} MB.",
        )
    read_grids = read_xlsx_grids if content.startswith(ZIP_SIGNATURE) else read_csv_grids
    for grid in read_grids(content):
        numbered_rows = enumerate(grid, start=1)
        if headers := find_headers(numbered_rows, field_names):
            rows = collect_rows(row for row in numbered_rows if row[1] != headers)
            return Table(headers, rows)
    return Table([], {})
