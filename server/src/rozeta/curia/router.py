from typing import Annotated

from fastapi import Query
from fastapi.responses import FileResponse

from rozeta.accounts.dependencies import CurrentCaller, create_private_router
from rozeta.clergy.models import Clergy
from rozeta.core.clock import get_now, get_today
from rozeta.core.database import get_record
from rozeta.core.dependencies import Database, Storage
from rozeta.core.errors import NotFoundError
from rozeta.core.schemas import PathId, SupportedDate
from rozeta.core.storage import MediaStorage
from rozeta.curia import documents, name_days, retreats, schemas, service
from rozeta.curia.announcements.template import build_announcement_template
from rozeta.parishes.bulletin import find_announcement_body

Cursor = Annotated[str | None, Query(pattern=r"^[0-9]{1,9}$")]

router = create_private_router(tag="curia")


class PdfResponse(FileResponse):
    media_type = "application/pdf"


def create_pdf_response(storage: MediaStorage, file_name: str) -> PdfResponse:
    path = storage.private.get_path(file_name)
    if not path.is_file():
        raise NotFoundError("The record's file is missing from MEDIA_DIRECTORY.")
    return PdfResponse(path, filename=file_name, headers={"X-Content-Type-Options": "nosniff"})


@router.get("/formation")
def list_formation_items(database: Database) -> schemas.FormationList:
    with database() as session:
        items = documents.list_formation_items(session)
    return schemas.FormationList(items=items, updated_at=get_now())


@router.get("/formation/{id}/file", response_class=PdfResponse)
def get_formation_file(database: Database, storage: Storage, item_id: PathId) -> PdfResponse:
    with database() as session:
        file_name = documents.get_formation_file_name(session, item_id=item_id)
    return create_pdf_response(storage, file_name)


@router.get("/obligations")
def list_obligations(database: Database, caller: CurrentCaller) -> schemas.ObligationList:
    with database() as session:
        items = service.list_obligations(session, clergy_id=caller.clergy_id)
    return schemas.ObligationList(items=items, updated_at=get_now())


@router.get("/certificates")
def list_certificates(database: Database, caller: CurrentCaller) -> schemas.CertificateList:
    with database() as session:
        items = documents.list_certificates(session, clergy_id=caller.clergy_id)
    return schemas.CertificateList(items=items, updated_at=get_now())


@router.get("/certificates/{id}/file", response_class=PdfResponse)
def get_certificate_file(
    database: Database, storage: Storage, caller: CurrentCaller, certificate_id: PathId
) -> PdfResponse:
    with database() as session:
        file_name = documents.get_certificate_file_name(
            session, certificate_id=certificate_id, clergy_id=caller.clergy_id
        )
    return create_pdf_response(storage, file_name)


@router.get("/retreats")
def list_retreats(database: Database, caller: CurrentCaller) -> schemas.RetreatList:
    with database() as session:
        items = retreats.list_retreats(session, clergy_id=caller.clergy_id)
    return schemas.RetreatList(items=items, updated_at=get_now())


@router.post("/retreats/{id}/register")
def register_for_retreat(
    database: Database, caller: CurrentCaller, retreat_id: PathId
) -> schemas.Retreat:
    """Takes a seat, or joins the waitlist of a full retreat. Idempotent."""
    clergy_id = caller.clergy_id
    with database.begin() as session:
        retreat = retreats.register_for_retreat(session, retreat_id=retreat_id, clergy_id=clergy_id)
        return retreats.serialize_retreats(session, retreats=[retreat], clergy_id=clergy_id)[0]


@router.post("/retreats/{id}/cancel")
def cancel_retreat_registration(
    database: Database, caller: CurrentCaller, retreat_id: PathId
) -> schemas.Retreat:
    """A freed seat goes to the first priest on the waitlist. Idempotent."""
    clergy_id = caller.clergy_id
    with database.begin() as session:
        retreat = retreats.cancel_registration(session, retreat_id=retreat_id, clergy_id=clergy_id)
        return retreats.serialize_retreats(session, retreats=[retreat], clergy_id=clergy_id)[0]


@router.get("/cash")
def list_cash_entries(
    database: Database, caller: CurrentCaller, cursor: Cursor = None
) -> schemas.CashPage:
    with database() as session:
        return service.get_cash_page(session, clergy_id=caller.clergy_id, cursor=cursor)


@router.get("/notices")
def list_notices(database: Database, cursor: Cursor = None) -> schemas.NoticePage:
    with database() as session:
        return service.get_notice_page(session, cursor=cursor)


@router.get("/name-days")
def list_name_days(database: Database) -> schemas.NameDayList:
    """Covers today in Warsaw and the next 7 days."""
    with database() as session:
        items = name_days.list_name_days(session, start_date=get_today())
    return schemas.NameDayList(items=items, updated_at=get_now())


@router.get("/announcement-template")
def get_announcement_template(
    database: Database, caller: CurrentCaller, date: SupportedDate
) -> schemas.AnnouncementTemplate:
    """`date` must be a Sunday."""
    with database() as session:
        parish_id = get_record(session, Clergy, caller.clergy_id).parish_id
        template = build_announcement_template(session, sunday=date, parish_id=parish_id)
        if parish_id and caller.account.can_edit_parish:
            template.published_body = find_announcement_body(
                session, parish_id=parish_id, week_of=date
            )
        return template
