"""Base classes and parameter types of the API."""

import re
from datetime import date, datetime
from typing import Annotated, Generic, TypeVar

from fastapi import Path, Query
from pydantic import AfterValidator, BaseModel, BeforeValidator, ConfigDict
from pydantic.alias_generators import to_camel

from rozeta.core.clock import MAX_DATE, MIN_DATE
from rozeta.core.errors import InvalidInputError

MAX_BODY_BYTES = 256 * 1024
MAX_RECORD_ID = 2**31 - 1

ItemT = TypeVar("ItemT")


class Schema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class ItemList(Schema, Generic[ItemT]):
    """Subclass it per route, so that the generated client gets a readable type name."""

    items: list[ItemT]
    updated_at: datetime


class ItemPage(ItemList[ItemT], Generic[ItemT]):
    next_cursor: str | None


class ErrorResponse(Schema):
    code: str
    message: str


def require_iso_date(value: object) -> object:
    # Pydantic would also accept a Unix timestamp or a date with a time.
    if isinstance(value, date) or re.fullmatch(r"\d{4}-\d{2}-\d{2}", str(value)):
        return value
    raise InvalidInputError(f"{value!r} is not a date in the form YYYY-MM-DD.")


def validate_supported_date(value: date) -> date:
    if not MIN_DATE <= value <= MAX_DATE:
        raise InvalidInputError(
            f"Date {value} is outside the supported range {MIN_DATE} to {MAX_DATE}.",
            polish=f"Podaj datę z lat {MIN_DATE.year}–{MAX_DATE.year}.",
        )
    return value


def validate_date_range(start_date: date, end_date: date, *, max_day_count: int) -> None:
    if start_date > end_date:
        raise InvalidInputError(f"from={start_date} is after to={end_date}.")
    if (end_date - start_date).days >= max_day_count:
        raise InvalidInputError(
            f"from={start_date} and to={end_date} span more than {max_day_count} days."
        )


SupportedDate = Annotated[
    date, BeforeValidator(require_iso_date), AfterValidator(validate_supported_date)
]
FromDate = Annotated[SupportedDate, Query(alias="from")]
ToDate = Annotated[SupportedDate, Query(alias="to")]
PathId = Annotated[int, Path(alias="id", ge=1, le=MAX_RECORD_ID)]
