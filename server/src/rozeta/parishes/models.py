"""Tables of the parishes package. A time of day is a Warsaw wall-clock "HH:MM", up to "24:00"."""

import datetime

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship, validates

from rozeta.core import validation
from rozeta.core.clock import get_now
from rozeta.core.database import Base
from rozeta.core.resources import PublicResource
from rozeta.parishes.types import ParishType, Period, ScheduleColumn, ServiceKind

MAX_INTENTION_LENGTH = 1000
MAX_ANNOUNCEMENT_LENGTH = 20_000


class Parish(Base):
    __tablename__ = "parishes"
    __table_args__ = (
        CheckConstraint(
            "(stream_live_override IS NULL) = (stream_override_expires_at IS NULL)",
            name="stream_override_expires",
        ),
    )
    public_resource = PublicResource.PARISHES

    id: Mapped[int] = mapped_column(primary_key=True)
    external_id: Mapped[str | None] = mapped_column(unique=True)
    name: Mapped[str]
    type: Mapped[ParishType] = mapped_column(default=ParishType.PARISH)
    patron: Mapped[str]
    town: Mapped[str]
    deanery: Mapped[str | None]
    address: Mapped[str]
    latitude: Mapped[float]
    longitude: Mapped[float]
    phone: Mapped[str | None]
    sick_call_phone: Mapped[str | None]
    email: Mapped[str | None]
    website: Mapped[str | None]
    office_hours: Mapped[str | None]
    photo_file_names: Mapped[list[str]] = mapped_column(default=list)
    stream_url: Mapped[str | None]
    stream_live_override: Mapped[bool | None]
    stream_override_expires_at: Mapped[datetime.datetime | None]
    updated_at: Mapped[datetime.datetime] = mapped_column(default=get_now, onupdate=get_now)

    churches: Mapped[list["Church"]] = relationship(
        back_populates="parish",
        order_by="Church.id",
        cascade="all, delete-orphan",
        passive_deletes=True,
        lazy="raise",
    )
    mass_times: Mapped[list["MassTime"]] = relationship(
        back_populates="parish",
        order_by="(MassTime.weekday, MassTime.time)",
        cascade="all, delete-orphan",
        passive_deletes=True,
        lazy="raise",
    )
    schedule_cells: Mapped[list["ScheduleCell"]] = relationship(
        back_populates="parish", cascade="all, delete-orphan", passive_deletes=True, lazy="raise"
    )

    @validates("name", "patron", "town", "address")
    def validate_required_text(self, field: str, value: str) -> str:
        return validation.validate_required_text(value, field=field)

    @validates("external_id", "deanery")
    def validate_optional_text(self, field: str, value: str | None) -> str | None:
        return validation.validate_optional_text(value, field=field)

    @validates("office_hours")
    def validate_office_hours(self, field: str, value: str | None) -> str | None:
        return validation.validate_optional_text(value, field=field, max_length=1000)

    @validates("latitude", "longitude")
    def validate_coordinate(self, field: str, value: float) -> float:
        validation.validate_coordinate(value, field=field)
        return value

    @validates("phone", "sick_call_phone")
    def validate_phone(self, field: str, value: str | None) -> str | None:
        return validation.validate_phone(value, field=field)

    @validates("email")
    def validate_email(self, field: str, value: str | None) -> str | None:
        return validation.validate_email(value, field=field)

    @validates("website", "stream_url")
    def validate_web_address(self, field: str, value: str | None) -> str | None:
        return validation.normalize_web_address(value, field=field)


class Church(Base):
    """A filial church or chapel. Without coordinates, it takes those of its parish."""

    __tablename__ = "churches"
    __table_args__ = (UniqueConstraint("parish_id", "name"),)
    public_resource = PublicResource.PARISHES

    id: Mapped[int] = mapped_column(primary_key=True)
    parish_id: Mapped[int] = mapped_column(ForeignKey(Parish.id, ondelete="CASCADE"))
    name: Mapped[str]
    latitude: Mapped[float | None]
    longitude: Mapped[float | None]

    parish: Mapped[Parish] = relationship(back_populates="churches", lazy="raise")

    @validates("name")
    def validate_name(self, field: str, value: str) -> str:
        return validation.validate_required_text(value, field=field)

    @validates("latitude", "longitude")
    def validate_coordinate(self, field: str, value: float | None) -> float | None:
        validation.validate_coordinate(value, field=field)
        return value


class ServiceTime(Base):
    """The columns of a recurring and of a dated time. A null church is the parish church."""

    __abstract__ = True
    public_resource = PublicResource.PARISHES

    id: Mapped[int] = mapped_column(primary_key=True)
    # SET NULL would move the Masses of a deleted chapel to the parish church.
    church_id: Mapped[int | None] = mapped_column(
        ForeignKey("churches.id", ondelete="CASCADE"), index=True
    )
    kind: Mapped[ServiceKind] = mapped_column(default=ServiceKind.MASS)
    time: Mapped[str]
    end_time: Mapped[str | None]
    note: Mapped[str | None]
    is_streamed: Mapped[bool] = mapped_column(default=False)

    @validates("time")
    def validate_time(self, field: str, value: str) -> str:
        return validation.normalize_time(value, field=field)

    @validates("end_time")
    def validate_end_time(self, field: str, value: str | None) -> str | None:
        return validation.normalize_time(value, field=field) if value else None

    @validates("note")
    def validate_note(self, field: str, value: str | None) -> str | None:
        return validation.validate_optional_text(value, field=field)


class MassTime(ServiceTime):
    """A weekly time. `weekday` 0 is Sunday, and `week_of_month` is 1 to 5, or -1 for the last."""

    __tablename__ = "mass_times"

    parish_id: Mapped[int] = mapped_column(ForeignKey(Parish.id, ondelete="CASCADE"), index=True)
    weekday: Mapped[int]
    week_of_month: Mapped[int | None]
    season_from: Mapped[datetime.date | None]
    season_to: Mapped[datetime.date | None]
    # The years of the window are then ignored, and it may wrap the year end.
    repeats_yearly: Mapped[bool] = mapped_column(default=False)
    period: Mapped[Period | None]
    excluded_period: Mapped[Period | None]
    # The import column that created the row; null for an editor's row.
    source_column: Mapped[ScheduleColumn | None]

    parish: Mapped[Parish] = relationship(back_populates="mass_times", lazy="raise")
    church: Mapped[Church | None] = relationship(lazy="raise")


class ScheduleCell(Base):
    """An imported schedule cell, verbatim. One that is not parsed is shown on the parish's page."""

    __tablename__ = "schedule_cells"
    __table_args__ = (UniqueConstraint("parish_id", "column"),)
    public_resource = PublicResource.PARISHES

    id: Mapped[int] = mapped_column(primary_key=True)
    parish_id: Mapped[int] = mapped_column(ForeignKey(Parish.id, ondelete="CASCADE"))
    column: Mapped[ScheduleColumn]
    text: Mapped[str]
    is_parsed: Mapped[bool]
    # A hash of the Mass times that the import created; a later mismatch means a manual edit.
    times_digest: Mapped[str]

    parish: Mapped[Parish] = relationship(back_populates="schedule_cells", lazy="raise")


class DayOverride(Base):
    """Replaces the recurring times of one parish on one date. Without times, there is no Mass."""

    __tablename__ = "day_overrides"
    __table_args__ = (UniqueConstraint("parish_id", "date"),)
    public_resource = PublicResource.PARISHES

    id: Mapped[int] = mapped_column(primary_key=True)
    parish_id: Mapped[int] = mapped_column(ForeignKey(Parish.id, ondelete="CASCADE"))
    date: Mapped[datetime.date] = mapped_column(index=True)

    parish: Mapped[Parish] = relationship(lazy="raise")
    times: Mapped[list["OverrideTime"]] = relationship(
        order_by="(OverrideTime.time, OverrideTime.id)",
        cascade="all, delete-orphan",
        passive_deletes=True,
        lazy="raise",
    )


class OverrideTime(ServiceTime):
    __tablename__ = "override_times"

    override_id: Mapped[int] = mapped_column(
        ForeignKey(DayOverride.id, ondelete="CASCADE"), index=True
    )

    church: Mapped[Church | None] = relationship(lazy="raise")


class Intention(Base):
    __tablename__ = "intentions"
    __table_args__ = (Index(None, "parish_id", "date"),)
    public_resource = PublicResource.INTENTIONS

    id: Mapped[int] = mapped_column(primary_key=True)
    parish_id: Mapped[int] = mapped_column(ForeignKey(Parish.id, ondelete="CASCADE"))
    date: Mapped[datetime.date]
    time: Mapped[str]
    text: Mapped[str]

    parish: Mapped[Parish] = relationship(lazy="raise")

    @validates("time")
    def validate_time(self, field: str, value: str) -> str:
        return validation.normalize_time(value, field=field)

    @validates("text")
    def validate_text(self, field: str, value: str) -> str:
        return validation.validate_required_text(
            value, field=field, max_length=MAX_INTENTION_LENGTH
        )


class Announcement(Base):
    """The plain-text announcements of the week that starts on the Sunday `week_of`."""

    __tablename__ = "announcements"
    __table_args__ = (UniqueConstraint("parish_id", "week_of"),)
    public_resource = PublicResource.ANNOUNCEMENTS

    id: Mapped[int] = mapped_column(primary_key=True)
    parish_id: Mapped[int] = mapped_column(ForeignKey(Parish.id, ondelete="CASCADE"))
    week_of: Mapped[datetime.date]
    body: Mapped[str]

    parish: Mapped[Parish] = relationship(lazy="raise")

    @validates("body")
    def validate_body(self, field: str, value: str) -> str:
        return validation.validate_required_text(
            "\n".join(value.splitlines()), field=field, max_length=MAX_ANNOUNCEMENT_LENGTH
        )
