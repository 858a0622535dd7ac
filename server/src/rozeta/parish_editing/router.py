"""Every route answers 403 unless the caller may edit the parish `id`.

Every write is idempotent. One with an outdated `expected…` field answers 409.
"""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import Annotated

from fastapi import Path
from sqlalchemy.orm import Session

from rozeta.accounts.dependencies import Caller, CurrentCaller, create_private_router
from rozeta.core.clock import get_now
from rozeta.core.database import SessionFactory
from rozeta.core.dependencies import Database
from rozeta.core.schemas import MAX_RECORD_ID, FromDate, PathId, SupportedDate
from rozeta.parish_editing import announcements, hours, intentions, schemas
from rozeta.parish_editing.access import ParishEditor, authorize_priest
from rozeta.parishes import bulletin
from rozeta.parishes.bulletin import IntentionInput
from rozeta.parishes.overrides import OverrideTimeInput
from rozeta.parishes.service import get_parish

PathDate = Annotated[SupportedDate, Path(alias="date")]
IntentionId = Annotated[int, Path(alias="intentionId", ge=1, le=MAX_RECORD_ID)]

router = create_private_router(tag="parish-editing")


@contextmanager
def begin_edit(
    database: SessionFactory, caller: Caller, parish_id: int
) -> Iterator[tuple[Session, ParishEditor]]:
    """Check the permission in the transaction that then uses it."""
    with database.begin() as session:
        yield session, authorize_priest(session, account_id=caller.account.id, parish_id=parish_id)


@router.get("/parishes/{id}/editable-content")
def get_editable_parish(
    database: Database, caller: CurrentCaller, parish_id: PathId, start_date: FromDate
) -> schemas.EditableParish:
    with begin_edit(database, caller, parish_id) as (session, _):
        return schemas.EditableParish(
            parish=get_parish(session, parish_id=parish_id, now=get_now()),
            announcements=bulletin.list_announcements(session, parish_id=parish_id),
            intentions=bulletin.list_intentions(session, parish_id=parish_id, today=start_date),
            days=hours.list_feasts_and_overrides(
                session, parish_id=parish_id, start_date=start_date
            ),
        )


@router.put("/parishes/{id}/announcements/{date}", status_code=204)
def publish_announcement(
    database: Database,
    caller: CurrentCaller,
    parish_id: PathId,
    week_of: PathDate,
    text: schemas.AnnouncementText,
) -> None:
    """Creates or corrects the announcements of the Sunday-to-Saturday week of `date`."""
    with begin_edit(database, caller, parish_id) as (session, editor):
        announcements.publish_announcement(
            session,
            editor=editor,
            week_of=week_of,
            body=text.body,
            expected_body=text.expected_body,
        )


@router.delete("/parishes/{id}/announcements/{date}", status_code=204)
def withdraw_announcement(
    database: Database,
    caller: CurrentCaller,
    parish_id: PathId,
    week_of: PathDate,
    body: schemas.ExpectedAnnouncement | None = None,
) -> None:
    expected_body = body.expected_body if body else None
    with begin_edit(database, caller, parish_id) as (session, editor):
        announcements.withdraw_announcement(
            session, editor=editor, week_of=week_of, expected_body=expected_body
        )


@router.post("/parishes/{id}/intention-preview")
def preview_intentions(
    database: Database, caller: CurrentCaller, parish_id: PathId, body: schemas.PastedIntentions
) -> schemas.IntentionPreview:
    """Stores nothing."""
    with begin_edit(database, caller, parish_id) as (session, _):
        return intentions.preview_intentions(session, parish_id=parish_id, text=body.text)


@router.put("/parishes/{id}/intentions", status_code=204)
def publish_intentions(
    database: Database, caller: CurrentCaller, parish_id: PathId, body: schemas.PreviewedIntentions
) -> None:
    """Replaces the intentions of each date in `text`. Any rejected line gives 422."""
    with begin_edit(database, caller, parish_id) as (session, editor):
        intentions.publish_intentions(
            session,
            editor=editor,
            text=body.text,
            expected_replaced_count=body.expected_replaced_count,
        )


@router.post("/parishes/{id}/intentions", status_code=204)
def create_intention(
    database: Database, caller: CurrentCaller, parish_id: PathId, body: schemas.IntentionValues
) -> None:
    with begin_edit(database, caller, parish_id) as (session, editor):
        intentions.create_intention(session, editor=editor, values=IntentionInput(**dict(body)))


@router.put("/parishes/{id}/intentions/{intentionId}", status_code=204)
def update_intention(
    database: Database,
    caller: CurrentCaller,
    parish_id: PathId,
    intention_id: IntentionId,
    body: schemas.IntentionUpdate,
) -> None:
    expected_values = IntentionInput(**dict(body.expected_values)) if body.expected_values else None
    with begin_edit(database, caller, parish_id) as (session, editor):
        intentions.update_intention(
            session,
            editor=editor,
            intention_id=intention_id,
            values=IntentionInput(body.date, body.time, body.text),
            expected_values=expected_values,
        )


@router.delete("/parishes/{id}/intentions/{intentionId}", status_code=204)
def delete_intention(
    database: Database,
    caller: CurrentCaller,
    parish_id: PathId,
    intention_id: IntentionId,
    body: schemas.ExpectedIntention | None = None,
) -> None:
    values = body.expected_values if body else None
    expected_values = IntentionInput(**dict(values)) if values else None
    with begin_edit(database, caller, parish_id) as (session, editor):
        intentions.delete_intention(
            session, editor=editor, intention_id=intention_id, expected_values=expected_values
        )


@router.get("/parishes/{id}/hours/{date}")
def get_day_hours(
    database: Database, caller: CurrentCaller, parish_id: PathId, day: PathDate
) -> schemas.DayHours:
    with begin_edit(database, caller, parish_id) as (session, _):
        return hours.get_day_hours(session, parish_id=parish_id, day=day)


@router.put("/parishes/{id}/hours/{date}", status_code=204)
def replace_day_hours(
    database: Database,
    caller: CurrentCaller,
    parish_id: PathId,
    day: PathDate,
    body: schemas.DayTimes,
) -> None:
    """`times` becomes the whole schedule of `date`. Without a Mass, the day shows as cancelled."""
    times = [OverrideTimeInput(**dict(item)) for item in body.times]
    with begin_edit(database, caller, parish_id) as (session, editor):
        hours.replace_day_hours(
            session, editor=editor, day=day, times=times, expected_times=body.expected_times
        )


@router.post("/parishes/{id}/hours/{date}/confirm", status_code=204)
def confirm_day_hours(
    database: Database,
    caller: CurrentCaller,
    parish_id: PathId,
    day: PathDate,
    body: schemas.ExpectedDayTimes | None = None,
) -> None:
    expected_times = body.expected_times if body else None
    with begin_edit(database, caller, parish_id) as (session, editor):
        hours.confirm_day_hours(session, editor=editor, day=day, expected_times=expected_times)


@router.delete("/parishes/{id}/hours/{date}", status_code=204)
def restore_day_hours(
    database: Database,
    caller: CurrentCaller,
    parish_id: PathId,
    day: PathDate,
    body: schemas.ExpectedDayTimes | None = None,
) -> None:
    """Returns `date` to the weekly times. A feast becomes unconfirmed again."""
    expected_times = body.expected_times if body else None
    with begin_edit(database, caller, parish_id) as (session, editor):
        hours.restore_day_hours(session, editor=editor, day=day, expected_times=expected_times)
