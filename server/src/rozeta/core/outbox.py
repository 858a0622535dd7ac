"""The mail outbox: rows written in the causing transaction, and delivered later by the worker."""

import logging
from collections.abc import Callable
from datetime import datetime, timedelta
from enum import StrEnum

from sqlalchemy import Index, delete, select
from sqlalchemy.orm import Mapped, Session, mapped_column

from rozeta.core.clock import get_now
from rozeta.core.database import Base, SessionFactory

logger = logging.getLogger(__name__)

MAX_ATTEMPT_COUNT = 12
INITIAL_RETRY_DELAY = timedelta(minutes=1)
MAX_RETRY_DELAY = timedelta(hours=1)
RETENTION_PERIOD = timedelta(days=30)


class DeliveryStatus(StrEnum):
    PENDING = "pending"
    SENT = "sent"
    FAILED = "failed"


DELIVERY_STATUS_LABELS = {
    DeliveryStatus.PENDING: "Oczekuje",
    DeliveryStatus.SENT: "Wysłano",
    DeliveryStatus.FAILED: "Nie doręczono",
}


class OutboxMail(Base):
    __tablename__ = "outbox_mail"
    __table_args__ = (Index(None, "status", "next_attempt_at"),)

    id: Mapped[int] = mapped_column(primary_key=True)
    recipient: Mapped[str]
    subject: Mapped[str]
    # Emptied when the row leaves the pending status, because it can hold a one-time link.
    body: Mapped[str]
    status: Mapped[DeliveryStatus] = mapped_column(default=DeliveryStatus.PENDING)
    attempt_count: Mapped[int] = mapped_column(default=0)
    last_error: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_now)


class MailDeliveryError(Exception):
    """The mail server was unreachable or refused the message."""


MailSender = Callable[[OutboxMail], None]


def get_backoff_delay(attempt_count: int) -> timedelta:
    """Return the delay after `attempt_count` failed attempts."""
    factor: int = 2 ** (attempt_count - 1)
    return min(INITIAL_RETRY_DELAY * factor, MAX_RETRY_DELAY)


def enqueue_mail(session: Session, *, recipient: str, subject: str, body: str) -> OutboxMail:
    """Queue a plain-text message, which is sent only if `session` commits."""
    mail = OutboxMail(recipient=recipient, subject=" ".join(subject.split()), body=body)
    session.add(mail)
    return mail


def deliver_pending_mail(session_factory: SessionFactory, *, send_mail: MailSender) -> int:
    """Attempt each due message once, and return the number of attempts."""
    next_mail = (
        select(OutboxMail)
        .where(OutboxMail.status == DeliveryStatus.PENDING, OutboxMail.next_attempt_at <= get_now())
        .order_by(OutboxMail.next_attempt_at, OutboxMail.id)
        .limit(1)
        # The lock excludes other workers, and PostgreSQL releases it when this one dies.
        .with_for_update(skip_locked=True)
    )
    attempt_count = 0
    while True:
        with session_factory.begin() as session:
            mail = session.scalar(next_mail)
            if mail is None:
                return attempt_count
            attempt_delivery(mail, send_mail)
        attempt_count += 1


def attempt_delivery(mail: OutboxMail, send_mail: MailSender) -> None:
    mail.attempt_count += 1
    try:
        send_mail(mail)
    except MailDeliveryError as error:
        logger.warning("Mail %d failed on attempt %d: %s", mail.id, mail.attempt_count, error)
        mail.last_error = str(error)
        if mail.attempt_count < MAX_ATTEMPT_COUNT:
            mail.next_attempt_at = get_now() + get_backoff_delay(mail.attempt_count)
            return
        mail.status = DeliveryStatus.FAILED
    else:
        mail.status = DeliveryStatus.SENT
        mail.last_error = None
    mail.body = ""


def purge_old_mail(session: Session) -> None:
    session.execute(delete(OutboxMail).where(OutboxMail.created_at < get_now() - RETENTION_PERIOD))
