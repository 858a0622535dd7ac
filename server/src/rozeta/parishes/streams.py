"""Which parishes are streaming now, and which stream next."""

from collections import defaultdict
from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from rozeta.core.clock import MAX_DATE, WARSAW, get_now
from rozeta.core.database import get_record
from rozeta.core.errors import InvalidInputError
from rozeta.core.storage import get_media_url
from rozeta.parishes.models import Parish
from rozeta.parishes.occurrences import resolve_mass_occurrences
from rozeta.parishes.recurrence import get_start_instant
from rozeta.parishes.schemas import MassOccurrence, Stream
from rozeta.parishes.types import CELEBRATION_KINDS

LIVE_BEFORE_START = timedelta(minutes=5)
LIVE_AFTER_START = timedelta(minutes=75)
MAX_OVERRIDE_DURATION = timedelta(days=7)


def get_live_override(parish: Parish, now: datetime) -> bool | None:
    expires_at = parish.stream_override_expires_at
    return parish.stream_live_override if expires_at and now < expires_at else None


def create_stream(parish: Parish, masses: list[MassOccurrence], now: datetime) -> Stream:
    """`masses` are the parish's streamed Masses in chronological order."""
    current_mass = next_mass = None
    for mass in masses:
        start = get_start_instant(mass.date, mass.time)
        if now < start - LIVE_BEFORE_START:
            next_mass = mass
            break
        if now <= start + LIVE_AFTER_START:
            current_mass = mass
    live_override = get_live_override(parish, now)
    is_live = current_mass is not None if live_override is None else live_override
    return Stream(
        parish_id=parish.id,
        parish_name=parish.name,
        town=parish.town,
        photo_url=next(map(get_media_url, parish.photo_file_names), None),
        stream_url=parish.stream_url or "",
        stream_live_now=is_live,
        current_mass=current_mass if is_live else None,
        next_mass=next_mass,
    )


def get_sort_key(stream: Stream) -> tuple[bool, datetime]:
    mass = stream.current_mass or stream.next_mass
    day, time = (mass.date, mass.time) if mass else (MAX_DATE, "24:00")
    return not stream.stream_live_now, get_start_instant(day, time)


def list_streams(session: Session, *, now: datetime, parish_id: int | None = None) -> list[Stream]:
    """Return every parish that has a stream: live ones first, then by the next streamed Mass."""
    query = select(Parish).where(Parish.stream_url.is_not(None)).order_by(Parish.id)
    if parish_id is not None:
        query = query.filter_by(id=parish_id)
    parishes = session.scalars(query).all()
    today = now.astimezone(WARSAW).date()
    schedule = resolve_mass_occurrences(
        session,
        # Yesterday's Mass at 24:00 is live after midnight.
        start_date=today - timedelta(days=1),
        end_date=today + timedelta(days=7),
        parish_ids=[parish.id for parish in parishes],
    )
    masses = defaultdict(list)
    for item in schedule.items:
        if item.is_streamed and item.kind in CELEBRATION_KINDS:
            masses[item.parish_id].append(item)
    streams = (create_stream(parish, masses[parish.id], now) for parish in parishes)
    return sorted(streams, key=get_sort_key)


def set_stream_override(
    session: Session, *, parish_id: int, is_live: bool | None, expires_at: datetime | None
) -> None:
    """Force the live state until `expires_at`. An `is_live` of None returns to the schedule."""
    now = get_now()
    if is_live is not None and not (expires_at and now < expires_at <= now + MAX_OVERRIDE_DURATION):
        raise InvalidInputError(
            f"expires_at={expires_at} must be within the next {MAX_OVERRIDE_DURATION.days} days.",
            polish=f"Podaj termin w ciągu najbliższych {MAX_OVERRIDE_DURATION.days} dni.",
            field="stream_override_expires_at",
        )
    parish = get_record(session, Parish, parish_id)
    parish.stream_live_override = is_live
    parish.stream_override_expires_at = None if is_live is None else expires_at
