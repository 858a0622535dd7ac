"""Announces the days on which a parish's Mass times differ from the usual ones.

Square brackets mark what the pastor must check or fill in, and the app points them out.
"""

from collections.abc import Iterator, Sequence
from datetime import date, timedelta
from itertools import groupby

from sqlalchemy import select
from sqlalchemy.orm import Session

from rozeta.core.text import format_day_month
from rozeta.curia.announcements.grammar import format_day, format_list, format_time, join_words
from rozeta.liturgical_calendar.types import CalendarDay
from rozeta.parishes.models import DayOverride
from rozeta.parishes.occurrences import resolve_mass_occurrences
from rozeta.parishes.recurrence import is_feast
from rozeta.parishes.schemas import MassOccurrence, MassSchedule
from rozeta.parishes.types import (
    CELEBRATION_KINDS,
    SERVICE_KIND_LABELS,
    ParishDayStatus,
    ServiceKind,
)

# With one week, the return to usual hours after a feast would also count as a change.
BASELINE_OFFSETS = (timedelta(weeks=1), timedelta(weeks=2))
HOURS_PLACEHOLDER = "[uzupełnij godziny]"


def list_masses(schedule: MassSchedule, day: date) -> list[MassOccurrence]:
    return [item for item in schedule.items if item.date == day and item.kind in CELEBRATION_KINDS]


def list_times(schedule: MassSchedule, day: date) -> list[tuple[str, str | None]]:
    return [(mass.time, mass.church_name) for mass in list_masses(schedule, day)]


def has_unusual_hours(schedule: MassSchedule, day: CalendarDay) -> bool:
    baselines = [list_times(schedule, day.date - offset) for offset in BASELINE_OFFSETS]
    return is_feast(day) or list_times(schedule, day.date) not in baselines


def format_mass(mass: MassOccurrence) -> str:
    kind_label = None if mass.kind is ServiceKind.MASS else SERVICE_KIND_LABELS[mass.kind]
    details = ", ".join(filter(None, (mass.church_name, mass.note or kind_label)))
    return f"{format_time(mass.time)} ({details})" if details else format_time(mass.time)


def format_hours(schedule: MassSchedule, day: date) -> str:
    masses = list_masses(schedule, day)
    if not masses:
        # A day without times may be a gap in the stored schedule, not a cancellation.
        is_cancelled = any(
            item.date == day and item.status is ParishDayStatus.CANCELLED
            for item in schedule.parish_days
        )
        return "nie będzie Mszy Świętej" if is_cancelled else HOURS_PLACEHOLDER
    hours = f"o godz. {join_words([format_mass(mass) for mass in masses])}"
    return hours if all(mass.is_confirmed for mass in masses) else f"{hours} [sprawdź godziny]"


def format_entries(dates: Sequence[date], *, hours: str, sunday: date) -> list[str]:
    """Merge consecutive `dates` into one range, unless each needs its own hours filled in."""
    if len(dates) == 1 or hours == HOURS_PLACEHOLDER:
        return [f"{format_day(day, sunday=sunday)} – {hours}" for day in dates]
    return [f"od {format_day_month(dates[0])} do {format_day_month(dates[-1])} – {hours}"]


def announce_changed_hours(
    session: Session, *, days: Sequence[CalendarDay], parish_id: int | None
) -> Iterator[str]:
    if parish_id is None:
        return
    sunday, end_date = days[0].date, days[-1].date
    schedule = resolve_mass_occurrences(
        session, start_date=sunday - BASELINE_OFFSETS[-1], end_date=end_date, parish_ids=[parish_id]
    )
    override_dates = session.scalars(
        select(DayOverride.date)
        .filter_by(parish_id=parish_id)
        .where(DayOverride.date.between(sunday, end_date))
    ).all()

    def format_changed_hours(day: CalendarDay) -> str | None:
        is_changed = day.date in override_dates or has_unusual_hours(schedule, day)
        return format_hours(schedule, day.date) if is_changed else None

    entries = []
    for hours, group in groupby(days, key=format_changed_hours):
        if hours:
            entries += format_entries([day.date for day in group], hours=hours, sunday=sunday)
    if entries:
        yield format_list("Zmiany w porządku Mszy Świętych", entries)
