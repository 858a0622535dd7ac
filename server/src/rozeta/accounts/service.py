"""Rules for creating and changing accounts."""

from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from rozeta.accounts.models import Account, AccountSession, PasswordLink, Role, normalize_login
from rozeta.accounts.passwords import hash_password, validate_password
from rozeta.clergy.models import Clergy
from rozeta.core.database import assign_fields, get_record
from rozeta.core.errors import InvalidInputError


def validate_identity(
    session: Session, *, account_id: int | None, login: str, role: Role, clergy_id: int | None
) -> None:
    other_accounts = select(Account.login).where(Account.id.is_distinct_from(account_id))
    if session.scalar(other_accounts.where(Account.login == normalize_login(login))):
        raise InvalidInputError(
            f"login {login!r} already exists.", polish="Ten login jest już zajęty.", field="login"
        )
    if clergy_id is None:
        if role == Role.PRIEST:
            raise InvalidInputError(
                "role 'priest' requires clergy_id.",
                polish="Wskaż duchownego, do którego należy konto.",
                field="clergy",
            )
        return
    get_record(session, Clergy, clergy_id)
    if other_login := session.scalar(other_accounts.where(Account.clergy_id == clergy_id)):
        raise InvalidInputError(
            f"clergy_id {clergy_id} already has the account {other_login!r}.",
            polish=f"Ten duchowny ma już konto „{other_login}”.",
            field="clergy",
        )


def create_account(
    session: Session,
    *,
    login: str,
    role: Role,
    clergy_id: int | None = None,
    email: str | None = None,
    password: str | None = None,
) -> Account:
    """`email` defaults to the clergy record's. Without `password`, send an invitation next."""
    validate_identity(session, account_id=None, login=login, role=role, clergy_id=clergy_id)
    if not email and clergy_id is not None:
        email = get_record(session, Clergy, clergy_id).email
    account = Account(login=login, role=role, clergy_id=clergy_id, email=email)
    session.add(account)
    session.flush()
    if password is not None:
        set_password(session, account=account, password=password)
    return account


def update_account(
    session: Session,
    *,
    account: Account,
    login: str,
    role: Role,
    clergy_id: int | None,
    email: str | None,
    is_active: bool,
) -> None:
    """Any change ends the account's sessions and voids its e-mailed links."""
    validate_identity(session, account_id=account.id, login=login, role=role, clergy_id=clergy_id)
    if role != Role.ADMINISTRATOR or not is_active:
        require_other_administrator(session, account=account)
    values = {
        "login": login,
        "role": role,
        "clergy_id": clergy_id,
        "email": email or None,
        "is_active": is_active,
        "can_edit_parish": account.can_edit_parish and clergy_id == account.clergy_id,
    }
    if assign_fields(account, values):
        revoke_credentials(session, account=account)


def set_parish_permission(session: Session, *, account: Account, is_allowed: bool) -> None:
    """Grant or revoke the editing of the priest's current parish. His sessions stay valid."""
    if is_allowed:
        # The row lock keeps a concurrent transfer from missing this grant.
        parish_id = session.scalar(
            select(Clergy.parish_id).where(Clergy.id == account.clergy_id).with_for_update()
        )
        if parish_id is None:
            raise InvalidInputError(
                f"Account {account.login!r} has no clergy record with a parish_id.",
                polish="Najpierw przypisz temu duchownemu parafię.",
                field="can_edit_parish",
            )
    session.execute(
        update(Account).where(Account.id == account.id).values(can_edit_parish=is_allowed)
    )


def delete_account(session: Session, *, account: Account) -> None:
    require_other_administrator(session, account=account)
    session.delete(account)


def require_other_administrator(session: Session, *, account: Account) -> None:
    """Raise InvalidInputError when `account` is the only active administrator."""
    administrator_ids = session.scalars(
        select(Account.id)
        .where(Account.role == Role.ADMINISTRATOR, Account.is_active)
        .order_by(Account.id)
        .with_for_update()
    )
    if list(administrator_ids) == [account.id]:
        raise InvalidInputError(
            f"Account {account.login!r} is the only active administrator.",
            polish="To jedyne aktywne konto administratora. Najpierw dodaj drugie.",
            field="role",
        )


def set_password(session: Session, *, account: Account, password: str) -> None:
    validate_password(password, login=account.login)
    account.password_hash = hash_password(password)
    revoke_credentials(session, account=account)


def revoke_credentials(session: Session, *, account: Account) -> None:
    session.execute(delete(AccountSession).where(AccountSession.account_id == account.id))
    session.execute(delete(PasswordLink).where(PasswordLink.account_id == account.id))
