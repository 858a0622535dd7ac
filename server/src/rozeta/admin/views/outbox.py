from datetime import timedelta

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import Session
from starlette.requests import Request

from rozeta.accounts.audit import AuditAction
from rozeta.admin.access import EDITORS
from rozeta.admin.records.columns import Column, create_choice_filter
from rozeta.admin.records.list_view import Command, ListView
from rozeta.admin.transactions import run_in_transaction
from rozeta.admin.urls import build_url
from rozeta.core.clock import get_now
from rozeta.core.outbox import DELIVERY_STATUS_LABELS, DeliveryStatus, OutboxMail
from rozeta.notifications.models import PushDelivery, PushMessage
from rozeta.settings import Settings

# A running worker attempts each message well within this time.
MAX_DELIVERY_DELAY = timedelta(minutes=10)
DELIVERY_STATUS_TONES = {DeliveryStatus.SENT: "success", DeliveryStatus.FAILED: "danger"}
UNDELIVERED_LABELS = {True: "Tylko niedoręczone"}


def is_mail_undelivered() -> ColumnElement[bool]:
    is_overdue = OutboxMail.created_at < get_now() - MAX_DELIVERY_DELAY
    is_failed = OutboxMail.status == DeliveryStatus.FAILED
    return is_failed | (is_overdue & (OutboxMail.status == DeliveryStatus.PENDING))


def is_push_undelivered() -> ColumnElement[bool]:
    is_overdue = PushMessage.send_at < get_now() - MAX_DELIVERY_DELAY
    has_deliveries = PushMessage.id.in_(select(PushDelivery.message_id))
    return is_overdue & (PushMessage.dispatched_at.is_(None) | has_deliveries)


def count_remaining_deliveries(session: Session) -> dict[int, int]:
    query = select(PushDelivery.message_id, func.count()).group_by(PushDelivery.message_id)
    return {row[0]: row[1] for row in session.execute(query)}


def retry_mail(_session: Session, mail: OutboxMail, _settings: Settings) -> None:
    mail.next_attempt_at = get_now()


class PushStateColumn(Column):
    async def parse_obj(self, request: Request, obj: PushMessage) -> str:
        if obj.dispatched_at is None:
            return "Zaplanowane" if obj.send_at > get_now() else "Czeka na wysyłkę"
        if not hasattr(request.state, "delivery_counts"):
            request.state.delivery_counts = await run_in_transaction(
                request, count_remaining_deliveries
            )
        count = request.state.delivery_counts.get(obj.id)
        return f"Telefony bez doręczenia: {count}" if count else "Wysłano"


class PushMessageView(ListView[PushMessage]):
    model = PushMessage
    key = "push"
    roles = EDITORS
    menu_label = "Powiadomienia"
    description = (
        "Nieudane doręczenia są ponawiane samoczynnie. Jeśli powiadomienie czeka ponad 10 minut, "
        "poproś opiekuna serwera o sprawdzenie usługi wysyłki."
    )
    empty_message = "Nie wysłano jeszcze powiadomień. Włączysz je w artykule albo wydarzeniu."
    search_columns = (PushMessage.title, PushMessage.body)
    default_order = (PushMessage.send_at.desc(),)
    columns = (
        Column("title", "Tytuł"),
        Column("send_at", "Termin"),
        PushStateColumn("state", "Stan", tones={"Wysłano": "success"}),
    )
    filters = (
        create_choice_filter(
            "undelivered", "Stan", UNDELIVERED_LABELS, lambda _: is_push_undelivered()
        ),
    )


class MailView(ListView[OutboxMail]):
    model = OutboxMail
    key = "mail"
    menu_label = "E-maile"
    description = (
        "Wiadomości z ostatnich 30 dni. Gdy e-mail nie dotarł, sprawdź adres w koncie odbiorcy "
        "i wyślij zaproszenie ponownie."
    )
    empty_message = "Tu pojawią się zaproszenia, linki do hasła i przypomnienia."
    search_columns = (OutboxMail.subject, OutboxMail.recipient)
    default_order = (OutboxMail.id.desc(),)
    columns = (
        Column("subject", "Temat"),
        Column(
            "recipient",
            "Odbiorca",
            build_link=lambda record: build_url("/accounts/list", q=record.recipient),
        ),
        Column("created_at", "Utworzono"),
        Column("attempt_count", "Próby", is_numeric=True),
        Column("status", "Stan", labels=DELIVERY_STATUS_LABELS, tones=DELIVERY_STATUS_TONES),
    )
    filters = (
        create_choice_filter(
            "undelivered", "Stan", UNDELIVERED_LABELS, lambda _: is_mail_undelivered()
        ),
    )
    commands = (
        Command(
            "retry",
            "Ponów teraz",
            "Kolejna próba wysyłki nastąpi za chwilę.",
            run=retry_mail,
            is_available=lambda record: record.status is DeliveryStatus.PENDING,
            audit_action=AuditAction.SEND,
        ),
    )
