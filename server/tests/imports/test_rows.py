import io
from datetime import date
from decimal import Decimal
from typing import Annotated

import openpyxl
import pytest
from pydantic import BaseModel, BeforeValidator, Field

from rozeta.core.errors import InvalidInputError
from rozeta.imports.cells import DateCell, parse_date, parse_decimal
from rozeta.imports.report import ImportReport
from rozeta.imports.rows import parse_rows


class SampleRow(BaseModel):
    town: str = Field(title="Miejscowość")
    latitude: Annotated[Decimal, BeforeValidator(parse_decimal)] = Field(title="Szerokość")
    founded: DateCell | None = Field(None, title="Data erygowania")


def parse_content(content):
    report = ImportReport()
    rows = parse_rows(content, row_model=SampleRow, report=report)
    return [row.values for row in rows.valid], report


def create_workbook(rows):
    workbook = openpyxl.Workbook()
    for row in rows:
        workbook.active.append(row)
    stream = io.BytesIO()
    workbook.save(stream)
    return stream.getvalue()


SAVED_FILES = {
    "clean": "town,latitude\nŁaszczów,50.53\n".encode(),
    "bom": "town;latitude\r\nŁaszczów;50,53\r\n".encode("utf-8-sig"),
    "windows_1250": "MIEJSCOWOŚĆ;Szerokość\r\nŁaszczów;50,53\r\n".encode("cp1250"),
    "utf_16_tabs": "town\tlatitude\nŁaszczów\t50,53\n".encode("utf-16"),
    "title_rows": "Wykaz parafii\n\ntown;latitude\n;\n Łaszczów ;50,53\n\n".encode(),
    "quoted": '"town";"latitude"\n"Łaszczów";"50,53"\n'.encode(),
    "xlsx": create_workbook([["Wykaz"], [], ["Miejscowość", "latitude"], ["Łaszczów", 50.53]]),
}


@pytest.mark.parametrize("name", SAVED_FILES)
def test_saved_file_gives_same_row_as_clean_file(name):
    rows, _ = parse_content(SAVED_FILES[name])

    assert [(row.town, row.latitude) for row in rows] == [("Łaszczów", Decimal("50.53"))]


@pytest.mark.parametrize(
    "text", ["2027-02-03", "3.02.2027", "03/02/2027", "3 II 2027", "3 lutego 2027 r."]
)
def test_polish_date_spelling_is_parsed(text):
    assert parse_date(text) == date(2027, 2, 3)


@pytest.mark.parametrize("text", ["30.02.2027", "3.02.27", "3 foo 2027", "46421"])
def test_invalid_date_is_refused(text):
    with pytest.raises(InvalidInputError):
        parse_date(text)


def test_error_names_row_column_and_value():
    _, report = parse_content(b"Title\ntown,latitude\nUlhowek,north\n")

    assert report.errors[0].format_line().startswith("row 3, column latitude, value 'north':")


def test_missing_columns_are_named():
    with pytest.raises(InvalidInputError, match="lacks required columns: latitude"):
        parse_content(b"town,founded\nUlhowek,\n")


def test_unknown_column_is_reported():
    _, report = parse_content(b"town,latitude,county\nUlhowek,50,x\n")

    assert report.unknown_columns == ["county"]


def test_absent_column_is_not_in_fields_set():
    rows, _ = parse_content(b"town,latitude\nUlhowek,50\n")

    assert rows[0].model_fields_set == {"town", "latitude"}


def test_unquoted_decimal_comma_is_an_error():
    rows, report = parse_content(b"town,latitude\nUlhowek,50,53\n")

    assert rows == []
    assert "more cells than the header" in report.errors[0].format_line()


def test_unclosed_quote_refuses_file():
    with pytest.raises(InvalidInputError, match="not valid CSV"):
        parse_content(b'town,latitude\n"Ulhowek,50\nLubycza,51\n')


def test_truncated_workbook_refuses_file():
    with pytest.raises(InvalidInputError, match="not a readable XLSX"):
        parse_content(SAVED_FILES["xlsx"][:500])
