"""Who edits which parish, and the audit entry of each edit."""

from dataclasses import dataclass

from sqlalchemy import select
from sqlalchemy.orm import Session

from rozeta.accounts.audit import AuditAction, record_audit_entry
from rozeta.accounts.models import Account
from rozeta.clergy.models import Clergy
from rozeta.core.errors import ForbiddenError
from rozeta.parishes.models import Parish


@dataclass(frozen=True)
class ParishEditor:
    """An account whose access to `parish` has been checked."""

    account_id: int
    parish: Parish


def authorize_priest(session: Session, *, account_id: int, parish_id: int) -> ParishEditor:
    parish = session.scalar(
        select(Parish)
        .join_from(Account, Clergy)
        .join(Clergy.parish)
        .where(Account.id == account_id, Account.can_edit_parish, Parish.id == parish_id)
        # A concurrent transfer waits until this transaction ends.
        .with_for_update(read=True, of=Clergy)
    )
    if parish is None:
        raise ForbiddenError(f"Account {account_id} may not edit parish {parish_id}.")
    return ParishEditor(account_id, parish)


def record_edit(
    session: Session, *, editor: ParishEditor, action: AuditAction, label: str, details: str
) -> None:
    record_audit_entry(
        session,
        account_id=editor.account_id,
        action=action,
        subject=f"{label}: {editor.parish.name}, {editor.parish.town}",
        details=details,
    )
