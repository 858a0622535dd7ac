from datetime import UTC, date, datetime

import pytest

from rozeta.core.outbox import OutboxMail
from rozeta.notifications.models import PushDelivery
from rozeta.parishes.models import ScheduleCell
from rozeta.usage.models import UsageCounter
from tests.admin.browser import extract_text
from tests.factories.curia import CashEntryFactory
from tests.factories.liturgy import ReadingSetFactory, build_readings
from tests.factories.news import PushDeviceFactory, PushMessageFactory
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


def test_push_list_counts_the_devices_without_delivery(admin, session):
    sent_at = datetime(2027, 2, 3, 11, tzinfo=UTC)
    message = PushMessageFactory(send_at=sent_at, dispatched_at=sent_at)
    session.add(PushDelivery(message=message, device=PushDeviceFactory(), next_attempt_at=sent_at))
    session.commit()

    page = admin.get("/admin/push/list?undelivered=True")

    assert "Telefony bez doręczenia: 1" in extract_text(page)


def test_retry_makes_pending_mail_due(admin, session):
    retry_at = datetime(2027, 2, 3, 13, tzinfo=UTC)
    mail = OutboxMail(recipient="jan@example.org", subject="A", body="B", next_attempt_at=retry_at)
    session.add(mail)
    session.commit()

    admin.press_button(f"/admin/mail/commands/retry?pk={mail.id}").raise_for_status()

    session.refresh(mail)
    assert mail.next_attempt_at.hour == 12


def test_only_negative_balances_are_listed(sign_in):
    CashEntryFactory(amount=-5000, clergy__name="ks. Adam Bąk")
    CashEntryFactory(amount=5000)

    assert "Ujemne salda 1 ks. Adam Bąk-50,00 zł" in extract_text(sign_in("bursar").get("/admin/"))


def test_usage_page_sums_the_last_30_days(admin, session):
    for day in (date(2027, 1, 4), date(2027, 1, 5), date(2027, 2, 3)):
        session.add(UsageCounter(date=day, screen="FindMass", view_count=7))
    session.commit()

    assert "Znajdź Mszę 14" in extract_text(admin.get("/admin/usage"))


def test_card_with_findings_precedes_the_resolved_ones(admin):
    CashEntryFactory(amount=-100)

    text = extract_text(admin.get("/admin/"))

    assert text.index("Ujemne salda") < text.index("Parafie bez godzin Mszy")
