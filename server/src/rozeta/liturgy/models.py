import datetime

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from rozeta.core.database import Base
from rozeta.core.resources import PublicResource
from rozeta.liturgical_calendar.types import SundayCycle, WeekdayCycle
from rozeta.liturgy.types import MassType, SectionKind


class ReadingSet(Base):
    """The readings of one Mass of one celebration. A null cycle means every year."""

    __tablename__ = "reading_sets"
    __table_args__ = (
        UniqueConstraint(
            "celebration_id",
            "mass_type",
            "sunday_cycle",
            "weekday_cycle",
            name="uq_reading_sets_natural_key",
            postgresql_nulls_not_distinct=True,
        ),
    )
    public_resource = PublicResource.LITURGY

    id: Mapped[int] = mapped_column(primary_key=True)
    celebration_id: Mapped[str]
    mass_type: Mapped[MassType]
    sunday_cycle: Mapped[SundayCycle | None]
    weekday_cycle: Mapped[WeekdayCycle | None]
    audio_file_name: Mapped[str | None]
    audio_byte_count: Mapped[int] = mapped_column(default=0)

    readings: Mapped[list["Reading"]] = relationship(
        back_populates="reading_set",
        order_by="(Reading.section_index, Reading.option_index)",
        cascade="all, delete-orphan",
        passive_deletes=True,
        lazy="raise",
    )


class Reading(Base):
    """Readings with one `section_index` are alternatives, ordered by `option_index`."""

    __tablename__ = "readings"
    __table_args__ = (UniqueConstraint("reading_set_id", "section_index", "option_index"),)
    public_resource = PublicResource.LITURGY

    id: Mapped[int] = mapped_column(primary_key=True)
    reading_set_id: Mapped[int] = mapped_column(ForeignKey(ReadingSet.id, ondelete="CASCADE"))
    section_index: Mapped[int]
    option_index: Mapped[int] = mapped_column(default=1)
    kind: Mapped[SectionKind]
    reference: Mapped[str | None]
    text: Mapped[str | None]
    heading: Mapped[str | None]
    refrain: Mapped[str | None]
    attribution: Mapped[str | None]

    reading_set: Mapped[ReadingSet] = relationship(back_populates="readings", lazy="raise")


class PrimaryMass(Base):
    """An editor's choice of the primary formulary for one date."""

    __tablename__ = "primary_masses"
    public_resource = PublicResource.LITURGY

    date: Mapped[datetime.date] = mapped_column(primary_key=True)
    celebration_id: Mapped[str]
    mass_type: Mapped[MassType]


class SaintText(Base):
    """`name` and `title` are in the nominative, unlike the celebration's name."""

    __tablename__ = "saint_texts"
    public_resource = PublicResource.LITURGY

    celebration_id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    title: Mapped[str | None]
    message: Mapped[str]
    prayer: Mapped[str]
