"""Routes that all record views share: deletion, row commands and private files."""

from collections.abc import Iterable
from typing import Any

from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session
from starlette.requests import Request
from starlette.responses import FileResponse, Response
from starlette_admin.helpers import back_url
from starlette_admin.routing import route

from rozeta.admin.access import STAFF, require_role
from rozeta.admin.page_view import PageView
from rozeta.admin.records.list_view import ListView
from rozeta.admin.records.record_view import RecordView
from rozeta.admin.transactions import audit_request, run_in_transaction
from rozeta.admin.urls import redirect_with_message
from rozeta.core.dependencies import get_context
from rozeta.core.errors import ConflictError, DomainError, ForbiddenError, NotFoundError


class RecordRoutes(PageView):
    roles = STAFF

    def __init__(self, views: Iterable[object]) -> None:
        super().__init__()
        self.views = {view.key: view for view in views if isinstance(view, ListView)}

    def get_view(self, request: Request) -> ListView[Any]:
        view = self.views.get(request.path_params["key"])
        if view is None:
            raise NotFoundError(f"View {request.path_params['key']!r} does not exist.")
        require_role(request, view.roles)
        return view

    @route("/{key}/delete", methods=["GET", "POST"])
    async def confirm_deletion(self, request: Request) -> Response:
        view = self.get_view(request)
        if not (isinstance(view, RecordView) and view.can_delete(request)):
            raise ForbiddenError(f"View {view.key!r} allows no deletion.")
        record_id = request.query_params.get("pk", "")
        record = await view.find_by_pk(request, record_id)
        label = await run_in_transaction(request, view.get_record_label, record)
        error_message = None
        if request.method == "POST":
            try:
                await view.delete(request, [record_id])
            except DomainError as error:
                error_message = error.polish
            except IntegrityError:
                error_message = "Wpis nie został usunięty, bo korzystają z niego inne dane."
            else:
                url = back_url(request, str(view.key))
                return redirect_with_message(request, url, f"Usunięto: {label}.")
        dependents = await run_in_transaction(request, view.list_dependents, record)
        return self.render_page(
            request,
            "delete.html",
            status_code=409 if error_message else 200,
            view=view,
            label=label,
            dependents=[item for item in dependents if item.row_count],
            error=error_message,
        )

    @route("/{key}/commands/{command}", methods=["POST"])
    async def run_command(self, request: Request) -> Response:
        view = self.get_view(request)
        name = request.path_params["command"]
        command = next((command for command in view.commands if command.name == name), None)
        if command is None:
            raise NotFoundError(f"View {view.key!r} has no command {name!r}.")

        def apply_command(session: Session) -> None:
            record = view.load_record(session, request.query_params.get("pk", ""), for_update=True)
            if not command.is_available(record):
                raise ConflictError(
                    f"Command {name!r} is unavailable for the record.",
                    polish="Ta czynność została już wykonana albo nie dotyczy tego wpisu.",
                )
            command.run(session, record, get_context(request).settings)
            subject = view.get_audit_subject(session, record)
            audit_request(session, request, command.audit_action, subject, command.label)

        await run_in_transaction(request, apply_command)
        url = back_url(request, str(view.key))
        return redirect_with_message(request, url, command.success_message)

    @route("/{key}/file")
    async def download_private_file(self, request: Request) -> Response:
        view = self.get_view(request)
        record = await view.find_by_pk(request, request.query_params.get("pk", ""))
        file_name = getattr(record, "file_name", None) or ""
        path = get_context(request).storage.private.get_path(file_name)
        if not path.is_file():
            raise NotFoundError(f"The record of view {view.key!r} has no private file.")
        return FileResponse(path, filename=f"{record.title}.pdf")
