"""Decides which Masses a day offers, and which of them is primary."""

from collections.abc import Callable, Iterable
from dataclasses import dataclass, replace

from rozeta.liturgical_calendar.types import ALL_SOULS_ID, CalendarDay, Celebration, Rank
from rozeta.liturgy.types import MASS_TYPE_LABELS, MassType

EASTER_VIGIL_ID = "easter_vigil"
EVE_MASS_TYPES = (MassType.VIGIL, MassType.NIGHT)
PRIMARY_MASS_TYPES = {
    "holy_thursday": MassType.EVENING,
    EASTER_VIGIL_ID: MassType.NIGHT,
    ALL_SOULS_ID: MassType.FORMULARY_1,
}
TRIDUUM_TITLES = {
    ("holy_thursday", MassType.EVENING): "Msza Wieczerzy Pańskiej",
    ("good_friday", MassType.DAY): "Liturgia Męki Pańskiej",
    (EASTER_VIGIL_ID, MassType.NIGHT): "Wigilia Paschalna",
}


@dataclass(frozen=True)
class Mass:
    celebration: Celebration
    mass_type: MassType
    title: str
    # The Mass belongs to the next day, and is celebrated on the evening before it.
    is_anticipated: bool = False

    @property
    def key(self) -> tuple[str, MassType]:
        return self.celebration.id, self.mass_type


def get_observed_celebration(day: CalendarDay, mass: Mass) -> Celebration:
    """An obligatory memorial keeps its name, colour and prayers with the weekday's readings."""
    return day.celebration if mass.celebration == day.temporal else mass.celebration


def list_celebration_ids(days: Iterable[CalendarDay]) -> set[str]:
    return {
        EASTER_VIGIL_ID if celebration.id == "holy_saturday" else celebration.id
        for day in days
        for celebration in (day.celebration, day.temporal, *day.optional_celebrations)
    }


def list_celebration_masses(celebration: Celebration, day_title: str) -> list[Mass]:
    primary_type = PRIMARY_MASS_TYPES.get(celebration.id, MassType.DAY)
    titles = MASS_TYPE_LABELS | {MassType.DAY: day_title}
    return [
        Mass(
            celebration,
            mass_type,
            TRIDUUM_TITLES.get((celebration.id, mass_type), titles[mass_type]),
        )
        for mass_type in sorted(MassType, key=lambda candidate: candidate is not primary_type)
    ]


def list_memorial_masses(memorial: Celebration) -> list[Mass]:
    return list_celebration_masses(
        memorial,
        memorial.name.split(",")[0]
        if memorial.name.startswith(("Św. ", "Bł. "))
        else memorial.name,
    )


def list_principal_masses(day: CalendarDay) -> list[Mass]:
    celebration = day.celebration
    if celebration.id == "holy_saturday":
        celebration = replace(
            celebration, id=EASTER_VIGIL_ID, name="Wigilia Paschalna w Wielką Noc"
        )
    if celebration.rank is not Rank.MEMORIAL:
        is_solemnity = day.rank_label == "Uroczystość"
        return list_celebration_masses(celebration, "Msza w dzień" if is_solemnity else "Z dnia")
    weekday_masses = list_celebration_masses(day.temporal, "Z dnia")
    if celebration.has_proper_readings:
        return list_memorial_masses(celebration) + weekday_masses
    return weekday_masses + list_memorial_masses(celebration)


def list_masses(
    day: CalendarDay, next_day: CalendarDay, has_readings: Callable[[Mass], bool]
) -> list[Mass]:
    """Return the default primary Mass, followed by every other Mass that has readings.

    The primary Mass is listed even without readings, so that another never takes its place.
    """
    primary_mass, *other_masses = list_principal_masses(day)
    for memorial in day.optional_celebrations:
        other_masses += list_memorial_masses(memorial)
    if day.celebration.id != "holy_saturday":
        other_masses += [
            Mass(next_day.celebration, mass_type, MASS_TYPE_LABELS[mass_type], is_anticipated=True)
            for mass_type in EVE_MASS_TYPES
        ]
    return [primary_mass, *filter(has_readings, other_masses)]
