"""Polish display text for stored values."""

from datetime import date, datetime

from babel.numbers import format_currency

from rozeta.core.clock import WARSAW
from rozeta.core.text import WEEKDAY_NAMES, format_day_month
from rozeta.curia.money import convert_to_zloty

# Keyed by the stored weekday, where 0 is Sunday.
WEEKDAY_LABELS = {weekday: WEEKDAY_NAMES[weekday - 1].capitalize() for weekday in range(7)}


def format_value(value: object) -> str:
    match value:
        case None:
            return ""
        case bool():
            return "Tak" if value else "Nie"
        case datetime():
            return f"{value.astimezone(WARSAW):%d.%m.%Y %H:%M}"
        case date():
            return f"{value:%d.%m.%Y}"
        case float():
            return str(value).replace(".", ",")
    return str(value)


def format_weekday_date(value: date) -> str:
    return f"{WEEKDAY_NAMES[value.weekday()].capitalize()}, {format_day_month(value)}"


def format_money(grosze: int) -> str:
    return format_currency(convert_to_zloty(grosze), "PLN", locale="pl")


def join_labels(*labels: str | None) -> str:
    return ", ".join(filter(None, labels))


def truncate_text(text: str, max_length: int = 120) -> str:
    if len(text) <= max_length:
        return text
    whole_words = text[:max_length].rsplit(" ", maxsplit=1)[0]
    return f"{whole_words.rstrip(' .,:;')}…"
