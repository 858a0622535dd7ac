from dataclasses import dataclass, fields, replace
from typing import Self

from rozeta.core.errors import InvalidInputError
from rozeta.parishes.recurrence import Recurrence

WORKDAYS = frozenset(range(1, 7))
PARISH_CHURCH = ""
VIGIL_NOTE = "liturgia niedzielna"


class ScheduleCellError(InvalidInputError):
    default_polish = (
        "Tego zapisu nie da się jednoznacznie odczytać. Aplikacja pokaże go dosłownie, "
        "a godziny trzeba wpisać ręcznie."
    )


@dataclass(frozen=True)
class Qualifiers:
    """What the words around a time say about it. None means that they say nothing."""

    weekdays: frozenset[int] | None = None
    is_on_remaining_days: bool | None = None
    week_of_month: int | None = None
    season: Recurrence | None = None
    church_name: str | None = None
    note: str | None = None
    is_streamed: bool | None = None
    is_additional: bool | None = None

    def get_field_names(self) -> set[str]:
        return {field.name for field in fields(self) if getattr(self, field.name) is not None}

    def merge_with(self, other: Self) -> Self:
        if repeated_names := self.get_field_names() & other.get_field_names():
            raise ScheduleCellError(f"A time has two values for {min(repeated_names)}.")
        return replace(self, **{name: getattr(other, name) for name in other.get_field_names()})


@dataclass(frozen=True)
class QualifiedTime:
    time: str
    qualifiers: Qualifiers

    def get_minutes_from(self, other: Self) -> int:
        hour_difference = int(self.time[:2]) - int(other.time[:2])
        return abs(hour_difference * 60 + int(self.time[3:]) - int(other.time[3:]))


@dataclass(frozen=True)
class Item(QualifiedTime):
    """`alternative` is a time in brackets, as in "18.00 (zimą 17.00)"."""

    alternative: QualifiedTime | None = None


@dataclass(frozen=True)
class Entry:
    """The text between two commas. `heading` precedes its times, as in "sobota: 18.00"."""

    heading: Qualifiers | None
    items: list[Item]


@dataclass(frozen=True)
class WeeklyTime:
    """One parsed Mass time. A null `church_name` is the parish church."""

    weekday: int
    time: str
    recurrence: Recurrence
    church_name: str | None
    note: str | None
    is_streamed: bool
