import csv
import io

import pytest
from sqlalchemy import select

from rozeta.imports.importer import run_import
from rozeta.parishes.importer import IMPORTERS, ParishRow, export_rows
from rozeta.parishes.models import Church, MassTime, Parish, ScheduleCell
from rozeta.parishes.service import resolve_schedule_cell

HEADER = "Miejscowość;Wezwanie;Szerokość geograficzna;Długość geograficzna;Adres"
ROW = "Łaszczów;św. Piotra;50,53;23,72;ul. Kościelna 1"


@pytest.fixture
def import_text(session_factory):
    def import_and_commit(text, encoding="utf-8", **options):
        with session_factory.begin() as session:
            return run_import(
                session, importer=IMPORTERS[0], content=text.encode(encoding), **options
            )

    return import_and_commit


@pytest.fixture
def import_row(import_text):
    return lambda **cells: import_text(
        ";".join([HEADER, *cells]) + "\n" + ";".join([ROW, *cells.values()])
    )


def list_stored_times(session):
    return session.scalars(select(MassTime.time).order_by(MassTime.time)).all()


@pytest.mark.parametrize("encoding", ["cp1250", "utf-8-sig"])
def test_polish_excel_file_gives_the_same_row(session, import_text, encoding):
    import_text(f"{HEADER}\r\n{ROW}\r\n", encoding)

    parish = session.scalars(select(Parish)).one()
    assert (parish.town, parish.name, parish.latitude) == ("Łaszczów", "Parafia św. Piotra", 50.53)


def test_schedule_cell_is_served_as_occurrences(import_row, get_schedule):
    import_row(sunday_schedule="8.00, 10,15 (Rogóźno), 18.00 (zimą 17.00)")

    items = get_schedule("2027-01-17")["items"]

    assert [(item["time"], item["churchName"]) for item in items] == [
        ("08:00", None),
        ("10:15", "Rogóźno"),
        ("17:00", None),
    ]


def test_own_town_means_the_parish_church(session, import_row):
    import_row(sunday_schedule="8.00 (Łaszczów), 10.00 (filia)", weekday_schedule="16.00 (Filia)")

    assert session.scalars(select(Church.name)).all() == ["Filia"]


def test_second_run_changes_nothing(import_row):
    cells = {"sunday_schedule": "8.00", "website": "www.example.org"}
    import_row(**cells)

    assert import_row(**cells).unchanged_count == 1


def test_unparsed_cell_is_reported_and_creates_no_time(session, import_row):
    report = import_row(sunday_schedule="8.00, 16.00 (18.00)")

    assert [(issue.row_number, issue.column) for issue in report.warnings] == [
        (2, "sunday_schedule")
    ]
    assert list_stored_times(session) == []


def test_unparsed_cell_is_served_verbatim(import_row, client):
    import_row(sunday_schedule="16.00 (18.00)")

    [parish] = client.get("/parishes").json()["items"]

    assert parish["unparsedSchedules"] == [{"column": "sunday_schedule", "text": "16.00 (18.00)"}]


def test_resolved_cell_is_no_longer_served(session, import_row, client):
    import_row(sunday_schedule="16.00 (18.00)")

    resolve_schedule_cell(session, cell_id=session.scalar(select(ScheduleCell.id)))
    session.commit()

    assert client.get("/parishes").json()["items"][0]["unparsedSchedules"] == []


@pytest.mark.parametrize(
    ("cell", "expected_times"), [("9.00", ["09:00"]), ("", []), ("różnie", [])]
)
def test_changed_cell_replaces_its_times(session, import_row, cell, expected_times):
    import_row(sunday_schedule="8.00 (IV-IX), 11.00 (filia), 18.00 (zimą 17.00), 19.00 (w sobotę)")

    import_row(sunday_schedule=cell)

    assert list_stored_times(session) == expected_times


def test_absent_column_keeps_the_times(session, import_row):
    import_row(sunday_schedule="8.00")

    import_row(phone="84 000 00 01")

    assert list_stored_times(session) == ["08:00"]


@pytest.mark.parametrize(("cell", "expected_codes"), [("8.00", []), ("9.00", ["conflict"])])
def test_manual_edit_is_never_overwritten(session, import_row, cell, expected_codes):
    import_row(sunday_schedule="8.00")
    session.scalars(select(MassTime)).one().time = "08:30"
    session.commit()

    report = import_row(sunday_schedule=cell)

    assert [issue.error.code for issue in report.errors] == expected_codes
    assert list_stored_times(session) == ["08:30"]


def test_external_id_matches_a_renamed_parish(session, import_row, import_text):
    import_row(external_id="P1")

    import_text(f"{HEADER};external_id\n{ROW.replace('Piotra', 'Pawła')};P1")

    assert session.scalars(select(Parish.patron)).all() == ["św. Pawła"]


def test_repeated_parish_is_an_error(import_text):
    [issue] = import_text(f"{HEADER}\n{ROW}\n{ROW}").errors

    assert (issue.row_number, issue.error.message) == (3, "Row 2 describes the same parish.")


def test_skip_invalid_names_the_error_and_applies_the_rest(import_text):
    report = import_text(f"{HEADER}\n{ROW}\nUlów;św. Anny;23,31;50,47;Ulów 1", skip_invalid=True)

    assert report.created == ["Parafia św. Piotra, Łaszczów"]
    assert [(issue.row_number, issue.column, issue.value) for issue in report.errors] == [
        (3, "Szerokość geograficzna", "23,31")
    ]


def test_export_imports_again_without_a_change(session, import_row, import_text):
    import_row(type="sanktuarium", sunday_schedule="8.00,  10,15", weekday_schedule="16 (18)")
    file = io.StringIO()
    writer = csv.DictWriter(file, list(ParishRow.model_fields))
    writer.writeheader()
    writer.writerows(export_rows(session))

    assert import_text(file.getvalue()).unchanged_count == 1


def test_report_names_only_the_churches_that_a_cell_adds(import_row):
    import_row(sunday_schedule="8.00, 9.30 (Ulów)")

    report = import_row(sunday_schedule="8.00, 9.30 (Ulów), 11.00 (Malice)")

    assert report.updated == ["Parafia św. Piotra, Łaszczów (nowe miejsca Mszy: Malice)"]
