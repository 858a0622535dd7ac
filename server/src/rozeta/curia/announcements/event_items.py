"""Announces the diocesan events that start within two weeks."""

from collections.abc import Iterator
from datetime import date, time, timedelta

from sqlalchemy.orm import Session

from rozeta.core.clock import WARSAW
from rozeta.curia.announcements.grammar import format_day, format_list
from rozeta.events.models import Event
from rozeta.events.service import list_events

LOOKAHEAD = timedelta(days=14)


def format_event(event: Event, *, sunday: date) -> str:
    start = event.start.astimezone(WARSAW)
    adverbial = format_day(start.date(), sunday=sunday)
    # A start at midnight stands for an all-day event.
    if start.time() != time.min:
        adverbial += f", o godz. {start.hour}:{start:%M}"
    return f"{adverbial} – {event.title} ({event.place})"


def announce_events(session: Session, *, sunday: date) -> Iterator[str]:
    events = list_events(session, start_date=sunday, end_date=sunday + LOOKAHEAD, event_type=None)
    entries = [
        format_event(event, sunday=sunday)
        for event in events
        if event.start.astimezone(WARSAW).date() >= sunday
    ]
    if entries:
        noun = "wydarzenie" if len(entries) == 1 else "wydarzenia"
        yield format_list(f"Zapraszamy na {noun} diecezjalne", entries)
