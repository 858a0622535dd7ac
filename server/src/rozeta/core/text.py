"""Polish text helpers."""

import unicodedata
from datetime import date

MONTH_NAMES_GENITIVE = (
    "stycznia", "lutego", "marca", "kwietnia", "maja", "czerwca",
    "lipca", "sierpnia", "września", "października", "listopada", "grudnia",
)  # fmt: skip
# Indexed by `date.weekday()`.
WEEKDAY_NAMES = ("poniedziałek", "wtorek", "środa", "czwartek", "piątek", "sobota", "niedziela")


def fold_text(text: str) -> str:
    """Lower-case `text`, strip its diacritics and collapse its whitespace, for comparisons."""
    # NFKD does not decompose "ł".
    decomposed = unicodedata.normalize("NFKD", text.casefold().replace("ł", "l"))
    letters = "".join(letter for letter in decomposed if not unicodedata.combining(letter))
    return " ".join(letters.split())


def format_day_month(value: date) -> str:
    """Return `value` as in "3 lutego"."""
    return f"{value.day} {MONTH_NAMES_GENITIVE[value.month - 1]}"
