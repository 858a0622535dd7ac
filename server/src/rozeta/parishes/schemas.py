import datetime
from dataclasses import dataclass

from pydantic import ConfigDict, with_config

from rozeta.core.schemas import ItemList, Schema
from rozeta.parishes.types import ParishDayStatus, ParishType, Period, ScheduleColumn, ServiceKind


class Church(Schema):
    id: int
    name: str
    lat: float | None
    lng: float | None


class UnparsedSchedule(Schema):
    """Hours as the parish typed them, from which no Mass time was created."""

    column: ScheduleColumn
    text: str


class Parish(Schema):
    id: int
    name: str
    type: ParishType
    patron: str
    town: str
    deanery: str
    address: str
    lat: float
    lng: float
    phone: str | None
    sick_call_phone: str | None
    email: str | None
    website: str | None
    office_hours: str | None
    photo_urls: list[str]
    stream_url: str | None
    stream_live_now: bool
    churches: list[Church]
    unparsed_schedules: list[UnparsedSchedule]
    updated_at: datetime.datetime


# A response holds thousands of times or occurrences, and a slotted dataclass is far cheaper than
# a model.
@with_config(Schema.model_config)
@dataclass(slots=True)
class MassTime:
    id: int
    parish_id: int
    church_id: int | None
    kind: ServiceKind
    weekday: int
    time: str
    end_time: str | None
    week_of_month: int | None
    season_from: datetime.date | None
    season_to: datetime.date | None
    repeats_yearly: bool
    period: Period | None
    excluded_period: Period | None
    note: str | None
    is_streamed: bool


@with_config(Schema.model_config)
@dataclass(slots=True)
class MassOccurrence:
    """`churchName` is null for the parish church. "24:00" is the midnight that ends `date`."""

    parish_id: int
    church_name: str | None
    date: datetime.date
    time: str
    end_time: str | None
    kind: ServiceKind
    note: str | None
    is_streamed: bool
    is_confirmed: bool


class ParishDay(Schema):
    parish_id: int
    date: datetime.date
    status: ParishDayStatus


class Feast(Schema):
    """A day whose hours each parish has to confirm.

    `note` is set on Good Friday and Holy Saturday, and names the liturgy that replaces Masses.
    """

    # `note` stays optional in the OpenAPI file, because a cached response can lack it.
    model_config = ConfigDict(json_schema_serialization_defaults_required=False)

    date: datetime.date
    name: str
    is_obligation: bool
    note: str | None = None


class MassSchedule(Schema):
    start_date: datetime.date
    end_date: datetime.date
    items: list[MassOccurrence]
    parish_days: list[ParishDay]
    feasts: list[Feast]


class Intention(Schema):
    """`date` and `time` equal those of the Mass occurrence, also at "24:00"."""

    id: int
    parish_id: int
    date_time: datetime.datetime
    date: datetime.date
    time: str
    text: str


class Announcement(Schema):
    id: int
    parish_id: int
    week_of: datetime.date
    body: str


class Stream(Schema):
    parish_id: int
    parish_name: str
    town: str
    photo_url: str | None
    stream_url: str
    stream_live_now: bool
    current_mass: MassOccurrence | None
    next_mass: MassOccurrence | None


class ParishList(ItemList[Parish]):
    pass


class MassTimeList(ItemList[MassTime]):
    pass


class MassOccurrenceList(MassSchedule):
    updated_at: datetime.datetime


class IntentionList(ItemList[Intention]):
    pass


class AnnouncementList(ItemList[Announcement]):
    pass


class StreamList(ItemList[Stream]):
    pass
