import io

import openpyxl
import pytest

from tests.admin.browser import extract_text
from tests.factories.clergy import ClergyFactory
from tests.factories.curia import CashEntryFactory

PARISH_HEADER = "patron;town;address;latitude;longitude;sunday_schedule\n"
SAMPLE_FILES = {
    "parishes": PARISH_HEADER + "św. Anny;Łaszczów;=Rynek 1;50,533333333333339;23,72;8.00",
    "readings": "celebration;sunday_cycle;weekday_cycle;section_index;kind;text\n"
    'all_saints;A;;1;gospel;"- Pierwszy; wiersz\nDrugi ""wiersz"""',
    "clergy": "external_id;name;role;title;name_day;phone\n"
    "007;ks. Jan Żak;priest;wikariusz;24.06;+48 600 000 000",
    "cash": "external_id;clergy_external_id;date;description;amount\n"
    "1/2027;K1;3.02.2027;''=SUMA(A1);-1 234,50",
    "adoration": "date;description\n3.02.2027;@Katedra",
}
PARTLY_INVALID_FILE = SAMPLE_FILES["parishes"] + "\nśw. Jana;Narol;Rynek 2;brak;23,3;9.00"


def preview_import(admin, kind, content):
    content = content.encode() if isinstance(content, str) else content
    return admin.submit_form(f"/admin/imports/{kind}", {"file": content})


def apply_import(admin, preview, **values):
    return admin.submit_form(preview, values, action=f"{preview.url}/apply")


def list_towns(client):
    return [parish["town"] for parish in client.get("/parishes").json()["items"]]


def download_workbook(admin, path):
    return openpyxl.load_workbook(io.BytesIO(admin.get(f"/admin/imports/{path}").content))


def test_preview_changes_nothing(admin):
    preview = preview_import(admin, "parishes", SAMPLE_FILES["parishes"])

    assert "Zostaną dodane Parafia św. Anny, Łaszczów" in extract_text(preview)
    assert list_towns(admin) == []


@pytest.mark.parametrize("extension", ["xlsx", "csv"])
@pytest.mark.parametrize("kind", SAMPLE_FILES)
def test_export_imports_again_without_a_change(admin, kind, extension):
    if kind == "cash":
        ClergyFactory(external_id="K1")
    apply_import(admin, preview_import(admin, kind, SAMPLE_FILES[kind]))
    export = admin.get(f"/admin/imports/{kind}/export.{extension}")

    preview = preview_import(admin, kind, export.content)

    assert "Nowe0 Zmienione0 Bez zmian1 Odrzucone0" in extract_text(preview)


def test_preview_names_the_refused_cell(admin):
    preview = preview_import(admin, "parishes", PARTLY_INVALID_FILE)

    assert "3latitudebrakPodaj liczbę" in extract_text(preview)


@pytest.mark.parametrize(
    ("values", "expected_towns"), [({}, []), ({"skip_invalid": "on"}, ["Łaszczów"])]
)
def test_valid_rows_apply_only_when_errors_are_skipped(admin, values, expected_towns):
    apply_import(admin, preview_import(admin, "parishes", PARTLY_INVALID_FILE), **values)

    assert list_towns(admin) == expected_towns


def test_preview_applies_only_once(admin):
    preview = preview_import(admin, "adoration", SAMPLE_FILES["adoration"])
    apply_import(admin, preview)

    assert "został już zaimportowany" in extract_text(apply_import(admin, preview))


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        pytest.param(b"PK\x03\x04damaged", "Plik jest uszkodzony", id="damaged"),
        pytest.param(bytes(21 * 2**20), "Plik jest większy niż 20 MB.", id="oversized"),
        pytest.param(b"patron;town\nA;B", "W nagłówku brakuje kolumn: Adres", id="columns"),
    ],
)
def test_unusable_file_is_refused_with_its_cause(admin, content, expected_message):
    response = preview_import(admin, "parishes", content)

    assert f"Nic nie zostało zmienione. {expected_message}" in extract_text(response)


def test_csv_export_suits_polish_excel(admin):
    CashEntryFactory(external_id="A1", clergy__external_id="K1", description="=1+1", amount=-1999)

    lines = admin.get("/admin/imports/cash/export.csv").content.decode().splitlines()

    assert lines == [
        "\ufeffIdentyfikator;Identyfikator duchownego;Data;Opis;Kwota",
        "A1;K1;04.01.2027;'=1+1;-19,99",
    ]


def test_xlsx_export_stores_a_formula_as_text(admin):
    CashEntryFactory(description="=1+1")

    cell = download_workbook(admin, "cash/export.xlsx").active["D2"]

    assert (cell.value, cell.data_type) == ("=1+1", "s")


def test_readings_template_lists_each_cycle_by_its_polish_name(admin):
    rows = {row[:3] for row in download_workbook(admin, "readings/template.xlsx").active.values}

    assert rows >= {
        ("I Niedziela Adwentu", "A", None),
        ("I Niedziela Adwentu", "C", None),
        ("Środa IV tygodnia zwykłego", None, "II"),
        ("Wszystkich Świętych", None, None),
    }


def test_readings_template_imports_only_its_filled_rows(admin):
    workbook = download_workbook(admin, "readings/template.xlsx")
    workbook.active["H2"] = "Iz 2, 1-5"
    output = io.BytesIO()
    workbook.save(output)

    preview = preview_import(admin, "readings", output.getvalue())

    assert "Nowe1 Zmienione0 Bez zmian0 Odrzucone0" in extract_text(preview)
