"""Pasting a week of intentions, on the functions that the app uses."""

from sqlalchemy.orm import Session
from starlette.requests import Request
from starlette.responses import Response
from starlette_admin.exceptions import FormValidationError
from starlette_admin.routing import route

from rozeta.admin.access import EDITORS, get_account
from rozeta.admin.fields.rows import Values
from rozeta.admin.fields.text import TextAreaField
from rozeta.admin.page_view import PageView
from rozeta.admin.records import forms
from rozeta.admin.transactions import run_in_transaction
from rozeta.admin.urls import build_url, redirect_with_message
from rozeta.admin.views.parishes import PARISH_FIELD
from rozeta.core.clock import get_today
from rozeta.core.database import get_record
from rozeta.core.errors import InvalidInputError
from rozeta.parish_editing.access import ParishEditor
from rozeta.parish_editing.intentions import preview_intentions, publish_intentions
from rozeta.parish_editing.types import LINE_ERROR_LABELS
from rozeta.parishes.models import Parish

FIELDS = (
    PARISH_FIELD,
    TextAreaField(
        "text",
        "Tekst intencji",
        required=True,
        rows=12,
        help_text="Najpierw wiersz z datą („18 lipca, Poniedziałek”), a pod nim godziny "
        "z intencjami („6.30 + Helenę”), każda w osobnym wierszu.",
    ),
)


def publish_pasted_text(session: Session, *, account_id: int, parish_id: int, text: str) -> None:
    editor = ParishEditor(account_id, get_record(session, Parish, parish_id))
    publish_intentions(session, editor=editor, text=text)


class IntentionPastePage(PageView):
    path = "/paste-intentions"
    roles = EDITORS
    menu_label = "Wklej intencje"
    description = "Cały tydzień naraz, tak jak spisała go parafia."

    @route("", methods=["GET", "POST"])
    async def paste_intentions(self, request: Request) -> Response:
        if request.method != "POST":
            return self.render_form(request, {"parish_id": await PARISH_FIELD.parse_query(request)})
        form = await request.form()
        data = {field.name: await field.parse_form_data(request, form) for field in FIELDS}
        try:
            return await self.submit_text(request, data)
        except InvalidInputError as error:
            errors = forms.convert_domain_error(error, FIELDS).errors
        except FormValidationError as error:
            errors = error.errors
        return self.render_form(request, data, status_code=422, errors=errors)

    async def submit_text(self, request: Request, data: Values) -> Response:
        values = forms.convert_form(FIELDS, data, {})
        version = forms.compute_version(values)
        # The Publish button carries the previewed version, so a later edit gets a new preview.
        if (await request.form()).get(forms.VERSION_KEY) == version:
            account_id = get_account(request).id
            await run_in_transaction(request, publish_pasted_text, account_id=account_id, **values)
            list_url = build_url("/intentions/list", parish_id=values["parish_id"])
            return redirect_with_message(request, list_url, "Intencje zostały opublikowane.")
        return self.render_form(
            request,
            data | {"text": values["text"]},
            preview=await run_in_transaction(request, preview_intentions, **values),
            version=version,
            today=get_today(),
            error_labels=LINE_ERROR_LABELS,
        )

    def render_form(
        self, request: Request, data: Values, *, status_code: int = 200, **context: object
    ) -> Response:
        return self.render_page(
            request,
            "intention_paste.html",
            status_code=status_code,
            fields=FIELDS,
            data=data,
            **context,
        )
