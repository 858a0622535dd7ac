"""The log of who changed what."""

from sqlalchemy.orm import Session

from rozeta.accounts.models import Account, AuditAction, AuditEntry

__all__ = ["AuditAction", "AuditEntry", "record_audit_entry"]


def record_audit_entry(
    session: Session,
    *,
    account_id: int,
    action: AuditAction,
    subject: str,
    details: str | None = None,
) -> None:
    """Add an entry to the transaction of `session`.

    `subject` and `details` are Polish text for the administrator, such as
    "Ogłoszenia: Parafia św. Anny, Łańcut".
    """
    account = session.get_one(Account, account_id)
    session.add(
        AuditEntry(
            account_id=account.id,
            account_login=account.login,
            action=action,
            subject=subject,
            details=details,
        )
    )
