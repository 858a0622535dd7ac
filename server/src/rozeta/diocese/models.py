from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column, validates

from rozeta.core import validation
from rozeta.core.database import Base
from rozeta.core.resources import PublicResource

DIOCESE_ID = 1


class Diocese(Base):
    """The table holds at most one row."""

    __tablename__ = "diocese"
    __table_args__ = (CheckConstraint(f"id = {DIOCESE_ID}", name="single_row"),)
    public_resource = PublicResource.DIOCESE

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False, default=DIOCESE_ID)
    name: Mapped[str]
    address: Mapped[str | None]
    office_hours: Mapped[str | None]
    phone: Mapped[str | None]
    email: Mapped[str | None]
    website: Mapped[str | None]

    @validates("name")
    def validate_name(self, field: str, value: str | None) -> str:
        return validation.validate_required_text(value, field=field)

    @validates("address", "office_hours")
    def validate_optional_text(self, field: str, value: str | None) -> str | None:
        return validation.validate_optional_text(value, field=field)

    @validates("website")
    def validate_website(self, field: str, value: str | None) -> str | None:
        return validation.normalize_web_address(value, field=field)

    @validates("phone")
    def validate_phone(self, _: str, value: str | None) -> str | None:
        return validation.validate_phone(value)

    @validates("email")
    def validate_email(self, _: str, value: str | None) -> str | None:
        return validation.validate_email(value)
