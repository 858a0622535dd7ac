from dataclasses import dataclass
from datetime import date, datetime
from typing import Any

from starlette.datastructures import FormData
from starlette.requests import Request
from starlette_admin.fields import StringField

from rozeta.admin.formatting import format_value
from rozeta.core.errors import InvalidInputError
from rozeta.core.validation import normalize_time, validate_range
from rozeta.curia.money import convert_to_zloty, parse_grosze
from rozeta.imports.cells import parse_date, parse_decimal, parse_integer
from rozeta.imports.table import normalize_text
from rozeta.parishes.recurrence import get_start_instant


@dataclass
class Field(StringField):
    """A line of text. `width` is in twelfths of the form."""

    width: int = 12
    form_template: str = "fields/text.html"

    def read_value(self, record: object) -> Any:
        return getattr(record, self.name)

    def format_input(self, value: Any) -> Any:
        return format_value(value)

    def parse_text(self, text: str) -> object:
        return text

    def require_value(self) -> None:
        if self.required:
            raise InvalidInputError(
                f"{self.name} is required.", polish="Uzupełnij to pole.", field=self.name
            )

    def convert_input(self, submitted: Any) -> Any:
        """Return the value to store for the result of `parse_form_data`."""
        if text := normalize_text(submitted):
            return self.parse_text(text)
        self.require_value()
        return None

    def list_file_names(self, value: Any) -> list[str]:
        """Return the stored files to which `value` refers."""
        return []

    async def parse_form_data(self, request: Request, form_data: FormData) -> Any:
        submitted = form_data.get(self.id)
        return submitted if isinstance(submitted, str) else ""

    async def parse_query(self, request: Request) -> Any:
        return await self.parse_form_data(request, FormData(dict(request.query_params)))

    async def serialize_value(self, request: Request, value: Any) -> Any:
        return self.format_input(value)

    async def get_create_default(self, request: Request) -> Any:
        """A query parameter with the field's name prefills the form."""
        if request.query_params.get(self.name):
            return self.convert_input(await self.parse_query(request))
        return await super().get_create_default(request)


@dataclass
class TextAreaField(Field):
    rows: int = 4
    form_template: str = "fields/textarea.html"


@dataclass
class LinesField(TextAreaField):
    """A list of strings, one per line."""

    help_text: str | None = "Każdą pozycję wpisz w osobnym wierszu."

    def format_input(self, value: list[str]) -> str:
        return "\n".join(value)

    def convert_input(self, submitted: str) -> list[str]:
        return (super().convert_input(submitted) or "").splitlines()


@dataclass
class IntegerField(Field):
    width: int = 3
    minimum: int = 0
    maximum: int = 9999

    def parse_text(self, text: str) -> int:
        value = parse_integer(text)
        validate_range(value, field=self.name, minimum=self.minimum, maximum=self.maximum)
        return value


@dataclass
class CoordinateField(Field):
    width: int = 3

    def parse_text(self, text: str) -> float:
        return float(parse_decimal(text))


@dataclass
class MoneyField(Field):
    width: int = 3

    def format_input(self, value: int) -> str:
        return str(convert_to_zloty(value)).replace(".", ",")

    def parse_text(self, text: str) -> int:
        return parse_grosze(text)


@dataclass
class TimeField(Field):
    width: int = 3
    placeholder: str | None = "gg:mm"

    def parse_text(self, text: str) -> str:
        return normalize_time(text)


@dataclass
class DateField(Field):
    width: int = 3
    class_: str = "form-control date-input"
    placeholder: str | None = "dd.mm.rrrr"

    def parse_text(self, text: str) -> date:
        return parse_date(text)


@dataclass
class DateTimeField(Field):
    """A Warsaw wall-clock time."""

    width: int = 4
    class_: str = "form-control datetime-input"
    placeholder: str | None = "dd.mm.rrrr gg:mm"

    def parse_text(self, text: str) -> datetime:
        date_text, _, time_text = text.rpartition(" ")
        time_of_day = normalize_time(time_text)
        return get_start_instant(parse_date(date_text), time_of_day)
