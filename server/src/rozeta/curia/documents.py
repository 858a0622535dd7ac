"""Certificates and formation items, whose PDFs live in the private file store."""

from datetime import timedelta

from sqlalchemy import or_, select
from sqlalchemy.orm import Session

from rozeta.core.clock import get_now
from rozeta.core.database import get_record
from rozeta.core.errors import InvalidInputError, NotFoundError
from rozeta.core.storage import MediaStorage
from rozeta.curia import schemas
from rozeta.curia.models import Certificate, FormationItem

PDF_SIGNATURE = b"%PDF-"
MAX_PDF_BYTES = 20 * 1024 * 1024
PAST_MEETING_VISIBILITY = timedelta(days=365)


def save_pdf(storage: MediaStorage, *, content: bytes) -> str:
    """Validate and store `content`, and return its `file_name`."""
    if not content.startswith(PDF_SIGNATURE) or len(content) > MAX_PDF_BYTES:
        raise InvalidInputError(
            f"content must be a PDF of at most {MAX_PDF_BYTES} bytes.",
            polish=f"Wybierz plik PDF o wielkości do {MAX_PDF_BYTES // 2**20} MB.",
            field="file_name",
        )
    return storage.private.save_file(content, suffix=".pdf")


def list_certificates(session: Session, *, clergy_id: int) -> list[schemas.Certificate]:
    certificates = session.scalars(
        select(Certificate)
        .filter_by(clergy_id=clergy_id)
        .order_by(Certificate.issued_at.desc(), Certificate.id.desc())
    )
    return [
        schemas.Certificate(
            id=certificate.id,
            title=certificate.title,
            issued_at=certificate.issued_at,
            file_url=f"/certificates/{certificate.id}/file",
        )
        for certificate in certificates
    ]


def get_certificate_file_name(session: Session, *, certificate_id: int, clergy_id: int) -> str:
    query = select(Certificate.file_name).filter_by(id=certificate_id, clergy_id=clergy_id)
    if file_name := session.scalar(query):
        return file_name
    raise NotFoundError(f"Certificate {certificate_id} does not exist.")


def list_formation_items(session: Session) -> list[schemas.FormationItem]:
    """Return the meetings in date order, and then the materials from the newest."""
    now = get_now()
    items = session.scalars(
        select(FormationItem)
        .where(
            FormationItem.published_at <= now,
            or_(
                FormationItem.starts_at.is_(None),
                FormationItem.starts_at > now - PAST_MEETING_VISIBILITY,
            ),
        )
        .order_by(FormationItem.starts_at, FormationItem.published_at.desc(), FormationItem.id)
    )
    return [
        schemas.FormationItem(
            id=item.id,
            kind=item.kind,
            title=item.title,
            description=item.description,
            starts_at=item.starts_at,
            place=item.place,
            published_at=item.published_at,
            file_url=f"/formation/{item.id}/file" if item.file_name else None,
        )
        for item in items
    ]


def get_formation_file_name(session: Session, *, item_id: int) -> str:
    item = get_record(session, FormationItem, item_id)
    if item.file_name is None or item.published_at > get_now():
        raise NotFoundError(f"FormationItem {item_id} has no published file.")
    return item.file_name
