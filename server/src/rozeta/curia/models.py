"""Tables of the curia package. Each `file_name` names a PDF in the private file store."""

import datetime
import secrets

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship, validates

from rozeta.clergy.models import Clergy
from rozeta.core import validation
from rozeta.core.clock import get_now
from rozeta.core.database import Base
from rozeta.core.errors import InvalidInputError
from rozeta.core.schemas import validate_supported_date
from rozeta.curia.types import FormationKind, ObligationState, RegistrationState

MAX_BODY_LENGTH = 10_000
MAX_CAPACITY = 1000
MAX_AMOUNT_GROSZE = 100_000_000 * 100


class TitledRecord(Base):
    __abstract__ = True

    id: Mapped[int] = mapped_column(primary_key=True, sort_order=-2)
    title: Mapped[str] = mapped_column(sort_order=-1)

    @validates("title")
    def validate_title(self, field: str, value: str) -> str:
        return validation.validate_required_text(value, field=field)


class DescribedRecord(TitledRecord):
    __abstract__ = True

    description: Mapped[str | None]

    @validates("description")
    def validate_description(self, field: str, value: str | None) -> str | None:
        return validation.validate_optional_text(value, field=field, max_length=MAX_BODY_LENGTH)


class Obligation(DescribedRecord):
    __tablename__ = "obligations"

    clergy_id: Mapped[int] = mapped_column(ForeignKey(Clergy.id, ondelete="CASCADE"), index=True)
    due_date: Mapped[datetime.date]
    is_done: Mapped[bool] = mapped_column(default=False)

    clergy: Mapped[Clergy] = relationship(lazy="raise")

    @validates("due_date")
    def validate_due_date(self, field: str, value: datetime.date) -> datetime.date:
        return validate_supported_date(value)

    def get_state(self, today: datetime.date) -> ObligationState:
        if self.is_done:
            return ObligationState.DONE
        return ObligationState.OVERDUE if today > self.due_date else ObligationState.DUE


class Certificate(TitledRecord):
    __tablename__ = "certificates"

    clergy_id: Mapped[int] = mapped_column(ForeignKey(Clergy.id, ondelete="RESTRICT"), index=True)
    issued_at: Mapped[datetime.date]
    file_name: Mapped[str]

    clergy: Mapped[Clergy] = relationship(lazy="raise")


class FormationItem(DescribedRecord):
    """A meeting when it has `starts_at`, and otherwise a material. Either may have a file."""

    __tablename__ = "formation_items"

    starts_at: Mapped[datetime.datetime | None]
    place: Mapped[str | None]
    file_name: Mapped[str | None]
    published_at: Mapped[datetime.datetime] = mapped_column(default=get_now)

    @property
    def kind(self) -> FormationKind:
        return FormationKind.MEETING if self.starts_at else FormationKind.MATERIAL

    @validates("place")
    def validate_place(self, field: str, value: str | None) -> str | None:
        return validation.validate_optional_text(value, field=field)


class Notice(TitledRecord):
    """Priests see it from `posted_at` on."""

    __tablename__ = "notices"

    body: Mapped[str]
    posted_at: Mapped[datetime.datetime] = mapped_column(default=get_now, index=True)

    @validates("body")
    def validate_body(self, field: str, value: str) -> str:
        return validation.validate_required_text(value, field=field, max_length=MAX_BODY_LENGTH)


class Retreat(DescribedRecord):
    """Write it through `retreats.save_retreat`, which also promotes from the waitlist."""

    __tablename__ = "retreats"
    __table_args__ = (CheckConstraint("start_date <= end_date", name="date_order"),)

    start_date: Mapped[datetime.date]
    end_date: Mapped[datetime.date] = mapped_column(index=True)
    place: Mapped[str | None]
    capacity: Mapped[int]

    def is_open(self, today: datetime.date) -> bool:
        return today <= self.start_date

    @validates("start_date", "end_date")
    def validate_date(self, field: str, value: datetime.date) -> datetime.date:
        return validate_supported_date(value)

    @validates("place")
    def validate_place(self, field: str, value: str | None) -> str | None:
        return validation.validate_optional_text(value, field=field)

    @validates("capacity")
    def validate_capacity(self, field: str, value: int) -> int:
        validation.validate_range(value, field=field, minimum=0, maximum=MAX_CAPACITY)
        return value


class RetreatRegistration(Base):
    """Rows are inserted under the retreat's row lock, so `id` gives the waitlist's order."""

    __tablename__ = "retreat_registrations"
    __table_args__ = (
        UniqueConstraint("retreat_id", "clergy_id"),
        CheckConstraint("state IN ('registered', 'waitlist')", name="stored_state"),
    )

    id: Mapped[int] = mapped_column(primary_key=True)
    retreat_id: Mapped[int] = mapped_column(ForeignKey(Retreat.id, ondelete="CASCADE"))
    # CASCADE would free a seat without promoting anyone from the waitlist.
    clergy_id: Mapped[int] = mapped_column(ForeignKey(Clergy.id, ondelete="RESTRICT"), index=True)
    state: Mapped[RegistrationState]
    created_at: Mapped[datetime.datetime] = mapped_column(default=get_now)

    retreat: Mapped[Retreat] = relationship(lazy="raise")
    clergy: Mapped[Clergy] = relationship(lazy="raise")


def validate_amount(amount: int) -> int:
    if abs(amount) > MAX_AMOUNT_GROSZE:
        raise InvalidInputError(
            f"amount of {amount} grosze exceeds the limit of {MAX_AMOUNT_GROSZE}.",
            polish="Kwota nie może przekraczać 100 mln zł.",
            field="amount",
        )
    return amount


def validate_cash_description(description: str) -> str:
    return validation.validate_required_text(description, field="description", max_length=500)


def generate_external_id() -> str:
    """Identify a manually entered cash entry, so that importing its export adds no duplicate."""
    return f"R-{secrets.token_hex(6)}"


class CashEntry(Base):
    """`amount` is in grosze: positive credits the priest, and negative charges him."""

    __tablename__ = "cash_entries"
    __table_args__ = (Index(None, "clergy_id", "date", "id"),)

    id: Mapped[int] = mapped_column(primary_key=True)
    external_id: Mapped[str] = mapped_column(unique=True, default=generate_external_id)
    clergy_id: Mapped[int] = mapped_column(ForeignKey(Clergy.id, ondelete="RESTRICT"))
    date: Mapped[datetime.date]
    description: Mapped[str]
    amount: Mapped[int] = mapped_column(BigInteger)

    clergy: Mapped[Clergy] = relationship(lazy="raise")

    @validates("external_id")
    def validate_external_id(self, field: str, value: str | None) -> str:
        return validation.validate_optional_text(value, field=field) or generate_external_id()

    @validates("date")
    def validate_date(self, field: str, value: datetime.date) -> datetime.date:
        return validate_supported_date(value)

    @validates("description")
    def validate_description(self, field: str, value: str) -> str:
        return validate_cash_description(value)

    @validates("amount")
    def validate_amount(self, field: str, value: int) -> int:
        return validate_amount(value)
