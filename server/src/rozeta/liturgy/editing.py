"""Rules for an editor's changes to readings and to a day's primary formulary."""

from collections.abc import Sequence
from datetime import date, timedelta

from sqlalchemy import delete
from sqlalchemy.orm import Session

from rozeta.core.errors import InvalidInputError
from rozeta.liturgical_calendar.editing import validate_celebration_deletion
from rozeta.liturgical_calendar.models import FixedCelebration
from rozeta.liturgical_calendar.service import get_calendar_days
from rozeta.liturgy.formularies import Lectionary
from rozeta.liturgy.masses import Mass, list_masses
from rozeta.liturgy.models import PrayerSet, PrimaryMass, Reading, ReadingSet, SaintText

# These refer to a celebration without a foreign key, because most celebrations are computed.
CELEBRATION_CONTENT_MODELS: tuple[type[ReadingSet | SaintText | PrayerSet | PrimaryMass], ...] = (
    ReadingSet,
    SaintText,
    PrayerSet,
    PrimaryMass,
)


def validate_readings(readings: Sequence[Reading]) -> None:
    if not readings:
        raise InvalidInputError(
            "readings has no item with a reference or text.",
            polish="Wpisz sigla albo tekst co najmniej jednego czytania.",
            field="readings",
        )
    positions = [(reading.section_index, reading.option_index) for reading in readings]
    for section_index, option_index in positions:
        if positions.count((section_index, option_index)) > 1:
            raise InvalidInputError(
                f"section_index={section_index} with option_index={option_index} occurs twice.",
                polish=f"Część {section_index} ma dwa razy wariant {option_index}. Zmień numer.",
                field="readings",
            )


def save_reading_set(
    session: Session, *, reading_set: ReadingSet, readings: Sequence[Reading]
) -> None:
    """Store `reading_set` with those of `readings` that have any text, in place of its own."""
    readings = [item for item in readings if item.reference or item.text or item.refrain]
    validate_readings(readings)
    # A flush inserts before it deletes, which would violate the unique position.
    reading_set.readings = []
    session.add(reading_set)
    session.flush()
    reading_set.readings = readings


def list_day_masses(session: Session, *, day: date) -> dict[Mass, list[ReadingSet]]:
    """Return the Masses of `day` in the order of its formularies, each with its reading sets."""
    days = get_calendar_days(session, [day, day + timedelta(days=1)])
    lectionary = Lectionary(session, days)
    masses = list_masses(days[0], days[1], lambda mass: bool(lectionary.find_sets(mass, days[0])))
    return {mass: lectionary.find_sets(mass, days[0]) for mass in masses}


def set_primary_mass(session: Session, *, day: date, celebration_id: str, mass_type: str) -> Mass:
    for mass in list_day_masses(session, day=day):
        if mass.key == (celebration_id, mass_type) and not mass.is_anticipated:
            session.merge(PrimaryMass(date=day, celebration_id=celebration_id, mass_type=mass_type))
            return mass
    raise InvalidInputError(
        f"{day} has no Mass of its own with celebration_id={celebration_id!r} "
        f"and mass_type={mass_type!r}.",
        polish="Tego formularza nie można wybrać jako głównego w tym dniu.",
    )


def delete_celebration(session: Session, *, celebration: FixedCelebration) -> None:
    validate_celebration_deletion(celebration=celebration)
    session.delete(celebration)
    for model in CELEBRATION_CONTENT_MODELS:
        session.execute(delete(model).filter_by(celebration_id=celebration.id))
