import datetime

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship, validates

from rozeta.clergy.models import Clergy
from rozeta.core.database import Base
from rozeta.core.resources import PublicResource
from rozeta.liturgical_calendar.types import Season, SundayCycle, WeekdayCycle
from rozeta.liturgy.types import MassType, SaintClass, SectionKind
from rozeta.liturgy.validation import (
    MAX_BODY_LENGTH,
    MAX_PARAGRAPH_LENGTH,
    clean_items,
    clean_line,
    clean_text,
)

# In order of priority: a prayer set with a value in an earlier column wins.
PRAYER_SCOPE_FIELDS = ("date", "celebration_id", "saint_class", "season", "mass_type", "weekday")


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
    saint_class: Mapped[SaintClass | None]

    @validates("name")
    def validate_name(self, field: str, value: str) -> str:
        return clean_line(field, value)

    @validates("message", "prayer")
    def validate_paragraph(self, field: str, value: str) -> str:
        return clean_text(field, value, max_length=MAX_PARAGRAPH_LENGTH)


class PrayerSet(Base):
    """A Mass introduction with the Prayers of the Faithful.

    It applies to each Mass that matches all of its non-null scope columns. `weekday` 0 is Sunday.
    """

    __tablename__ = "prayer_sets"
    __table_args__ = (
        UniqueConstraint(
            *PRAYER_SCOPE_FIELDS, name="uq_prayer_sets_scope", postgresql_nulls_not_distinct=True
        ),
        CheckConstraint(
            "num_nonnulls(date, celebration_id, saint_class, season) > 0", name="has_scope"
        ),
        CheckConstraint("weekday BETWEEN 0 AND 6", name="valid_weekday"),
    )
    public_resource = PublicResource.LITURGY

    id: Mapped[int] = mapped_column(primary_key=True)
    date: Mapped[datetime.date | None]
    celebration_id: Mapped[str | None]
    mass_type: Mapped[MassType | None]
    saint_class: Mapped[SaintClass | None]
    season: Mapped[Season | None]
    weekday: Mapped[int | None]
    mass_intro: Mapped[str]
    invitation: Mapped[str | None]
    petitions: Mapped[list[str]]
    conclusion: Mapped[str | None]

    @validates("mass_intro")
    def validate_mass_intro(self, field: str, value: str) -> str:
        return clean_text(field, value, max_length=MAX_PARAGRAPH_LENGTH)

    @validates("petitions")
    def validate_petitions(self, field: str, value: list[str]) -> list[str]:
        return clean_items(field, value)


class LectioPromptSet(Base):
    """One prompt per step of Lectio Divina. The sets of one season alternate day by day."""

    __tablename__ = "lectio_prompt_sets"
    public_resource = PublicResource.LITURGY

    id: Mapped[int] = mapped_column(primary_key=True)
    season: Mapped[Season]
    reading: Mapped[str]
    meditation: Mapped[list[str]]
    prayer: Mapped[str]
    silence: Mapped[str]
    resolution: Mapped[str]

    @validates("reading", "prayer", "silence", "resolution")
    def validate_prompt(self, field: str, value: str) -> str:
        return clean_text(field, value, max_length=MAX_PARAGRAPH_LENGTH)

    @validates("meditation")
    def validate_meditation(self, field: str, value: list[str]) -> list[str]:
        return clean_items(field, value)


class Reflection(Base):
    """`body` is plain text, with a blank line between paragraphs."""

    __tablename__ = "reflections"
    public_resource = PublicResource.LITURGY

    id: Mapped[int] = mapped_column(primary_key=True)
    date: Mapped[datetime.date] = mapped_column(index=True)
    author_clergy_id: Mapped[int] = mapped_column(
        ForeignKey(Clergy.id, ondelete="RESTRICT"), index=True
    )
    title: Mapped[str]
    body: Mapped[str]

    author: Mapped[Clergy] = relationship(lazy="raise")

    @validates("title")
    def validate_title(self, field: str, value: str) -> str:
        return clean_line(field, value)

    @validates("body")
    def validate_body(self, field: str, value: str) -> str:
        return clean_text(field, value, max_length=MAX_BODY_LENGTH)


class AdorationEntry(Base):
    __tablename__ = "adoration_entries"
    __table_args__ = (UniqueConstraint("date", "description"),)
    public_resource = PublicResource.LITURGY

    id: Mapped[int] = mapped_column(primary_key=True)
    date: Mapped[datetime.date]
    description: Mapped[str]

    @validates("description")
    def validate_description(self, field: str, value: str) -> str:
        return clean_line(field, value)
