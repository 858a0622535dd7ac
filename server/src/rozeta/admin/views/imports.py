"""Templates, exports, and imports in two steps: a preview, and then Apply."""

import time
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy.orm import Session
from starlette.requests import Request
from starlette.responses import Response
from starlette_admin.routing import route

from rozeta.accounts.audit import AuditAction
from rozeta.admin.access import BURSARS, CHANCELLORS, EDITORS, STAFF, Roles, has_role, require_role
from rozeta.admin.fields.files import read_uploads
from rozeta.admin.page_view import PageView
from rozeta.admin.transactions import audit_request, run_in_transaction
from rozeta.admin.urls import build_url, redirect_with_message
from rozeta.core.clock import get_today
from rozeta.core.errors import DomainError, NotFoundError
from rozeta.core.storage import FileStore
from rozeta.core.text import fold_text
from rozeta.imports.export import Rows, write_csv, write_xlsx
from rozeta.imports.importer import AnyImporter, run_import
from rozeta.imports.report import ImportReport
from rozeta.imports.table import MAX_FILE_BYTES
from rozeta.liturgy.import_template import iterate_template_rows
from rozeta.registry import IMPORTERS
from rozeta.settings import Settings

PENDING_FILE_LIFETIME = timedelta(days=1)
FILE_FORMATS = {
    "xlsx": (write_xlsx, "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"),
    "csv": (write_csv, "text/csv"),
}


@dataclass(frozen=True)
class ImportKind:
    roles: Roles
    description: str


# Each key is also the key of the view that lists the imported records.
IMPORT_KINDS = {
    "parishes": ImportKind(
        EDITORS,
        "Jedna parafia w wierszu. Godziny Mszy wpisz zwyczajnie: „8.00, 18.00 (zimą 17.00)”.",
    ),
    "readings": ImportKind(
        EDITORS,
        "Szablon wymienia każdy obchód i cykl. Uzupełnij sigla i tekst; puste wiersze są pomijane.",
    ),
    "adoration": ImportKind(
        EDITORS, "Jedno miejsce w wierszu. Plik zastępuje wpisy tych dni, które wymienia."
    ),
    "clergy": ImportKind(
        CHANCELLORS, "Jeden duchowny w wierszu. Parafię wskaż identyfikatorem albo miejscowością."
    ),
    "cash": ImportKind(BURSARS, "Jeden zapis w wierszu. Kwoty w złotych, obciążenia z minusem."),
}


def get_importer(request: Request) -> AnyImporter:
    kind = request.path_params["kind"]
    if kind not in IMPORT_KINDS:
        raise NotFoundError(f"Import kind {kind!r} does not exist.")
    require_role(request, IMPORT_KINDS[kind].roles)
    return IMPORTERS[kind]


def summarize_report(report: ImportReport) -> str:
    refused_count = len({issue.row_number for issue in report.errors})
    return (
        f"Nowe: {len(report.created)}, zmienione: {len(report.updated)}, "
        f"bez zmian: {report.unchanged_count}, odrzucone: {refused_count}"
    )


def create_download(importer: AnyImporter, rows: Rows, *, name: str, extension: str) -> Response:
    if extension not in FILE_FORMATS:
        raise NotFoundError(f"extension {extension!r} is not one of {list(FILE_FORMATS)}.")
    write_table, media_type = FILE_FORMATS[extension]
    file_name = f"{fold_text(importer.label).replace(' ', '-')}-{name}.{extension}"
    headers = {"Content-Disposition": f'attachment; filename="{file_name}"'}
    return Response(write_table(importer.row_model, rows), headers=headers, media_type=media_type)


class PendingFiles(FileStore):
    """Holds an upload between its preview and Apply, which may reach different processes."""

    def delete_expired_files(self) -> None:
        cutoff = time.time() - PENDING_FILE_LIFETIME.total_seconds()
        for path in self.directory.iterdir():
            if path.stat().st_mtime < cutoff:
                self.delete_file(path.name)

    def read_file(self, file_name: str, *, kind: str) -> bytes:
        path = self.get_path(file_name)
        if path.suffix != f".{kind}" or not path.is_file():
            raise NotFoundError(
                f"Pending import {file_name!r} does not exist.",
                polish="Ten plik został już zaimportowany albo jego podgląd wygasł.",
            )
        return path.read_bytes()


class ImportPage(PageView):
    path = "/imports"
    roles = STAFF
    menu_label = "Import i eksport"
    description = "Wczytaj wiele wpisów naraz z Excela albo pobierz obecne dane."

    def __init__(self, settings: Settings) -> None:
        super().__init__()
        self.pending_files = PendingFiles(settings.media_directory / "imports")

    @route("")
    async def list_imports(self, request: Request) -> Response:
        kinds = {key: kind for key, kind in IMPORT_KINDS.items() if has_role(request, kind.roles)}
        return self.render_page(request, "imports.html", kinds=kinds, importers=IMPORTERS)

    @route("/{kind}", methods=["GET", "POST"])
    async def preview_import(self, request: Request) -> Response:
        importer = get_importer(request)

        def run_preview(session: Session, content: bytes) -> Response:
            report = run_import(session, importer=importer, content=content, dry_run=True)
            self.pending_files.delete_expired_files()
            file_name = self.pending_files.save_file(content, suffix=f".{importer.kind}")
            return self.render_preview(request, report, file_name)

        error_message = None
        if request.method == "POST":
            uploads = await read_uploads(await request.form(), "file")
            try:
                return await run_in_transaction(request, run_preview, next(iter(uploads), b""))
            except DomainError as error:
                error_message = error.polish
        return self.render_page(
            request,
            "import_upload.html",
            status_code=422 if error_message else 200,
            importer=importer,
            kind=IMPORT_KINDS[importer.kind],
            max_bytes=MAX_FILE_BYTES,
            error=error_message,
        )

    @route("/{kind}/apply", methods=["POST"])
    async def apply_import(self, request: Request) -> Response:
        importer = get_importer(request)
        form = await request.form()
        file_name = str(form.get("file_name", ""))

        def apply_file(session: Session) -> ImportReport:
            content = self.pending_files.read_file(file_name, kind=importer.kind)
            skip_invalid = "skip_invalid" in form
            report = run_import(
                session, importer=importer, content=content, skip_invalid=skip_invalid
            )
            if report.is_applied:
                summary = summarize_report(report)
                audit_request(session, request, AuditAction.IMPORT, importer.label, summary)
            return report

        report = await run_in_transaction(request, apply_file)
        if not report.is_applied:
            return self.render_preview(request, report, file_name, status_code=422)
        self.pending_files.delete_file(file_name)
        message = f"Import zakończony. {summarize_report(report)}."
        return redirect_with_message(request, build_url(f"/{importer.kind}/list"), message)

    def render_preview(
        self, request: Request, report: ImportReport, file_name: str, *, status_code: int = 200
    ) -> Response:
        return self.render_page(
            request,
            "import_preview.html",
            status_code=status_code,
            importer=get_importer(request),
            report=report,
            file_name=file_name,
        )

    @route("/{kind}/template.xlsx")
    async def download_template(self, request: Request) -> Response:
        importer = get_importer(request)

        def write_template(session: Session) -> Response:
            rows = iterate_template_rows(session) if importer.kind == "readings" else ()
            return create_download(importer, rows, name="szablon", extension="xlsx")

        return await run_in_transaction(request, write_template)

    @route("/{kind}/export.{extension}")
    async def download_export(self, request: Request) -> Response:
        importer = get_importer(request)

        def write_export(session: Session, extension: str) -> Response:
            audit_request(session, request, AuditAction.EXPORT, importer.label)
            rows = importer.export_rows(session)
            return create_download(importer, rows, name=str(get_today()), extension=extension)

        return await run_in_transaction(request, write_export, request.path_params["extension"])
