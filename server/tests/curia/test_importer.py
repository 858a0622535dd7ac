import io
from datetime import date

import openpyxl
import pytest
from hypothesis import given, strategies
from sqlalchemy import select

from rozeta.core.errors import InvalidInputError
from rozeta.curia.importer import IMPORTERS, export_rows
from rozeta.curia.models import MAX_AMOUNT_GROSZE, CashEntry
from rozeta.curia.money import parse_grosze
from rozeta.imports.importer import run_import
from rozeta.imports.table import format_cell
from tests.factories.clergy import ClergyFactory
from tests.factories.curia import CashEntryFactory

HEADER = "external_id;clergy_external_id;date;description;amount"


@pytest.fixture
def import_content(session):
    ClergyFactory(external_id="K001")
    return lambda content: run_import(session, importer=IMPORTERS[0], content=content)


def create_csv(*lines):
    return "\n".join([HEADER, *lines]).encode()


def list_amounts(session):
    return session.scalars(select(CashEntry.amount).order_by(CashEntry.id)).all()


@pytest.mark.parametrize(
    ("text", "expected_grosze"),
    [
        ("1 234,50", 123450),
        ("1\u00a0234,5", 123450),
        ("-19,99 zł", -1999),
        ("−0,07zł", -7),
        ("+850 PLN", 85000),
        ("(19,99)", -1999),
        ("19,99- zł", -1999),
        ("PLN -5", -500),
        ("1.234,50", 123450),
        ("1,234.50", 123450),
        ("19.989999999999998", 1999),
        ("12,5000", 1250),
    ],
)
def test_amount_is_parsed_exactly(text, expected_grosze):
    assert parse_grosze(text) == expected_grosze


@pytest.mark.parametrize(
    "text",
    [
        "1.234",
        "1,000",
        "0,9951",
        "12 34",
        "5 EUR",
        "NaN",
        "1e3",
        "--5",
        "-5-",
        "20,-",
        "999999999999",
    ],
)
def test_ambiguous_or_invalid_amount_is_refused(text):
    with pytest.raises(InvalidInputError):
        parse_grosze(text)


@given(strategies.integers(-MAX_AMOUNT_GROSZE, MAX_AMOUNT_GROSZE))
def test_any_amount_survives_a_spreadsheet_float(grosze):
    assert parse_grosze(format_cell(grosze / 100)) == grosze


def test_workbook_numbers_are_imported_exactly(session, import_content):
    workbook = openpyxl.Workbook()
    workbook.active.append(HEADER.split(";"))
    for index, amount in enumerate([-19.99, 0.1 + 0.2, 1200]):
        workbook.active.append([index, "K001", date(2027, 2, 1), "Wpłata", amount])
    stream = io.BytesIO()
    workbook.save(stream)

    import_content(stream.getvalue())

    assert list_amounts(session) == [-1999, 30, 120000]


def test_corrected_row_replaces_its_entry(session, import_content):
    import_content(create_csv("1;K001;1.02.2027;Wpłata;10"))

    import_content(create_csv("1;K001;1.02.2027;Wpłata;1 234,50"))

    assert list_amounts(session) == [123450]


@pytest.mark.parametrize(
    ("line", "expected_column"),
    [
        ("1;K001;1.02.2027;Wpłata;20", "external_id"),
        ("2;K999;1.02.2027;Wpłata;20", "clergy_external_id"),
        ("2;K001;30.02.2027;Wpłata;20", "date"),
        (f"2;K001;1.02.2027;{'x' * 501};20", "description"),
        ("2;K001;1.02.2027;Wpłata;19,999", "amount"),
    ],
    ids=["repeated id", "unknown priest", "date", "description", "amount"],
)
def test_one_invalid_row_refuses_the_file(session, import_content, line, expected_column):
    report = import_content(create_csv("1;K001;1.02.2027;Wpłata;10", line))

    assert [(issue.row_number, issue.column) for issue in report.errors] == [(3, expected_column)]
    assert list_amounts(session) == []


def test_export_of_manual_entries_imports_without_a_change(session, import_content):
    CashEntryFactory(amount=-1999)
    CashEntryFactory(amount=5, clergy__external_id=None)
    lines = [";".join(map(str, row.values())) for row in export_rows(session)]

    assert import_content(create_csv(*lines)).unchanged_count == 2
