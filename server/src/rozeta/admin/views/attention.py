"""The dashboard's lists of problems."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import Select, func, select
from sqlalchemy.orm import Session, joinedload

from rozeta.admin.formatting import format_money, format_value, format_weekday_date
from rozeta.admin.records.columns import get_parish_label
from rozeta.admin.urls import build_url
from rozeta.admin.views.curia import build_obligation_state_clause
from rozeta.admin.views.outbox import is_mail_undelivered, is_push_undelivered
from rozeta.admin.views.parishes import HAS_MASS_TIMES, get_parish_url
from rozeta.clergy.models import Clergy
from rozeta.core.clock import get_today, iterate_dates
from rozeta.core.database import ModelT
from rozeta.core.outbox import OutboxMail
from rozeta.curia.models import CashEntry, Obligation
from rozeta.curia.types import ObligationState
from rozeta.liturgy.schemas import DayBundle
from rozeta.liturgy.service import list_day_bundles
from rozeta.liturgy.types import SectionKind
from rozeta.notifications.models import PushMessage
from rozeta.parishes.models import Parish, ScheduleCell

READINGS_DAY_COUNT = 45
MAX_ITEM_COUNT = 4
REQUIRED_SECTION_KINDS = {SectionKind.FIRST_READING, SectionKind.PSALM, SectionKind.GOSPEL}


@dataclass(frozen=True)
class Item:
    label: str
    detail: str
    url: str


@dataclass(frozen=True)
class Findings:
    items: list[Item]
    total_count: int


@dataclass(frozen=True)
class AttentionCard:
    title: str
    empty_message: str
    findings: Findings
    list_url: str | None = None


def load_findings(
    session: Session, query: Select[ModelT], create_item: Callable[[ModelT], Item]
) -> Findings:
    return Findings(
        list(map(create_item, session.scalars(query.limit(MAX_ITEM_COUNT)))),
        session.scalars(select(func.count()).select_from(query.subquery())).one(),
    )


def has_reading_text(bundle: DayBundle) -> bool:
    primary_id = bundle.day.primary_formulary_id
    sections = next(item.sections for item in bundle.formularies if item.id == primary_id)
    return {section.kind for section in sections} >= REQUIRED_SECTION_KINDS and all(
        section.text for section in sections if section.kind is not SectionKind.ACCLAMATION
    )


def load_days_without_readings(session: Session) -> AttentionCard:
    today = get_today()
    dates = iterate_dates(today, today + timedelta(days=READINGS_DAY_COUNT - 1))
    days = [
        bundle.day
        for bundle in list_day_bundles(session, dates=dates)
        if not has_reading_text(bundle)
    ]
    items = [
        Item(format_weekday_date(day.date), day.name, build_url("/day", date=day.date))
        for day in days
    ]
    return AttentionCard(
        "Dni bez tekstu czytań",
        f"Czytania na najbliższe {READINGS_DAY_COUNT} dni są gotowe.",
        Findings(items, len(items)),
    )


def load_unparsed_schedules(session: Session) -> AttentionCard:
    query = select(ScheduleCell).where(~ScheduleCell.is_parsed).order_by(ScheduleCell.id)
    findings = load_findings(
        session,
        query.options(joinedload(ScheduleCell.parish)),
        lambda cell: Item(get_parish_label(cell.parish), cell.text, get_parish_url(cell.parish_id)),
    )
    return AttentionCard(
        "Nieodczytane godziny z importu",
        "Wszystkie zaimportowane godziny są odczytane.",
        findings,
        build_url("/schedule-cells/list"),
    )


def load_parishes_without_masses(session: Session) -> AttentionCard:
    findings = load_findings(
        session,
        select(Parish).where(~HAS_MASS_TIMES).order_by(Parish.id),
        lambda parish: Item(parish.town, parish.name, get_parish_url(parish.id)),
    )
    return AttentionCard(
        "Parafie bez godzin Mszy",
        "Żadnej parafii nie brakuje godzin Mszy.",
        findings,
        build_url("/parishes/list", has_mass_times=False),
    )


def load_overdue_obligations(session: Session) -> AttentionCard:
    query = select(Obligation).where(build_obligation_state_clause(ObligationState.OVERDUE))
    findings = load_findings(
        session,
        query.order_by(Obligation.due_date).options(joinedload(Obligation.clergy)),
        lambda record: Item(
            record.clergy.name, record.title, build_url("/obligations/edit", pk=record.id)
        ),
    )
    return AttentionCard(
        "Obowiązki po terminie",
        "Nikt nie zalega z obowiązkami.",
        findings,
        build_url("/obligations/list", state=ObligationState.OVERDUE),
    )


def load_negative_balances(session: Session) -> AttentionCard:
    balance = func.sum(CashEntry.amount)
    query = (
        select(Clergy.id, Clergy.name, balance)
        .join_from(CashEntry, Clergy)
        .group_by(Clergy.id)
        .having(balance < 0)
        .order_by(balance)
    )
    items = [
        Item(name, format_money(int(amount)), build_url("/cash/list", clergy_id=clergy_id))
        for clergy_id, name, amount in session.execute(query)
    ]
    return AttentionCard("Ujemne salda", "Nikt nie ma niedopłaty.", Findings(items, len(items)))


def load_undelivered_push(session: Session) -> AttentionCard:
    url = build_url("/push/list", undelivered=True)
    findings = load_findings(
        session,
        select(PushMessage).where(is_push_undelivered()).order_by(PushMessage.send_at.desc()),
        lambda message: Item(message.title, format_value(message.send_at), url),
    )
    return AttentionCard(
        "Niedoręczone powiadomienia", "Nie ma zaległych powiadomień.", findings, url
    )


def load_undelivered_mail(session: Session) -> AttentionCard:
    url = build_url("/mail/list", undelivered=True)
    findings = load_findings(
        session,
        select(OutboxMail).where(is_mail_undelivered()).order_by(OutboxMail.id.desc()),
        lambda mail: Item(mail.recipient, mail.subject, url),
    )
    return AttentionCard("Niedoręczone e-maile", "Nie ma zaległych wiadomości.", findings, url)
