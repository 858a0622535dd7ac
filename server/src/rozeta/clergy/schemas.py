from rozeta.clergy.types import ClergyRole
from rozeta.core.schemas import Schema


class Clergy(Schema):
    """The public profile, which has no `phone` or `email` key."""

    id: int
    name: str
    role: ClergyRole
    title: str
    parish_id: int | None
    parish_name: str | None
    parish_town: str | None
    photo_url: str | None
    bio: str | None
    name_day: str
