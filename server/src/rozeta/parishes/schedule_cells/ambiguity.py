"""Checks that reject a well-formed cell when a second reading would give other hours."""

from itertools import combinations

from rozeta.parishes.recurrence import is_in_window
from rozeta.parishes.schedule_cells.seasons import invert_season
from rozeta.parishes.schedule_cells.types import (
    VIGIL_NOTE,
    WORKDAYS,
    Entry,
    Item,
    QualifiedTime,
    Qualifiers,
    ScheduleCellError,
)

MAX_REPLACEMENT_MINUTES = 120
MAX_SHIFT_MINUTES = 60
SCOPE_FIELDS = {"weekdays", "season", "church_name"}


def validate_heading_change(previous: Qualifiers, heading: Qualifiers) -> None:
    """Reject "Rogóźno: 9.00, sobota 18.00", where the church may or may not carry over."""
    if (previous.get_field_names() & SCOPE_FIELDS) - heading.get_field_names():
        raise ScheduleCellError("A heading may or may not continue under the next one.")


def validate_remark(remark: Qualifiers) -> None:
    """Reject "18.00 (w piątek dla młodzieży)", where the limit may cover only the description."""
    has_description = remark.is_streamed or remark.note not in (None, VIGIL_NOTE)
    # "(zimą w kaplicy)" moves a Mass, but "(czwartek, Ulów)" gives the day of a filial church.
    is_relocation = remark.church_name and (
        remark.season or (remark.church_name[0].islower() and not remark.week_of_month)
    )
    if (remark.weekdays or remark.season) and (has_description or is_relocation):
        raise ScheduleCellError("A weekday or season can limit the Mass or only its description.")


def split_ascending_lists(clauses: list[list[Entry]]) -> list[list[Entry]]:
    """Start a new list at each clause, and wherever a time is earlier than the previous one."""
    lists: list[list[Entry]] = []
    for clause in clauses:
        for index, entry in enumerate(clause):
            if index == 0 or entry.items[0].time < clause[index - 1].items[-1].time:
                lists.append([])
            lists[-1].append(entry)
    return lists


def validate_trailing_qualifiers(clauses: list[list[Entry]]) -> None:
    """Reject "7.00, 9.00; 10.30, 16.00 (kaplica)", where the bracket may cover its whole list."""
    follows_general_list = False
    for entries in split_ascending_lists(clauses):
        *other_items, last_item = (item for entry in entries for item in entry.items)
        trailing_fields = (last_item.qualifiers.get_field_names() & SCOPE_FIELDS).difference(
            *(item.qualifiers.get_field_names() for item in other_items)
        )
        has_several_weekdays = len(last_item.qualifiers.weekdays or ()) > 1
        can_cover_list = (follows_general_list and not entries[0].heading) or (
            "weekdays" in trailing_fields and has_several_weekdays
        )
        if other_items and trailing_fields and can_cover_list:
            raise ScheduleCellError(f"The words after {last_item.time} may cover its whole list.")
        follows_general_list |= last_item.qualifiers.weekdays is None


def validate_windows(items: list[Item]) -> None:
    """Reject "17.00 (X-III), 18.00 (III-X)", which switches on unknown days of those months."""
    seasons = {item.qualifiers.season for item in items}
    windows = [(season.season_from, season) for season in seasons if season and season.season_from]
    for (start_date, window), (other_start_date, other_window) in combinations(windows, 2):
        if (
            start_date != other_start_date
            and is_in_window(start_date, other_window)
            and is_in_window(other_start_date, window)
        ):
            raise ScheduleCellError("Two parts of the year overlap at both ends.")


def validate_alternative(item: Item, alternative: QualifiedTime, items: list[Item]) -> None:
    """Require that `alternative` says when it applies, and is nearest to the time it replaces."""
    if alternative.qualifiers.get_field_names() not in ({"season"}, {"weekdays"}):
        raise ScheduleCellError(f"The cell does not say when {alternative.time} applies.")
    distance = alternative.get_minutes_from(item)
    is_nearest = all(alternative.get_minutes_from(other) >= distance for other in items)
    if not (is_nearest and 0 < distance <= MAX_REPLACEMENT_MINUTES):
        raise ScheduleCellError(f"{alternative.time} may not be a replacement of {item.time}.")


def is_limited(item: QualifiedTime, other: QualifiedTime, column_days: frozenset[int]) -> bool:
    """Return whether `item` is in the church of `other`, on only some of the days of `other`."""
    qualifiers, other_qualifiers = item.qualifiers, other.qualifiers
    weekdays = qualifiers.weekdays or column_days
    other_weekdays = other_qualifiers.weekdays or column_days
    is_same_church = (qualifiers.church_name or None) == (other_qualifiers.church_name or None)
    if not is_same_church or weekdays.isdisjoint(other_weekdays):
        return False
    # "13.00 (poza wakacjami)" only removes its own time.
    has_season = qualifiers.season is not None and qualifiers.season.excluded_period is None
    return (
        (has_season and other_qualifiers.season is None)
        or (weekdays < other_weekdays == WORKDAYS and not other_qualifiers.is_on_remaining_days)
        or (qualifiers.week_of_month is not None and other_qualifiers.week_of_month is None)
    )


def validate_limited_time(
    item: Item, heading: Qualifiers, items: list[Item], column_days: frozenset[int]
) -> None:
    """Reject "17.00, 18.00 (latem)", where the limited time may replace the general one."""
    general_items = [other for other in items if is_limited(item, other, column_days)]
    if not general_items or item.qualifiers.is_additional:
        return
    season = item.qualifiers.season
    distance = min(item.get_minutes_from(other) for other in general_items)
    # In "zima 17.00, lato 18.00", the two times replace each other.
    has_opposite_season = season is not None and any(
        other.qualifiers.season == invert_season(season) for other in items
    )
    if item.qualifiers.week_of_month or has_opposite_season:
        is_ambiguous = distance <= MAX_SHIFT_MINUTES
    else:
        # Seasonal variants stand for one Mass.
        general_times = {None if other.qualifiers.season else other.time for other in general_items}
        can_replace_whole_day = len(general_times) == 1 or bool(heading.weekdays or heading.season)
        is_ambiguous = can_replace_whole_day or distance <= MAX_REPLACEMENT_MINUTES
    if is_ambiguous:
        raise ScheduleCellError(f"{item.time} can be an additional Mass or a replacement.")
