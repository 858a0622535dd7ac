import datetime

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from rozeta.core.database import Base
from rozeta.core.resources import PublicResource
from rozeta.liturgical_calendar.types import LiturgicalColor, Rank


class FixedCelebration(Base):
    """A yearly celebration of the national calendar or of the diocese."""

    __tablename__ = "fixed_celebrations"
    __table_args__ = (
        # make_date raises for a day that the month lacks; 2000 is a leap year.
        CheckConstraint("make_date(2000, month, day) IS NOT NULL", name="valid_date"),
        CheckConstraint("rank <> 'weekday'", name="valid_rank"),
    )
    public_resource = PublicResource.LITURGY

    id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    month: Mapped[int]
    day: Mapped[int]
    rank: Mapped[Rank]
    color: Mapped[LiturgicalColor]
    precedence: Mapped[int]
    is_obligation: Mapped[bool] = mapped_column(default=False)
    has_proper_readings: Mapped[bool] = mapped_column(default=False)
    valid_from_year: Mapped[int | None]
    is_national: Mapped[bool] = mapped_column(default=False)


class CalendarOverride(Base):
    """A one-year decree. A null `date` omits the celebration; a null `rank` keeps its rank."""

    __tablename__ = "calendar_overrides"
    __table_args__ = (
        UniqueConstraint("celebration_id", "year"),
        CheckConstraint("extract(year FROM date) = year", name="date_in_year"),
        CheckConstraint("rank <> 'weekday'", name="valid_rank"),
    )
    public_resource = PublicResource.LITURGY

    id: Mapped[int] = mapped_column(primary_key=True)
    celebration_id: Mapped[str] = mapped_column(ForeignKey(FixedCelebration.id, ondelete="CASCADE"))
    year: Mapped[int]
    date: Mapped[datetime.date | None]
    rank: Mapped[Rank | None]

    celebration: Mapped[FixedCelebration] = relationship(lazy="raise")
