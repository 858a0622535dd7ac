"""Behaviour that every record view shares."""

import pytest
from sqlalchemy import select

from rozeta.accounts.models import AuditEntry
from tests.admin.browser import PDF, extract_text, read_form
from tests.factories.clergy import ClergyFactory
from tests.factories.curia import CashEntryFactory, CertificateFactory
from tests.factories.news import ArticleFactory
from tests.factories.parishes import MassTimeFactory, ParishFactory

DATE = "3.02.2090"
SAMPLE_FORMS = {
    "articles": {"title": "List", "body": "<p>Treść</p>"},
    "events": {"title": "Odpust", "start": f"{DATE} 9:00", "end": f"{DATE} 12:00", "place": "Łąka"},
    "readings": {"celebration_id": "all_saints", "readings.0.text": "Wiersz\r\ndrugi"},
    "reflections": {"date": DATE, "title": "Światło", "body": "Akapit\r\n\r\ndrugi"},
    "adoration": {"date": DATE, "description": "Katedra"},
    "celebrations": {"name": "Św. Testa", "day": "29", "month": "2"},
    "transfers": {"celebration_id": "all_saints", "year": "2090", "date": DATE},
    "prayers": {"date": DATE, "mass_intro": "Wstęp", "petitions": "Za Kościół\r\nZa chorych"},
    "saints": {"celebration_id": "all_saints", "name": "Święci", "message": "A", "prayer": "B"},
    "lectio": {"reading": "A", "meditation": "B", "prayer": "C", "silence": "D", "resolution": "E"},
    "explanations": {"title": "Talenty", "passage_ref": "Mt 25", "body": "Treść"},
    "sacraments": {"name": "Chrzest", "summary": "A", "preparation": "B", "contact": "C"},
    "confession": {"heading": "Krok", "order": "0", "questions": "Czy?"},
    "parishes": {
        "name": "Parafia św. Anny", "patron": "św. Anny", "town": "Annopol", "address": "Rynek 1",
        "latitude": "50,88", "longitude": "21,85",
    },
    "mass-times": {"weekdays": ["0"], "time": "7.30"},
    "overrides": {"date": DATE, "times.0.time": "24:00"},
    "churches": {"name": "Kaplica"},
    "intentions": {"date": DATE, "time": "7:00", "text": "Za parafian"},
    "announcements": {"week_of": DATE, "body": "Ogłoszenia"},
    "clergy": {"name": "ks. Adam Bąk", "name_day": "24 grudnia", "title": "proboszcz"},
    "obligations": {"title": "Sprawozdanie", "due_date": DATE, "all_priests": "True"},
    "certificates": {"title": "Celebret", "file_name": PDF},
    "retreats": {"title": "Rekolekcje", "start_date": DATE, "end_date": DATE, "capacity": "0"},
    "formation": {"title": "Konferencja"},
    "notices": {"title": "Komunikat", "body": "Treść"},
    "cash": {"amount": "-1 234,50", "description": "Składka"},
    "accounts": {"login": "a.bak", "should_invite": ""},
}  # fmt: skip


def list_audit_entries(session):
    return session.scalars(select(AuditEntry).order_by(AuditEntry.id)).all()


@pytest.mark.parametrize("key", SAMPLE_FORMS)
def test_record_is_created_resaved_without_a_change_and_deleted(admin, session, key):
    priest = ClergyFactory()
    parents = {
        "parish_id": ParishFactory().id,
        "clergy_id": priest.id,
        "author_clergy_id": priest.id,
    }

    admin.submit_form(f"/admin/{key}/create", parents | SAMPLE_FORMS[key]).raise_for_status()
    edit_url = admin.find_edit_url(key)
    admin.submit_form(edit_url).raise_for_status()
    admin.submit_form(edit_url.replace("/edit", "/delete")).raise_for_status()

    assert [entry.action for entry in list_audit_entries(session)] == ["create", "delete"]
    assert admin.get(edit_url).status_code == 404


def test_audit_entry_names_the_account_record_and_fields(admin, session):
    parish = ParishFactory()

    admin.submit_form(f"/admin/parishes/edit?pk={parish.id}", {"phone": "84 664 00 00"})

    [entry] = list_audit_entries(session)
    assert (entry.account_login, entry.subject, entry.details) == (
        "administrator",
        "Parafie: Tomaszów Lubelski, Parafia św. Jadwigi",
        "Telefon",
    )


@pytest.mark.parametrize(
    ("name", "text", "expected_message"),
    [
        ("latitude", "pięćdziesiąt", "Szerokość geograficzna: Podaj liczbę"),
        ("latitude", "23,4", "Szerokość geograficzna: Podaj wartość od 49 do 55."),
        ("phone", "brak", "Telefon: Podaj jeden numer"),
        ("town", " ", "Miejscowość: Uzupełnij to pole."),
        ("external_id", "P1", "Identyfikator do importu: Inna parafia ma już ten identyfikator."),
        ("stream_live_override", "True", "Ręczne ustawienie ważne do: Podaj termin"),
    ],
)
def test_validation_error_names_the_field_and_keeps_the_input(admin, name, text, expected_message):
    ParishFactory(external_id="P1")
    url = f"/admin/parishes/edit?pk={ParishFactory().id}"

    response = admin.submit_form(url, {name: text, "address": "Nowa 7"})

    assert expected_message in extract_text(response)
    assert (read_form(response)[name], read_form(response)["address"]) == ([text], ["Nowa 7"])


def test_stale_form_is_refused_on_every_attempt(admin):
    article = ArticleFactory()
    url = f"/admin/articles/edit?pk={article.id}"
    stale_page = admin.get(url)
    admin.submit_form(url, {"title": "Pierwsza zmiana"})

    response = admin.submit_form(admin.submit_form(stale_page, {"title": "Druga zmiana"}))

    assert "Ktoś inny zmienił ten wpis" in extract_text(response)
    assert admin.get(f"/articles/{article.id}").json()["title"] == "Pierwsza zmiana"


def test_deletion_page_lists_the_dependent_records(admin):
    parish = MassTimeFactory().parish
    ClergyFactory(parish=parish)

    text = extract_text(admin.get(f"/admin/parishes/delete?pk={parish.id}"))

    assert "Razem z nim zostaną usunięte: Stałe godziny: 1" in text
    assert "stracą powiązanie z nim: Duchowni: 1" in text


@pytest.mark.parametrize(
    ("key", "expected_text"),
    [
        ("mass-times", "parafianie dostaną powiadomienie"),
        ("overrides", "Dzień wróci do stałych godzin"),
        ("retreats", "Zapisani księża nie dostaną wiadomości"),
    ],
)
def test_deletion_page_states_the_side_effects(admin, key, expected_text):
    admin.submit_form(f"/admin/{key}/create", {"parish_id": ParishFactory().id} | SAMPLE_FORMS[key])

    page = admin.get(admin.find_edit_url(key).replace("/edit", "/delete"))

    assert expected_text in extract_text(page)


@pytest.mark.parametrize(
    ("factory", "expected_text"),
    [(CashEntryFactory, "Zapisy w kasie: 1"), (CertificateFactory, "Zaświadczenia: 1")],
)
def test_priest_with_protected_records_cannot_be_deleted(admin, factory, expected_text):
    response = admin.submit_form(f"/admin/clergy/delete?pk={factory().clergy_id}")

    assert response.status_code == 409
    assert expected_text in extract_text(response)


def test_search_ignores_case_and_diacritics(admin):
    ParishFactory(town="Łaszczów")
    ParishFactory(town="Narol")

    text = extract_text(admin.get("/admin/parishes/list?q=JADWIGI+laszczow"))

    assert ("Łaszczów" in text, "Narol" in text) == (True, False)


def test_search_matches_words_in_a_record_and_its_parent(admin):
    MassTimeFactory(parish__town="Łaszczów", time="06:15", note="Roraty")
    MassTimeFactory(parish__town="Łaszczów", time="18:45")
    MassTimeFactory(parish__town="Narol", time="06:45", note="Roraty")

    text = extract_text(admin.get("/admin/mass-times/list?q=roraty+laszczow"))

    assert ("06:15" in text, "18:45" in text, "06:45" in text) == (True, False, False)


def test_filter_limits_the_list(admin):
    ArticleFactory(title="Roboczy", is_draft=True)
    ArticleFactory(title="Gotowy")

    text = extract_text(admin.get("/admin/articles/list?status=draft"))

    assert ("Roboczy" in text, "Gotowy" in text) == (True, False)


def test_list_escapes_markup(admin):
    ArticleFactory(title="<b>List</b>")

    assert "&lt;b&gt;List&lt;/b&gt;" in admin.get("/admin/articles/list").text


def test_malformed_parameters_cause_no_server_error(admin):
    expected_statuses = {
        "articles/edit?pk=abc": 404,
        "articles/edit?pk=99999999999999999999": 400,
        "articles/list?page=99999999999999999999": 400,
        "articles/list?q=%00": 400,
        "articles/list?sort=body__asc&status=other": 200,
        "cash/list?from=31.02.2027&clergy_id=abc": 200,
        "overrides/create?parish_id=abc&date=abc": 422,
        "day?date=1.01.1900": 422,
        "parish/0": 404,
        "unknown/list": 404,
    }

    statuses = {path: admin.get(f"/admin/{path}").status_code for path in expected_statuses}

    assert statuses == expected_statuses


def test_first_save_creates_the_diocese(admin):
    admin.submit_form("/admin/diocese/edit?pk=1", {"name": "Diecezja Testowa"})

    assert admin.get("/diocese").json()["name"] == "Diecezja Testowa"


def test_search_treats_punctuation_literally(admin):
    ArticleFactory(title="Rok (A)")
    ArticleFactory(title="Rok Anny")

    text = extract_text(admin.get("/admin/articles/list?q=(a"))

    assert ("Rok (A)" in text, "Rok Anny" in text) == (True, False)
