from rozeta.core.schemas import Schema


class DioceseProfile(Schema):
    """Every field is null until the curia enters its details."""

    name: str | None = None
    address: str | None = None
    office_hours: str | None = None
    phone: str | None = None
    email: str | None = None
    website: str | None = None
