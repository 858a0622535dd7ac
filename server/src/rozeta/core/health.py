from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from rozeta.core.dependencies import Database
from rozeta.core.schemas import Schema

router = APIRouter(tags=["health"])


class Health(Schema):
    status: Literal["ok"] = "ok"


@router.get("/health")
def get_health(database: Database) -> Health:
    """Return 200 while the database answers, and 503 otherwise."""
    with database() as session:
        session.execute(select(1))
    return Health()
