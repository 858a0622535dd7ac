"""Pydantic field types for cells as people type them in a Polish spreadsheet."""

import re
from collections.abc import Mapping
from datetime import date
from decimal import Decimal
from enum import StrEnum
from typing import Annotated, TypeVar

from pydantic import BeforeValidator

from rozeta.core.errors import InvalidInputError
from rozeta.core.schemas import validate_supported_date
from rozeta.core.text import MONTH_NAMES_GENITIVE, fold_text
from rozeta.imports.table import normalize_header

ChoiceT = TypeVar("ChoiceT", bound=StrEnum)

ROMAN_MONTHS = ("i", "ii", "iii", "iv", "v", "vi", "vii", "viii", "ix", "x", "xi", "xii")
MONTH_PREFIXES = tuple(fold_text(name)[:3] for name in MONTH_NAMES_GENITIVE)
DATE_SUFFIX = r"(?: ?r\.?| roku|[ t]0?0:00(?::00)?)?"
YEAR_FIRST_DATE = re.compile(
    r"(?P<year>\d{4})[-./](?P<month>\d{1,2})[-./](?P<day>\d{1,2})" + DATE_SUFFIX
)
DAY_FIRST_DATE = re.compile(
    r"(?P<day>\d{1,2})[-./ ] ?(?P<month>\d{1,2}|[a-z]+)[-./ ] ?(?P<year>\d{4})" + DATE_SUFFIX
)
DECIMAL_NUMBER = re.compile(r"[+-]?(?:\d{1,15}|\d{1,3}(?: \d{3}){1,4})(?:[.,]\d{1,20})?")


def parse_month(text: str) -> int:
    """Read folded `text` as a month's number, Roman numeral or Polish name; raise ValueError."""
    if text.isdigit():
        return int(text)
    if text in ROMAN_MONTHS:
        return ROMAN_MONTHS.index(text) + 1
    return MONTH_PREFIXES.index(text[:3]) + 1


def parse_date(text: str) -> date:
    """Read 2027-02-03, 3.02.2027, 03/02/2027, 3 II 2027 or "3 lutego 2027 r."."""
    error = InvalidInputError(
        "Expected an existing date with a four-digit year, such as 2027-02-03 or 3.02.2027.",
        polish="Podaj istniejącą datę z czterocyfrowym rokiem, np. 3.02.2027.",
    )
    folded_text = fold_text(text)
    match = YEAR_FIRST_DATE.fullmatch(folded_text) or DAY_FIRST_DATE.fullmatch(folded_text)
    if match is None:
        raise error
    try:
        value = date(int(match["year"]), parse_month(match["month"]), int(match["day"]))
    except ValueError:
        raise error from None
    return validate_supported_date(value)


def parse_decimal(text: str) -> Decimal:
    """Read a number with a decimal comma or point, and optional spaces between thousands."""
    folded_text = fold_text(text).replace("−", "-")
    if not DECIMAL_NUMBER.fullmatch(folded_text):
        raise InvalidInputError(
            "Expected a number such as 50.53 or 1 234,50.", polish="Podaj liczbę, np. 50,53."
        )
    return Decimal(folded_text.replace(" ", "").replace(",", "."))


def parse_integer(text: str) -> int:
    number = parse_decimal(text)
    if number != number.to_integral_value():
        raise InvalidInputError("Expected an integer.", polish="Podaj liczbę całkowitą.")
    return int(number)


def create_choice_validator(labels: Mapping[ChoiceT, str]) -> BeforeValidator:
    """Accept each enum member in `labels` by its value or its Polish label, in any letter case."""
    members = {
        normalize_header(spelling): member
        for member, label in labels.items()
        for spelling in (member.value, label)
    }

    def parse_choice(text: str) -> ChoiceT:
        if member := members.get(normalize_header(text)):
            return member
        raise InvalidInputError(
            f"Expected one of: {', '.join(labels)}.",
            polish=f"Dozwolone wartości: {', '.join(labels.values())}.",
        )

    return BeforeValidator(parse_choice)


DateCell = Annotated[date, BeforeValidator(parse_date)]
IntegerCell = Annotated[int, BeforeValidator(parse_integer)]
