"""Which parishes have confirmed their hours for the coming feasts, and reminders to the rest."""

from collections import defaultdict
from collections.abc import Collection
from dataclasses import dataclass
from datetime import date, timedelta

from sqlalchemy import Executable, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from rozeta.accounts.audit import AuditAction, record_audit_entry
from rozeta.accounts.models import Account
from rozeta.clergy.models import Clergy
from rozeta.core.outbox import enqueue_mail
from rozeta.core.text import fold_text, format_day_month
from rozeta.parish_editing.formatting import get_feast_name
from rozeta.parish_editing.models import FeastReminder
from rozeta.parishes.models import DayOverride, Parish
from rozeta.parishes.overrides import list_feast_days

READINESS_PERIOD = timedelta(days=30)

REMINDER_SUBJECT = "Prośba o potwierdzenie godzin Mszy Świętych"
REMINDER_BODY = """Szczęść Boże!

{parish.name}, {parish.town}, nie ma jeszcze w aplikacji Rozeta potwierdzonych godzin na te dni:

{feast_lines}

Godziny można potwierdzić w aplikacji: Więcej → Panel kapłana → Strona parafii → Godziny.
Jeśli w panelu nie ma kafelka „Strona parafii”, prosimy przekazać godziny kurii.

Bóg zapłać!
"""


@dataclass(frozen=True)
class FeastReadiness:
    date: date
    name: str
    confirmed_count: int
    unconfirmed_parishes: list[Parish]

    @property
    def parish_count(self) -> int:
        return self.confirmed_count + len(self.unconfirmed_parishes)


@dataclass(frozen=True)
class ReminderReport:
    reminded_count: int
    already_reminded_count: int
    missing_address_count: int


def list_feast_readiness(session: Session, *, today: date) -> list[FeastReadiness]:
    feasts = list_feast_days(session, start_date=today, end_date=today + READINESS_PERIOD)
    parishes = sorted(
        session.scalars(select(Parish)),
        key=lambda parish: (fold_text(parish.town), fold_text(parish.name)),
    )
    query = select(DayOverride.parish_id, DayOverride.date).where(
        DayOverride.date.in_([feast.date for feast in feasts])
    )
    confirmations = {(parish_id, day) for parish_id, day in session.execute(query)}
    readiness = []
    for feast in feasts:
        unconfirmed = [item for item in parishes if (item.id, feast.date) not in confirmations]
        confirmed_count = len(parishes) - len(unconfirmed)
        readiness.append(
            FeastReadiness(feast.date, get_feast_name(feast), confirmed_count, unconfirmed)
        )
    return readiness


def group_addresses(session: Session, query: Executable) -> dict[int, list[str]]:
    addresses: dict[int, list[str]] = {}
    for parish_id, address in session.execute(query):
        if parish_id and address:
            addresses.setdefault(parish_id, []).append(address)
    return addresses


def load_reminder_recipients(session: Session) -> dict[int, list[str]]:
    """Return, by parish id, the addresses of the parish and its editors, or else of its clergy."""
    editor_addresses = (
        select(Clergy.parish_id, Account.email)
        .join_from(Account, Clergy)
        .where(Account.can_edit_parish, Account.is_active)
    )
    own_addresses = editor_addresses.union(select(Parish.id, func.lower(Parish.email)))
    clergy_addresses = select(Clergy.parish_id, Clergy.email).distinct()
    return group_addresses(session, clergy_addresses) | group_addresses(session, own_addresses)


def find_last_reminder_date(session: Session) -> date | None:
    return session.scalar(select(func.max(FeastReminder.sent_on)))


def mark_reminded(session: Session, *, parish_ids: Collection[int], today: date) -> set[int]:
    """Return those of `parish_ids` that no request, even a concurrent one, reminded `today`."""
    if not parish_ids:
        return set()
    statement = (
        insert(FeastReminder)
        .values([{"parish_id": parish_id, "sent_on": today} for parish_id in sorted(parish_ids)])
        .on_conflict_do_update(
            index_elements=[FeastReminder.parish_id],
            set_={"sent_on": today},
            where=FeastReminder.sent_on < today,
        )
        .returning(FeastReminder.parish_id)
    )
    return set(session.scalars(statement))


def send_feast_reminders(session: Session, *, account_id: int, today: date) -> ReminderReport:
    """Mail each parish one list of its unconfirmed feasts, at most once a day."""
    feast_lines: dict[Parish, list[str]] = defaultdict(list)
    for feast in list_feast_readiness(session, today=today):
        for parish in feast.unconfirmed_parishes:
            feast_lines[parish].append(f"– {format_day_month(feast.date)}: {feast.name}")
    recipients = load_reminder_recipients(session)
    reachable_ids = {parish.id for parish in feast_lines} & recipients.keys()
    reminded_ids = mark_reminded(session, parish_ids=reachable_ids, today=today)
    for parish, lines in feast_lines.items():
        if parish.id in reminded_ids:
            body = REMINDER_BODY.format(parish=parish, feast_lines="\n".join(lines))
            for recipient in recipients[parish.id]:
                enqueue_mail(session, recipient=recipient, subject=REMINDER_SUBJECT, body=body)
    if reminded_ids:
        record_audit_entry(
            session,
            account_id=account_id,
            action=AuditAction.SEND,
            subject="Przypomnienie o godzinach świątecznych",
            details=f"Liczba parafii: {len(reminded_ids)}",
        )
    return ReminderReport(
        reminded_count=len(reminded_ids),
        already_reminded_count=len(reachable_ids - reminded_ids),
        missing_address_count=len(feast_lines) - len(reachable_ids),
    )
