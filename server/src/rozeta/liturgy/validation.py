"""Rules for the texts that editors write."""

from rozeta.core.errors import InvalidInputError
from rozeta.core.validation import validate_required_text

MAX_LINE_LENGTH = 300
MAX_PARAGRAPH_LENGTH = 3000
MAX_BODY_LENGTH = 20_000
MAX_ITEM_COUNT = 40


def clean_text(field: str, value: str | None, *, max_length: int) -> str:
    """Return `value` trimmed and with LF line ends; raise when it is blank or too long."""
    text = "\n".join((value or "").splitlines())
    return validate_required_text(text, field=field, max_length=max_length)


def clean_line(field: str, value: str | None) -> str:
    return clean_text(field, " ".join((value or "").split()), max_length=MAX_LINE_LENGTH)


def clean_items(field: str, values: list[str] | None) -> list[str]:
    """Return the non-blank `values`, each trimmed."""
    items = [
        clean_text(field, value, max_length=MAX_PARAGRAPH_LENGTH)
        for value in values or ()
        if value and value.strip()
    ]
    if len(items) > MAX_ITEM_COUNT:
        raise InvalidInputError(
            f"{field} has {len(items)} items; the limit is {MAX_ITEM_COUNT}.",
            polish=f"Lista może mieć najwyżej {MAX_ITEM_COUNT} pozycji.",
            field=field,
        )
    return items
