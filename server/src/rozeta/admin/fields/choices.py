from collections.abc import Mapping
from dataclasses import dataclass, field
from typing import Any

from starlette.datastructures import FormData
from starlette.requests import Request

from rozeta.admin.fields.text import Field
from rozeta.admin.lookups import Labels, Lookup
from rozeta.admin.transactions import run_in_transaction
from rozeta.core.errors import InvalidInputError

BOOLEAN_LABELS = {True: "Tak", False: "Nie"}
DELETED_OPTION_LABEL = "Usunięty wpis"


def create_option_error(name: str, value: object) -> InvalidInputError:
    return InvalidInputError(
        f"{name} has no option {value!r}.", polish="Wybierz jedną z pozycji na liście."
    )


@dataclass
class SwitchField(Field):
    form_template: str = "fields/switch.html"

    def format_input(self, value: bool) -> str:
        return "True" if value else ""

    def convert_input(self, submitted: str) -> bool:
        return submitted == "True"


@dataclass
class ChoiceField(Field):
    labels: Mapping[Any, str] = field(kw_only=True)
    empty_label: str = "—"
    width: int = 4
    form_template: str = "fields/choice.html"

    def format_input(self, value: object) -> str:
        return str(value)

    def parse_text(self, text: str) -> object:
        for value in self.labels:
            if str(value) == text:
                return value
        raise create_option_error(self.name, text)


@dataclass
class CheckboxesField(ChoiceField):
    width: int = 12
    form_template: str = "fields/checkboxes.html"

    def convert_input(self, submitted: list[str]) -> list[object]:
        if not submitted:
            self.require_value()
        return [self.parse_text(text) for text in submitted]

    async def parse_form_data(self, request: Request, form_data: FormData) -> list[str]:
        return list(map(str, form_data.getlist(self.id)))

    async def serialize_value(self, request: Request, value: list[object]) -> list[str]:
        return list(map(str, value))


@dataclass
class LookupField(Field):
    """A searchable reference. The form's `parent_field` limits its options."""

    lookup: Lookup = field(kw_only=True)
    multiple: bool = False
    parent_field: str = ""
    placeholder: str | None = "Wybierz z listy"
    width: int = 6
    form_template: str = "fields/lookup.html"

    def convert_input(self, submitted: Labels) -> object:
        if DELETED_OPTION_LABEL in submitted.values():
            raise create_option_error(self.name, list(submitted))
        if not submitted:
            self.require_value()
        return list(submitted) if self.multiple else next(iter(submitted), None)

    async def load_labels(self, request: Request, ids: set[str]) -> Labels:
        labels = await run_in_transaction(request, self.lookup.load_labels, ids=ids) if ids else {}
        return labels | dict.fromkeys(ids - set(map(str, labels)), DELETED_OPTION_LABEL)

    async def parse_form_data(self, request: Request, form_data: FormData) -> Labels:
        return await self.load_labels(request, set(map(str, form_data.getlist(self.id))) - {""})

    async def serialize_value(self, request: Request, value: Any) -> Labels:
        return await self.load_labels(request, set(map(str, value if self.multiple else [value])))
