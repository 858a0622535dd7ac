from typing import Annotated

from fastapi import APIRouter, Query

from rozeta.core.cached_route import CachedRoute, MinuteCachedRoute
from rozeta.core.clock import get_now, get_today
from rozeta.core.dependencies import Database
from rozeta.core.resources import PublicResource
from rozeta.core.revisions import get_updated_at
from rozeta.core.schemas import MAX_RECORD_ID, FromDate, PathId, ToDate, validate_date_range
from rozeta.parishes import bulletin, service, streams
from rozeta.parishes.occurrences import resolve_mass_occurrences
from rozeta.parishes.schemas import (
    AnnouncementList,
    IntentionList,
    MassOccurrenceList,
    MassTimeList,
    Parish,
    ParishList,
    StreamList,
)
from rozeta.parishes.types import ServiceKind

MAX_DAY_COUNT = 31

ParishId = Annotated[int, Query(alias="parishId", ge=1, le=MAX_RECORD_ID)]
OptionalParishId = Annotated[int | None, Query(alias="parishId", ge=1, le=MAX_RECORD_ID)]

content_router = APIRouter(route_class=CachedRoute)
clock_router = APIRouter(route_class=MinuteCachedRoute)


@clock_router.get("/parishes")
def list_parishes(database: Database) -> ParishList:
    with database() as session:
        return ParishList(
            items=service.list_parishes(session, now=get_now()),
            updated_at=get_updated_at(session, PublicResource.PARISHES),
        )


@clock_router.get("/parishes/{id}")
def get_parish(database: Database, parish_id: PathId) -> Parish:
    with database() as session:
        return service.get_parish(session, parish_id=parish_id, now=get_now())


@content_router.get("/masstimes")
def list_mass_times(
    database: Database, parish_id: OptionalParishId = None, kind: ServiceKind = ServiceKind.MASS
) -> MassTimeList:
    """Return the weekly rules. Use /mass-occurrences for the times on a date."""
    with database() as session:
        return MassTimeList(
            items=service.list_mass_times(session, parish_id=parish_id, kind=kind),
            updated_at=get_updated_at(session, PublicResource.PARISHES),
        )


@content_router.get("/mass-occurrences")
def list_mass_occurrences(
    database: Database, start_date: FromDate, end_date: ToDate, parish_id: OptionalParishId = None
) -> MassOccurrenceList:
    validate_date_range(start_date, end_date, max_day_count=MAX_DAY_COUNT)
    with database() as session:
        schedule = resolve_mass_occurrences(
            session,
            start_date=start_date,
            end_date=end_date,
            parish_ids=None if parish_id is None else [parish_id],
        )
        updated_at = get_updated_at(session, PublicResource.PARISHES)
    return MassOccurrenceList(**dict(schedule), updated_at=updated_at)


@clock_router.get("/intentions")
def list_intentions(database: Database, parish_id: ParishId) -> IntentionList:
    with database() as session:
        return IntentionList(
            items=bulletin.list_intentions(session, parish_id=parish_id, today=get_today()),
            updated_at=get_updated_at(session, PublicResource.INTENTIONS),
        )


@content_router.get("/announcements")
def list_announcements(database: Database, parish_id: ParishId) -> AnnouncementList:
    with database() as session:
        return AnnouncementList(
            items=bulletin.list_announcements(session, parish_id=parish_id),
            updated_at=get_updated_at(session, PublicResource.ANNOUNCEMENTS),
        )


@clock_router.get("/streams")
def list_streams(database: Database) -> StreamList:
    with database() as session:
        return StreamList(
            items=streams.list_streams(session, now=get_now()),
            updated_at=get_updated_at(session, PublicResource.PARISHES),
        )


router = APIRouter(tags=["parishes"])
router.include_router(content_router)
router.include_router(clock_router)
