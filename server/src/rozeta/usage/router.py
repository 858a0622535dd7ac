from fastapi import APIRouter

from rozeta.core.dependencies import Database, limit_rate
from rozeta.usage import service
from rozeta.usage.schemas import UsageBatch

MAX_REQUESTS_PER_MINUTE = 1200

router = APIRouter(tags=["usage"], dependencies=[limit_rate(MAX_REQUESTS_PER_MINUTE)])


@router.post("/events/usage", status_code=204)
def record_usage(database: Database, batch: UsageBatch) -> None:
    with database.begin() as session:
        service.count_screen_views(session, screens=batch.screens)
