"""Checks that reject a well-formed cell when a second reading would give other hours."""

from rozeta.parishes.schedule_cells.seasons import invert_season
from rozeta.parishes.schedule_cells.types import Item, QualifiedTime, Qualifiers, ScheduleCellError

MAX_REPLACEMENT_MINUTES = 120
MAX_SHIFT_MINUTES = 60
SCOPE_FIELDS = {"weekdays", "season", "church_name"}


def validate_heading_change(previous: Qualifiers, heading: Qualifiers) -> None:
    """Reject "Rogóźno: 9.00, sobota 18.00", where the church may or may not carry over."""
    if (previous.get_field_names() & SCOPE_FIELDS) - heading.get_field_names():
        raise ScheduleCellError("A heading may or may not continue under the next one.")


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
    is_same_church = (qualifiers.church_name or None) == (other_qualifiers.church_name or None)
    if not is_same_church or weekdays.isdisjoint(other_qualifiers.weekdays or column_days):
        return False
    # "13.00 (poza wakacjami)" only removes its own time.
    has_season = qualifiers.season is not None and qualifiers.season.excluded_period is None
    return (
        (has_season and other_qualifiers.season is None)
        or (weekdays < column_days and other_qualifiers.weekdays is None)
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
