"""The Celery worker that delivers the outbox.

Redis carries only periodic triggers without arguments. The messages and their progress are rows
in PostgreSQL, so losing Redis or a worker delays delivery and loses nothing.
"""

import logging
from threading import Thread
from typing import cast

from celery import Celery
from celery.beat import EmbeddedService, Scheduler
from pydantic import PositiveFloat, PositiveInt

from rozeta.core.database import SessionFactory, create_database_engine, create_session_factory
from rozeta.core.mail import MailSettings, create_smtp_sender
from rozeta.core.outbox import MailSender, deliver_pending_mail, purge_old_mail
from rozeta.notifications.delivery import PushSenders, deliver_pending_push, purge_old_deliveries
from rozeta.notifications.senders import PushSettings, create_push_senders

DELIVERY_TASK_NAMES = ("deliver_mail", "deliver_push")
PURGE_INTERVAL_SECONDS = 3600
# Drops the triggers that accumulate while every worker thread is busy.
TRIGGER_LIFETIME_SECONDS = 120


class WorkerSettings(MailSettings, PushSettings):
    database_url: str
    redis_url: str
    worker_concurrency: PositiveInt = 2
    outbox_poll_seconds: PositiveFloat = 5


def create_worker(
    session_factory: SessionFactory, *, send_mail: MailSender, push_senders: PushSenders
) -> Celery:
    worker = Celery("rozeta")

    @worker.task(name="deliver_mail", shared=False)
    def deliver_mail() -> None:
        deliver_pending_mail(session_factory, send_mail=send_mail)

    @worker.task(name="deliver_push", shared=False)
    def deliver_push() -> None:
        deliver_pending_push(session_factory, senders=push_senders)

    @worker.task(name="purge_outbox", shared=False)
    def purge_outbox() -> None:
        with session_factory.begin() as session:
            purge_old_mail(session)
            purge_old_deliveries(session)

    return worker


def run_worker(settings: WorkerSettings) -> None:
    """Run the worker with its scheduler until it is stopped. Several may run at once."""
    engine = create_database_engine(settings.database_url, pool_size=settings.worker_concurrency)
    worker = create_worker(
        create_session_factory(engine),
        send_mail=create_smtp_sender(settings),
        push_senders=create_push_senders(settings),
    )
    intervals = dict.fromkeys(DELIVERY_TASK_NAMES, settings.outbox_poll_seconds)
    intervals["purge_outbox"] = PURGE_INTERVAL_SECONDS
    options = {"expires": TRIGGER_LIFETIME_SECONDS}
    worker.conf.update(
        broker_url=settings.redis_url,
        broker_connection_max_retries=None,
        broker_connection_retry_on_startup=True,
        # A lost trigger needs no redelivery, and restoring one during an outage crashes kombu.
        broker_transport_options={"ack_emulation": False},
        worker_concurrency=settings.worker_concurrency,
        beat_schedule={
            name: {"task": name, "schedule": seconds, "options": options}
            for name, seconds in intervals.items()
        },
    )
    # httpx logs request URLs at INFO, and an APNs URL contains the device token.
    logging.getLogger("httpx").setLevel(logging.WARNING)
    # Threads for the scheduler and the tasks need under half the memory of forked processes.
    # Unlike the default scheduler class, `Scheduler` writes no state file.
    scheduler = EmbeddedService(worker, thread=True, scheduler_cls=Scheduler)
    cast(Thread, scheduler).start()
    worker.worker_main(["worker", "--pool=threads", "--without-gossip", "--without-mingle"])
