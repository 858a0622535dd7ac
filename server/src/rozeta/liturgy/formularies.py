"""Builds a dated formulary from the stored reading sets."""

from collections import defaultdict
from collections.abc import Iterable
from itertools import groupby

from sqlalchemy import select
from sqlalchemy.orm import Session, joinedload

from rozeta.core.storage import get_media_url
from rozeta.liturgical_calendar.types import CalendarDay, Rank
from rozeta.liturgy.books import find_book_heading
from rozeta.liturgy.masses import Mass, get_observed_celebration, list_celebration_ids
from rozeta.liturgy.models import Reading, ReadingSet
from rozeta.liturgy.schemas import Formulary, MassPrayers, Passage, Section
from rozeta.liturgy.types import MassType, SectionKind

SUNG_KINDS = (SectionKind.PSALM, SectionKind.SEQUENCE, SectionKind.ACCLAMATION)
KIND_ORDER = {kind: index for index, kind in enumerate(SectionKind)}


class Lectionary:
    """The stored reading sets that some calendar days can use."""

    def __init__(self, session: Session, days: Iterable[CalendarDay]) -> None:
        query = (
            select(ReadingSet)
            .where(ReadingSet.celebration_id.in_(list_celebration_ids(days)))
            .order_by(ReadingSet.sunday_cycle.nulls_last(), ReadingSet.weekday_cycle.nulls_last())
            .options(joinedload(ReadingSet.readings))
        )
        self._sets = defaultdict[tuple[str, MassType], list[ReadingSet]](list)
        for reading_set in session.scalars(query).unique():
            self._sets[reading_set.celebration_id, reading_set.mass_type].append(reading_set)

    def find_sets(self, mass: Mass, day: CalendarDay) -> list[ReadingSet]:
        """Return the sets that apply in the cycles of `day`, the most specific first."""
        return [
            reading_set
            for reading_set in self._sets.get(mass.key, ())
            if reading_set.sunday_cycle in (None, day.sunday_cycle)
            and reading_set.weekday_cycle in (None, day.weekday_cycle)
        ]


def merge_readings(reading_sets: list[ReadingSet]) -> list[Reading]:
    """Take each kind of section from the most specific set that has it."""
    readings: list[Reading] = []
    for reading_set in reading_sets:
        present_kinds = {reading.kind for reading in readings}
        readings += [
            reading for reading in reading_set.readings if reading.kind not in present_kinds
        ]
    return sorted(readings, key=lambda reading: (reading.section_index, KIND_ORDER[reading.kind]))


def create_passage(reading: Reading) -> Passage:
    reference = reading.reference or ""
    default_heading = None if reading.kind in SUNG_KINDS else find_book_heading(reference)
    return Passage(
        reference=reference,
        text=reading.text or "",
        heading=reading.heading or default_heading,
        refrain=reading.refrain,
    )


def build_sections(readings: list[Reading], *, has_single_reading: bool) -> list[Section]:
    """With `has_single_reading`, the second reading becomes an alternative to the first."""
    sections = []
    first_reading = None
    for (_, kind), options in groupby(
        readings, key=lambda reading: (reading.section_index, reading.kind)
    ):
        passages = [create_passage(reading) for reading in options]
        if has_single_reading and first_reading and kind is SectionKind.SECOND_READING:
            first_reading.alternatives += passages
            continue
        sections.append(Section(**dict(passages[0]), kind=kind, alternatives=passages[1:]))
        if kind is SectionKind.FIRST_READING:
            first_reading = sections[-1]
    return sections


def get_formulary_id(day: CalendarDay, mass: Mass) -> str:
    return f"{day.date}.{mass.celebration.id}.{mass.mass_type}"


def build_formulary(
    day: CalendarDay, mass: Mass, reading_sets: list[ReadingSet], prayers: MassPrayers
) -> Formulary:
    readings = merge_readings(reading_sets)
    attributions = dict.fromkeys(reading.attribution for reading in readings if reading.attribution)
    is_weekday_feast = mass.celebration.rank is Rank.FEAST and not day.is_sunday
    # A less specific set's recording has another year's readings.
    audio_file_name = reading_sets[0].audio_file_name if reading_sets else None
    celebration = get_observed_celebration(day, mass)
    return Formulary(
        **dict(prayers),
        id=get_formulary_id(day, mass),
        date=day.date,
        title=mass.title,
        celebration_id=mass.celebration.id,
        celebration_name=celebration.name,
        color=celebration.color,
        mass_type=mass.mass_type,
        sections=build_sections(readings, has_single_reading=is_weekday_feast),
        attribution="; ".join(attributions) or None,
        audio_url=get_media_url(audio_file_name) if audio_file_name else None,
        audio_byte_count=reading_sets[0].audio_byte_count if audio_file_name else 0,
    )
