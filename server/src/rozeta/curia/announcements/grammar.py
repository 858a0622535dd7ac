"""Polish inflection and punctuation for the announcement template."""

from collections.abc import Sequence
from datetime import date

from rozeta.core.text import format_day_month
from rozeta.liturgical_calendar.types import Celebration, Rank

# Indexed by `date.weekday()`.
WEEKDAY_ADVERBIALS = (
    "w poniedziałek", "we wtorek", "w środę", "w czwartek", "w piątek", "w sobotę", "w niedzielę",
)  # fmt: skip
RANK_NOUNS = {
    Rank.SOLEMNITY: "uroczystość",
    Rank.FEAST: "święto",
    Rank.MEMORIAL: "wspomnienie",
    Rank.OPTIONAL: "wspomnienie dowolne",
}
# An ordo names persons in the genitive and mysteries in the nominative. The values are the
# genitive that follows a rank noun.
GENITIVE_PREFIXES = {
    "Św.": "św.",
    "Bł.": "bł.",
    "Świętych": "świętych",
    "Świętego": "Świętego",
    "Świętej": "Świętej",
    "Błogosławionych": "błogosławionych",
    "Najświętszego": "Najświętszego",
    "Najświętszej": "Najświętszej",
    "Niepokalanego": "Niepokalanego",
    "NMP": "NMP",
    "Matki": "Matki",
    "Jezusa": "Jezusa",
    "Katedry": "Katedry",
    "Wszystkich": "Wszystkich",
    "Chrzest Pański": "Chrztu Pańskiego",
    "Męczeństwo": "męczeństwa",
    "Narodzenie Pańskie": "Narodzenia Pańskiego",
    "Narodzenie": "Narodzenia",
    "Nawiedzenie": "Nawiedzenia",
    "Nawrócenie": "Nawrócenia",
    "Niepokalane Poczęcie": "Niepokalanego Poczęcia",
    "Objawienie Pańskie": "Objawienia Pańskiego",
    "Ofiarowanie Pańskie": "Ofiarowania Pańskiego",
    "Ofiarowanie": "Ofiarowania",
    "Podwyższenie": "Podwyższenia",
    "Przemienienie Pańskie": "Przemienienia Pańskiego",
    "Rocznica": "rocznicy",
    "Wniebowstąpienie Pańskie": "Wniebowstąpienia Pańskiego",
    "Wniebowzięcie": "Wniebowzięcia",
    "Zwiastowanie Pańskie": "Zwiastowania Pańskiego",
}


def format_celebration(celebration: Celebration) -> str:
    """Return a nominative phrase such as "święto Chrztu Pańskiego".

    A name with an unlisted prefix, such as "Wielki Czwartek", is already a complete phrase.
    """
    for prefix, genitive in GENITIVE_PREFIXES.items():
        if celebration.rank in RANK_NOUNS and celebration.name.startswith(prefix):
            remainder = celebration.name.removeprefix(prefix)
            return f"{RANK_NOUNS[celebration.rank]} {genitive}{remainder}"
    return celebration.name


def format_day(day: date, *, sunday: date) -> str:
    """Return "dziś" for `sunday`, and otherwise a phrase such as "we wtorek, 2 lutego"."""
    if day == sunday:
        return "dziś"
    return f"{WEEKDAY_ADVERBIALS[day.weekday()]}, {format_day_month(day)}"


def format_dated_sentence(day: date, clause: str, *, sunday: date) -> str:
    adverbial = format_day(day, sunday=sunday).capitalize()
    return f"{adverbial} {clause}" if day == sunday else f"{adverbial}, {clause}"


def format_time(time: str) -> str:
    """Return "07:00" as "7:00"."""
    return time.removeprefix("0")


def join_words(words: Sequence[str]) -> str:
    """Return "a, b i c"."""
    return " i ".join(filter(None, [", ".join(words[:-1]), words[-1]]))


def format_list(introduction: str, entries: Sequence[str]) -> str:
    return f"{introduction}:\n" + ";\n".join(f"– {entry}" for entry in entries) + "."
