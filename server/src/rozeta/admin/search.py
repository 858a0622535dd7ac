"""Text matching in SQL that ignores letter case and Polish diacritics."""

import re
from collections.abc import Sequence
from typing import Any

from sqlalchemy import (
    ColumnElement,
    SQLColumnExpression,
    Text,
    and_,
    cast,
    false,
    func,
    or_,
    select,
    true,
)
from sqlalchemy.orm import InstrumentedAttribute

from rozeta.core.text import fold_text

Expression = SQLColumnExpression[Any]
Parents = Sequence[InstrumentedAttribute[Any]]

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


def build_pattern_clause(
    expression: Expression, pattern: str, parents: Parents
) -> ColumnElement[bool]:
    clause = cast(expression, Text).regexp_match(pattern, flags="i")
    for parent in parents:
        [(foreign_key, primary_key)] = parent.property.local_remote_pairs
        if getattr(expression, "table", None) is primary_key.table:
            # A join would match a parent's text again for each of its children.
            clause = foreign_key.in_(select(primary_key).where(clause))
    return clause


def build_search_clause(
    expressions: Sequence[Expression], term: str, *, parents: Parents = ()
) -> ColumnElement[bool]:
    """Match the rows in which each word of `term` occurs in one of `expressions`.

    An expression may be a column of one of the many-to-one relationships in `parents`.
    """
    word_clauses = (
        or_(
            false(),
            *(build_pattern_clause(expression, pattern, parents) for expression in expressions),
        )
        for pattern in map(build_word_pattern, fold_text(term[:MAX_TERM_LENGTH]).split())
    )
    return and_(true(), *word_clauses)
