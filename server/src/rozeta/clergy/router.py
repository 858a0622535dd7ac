from fastapi import APIRouter

from rozeta.clergy import service
from rozeta.clergy.schemas import ClergyList
from rozeta.core.cached_route import CachedRoute
from rozeta.core.dependencies import Database
from rozeta.core.resources import PublicResource
from rozeta.core.revisions import get_updated_at

router = APIRouter(tags=["clergy"], route_class=CachedRoute)


@router.get("/clergy")
def list_clergy(database: Database) -> ClergyList:
    with database() as session:
        return ClergyList(
            items=[service.convert_clergy(record) for record in service.load_clergy(session)],
            updated_at=get_updated_at(session, PublicResource.CLERGY),
        )
