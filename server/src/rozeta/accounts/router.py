from fastapi import APIRouter, Request

from rozeta.accounts import clergy_directory, password_links, password_page, sessions
from rozeta.accounts.dependencies import CurrentCaller, NoStoreRoute, get_client_address
from rozeta.accounts.models import SessionKind
from rozeta.accounts.schemas import ClergySession, Credentials, PasswordResetRequest, Profile
from rozeta.accounts.tokens import encode_token
from rozeta.clergy.models import Clergy
from rozeta.core.database import get_record
from rozeta.core.dependencies import AppSettings, Database, limit_rate

MAX_RESETS_PER_MINUTE = 30

router = APIRouter(tags=["accounts"], route_class=NoStoreRoute)
router.include_router(password_page.router)
router.include_router(clergy_directory.router)


@router.post("/auth/login")
def create_session(
    request: Request, database: Database, settings: AppSettings, credentials: Credentials
) -> ClergySession:
    """An unknown login and a wrong password get the same 401. Repeated failures get 429."""
    record = sessions.sign_in_account(
        database,
        secret_key=settings.secret_key,
        login=credentials.login,
        password=credentials.password,
        client_address=get_client_address(request),
        kind=SessionKind.APP,
    )
    return ClergySession(
        token=encode_token(record, secret_key=settings.secret_key),
        clergy_id=record.account.clergy_id,
        expires_at=record.expires_at,
    )


@router.post("/auth/logout", status_code=204)
def revoke_session(database: Database, caller: CurrentCaller) -> None:
    with database.begin() as session:
        sessions.revoke_session(session, session_id=caller.session_id)


@router.post(
    "/auth/password-reset", status_code=204, dependencies=[limit_rate(MAX_RESETS_PER_MINUTE)]
)
def request_password_reset(
    database: Database, settings: AppSettings, body: PasswordResetRequest
) -> None:
    """Returns 204 whether or not the account exists, and 409 when PUBLIC_URL is not set."""
    with database.begin() as session:
        password_links.request_password_reset(
            session, login=body.login, public_url=settings.public_url
        )


@router.get("/me")
def get_profile(database: Database, caller: CurrentCaller) -> Profile:
    with database() as session:
        clergy = get_record(session, Clergy, caller.clergy_id)
        return Profile(
            clergy_id=clergy.id,
            login=caller.account.login,
            name=clergy.name,
            parish_id=clergy.parish_id,
            can_edit_parish=caller.account.can_edit_parish and clergy.parish_id is not None,
        )
