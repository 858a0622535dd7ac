from typing import Annotated

from fastapi import APIRouter, Query

from rozeta.core.cached_route import MinuteCachedRoute
from rozeta.core.clock import MAX_DATE, get_today
from rozeta.core.database import get_record
from rozeta.core.dependencies import Database
from rozeta.core.errors import InvalidInputError
from rozeta.core.resources import PublicResource
from rozeta.core.revisions import get_updated_at
from rozeta.core.schemas import PathId, SupportedDate, validate_date_range
from rozeta.events import service
from rozeta.events.models import Event
from rozeta.events.schemas import DiocesanEvent, EventList
from rozeta.events.types import EventType

MAX_DAY_COUNT = 366

router = APIRouter(tags=["events"], route_class=MinuteCachedRoute)


@router.get("/events")
def list_events(
    database: Database,
    event_type: Annotated[EventType | None, Query(alias="type")] = None,
    start_date: Annotated[SupportedDate | None, Query(alias="from")] = None,
    end_date: Annotated[SupportedDate | None, Query(alias="to")] = None,
) -> EventList:
    """Without `from` and `to`, lists the events of the current month and all later ones."""
    if start_date and end_date:
        validate_date_range(start_date, end_date, max_day_count=MAX_DAY_COUNT)
    elif start_date or end_date:
        raise InvalidInputError("from and to must be given together.")
    with database() as session:
        events = service.list_events(
            session,
            start_date=start_date or get_today().replace(day=1),
            end_date=end_date or MAX_DATE,
            event_type=event_type,
        )
        return EventList(
            items=[DiocesanEvent.model_validate(event) for event in events],
            updated_at=get_updated_at(session, PublicResource.EVENTS),
        )


# The `int` converter keeps /events/usage from matching this route.
@router.get("/events/{id:int}")
def get_event(database: Database, event_id: PathId) -> DiocesanEvent:
    with database() as session:
        return DiocesanEvent.model_validate(get_record(session, Event, event_id))
