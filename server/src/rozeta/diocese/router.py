from fastapi import APIRouter

from rozeta.core.cached_route import CachedRoute
from rozeta.core.dependencies import Database
from rozeta.diocese.models import DIOCESE_ID, Diocese
from rozeta.diocese.schemas import DioceseProfile

router = APIRouter(tags=["diocese"], route_class=CachedRoute)


@router.get("/diocese")
def get_diocese(database: Database) -> DioceseProfile:
    with database() as session:
        return DioceseProfile.model_validate(session.get(Diocese, DIOCESE_ID) or {})
