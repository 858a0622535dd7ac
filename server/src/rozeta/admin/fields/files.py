import re
from dataclasses import dataclass, field
from typing import Protocol

from starlette.datastructures import FormData, UploadFile
from starlette.requests import Request

from rozeta.admin.fields.text import Field
from rozeta.core.errors import InvalidInputError
from rozeta.core.images import MAX_IMAGE_BYTES, save_image
from rozeta.core.storage import MEDIA_URL_PREFIX, MediaStorage
from rozeta.curia.documents import MAX_PDF_BYTES, save_pdf
from rozeta.liturgy.audio import MAX_AUDIO_BYTES, save_audio

EMBEDDED_FILE_NAME = re.compile(rf'"{MEDIA_URL_PREFIX}/(\w+\.\w+)"')


class FileSaver(Protocol):
    def __call__(self, storage: MediaStorage, *, content: bytes) -> str: ...


@dataclass(frozen=True)
class FileKind:
    name: str
    format_label: str
    accept: str
    max_bytes: int
    save_file: FileSaver


IMAGE = FileKind(
    "image", "JPG, PNG albo WebP", ".jpg,.jpeg,.png,.webp", MAX_IMAGE_BYTES, save_image
)
AUDIO = FileKind("audio", "MP3 albo M4A", ".mp3,.m4a", MAX_AUDIO_BYTES, save_audio)
PDF = FileKind("pdf", "PDF", ".pdf", MAX_PDF_BYTES, save_pdf)


@dataclass(frozen=True)
class FileChange:
    uploads: list[bytes]
    removed_names: list[str]


async def read_uploads(form_data: FormData, name: str) -> list[bytes]:
    uploads = form_data.getlist(name)
    return [await item.read() for item in uploads if isinstance(item, UploadFile) and item.filename]


@dataclass
class FileField(Field):
    """A column with one file name, or with a list of them when `max_count` is above 1."""

    kind: FileKind = field(kw_only=True)
    max_count: int = 1
    form_template: str = "fields/file.html"
    # A page cannot prefill a file input, so a refused form loses its files.
    lost_upload_message = "Wybrany plik nie został zapisany. Wybierz plik ponownie."

    def list_file_names(self, value: str | list[str] | None) -> list[str]:
        return [value] if isinstance(value, str) else value or []

    def convert_input(self, submitted: FileChange) -> FileChange:
        return submitted

    async def parse_form_data(self, request: Request, form_data: FormData) -> FileChange:
        removed_names = list(map(str, form_data.getlist(f"{self.id}.removed")))
        return FileChange(await read_uploads(form_data, self.id), removed_names)

    def store_change(
        self,
        storage: MediaStorage,
        change: FileChange,
        *,
        stored_value: str | list[str] | None,
        saved_names: set[str],
    ) -> str | list[str] | None:
        """Return the column's new value, and add each file that it writes to `saved_names`."""
        names = [
            name for name in self.list_file_names(stored_value) if name not in change.removed_names
        ]
        if self.max_count == 1 and change.uploads:
            names = []
        if len(names) + len(change.uploads) > self.max_count:
            raise InvalidInputError(
                f"{self.name} holds at most {self.max_count} files.",
                polish=f"Największa dozwolona liczba plików to {self.max_count}.",
                field=self.name,
            )
        for content in change.uploads:
            try:
                names.append(self.kind.save_file(storage, content=content))
            except InvalidInputError as error:
                error.field = self.name
                raise
            saved_names.add(names[-1])
        if not names:
            self.require_value()
        return names if self.max_count > 1 else next(iter(names), None)


@dataclass
class RichTextField(Field):
    """HTML from the Trix editor. The model sanitizes it."""

    form_template: str = "fields/rich_text.html"

    def list_file_names(self, value: str | None) -> list[str]:
        return EMBEDDED_FILE_NAME.findall(value or "")
