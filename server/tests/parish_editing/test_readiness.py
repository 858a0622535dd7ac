from datetime import date

import pytest
from sqlalchemy import select

from rozeta.core.outbox import OutboxMail
from rozeta.parish_editing.readiness import (
    ReminderReport,
    list_feast_readiness,
    send_feast_reminders,
)
from rozeta.parishes.overrides import confirm_day_hours
from tests.factories.accounts import AccountFactory
from tests.factories.clergy import ClergyFactory
from tests.factories.parishes import ParishFactory

TODAY = date(2026, 12, 27)
NEW_YEAR, EPIPHANY = date(2027, 1, 1), date(2027, 1, 6)


@pytest.fixture
def send_reminders(session, priest_account):
    return lambda today=TODAY: send_feast_reminders(
        session, account_id=priest_account.id, today=today
    )


def test_readiness_splits_the_parishes_for_each_feast(session, parish):
    other_parish = ParishFactory(town="Biłgoraj")
    confirm_day_hours(session, parish_id=parish.id, day=NEW_YEAR)

    feasts = list_feast_readiness(session, today=TODAY)

    assert [(item.date, item.confirmed_count, item.unconfirmed_parishes) for item in feasts] == [
        (NEW_YEAR, 1, [other_parish]),
        (EPIPHANY, 0, [other_parish, parish]),
    ]


@pytest.mark.parametrize(("day_of_month", "expected_names"), [(10, []), (11, ["Środa Popielcowa"])])
def test_readiness_covers_30_days(session, day_of_month, expected_names):
    feasts = list_feast_readiness(session, today=date(2027, 1, day_of_month))

    assert [feast.name for feast in feasts] == expected_names


def test_reminder_goes_to_the_parish_and_its_editors(session, parish, send_reminders):
    AccountFactory(login="wikariusz", clergy__parish=parish)

    send_reminders()

    recipients = sorted(session.scalars(select(OutboxMail.recipient)))
    assert recipients == ["m.zawilski@example.org", "parafia@example.org"]


def test_reminder_lists_only_the_unconfirmed_feasts(session, parish, send_reminders):
    confirm_day_hours(session, parish_id=parish.id, day=NEW_YEAR)

    send_reminders()

    lines = session.scalar(select(OutboxMail.body)).splitlines()
    assert [line.split(":")[0] for line in lines if line.startswith("–")] == ["– 6 stycznia"]


def test_ready_parish_is_not_reminded(session, parish, send_reminders):
    confirm_day_hours(session, parish_id=parish.id, day=NEW_YEAR)
    confirm_day_hours(session, parish_id=parish.id, day=EPIPHANY)

    assert send_reminders().reminded_count == 0


def test_second_reminder_on_one_day_is_skipped(send_reminders):
    send_reminders()

    assert send_reminders() == ReminderReport(
        reminded_count=0, already_reminded_count=1, missing_address_count=0
    )


def test_parish_can_be_reminded_again_the_next_day(send_reminders):
    send_reminders()

    assert send_reminders(date(2026, 12, 28)).reminded_count == 1


def test_parish_without_an_address_is_reported(send_reminders):
    ParishFactory()

    assert send_reminders().missing_address_count == 1


def test_parish_without_an_address_is_reminded_through_its_clergy(session, send_reminders):
    ClergyFactory(parish=ParishFactory(), email="proboszcz@example.org")

    send_reminders()

    assert "proboszcz@example.org" in session.scalars(select(OutboxMail.recipient)).all()
