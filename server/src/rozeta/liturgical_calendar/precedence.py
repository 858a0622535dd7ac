"""Computes a year: transfers impeded solemnities, then picks each day's celebration."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import replace
from datetime import date, timedelta

from rozeta.liturgical_calendar import movable
from rozeta.liturgical_calendar.anchors import compute_anchors
from rozeta.liturgical_calendar.temporal import compute_temporal_days, get_season
from rozeta.liturgical_calendar.types import (
    CalendarDay,
    Celebration,
    Precedence,
    Rank,
    ScheduledCelebration,
    SundayCycle,
    WeekdayCycle,
)

Schedule = defaultdict[date, list[ScheduledCelebration]]

ONE_DAY = timedelta(days=1)


def get_top_precedence(day: date, schedule: Schedule) -> int:
    scheduled = (entry.celebration.precedence for entry in schedule[day])
    return min([compute_temporal_days(day.year)[day].precedence, *scheduled])


def is_anticipated(entry: ScheduledCelebration) -> bool:
    """Return whether an impeded solemnity moves to an earlier day instead of a later one."""
    if entry.celebration.id == "joseph_spouse_of_mary":
        return entry.date >= compute_anchors(entry.date.year).easter - timedelta(days=7)
    if entry.celebration.id == "nativity_of_john_the_baptist":
        return compute_temporal_days(entry.date.year)[entry.date].id == "sacred_heart"
    return False


def find_solemnity_date(entry: ScheduledCelebration, schedule: Schedule) -> date:
    """Return the solemnity's own date, or the nearest one that has no feast or higher day."""
    if entry.is_pinned or entry.celebration.precedence < get_top_precedence(entry.date, schedule):
        return entry.date
    step = -ONE_DAY if is_anticipated(entry) else ONE_DAY
    day = entry.date
    while get_top_precedence(day, schedule) <= Precedence.PROPER_FEAST:
        if (day + step).year != day.year:
            step = -step
        day += step
    return day


def build_schedule(entries: Iterable[ScheduledCelebration]) -> Schedule:
    schedule: Schedule = defaultdict(list)
    impeded_solemnities = []
    for entry in sorted(
        entries, key=lambda item: (not item.is_pinned, item.celebration.precedence)
    ):
        is_solemnity = entry.celebration.rank is Rank.SOLEMNITY
        if is_solemnity and find_solemnity_date(entry, schedule) != entry.date:
            impeded_solemnities.append(entry)
        else:
            schedule[entry.date].append(entry)
    # Transfers come last, so that they never displace a feast from its own date.
    for entry in impeded_solemnities:
        schedule[find_solemnity_date(entry, schedule)].append(entry)
    return schedule


def convert_to_optional(memorial: Celebration) -> Celebration:
    return replace(memorial, rank=Rank.OPTIONAL, precedence=Precedence.OPTIONAL_MEMORIAL)


def select_celebration(
    temporal: Celebration, entries: list[ScheduledCelebration]
) -> tuple[Celebration, list[Celebration]]:
    """Return the day's celebration and the optional memorials that may replace it."""
    for entry in entries:
        is_decreed = entry.is_pinned and entry.celebration.rank is Rank.SOLEMNITY
        if is_decreed and temporal.precedence > Precedence.TRIDUUM:
            return entry.celebration, []

    candidates = [entry.celebration for entry in entries]
    highest = min([temporal, *candidates], key=lambda celebration: celebration.precedence)
    if highest.precedence <= Precedence.PROPER_FEAST:
        return highest, []
    if temporal.precedence == Precedence.PRIVILEGED_WEEKDAY:
        return temporal, [
            replace(convert_to_optional(memorial), color=temporal.color) for memorial in candidates
        ]
    if sum(candidate.rank is Rank.MEMORIAL for candidate in candidates) == 1:
        return highest, []
    # Two obligatory memorials on one day both become optional.
    return temporal, [convert_to_optional(memorial) for memorial in candidates]


def compute_year(
    year: int, fixed_entries: Iterable[ScheduledCelebration]
) -> dict[date, CalendarDay]:
    schedule = build_schedule([*movable.schedule_movable_celebrations(year), *fixed_entries])
    advent = compute_anchors(year).advent
    dedication_date = movable.get_church_dedication_date(year)
    days = {}
    for day, temporal in compute_temporal_days(year).items():
        celebration, options = select_celebration(temporal, schedule[day])
        if day == dedication_date:
            options.append(movable.CHURCH_DEDICATION)
        liturgical_year = year + 1 if day >= advent else year
        days[day] = CalendarDay(
            date=day,
            season=get_season(day),
            celebration=celebration,
            temporal=temporal,
            optional_celebrations=tuple(options),
            sunday_cycle=(SundayCycle.C, SundayCycle.A, SundayCycle.B)[liturgical_year % 3],
            weekday_cycle=WeekdayCycle.ODD_YEAR if liturgical_year % 2 else WeekdayCycle.EVEN_YEAR,
        )
    return days
