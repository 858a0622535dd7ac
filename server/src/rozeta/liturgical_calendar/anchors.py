"""The movable dates that bound the seasons of one civil year."""

from dataclasses import dataclass
from datetime import date, timedelta
from functools import cache

from dateutil.easter import easter

from rozeta.core.clock import get_weekday


@dataclass(frozen=True)
class YearAnchors:
    baptism: date
    ash_wednesday: date
    holy_thursday: date
    easter: date
    pentecost: date
    advent: date
    christmas: date


def get_following_sunday(start_date: date) -> date:
    return start_date + timedelta(days=7 - get_weekday(start_date))


@cache
def compute_anchors(year: int) -> YearAnchors:
    easter_sunday = easter(year)
    return YearAnchors(
        baptism=get_following_sunday(date(year, 1, 6)),
        ash_wednesday=easter_sunday - timedelta(days=46),
        holy_thursday=easter_sunday - timedelta(days=3),
        easter=easter_sunday,
        pentecost=easter_sunday + timedelta(days=49),
        advent=get_following_sunday(date(year, 11, 26)),
        christmas=date(year, 12, 25),
    )
