"""The current time and the diocese's time zone."""

from collections.abc import Iterator
from datetime import UTC, date, datetime, timedelta
from zoneinfo import ZoneInfo

WARSAW = ZoneInfo("Europe/Warsaw")
MIN_DATE = date(2018, 1, 1)
MAX_DATE = date(2099, 12, 31)


def get_now() -> datetime:
    return datetime.now(UTC)


def get_today() -> date:
    """Return the current date in Europe/Warsaw."""
    return get_now().astimezone(WARSAW).date()


def get_weekday(value: date) -> int:
    """Return 0 for Sunday through 6 for Saturday."""
    return value.isoweekday() % 7


def iterate_dates(start_date: date, end_date: date) -> Iterator[date]:
    """Yield each date from `start_date` to `end_date`, both inclusive."""
    for offset in range((end_date - start_date).days + 1):
        yield start_date + timedelta(days=offset)
