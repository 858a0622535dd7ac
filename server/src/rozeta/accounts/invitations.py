"""Creates the accounts of all priests at once. Each login is the priest's e-mail address."""

from dataclasses import dataclass

from sqlalchemy import exists, func, select
from sqlalchemy.orm import Session

from rozeta.accounts.models import LOGIN_PATTERN, Account, Role
from rozeta.accounts.password_links import send_invitation
from rozeta.accounts.service import create_account
from rozeta.clergy.models import Clergy

LOGIN = func.lower(Clergy.email)
HAS_NO_ACCOUNT = ~exists().where(Account.clergy_id == Clergy.id)
# A mailbox that two priests share would let one of them set the other's password.
INVITABLE_CLERGY = (
    select(func.min(Clergy.id), LOGIN)
    .outerjoin_from(Clergy, Account)
    .where(LOGIN.regexp_match(f"^{LOGIN_PATTERN.pattern}$"))
    .where(LOGIN.not_in(select(Account.login).correlate(None)))
    .group_by(LOGIN)
    .having(func.count() == 1, func.count(Account.id) == 0)
)


@dataclass(frozen=True)
class InvitationCounts:
    invitable_count: int
    skipped_count: int


def count_clergy_without_account(session: Session) -> InvitationCounts:
    total_count = session.scalars(select(func.count(Clergy.id)).where(HAS_NO_ACCOUNT)).one()
    query = select(func.count()).select_from(INVITABLE_CLERGY.subquery())
    invitable_count = session.scalars(query).one()
    return InvitationCounts(invitable_count, total_count - invitable_count)


def invite_clergy(session: Session, *, public_url: str | None) -> int:
    """Invite each priest who has his own e-mail address and no account. Return their number."""
    rows = session.execute(INVITABLE_CLERGY).all()
    for clergy_id, login in rows:
        account = create_account(session, login=login, role=Role.PRIEST, clergy_id=clergy_id)
        send_invitation(session, account=account, public_url=public_url)
    return len(rows)
