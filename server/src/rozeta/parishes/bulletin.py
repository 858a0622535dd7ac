"""Mass intentions and parish announcements. Every write is limited to one parish."""

from collections.abc import Sequence
from dataclasses import asdict, dataclass
from datetime import date, timedelta

from sqlalchemy import bindparam, delete, select
from sqlalchemy.orm import Session

from rozeta.core.clock import get_weekday
from rozeta.core.database import assign_fields
from rozeta.core.errors import NotFoundError
from rozeta.core.schemas import validate_supported_date
from rozeta.parishes import schemas
from rozeta.parishes.models import Announcement, Intention
from rozeta.parishes.recurrence import get_start_instant
from rozeta.parishes.service import lock_parish

# Intentions can name living people.
INTENTION_RETENTION = timedelta(days=14)
MAX_INTENTION_COUNT = 2000
MAX_ANNOUNCEMENT_COUNT = 6
# The most frequent cache miss, so it is built once and loads plain columns.
INTENTION_QUERY = (
    select(Intention.id, Intention.date, Intention.time, Intention.text)
    .where(Intention.parish_id == bindparam("parish_id"), Intention.date >= bindparam("start_date"))
    .order_by(Intention.date, Intention.time, Intention.id)
    .limit(MAX_INTENTION_COUNT)
)


@dataclass(frozen=True)
class IntentionInput:
    date: date
    time: str
    text: str


def list_intentions(session: Session, *, parish_id: int, today: date) -> list[schemas.Intention]:
    parameters = {"parish_id": parish_id, "start_date": today - INTENTION_RETENTION}
    return [
        schemas.Intention(
            id=intention_id,
            parish_id=parish_id,
            date_time=get_start_instant(day, time),
            date=day,
            time=time,
            text=text,
        )
        for intention_id, day, time, text in session.execute(INTENTION_QUERY, parameters)
    ]


def replace_intentions(
    session: Session, *, parish_id: int, intentions: Sequence[IntentionInput]
) -> list[Intention]:
    """Replace the stored intentions of each date that occurs in `intentions`."""
    dates = {validate_supported_date(values.date) for values in intentions}
    records = [Intention(parish_id=parish_id, **asdict(values)) for values in intentions]
    lock_parish(session, parish_id=parish_id)
    session.execute(
        delete(Intention).where(Intention.parish_id == parish_id, Intention.date.in_(dates))
    )
    session.add_all(records)
    session.flush()
    return records


def get_intention(session: Session, *, parish_id: int, intention_id: int) -> Intention:
    record = session.scalar(select(Intention).filter_by(id=intention_id, parish_id=parish_id))
    if record is None:
        raise NotFoundError(f"Intention {intention_id} does not exist in parish {parish_id}.")
    return record


def update_intention(
    session: Session, *, parish_id: int, intention_id: int, values: IntentionInput
) -> Intention:
    validate_supported_date(values.date)
    record = get_intention(session, parish_id=parish_id, intention_id=intention_id)
    assign_fields(record, asdict(values))
    return record


def delete_intention(session: Session, *, parish_id: int, intention_id: int) -> None:
    session.execute(delete(Intention).filter_by(id=intention_id, parish_id=parish_id))


def get_week_sunday(day: date) -> date:
    return day - timedelta(days=get_weekday(day))


def list_announcements(session: Session, *, parish_id: int) -> list[schemas.Announcement]:
    query = (
        select(Announcement)
        .filter_by(parish_id=parish_id)
        .order_by(Announcement.week_of.desc())
        .limit(MAX_ANNOUNCEMENT_COUNT)
    )
    return [schemas.Announcement.model_validate(record) for record in session.scalars(query)]


def find_announcement_body(session: Session, *, parish_id: int, week_of: date) -> str | None:
    sunday = get_week_sunday(week_of)
    return session.scalar(select(Announcement.body).filter_by(parish_id=parish_id, week_of=sunday))


def publish_announcement(
    session: Session, *, parish_id: int, week_of: date, body: str
) -> Announcement:
    """Create or correct the announcements of the Sunday-to-Saturday week containing `week_of`."""
    sunday = get_week_sunday(validate_supported_date(week_of))
    lock_parish(session, parish_id=parish_id)
    record = session.scalar(select(Announcement).filter_by(parish_id=parish_id, week_of=sunday))
    record = record or Announcement(parish_id=parish_id, week_of=sunday)
    record.body = body
    session.add(record)
    session.flush()
    return record


def withdraw_announcement(session: Session, *, parish_id: int, week_of: date) -> None:
    sunday = get_week_sunday(week_of)
    session.execute(delete(Announcement).filter_by(parish_id=parish_id, week_of=sunday))
