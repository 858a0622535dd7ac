"""Every celebration that can have readings, with a unique Polish name."""

from functools import cache

from sqlalchemy import select
from sqlalchemy.orm import Session

from rozeta.core.clock import MAX_DATE, MIN_DATE
from rozeta.core.text import format_day_month
from rozeta.liturgical_calendar import movable
from rozeta.liturgical_calendar.models import FixedCelebration
from rozeta.liturgical_calendar.temporal import compute_temporal_days
from rozeta.liturgy.masses import EASTER_VIGIL_ID

# A solemnity or a feast replaces these weekdays every year.
UNUSED_IDS = frozenset(
    ["holy_saturday", "christmas_jan_1", "christmas_jan_6"]
    + [f"christmas_dec_{day}" for day in range(25, 29)]
)
# The Ascension replaces the seventh Sunday of Easter in Poland, but lectionaries print both.
LECTIONARY_ONLY_NAMES = {
    EASTER_VIGIL_ID: "Wigilia Paschalna",
    "easter_7_sunday": "VII Niedziela Wielkanocna",
}


@cache
def get_computed_names() -> dict[str, str]:
    names = {}
    for year in range(MIN_DATE.year, MAX_DATE.year + 1):
        for day, celebration in compute_temporal_days(year).items():
            is_dated = "_dec_" in celebration.id or "_jan_" in celebration.id
            if celebration.id not in UNUSED_IDS:
                names[celebration.id] = (
                    f"Dzień powszedni {format_day_month(day)}" if is_dated else celebration.name
                )
    for entry in movable.schedule_movable_celebrations(MIN_DATE.year):
        names[entry.celebration.id] = entry.celebration.name
    names[movable.CHURCH_DEDICATION.id] = movable.CHURCH_DEDICATION.name
    return names | LECTIONARY_ONLY_NAMES


def get_celebration_names(session: Session) -> dict[str, str]:
    """Return names by celebration id: the Proper of Time, then fixed dates in calendar order."""
    query = select(FixedCelebration).order_by(
        FixedCelebration.month, FixedCelebration.day, FixedCelebration.name
    )
    return get_computed_names() | {record.id: record.name for record in session.scalars(query)}
