"""Runs the worker's tasks without Redis, and logs mail and push instead of sending them."""

import logging
import threading
import time

import httpx
from fastapi import FastAPI

from rozeta.core.outbox import OutboxMail
from rozeta.notifications.types import Platform, PushOutcome, PushRequest, PushResult
from rozeta.worker import DELIVERY_TASK_NAMES, create_worker

logger = logging.getLogger(__name__)

POLL_INTERVAL_SECONDS = 2


def log_mail(mail: OutboxMail) -> None:
    logger.info("Mail to %s: %s\n%s", mail.recipient, mail.subject, mail.body)


async def log_push(_: httpx.AsyncClient, request: PushRequest) -> PushResult:
    logger.info("Push to %s: %s (opens %s)", request.token, request.title, request.link_path)
    return PushResult(PushOutcome.SENT)


def start_outbox_logger(app: FastAPI) -> None:
    logging.getLogger("celery").setLevel(logging.WARNING)
    worker = create_worker(
        app.state.context.session_factory,
        send_mail=log_mail,
        push_senders=dict.fromkeys(Platform, log_push),
    )

    def poll_outbox() -> None:
        while True:
            for task_name in DELIVERY_TASK_NAMES:
                # `apply` runs the task in this thread, and logs an exception without raising it.
                worker.tasks[task_name].apply()
            time.sleep(POLL_INTERVAL_SECONDS)

    threading.Thread(target=poll_outbox, name="outbox", daemon=True).start()
