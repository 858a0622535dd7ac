"""The Proper of Time: the season, and the Sunday or weekday, of every date."""

from collections.abc import Mapping
from dataclasses import replace
from datetime import date
from functools import lru_cache

from rozeta.core.clock import iterate_dates
from rozeta.core.text import WEEKDAY_NAMES
from rozeta.liturgical_calendar.anchors import compute_anchors
from rozeta.liturgical_calendar.movable import compute_named_days
from rozeta.liturgical_calendar.types import Celebration, LiturgicalColor, Precedence, Rank, Season

LAST_ORDINARY_WEEK = 34
WEEKDAY_IDS = ("monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday")
ROMAN_UNITS = ("", "I", "II", "III", "IV", "V", "VI", "VII", "VIII", "IX")
CHRISTMAS_OCTAVE_ORDINALS = {
    25: "Pierwszy",
    26: "Drugi",
    27: "Trzeci",
    28: "Czwarty",
    29: "Piąty",
    30: "Szósty",
    31: "Siódmy",
}
ROSE_SUNDAYS = {(Season.ADVENT, 3), (Season.LENT, 4)}
# The ending of a Sunday's name, the ending of a weekday's name, and the colour.
NUMBERED_SEASONS = {
    Season.ADVENT: ("Adwentu", "Adwentu", LiturgicalColor.VIOLET),
    Season.LENT: ("Wielkiego Postu", "Wielkiego Postu", LiturgicalColor.VIOLET),
    Season.EASTER: ("Wielkanocna", "wielkanocnego", LiturgicalColor.WHITE),
    Season.ORDINARY: ("zwykła", "zwykłego", LiturgicalColor.GREEN),
}
SECOND_CHRISTMAS_SUNDAY = Celebration(
    "christmas_2_sunday",
    "II Niedziela po Narodzeniu Pańskim",
    Rank.SOLEMNITY,
    LiturgicalColor.WHITE,
    Precedence.SUNDAY,
)


def get_season(day: date) -> Season:
    anchors = compute_anchors(day.year)
    if day <= anchors.baptism or day >= anchors.christmas:
        return Season.CHRISTMAS
    if day >= anchors.advent:
        return Season.ADVENT
    if day < anchors.ash_wednesday or day > anchors.pentecost:
        return Season.ORDINARY
    if day < anchors.holy_thursday:
        return Season.LENT
    return Season.TRIDUUM if day < anchors.easter else Season.EASTER


def get_week_number(day: date, season: Season) -> int:
    anchors = compute_anchors(day.year)
    if season is Season.ADVENT:
        return (day - anchors.advent).days // 7 + 1
    if season is Season.LENT:
        return (day - anchors.easter).days // 7 + 7
    if season is Season.EASTER:
        return (day - anchors.easter).days // 7 + 1
    if day < anchors.ash_wednesday:
        return (day - anchors.baptism).days // 7 + 1
    # After Pentecost the weeks are counted back from Advent.
    return (day - anchors.advent).days // 7 + LAST_ORDINARY_WEEK + 1


def create_numbered_day(day: date, season: Season) -> Celebration:
    week = get_week_number(day, season)
    numeral = "X" * (week // 10) + ROMAN_UNITS[week % 10]
    sunday_ending, weekday_ending, color = NUMBERED_SEASONS[season]
    day_id = f"{season}_{week}_{WEEKDAY_IDS[day.weekday()]}"
    if day.isoweekday() == 7:
        return Celebration(
            day_id,
            f"{numeral} Niedziela {sunday_ending}",
            Rank.SOLEMNITY,
            LiturgicalColor.ROSE if (season, week) in ROSE_SUNDAYS else color,
            Precedence.SUNDAY if season is Season.ORDINARY else Precedence.PRINCIPAL_DAY,
        )

    weekday_name = WEEKDAY_NAMES[day.weekday()].capitalize()
    name = f"{weekday_name} {numeral} tygodnia {weekday_ending}"
    weekday = Celebration(day_id, name, Rank.WEEKDAY, color, Precedence.WEEKDAY)
    if season is Season.LENT:
        return replace(weekday, precedence=Precedence.PRIVILEGED_WEEKDAY)
    if season is Season.ADVENT and day >= date(day.year, 12, 17):
        return replace(
            weekday, id=f"advent_dec_{day.day}", precedence=Precedence.PRIVILEGED_WEEKDAY
        )
    if season is Season.EASTER and week == 1:
        name = f"{weekday_name} w oktawie Wielkanocy"
        return Celebration(day_id, name, Rank.SOLEMNITY, color, Precedence.PRINCIPAL_DAY)
    return weekday


def create_christmas_day(day: date) -> Celebration:
    weekday_name = WEEKDAY_NAMES[day.weekday()].capitalize()
    precedence = Precedence.WEEKDAY
    if day.month == 12:
        day_id = f"christmas_dec_{day.day}"
        name = f"{CHRISTMAS_OCTAVE_ORDINALS[day.day]} dzień w oktawie Narodzenia Pańskiego"
        precedence = Precedence.PRIVILEGED_WEEKDAY
    elif day.isoweekday() == 7:
        return SECOND_CHRISTMAS_SUNDAY
    elif day.day <= 6:
        day_id, name = f"christmas_jan_{day.day}", f"{weekday_name} okresu Narodzenia Pańskiego"
    else:
        day_id, name = f"after_epiphany_jan_{day.day}", f"{weekday_name} po Objawieniu Pańskim"
    return Celebration(day_id, name, Rank.WEEKDAY, LiturgicalColor.WHITE, precedence)


def create_unnamed_day(day: date) -> Celebration:
    season = get_season(day)
    return (
        create_christmas_day(day)
        if season is Season.CHRISTMAS
        else create_numbered_day(day, season)
    )


@lru_cache(maxsize=8)
def compute_temporal_days(year: int) -> Mapping[date, Celebration]:
    named_days = compute_named_days(year)
    days = iterate_dates(date(year, 1, 1), date(year, 12, 31))
    return {day: named_days.get(day) or create_unnamed_day(day) for day in days}
