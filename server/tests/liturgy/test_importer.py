import pytest
from sqlalchemy import select

from rozeta.imports.table import normalize_header
from rozeta.liturgy.catalogue import get_celebration_names
from rozeta.liturgy.models import Reading
from tests.factories.liturgy import ReadingSetFactory

HEADER = "celebration,sunday_cycle,weekday_cycle,section_index,kind,reference,text\n"
GOSPEL_ROW = 'ordinary_4_wednesday,,I,4,gospel,"Mk 6, 1-6",Tekst\n'
UNKNOWN_ROW = "ordinary_40_monday,,I,4,gospel,Mk 1,Tekst\n"


@pytest.fixture
def import_readings(run_cli, tmp_path):
    def import_content(content, *options):
        path = tmp_path / "readings.csv"
        path.write_text(content, encoding="utf-8")
        return run_cli("import", "readings", path, *options)

    return import_content


def list_texts(session):
    return session.scalars(select(Reading.text)).all()


def test_imported_gospel_is_served(import_readings, client):
    import_readings(HEADER + GOSPEL_ROW)

    formulary = client.get("/formularies/2027-02-03.ordinary_4_wednesday.day").json()

    assert formulary["sections"][0]["reference"] == "Mk 6, 1-6"


def test_second_run_changes_nothing(import_readings):
    import_readings(HEADER + GOSPEL_ROW)

    assert "0 created, 0 updated, 1 unchanged" in import_readings(HEADER + GOSPEL_ROW).output


def test_polish_names_match_the_same_row(import_readings):
    import_readings(HEADER + GOSPEL_ROW)

    result = import_readings(
        "Obchód;Cykl niedzielny;Cykl powszedni;Numer części;Rodzaj;Tekst\n"
        "Środa IV tygodnia zwykłego;;i;4;Ewangelia;Tekst\n"
    )

    assert "1 unchanged" in result.output


def test_absent_column_keeps_stored_text(import_readings, session):
    import_readings(HEADER + GOSPEL_ROW)

    import_readings(HEADER.replace(",text", "") + "ordinary_4_wednesday,,I,4,gospel,Mk 6\n")

    assert session.execute(select(Reading.reference, Reading.text)).all() == [("Mk 6", "Tekst")]


def test_one_error_refuses_the_whole_file(import_readings, session):
    result = import_readings(HEADER + GOSPEL_ROW + UNKNOWN_ROW)

    assert "row 3, column celebration, value 'ordinary_40_monday'" in result.output
    assert (result.exit_code, list_texts(session)) == (1, [])


def test_skip_invalid_applies_valid_rows(import_readings, session):
    result = import_readings(HEADER + GOSPEL_ROW + UNKNOWN_ROW, "--skip-invalid")

    assert (result.exit_code, list_texts(session)) == (0, ["Tekst"])


def test_dry_run_stores_nothing(import_readings, session):
    result = import_readings(HEADER + GOSPEL_ROW, "--dry-run")

    assert (result.exit_code, list_texts(session)) == (0, [])


def test_repeated_row_names_the_first_one(import_readings):
    assert "Row 2 has the same section_index" in import_readings(HEADER + GOSPEL_ROW * 2).output


def test_celebration_names_are_unique(session):
    names = get_celebration_names(session).values()

    assert len({normalize_header(name) for name in names}) == len(names)


def test_renumbered_gospel_replaces_the_stored_one(import_readings, session):
    import_readings(HEADER + GOSPEL_ROW)

    import_readings(HEADER + "ordinary_4_wednesday,,I,3,gospel,Mk 6,Nowy tekst\n")

    assert list_texts(session) == ["Nowy tekst"]


def test_second_psalm_keeps_the_first(import_readings, session):
    import_readings(HEADER + "easter_vigil,,,2,psalm,Ps 104,Pierwszy\n")

    import_readings(HEADER + "easter_vigil,,,4,psalm,Ps 16,Drugi\n")

    assert sorted(list_texts(session)) == ["Drugi", "Pierwszy"]


@pytest.mark.parametrize(("reference", "expected_count"), [("Mk 6", 0), ("Mk 7", 1)])
def test_only_a_changed_reference_warns_about_the_recording(
    import_readings, reference, expected_count
):
    ReadingSetFactory(gospel="Mk 6", audio_file_name="reading.mp3")

    result = import_readings(HEADER + f"ordinary_4_wednesday,,,1,gospel,{reference},Tekst\n")

    assert f"{expected_count} warnings" in result.output
