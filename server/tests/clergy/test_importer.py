import pytest
from sqlalchemy import func, select

from rozeta.clergy.importer import IMPORTERS, export_rows, parse_name_day
from rozeta.clergy.models import Clergy
from rozeta.core.errors import InvalidInputError
from rozeta.imports.importer import run_import
from tests.factories.clergy import ClergyFactory
from tests.factories.parishes import ParishFactory

HEADER = "external_id;name;role;title;name_day;parish;phone;email"


def import_rows(session, *rows):
    report = run_import(session, importer=IMPORTERS[0], content="\n".join([HEADER, *rows]).encode())
    session.commit()
    return report


def create_row(external_id="K1", parish=""):
    return f"{external_id};ks. Jan Żuk;ksiądz;wikariusz;24.06;{parish};;"


def test_repeated_import_of_450_namesakes_changes_nothing(session):
    rows = [create_row(f"K{number}") for number in range(450)]
    import_rows(session, *rows)

    report = import_rows(session, *rows)

    assert report.unchanged_count == 450
    assert session.scalar(select(func.count(Clergy.id))) == 450


@pytest.mark.parametrize(
    "text", ["04-05", "5.04", "05.04.", "5 IV", "5 kwietnia", "05-kwi", "2027-04-05", "05.04.2027"]
)
def test_name_day_spellings(text):
    assert parse_name_day(text) == "04-05"


@pytest.mark.parametrize("text", ["31.02", "25.1", "25-04", "4/5", "Marka"])
def test_ambiguous_or_impossible_name_day_is_refused(text):
    with pytest.raises(InvalidInputError):
        parse_name_day(text)


@pytest.mark.parametrize("reference", ["P7", "św. Anny, Łaszczów", "Parafia św. Anny", "LASZCZOW"])
def test_parish_is_found_by_any_unique_reference(session, reference):
    parish = ParishFactory(external_id="P7", patron="św. Anny", town="Łaszczów")

    import_rows(session, create_row(parish=reference))

    assert session.scalar(select(Clergy.parish_id)) == parish.id


def test_town_with_two_parishes_is_an_error(session):
    ParishFactory.create_batch(2, town="Zamość")

    [issue] = import_rows(session, create_row(parish="Zamość")).errors

    assert (issue.column, issue.value) == ("parish", "Zamość")


def test_repeated_external_id_is_an_error(session):
    [issue] = import_rows(session, create_row(), create_row()).errors

    assert issue.error.message == "Row 2 has the same external_id."


def test_export_of_an_editors_record_imports_without_a_change(session):
    ClergyFactory(external_id=None, name_day="02-29", parish=ParishFactory())
    rows = [";".join(row.values()) for row in export_rows(session)]

    assert import_rows(session, *rows).unchanged_count == 1
