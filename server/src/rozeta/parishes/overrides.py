"""Writes to the hours of one parish on one date."""

from collections.abc import Iterable
from dataclasses import asdict, dataclass
from datetime import date

from sqlalchemy import delete, select
from sqlalchemy.orm import Session, selectinload

from rozeta.core.errors import InvalidInputError
from rozeta.core.schemas import validate_supported_date
from rozeta.liturgical_calendar.service import get_calendar_days, list_calendar_days
from rozeta.liturgical_calendar.types import CalendarDay
from rozeta.parishes.models import Church, DayOverride, OverrideTime
from rozeta.parishes.occurrences import resolve_mass_occurrences
from rozeta.parishes.recurrence import is_feast
from rozeta.parishes.service import lock_parish, validate_service_time
from rozeta.parishes.types import CELEBRATION_KINDS, ServiceKind


@dataclass(frozen=True)
class OverrideTimeInput:
    time: str
    kind: ServiceKind = ServiceKind.MASS
    church_id: int | None = None
    end_time: str | None = None
    note: str | None = None
    is_streamed: bool = False


def list_feast_days(session: Session, *, start_date: date, end_date: date) -> list[CalendarDay]:
    """Return the days whose hours stay unconfirmed or unpublished until an override exists."""
    days = list_calendar_days(session, start_date=start_date, end_date=end_date)
    return [day for day in days if is_feast(day)]


def find_day_override(session: Session, *, parish_id: int, day: date) -> DayOverride | None:
    query = select(DayOverride).filter_by(parish_id=parish_id, date=day)
    return session.scalar(query.options(selectinload(DayOverride.times)))


def replace_day_override(
    session: Session, *, parish_id: int, day: date, times: Iterable[OverrideTimeInput]
) -> DayOverride:
    """Make `times` the whole schedule of `day`. Empty `times` cancel its Masses."""
    validate_supported_date(day)
    lock_parish(session, parish_id=parish_id)
    is_good_friday = get_calendar_days(session, [day])[0].celebration.id == "good_friday"
    records = [OverrideTime(**asdict(values)) for values in times]
    for record in records:
        validate_service_time(session, parish_id=parish_id, record=record)
        if is_good_friday and record.kind == ServiceKind.MASS:
            raise InvalidInputError(
                f"{day} is Good Friday, which has no Mass; use kind=liturgy.",
                polish="W Wielki Piątek nie ma Mszy Świętej. Wybierz Liturgię Męki Pańskiej.",
                field="kind",
            )
        if (day.month, day.day, record.time, record.kind) == (12, 24, "00:00", ServiceKind.MASS):
            raise InvalidInputError(
                f"time=00:00 starts {day}; Midnight Mass has time=24:00.",
                polish="Pasterkę wpisz o 24:00. Godzina 0:00 to początek 24 grudnia.",
                field="time",
            )
    override = find_day_override(session, parish_id=parish_id, day=day)
    override = override or DayOverride(parish_id=parish_id, date=day)
    override.times = records
    session.add(override)
    session.flush()
    return override


def list_times_by_date(
    session: Session, *, parish_id: int, start_date: date, end_date: date
) -> dict[date, list[OverrideTimeInput]]:
    """Return what the app lists on each date, in the form that `replace_day_override` takes."""
    churches = session.scalars(select(Church).filter_by(parish_id=parish_id))
    church_ids = {church.name: church.id for church in churches}
    schedule = resolve_mass_occurrences(
        session, start_date=start_date, end_date=end_date, parish_ids=[parish_id]
    )
    times: dict[date, list[OverrideTimeInput]] = {}
    for item in schedule.items:
        times.setdefault(item.date, []).append(
            OverrideTimeInput(
                time=item.time,
                kind=item.kind,
                church_id=church_ids[item.church_name] if item.church_name else None,
                end_time=item.end_time,
                note=item.note,
                is_streamed=item.is_streamed,
            )
        )
    return times


def list_day_times(session: Session, *, parish_id: int, day: date) -> list[OverrideTimeInput]:
    times = list_times_by_date(session, parish_id=parish_id, start_date=day, end_date=day)
    return times.get(day, [])


def confirm_day_hours(session: Session, *, parish_id: int, day: date) -> DayOverride:
    """Store the hours that the app lists on `day` as its override. An existing override stays."""
    lock_parish(session, parish_id=parish_id)
    if override := find_day_override(session, parish_id=parish_id, day=day):
        return override
    times = list_day_times(session, parish_id=parish_id, day=day)
    if not any(values.kind in CELEBRATION_KINDS for values in times):
        raise InvalidInputError(
            f"Parish {parish_id} has no hours to confirm on {day}.",
            polish="Na ten dzień nie ma godzin do potwierdzenia. Najpierw je wpisz.",
            field="date",
        )
    return replace_day_override(session, parish_id=parish_id, day=day, times=times)


def delete_day_override(session: Session, *, parish_id: int, day: date) -> None:
    """Restore the weekly times on `day`."""
    session.execute(delete(DayOverride).filter_by(parish_id=parish_id, date=day))
