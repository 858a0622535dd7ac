"""Creates the accounts of all priests at once. Each login is the priest's e-mail address."""

from collections import Counter
from typing import NamedTuple

from sqlalchemy import exists, func, select
from sqlalchemy.orm import Session

from rozeta.accounts.models import LOGIN_PATTERN, Account, Role, normalize_login
from rozeta.accounts.password_links import send_invitation
from rozeta.accounts.service import create_account
from rozeta.clergy.models import Clergy

HAS_NO_ACCOUNT = ~exists().where(Account.clergy_id == Clergy.id)


class ClergyCounts(NamedTuple):
    total_count: int
    with_email_count: int


def count_clergy_without_account(session: Session) -> ClergyCounts:
    query = select(func.count(Clergy.id), func.count(Clergy.email)).where(HAS_NO_ACCOUNT)
    return ClergyCounts(*session.execute(query).one())


def invite_clergy(session: Session, *, public_url: str | None) -> int:
    """Invite each priest who has his own e-mail address and no account. Return their number."""
    identifiers = [*session.scalars(select(Clergy.email)), *session.scalars(select(Account.login))]
    use_counts = Counter(map(normalize_login, filter(None, identifiers)))
    invitation_count = 0
    for priest in session.scalars(select(Clergy).where(HAS_NO_ACCOUNT)).all():
        login = normalize_login(priest.email or "")
        # A mailbox that two priests share would let one of them set the other's password.
        if use_counts[login] == 1 and LOGIN_PATTERN.fullmatch(login):
            account = create_account(session, login=login, role=Role.PRIEST, clergy_id=priest.id)
            send_invitation(session, account=account, public_url=public_url)
            invitation_count += 1
    return invitation_count
