import re
import uuid
from datetime import datetime
from enum import StrEnum

from pydantic import validate_email
from sqlalchemy import CheckConstraint, Connection, ForeignKey, event, inspect, update
from sqlalchemy.orm import Mapped, mapped_column, relationship, validates

from rozeta.clergy.models import Clergy
from rozeta.core.clock import get_now
from rozeta.core.database import Base
from rozeta.core.errors import InvalidInputError

LOGIN_PATTERN = re.compile(r"[a-z0-9][a-z0-9._@+-]{1,99}")


class Role(StrEnum):
    ADMINISTRATOR = "administrator"
    EDITOR = "editor"
    CHANCELLOR = "chancellor"
    BURSAR = "bursar"
    PRIEST = "priest"


ROLE_LABELS = {
    Role.ADMINISTRATOR: "Administrator",
    Role.EDITOR: "Redaktor",
    Role.CHANCELLOR: "Kanclerz",
    Role.BURSAR: "Ekonom",
    Role.PRIEST: "Kapłan",
}


class SessionKind(StrEnum):
    APP = "app"
    ADMIN = "admin"


class LinkPurpose(StrEnum):
    INVITATION = "invitation"
    PASSWORD_RESET = "password_reset"


class AuditAction(StrEnum):
    CREATE = "create"
    UPDATE = "update"
    DELETE = "delete"
    IMPORT = "import"
    EXPORT = "export"
    SEND = "send"


AUDIT_ACTION_LABELS = {
    AuditAction.CREATE: "Dodanie",
    AuditAction.UPDATE: "Zmiana",
    AuditAction.DELETE: "Usunięcie",
    AuditAction.IMPORT: "Import",
    AuditAction.EXPORT: "Eksport",
    AuditAction.SEND: "Wysyłka",
}


def normalize_login(login: str) -> str:
    # Phone keyboards capitalize the first letter and append a space.
    return login.strip().lower()


class Account(Base):
    __tablename__ = "accounts"
    __table_args__ = (
        CheckConstraint("role != 'priest' OR clergy_id IS NOT NULL", name="priest_has_clergy"),
    )

    id: Mapped[int] = mapped_column(primary_key=True)
    login: Mapped[str] = mapped_column(unique=True)
    role: Mapped[Role]
    clergy_id: Mapped[int | None] = mapped_column(
        ForeignKey(Clergy.id, ondelete="RESTRICT"), unique=True
    )
    # Separate from `Clergy.email`, so that editing the address book cannot redirect a reset link.
    email: Mapped[str | None] = mapped_column(index=True)
    # None until the invitation is accepted.
    password_hash: Mapped[str | None]
    is_active: Mapped[bool] = mapped_column(default=True)
    # Applies to `Clergy.parish_id`. Set it with `service.set_parish_permission`.
    can_edit_parish: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    last_signed_in_at: Mapped[datetime | None]

    clergy: Mapped[Clergy | None] = relationship(lazy="raise")

    @validates("login")
    def validate_login(self, field: str, value: str) -> str:
        login = normalize_login(value)
        if not LOGIN_PATTERN.fullmatch(login):
            raise InvalidInputError(
                f"login {value!r} must be 2 to 100 ASCII letters, digits or . _ @ + - characters.",
                polish="Login musi mieć od 2 do 100 znaków, bez spacji i polskich liter.",
                field=field,
            )
        return login

    @validates("email")
    def validate_email_address(self, field: str, value: str | None) -> str | None:
        try:
            return validate_email(value)[1].lower() if value else None
        except ValueError:
            raise InvalidInputError(
                f"email {value!r} is not an e-mail address.",
                polish="Podaj poprawny adres e-mail.",
                field=field,
            ) from None


@event.listens_for(Clergy, "after_update")
def revoke_parish_permission_on_transfer(_: object, connection: Connection, clergy: Clergy) -> None:
    """A mapper event covers every writer of `Clergy.parish_id`, such as the admin and imports."""
    if inspect(clergy).attrs.parish_id.history.has_changes():
        connection.execute(
            update(Account).where(Account.clergy_id == clergy.id).values(can_edit_parish=False)
        )


class AccountSession(Base):
    """Deleting the row revokes the token or cookie that names it."""

    __tablename__ = "account_sessions"

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    account_id: Mapped[int] = mapped_column(ForeignKey(Account.id, ondelete="CASCADE"), index=True)
    kind: Mapped[SessionKind]
    expires_at: Mapped[datetime]

    account: Mapped[Account] = relationship(lazy="raise")


class PasswordLink(Base):
    __tablename__ = "password_links"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    account_id: Mapped[int] = mapped_column(ForeignKey(Account.id, ondelete="CASCADE"), index=True)
    purpose: Mapped[LinkPurpose]
    expires_at: Mapped[datetime]

    account: Mapped[Account] = relationship(lazy="raise")


class SignInCounter(Base):
    __tablename__ = "sign_in_counters"

    key: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)


class AuditEntry(Base):
    __tablename__ = "audit_entries"

    id: Mapped[int] = mapped_column(primary_key=True)
    account_id: Mapped[int | None] = mapped_column(
        ForeignKey(Account.id, ondelete="SET NULL"), index=True
    )
    # A copy of `Account.login`, which outlives the deletion of the account.
    account_login: Mapped[str]
    action: Mapped[AuditAction]
    subject: Mapped[str]
    details: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(default=get_now, index=True)
