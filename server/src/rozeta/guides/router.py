from typing import Annotated

from fastapi import APIRouter, Query

from rozeta.core.cached_route import SEARCH_PARAMETER, CachedRoute
from rozeta.core.dependencies import Database
from rozeta.core.resources import PublicResource
from rozeta.core.revisions import get_updated_at
from rozeta.guides import service
from rozeta.guides.schemas import (
    ConscienceStep,
    ConscienceStepList,
    Explanation,
    ExplanationList,
    SacramentGuide,
    SacramentGuideList,
)

MAX_SEARCH_LENGTH = 100

router = APIRouter(tags=["guides"], route_class=CachedRoute)


@router.get("/explanations")
def list_explanations(
    database: Database,
    search_term: Annotated[str, Query(alias=SEARCH_PARAMETER, max_length=MAX_SEARCH_LENGTH)] = "",
) -> ExplanationList:
    with database() as session:
        records = service.list_explanations(session, search_term=search_term)
        return ExplanationList(
            items=[Explanation.model_validate(record) for record in records],
            updated_at=get_updated_at(session, PublicResource.EXPLANATIONS),
        )


@router.get("/sacraments")
def list_sacraments(database: Database) -> SacramentGuideList:
    with database() as session:
        records = service.list_sacrament_guides(session)
        return SacramentGuideList(
            items=[SacramentGuide.model_validate(record) for record in records],
            updated_at=get_updated_at(session, PublicResource.GUIDES),
        )


@router.get("/conscience-steps")
def list_conscience_steps(database: Database) -> ConscienceStepList:
    with database() as session:
        records = service.list_conscience_steps(session)
        return ConscienceStepList(
            items=[ConscienceStep.model_validate(record) for record in records],
            updated_at=get_updated_at(session, PublicResource.GUIDES),
        )
