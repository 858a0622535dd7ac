"""The write side of the starlette-admin backend."""

from collections.abc import Collection, Sequence

from psycopg.errors import UniqueViolation
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session
from starlette.requests import Request
from starlette_admin.exceptions import FormValidationError
from starlette_admin.fields import BaseField
from starlette_admin.types import RequestAction

from rozeta.accounts.audit import AuditAction
from rozeta.admin.fields.files import FileField
from rozeta.admin.fields.rows import Values, serialize_values
from rozeta.admin.fields.text import Field
from rozeta.admin.formatting import join_labels, truncate_text
from rozeta.admin.records import forms
from rozeta.admin.records.dependents import Dependent, list_dependents
from rozeta.admin.records.list_view import ListView
from rozeta.admin.records.stored_files import delete_unreferenced_files
from rozeta.admin.transactions import audit_request, run_in_transaction
from rozeta.admin.urls import build_url, get_relative_url
from rozeta.core.database import ModelT
from rozeta.core.dependencies import get_context
from rozeta.core.errors import DomainError

STALE_VERSION_MESSAGE = (
    "Ktoś inny zmienił ten wpis po otwarciu formularza. "
    "Nie zapisaliśmy Twoich zmian, żeby nie nadpisać cudzej pracy."
)


class RecordView(ListView[ModelT]):
    """A list with forms. Subclasses call their feature's services in `save_record`."""

    sections: Sequence[forms.Section] = ()
    create_label = "Dodaj wpis"
    duplicate_error = (forms.FORM_ERROR_KEY, "Taki wpis już istnieje. Popraw istniejący.")
    # Effects of a deletion that no foreign key shows.
    deletion_note = ""
    create_template = "form.html"
    edit_template = "form.html"

    def lock_record(self, session: Session, record_id: str) -> ModelT:
        return self.load_record(session, record_id, for_update=True)

    def save_record(self, session: Session, record: ModelT, values: Values) -> ModelT:
        """Store `values` and return the saved row. On creation, `record` is an empty instance."""
        forms.assign_values(record, values)
        self.store_record(session, record)
        return record

    def store_record(self, session: Session, record: ModelT) -> None:
        session.add(record)

    def delete_record(self, session: Session, record: ModelT) -> None:
        session.delete(record)

    def list_dependents(self, session: Session, record: ModelT) -> list[Dependent]:
        return list_dependents(session, record)

    def get_creation_label(self, session: Session, record: ModelT) -> str:
        """Override it where one form creates several rows, of which `record` is only one."""
        return self.get_record_label(session, record)

    def get_creation_url(self, request: Request) -> str:
        """The list's filters prefill the form, which then returns to the list."""
        names = (item.field.name for item in self.filters)
        defaults = {name: request.query_params.get(name) or None for name in names}
        return build_url(f"/{self.key}/create", _origin=get_relative_url(request), **defaults)

    def get_deletion_url(self, request: Request, record: ModelT) -> str:
        origin = request.query_params.get("_origin")
        return build_url(f"/{self.key}/delete", pk=self.get_record_id(record), _origin=origin)

    def list_form_fields(self, *, is_new: bool) -> list[Field]:
        return [
            field
            for section in self.sections
            for field in section.fields
            if not (field.exclude_from_create if is_new else field.exclude_from_edit)
        ]

    def read_values(self, record: ModelT) -> Values:
        fields = self.list_form_fields(is_new=False)
        return {field.name: field.read_value(record) for field in fields}

    def list_file_names(self, values: Values) -> set[str]:
        fields = self.list_form_fields(is_new=False)
        return {name for field in fields for name in field.list_file_names(values.get(field.name))}

    def audit_save(
        self, session: Session, request: Request, record: ModelT, stored: Values
    ) -> None:
        """`stored` holds the values before the save, and is empty for a new record."""
        values = self.read_values(record)
        if not stored:
            subject = f"{self.menu_label}: {self.get_creation_label(session, record)}"
            audit_request(session, request, AuditAction.CREATE, subject)
        elif values != stored:
            subject = self.get_audit_subject(session, record)
            fields = self.list_form_fields(is_new=False)
            labels = [field.label for field in fields if values[field.name] != stored[field.name]]
            audit_request(session, request, AuditAction.UPDATE, subject, join_labels(*labels))

    async def save_form(self, request: Request, record_id: str | None, data: Values) -> ModelT:
        fields = self.list_form_fields(is_new=record_id is None)
        version = (await request.form()).get(forms.VERSION_KEY)
        storage = get_context(request).storage
        # Both the old and the new files; the outcome decides which of them lose their reference.
        file_names: set[str] = set()

        def write_record(session: Session) -> ModelT:
            record, stored = self.model(), Values()
            if record_id is not None:
                record = self.lock_record(session, record_id)
                stored = self.read_values(record)
                if version != forms.compute_version(stored):
                    raise FormValidationError({forms.VERSION_KEY: STALE_VERSION_MESSAGE})
            file_names.update(self.list_file_names(stored))
            values = forms.convert_form(fields, data, stored)
            for field in fields:
                if isinstance(field, FileField):
                    values[field.name] = field.store_change(
                        storage,
                        data[field.name],
                        stored_value=stored.get(field.name),
                        saved_names=file_names,
                    )
            record = self.save_record(session, record, values)
            session.flush()
            record = self.load_record(session, self.get_record_id(record))
            self.audit_save(session, request, record, stored)
            return record

        try:
            return await run_in_transaction(request, write_record)
        except DomainError as error:
            raise forms.convert_domain_error(error, fields) from error
        except IntegrityError as error:
            if isinstance(error.orig, UniqueViolation):
                name, message = self.duplicate_error
                raise FormValidationError({name: message}) from error
            raise
        finally:
            await run_in_transaction(request, delete_unreferenced_files, storage, file_names)

    async def create(self, request: Request, data: Values) -> ModelT:
        return await self.save_form(request, None, data)

    async def edit(self, request: Request, pk: str, data: Values) -> ModelT:
        return await self.save_form(request, pk, data)

    async def delete(self, request: Request, pks: list[str]) -> int:
        def delete_records(session: Session) -> set[str]:
            file_names = set()
            for record_id in pks:
                record = self.lock_record(session, record_id)
                file_names |= self.list_file_names(self.read_values(record))
                subject = self.get_audit_subject(session, record)
                audit_request(session, request, AuditAction.DELETE, subject)
                self.delete_record(session, record)
            return file_names

        file_names = await run_in_transaction(request, delete_records)
        storage = get_context(request).storage
        await run_in_transaction(request, delete_unreferenced_files, storage, file_names)
        return len(pks)

    async def repr(self, obj: ModelT, request: Request) -> str:
        is_new = request.state.action == RequestAction.CREATE
        get_label = self.get_creation_label if is_new else self.get_record_label
        return truncate_text(await run_in_transaction(request, get_label, obj))

    async def serialize_record(self, request: Request, record: ModelT) -> Values:
        if request.state.action == RequestAction.LIST:
            return await super().serialize_record(request, record)
        values = self.read_values(record)
        # After an error, the form keeps the version with which it was first opened.
        form = await request.form()
        request.state.version = form.get(forms.VERSION_KEY, forms.compute_version(values))
        request.state.record_label = await self.repr(record, request)
        return await serialize_values(request, self.list_form_fields(is_new=False), values)

    def get_fields_list(
        self, request: Request, *, include_nested: bool = False, action: RequestAction | None = None
    ) -> Sequence[BaseField]:
        action = action or request.state.action
        if action == RequestAction.LIST:
            return self.columns
        return self.list_form_fields(is_new=action == RequestAction.CREATE)

    async def validate_fields(
        self, request: Request, data: Values, exclude: Collection[str] = ()
    ) -> None:
        """`save_form` validates the fields when it converts them."""

    def resolve_form_layout(
        self, request: Request, obj: object = None, errors: object = None
    ) -> None:
        """form.html renders `sections` instead."""

    def can_create(self, request: Request) -> bool:
        return True

    def can_edit(self, request: Request) -> bool:
        return True

    def can_delete(self, request: Request) -> bool:
        return True
