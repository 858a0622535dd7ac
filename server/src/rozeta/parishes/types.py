"""Enumerations of the parishes package, with their Polish labels."""

from enum import StrEnum

SUNDAY = 0
SATURDAY = 6
LAST_WEEK_OF_MONTH = -1


class ParishType(StrEnum):
    PARISH = "parish"
    SHRINE = "shrine"


class ServiceKind(StrEnum):
    MASS = "mass"
    LITURGY = "liturgy"
    CONFESSION = "confession"
    ADORATION = "adoration"


class Period(StrEnum):
    """A part of every year.

    SUMMER and WINTER stand for hours that are given only as "latem" or "zimą". They switch with
    the clocks, like SUMMER_TIME and WINTER_TIME, but are unconfirmed around the switch.
    """

    SUMMER_TIME = "summer_time"
    WINTER_TIME = "winter_time"
    SUMMER = "summer"
    WINTER = "winter"
    JULY_AUGUST = "july_august"
    ADVENT = "advent"
    LENT = "lent"


class ParishDayStatus(StrEnum):
    CANCELLED = "cancelled"
    UNPUBLISHED = "unpublished"


class ScheduleColumn(StrEnum):
    """The values are the names of the import columns."""

    SUNDAY = "sunday_schedule"
    WEEKDAY = "weekday_schedule"


# Confession and adoration are the other kinds.
CELEBRATION_KINDS = frozenset({ServiceKind.MASS, ServiceKind.LITURGY})

PARISH_TYPE_LABELS = {ParishType.PARISH: "Parafia", ParishType.SHRINE: "Sanktuarium"}
SERVICE_KIND_LABELS = {
    ServiceKind.MASS: "Msza Święta",
    ServiceKind.LITURGY: "Liturgia Męki Pańskiej",
    ServiceKind.CONFESSION: "Spowiedź",
    ServiceKind.ADORATION: "Adoracja",
}
PERIOD_LABELS = {
    Period.SUMMER_TIME: "Czas letni",
    Period.WINTER_TIME: "Czas zimowy",
    Period.SUMMER: "Latem (bez dokładnych dat)",
    Period.WINTER: "Zimą (bez dokładnych dat)",
    Period.JULY_AUGUST: "Lipiec i sierpień",
    Period.ADVENT: "Adwent",
    Period.LENT: "Wielki Post",
}
PARISH_DAY_STATUS_LABELS = {
    ParishDayStatus.CANCELLED: "Nie ma Mszy Świętej",
    ParishDayStatus.UNPUBLISHED: "Parafia nie podała godzin",
}
SCHEDULE_COLUMN_LABELS = {
    ScheduleColumn.SUNDAY: "Msze w niedziele",
    ScheduleColumn.WEEKDAY: "Msze w dni powszednie",
}
