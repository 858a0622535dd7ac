from datetime import UTC, datetime

import pytest

from rozeta.core.outbox import OutboxMail
from rozeta.parishes.models import ScheduleCell
from tests.admin.browser import extract_text
from tests.factories.liturgy import ReadingSetFactory, build_readings
from tests.factories.news import PushMessageFactory
from tests.factories.parishes import MassTimeFactory, ParishFactory


@pytest.fixture(autouse=True)
def set_clock(time_machine):
    time_machine.move_to(datetime(2027, 2, 3, 12, tzinfo=UTC))


@pytest.fixture
def unparsed_cell(session):
    cell = ScheduleCell(column="sunday_schedule", text="16 (18)", is_parsed=False, times_digest="")
    ParishFactory(schedule_cells=[cell])
    return cell


@pytest.mark.parametrize(("psalm_text", "expected_count"), [("Tekst", 44), (None, 45)])
def test_days_without_reading_text_are_counted(admin, psalm_text, expected_count):
    readings = build_readings(first_reading="Hbr 12", psalm="Ps 103", gospel="Mk 6")
    readings[1].text = psalm_text
    ReadingSetFactory(readings=readings)

    assert f"Dni bez tekstu czytań {expected_count} " in extract_text(admin.get("/admin/"))


def test_parish_with_only_confession_hours_has_no_masses(admin):
    MassTimeFactory()
    MassTimeFactory(kind="confession", parish__town="Narol")

    assert "Parafie bez godzin Mszy 1 Narol" in extract_text(admin.get("/admin/"))


def test_unparsed_schedule_is_listed(admin, unparsed_cell):
    assert "16 (18)" in extract_text(admin.get("/admin/"))


def test_resolved_schedule_is_not_listed(admin, unparsed_cell):
    admin.press_button(f"/admin/schedule-cells/commands/resolve?pk={unparsed_cell.id}")

    assert "Nieodczytane godziny z importu W porządku" in extract_text(admin.get("/admin/"))


def test_only_overdue_push_is_listed(admin):
    PushMessageFactory(title="Zaległe", send_at=datetime(2027, 2, 3, 11, tzinfo=UTC))
    PushMessageFactory(title="Nowe")

    assert "Niedoręczone powiadomienia 1 Zaległe" in extract_text(admin.get("/admin/"))


@pytest.mark.parametrize(("role", "is_listed"), [("administrator", True), ("editor", False)])
def test_failed_mail_is_listed_for_administrators_only(sign_in, session, role, is_listed):
    session.add(OutboxMail(recipient="jan@example.org", subject="Temat", body="", status="failed"))
    session.commit()

    assert ("jan@example.org" in sign_in(role).get("/admin/").text) is is_listed
