"""Audited writes of announcements. A request that changes nothing leaves no trace."""

from datetime import date

from sqlalchemy.orm import Session

from rozeta.accounts.audit import AuditAction
from rozeta.parish_editing import push
from rozeta.parish_editing.access import ParishEditor, record_edit
from rozeta.parish_editing.conflicts import validate_expected_value
from rozeta.parish_editing.formatting import format_full_date
from rozeta.parishes import bulletin
from rozeta.parishes.service import lock_parish


def record_announcement_edit(
    session: Session, editor: ParishEditor, action: AuditAction, sunday: date
) -> None:
    details = f"Niedziela {format_full_date(sunday)}"
    record_edit(session, editor=editor, action=action, label="Ogłoszenia", details=details)


def publish_announcement(
    session: Session, *, editor: ParishEditor, week_of: date, body: str, expected_body: str | None
) -> None:
    parish_id = editor.parish.id
    lock_parish(session, parish_id=parish_id)
    previous_body = bulletin.find_announcement_body(session, parish_id=parish_id, week_of=week_of)
    record = bulletin.publish_announcement(session, parish_id=parish_id, week_of=week_of, body=body)
    if previous_body is None:
        record_announcement_edit(session, editor, AuditAction.CREATE, record.week_of)
        push.schedule_announcement_push(session, parish_id=parish_id, sunday=record.week_of)
    elif previous_body != record.body:
        validate_expected_value(expected=expected_body, previous=previous_body, saved=record.body)
        record_announcement_edit(session, editor, AuditAction.UPDATE, record.week_of)


def withdraw_announcement(
    session: Session, *, editor: ParishEditor, week_of: date, expected_body: str | None
) -> None:
    parish_id, sunday = editor.parish.id, bulletin.get_week_sunday(week_of)
    lock_parish(session, parish_id=parish_id)
    previous_body = bulletin.find_announcement_body(session, parish_id=parish_id, week_of=sunday)
    if previous_body is None:
        return
    validate_expected_value(expected=expected_body, previous=previous_body)
    bulletin.withdraw_announcement(session, parish_id=parish_id, week_of=sunday)
    record_announcement_edit(session, editor, AuditAction.DELETE, sunday)
    push.cancel_announcement_push(session, parish_id=parish_id, sunday=sunday)
