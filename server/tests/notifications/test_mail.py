from datetime import timedelta
from functools import partial

import pytest
from sqlalchemy import select

from rozeta.core.mail import MailSettings, create_smtp_sender
from rozeta.core.outbox import OutboxMail, deliver_pending_mail, enqueue_mail, purge_old_mail


@pytest.fixture
def deliver_mail(session_factory, smtp_mock, clock):
    """Queues one message. The function runs one delivery pass."""
    with session_factory.begin() as session:
        enqueue_mail(session, recipient="jan@example.org", subject="Hasło", body="Zażółć gęślą")
    settings = MailSettings(
        smtp_host="127.0.0.1",
        smtp_port=smtp_mock.port,
        smtp_security="none",
        mail_from="kuria@example.org",
    )
    return partial(deliver_pending_mail, session_factory, send_mail=create_smtp_sender(settings))


def list_mail(session):
    return session.execute(select(OutboxMail.status, OutboxMail.body)).all()


def test_mail_is_sent_once_with_its_polish_text(deliver_mail, smtp_mock):
    deliver_mail()
    deliver_mail()

    [message] = smtp_mock.messages
    assert (message["subject"], message.get_body().get_content()) == ("Hasło", "Zażółć gęślą")


def test_body_is_erased_after_delivery(deliver_mail, session):
    deliver_mail()

    assert list_mail(session) == [("sent", "")]


def test_refused_mail_is_retried_after_a_minute(deliver_mail, smtp_mock, clock):
    smtp_mock.reply = "451 Try again later"
    attempt_counts = [deliver_mail(), deliver_mail()]
    clock.shift(60)

    assert [*attempt_counts, deliver_mail()] == [1, 0, 1]


def test_body_is_erased_after_the_last_failed_attempt(deliver_mail, smtp_mock, session, clock):
    smtp_mock.reply = "451 Try again later"
    for _ in range(12):
        deliver_mail()
        clock.shift(timedelta(hours=1))

    assert list_mail(session) == [("failed", "")]


def test_mail_is_purged_after_30_days(deliver_mail, session, clock):
    deliver_mail()
    clock.shift(timedelta(days=31))

    purge_old_mail(session)

    assert list_mail(session) == []
