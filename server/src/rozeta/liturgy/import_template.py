"""The readings template: an empty row for each section of each celebration and cycle."""

from collections.abc import Iterator
from itertools import product

from sqlalchemy import select
from sqlalchemy.orm import Session

from rozeta.liturgical_calendar.models import FixedCelebration
from rozeta.liturgical_calendar.types import Precedence, SundayCycle, WeekdayCycle
from rozeta.liturgy.catalogue import get_celebration_names
from rozeta.liturgy.masses import EASTER_VIGIL_ID
from rozeta.liturgy.types import MASS_TYPE_LABELS, SECTION_KIND_LABELS, MassType
from rozeta.liturgy.types import SectionKind as Kind

WEEKDAY_SECTIONS = (Kind.FIRST_READING, Kind.PSALM, Kind.ACCLAMATION, Kind.GOSPEL)
SUNDAY_SECTIONS = (*WEEKDAY_SECTIONS[:2], Kind.SECOND_READING, *WEEKDAY_SECTIONS[2:])
EASTER_VIGIL_READINGS = (
    Kind.FIRST_READING, Kind.SECOND_READING, Kind.THIRD_READING, Kind.FOURTH_READING,
    Kind.FIFTH_READING, Kind.SIXTH_READING, Kind.SEVENTH_READING, Kind.EPISTLE,
)  # fmt: skip
SPECIAL_SECTIONS = {
    "ash_wednesday": SUNDAY_SECTIONS,
    "palm_sunday": (Kind.PROCESSION_GOSPEL, *SUNDAY_SECTIONS),
    EASTER_VIGIL_ID: (
        *(kind for reading in EASTER_VIGIL_READINGS for kind in (reading, Kind.PSALM)),
        Kind.GOSPEL,
    ),
}
VIGIL_AND_DAY = (MassType.VIGIL, MassType.DAY)
SPECIAL_MASS_TYPES = {
    "nativity_of_the_lord": (MassType.VIGIL, MassType.NIGHT, MassType.DAWN, MassType.DAY),
    "holy_thursday": (MassType.CHRISM, MassType.EVENING),
    EASTER_VIGIL_ID: (MassType.NIGHT,),
    "easter_sunday": (MassType.DAY, MassType.EVENING),
    "pentecost": VIGIL_AND_DAY,
    "nativity_of_john_the_baptist": VIGIL_AND_DAY,
    "peter_and_paul_apostles": VIGIL_AND_DAY,
    "assumption_of_the_blessed_virgin_mary": VIGIL_AND_DAY,
    "commemoration_of_all_the_faithful_departed": (
        MassType.FORMULARY_1,
        MassType.FORMULARY_2,
        MassType.FORMULARY_3,
    ),
}
SUNDAY_CYCLE_FEAST_IDS = frozenset({
    "nativity_of_the_lord", "holy_family", "mary_mother_of_god", "epiphany_of_the_lord",
    "baptism_lord", "holy_thursday", "good_friday", EASTER_VIGIL_ID, "ascension", "pentecost",
    "jesus_christ_eternal_high_priest", "trinity", "corpus_christi", "sacred_heart",
    "transfiguration_of_the_lord", "christ_king",
})  # fmt: skip
# In one year of three, these weekdays would repeat a reading of the previous Sunday.
SUNDAY_CYCLE_WEEKDAY_IDS = frozenset({
    "advent_1_monday", "lent_5_monday", "easter_4_monday",
    "ordinary_18_monday", "ordinary_18_tuesday",
})  # fmt: skip


def has_sunday_sections(celebration_id: str) -> bool:
    return celebration_id.endswith("_sunday") or celebration_id in SUNDAY_CYCLE_FEAST_IDS


def has_sunday_cycle(celebration_id: str) -> bool:
    return has_sunday_sections(celebration_id) or celebration_id in SUNDAY_CYCLE_WEEKDAY_IDS


def has_weekday_cycle(celebration_id: str) -> bool:
    return celebration_id.startswith("ordinary_") and not has_sunday_sections(celebration_id)


def iterate_celebration_rows(
    celebration_id: str, *, is_solemn: bool
) -> Iterator[dict[str, object]]:
    has_second_reading = is_solemn or has_sunday_sections(celebration_id)
    default_sections = SUNDAY_SECTIONS if has_second_reading else WEEKDAY_SECTIONS
    for sunday_cycle, weekday_cycle, mass_type, (section_index, kind) in product(
        SundayCycle if has_sunday_cycle(celebration_id) else [None],
        WeekdayCycle if has_weekday_cycle(celebration_id) else [None],
        SPECIAL_MASS_TYPES.get(celebration_id, [MassType.DAY]),
        enumerate(SPECIAL_SECTIONS.get(celebration_id, default_sections), start=1),
    ):
        yield {
            "sunday_cycle": sunday_cycle,
            "weekday_cycle": weekday_cycle,
            "mass_type": MASS_TYPE_LABELS[mass_type],
            "section_index": section_index,
            "option_index": 1,
            "kind": SECTION_KIND_LABELS[kind],
        }


def iterate_template_rows(session: Session) -> Iterator[dict[str, object]]:
    is_solemn = FixedCelebration.precedence <= Precedence.FEAST_OF_THE_LORD
    solemn_ids = set(session.scalars(select(FixedCelebration.id).where(is_solemn)))
    for celebration_id, name in get_celebration_names(session).items():
        for row in iterate_celebration_rows(celebration_id, is_solemn=celebration_id in solemn_ids):
            yield {"celebration": name, **row}
