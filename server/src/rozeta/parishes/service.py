"""Parishes, their churches and their weekly times."""

from dataclasses import fields
from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session, subqueryload

from rozeta.core.database import get_record
from rozeta.core.errors import InvalidInputError, NotFoundError
from rozeta.core.storage import get_media_url
from rozeta.core.validation import validate_coordinate_pair, validate_range
from rozeta.parishes import schemas
from rozeta.parishes.models import Church, MassTime, Parish, ScheduleCell, ServiceTime
from rozeta.parishes.occurrences import ROW_BATCH_SIZE
from rozeta.parishes.streams import list_streams
from rozeta.parishes.types import LAST_WEEK_OF_MONTH, SATURDAY, SUNDAY, ServiceKind

WEEKS_OF_MONTH = (1, 2, 3, 4, 5, LAST_WEEK_OF_MONTH)


def convert_parish(parish: Parish, *, is_live: bool) -> schemas.Parish:
    return schemas.Parish(
        id=parish.id,
        name=parish.name,
        type=parish.type,
        patron=parish.patron,
        town=parish.town,
        deanery=parish.deanery or "",
        address=parish.address,
        lat=parish.latitude,
        lng=parish.longitude,
        phone=parish.phone,
        sick_call_phone=parish.sick_call_phone,
        email=parish.email,
        website=parish.website,
        office_hours=parish.office_hours,
        photo_urls=[get_media_url(file_name) for file_name in parish.photo_file_names],
        stream_url=parish.stream_url,
        stream_live_now=is_live,
        churches=[
            schemas.Church(id=item.id, name=item.name, lat=item.latitude, lng=item.longitude)
            for item in parish.churches
        ],
        unparsed_schedules=[
            schemas.UnparsedSchedule.model_validate(cell)
            for cell in sorted(parish.schedule_cells, key=lambda cell: cell.column)
            if not cell.is_parsed
        ],
        updated_at=parish.updated_at,
    )


def list_parishes(
    session: Session, *, now: datetime, parish_id: int | None = None
) -> list[schemas.Parish]:
    # Unlike selectinload, subqueryload does not split its query into batches of 500 parents.
    query = select(Parish).options(
        subqueryload(Parish.churches), subqueryload(Parish.schedule_cells)
    )
    if parish_id is not None:
        query = query.filter_by(id=parish_id)
    streams = list_streams(session, now=now, parish_id=parish_id)
    live_ids = {item.parish_id for item in streams if item.stream_live_now}
    return [
        convert_parish(parish, is_live=parish.id in live_ids)
        for parish in session.scalars(query.order_by(Parish.id))
    ]


def get_parish(session: Session, *, parish_id: int, now: datetime) -> schemas.Parish:
    parishes = list_parishes(session, now=now, parish_id=parish_id)
    if not parishes:
        raise NotFoundError(f"Parish {parish_id} does not exist.")
    return parishes[0]


def lock_parish(session: Session, *, parish_id: int) -> None:
    """Serialize the writes to one parish, so that a repeated request creates no duplicate."""
    query = select(Parish.id).filter_by(id=parish_id).with_for_update(key_share=True)
    if session.scalar(query) is None:
        raise NotFoundError(f"Parish {parish_id} does not exist.")


def list_mass_times(
    session: Session, *, parish_id: int | None, kind: ServiceKind
) -> list[schemas.MassTime]:
    # Plain columns load several times faster than ORM records.
    columns = (getattr(MassTime, field.name) for field in fields(schemas.MassTime))
    query = select(*columns).filter_by(kind=kind).execution_options(yield_per=ROW_BATCH_SIZE)
    if parish_id is not None:
        query = query.filter_by(parish_id=parish_id)
    query = query.order_by(MassTime.parish_id, MassTime.weekday, MassTime.time, MassTime.id)
    return [schemas.MassTime(*row) for row in session.execute(query)]


def validate_church(*, church: Church) -> None:
    validate_coordinate_pair(latitude=church.latitude, longitude=church.longitude)


def validate_service_time(session: Session, *, parish_id: int, record: ServiceTime) -> None:
    if record.end_time is not None and record.end_time <= record.time:
        raise InvalidInputError(
            f"end_time={record.end_time} is not after time={record.time}.",
            polish="Godzina zakończenia musi być późniejsza niż godzina rozpoczęcia.",
            field="end_time",
        )
    if record.church_id and get_record(session, Church, record.church_id).parish_id != parish_id:
        raise InvalidInputError(
            f"church_id={record.church_id} does not belong to parish {parish_id}.",
            polish="Ten kościół należy do innej parafii.",
            field="church_id",
        )


def validate_season_window(mass_time: MassTime) -> None:
    start_date, end_date = mass_time.season_from, mass_time.season_to
    if mass_time.repeats_yearly and not (start_date and end_date):
        raise InvalidInputError(
            "repeats_yearly requires both season_from and season_to.",
            polish="Dla okresu powtarzanego co roku podaj obie daty.",
            field="season_to" if start_date else "season_from",
        )
    if not mass_time.repeats_yearly and start_date and end_date and start_date > end_date:
        raise InvalidInputError(
            f"season_from={start_date} is after season_to={end_date}.",
            polish="Koniec okresu nie może być wcześniejszy niż jego początek.",
            field="season_to",
        )


def validate_mass_time(session: Session, *, mass_time: MassTime) -> None:
    """Check the rules that span several fields. Call it before storing an editor's change."""
    validate_range(mass_time.weekday, field="weekday", minimum=SUNDAY, maximum=SATURDAY)
    if mass_time.week_of_month not in (None, *WEEKS_OF_MONTH):
        raise InvalidInputError(
            f"week_of_month={mass_time.week_of_month} is not one of {WEEKS_OF_MONTH}.",
            polish="Wybierz tydzień od pierwszego do piątego albo ostatni.",
            field="week_of_month",
        )
    if mass_time.period and mass_time.period == mass_time.excluded_period:
        raise InvalidInputError(
            f"period and excluded_period are both {mass_time.period}.",
            polish="Ten sam okres nie może być jednocześnie wybrany i wyłączony.",
            field="excluded_period",
        )
    validate_season_window(mass_time)
    validate_service_time(session, parish_id=mass_time.parish_id, record=mass_time)


def resolve_schedule_cell(session: Session, *, cell_id: int) -> None:
    """Stop showing an unparsed cell, after an editor has entered its hours as Mass times."""
    get_record(session, ScheduleCell, cell_id).is_parsed = True
