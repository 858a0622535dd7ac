"""Exact conversion between amounts typed in złoty and integer grosze."""

import re
from decimal import Decimal

from rozeta.core.errors import InvalidInputError
from rozeta.core.text import fold_text
from rozeta.curia.models import validate_amount

CURRENCY = re.compile(r"^(?:zl|pln) ?| ?(?:zl\.?|pln)$")
# Accounting programs write a charge as "(19,99)" or "19,99-". In "20,-" the dash means no grosze.
ACCOUNTING_NEGATIVE = re.compile(r"^\((\d.*)\)$|^(.*\d)-$")
# A point or comma groups thousands only before the other one, since "1.234" is ambiguous.
AMOUNT = re.compile(
    r"""
    (?:(?P<minus>[-−–])|\+)?\ ?
    (?P<whole>
        \d{1,12}
        | \d{1,3}(?:\ \d{3}){1,3}
        | \d{1,3}(?:\.\d{3}){1,3}(?=,)
        | \d{1,3}(?:,\d{3}){1,3}(?=\.)
    )
    (?:[.,](?P<fraction>\d{1,2}|\d{4,20}))?
    """,
    re.VERBOSE,
)
# Spreadsheets export binary floats such as 19.989999999999998.
FLOAT_TOLERANCE_GROSZE = Decimal("0.00001")


def parse_grosze(text: str) -> int:
    """Read "1 234,50", "-19,99 zł" or "1234.5". A fraction of a grosz is an error."""
    number_text = ACCOUNTING_NEGATIVE.sub(r"-\1\2", CURRENCY.sub("", fold_text(text)))
    if match := AMOUNT.fullmatch(number_text):
        whole = re.sub(r"\D", "", match["whole"])
        exact_grosze = Decimal(f"{whole}.{match['fraction'] or 0}") * 100
        grosze = round(exact_grosze)
        if abs(exact_grosze - grosze) < FLOAT_TOLERANCE_GROSZE:
            return validate_amount(-grosze if match["minus"] else grosze)
    raise InvalidInputError(
        "Expected an amount in PLN with at most 2 decimals, such as 1 234,50 or -19,99 zł.",
        polish="Podaj kwotę w złotych, najwyżej z dwiema cyframi po przecinku, np. -1 234,50.",
        field="amount",
    )


def convert_to_zloty(grosze: int) -> Decimal:
    return Decimal(grosze).scaleb(-2)
