"""Text matching in SQL that ignores letter case and Polish diacritics."""

from collections.abc import Iterable
from typing import Any

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, func, true

from rozeta.core.text import fold_text

Expression = SQLColumnExpression[Any]


def fold_expression(expression: Expression) -> ColumnElement[str]:
    # lower() leaves non-ASCII capitals unchanged in a database with the C locale.
    return func.lower(func.translate(expression, "ąćęłńóśźżĄĆĘŁŃÓŚŹŻ", "acelnoszz" * 2))


def build_search_clause(expressions: Iterable[Expression], term: str) -> ColumnElement[bool]:
    """Match the rows in which each word of `term` occurs in one of `expressions`."""
    text = fold_expression(func.concat_ws(" ", *expressions))
    return and_(true(), *(text.contains(word, autoescape=True) for word in fold_text(term).split()))
