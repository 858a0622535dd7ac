"""Patterns and the reader for church names. The patterns match text without diacritics."""

import re

from rozeta.parishes.schedule_cells.types import PARISH_CHURCH, Qualifiers, ScheduleCellError

CHURCH_NOUN = (
    r"(?i:(?:(?:dolny|gorny)m? )?kosci(?:ol|ele)|k-l|kaplic[ay]|fili[aei]|szpitalu?|klasztor(?:ze)?"
    r"|szko(?:la|le)|budyn(?:ek|ku) szkoly)\b"
)
PARISH_CHURCH_NAME = r"(?:w )?kosci(?:ol|ele)(?: parafialnym?)?|fara|parafia"
BUILDING_NAME = rf"(?:we? )?(?:{CHURCH_NOUN}|(?:domu?|dps|hospicjum|sanktuarium|pw)\b)"
LOCALITY_NOUN = r"kol|kolonia|osiedle|wola|wolka|majdan|huta|ruda|wies|gora|woda|leka|kamien"
LOCALITY_ADJECTIVE = r"(?:now|star|mal|wielk|doln|gorn)(?:a|i?ej?|[iy]m?|[iy]ch) "
LOCALITY_SUFFIX = (
    r"ow[ao]?|ewo?|ce|[iy]ca|[iy]n[aoy]?|[^aeo]no|iec|sko?|cko|wka|wek|any|ola|dlo|adz"
    r"|cze|rze|ale|[sw]ie|[oy]nie|(?:ie|o)rz"
)
LOCALITY_NAME = (
    rf"(?:\w+ )?(?:{LOCALITY_NOUN})\b"
    rf"|(?:{LOCALITY_ADJECTIVE})?\w\w+(?:{LOCALITY_SUFFIX})\b"
    # The locative case, as in "w Ulowie".
    rf"|we? (?:{LOCALITY_ADJECTIVE})?\w+(?:ach|[nw]ie|[ckz]u|cy|ce|oli)\b"
)


def parse_church(folded_text: str, original_text: str) -> Qualifiers:
    """Accept a phrase that starts with a kind of building, or has the form of a Polish locality."""
    if re.fullmatch(PARISH_CHURCH_NAME, folded_text):
        return Qualifiers(church_name=PARISH_CHURCH)
    if not re.match(f"{BUILDING_NAME}|{LOCALITY_NAME}", folded_text):
        raise ScheduleCellError(
            f"{original_text!r} is not recognized as a church or a locality.",
            polish=f"Nie wiadomo, czy „{original_text}” to miejsce Mszy Świętej. Jeśli tak, "
            "dopisz przed nazwą słowo „kościół” albo „kaplica”. Aplikacja pokaże zapis dosłownie.",
        )
    return Qualifiers(church_name=original_text)
