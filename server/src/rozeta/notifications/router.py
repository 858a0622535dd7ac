from fastapi import APIRouter

from rozeta.core.dependencies import Database, limit_rate
from rozeta.notifications import service
from rozeta.notifications.schemas import PushSubscription

MAX_REQUESTS_PER_MINUTE = 600

router = APIRouter(tags=["notifications"], dependencies=[limit_rate(MAX_REQUESTS_PER_MINUTE)])


@router.post("/push/subscribe", status_code=204)
def subscribe_to_push(database: Database, subscription: PushSubscription) -> None:
    """Replace the topics of a device token. Empty `topics` deletes the token."""
    with database.begin() as session:
        service.set_subscription(
            session,
            token=subscription.token,
            topics=subscription.topics,
            platform=subscription.platform,
        )
