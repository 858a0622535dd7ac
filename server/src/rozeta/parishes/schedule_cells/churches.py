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
LOCALITY_ADJECTIVE = (
    r"(?:now|star|mal|duz|wielk|doln|gorn|\w+(?:sk|ck|dzk|ow))(?:a|i?ej?|[iy]m?|[iy]ch)"
)
LOCALITY_SUFFIX = (
    r"ow[ao]?|ewo?|ce|[iy]ca|[iy]n[aoy]?|[^aeo]no|iec|sko?|cko|wka|wek|a[nr]y|ola|dlo|adz"
    r"|cze|orze|ale|[^o]wie|sie|[oy]nie|(?:ie|o)rz"
)
LOCATIVE_SUFFIX = r"ach|[nw]ie|[ckz]u|cy|ce|oli"
LOCALITY_WORD = rf"(?:{LOCALITY_NOUN}|\w\w+(?:{LOCALITY_SUFFIX}))"
LOCALITY_NAME = (
    rf"(?:\w+ (?:{LOCALITY_NOUN})"
    rf"|(?:(?:{LOCALITY_ADJECTIVE}|{LOCALITY_NOUN})[. ]+)?{LOCALITY_WORD}"
    rf"|we? (?:{LOCALITY_ADJECTIVE} )?\w+(?:{LOCATIVE_SUFFIX}))"
    rf"(?: {LOCALITY_ADJECTIVE})?"
)


def parse_church(folded_text: str, original_text: str) -> Qualifiers:
    """Accept a phrase that starts with a kind of building, or has the form of a Polish locality."""
    if re.fullmatch(PARISH_CHURCH_NAME, folded_text):
        return Qualifiers(church_name=PARISH_CHURCH)
    # The optional prefix is the village in "Ulów - kaplica".
    if not re.fullmatch(
        f"(?:{LOCALITY_NAME} ?- ?)?(?:{BUILDING_NAME}.*|{LOCALITY_NAME})", folded_text
    ):
        raise ScheduleCellError(
            f"{original_text!r} is not recognized as a church or a locality.",
            polish=f"Nie wiadomo, czy „{original_text}” to miejsce Mszy Świętej. Jeśli tak, "
            "dopisz przed nazwą słowo „kościół” albo „kaplica”. Aplikacja pokaże zapis dosłownie.",
        )
    return Qualifiers(church_name=original_text)
