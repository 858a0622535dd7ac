"""Bearer authentication of the app's routes."""

import uuid
from collections.abc import Callable, Coroutine
from dataclasses import dataclass
from typing import Annotated

from fastapi import APIRouter, Depends, Request, Response
from fastapi.routing import APIRoute
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from rozeta.accounts.models import Account, SessionKind
from rozeta.accounts.sessions import get_active_session
from rozeta.accounts.tokens import decode_session_id
from rozeta.core.dependencies import AppSettings, Database
from rozeta.core.errors import UnauthorizedError

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


@dataclass(frozen=True)
class Caller:
    session_id: uuid.UUID
    account: Account
    clergy_id: int


def authenticate_caller(
    database: Database, settings: AppSettings, credentials: BearerCredentials
) -> Caller:
    if credentials is None:
        raise UnauthorizedError("The Authorization header has no bearer token.")
    session_id = decode_session_id(credentials.credentials, secret_key=settings.secret_key)
    with database() as session:
        account = get_active_session(session, session_id=session_id, kind=SessionKind.APP).account
    assert account.clergy_id is not None, "An active app session implies a clergy_id."
    return Caller(session_id, account, account.clergy_id)


def authenticate_optional_caller(
    request: Request, database: Database, settings: AppSettings, credentials: BearerCredentials
) -> Caller | None:
    """Return None without an Authorization header. An invalid header still raises."""
    if "authorization" not in request.headers:
        return None
    return authenticate_caller(database, settings, credentials)


CurrentCaller = Annotated[Caller, Depends(authenticate_caller)]
OptionalCaller = Annotated[Caller | None, Depends(authenticate_optional_caller)]


def get_client_address(request: Request) -> str:
    return request.client.host if request.client else ""


class NoStoreRoute(APIRoute):
    """Keeps responses out of proxies and out of the phone's on-disk HTTP cache."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[None, None, Response]]:
        handle_route = super().get_route_handler()

        async def handle_request(request: Request) -> Response:
            response = await handle_route(request)
            response.headers["Cache-Control"] = "no-store"
            return response

        return handle_request


def create_private_router(*, tag: str) -> APIRouter:
    """Create a router all of whose routes require a clergy session."""
    return APIRouter(
        tags=[tag], route_class=NoStoreRoute, dependencies=[Depends(authenticate_caller)]
    )
