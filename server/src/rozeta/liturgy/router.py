from typing import Annotated

from fastapi import APIRouter, Path, Query

from rozeta.core.cached_route import CachedRoute, MinuteCachedRoute
from rozeta.core.clock import iterate_dates
from rozeta.core.dependencies import Database
from rozeta.core.resources import PublicResource
from rozeta.core.revisions import get_updated_at
from rozeta.core.schemas import FromDate, SupportedDate, ToDate, validate_date_range
from rozeta.liturgy import day_content, saints, service
from rozeta.liturgy.schemas import (
    DayBundleList,
    Formulary,
    LiturgicalDay,
    LiturgicalDayList,
    ReflectionList,
    Saint,
)

MAX_DAY_COUNT = 366
MAX_BUNDLE_COUNT = 30

router = APIRouter(tags=["liturgy"], route_class=CachedRoute)
clock_router = APIRouter(route_class=MinuteCachedRoute)


@router.get("/days")
def list_days(database: Database, start_date: FromDate, end_date: ToDate) -> LiturgicalDayList:
    validate_date_range(start_date, end_date, max_day_count=MAX_DAY_COUNT)
    with database() as session:
        bundles = service.list_day_bundles(session, dates=iterate_dates(start_date, end_date))
        return LiturgicalDayList(
            items=[bundle.day for bundle in bundles],
            updated_at=get_updated_at(session, PublicResource.LITURGY),
        )


@router.get("/days/{date}")
def get_day(database: Database, date: SupportedDate) -> LiturgicalDay:
    with database() as session:
        return service.list_day_bundles(session, dates=[date])[0].day


@router.get("/day-bundles")
def list_day_bundles(
    database: Database,
    dates: Annotated[
        list[SupportedDate], Query(alias="date", min_length=1, max_length=MAX_BUNDLE_COUNT)
    ],
) -> DayBundleList:
    with database() as session:
        return DayBundleList(
            items=service.list_day_bundles(session, dates=dates),
            updated_at=get_updated_at(session, PublicResource.LITURGY),
        )


@router.get("/formularies/{id}")
def get_formulary(database: Database, formulary_id: Annotated[str, Path(alias="id")]) -> Formulary:
    with database() as session:
        return service.get_formulary(session, formulary_id=formulary_id)


# The date of a movable celebration depends on the current year.
@clock_router.get("/saints/{id}")
def get_saint(database: Database, saint_id: Annotated[str, Path(alias="id")]) -> Saint:
    with database() as session:
        return saints.get_saint(session, saint_id=saint_id)


@router.get("/reflections")
def list_reflections(database: Database, date: SupportedDate) -> ReflectionList:
    with database() as session:
        return ReflectionList(
            items=day_content.load_reflections(session, dates=[date])[date],
            updated_at=get_updated_at(session, PublicResource.LITURGY),
        )


router.include_router(clock_router)
