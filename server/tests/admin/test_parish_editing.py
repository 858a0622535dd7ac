import re

import pytest
from sqlalchemy import select

from rozeta.accounts.models import Account, Role
from rozeta.core.outbox import OutboxMail
from rozeta.notifications.models import PushMessage
from rozeta.parishes.models import Intention
from tests.admin.browser import extract_text
from tests.factories.accounts import AccountFactory
from tests.factories.parishes import MassTimeFactory, ParishFactory

PASTED_TEXT = "7 lutego, Niedziela\r\n8.00 + Helenę\r\n9.00 Za parafian"


@pytest.fixture(autouse=True)
def parish(session, time_machine):
    """Has one Mass, on Sundays at 8:00. Ash Wednesday is in a week."""
    time_machine.move_to("2027-02-03T12:00:00Z")
    return MassTimeFactory(parish__email="parafia@example.org").parish


@pytest.fixture
def preview_text(admin, parish):
    url = f"/admin/paste-intentions?parish_id={parish.id}"
    return lambda text: admin.submit_form(url, {"text": text})


def press_publish(admin, page, **values):
    version = re.search(r'name="_version" value="(\w+)"', page.text)[1]
    return admin.submit_form(page, {"_version": version, **values})


def test_previewed_text_is_published(admin, session, preview_text):
    press_publish(admin, preview_text(PASTED_TEXT))

    assert set(session.scalars(select(Intention.text))) == {"+ Helenę", "Za parafian"}


def test_text_changed_after_its_preview_is_not_published(admin, session, preview_text):
    press_publish(admin, preview_text(PASTED_TEXT), text="8 lutego\r\n7.00 + Leona")

    assert session.scalar(select(Intention.id)) is None


def test_preview_points_out_a_time_with_no_mass(preview_text):
    assert "Za parafian Brak Mszy w planie" in extract_text(preview_text(PASTED_TEXT))


def test_preview_points_out_a_rejected_line(preview_text):
    assert "Wiersz 4: „od sąsiadów”" in extract_text(preview_text(f"{PASTED_TEXT}\r\nod sąsiadów"))


def test_form_without_a_parish_keeps_the_text(admin):
    page = admin.submit_form("/admin/paste-intentions", {"text": PASTED_TEXT})

    assert f"{PASTED_TEXT}</textarea>" in page.text


def test_oversized_text_shows_the_limit(preview_text):
    assert "Skróć tekst do" in extract_text(preview_text("a" * 30_001))


def test_dashboard_counts_and_names_the_unconfirmed_parishes(admin):
    other_parish = MassTimeFactory(weekday=3, parish__town="Narol").parish
    admin.submit_form(f"/admin/overrides/create?parish_id={other_parish.id}&date=10.02.2027")

    text = extract_text(admin.get("/admin/"))

    assert "Potwierdzone: 1 z 2 Parafie bez potwierdzenia (1) Tomaszów Lubelski" in text


def test_reminder_action_mails_the_parish(admin, session):
    admin.press_button("/admin/feast-reminders")

    assert session.scalars(select(OutboxMail.recipient)).all() == ["parafia@example.org"]


@pytest.mark.parametrize("path", ["feast-reminders", "paste-intentions"])
def test_chancellor_cannot_post(sign_in, path):
    assert sign_in(Role.CHANCELLOR).press_button(f"/admin/{path}").status_code == 403


def test_transfer_in_the_admin_ends_the_permission(admin, session, parish):
    account = AccountFactory(clergy__parish=parish, can_edit_parish=True)

    admin.submit_form(
        f"/admin/clergy/edit?pk={account.clergy_id}", {"parish_id": ParishFactory().id}
    )

    assert session.scalar(select(Account.can_edit_parish).filter_by(id=account.id)) is False


def test_announcement_from_the_curia_notifies_the_parish(admin, session, parish):
    values = {"parish_id": parish.id, "week_of": "7.02.2027", "body": "Kolęda"}

    admin.submit_form("/admin/announcements/create", values)

    assert session.scalar(select(PushMessage.topics)) == [f"parish:{parish.id}"]


def test_changed_day_from_the_curia_notifies_the_parish(admin, session, parish):
    values = {"parish_id": parish.id, "date": "7.02.2027", "times.0.time": "10:00"}

    admin.submit_form("/admin/overrides/create", values)

    assert session.scalar(select(PushMessage.body)) == "Niedziela, 7 lutego: 10:00."


@pytest.mark.parametrize(
    ("values", "expected_body"),
    [({"time": "9:00"}, "Zmienił się stały porządek Mszy Świętych."), ({"note": "suma"}, None)],
)
def test_weekly_time_notifies_only_when_it_moves(admin, session, values, expected_body):
    admin.submit_form(admin.find_edit_url("mass-times"), values).raise_for_status()

    assert session.scalar(select(PushMessage.body)) == expected_body


def test_midnight_mass_at_the_start_of_christmas_eve_is_refused(admin, parish):
    values = {"parish_id": parish.id, "date": "24.12.2027", "times.0.time": "0:00"}

    response = admin.submit_form("/admin/overrides/create", values)

    assert "Pasterkę wpisz o 24:00." in extract_text(response)


def test_duplicate_weekly_time_is_refused(admin, parish):
    values = {"parish_id": parish.id, "weekdays": ["0", "1"], "time": "8.00"}

    response = admin.submit_form("/admin/mass-times/create", values)

    assert "Niedziela, 08:00 jest już w planie parafii." in extract_text(response)


def test_day_with_only_confession_is_listed_without_a_mass(admin, parish):
    row = {"times.0.time": "16:00", "times.0.kind": "confession"}

    page = admin.submit_form(
        "/admin/overrides/create", {"parish_id": parish.id, "date": "7.02.2027"} | row
    )

    assert "07.02.2027 Nie ma Mszy Świętej" in extract_text(page)


def test_parish_phone_has_non_breaking_spaces(admin):
    parish = ParishFactory(phone="84 664 00 00")

    assert "84\u00a0664\u00a000\u00a000" in admin.get(f"/admin/parish/{parish.id}").text
