"""Rules for the diocese's own celebrations and for one-year decrees."""

import secrets
from calendar import monthrange

from sqlalchemy import select
from sqlalchemy.orm import Session

from rozeta.core.clock import MAX_DATE, MIN_DATE
from rozeta.core.errors import ConflictError, InvalidInputError
from rozeta.core.text import fold_text
from rozeta.liturgical_calendar.models import CalendarOverride, FixedCelebration
from rozeta.liturgical_calendar.national import read_national_calendar
from rozeta.liturgical_calendar.types import PROPER_PRECEDENCES

LEAP_YEAR = 2000
MAX_NAME_LENGTH = 200


def validate_name(session: Session, celebration: FixedCelebration) -> None:
    """The readings import finds a celebration by its name, so names are unique."""
    query = select(FixedCelebration.name).where(FixedCelebration.id != celebration.id)
    with session.no_autoflush:
        other_names = set(map(fold_text, session.scalars(query)))
    if fold_text(celebration.name) in other_names or len(celebration.name) > MAX_NAME_LENGTH:
        raise InvalidInputError(
            f"name must be unique and have at most {MAX_NAME_LENGTH} characters.",
            polish=f"Podaj nazwę, której nie ma inny obchód (do {MAX_NAME_LENGTH} znaków).",
            field="name",
        )


def get_precedence(celebration: FixedCelebration) -> int:
    national_entry = read_national_calendar().get(celebration.id, {})
    if national_entry.get("rank") == celebration.rank:
        return int(str(national_entry["precedence"]))
    return PROPER_PRECEDENCES[celebration.rank]


def save_celebration(session: Session, *, celebration: FixedCelebration) -> None:
    celebration.id = celebration.id or f"diocesan_{secrets.token_hex(4)}"
    if not 1 <= celebration.day <= monthrange(LEAP_YEAR, celebration.month)[1]:
        raise InvalidInputError(
            f"month={celebration.month} has no day={celebration.day}.",
            polish="Ten miesiąc nie ma takiego dnia.",
            field="day",
        )
    validate_name(session, celebration)
    celebration.precedence = get_precedence(celebration)
    session.add(celebration)


def validate_celebration_deletion(*, celebration: FixedCelebration) -> None:
    if celebration.is_national:
        raise ConflictError(
            f"Celebration {celebration.id!r} is national, so the next migration would restore it.",
            polish="Obchodu z kalendarza ogólnopolskiego nie można usunąć. "
            "Możesz go pominąć w wybranym roku w zakładce „Przeniesienia”.",
        )


def save_calendar_override(session: Session, *, override: CalendarOverride) -> None:
    if not MIN_DATE.year <= override.year <= MAX_DATE.year:
        raise InvalidInputError(
            f"year={override.year} is outside {MIN_DATE.year} to {MAX_DATE.year}.",
            polish=f"Podaj rok od {MIN_DATE.year} do {MAX_DATE.year}.",
            field="year",
        )
    if override.date and override.date.year != override.year:
        raise InvalidInputError(
            f"date={override.date} is not in year={override.year}.",
            polish="Nowa data musi przypadać w podanym roku.",
            field="date",
        )
    session.add(override)
