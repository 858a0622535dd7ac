from collections.abc import Sequence
from datetime import date, datetime, time

from sqlalchemy import select
from sqlalchemy.orm import Session

from rozeta.core.clock import WARSAW, get_now
from rozeta.core.errors import InvalidInputError
from rozeta.core.schemas import validate_supported_date
from rozeta.core.text import format_day_month
from rozeta.core.validation import validate_coordinate_pair
from rozeta.events.models import Event
from rozeta.events.types import EventType
from rozeta.notifications.service import cancel_push, schedule_push
from rozeta.notifications.types import Topic


def list_events(
    session: Session, *, start_date: date, end_date: date, event_type: EventType | None
) -> Sequence[Event]:
    """Return the events that overlap the Warsaw dates `start_date` to `end_date`, inclusive."""
    query = (
        select(Event)
        .where(
            Event.end > datetime.combine(start_date, time.min, WARSAW),
            Event.start <= datetime.combine(end_date, time.max, WARSAW),
        )
        .order_by(Event.start, Event.id)
    )
    if event_type:
        query = query.where(Event.type == event_type)
    return session.scalars(query).all()


def validate_event(event: Event) -> None:
    for field, instant in (("start", event.start), ("end", event.end)):
        if instant is None:
            raise InvalidInputError(
                f"{field} is required.", polish="Podaj datę i godzinę.", field=field
            )
        try:
            validate_supported_date(instant.date())
        except InvalidInputError as error:
            raise InvalidInputError(error.message, polish=error.polish, field=field) from None
    if event.end <= event.start:
        raise InvalidInputError(
            f"end={event.end} is not after start={event.start}.",
            polish="Koniec musi być później niż początek.",
            field="end",
        )
    validate_coordinate_pair(lat=event.lat, lng=event.lng)


def get_push_key(event: Event) -> str:
    return f"event:{event.id}"


def save_event(session: Session, *, event: Event) -> None:
    """Store a new or edited `event`. With `should_notify`, it notifies once, unless it is over."""
    validate_event(event)
    session.add(event)
    session.flush()
    if not event.should_notify or event.end <= get_now():
        cancel_push(session, key=get_push_key(event))
        return
    start = event.start.astimezone(WARSAW)
    schedule_push(
        session,
        key=get_push_key(event),
        topics=[Topic.EVENTS],
        title=event.title,
        body=f"{format_day_month(start)}, {start.hour}:{start:%M} · {event.place}",
        link_path=f"/events/{event.id}",
    )


def delete_event(session: Session, *, event: Event) -> None:
    cancel_push(session, key=get_push_key(event))
    session.delete(event)
