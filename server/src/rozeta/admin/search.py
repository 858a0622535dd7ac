"""Text matching in SQL that ignores letter case and Polish diacritics."""

import re
from collections.abc import Iterable
from typing import Any

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, func, true

from rozeta.core.text import fold_text

Expression = SQLColumnExpression[Any]

MAX_TERM_LENGTH = 200
LETTER_PATTERNS = {
    "a": "[aąĄ]", "c": "[cćĆ]", "e": "[eęĘ]", "l": "[lłŁ]",
    "n": "[nńŃ]", "o": "[oóÓ]", "s": "[sśŚ]", "z": "[zźżŹŻ]",
}  # fmt: skip


def fold_expression(expression: Expression) -> ColumnElement[str]:
    # lower() leaves non-ASCII capitals unchanged in a database with the C locale.
    return func.lower(func.translate(expression, "ąćęłńóśźżĄĆĘŁŃÓŚŹŻ", "acelnoszz" * 2))


def build_word_pattern(folded_word: str) -> str:
    """A regular expression scans rows several times faster than `fold_expression` converts them."""
    return "".join(LETTER_PATTERNS.get(letter, re.escape(letter)) for letter in folded_word)


def build_search_clause(expressions: Iterable[Expression], term: str) -> ColumnElement[bool]:
    """Match the rows in which each word of `term` occurs in one of `expressions`."""
    text = func.concat_ws(" ", *expressions)
    patterns = map(build_word_pattern, fold_text(term[:MAX_TERM_LENGTH]).split())
    return and_(true(), *(text.regexp_match(pattern, flags="i") for pattern in patterns))
