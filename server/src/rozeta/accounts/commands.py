import sys
from typing import Annotated

import typer
from sqlalchemy import Text, or_, select
from sqlalchemy.orm import Session

from rozeta.accounts import service
from rozeta.accounts.models import Account, Role, normalize_login
from rozeta.accounts.password_links import send_invitation
from rozeta.clergy.models import Clergy
from rozeta.core.command_line import begin_command_session
from rozeta.core.errors import NotFoundError
from rozeta.settings import Settings, load_settings

commands = typer.Typer()

PasswordStdin = Annotated[
    bool, typer.Option("--password-stdin", help="Read the password from standard input.")
]


def read_password(*, from_stdin: bool) -> str:
    if from_stdin:
        return sys.stdin.readline().rstrip("\r\n")
    return str(typer.prompt("Password", hide_input=True, confirmation_prompt=True))


def get_clergy(session: Session, *, identifier: str) -> Clergy:
    """Match `identifier` against the imported external_id first, and then against the id."""
    is_external_id = Clergy.external_id == identifier
    clergy = session.scalar(
        select(Clergy)
        .where(or_(is_external_id, Clergy.id.cast(Text) == identifier))
        .order_by(is_external_id.desc().nulls_last())
    )
    if clergy is None:
        raise NotFoundError(f"No clergy record has the external_id or id {identifier!r}.")
    return clergy


@commands.command("create-user")
def create_user(
    login: Annotated[str, typer.Option()],
    role: Annotated[Role, typer.Option()],
    clergy_id: Annotated[
        str | None, typer.Option(help="The priest's imported external_id, or else his id.")
    ] = None,
    email: Annotated[str | None, typer.Option(help="Defaults to the priest's address.")] = None,
    password_stdin: PasswordStdin = False,
    invite: Annotated[
        bool, typer.Option("--invite", help="E-mail a link instead of setting a password.")
    ] = False,
) -> None:
    """Create the first administrator, or any other account."""
    if invite and password_stdin:
        raise typer.BadParameter("--invite and --password-stdin are mutually exclusive.")
    password = None if invite else read_password(from_stdin=password_stdin)
    with begin_command_session() as session:
        clergy = None if clergy_id is None else get_clergy(session, identifier=clergy_id)
        account = service.create_account(
            session,
            login=login,
            role=role,
            clergy_id=clergy.id if clergy else None,
            email=email,
            password=password,
        )
        if invite:
            send_invitation(session, account=account, public_url=load_settings(Settings).public_url)
    owner = f" for {clergy.name}" if clergy else ""
    typer.echo(f"Created the {role} account {account.login!r}{owner}.")


@commands.command("set-password")
def set_password(
    login: Annotated[str, typer.Option()], password_stdin: PasswordStdin = False
) -> None:
    """Replace an account's password, and end its sessions."""
    password = read_password(from_stdin=password_stdin)
    with begin_command_session() as session:
        account = session.scalar(select(Account).filter_by(login=normalize_login(login)))
        if account is None:
            raise NotFoundError(f"login {login!r} does not exist.")
        service.set_password(session, account=account, password=password)
    typer.echo(f"Changed the password of {account.login!r}.")
