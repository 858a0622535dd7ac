"""Polish wording for audit entries, notifications and reminders."""

from datetime import date

from sqlalchemy.orm import Session

from rozeta.core.text import format_day_month
from rozeta.curia.announcements.grammar import format_time
from rozeta.liturgical_calendar.types import CalendarDay
from rozeta.parishes.occurrences import resolve_mass_occurrences
from rozeta.parishes.types import CELEBRATION_KINDS, ParishDayStatus


def format_full_date(day: date) -> str:
    return f"{format_day_month(day)} {day.year}"


def describe_day_hours(session: Session, *, parish_id: int, day: date) -> str:
    """Return the Masses of `day` as in "8:00, 9:30 (Rogóźno)", or the reason for having none."""
    schedule = resolve_mass_occurrences(
        session, start_date=day, end_date=day, parish_ids=[parish_id]
    )
    labels = [
        format_time(item.time) + (f" ({item.church_name})" if item.church_name else "")
        for item in schedule.items
        if item.kind in CELEBRATION_KINDS
    ]
    if labels:
        return ", ".join(labels)
    if any(item.status is ParishDayStatus.UNPUBLISHED for item in schedule.parish_days):
        return "parafia nie podała godzin"
    return "nie ma Mszy Świętej"


def is_christmas_eve(day: date) -> bool:
    return (day.month, day.day) == (12, 24)


def get_feast_name(day: CalendarDay) -> str:
    # The calendar names 24 December as a day of Advent.
    return "Wigilia Bożego Narodzenia" if is_christmas_eve(day.date) else day.celebration.name
