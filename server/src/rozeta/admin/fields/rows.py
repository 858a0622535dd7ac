from collections.abc import Sequence
from dataclasses import dataclass, field, replace
from typing import Any

from starlette.datastructures import FormData
from starlette.requests import Request

from rozeta.admin.fields.text import Field
from rozeta.core.errors import InvalidInputError

Values = dict[str, Any]


async def serialize_values(request: Request, fields: Sequence[Field], values: Values) -> Values:
    return {
        item.name: await item.serialize_value(request, values[item.name])
        for item in fields
        if values.get(item.name) is not None
    }


@dataclass
class RowsField(Field):
    """Repeated groups of fields. A save replaces all the rows, so the form carries no row ids."""

    row_fields: Sequence[Field] = field(kw_only=True)
    add_label: str = field(kw_only=True)
    form_template: str = "fields/rows.html"

    def bind_row_fields(self, index: object) -> dict[str, Field]:
        """Return copies of `row_fields` whose input names include `index`."""
        return {
            item.name: replace(item, name=f"{self.name}.{index}.{item.name}")
            for item in self.row_fields
        }

    def read_value(self, record: object) -> list[Values]:
        return [
            {item.name: item.read_value(child) for item in self.row_fields}
            for child in getattr(record, self.name)
        ]

    def convert_input(self, submitted: list[Values]) -> list[Values]:
        return [self.convert_row(row, number) for number, row in enumerate(submitted, start=1)]

    def convert_row(self, row: Values, row_number: int) -> Values:
        values = {}
        for item in self.row_fields:
            try:
                values[item.name] = item.convert_input(row[item.name])
            except InvalidInputError as error:
                raise InvalidInputError(
                    f"Row {row_number}: {error.message}",
                    polish=f"Pozycja {row_number}, pole „{item.label}”. {error.polish}",
                ) from error
        return values

    async def parse_form_data(self, request: Request, form_data: FormData) -> list[Values]:
        return [
            {
                name: await item.parse_form_data(request, form_data)
                for name, item in self.bind_row_fields(index).items()
            }
            for index in form_data.getlist(self.id)
        ]

    async def serialize_value(self, request: Request, value: list[Values]) -> list[Values]:
        return [await serialize_values(request, self.row_fields, row) for row in value]
