import pytest


@pytest.fixture
def import_adoration(run_cli, tmp_path):
    def import_rows(rows, *options):
        path = tmp_path / "adoration.csv"
        path.write_text("\n".join(["Data;Opis", *rows]), encoding="utf-8")
        return run_cli("import", "adoration", path, *options).output

    return import_rows


def get_adoration(client):
    return client.get("/days/2027-02-03").json()["adoration"]


def test_day_serves_one_line_per_entry(import_adoration, client):
    import_adoration(['3.02.2027;"Katedra,\n9:00"', "3 lutego 2027;Brzezinka"])

    assert get_adoration(client) == "Katedra, 9:00\nBrzezinka"


def test_second_run_changes_nothing(import_adoration):
    import_adoration(["2027-02-03;Katedra"])

    assert "0 created, 0 updated, 1 unchanged" in import_adoration(["2027-02-03;Katedra"])


def test_repeated_row_is_stored_once(import_adoration, client):
    import_adoration(["2027-02-03;Katedra"] * 2)

    assert get_adoration(client) == "Katedra"


def test_corrected_row_replaces_the_stored_entry(import_adoration, client):
    import_adoration(["2027-02-03;Katedra, 9:00"])

    import_adoration(["2027-02-03;Katedra, 10:00"])

    assert get_adoration(client) == "Katedra, 10:00"


def test_date_absent_from_the_file_keeps_its_entries(import_adoration, client):
    import_adoration(["2027-02-03;Katedra"])

    import_adoration(["2027-02-04;Brzezinka"])

    assert get_adoration(client) == "Katedra"


def test_skipped_row_does_not_delete_its_stored_entry(import_adoration, client):
    import_adoration(["2027-02-03;Katedra", "2027-02-03;Brzezinka"])

    import_adoration(["2027-02-03;Katedra", "2027-02-33;Brzezinka"], "--skip-invalid")

    assert get_adoration(client) == "Katedra\nBrzezinka"


def test_overlong_description_names_its_row_and_column(import_adoration):
    assert "error: row 2, column Opis" in import_adoration(["2027-02-03;" + "a" * 301])
