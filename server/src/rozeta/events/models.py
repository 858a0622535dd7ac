from datetime import datetime

from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column, validates

from rozeta.core import validation
from rozeta.core.database import Base
from rozeta.core.resources import PublicResource
from rozeta.events.types import EventType

MAX_DESCRIPTION_LENGTH = 10_000


class Event(Base):
    """Write it through `save_event` and `delete_event`, which maintain its notification."""

    __tablename__ = "events"
    __table_args__ = (
        CheckConstraint('start < "end"', name="start_before_end"),
        CheckConstraint("(lat IS NULL) = (lng IS NULL)", name="complete_coordinates"),
    )
    public_resource = PublicResource.EVENTS

    id: Mapped[int] = mapped_column(primary_key=True)
    type: Mapped[EventType] = mapped_column(default=EventType.OTHER)
    title: Mapped[str]
    start: Mapped[datetime]
    end: Mapped[datetime] = mapped_column(index=True)
    place: Mapped[str]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    description: Mapped[str] = mapped_column(default="")
    should_notify: Mapped[bool] = mapped_column(default=False)

    @validates("title", "place")
    def validate_line(self, field: str, value: str | None) -> str:
        return validation.validate_required_text(value, field=field)

    @validates("description")
    def validate_description(self, field: str, value: str | None) -> str:
        description = validation.validate_optional_text(
            value, field=field, max_length=MAX_DESCRIPTION_LENGTH
        )
        return description or ""

    @validates("lat", "lng")
    def validate_coordinate(self, field: str, value: float | None) -> float | None:
        # Unlike a parish, a pilgrimage can be abroad.
        limit = 90 if field == "lat" else 180
        validation.validate_range(value, field=field, minimum=-limit, maximum=limit)
        return value
