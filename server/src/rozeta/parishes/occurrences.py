"""The single source of dated Mass times."""

from collections import defaultdict
from collections.abc import Collection, Iterable, Iterator
from datetime import date
from typing import Any, NamedTuple

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, select, true
from sqlalchemy.orm import Session

from rozeta.liturgical_calendar.service import list_calendar_days
from rozeta.liturgical_calendar.types import CalendarDay
from rozeta.parishes.models import Church, DayOverride, MassTime, OverrideTime, Parish, ServiceTime
from rozeta.parishes.recurrence import (
    Recurrence,
    get_schedule_weekday,
    is_feast,
    is_recurrence_active,
    is_recurrence_confirmed,
)
from rozeta.parishes.schemas import Feast, MassOccurrence, MassSchedule, ParishDay
from rozeta.parishes.types import CELEBRATION_KINDS, ParishDayStatus, ServiceKind

ROW_BATCH_SIZE = 1000
NOTES_BY_CELEBRATION_ID = {
    "good_friday": "W Wielki Piątek nie ma Mszy Świętej. Sprawuje się Liturgię Męki Pańskiej.",
    "holy_saturday": "W ciągu dnia nie ma Mszy. Wigilia Paschalna zaczyna się po zmroku.",
}


class TimeRow(NamedTuple):
    """Plain columns, which load several times faster than ORM records."""

    parish_id: int
    church_name: str | None
    time: str
    end_time: str | None
    kind: ServiceKind
    note: str | None
    is_streamed: bool


# Most times share a few recurrences, so each recurrence is evaluated once a day.
WeekdayTimes = dict[Recurrence, list[TimeRow]]
TimesByParish = dict[int, list[TimeRow]]


def list_time_columns(model: type[ServiceTime]) -> list[SQLColumnExpression[Any]]:
    """Return the columns of a `TimeRow`."""
    is_streamed = and_(model.is_streamed, Parish.stream_url.is_not(None)).label("is_streamed")
    return [Parish.id, Church.name, model.time, model.end_time, model.kind, model.note, is_streamed]


def load_weekly_times(
    session: Session, parish_filter: ColumnElement[bool], weekdays: Collection[int]
) -> dict[int, WeekdayTimes]:
    time_columns = list_time_columns(MassTime)
    recurrence_columns = (getattr(MassTime, name) for name in Recurrence._fields)
    query = (
        select(MassTime.weekday, *time_columns, *recurrence_columns)
        .join_from(MassTime, Parish)
        .outerjoin(MassTime.church)
        .where(parish_filter, MassTime.weekday.in_(weekdays))
        .order_by(MassTime.id)
        # Small batches free their rows before the garbage collector has to scan them.
        .execution_options(yield_per=ROW_BATCH_SIZE)
    )
    times: dict[int, WeekdayTimes] = defaultdict(lambda: defaultdict(list))
    for weekday, *values in session.execute(query):
        recurrence = Recurrence._make(values[len(time_columns) :])
        times[weekday][recurrence].append(TimeRow._make(values[: len(time_columns)]))
    return times


def load_overrides(
    session: Session, parish_filter: ColumnElement[bool], start_date: date, end_date: date
) -> dict[date, TimesByParish]:
    query = (
        select(DayOverride.date, OverrideTime.id, *list_time_columns(OverrideTime))
        .join_from(DayOverride, Parish)
        .outerjoin(DayOverride.times)
        .outerjoin(OverrideTime.church)
        .where(parish_filter, DayOverride.date.between(start_date, end_date))
        .order_by(OverrideTime.id)
    )
    overrides: dict[date, TimesByParish] = defaultdict(dict)
    for override_date, time_id, *time_values in session.execute(query):
        row = TimeRow(*time_values)
        parish_times = overrides[override_date].setdefault(row.parish_id, [])
        if time_id is not None:
            parish_times.append(row)
    return overrides


def create_occurrence(row: TimeRow, day: date, *, is_confirmed: bool) -> MassOccurrence:
    return MassOccurrence(
        parish_id=row.parish_id,
        church_name=row.church_name,
        date=day,
        time=row.time,
        end_time=row.end_time,
        kind=row.kind,
        note=row.note,
        is_streamed=row.is_streamed,
        is_confirmed=is_confirmed,
    )


def iterate_day_occurrences(
    day: CalendarDay, weekday_times: WeekdayTimes, overrides: TimesByParish
) -> Iterator[MassOccurrence]:
    for rows in overrides.values():
        for row in rows:
            yield create_occurrence(row, day.date, is_confirmed=True)
    for recurrence, rows in weekday_times.items():
        if is_recurrence_active(recurrence, day):
            is_confirmed = is_recurrence_confirmed(recurrence, day)
            for row in rows:
                if row.parish_id not in overrides:
                    yield create_occurrence(row, day.date, is_confirmed=is_confirmed)


def merge_occurrences(occurrences: Iterable[MassOccurrence]) -> list[MassOccurrence]:
    """Sort one day's `occurrences`, and merge those that describe the same Mass."""
    merged: dict[tuple[int, str, str, ServiceKind], MassOccurrence] = {}
    for item in occurrences:
        key = (item.parish_id, item.time, item.church_name or "", item.kind)
        first = merged.setdefault(key, item)
        if first is not item:
            first.note = first.note or item.note
            first.is_streamed |= item.is_streamed
            first.is_confirmed |= item.is_confirmed
    return [merged[key] for key in sorted(merged)]


def get_day_status(
    override_times: list[TimeRow] | None, *, has_weekly_times: bool
) -> ParishDayStatus | None:
    if override_times is None:
        return None if has_weekly_times else ParishDayStatus.UNPUBLISHED
    has_celebration = any(row.kind in CELEBRATION_KINDS for row in override_times)
    return None if has_celebration else ParishDayStatus.CANCELLED


def create_feast(day: CalendarDay) -> Feast:
    return Feast(
        date=day.date,
        name=day.celebration.name,
        is_obligation=day.celebration.is_obligation,
        note=NOTES_BY_CELEBRATION_ID.get(day.celebration.id),
    )


def resolve_mass_occurrences(
    session: Session, *, start_date: date, end_date: date, parish_ids: Collection[int] | None = None
) -> MassSchedule:
    """Return the times from `start_date` to `end_date`, ordered by date, parish and time."""
    parish_filter = true() if parish_ids is None else Parish.id.in_(parish_ids)
    stored_ids = session.scalars(select(Parish.id).where(parish_filter).order_by(Parish.id)).all()
    days = list_calendar_days(session, start_date=start_date, end_date=end_date)
    weekdays = [get_schedule_weekday(day) for day in days]
    weekly_times = load_weekly_times(
        session, parish_filter, {weekday for weekday in weekdays if weekday is not None}
    )
    overrides = load_overrides(session, parish_filter, start_date, end_date)

    feasts = [create_feast(day) for day in days if is_feast(day)]
    schedule = MassSchedule(
        start_date=start_date, end_date=end_date, items=[], parish_days=[], feasts=feasts
    )
    for day, weekday in zip(days, weekdays, strict=True):
        day_overrides = overrides[day.date]
        weekday_times = {} if weekday is None else weekly_times[weekday]
        occurrences = iterate_day_occurrences(day, weekday_times, day_overrides)
        schedule.items.extend(merge_occurrences(occurrences))
        for parish_id in stored_ids:
            override_times = day_overrides.get(parish_id)
            if status := get_day_status(override_times, has_weekly_times=weekday is not None):
                schedule.parish_days.append(
                    ParishDay(parish_id=parish_id, date=day.date, status=status)
                )
    return schedule
