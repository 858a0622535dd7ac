"""Loads the national calendar and its published one-year decrees into the database."""

import tomllib
from datetime import date
from functools import cache
from importlib.resources import files

from sqlalchemy import insert, select
from sqlalchemy.orm import Session

from rozeta.liturgical_calendar.models import CalendarOverride, FixedCelebration
from rozeta.liturgical_calendar.types import Rank

NATIONAL_DECREES = (
    ("immaculate_conception_of_the_blessed_virgin_mary", date(2019, 12, 8), None),
    ("our_lady_queen_of_poland", date(2020, 5, 2), None),
    ("immaculate_conception_of_the_blessed_virgin_mary", date(2024, 12, 8), None),
    ("our_lady_queen_of_poland", date(2026, 5, 2), None),
    ("athanasius_of_alexandria_bishop", date(2026, 5, 4), Rank.OPTIONAL),
    ("florian_of_lorch_martyr", date(2026, 5, 4), Rank.OPTIONAL),
)


@cache
def read_national_calendar() -> dict[str, dict[str, object]]:
    path = files("rozeta.liturgical_calendar") / "data" / "national_calendar.toml"
    return tomllib.loads(path.read_text(encoding="utf-8"))


def load_national_calendar(session: Session) -> None:
    """Insert the missing celebrations with their decrees. Existing rows keep the curia's edits."""
    stored_ids = set(session.scalars(select(FixedCelebration.id)))
    missing_rows = [
        {**values, "id": celebration_id, "is_national": True}
        for celebration_id, values in read_national_calendar().items()
        if celebration_id not in stored_ids
    ]
    if missing_rows:
        session.execute(insert(FixedCelebration), missing_rows)
    session.add_all(
        CalendarOverride(celebration_id=celebration_id, year=day.year, date=day, rank=rank)
        for celebration_id, day, rank in NATIONAL_DECREES
        if celebration_id not in stored_ids
    )
