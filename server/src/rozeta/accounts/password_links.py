"""Invitations and password resets: single-use, expiring links that are sent by e-mail."""

import hashlib
import secrets
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import delete, func, or_, select
from sqlalchemy.orm import Session, joinedload

from rozeta.accounts.models import Account, LinkPurpose, PasswordLink, normalize_login
from rozeta.accounts.service import set_password
from rozeta.core.clock import get_now
from rozeta.core.errors import ConflictError, InvalidInputError, NotFoundError
from rozeta.core.outbox import enqueue_mail

PASSWORD_PAGE_PATH = "/auth/password"
MAX_ACTIVE_RESET_LINK_COUNT = 3


@dataclass(frozen=True)
class LinkMail:
    lifetime: timedelta
    subject: str
    body: str


LINK_MAILS = {
    LinkPurpose.INVITATION: LinkMail(
        timedelta(days=7),
        "Zaproszenie do aplikacji Rozeta",
        "Szczęść Boże!\n\n"
        "Kuria założyła dla Ciebie konto w aplikacji Rozeta.\n"
        "Login: {login}\n\n"
        "Aby ustawić hasło, otwórz ten link:\n{url}\n\n"
        "Link jest ważny przez 7 dni i działa tylko raz.",
    ),
    LinkPurpose.PASSWORD_RESET: LinkMail(
        timedelta(hours=1),
        "Nowe hasło do aplikacji Rozeta",
        "Szczęść Boże!\n\n"
        "Otrzymaliśmy prośbę o zmianę hasła w aplikacji Rozeta.\n"
        "Login: {login}\n\n"
        "Aby ustawić nowe hasło, otwórz ten link:\n{url}\n\n"
        "Link jest ważny przez godzinę i działa tylko raz. Jeśli prośba nie pochodzi od Ciebie, "
        "zignoruj tę wiadomość. Dotychczasowe hasło pozostanie bez zmian.",
    ),
}


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


def require_public_url(public_url: str | None) -> str:
    if public_url is None:
        raise ConflictError(
            "E-mailed links require the PUBLIC_URL setting.",
            polish="Serwer nie ma ustawionego adresu (PUBLIC_URL), więc nie może wysłać linku.",
        )
    return public_url


def send_password_link(
    session: Session, *, account: Account, purpose: LinkPurpose, public_url: str | None
) -> None:
    """`public_url` must come from the settings: a request's Host header is the sender's choice."""
    token = secrets.token_urlsafe(32)
    url = f"{require_public_url(public_url)}{PASSWORD_PAGE_PATH}?token={token}"
    if account.email is None or not account.is_active:
        raise InvalidInputError(
            f"Account {account.login!r} is inactive or has no email.",
            polish=f"Konto „{account.login}” jest wyłączone albo nie ma adresu e-mail.",
            field="email",
        )
    mail = LINK_MAILS[purpose]
    session.add(
        PasswordLink(
            token_hash=hash_token(token),
            account_id=account.id,
            purpose=purpose,
            expires_at=get_now() + mail.lifetime,
        )
    )
    body = mail.body.format(login=account.login, url=url)
    enqueue_mail(session, recipient=account.email, subject=mail.subject, body=body)


def send_invitation(session: Session, *, account: Account, public_url: str | None) -> None:
    """Invite `account`, and void its earlier links."""
    session.execute(delete(PasswordLink).where(PasswordLink.account_id == account.id))
    send_password_link(
        session, account=account, purpose=LinkPurpose.INVITATION, public_url=public_url
    )


def request_password_reset(session: Session, *, login: str, public_url: str | None) -> None:
    """`login` may also be an e-mail address. The outcome never reveals whether it exists.

    Earlier links stay valid, since anyone can make this request.
    """
    require_public_url(public_url)
    identifier = normalize_login(login)
    accounts = session.scalars(
        select(Account)
        .where(or_(Account.login == identifier, Account.email == identifier))
        .where(Account.is_active, Account.email.is_not(None))
        .order_by(Account.id)
        .with_for_update()
    )
    for account in accounts.all():
        active_link_count = session.scalars(
            select(func.count()).where(
                PasswordLink.account_id == account.id,
                PasswordLink.purpose == LinkPurpose.PASSWORD_RESET,
                PasswordLink.expires_at > get_now(),
            )
        ).one()
        if active_link_count < MAX_ACTIVE_RESET_LINK_COUNT:
            send_password_link(
                session, account=account, purpose=LinkPurpose.PASSWORD_RESET, public_url=public_url
            )


def get_password_link(session: Session, *, token: str) -> PasswordLink:
    link = session.scalar(
        select(PasswordLink)
        .where(PasswordLink.token_hash == hash_token(token), PasswordLink.expires_at > get_now())
        .options(joinedload(PasswordLink.account))
    )
    if link is None or not link.account.is_active:
        raise NotFoundError("token is unknown, expired or already used.")
    return link


def redeem_password_link(session: Session, *, token: str, password: str) -> None:
    account = get_password_link(session, token=token).account
    # Of two concurrent requests, the one that gets the row lock second finds the link deleted.
    session.refresh(account, with_for_update=True)
    get_password_link(session, token=token)
    set_password(session, account=account, password=password)
