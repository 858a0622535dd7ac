"""Turns a schedule cell into weekly times."""

from collections.abc import Iterator
from dataclasses import replace

from rozeta.core.validation import MAX_NAME_LENGTH
from rozeta.parishes.recurrence import Recurrence
from rozeta.parishes.schedule_cells import ambiguity
from rozeta.parishes.schedule_cells.grammar import read_clauses
from rozeta.parishes.schedule_cells.seasons import invert_season
from rozeta.parishes.schedule_cells.types import (
    VIGIL_NOTE,
    WORKDAYS,
    Entry,
    Item,
    QualifiedTime,
    Qualifiers,
    ScheduleCellError,
    WeeklyTime,
)
from rozeta.parishes.types import SATURDAY, SUNDAY, ScheduleColumn

MAX_CELL_LENGTH = 2000
EARLIEST_VIGIL_TIME = "15:00"
COLUMN_DAYS = {ScheduleColumn.SUNDAY: frozenset({SUNDAY}), ScheduleColumn.WEEKDAY: WORKDAYS}
NO_HEADING = Qualifiers()


def iterate_headed_items(clauses: list[list[Entry]]) -> Iterator[tuple[Qualifiers, Item]]:
    """Yield each item with its heading, which lasts until the next one."""
    heading = NO_HEADING
    for clause in clauses:
        # After a semicolon, the previous heading may or may not still apply.
        can_continue = heading == NO_HEADING
        previous_time = None
        for entry in clause:
            # In "Ulów 9.30, 8.00, 11.00", the earlier time may start the parish church's list.
            is_restart = previous_time is not None and entry.items[0].time < previous_time
            if entry.heading:
                ambiguity.validate_heading_change(heading, entry.heading)
                # In "8.00, kaplica 9.30, 11.00", the heading may cover only its first time.
                is_inside_list = previous_time is not None and previous_time < entry.items[0].time
                can_continue = not (is_inside_list or entry.heading.note)
                heading = entry.heading
            elif not can_continue or (heading.church_name and is_restart):
                raise ScheduleCellError(f"A heading may or may not cover {entry.items[0].time}.")
            previous_time = entry.items[-1].time
            for item in entry.items:
                yield heading, replace(item, qualifiers=heading.merge_with(item.qualifiers))


def resolve_items(clauses: list[list[Entry]], column_days: frozenset[int]) -> list[Item]:
    headed_items = list(iterate_headed_items(clauses))
    items = [item for _, item in headed_items]
    ambiguity.validate_trailing_qualifiers(clauses)
    ambiguity.validate_windows(items)
    for heading, item in headed_items:
        ambiguity.validate_limited_time(item, heading, items, column_days)
    return items


def resolve_weekdays(item: Item, items: list[Item], column_days: frozenset[int]) -> frozenset[int]:
    if not item.qualifiers.is_on_remaining_days:
        return column_days if item.qualifiers.weekdays is None else item.qualifiers.weekdays
    named_days = (
        other.qualifiers.weekdays or ()
        for other in items
        if not (other.qualifiers.is_on_remaining_days or other.qualifiers.week_of_month)
    )
    return WORKDAYS.difference(*named_days)


def split_alternative(
    item: Item, weekdays: frozenset[int], items: list[Item]
) -> list[QualifiedTime]:
    """Return `item` on `weekdays`, or else `item` and its alternative on complementary days."""
    qualifiers = replace(item.qualifiers, weekdays=weekdays)
    if item.alternative is None:
        return [QualifiedTime(item.time, qualifiers)]
    time, condition = item.alternative.time, item.alternative.qualifiers
    if condition.is_additional and condition.season:
        return [
            QualifiedTime(item.time, qualifiers),
            QualifiedTime(time, qualifiers.merge_with(condition)),
        ]
    ambiguity.validate_alternative(item, item.alternative, items)
    if condition.season:
        other_season = Qualifiers(season=invert_season(condition.season))
        return [
            QualifiedTime(item.time, qualifiers.merge_with(other_season)),
            QualifiedTime(time, qualifiers.merge_with(condition)),
        ]
    other_days = weekdays.difference(condition.weekdays or ())
    return [
        QualifiedTime(item.time, replace(qualifiers, weekdays=other_days)),
        QualifiedTime(time, replace(qualifiers, weekdays=condition.weekdays)),
    ]


def iterate_weekly_times(value: QualifiedTime, column: ScheduleColumn) -> Iterator[WeeklyTime]:
    qualifiers = value.qualifiers
    if not qualifiers.weekdays:
        raise ScheduleCellError(f"{value.time} is left without a weekday.")
    if max(len(qualifiers.church_name or ""), len(qualifiers.note or "")) > MAX_NAME_LENGTH:
        raise ScheduleCellError(f"A church name or note exceeds {MAX_NAME_LENGTH} characters.")
    season = qualifiers.season or Recurrence()
    recurrence = season._replace(week_of_month=qualifiers.week_of_month)
    is_sunday_liturgy = column is ScheduleColumn.SUNDAY and qualifiers.weekdays != WORKDAYS
    for weekday in sorted(qualifiers.weekdays):
        is_vigil = is_sunday_liturgy and weekday != SUNDAY
        if is_vigil and (weekday != SATURDAY or value.time < EARLIEST_VIGIL_TIME):
            raise ScheduleCellError(f"{value.time} is neither on Sunday nor on Saturday evening.")
        yield WeeklyTime(
            weekday=weekday,
            time=value.time,
            recurrence=recurrence,
            church_name=qualifiers.church_name or None,
            note=qualifiers.note or (VIGIL_NOTE if is_vigil else None),
            is_streamed=bool(qualifiers.is_streamed),
        )


def parse_schedule_cell(cell: str, *, column: ScheduleColumn) -> list[WeeklyTime]:
    """Return every time in `cell`, or raise ScheduleCellError. A cell is never read in part."""
    if len(cell) > MAX_CELL_LENGTH:
        raise ScheduleCellError(f"The cell has more than {MAX_CELL_LENGTH} characters.")
    column_days = COLUMN_DAYS[column]
    items = resolve_items(read_clauses(cell), column_days)
    times = (
        weekly_time
        for item in items
        for value in split_alternative(item, resolve_weekdays(item, items, column_days), items)
        for weekly_time in iterate_weekly_times(value, column)
    )
    return list(dict.fromkeys(times))
