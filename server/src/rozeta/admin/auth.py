"""Sign-in with a signed cookie that names a session row."""

import uuid

from starlette.concurrency import run_in_threadpool
from starlette.requests import Request
from starlette_admin.auth.base import AdminUser
from starlette_admin.auth.password import AuthProvider
from starlette_admin.exceptions import LoginFailed

from rozeta.accounts import sessions
from rozeta.accounts.dependencies import get_client_address
from rozeta.accounts.models import SessionKind
from rozeta.admin.middleware import is_static_request
from rozeta.admin.transactions import run_in_transaction
from rozeta.core.dependencies import get_context
from rozeta.core.errors import DomainError, UnauthorizedError

SESSION_ID_KEY = "session_id"


class AccountAuthProvider(AuthProvider):
    async def login(
        self, username: str, password: str, remember_me: bool, request: Request
    ) -> None:
        context = get_context(request)
        request.state.submitted_login = username
        try:
            record = await run_in_threadpool(
                sessions.sign_in_account,
                context.session_factory,
                secret_key=context.settings.secret_key,
                login=username,
                password=password,
                client_address=get_client_address(request),
                kind=SessionKind.ADMIN,
            )
        except DomainError as error:
            raise LoginFailed(error.polish) from error
        request.session[SESSION_ID_KEY] = str(record.id)

    async def authenticate(self, request: Request) -> AdminUser | None:
        if is_static_request(request) or SESSION_ID_KEY not in request.session:
            return None
        session_id = uuid.UUID(request.session[SESSION_ID_KEY])
        try:
            record = await run_in_transaction(
                request, sessions.get_active_session, session_id=session_id, kind=SessionKind.ADMIN
            )
        except UnauthorizedError:
            return None
        request.state.account = record.account
        return AdminUser(username=record.account.login)

    async def logout(self, request: Request) -> None:
        session_id = uuid.UUID(request.session.pop(SESSION_ID_KEY))
        await run_in_transaction(request, sessions.revoke_session, session_id=session_id)
