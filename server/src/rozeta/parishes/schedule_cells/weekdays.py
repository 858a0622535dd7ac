"""Patterns and readers for weekdays. The patterns match text without diacritics."""

import re

from rozeta.parishes.schedule_cells.types import WORKDAYS, Qualifiers, ScheduleCellError
from rozeta.parishes.types import LAST_WEEK_OF_MONTH

# Indexed by weekday.
WEEKDAY_PATTERNS = (
    r"niedziel[aei]?|niedz|ndz?",
    r"poniedzial(?:ek|k(?:i|u|iem|ow|ami))|pon|pn",
    r"wtor(?:ek|k(?:i|u|iem|ow|ami))|wt",
    r"srod(?:[aey]|ami)?|sr",
    r"czwart(?:ek|k(?:i|u|iem|ow|ami))|cz[wk]?",
    r"piat(?:ek|k(?:i|u|iem|ow|ami))|pt",
    r"sobot(?:[aey]|ami)?|sob|so|sb",
)
ORDINAL_PATTERNS = {
    # A lower-case "i" is the conjunction.
    1: r"pierwsz[aey]|(?:(?-i:I)|1)(?:-?sz[aey])?",
    2: r"drug(?:a|ie?)|ii",
    3: r"trzeci[ae]?|iii",
    4: r"czwart[aey]|iv",
    LAST_WEEK_OF_MONTH: r"ostatni[ae]?",
}
EXCEPT = r"(?:poza|oprocz|z wyjatkiem) "
WEEKDAY = rf"(?:we? )?\b(?:{'|'.join(WEEKDAY_PATTERNS)})\b\.?"
WEEKDAY_RANGE = rf"(?:od {WEEKDAY} do {WEEKDAY}|{WEEKDAY} ?- ?{WEEKDAY}|{WEEKDAY})"
WEEKDAY_LIST = rf"(?:{EXCEPT})?{WEEKDAY_RANGE}(?:(?: ?, ?| i | oraz ){WEEKDAY_RANGE})*"
MONTHLY_WEEKDAY = rf"(?:we? )?(?:{'|'.join(ORDINAL_PATTERNS.values())})\.? {WEEKDAY}(?: miesiaca)?"
ALL_WORKDAYS = r"(?:(?:w )?dni powszednie|(?:w|na) tygodniu)\b"
REMAINING_DAYS = r"(?:w )?pozostale dni(?: tygodnia)?\b"


def find_weekdays(text: str) -> list[int]:
    return [
        weekday
        for word in re.findall(r"[a-z]+", text)
        for weekday, pattern in enumerate(WEEKDAY_PATTERNS)
        if re.fullmatch(pattern, word)
    ]


def parse_weekday_list(text: str) -> Qualifiers:
    weekdays: set[int] = set()
    for range_text in re.findall(WEEKDAY_RANGE, text):
        # The week ends on Sunday.
        bounds = [weekday or 7 for weekday in find_weekdays(range_text)]
        if bounds[0] > bounds[-1]:
            raise ScheduleCellError(f"The weekday range {range_text!r} runs backwards.")
        weekdays.update(weekday % 7 for weekday in range(bounds[0], bounds[-1] + 1))
    is_excluded = re.match(EXCEPT, text)
    return Qualifiers(weekdays=WORKDAYS - weekdays if is_excluded else frozenset(weekdays))


def parse_monthly_weekday(text: str) -> Qualifiers:
    week_of_month = next(
        number
        for number, pattern in ORDINAL_PATTERNS.items()
        if re.search(rf"\b(?:{pattern})\b", text.upper(), re.IGNORECASE)
    )
    return Qualifiers(weekdays=frozenset(find_weekdays(text)), week_of_month=week_of_month)
