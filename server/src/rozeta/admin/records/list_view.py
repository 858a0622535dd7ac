"""The read side of the starlette-admin backend."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from typing import Any, Generic

from sqlalchemy import Select, SQLColumnExpression, String, func, inspect, select
from sqlalchemy.orm import InstrumentedAttribute, Session, selectinload
from starlette.requests import Request
from starlette_admin.filters.base import FilterGroup
from starlette_admin.views import BaseModelView

from rozeta.accounts.audit import AuditAction
from rozeta.admin.access import RestrictedView
from rozeta.admin.records.columns import Column, Filter
from rozeta.admin.search import Expression, build_search_clause, fold_expression
from rozeta.admin.transactions import run_in_transaction
from rozeta.admin.urls import build_url
from rozeta.core.database import ModelT
from rozeta.core.errors import ForbiddenError, InvalidInputError, NotFoundError
from rozeta.settings import Settings

Clause = SQLColumnExpression[bool]

PAGE_SIZE = 25


@dataclass(frozen=True)
class Command:
    """A button on each row for which `is_available` holds."""

    name: str
    label: str
    success_message: str
    run: Callable[[Session, Any, Settings], None]
    is_available: Callable[[Any], bool]
    audit_action: AuditAction = AuditAction.UPDATE


class ListView(RestrictedView, BaseModelView, Generic[ModelT]):
    """A read-only list. Rows load `parents` and `children`. A search can cover `parents`."""

    model: type[ModelT]
    columns: Sequence[Column] = ()
    filters: Sequence[Filter] = ()
    search_columns: Sequence[Expression] = ()
    default_order: Sequence[Expression] = ()
    parents: Sequence[InstrumentedAttribute[Any]] = ()
    children: Sequence[InstrumentedAttribute[Any]] = ()
    base_clauses: Sequence[Clause] = ()
    commands: Sequence[Command] = ()
    import_kind: str | None = None
    empty_message = "Nie ma tu jeszcze żadnych wpisów."
    page_size = PAGE_SIZE
    page_size_options = (PAGE_SIZE, 200)

    def __init__(self) -> None:
        mapper = inspect(self.model)
        self.primary_key = mapper.primary_key[0]
        self.pk_attr = self.primary_key.name
        self.load_options = list(map(selectinload, (*self.parents, *self.children)))
        self.fields = self.columns
        self.sortable_fields = [
            column.name
            for column in self.columns
            if column.name in mapper.columns and not column.name.endswith("_id")
        ]
        super().__init__()

    @property
    def url(self) -> str:
        return build_url(f"/{self.key}/list")

    def get_record_id(self, record: ModelT) -> str:
        return str(getattr(record, self.primary_key.name))

    def get_record_label(self, session: Session, record: ModelT) -> str:
        return str(getattr(record, self.columns[0].name))

    def get_audit_subject(self, session: Session, record: ModelT) -> str:
        return f"{self.menu_label}: {self.get_record_label(session, record)}"

    def build_search_clause(self, session: Session, term: str) -> Clause:
        return build_search_clause(self.search_columns, term, parents=self.parents)

    def summarize_list(self, session: Session, query: Select[ModelT]) -> str:
        """Return a line about all the matching rows, such as their sum."""
        return ""

    def build_query(self, session: Session, clauses: list[Clause], term: str) -> Select[ModelT]:
        query = select(self.model).where(*self.base_clauses, *clauses)
        return query.where(self.build_search_clause(session, term)) if term else query

    def build_order(self, request: Request) -> list[Expression]:
        name, _, direction = request.query_params.get("sort", "").rpartition("__")
        if name not in (self.sortable_fields or ()):
            return [*self.default_order, self.primary_key]
        column = getattr(self.model, name)
        key = fold_expression(column) if isinstance(column.type, String) else column
        return [key.desc().nulls_last() if direction == "desc" else key, self.primary_key]

    async def parse_filters(self, request: Request) -> list[Clause]:
        """Also stores the typed values and their errors in `request.state`, for the template."""
        clauses: list[Clause] = []
        request.state.filter_values, request.state.filter_errors = {}, {}
        for item in self.filters:
            name = item.field.name
            request.state.filter_values[name] = await item.field.parse_query(request)
            try:
                value = item.field.convert_input(request.state.filter_values[name])
            except InvalidInputError as error:
                request.state.filter_errors[name] = error.polish
                continue
            if value is not None and item.build_clause:
                clauses.append(item.build_clause(value))
            elif value is not None:
                clauses.append(getattr(self.model, name) == value)
        return clauses

    def load_record(self, session: Session, record_id: str, *, for_update: bool = False) -> ModelT:
        not_found_error = NotFoundError(f"{self.model.__name__} {record_id!r} does not exist.")
        try:
            key = self.primary_key.type.python_type(record_id)
        except ValueError:
            raise not_found_error from None
        query = (
            select(self.model)
            .where(self.primary_key == key)
            .options(*self.load_options)
            .execution_options(populate_existing=True)
        )
        record = session.scalar(query.with_for_update(key_share=True) if for_update else query)
        if record is None:
            raise not_found_error
        return record

    async def find_all(
        self,
        request: Request,
        skip: int = 0,
        limit: int = PAGE_SIZE,
        q: str | None = None,
        sorts: Sequence[tuple[str, str]] | None = None,
        filters: FilterGroup | None = None,
    ) -> Sequence[ModelT]:
        def load_page(session: Session, clauses: list[Clause]) -> Sequence[ModelT]:
            query = self.build_query(session, clauses, q or "").order_by(*self.build_order(request))
            query = query.options(*self.load_options)
            return session.scalars(query.offset(skip).limit(limit)).all()

        return await run_in_transaction(request, load_page, await self.parse_filters(request))

    async def count(
        self, request: Request, q: str | None = None, filters: FilterGroup | None = None
    ) -> int:
        def count_rows(session: Session, clauses: list[Clause]) -> int:
            query = self.build_query(session, clauses, q or "")
            request.state.list_summary = self.summarize_list(session, query)
            return session.scalars(select(func.count()).select_from(query.subquery())).one()

        return await run_in_transaction(request, count_rows, await self.parse_filters(request))

    async def find_by_pk(self, request: Request, pk: str) -> ModelT:
        return await run_in_transaction(request, self.load_record, pk)

    async def find_by_pks(self, request: Request, pks: list[str]) -> list[ModelT]:
        return [await self.find_by_pk(request, pk) for pk in pks]

    async def serialize(
        self,
        obj: ModelT,
        request: Request,
        include_relationships: bool = True,
        include_select2: bool = False,
    ) -> dict[str, Any]:
        return await self.serialize_record(request, obj)

    async def serialize_record(self, request: Request, record: ModelT) -> dict[str, Any]:
        return {
            self.primary_key.name: self.get_record_id(record),
            "cells": [await column.build_cell(request, record) for column in self.columns],
            "commands": [command for command in self.commands if command.is_available(record)],
        }

    async def get_all_actions(self, request: Request) -> list[dict[str, Any]]:
        return []

    def can_create(self, request: Request) -> bool:
        return False

    def can_edit(self, request: Request) -> bool:
        return False

    def can_delete(self, request: Request) -> bool:
        return False

    async def create(self, request: Request, data: dict[str, Any]) -> ModelT:
        raise ForbiddenError(f"View {self.key!r} is read-only.")

    async def edit(self, request: Request, pk: str, data: dict[str, Any]) -> ModelT:
        raise ForbiddenError(f"View {self.key!r} is read-only.")

    async def delete(self, request: Request, pks: list[str]) -> int:
        raise ForbiddenError(f"View {self.key!r} is read-only.")
