from collections.abc import Iterable

from sqlalchemy import exists, or_, select
from sqlalchemy.orm import Session

from rozeta.clergy.models import Clergy
from rozeta.core.storage import MediaStorage
from rozeta.curia.models import Certificate, FormationItem
from rozeta.liturgy.models import ReadingSet
from rozeta.news.models import Article
from rozeta.parishes.models import Parish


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
