import secrets
from datetime import date

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship, validates

from rozeta.clergy.types import ClergyRole
from rozeta.core import validation
from rozeta.core.database import Base
from rozeta.core.errors import InvalidInputError
from rozeta.core.resources import PublicResource
from rozeta.parishes.models import Parish

# A leap year, so that 02-29 is a valid name day.
NAME_DAY_YEAR = 2000


def generate_external_id() -> str:
    """Imports match clergy by `external_id`, so a record that an editor creates needs one too."""
    return f"R-{secrets.token_hex(4).upper()}"


class Clergy(Base):
    """A bishop or priest. `phone` and `email` are served to clergy sessions only."""

    __tablename__ = "clergy"
    public_resource = PublicResource.CLERGY

    id: Mapped[int] = mapped_column(primary_key=True)
    external_id: Mapped[str] = mapped_column(unique=True, default=generate_external_id)
    name: Mapped[str]
    role: Mapped[ClergyRole] = mapped_column(default=ClergyRole.PRIEST)
    title: Mapped[str]
    parish_id: Mapped[int | None] = mapped_column(
        ForeignKey(Parish.id, ondelete="SET NULL"), index=True
    )
    photo_file_name: Mapped[str | None]
    bio: Mapped[str | None]
    # "MM-DD"
    name_day: Mapped[str]
    phone: Mapped[str | None]
    email: Mapped[str | None]

    parish: Mapped[Parish | None] = relationship(lazy="raise")

    @validates("name", "title")
    def validate_required_text(self, field: str, value: str) -> str:
        return validation.validate_required_text(value, field=field)

    @validates("external_id")
    def validate_external_id(self, field: str, value: str | None) -> str:
        return validation.validate_optional_text(value, field=field) or generate_external_id()

    @validates("bio")
    def validate_bio(self, field: str, value: str | None) -> str | None:
        return validation.validate_optional_text(value, field=field, max_length=10_000)

    @validates("name_day")
    def validate_name_day(self, field: str, value: str) -> str:
        try:
            return date.fromisoformat(f"{NAME_DAY_YEAR}-{value}").strftime("%m-%d")
        except ValueError:
            raise InvalidInputError(
                f"name_day={value!r} is not a day in the form MM-DD.",
                polish="Podaj miesiąc i dzień, np. 04-25.",
                field=field,
            ) from None

    @validates("phone")
    def validate_phone(self, field: str, value: str | None) -> str | None:
        return validation.validate_phone(value, field=field)

    @validates("email")
    def validate_email(self, field: str, value: str | None) -> str | None:
        return validation.validate_email(value, field=field)
