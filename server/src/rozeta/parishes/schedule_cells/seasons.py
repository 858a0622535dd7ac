"""Patterns and readers for parts of the year. The patterns match text without diacritics."""

import re
from calendar import monthrange
from datetime import date, timedelta

from rozeta.imports.cells import ROMAN_MONTHS, parse_month
from rozeta.parishes.recurrence import Recurrence
from rozeta.parishes.schedule_cells.types import ScheduleCellError
from rozeta.parishes.schedule_cells.weekdays import EXCEPT
from rozeta.parishes.types import Period

# A leap year, so that a window can end on 29 February.
WINDOW_YEAR = 2028
SCHOOL_YEAR = (date(WINDOW_YEAR, 9, 1), date(WINDOW_YEAR, 6, 30))
OPPOSITE_PERIODS = {
    Period.SUMMER_TIME: Period.WINTER_TIME,
    Period.WINTER_TIME: Period.SUMMER_TIME,
    Period.SUMMER: Period.WINTER,
    Period.WINTER: Period.SUMMER,
}
PERIOD_NOUN = r"(?:okres(?:ie)?|sezon(?:ie)?|porzad(?:ek|ku)|por(?:a|ze))"
PERIOD_PATTERNS = {
    Period.SUMMER_TIME: r"czas(?:ie)? letnim?",
    Period.WINTER_TIME: r"czas(?:ie)? zimowym?",
    Period.SUMMER: rf"lato|latem|lecie|{PERIOD_NOUN} letni(?:m|a|ej)?",
    Period.WINTER: rf"zima|zimie|{PERIOD_NOUN} zimow(?:ym?|a|ej)",
    Period.JULY_AUGUST: r"wakacj(?:e|i|ami)|(?:lipiec|lipc(?:a|u|em))(?: i|,) sierp\w+",
    Period.ADVENT: r"adwen(?:t|tu|tem|cie)",
    Period.LENT: r"(?:wielki(?:m|ego)? |wlk\. ?)pos(?:t|tu|tem|cie)",
}
MONTH_NAME = (
    r"(?:(?:stycz|kwiec|kwiet|sierpi?|wrzesi?|grud(?:zi)?)i?(?:en|ni(?:a|u|em))|lut(?:y|ego|ym)"
    r"|marzec|czerwiec|lipiec|(?:marc|czerwc|lipc)(?:a|u|em)|maj(?:a|u|em)?"
    r"|pazdziernik(?:a|u|iem)?|listopad(?:a|zie|em)?)\b"
)
MONTH = rf"(?:{MONTH_NAME}|\b(?:{'|'.join(ROMAN_MONTHS)})\b)"
DAY_AND_MONTH = rf"(?:[0-9][0-9]? )?{MONTH}"
WINDOW = rf"od {DAY_AND_MONTH} do {DAY_AND_MONTH}|{DAY_AND_MONTH} ?- ?{DAY_AND_MONTH}|{MONTH_NAME}"
SEASON = (
    rf"(?:{EXCEPT}|we? (?:okresie |miesiacach )?)?"
    rf"(?:{'|'.join(PERIOD_PATTERNS.values())}|{WINDOW})\b"
)


def parse_window(text: str) -> Recurrence:
    bounds = re.findall(rf"(?:([0-9]+) )?({MONTH})", text)
    (start_day, start_name), (end_day, end_name) = bounds[0], bounds[-1]
    end_month = parse_month(end_name)
    last_day = monthrange(WINDOW_YEAR, end_month)[1]
    try:
        start_date = date(WINDOW_YEAR, parse_month(start_name), int(start_day or 1))
        end_date = date(WINDOW_YEAR, end_month, int(end_day or last_day))
    except ValueError:
        raise ScheduleCellError(f"{text!r} names a day that does not exist.") from None
    if (start_date, end_date) == SCHOOL_YEAR:
        return Recurrence(excluded_period=Period.JULY_AUGUST)
    return Recurrence(season_from=start_date, season_to=end_date, repeats_yearly=True)


def invert_season(season: Recurrence) -> Recurrence:
    """Return the rest of the year."""
    if season.season_from and season.season_to:
        return Recurrence(
            season_from=season.season_to + timedelta(days=1),
            season_to=season.season_from - timedelta(days=1),
            repeats_yearly=True,
        )
    if season.period in OPPOSITE_PERIODS:
        return Recurrence(period=OPPOSITE_PERIODS[season.period])
    return Recurrence(period=season.excluded_period, excluded_period=season.period)


def parse_season(text: str) -> Recurrence:
    periods = [
        period
        for period, pattern in PERIOD_PATTERNS.items()
        if re.search(rf"\b(?:{pattern})$", text)
    ]
    season = Recurrence(period=periods[0]) if periods else parse_window(text)
    return invert_season(season) if re.match(EXCEPT, text) else season
