"""Limits failed sign-ins with fixed-window counters in PostgreSQL, which all processes share.

An attempt is counted before the password is checked, so concurrent guesses cannot exceed the
limit. A refused attempt counts nowhere and extends nothing. One address therefore cannot exhaust
a login's overall limit, and a refusal ends with its window.
"""

import hmac
from dataclasses import dataclass
from datetime import timedelta

from pydantic import SecretStr
from sqlalchemy import case, delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from rozeta.accounts.models import SignInCounter
from rozeta.core.clock import get_now
from rozeta.core.errors import RateLimitError

WINDOW = timedelta(minutes=5)
MAX_FAILURES_PER_LOGIN_AND_ADDRESS = 8
MAX_FAILURES_PER_LOGIN = 40
MAX_FAILURES_PER_ADDRESS = 200


@dataclass(frozen=True)
class AttemptLimit:
    key: str
    max_count: int


def list_attempt_limits(
    *, secret_key: SecretStr, login: str, password_hash: str | None, client_address: str
) -> list[AttemptLimit]:
    """`password_hash` is part of the login's keys, so a new password starts with new counters."""
    max_counts = {
        ("address", client_address): MAX_FAILURES_PER_ADDRESS,
        ("login", login, password_hash): MAX_FAILURES_PER_LOGIN,
        ("pair", login, password_hash, client_address): MAX_FAILURES_PER_LOGIN_AND_ADDRESS,
    }
    # A keyed hash keeps addresses, and passwords typed into the login field, out of the table.
    hmac_key = secret_key.get_secret_value().encode()
    return [
        AttemptLimit(hmac.digest(hmac_key, repr(scope).encode(), "sha256").hex(), max_count)
        for scope, max_count in max_counts.items()
    ]


def increment_counter(session: Session, *, key: str) -> int:
    now = get_now()
    is_expired = SignInCounter.expires_at <= now
    statement = (
        insert(SignInCounter)
        .values(key=key, attempt_count=1, expires_at=now + WINDOW)
        .on_conflict_do_update(
            index_elements=[SignInCounter.key],
            set_={
                "attempt_count": case((is_expired, 1), else_=SignInCounter.attempt_count + 1),
                "expires_at": case((is_expired, now + WINDOW), else_=SignInCounter.expires_at),
            },
        )
        .returning(SignInCounter.attempt_count)
    )
    return session.scalars(statement).one()


def count_attempt(session: Session, *, limits: list[AttemptLimit]) -> None:
    """Raise RateLimitError above any of `limits`; the caller's transaction must then roll back."""
    for limit in limits:
        if increment_counter(session, key=limit.key) > limit.max_count:
            raise RateLimitError(f"Too many failed sign-ins; retry in {WINDOW.seconds} s.")


def refund_attempt(session: Session, *, limits: list[AttemptLimit]) -> None:
    # One statement per key locks the rows in the order of `count_attempt`, which avoids deadlocks.
    for limit in limits:
        session.execute(
            update(SignInCounter)
            .where(SignInCounter.key == limit.key, SignInCounter.attempt_count > 0)
            .values(attempt_count=SignInCounter.attempt_count - 1)
        )


def delete_expired_counters(session: Session) -> None:
    expired_keys = (
        select(SignInCounter.key)
        .where(SignInCounter.expires_at <= get_now())
        .with_for_update(skip_locked=True)
    )
    session.execute(delete(SignInCounter).where(SignInCounter.key.in_(expired_keys)))
