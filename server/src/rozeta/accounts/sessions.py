"""Sign-in and session rows, for the app's tokens and the admin's cookies alike."""

import uuid
from datetime import timedelta

from pydantic import SecretStr
from sqlalchemy import delete, select
from sqlalchemy.orm import Session, joinedload

from rozeta.accounts import sign_in_limit
from rozeta.accounts.models import Account, AccountSession, Role, SessionKind, normalize_login
from rozeta.accounts.passwords import verify_password
from rozeta.core.clock import get_now
from rozeta.core.database import SessionFactory
from rozeta.core.errors import UnauthorizedError

SESSION_LIFETIMES = {SessionKind.APP: timedelta(days=30), SessionKind.ADMIN: timedelta(hours=12)}


class InvalidCredentialsError(UnauthorizedError):
    code = "invalid_credentials"

    def __init__(self) -> None:
        super().__init__("Wrong login or password.", polish="Błędny login lub hasło.")


def is_session_allowed(account: Account, kind: SessionKind) -> bool:
    """The app is for accounts with a clergy record, and the admin is for staff roles."""
    if kind is SessionKind.APP:
        return account.is_active and account.clergy_id is not None
    return account.is_active and account.role is not Role.PRIEST


def create_session(session: Session, *, account: Account, kind: SessionKind) -> AccountSession:
    now = get_now().replace(microsecond=0)
    session.execute(
        delete(AccountSession).where(
            AccountSession.account_id == account.id, AccountSession.expires_at <= now
        )
    )
    account.last_signed_in_at = now
    record = AccountSession(account=account, kind=kind, expires_at=now + SESSION_LIFETIMES[kind])
    session.add(record)
    session.flush()
    return record


def sign_in_account(
    database: SessionFactory,
    *,
    secret_key: SecretStr,
    login: str,
    password: str,
    client_address: str,
    kind: SessionKind,
) -> AccountSession:
    """Create a session, or raise InvalidCredentialsError or RateLimitError.

    It opens its own transactions: a failed attempt must be committed, and no connection is held
    while Argon2 runs.
    """
    login = normalize_login(login)
    with database.begin() as session:
        sign_in_limit.delete_expired_counters(session)
        password_hash = session.scalar(select(Account.password_hash).where(Account.login == login))
    limits = sign_in_limit.list_attempt_limits(
        secret_key=secret_key,
        login=login,
        password_hash=password_hash,
        client_address=client_address,
    )
    with database.begin() as session:
        sign_in_limit.count_attempt(session, limits=limits)

    if not verify_password(password, password_hash):
        raise InvalidCredentialsError

    with database.begin() as session:
        # Matching the hash under a row lock refuses a password that changed during verification.
        account = session.scalar(
            select(Account).filter_by(login=login, password_hash=password_hash).with_for_update()
        )
        if account is None or not is_session_allowed(account, kind):
            raise InvalidCredentialsError
        sign_in_limit.refund_attempt(session, limits=limits)
        return create_session(session, account=account, kind=kind)


def get_active_session(
    session: Session, *, session_id: uuid.UUID, kind: SessionKind
) -> AccountSession:
    """Return the session with its account loaded, or raise UnauthorizedError."""
    record = session.scalar(
        select(AccountSession)
        .filter_by(id=session_id, kind=kind)
        .where(AccountSession.expires_at > get_now())
        .options(joinedload(AccountSession.account))
    )
    if record is None or not is_session_allowed(record.account, kind):
        raise UnauthorizedError("The session has expired or was revoked.")
    return record


def revoke_session(session: Session, *, session_id: uuid.UUID) -> None:
    session.execute(delete(AccountSession).where(AccountSession.id == session_id))
