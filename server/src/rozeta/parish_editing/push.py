"""Notifications for the devices that follow one parish."""

import uuid
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import date, datetime, time, timedelta

from sqlalchemy.orm import Session

from rozeta.core.clock import WARSAW, get_now, get_today
from rozeta.core.database import get_record
from rozeta.core.text import WEEKDAY_NAMES, format_day_month
from rozeta.notifications.service import cancel_push, cancel_push_by_prefix, schedule_push
from rozeta.parish_editing.formatting import describe_day_hours
from rozeta.parishes.models import Parish
from rozeta.parishes.occurrences import resolve_mass_occurrences
from rozeta.parishes.types import CELEBRATION_KINDS

QUIET_HOURS_START = time(21)
QUIET_HOURS_END = time(7)
# My Parish lists the hours of today and of this period.
MY_PARISH_PERIOD = timedelta(days=7)
# Weekly times are saved one by one, so their notification waits for the last of them.
WEEKLY_PUSH_DELAY = timedelta(minutes=15)


def get_next_daytime() -> datetime:
    """Return the current time, or the end of the quiet hours when it is within them."""
    now = get_now().astimezone(WARSAW)
    day = now.date() + timedelta(days=1 if now.time() >= QUIET_HOURS_START else 0)
    return max(now, datetime.combine(day, QUIET_HOURS_END, WARSAW))


def get_announcement_key(parish_id: int, sunday: date) -> str:
    return f"announcement:{parish_id}:{sunday}"


def schedule_announcement_push(session: Session, *, parish_id: int, sunday: date) -> None:
    """Notify at most once per parish and week, and never about a past week."""
    if sunday + timedelta(days=6) < get_today():
        return
    schedule_push(
        session,
        key=get_announcement_key(parish_id, sunday),
        topics=[f"parish:{parish_id}"],
        title=get_record(session, Parish, parish_id).name,
        body=f"Nowe ogłoszenia parafialne na niedzielę {format_day_month(sunday)}.",
        link_path="/my-parish?section=announcements",
        not_before=get_next_daytime(),
    )


def cancel_announcement_push(session: Session, *, parish_id: int, sunday: date) -> None:
    cancel_push(session, key=get_announcement_key(parish_id, sunday))


def schedule_hours_push(session: Session, *, parish_id: int, day: date, description: str) -> None:
    key_prefix = f"hours:{parish_id}:{day}:"
    # A message that still waits for the morning would state outdated hours.
    cancel_push_by_prefix(session, key_prefix=key_prefix)
    weekday = WEEKDAY_NAMES[day.weekday()].capitalize()
    lead_time = day - get_today()
    is_in_my_parish = lead_time <= MY_PARISH_PERIOD
    schedule_push(
        session,
        key=key_prefix + uuid.uuid4().hex[:8],
        topics=[f"parish:{parish_id}"],
        title=f"Zmiana godzin: {get_record(session, Parish, parish_id).name}",
        body=f"{weekday}, {format_day_month(day)}: {description}.",
        link_path="/my-parish?section=masses" if is_in_my_parish else f"/find-mass?date={day}",
        not_before=None if lead_time <= timedelta(days=1) else get_next_daytime(),
    )


@contextmanager
def notify_on_hours_change(session: Session, *, parish_id: int, day: date) -> Iterator[None]:
    """Notify when the enclosed write changes the Masses that the app lists on `day`."""
    previous_description = describe_day_hours(session, parish_id=parish_id, day=day)
    yield
    description = describe_day_hours(session, parish_id=parish_id, day=day)
    if description != previous_description and day >= get_today():
        schedule_hours_push(session, parish_id=parish_id, day=day, description=description)


def list_upcoming_masses(session: Session, *, parish_id: int) -> list[tuple[date, str, str | None]]:
    today = get_today()
    schedule = resolve_mass_occurrences(
        session, start_date=today, end_date=today + MY_PARISH_PERIOD, parish_ids=[parish_id]
    )
    masses = (item for item in schedule.items if item.kind in CELEBRATION_KINDS)
    return [(item.date, item.time, item.church_name) for item in masses]


@contextmanager
def notify_on_weekly_change(session: Session, *, parish_id: int) -> Iterator[None]:
    """Notify, at most once a day, when the enclosed write changes the coming week's Masses."""
    previous_masses = list_upcoming_masses(session, parish_id=parish_id)
    yield
    if list_upcoming_masses(session, parish_id=parish_id) != previous_masses:
        schedule_push(
            session,
            key=f"weekly-hours:{parish_id}:{get_today()}",
            topics=[f"parish:{parish_id}"],
            title=f"Zmiana godzin: {get_record(session, Parish, parish_id).name}",
            body="Zmienił się stały porządek Mszy Świętych.",
            link_path="/my-parish?section=masses",
            not_before=get_next_daytime() + WEEKLY_PUSH_DELAY,
        )
