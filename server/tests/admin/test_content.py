from datetime import UTC, datetime

import pytest
from sqlalchemy import select

from rozeta.liturgy.models import ReadingSet
from rozeta.notifications.models import PushMessage
from tests.admin.browser import extract_text, read_form
from tests.factories.liturgy import ReadingSetFactory
from tests.factories.parishes import ChurchFactory, MassTimeFactory, ParishFactory

ARTICLE = {"title": "List", "body": "<p>Treść</p>"}
SOLEMNITY = {"name": "Św. Patrona", "day": "3", "month": "2", "rank": "solemnity"}


def get_day(client, day):
    return client.get(f"/day-bundles?date={day}").json()["items"][0]["day"]


def list_times(client, start_date, end_date):
    items = client.get(f"/mass-occurrences?from={start_date}&to={end_date}").json()["items"]
    return [(item["date"], item["time"]) for item in items]


def test_scheduled_article_notifies_at_its_warsaw_time(admin, session):
    values = {"published_at": "1.07.2090 12:00", "should_notify": "True"}

    admin.submit_form("/admin/articles/create", ARTICLE | values)

    assert session.scalar(select(PushMessage.send_at)) == datetime(2090, 7, 1, 10, tzinfo=UTC)


def test_article_does_not_notify_by_default(admin, session):
    response = admin.submit_form("/admin/articles/create", ARTICLE)

    assert "Dodano: List." in extract_text(response)
    assert session.scalar(select(PushMessage)) is None


def test_day_page_shows_the_readings(admin):
    ReadingSetFactory()

    text = extract_text(admin.get("/admin/day?date=3.02.2027"))

    assert "Ewangelia Mk 6, 1-6" in text


def test_day_page_preselects_the_cycle_of_new_readings(admin):
    page = admin.get("/admin/day?date=3.02.2027")

    assert "celebration_id=ordinary_4_wednesday&amp;mass_type=day&amp;weekday_cycle=I&" in page.text


@pytest.mark.parametrize(("stored_cycle", "is_offered"), [(None, True), ("I", False)])
def test_day_page_offers_a_cycle_set_beside_a_yearly_one(admin, stored_cycle, is_offered):
    ReadingSetFactory(weekday_cycle=stored_cycle)

    page = admin.get("/admin/day?date=3.02.2027")

    assert ("mass_type=day&amp;weekday_cycle=I&" in page.text) is is_offered


def test_editor_chooses_the_primary_formulary(admin):
    ReadingSetFactory(celebration_id="agnes_of_rome_virgin")

    admin.press_button(
        "/admin/day/primary?date=2027-01-21&celebration_id=agnes_of_rome_virgin&mass_type=day"
    )

    assert (
        get_day(admin, "2027-01-21")["primaryFormularyId"] == "2027-01-21.agnes_of_rome_virgin.day"
    )


def test_formulary_of_another_day_cannot_be_primary(admin):
    url = "/admin/day/primary?date=2027-01-21&celebration_id=all_saints&mass_type=day"

    assert admin.press_button(url).status_code == 422


def test_repeated_reading_position_is_refused(admin):
    values = {"readings.0.text": "A", "readings.1.text": "B", "readings.1.section_index": "1"}

    response = admin.submit_form("/admin/readings/create?celebration_id=all_saints", values)

    assert "Część 1 ma dwa razy wariant 1." in extract_text(response)


def test_diocesan_solemnity_replaces_the_weekday(admin):
    admin.submit_form("/admin/celebrations/create", SOLEMNITY)

    assert get_day(admin, "2027-02-03")["name"] == "Św. Patrona"


def test_celebration_on_a_missing_day_is_refused(admin):
    response = admin.submit_form("/admin/celebrations/create", SOLEMNITY | {"day": "30"})

    assert "Dzień: Ten miesiąc nie ma takiego dnia." in extract_text(response)


def test_deleting_a_celebration_deletes_its_readings(admin, session):
    admin.submit_form("/admin/celebrations/create", SOLEMNITY)
    celebration_id = admin.find_edit_url("celebrations").partition("=")[2]
    ReadingSetFactory(celebration_id=celebration_id)

    admin.submit_form(f"/admin/celebrations/delete?pk={celebration_id}")

    assert session.scalar(select(ReadingSet.id)) is None


def test_national_celebration_cannot_be_deleted(admin):
    assert admin.press_button("/admin/celebrations/delete?pk=all_saints").status_code == 409


def test_transfer_moves_a_celebration(admin):
    values = {"celebration_id": "all_saints", "year": "2027", "date": "3.11.2027"}

    admin.submit_form("/admin/transfers/create", values)

    assert get_day(admin, "2027-11-03")["name"] == "Wszystkich Świętych"


def test_mass_time_is_created_for_each_selected_weekday(admin):
    url = f"/admin/mass-times/create?parish_id={ParishFactory().id}"

    admin.submit_form(url, {"weekdays": ["1", "3"], "time": "7.30"})

    assert list_times(admin, "2027-01-18", "2027-01-24") == [
        ("2027-01-18", "07:30"),
        ("2027-01-20", "07:30"),
    ]


def test_mass_time_refuses_a_church_of_another_parish(admin):
    url = f"/admin/mass-times/edit?pk={MassTimeFactory().id}"

    response = admin.submit_form(url, {"church_id": ChurchFactory().id})

    assert "Kościół: Ten kościół należy do innej parafii." in extract_text(response)


def test_override_form_starts_with_the_weekly_times(admin):
    url = f"/admin/overrides/create?parish_id={MassTimeFactory().parish_id}&date=2027-01-24"

    assert read_form(admin.get(url))["times.0.time"] == ["08:00"]


def test_override_without_rows_cancels_the_masses(admin):
    url = f"/admin/overrides/create?parish_id={MassTimeFactory().parish_id}&date=2027-01-24"

    admin.submit_form(url, {"times": []})

    assert list_times(admin, "2027-01-24", "2027-01-31") == [("2027-01-31", "08:00")]


def test_new_override_does_not_replace_an_existing_one(admin):
    url = f"/admin/overrides/create?parish_id={MassTimeFactory().parish_id}&date=2027-01-24"
    admin.submit_form(url, {"times.0.time": "9:00"})

    admin.submit_form(url, {"times.0.time": "10:00"})

    assert list_times(admin, "2027-01-24", "2027-01-24") == [("2027-01-24", "09:00")]


def test_parish_preview_marks_unconfirmed_feast_hours(sign_in, time_machine):
    time_machine.move_to(datetime(2027, 11, 1, 8, tzinfo=UTC))

    page = sign_in("editor").get(f"/admin/parish/{MassTimeFactory().parish_id}")

    assert "1 listopada Wszystkich Świętych 08:00 Godziny niepotwierdzone" in extract_text(page)
