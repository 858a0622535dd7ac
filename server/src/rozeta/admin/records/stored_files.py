from collections.abc import Iterable
from contextlib import suppress
from datetime import timedelta

from sqlalchemy import exists, or_, select
from sqlalchemy.orm import Session

from rozeta.clergy.models import Clergy
from rozeta.core.clock import get_now
from rozeta.core.images import save_image
from rozeta.core.storage import MediaStorage
from rozeta.curia.models import Certificate, FormationItem
from rozeta.liturgy.models import ReadingSet
from rozeta.news.models import Article
from rozeta.parishes.models import Parish

# Far longer than a form stays open.
PENDING_IMAGE_LIFETIME = timedelta(days=30)


def is_file_referenced(session: Session, file_name: str) -> bool:
    references = (
        Article.image_file_name == file_name,
        Article.body.contains(file_name),
        Parish.photo_file_names.contains([file_name]),
        Clergy.photo_file_name == file_name,
        ReadingSet.audio_file_name == file_name,
        Certificate.file_name == file_name,
        FormationItem.file_name == file_name,
    )
    return bool(session.scalar(select(or_(*(exists().where(clause) for clause in references)))))


def delete_unreferenced_files(
    session: Session, storage: MediaStorage, file_names: Iterable[str]
) -> None:
    for file_name in file_names:
        if not is_file_referenced(session, file_name):
            storage.public.delete_file(file_name)
            storage.private.delete_file(file_name)


def delete_abandoned_images(session: Session, storage: MediaStorage) -> None:
    cutoff_timestamp = (get_now() - PENDING_IMAGE_LIFETIME).timestamp()
    for marker in storage.pending.directory.iterdir():
        # A concurrent upload may have removed the marker.
        with suppress(FileNotFoundError):
            if marker.stat().st_mtime < cutoff_timestamp:
                delete_unreferenced_files(session, storage, [marker.name])
                marker.unlink()


def save_pending_image(session: Session, storage: MediaStorage, *, content: bytes) -> str:
    """Store an image for an unsaved text, and delete those whose text was never saved."""
    file_name = save_image(storage, content=content)
    storage.pending.get_path(file_name).touch()
    delete_abandoned_images(session, storage)
    return file_name
