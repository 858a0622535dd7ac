"""Reads the dates of a pasted list of intentions: its date range and its day headings."""

import re
from contextlib import suppress
from dataclasses import dataclass
from datetime import date, timedelta

from rozeta.core.clock import MAX_DATE, MIN_DATE
from rozeta.core.text import MONTH_NAMES_GENITIVE, WEEKDAY_NAMES, fold_text
from rozeta.imports.cells import ROMAN_MONTHS
from rozeta.parish_editing.types import LineError, LineErrorCode

MONTH_NUMBERS = {
    fold_text(name): number
    for names in (MONTH_NAMES_GENITIVE, ROMAN_MONTHS)
    for number, name in enumerate(names, start=1)
}
WEEKDAY_ABBREVIATIONS = {
    "pon": 0, "pn": 0, "wt": 1, "śr": 2, "czw": 3, "pt": 4, "sob": 5, "niedz": 6, "ndz": 6, "nd": 6,
}  # fmt: skip
WEEKDAY_FORMS = {name: index for index, name in enumerate(WEEKDAY_NAMES)} | WEEKDAY_ABBREVIATIONS
WEEKDAY_INDEXES = {fold_text(name): index for name, index in WEEKDAY_FORMS.items()}

DASHES = "–—-"
SEPARATOR = rf"[ ,:(){DASHES}]{{0,5}}"
# Roman numerals must be upper-case, because "5 i" also means "5 and".
ROMAN_MONTH = f"(?-i:{'|'.join(ROMAN_MONTHS).upper()})"
MONTH = "|".join([*MONTH_NAMES_GENITIVE, *map(fold_text, MONTH_NAMES_GENITIVE), ROMAN_MONTH])
WEEKDAY = rf"(?<![^\W0-9])(?P<weekday>{'|'.join([*WEEKDAY_FORMS, *WEEKDAY_INDEXES])})\b\.?"
DATE = (
    rf"(?P<day>[0-9]{{1,2}})(?:[./](?P<month>0?[1-9]|1[0-2])|\.? ?(?P<month_name>{MONTH}))\b"
    r"(?:[./ ] ?(?P<year>[0-9]{4})(?: ?r(?:oku)?\b)?)?\.?"
)
DATE_PATTERN = re.compile(DATE, re.I)
RANGE_PATTERN = re.compile(rf"(?:od )?(?P<start>[0-9].{{0,25}}?) ?(?:[{DASHES}]|do) ?{DATE}", re.I)
DATE_FIRST_HEADING = re.compile(rf"{DATE}{SEPARATOR}(?:{WEEKDAY}{SEPARATOR})?", re.I)
SUNDAY_NUMBER = r"[0-9]{1,2}\.? (?=niedziela)"
NAME_FIRST_HEADING = re.compile(
    rf"(?P<name>(?:{SUNDAY_NUMBER}|[^0-9+†]{{0,40}}?){WEEKDAY}[^0-9+†]{{0,80}}?)"
    rf"{SEPARATOR}{DATE}\)?",
    re.I,
)
WEEKDAY_FIRST_HEADING = re.compile(rf"{WEEKDAY}{SEPARATOR}(?:{DATE}{SEPARATOR})?", re.I)
SENTENCE_CONTINUATION = re.compile(r"(?<=\w )(?!godz|g\.)[a-ząćęłńóśźż]")


@dataclass(frozen=True)
class PartialDate:
    day: int
    month: int
    year: int | None = None


@dataclass(frozen=True)
class DayHeading:
    date: PartialDate | None
    weekday: int | None
    # The rest of the line, usually the name of the celebration.
    remainder: str


def fold_name(name: str) -> str:
    # re.IGNORECASE also matches the dotless U+0131 as "i", which only upper() converts.
    return fold_text(name.upper())


def read_partial_date(match: re.Match[str]) -> PartialDate:
    month = match["month"] or MONTH_NUMBERS[fold_name(match["month_name"])]
    return PartialDate(int(match["day"]), int(month), int(match["year"]) if match["year"] else None)


def resolve_date(value: PartialDate, *, reference_date: date) -> date:
    """Without a year, take the one that puts `value` nearest to `reference_date`."""
    nearby_years = range(reference_date.year - 1, reference_date.year + 2)
    candidates = []
    for year in nearby_years if value.year is None else [value.year]:
        with suppress(ValueError):
            candidates.append(date(year, value.month, value.day))
    nearest_date = min(candidates, key=lambda item: abs(item - reference_date), default=None)
    if nearest_date is None or not MIN_DATE <= nearest_date <= MAX_DATE:
        raise LineError(LineErrorCode.INVALID_DATE)
    return nearest_date


def parse_range_start(line: str, *, reference_date: date) -> date | None:
    """Return the first date of "28.12. – 3.01.2027 r." or "11–17 stycznia", else None."""
    match = RANGE_PATTERN.fullmatch(line)
    if match is None:
        return None
    end = read_partial_date(match)
    if start_match := DATE_PATTERN.fullmatch(match["start"]):
        start = read_partial_date(start_match)
    elif day_match := re.fullmatch(r"([0-9]{1,2})\.?", match["start"]):
        start = PartialDate(int(day_match[1]), end.month)
    else:
        return None
    return resolve_date(start, reference_date=resolve_date(end, reference_date=reference_date))


def read_day_heading(match: re.Match[str], *, remainder: str) -> DayHeading:
    return DayHeading(
        date=read_partial_date(match) if match["day"] else None,
        weekday=WEEKDAY_INDEXES[fold_name(match["weekday"])] if match["weekday"] else None,
        remainder=remainder,
    )


def is_wrapped_sentence(match: re.Match[str]) -> bool:
    """Detect a lone date or weekday that runs on in lower case, as in "Piątek od sąsiadów"."""
    if match["day"] and match["weekday"]:
        return False
    return SENTENCE_CONTINUATION.match(match.string, match.end()) is not None


def parse_day_heading(line: str) -> DayHeading | None:
    match = NAME_FIRST_HEADING.fullmatch(line)
    if match and match["name"].removesuffix(".") != match["weekday"]:
        return read_day_heading(match, remainder=match["name"])
    match = WEEKDAY_FIRST_HEADING.match(line) or DATE_FIRST_HEADING.match(line)
    # Without a weekday or a year, "9.10" is a time.
    if match is None or not (match["weekday"] or match["year"] or match["month_name"]):
        return None
    if is_wrapped_sentence(match):
        return None
    return read_day_heading(match, remainder=line[match.end() :])


def resolve_heading_date(heading: DayHeading, *, expected_date: date | None, today: date) -> date:
    """`expected_date` is the start of the range, or the day after the previous heading."""
    if heading.date:
        day = resolve_date(heading.date, reference_date=expected_date or today)
        if heading.weekday not in (None, day.weekday()):
            raise LineError(LineErrorCode.WEEKDAY_MISMATCH)
        return day
    # A digit in the remainder can be a mistyped date, as in "Wtorek, 12 stycnia".
    if expected_date is None or heading.weekday is None or re.search("[0-9]", heading.remainder):
        raise LineError(LineErrorCode.INVALID_DATE)
    return expected_date + timedelta(days=(heading.weekday - expected_date.weekday()) % 7)
