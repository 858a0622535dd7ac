"""Delivers the push outbox at least once. All progress is stored in PostgreSQL."""

import asyncio
import logging
from collections import Counter
from collections.abc import Mapping, Sequence
from datetime import timedelta

import httpx
from sqlalchemy import delete, insert, literal, select
from sqlalchemy.orm import Session, selectinload

from rozeta.core.clock import get_now
from rozeta.core.database import SessionFactory
from rozeta.core.outbox import (
    MAX_ATTEMPT_COUNT,
    RETENTION_PERIOD,
    DeliveryStatus,
    get_backoff_delay,
)
from rozeta.notifications.models import PushDelivery, PushDevice, PushMessage
from rozeta.notifications.types import Platform, PushOutcome, PushRequest, PushResult, PushSender

logger = logging.getLogger(__name__)

BATCH_SIZE = 100
# httpx stalls until its timeout when several requests wait for the HTTP/2 flow-control window,
# so the bodies in flight must stay within half of its initial 64 KiB.
MAX_CONCURRENT_REQUESTS = 25
# Ends a task run early, so that mail does not wait behind a large audience.
MAX_BATCH_COUNT = 100
REQUEST_TIMEOUT_SECONDS = 10
MESSAGE_LIFETIME = timedelta(hours=24)

PushSenders = Mapping[Platform, PushSender]


def deliver_pending_push(session_factory: SessionFactory, *, senders: PushSenders) -> None:
    with session_factory.begin() as session:
        dispatch_due_messages(session)
    asyncio.run(send_due_deliveries(session_factory, senders))


def dispatch_due_messages(session: Session) -> None:
    """Create one delivery per subscribed device, however many of its topics match."""
    now = get_now()
    messages = session.scalars(
        select(PushMessage)
        .where(PushMessage.dispatched_at.is_(None), PushMessage.send_at <= now)
        .with_for_update(skip_locked=True)
    )
    for message in messages.all():
        recipients = (
            select(literal(message.id), PushDevice.id, literal(now))
            .where(PushDevice.topics.overlap(message.topics))
            # Without the lock, a device that unsubscribes now would violate the foreign key.
            .with_for_update(read=True, key_share=True)
        )
        columns = ["message_id", "device_id", "next_attempt_at"]
        session.execute(insert(PushDelivery).from_select(columns, recipients))
        message.dispatched_at = now


async def send_due_deliveries(session_factory: SessionFactory, senders: PushSenders) -> None:
    client = httpx.AsyncClient(http1=False, http2=True, timeout=REQUEST_TIMEOUT_SECONDS)
    request_slots = asyncio.Semaphore(MAX_CONCURRENT_REQUESTS)

    async def send_in_slot(delivery: PushDelivery) -> PushResult:
        async with request_slots:
            return await send_delivery(client, senders, delivery)

    async with client:
        for _ in range(MAX_BATCH_COUNT):
            with session_factory.begin() as session:
                deliveries = lock_due_deliveries(session)
                if not deliveries:
                    return
                results = await asyncio.gather(*map(send_in_slot, deliveries))
                record_results(session, deliveries, results)


def lock_due_deliveries(session: Session) -> Sequence[PushDelivery]:
    """The row locks exclude other workers, and PostgreSQL releases them when this one dies."""
    return session.scalars(
        select(PushDelivery)
        .options(selectinload(PushDelivery.message), selectinload(PushDelivery.device))
        .where(
            PushDelivery.status == DeliveryStatus.PENDING, PushDelivery.next_attempt_at <= get_now()
        )
        .order_by(PushDelivery.next_attempt_at)
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    ).all()


async def send_delivery(
    client: httpx.AsyncClient, senders: PushSenders, delivery: PushDelivery
) -> PushResult:
    message, device = delivery.message, delivery.device
    request = PushRequest(
        token=device.token,
        title=message.title,
        body=message.body,
        link_path=message.link_path,
        collapse_id=f"message-{message.id}",
        expires_at=message.send_at + MESSAGE_LIFETIME,
    )
    if request.expires_at <= get_now():
        return PushResult(PushOutcome.REJECTED, "The message expired before its delivery.")
    if device.platform not in senders:
        return PushResult(PushOutcome.RETRY, f"No credentials for platform {device.platform}.")
    try:
        return await senders[device.platform](client, request)
    except httpx.HTTPError as error:
        return PushResult(PushOutcome.RETRY, f"{type(error).__name__} for {device.platform}.")


def record_results(
    session: Session, deliveries: Sequence[PushDelivery], results: Sequence[PushResult]
) -> None:
    sent_ids, unregistered_device_ids = [], []
    for delivery, result in zip(deliveries, results, strict=True):
        if result.outcome is PushOutcome.SENT:
            sent_ids.append(delivery.id)
        elif result.outcome is PushOutcome.UNREGISTERED:
            unregistered_device_ids.append(delivery.device_id)
        else:
            record_failure(delivery, result)
    session.execute(delete(PushDelivery).where(PushDelivery.id.in_(sent_ids)))
    session.execute(delete(PushDevice).where(PushDevice.id.in_(unregistered_device_ids)))
    for error, count in Counter(result.error for result in results if result.error).items():
        logger.warning("%d push deliveries failed: %s", count, error)


def record_failure(delivery: PushDelivery, result: PushResult) -> None:
    delivery.attempt_count += 1
    delivery.last_error = result.error
    if result.outcome is PushOutcome.RETRY and delivery.attempt_count < MAX_ATTEMPT_COUNT:
        delay = max(get_backoff_delay(delivery.attempt_count), result.min_retry_delay)
        delivery.next_attempt_at = get_now() + delay
    else:
        delivery.status = DeliveryStatus.FAILED


def purge_old_deliveries(session: Session) -> None:
    cutoff = get_now() - RETENTION_PERIOD
    session.execute(delete(PushDelivery).where(PushDelivery.next_attempt_at < cutoff))
