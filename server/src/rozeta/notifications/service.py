import re
from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from rozeta.core.clock import get_now
from rozeta.core.outbox import DeliveryStatus
from rozeta.notifications.models import PushDelivery, PushDevice, PushMessage
from rozeta.notifications.types import Platform


def set_subscription(
    session: Session, *, token: str, topics: Sequence[str], platform: Platform | None
) -> None:
    """Replace the topics of `token`. Empty `topics` deletes the token."""
    if not topics:
        session.execute(delete(PushDevice).where(PushDevice.token == token))
        return
    if platform is None:
        platform = Platform.IOS if re.fullmatch("[0-9a-fA-F]+", token) else Platform.ANDROID
    values = {"platform": platform, "topics": sorted(set(topics))}
    session.execute(
        insert(PushDevice)
        .values(token=token, **values)
        .on_conflict_do_update(index_elements=[PushDevice.token], set_=values)
    )


def schedule_push(
    session: Session,
    *,
    key: str,
    topics: Sequence[str],
    title: str,
    body: str,
    link_path: str,
    not_before: datetime | None = None,
) -> None:
    """Queue one notification for each device that follows any of `topics`.

    Another call with the same `key` updates the message until it is dispatched, and does nothing
    afterwards. A tap opens the app's deep link `link_path`, such as "/articles/12".
    """
    now = get_now()
    values = {
        "topics": list(map(str, topics)),
        "title": title,
        "body": body,
        "link_path": link_path,
        "send_at": max(not_before or now, now),
    }
    session.execute(
        insert(PushMessage)
        .values(key=key, **values)
        .on_conflict_do_update(
            index_elements=[PushMessage.key], set_=values, where=PushMessage.dispatched_at.is_(None)
        )
    )


def cancel_push(session: Session, *, key: str) -> None:
    """Remove the message with `key` or, once it is dispatched, its pending deliveries."""
    session.execute(
        delete(PushMessage).where(PushMessage.key == key, PushMessage.dispatched_at.is_(None))
    )
    pending_ids = (
        select(PushDelivery.id)
        .join(PushDelivery.message)
        .where(PushMessage.key == key, PushDelivery.status == DeliveryStatus.PENDING)
        # A locked row is being sent, and waiting for it would stall the editor's request.
        .with_for_update(of=PushDelivery, skip_locked=True)
    )
    session.execute(delete(PushDelivery).where(PushDelivery.id.in_(pending_ids)))


def cancel_push_by_prefix(session: Session, *, key_prefix: str) -> None:
    """Remove the undispatched messages whose key starts with `key_prefix`."""
    session.execute(
        delete(PushMessage).where(
            PushMessage.key.startswith(key_prefix), PushMessage.dispatched_at.is_(None)
        )
    )
