"""Computes calendar days from the stored celebrations and overrides."""

from calendar import isleap
from collections.abc import Iterable
from dataclasses import replace
from datetime import date

from sqlalchemy import select
from sqlalchemy.orm import Session

from rozeta.core.clock import iterate_dates
from rozeta.liturgical_calendar.models import CalendarOverride, FixedCelebration
from rozeta.liturgical_calendar.precedence import compute_year
from rozeta.liturgical_calendar.types import (
    PROPER_PRECEDENCES,
    CalendarDay,
    Celebration,
    ScheduledCelebration,
)


def convert_celebration(record: FixedCelebration) -> Celebration:
    return Celebration(
        id=record.id,
        name=record.name,
        rank=record.rank,
        color=record.color,
        precedence=record.precedence,
        is_obligation=record.is_obligation,
        has_proper_readings=record.has_proper_readings,
    )


def schedule_celebration(
    record: FixedCelebration, year: int, override: CalendarOverride | None
) -> ScheduledCelebration | None:
    celebration = convert_celebration(record)
    if override is not None:
        if override.rank is not None:
            precedence = PROPER_PRECEDENCES[override.rank]
            celebration = replace(celebration, rank=override.rank, precedence=precedence)
        if override.date is None:
            return None
        return ScheduledCelebration(override.date, celebration, is_pinned=True)
    is_missing_leap_day = (record.month, record.day) == (2, 29) and not isleap(year)
    if is_missing_leap_day or year < (record.valid_from_year or year):
        return None
    return ScheduledCelebration(date(year, record.month, record.day), celebration)


def get_calendar_days(session: Session, dates: Iterable[date]) -> list[CalendarDay]:
    """Return one day for each of `dates`, in two queries."""
    dates = list(dates)
    records = session.scalars(select(FixedCelebration).order_by(FixedCelebration.name)).all()
    overrides = {
        (override.celebration_id, override.year): override
        for override in session.scalars(select(CalendarOverride))
    }
    days: dict[date, CalendarDay] = {}
    for year in {day.year for day in dates}:
        entries = (
            schedule_celebration(record, year, overrides.get((record.id, year)))
            for record in records
        )
        days |= compute_year(year, filter(None, entries))
    return [days[day] for day in dates]


def list_calendar_days(session: Session, *, start_date: date, end_date: date) -> list[CalendarDay]:
    """Return the days from `start_date` to `end_date`, both inclusive."""
    return get_calendar_days(session, iterate_dates(start_date, end_date))
