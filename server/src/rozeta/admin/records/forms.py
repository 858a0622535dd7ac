"""Form layout, conversion and error reporting."""

import hashlib
from collections.abc import Sequence

from starlette_admin.exceptions import FormValidationError

from rozeta.admin.fields.rows import Values
from rozeta.admin.fields.text import Field
from rozeta.core.errors import DomainError, InvalidInputError

# Keys of the errors that belong to no field.
FORM_ERROR_KEY = "_form"
VERSION_KEY = "_version"


class Section:
    def __init__(self, title: str, *fields: Field, description: str = "") -> None:
        self.title = title
        self.fields = fields
        self.description = description


def compute_version(values: Values) -> str:
    """Hash a record's stored `values`, so that a write from any source changes its version."""
    return hashlib.sha256(repr(values).encode()).hexdigest()


def convert_form(fields: Sequence[Field], submitted: Values, stored: Values) -> Values:
    values: Values = {}
    errors: dict[str | int, str] = {}
    for field in fields:
        stored_value = stored.get(field.name)
        # An input can be less precise than its column, as with the seconds of a time.
        if stored_value is not None and submitted[field.name] == field.format_input(stored_value):
            values[field.name] = stored_value
            continue
        try:
            values[field.name] = field.convert_input(submitted[field.name])
        except InvalidInputError as error:
            errors[field.name] = error.polish
    if errors:
        raise FormValidationError(errors)
    return values


def assign_values(record: object, values: Values) -> None:
    """Set the attributes of `record`, and report the errors of all its validators at once."""
    errors: dict[str | int, str] = {}
    for name, value in values.items():
        try:
            setattr(record, name, value)
        except InvalidInputError as error:
            errors[name] = error.polish
    if errors:
        raise FormValidationError(errors)


def convert_domain_error(error: DomainError, fields: Sequence[Field]) -> FormValidationError:
    candidates = (error.field, f"{error.field}_id")
    name = next((field.name for field in fields if field.name in candidates), FORM_ERROR_KEY)
    return FormValidationError({name: error.polish})
