from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.orm import Session, joinedload

from rozeta.clergy import schemas
from rozeta.clergy.models import Clergy
from rozeta.clergy.types import ClergyRole
from rozeta.core.storage import get_media_url
from rozeta.parishes.models import Parish


def load_clergy(session: Session) -> Sequence[Clergy]:
    """Return the bishops, then the priests, each with the identifying columns of its parish."""
    query = select(Clergy).options(
        joinedload(Clergy.parish).load_only(Parish.external_id, Parish.name, Parish.town)
    )
    return session.scalars(query.order_by(Clergy.role != ClergyRole.BISHOP, Clergy.id)).all()


def convert_clergy(record: Clergy) -> schemas.Clergy:
    return schemas.Clergy(
        id=record.id,
        name=record.name,
        role=record.role,
        title=record.title,
        parish_id=record.parish_id,
        parish_name=record.parish.name if record.parish else None,
        parish_town=record.parish.town if record.parish else None,
        photo_url=get_media_url(record.photo_file_name) if record.photo_file_name else None,
        bio=record.bio,
        name_day=record.name_day,
    )
