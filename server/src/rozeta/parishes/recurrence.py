"""Pure rules that decide which weekly times apply on a date."""

from calendar import monthrange
from datetime import UTC, date, datetime, time, timedelta
from enum import Enum, auto
from functools import lru_cache
from typing import NamedTuple

from rozeta.core.clock import WARSAW, get_weekday
from rozeta.liturgical_calendar.anchors import compute_anchors
from rozeta.liturgical_calendar.types import CalendarDay, Season
from rozeta.parishes.types import LAST_WEEK_OF_MONTH, SUNDAY, Period

APPROXIMATE_PERIODS = frozenset({Period.SUMMER, Period.WINTER})
TRANSITION_MONTHS = frozenset({3, 4, 9, 10})


class DayPolicy(Enum):
    REGULAR = auto()
    REGULAR_UNCONFIRMED = auto()
    SUNDAY_UNCONFIRMED = auto()
    OVERRIDE_ONLY = auto()


class Recurrence(NamedTuple):
    """The columns of `MassTime` that limit a weekly time to some dates."""

    week_of_month: int | None = None
    season_from: date | None = None
    season_to: date | None = None
    repeats_yearly: bool = False
    period: Period | None = None
    excluded_period: Period | None = None


@lru_cache(maxsize=1024)
def get_start_instant(day: date, time_of_day: str) -> datetime:
    """Convert the Warsaw wall-clock `time_of_day`, which may be "24:00", to UTC."""
    hours, minutes = map(int, time_of_day.split(":"))
    # Adding to an aware datetime is wall-clock arithmetic, so this holds on a clock change.
    local_time = datetime.combine(day, time.min, WARSAW) + timedelta(hours=hours, minutes=minutes)
    return local_time.astimezone(UTC)


def get_day_policy(day: CalendarDay) -> DayPolicy:
    anchors = compute_anchors(day.date.year)
    one_day = timedelta(days=1)
    if anchors.holy_thursday <= day.date < anchors.easter:
        return DayPolicy.OVERRIDE_ONLY
    is_second_feast_day = day.date - one_day in (anchors.easter, anchors.christmas)
    if day.celebration.is_obligation or is_second_feast_day:
        return DayPolicy.REGULAR_UNCONFIRMED if day.is_sunday else DayPolicy.SUNDAY_UNCONFIRMED
    all_souls = date(day.date.year, 11, 2)
    if day.date in (anchors.christmas - one_day, anchors.easter, anchors.ash_wednesday, all_souls):
        return DayPolicy.REGULAR_UNCONFIRMED
    return DayPolicy.REGULAR


def is_feast(day: CalendarDay) -> bool:
    """Return whether the hours of `day` stay unconfirmed or unpublished without an override."""
    return get_day_policy(day) is not DayPolicy.REGULAR


def get_schedule_weekday(day: CalendarDay) -> int | None:
    """Return the weekday whose weekly times apply on `day`, or None when none do."""
    policy = get_day_policy(day)
    if policy is DayPolicy.OVERRIDE_ONLY:
        return None
    return SUNDAY if policy is DayPolicy.SUNDAY_UNCONFIRMED else get_weekday(day.date)


def is_in_period(day: CalendarDay, period: Period) -> bool:
    # Clocks change at night, so the offset at noon holds for every Mass of the day.
    is_summer_time = bool(datetime.combine(day.date, time(12), WARSAW).dst())
    match period:
        case Period.SUMMER_TIME | Period.SUMMER:
            return is_summer_time
        case Period.WINTER_TIME | Period.WINTER:
            return not is_summer_time
        case Period.JULY_AUGUST:
            return day.date.month in (7, 8)
        case Period.ADVENT:
            return day.season is Season.ADVENT
        case Period.LENT:
            return day.season is Season.LENT


def is_in_window(value: date, recurrence: Recurrence) -> bool:
    start_date, end_date = recurrence.season_from or date.min, recurrence.season_to or date.max
    if not recurrence.repeats_yearly:
        return start_date <= value <= end_date
    start, current, end = ((item.month, item.day) for item in (start_date, value, end_date))
    return start <= current <= end if start <= end else current >= start or current <= end


def is_in_week_of_month(value: date, week_of_month: int) -> bool:
    if week_of_month == LAST_WEEK_OF_MONTH:
        return value.day + 7 > monthrange(value.year, value.month)[1]
    return (value.day - 1) // 7 + 1 == week_of_month


def is_recurrence_active(recurrence: Recurrence, day: CalendarDay) -> bool:
    if recurrence.week_of_month is not None and (
        # A feast that takes Sunday hours is not "the first Sunday of the month".
        get_day_policy(day) is DayPolicy.SUNDAY_UNCONFIRMED
        or not is_in_week_of_month(day.date, recurrence.week_of_month)
    ):
        return False
    if recurrence.period and not is_in_period(day, recurrence.period):
        return False
    if recurrence.excluded_period and is_in_period(day, recurrence.excluded_period):
        return False
    return is_in_window(day.date, recurrence)


def is_recurrence_confirmed(recurrence: Recurrence, day: CalendarDay) -> bool:
    is_approximate = bool(APPROXIMATE_PERIODS & {recurrence.period, recurrence.excluded_period})
    if is_approximate and day.date.month in TRANSITION_MONTHS:
        return False
    return not is_feast(day)
