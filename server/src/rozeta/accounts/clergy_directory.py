"""`GET /clergy`, the one route that is public and also has private fields."""

from fastapi import APIRouter

from rozeta.accounts import schemas
from rozeta.accounts.dependencies import OptionalCaller
from rozeta.clergy.models import Clergy
from rozeta.clergy.service import convert_clergy, load_clergy
from rozeta.core.cached_route import CachedRoute
from rozeta.core.dependencies import Database
from rozeta.core.resources import PublicResource
from rozeta.core.revisions import get_updated_at

# CachedRoute neither reads nor fills the cache for a request with an Authorization header.
router = APIRouter(route_class=CachedRoute)


def convert_contact(record: Clergy, *, is_authenticated: bool) -> schemas.Clergy:
    private_fields = {"phone": record.phone, "email": record.email} if is_authenticated else {}
    return schemas.Clergy(**convert_clergy(record).model_dump(), **private_fields)


# The empty security requirement marks the token as optional.
@router.get("/clergy", response_model_exclude_unset=True, openapi_extra={"security": [{}]})
def list_clergy(database: Database, caller: OptionalCaller) -> schemas.ClergyList:
    with database() as session:
        return schemas.ClergyList(
            items=[
                convert_contact(record, is_authenticated=caller is not None)
                for record in load_clergy(session)
            ],
            updated_at=get_updated_at(session, PublicResource.CLERGY),
        )
