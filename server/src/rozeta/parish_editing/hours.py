"""The hours that a parish confirms or changes, with their audit entries and notifications."""

from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from datetime import date, timedelta

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from rozeta.accounts.audit import AuditAction
from rozeta.core.clock import MAX_DATE, get_today
from rozeta.core.errors import InvalidInputError
from rozeta.liturgical_calendar.service import list_calendar_days
from rozeta.liturgical_calendar.types import CalendarDay
from rozeta.parish_editing.access import ParishEditor, record_edit
from rozeta.parish_editing.conflicts import validate_expected_value
from rozeta.parish_editing.formatting import (
    describe_day_hours,
    format_full_date,
    get_feast_name,
    is_christmas_eve,
)
from rozeta.parish_editing.push import notify_on_hours_change
from rozeta.parish_editing.schemas import DayHours, DayTime, ProperLiturgy
from rozeta.parishes import overrides
from rozeta.parishes.models import DayOverride
from rozeta.parishes.overrides import OverrideTimeInput
from rozeta.parishes.recurrence import is_feast
from rozeta.parishes.service import lock_parish
from rozeta.parishes.types import ServiceKind

FEAST_PERIOD = timedelta(days=90)
OVERRIDE_PERIOD = timedelta(days=366)

MIDNIGHT_MASS = ProperLiturgy(name="Pasterka", kind=ServiceKind.MASS, time="24:00")
TRIDUUM_LITURGIES = {
    "holy_thursday": ProperLiturgy(
        name="Msza Wieczerzy Pańskiej", kind=ServiceKind.MASS, time=None
    ),
    "good_friday": ProperLiturgy(
        name="Liturgia Męki Pańskiej", kind=ServiceKind.LITURGY, time=None
    ),
    "holy_saturday": ProperLiturgy(name="Wigilia Paschalna", kind=ServiceKind.MASS, time=None),
}


def find_proper_liturgy(day: CalendarDay) -> ProperLiturgy | None:
    return (
        MIDNIGHT_MASS if is_christmas_eve(day.date) else TRIDUUM_LITURGIES.get(day.celebration.id)
    )


def list_day_hours(
    session: Session, *, parish_id: int, start_date: date, end_date: date
) -> list[DayHours]:
    times = overrides.list_times_by_date(
        session, parish_id=parish_id, start_date=start_date, end_date=end_date
    )
    override_dates = set(
        session.scalars(
            select(DayOverride.date).where(
                DayOverride.parish_id == parish_id, DayOverride.date.between(start_date, end_date)
            )
        )
    )
    return [
        DayHours(
            date=day.date,
            feast_name=get_feast_name(day) if is_feast(day) else None,
            has_override=day.date in override_dates,
            proper_liturgy=find_proper_liturgy(day),
            times=[DayTime.model_validate(item) for item in times.get(day.date, [])],
        )
        for day in list_calendar_days(session, start_date=start_date, end_date=end_date)
    ]


def get_day_hours(session: Session, *, parish_id: int, day: date) -> DayHours:
    return list_day_hours(session, parish_id=parish_id, start_date=day, end_date=day)[0]


def list_feasts_and_overrides(
    session: Session, *, parish_id: int, start_date: date
) -> list[DayHours]:
    """Return the feasts within FEAST_PERIOD and the overrides within OVERRIDE_PERIOD."""
    last_feast_date = min(start_date + FEAST_PERIOD, MAX_DATE)
    last_override_date = session.scalar(
        select(func.max(DayOverride.date)).where(
            DayOverride.parish_id == parish_id, DayOverride.date <= start_date + OVERRIDE_PERIOD
        )
    )
    end_date = max(last_feast_date, last_override_date or start_date)
    days = list_day_hours(session, parish_id=parish_id, start_date=start_date, end_date=end_date)
    return [
        day for day in days if day.has_override or (day.feast_name and day.date <= last_feast_date)
    ]


@contextmanager
def track_hours_edit(
    session: Session,
    *,
    editor: ParishEditor,
    day: date,
    expected_times: list[DayTime] | None = None,
) -> Iterator[None]:
    """Audit the enclosed write and notify about it, unless it changes nothing."""
    if day < get_today():
        raise InvalidInputError(
            f"date={day} is in the past.", polish="Ten dzień już minął.", field="date"
        )
    parish_id = editor.parish.id
    lock_parish(session, parish_id=parish_id)
    previous_hours = get_day_hours(session, parish_id=parish_id, day=day)
    with notify_on_hours_change(session, parish_id=parish_id, day=day):
        yield
    hours = get_day_hours(session, parish_id=parish_id, day=day)
    validate_expected_value(
        expected=expected_times, previous=previous_hours.times, saved=hours.times
    )
    if hours == previous_hours:
        return
    if not hours.has_override:
        action = AuditAction.DELETE
    else:
        action = AuditAction.UPDATE if previous_hours.has_override else AuditAction.CREATE
    description = describe_day_hours(session, parish_id=parish_id, day=day)
    details = f"{format_full_date(day)}: {description}"
    record_edit(session, editor=editor, action=action, label="Godziny Mszy", details=details)


def confirm_day_hours(
    session: Session, *, editor: ParishEditor, day: date, expected_times: list[DayTime] | None
) -> None:
    with track_hours_edit(session, editor=editor, day=day):
        # A confirmation changes no time, which `track_hours_edit` accepts as a repeated request.
        times = get_day_hours(session, parish_id=editor.parish.id, day=day).times
        validate_expected_value(expected=expected_times, previous=times)
        overrides.confirm_day_hours(session, parish_id=editor.parish.id, day=day)


def replace_day_hours(
    session: Session,
    *,
    editor: ParishEditor,
    day: date,
    times: Sequence[OverrideTimeInput],
    expected_times: list[DayTime] | None,
) -> None:
    with track_hours_edit(session, editor=editor, day=day, expected_times=expected_times):
        overrides.replace_day_override(session, parish_id=editor.parish.id, day=day, times=times)


def restore_day_hours(
    session: Session, *, editor: ParishEditor, day: date, expected_times: list[DayTime] | None
) -> None:
    with track_hours_edit(session, editor=editor, day=day, expected_times=expected_times):
        overrides.delete_day_override(session, parish_id=editor.parish.id, day=day)
