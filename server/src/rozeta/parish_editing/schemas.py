import datetime
from typing import Annotated

from pydantic import Field

from rozeta.core.schemas import MAX_RECORD_ID, Schema, SupportedDate
from rozeta.core.validation import MAX_NAME_LENGTH
from rozeta.parish_editing.types import LineErrorCode
from rozeta.parishes.models import MAX_ANNOUNCEMENT_LENGTH, MAX_INTENTION_LENGTH
from rozeta.parishes.schemas import Announcement, Intention, Parish
from rozeta.parishes.types import ServiceKind

MAX_PASTE_LENGTH = 30_000
MAX_DAY_TIME_COUNT = 60

TimeOfDay = Annotated[str, Field(pattern=r"^(([01][0-9]|2[0-3]):[0-5][0-9]|24:00)$")]


class AnnouncementText(Schema):
    """`expectedBody` is the published text that the edit started from, and empty for none."""

    body: str = Field(min_length=1, max_length=MAX_ANNOUNCEMENT_LENGTH)
    expected_body: str | None = None


class ExpectedAnnouncement(Schema):
    expected_body: str | None = None


class PastedIntentions(Schema):
    text: str = Field(max_length=MAX_PASTE_LENGTH)


class PreviewedIntentions(PastedIntentions):
    """`expectedReplacedCount` is the sum of the preview's `replacedCount` values."""

    expected_replaced_count: int | None = None


class IntentionValues(Schema):
    date: SupportedDate
    time: TimeOfDay
    text: str = Field(min_length=1, max_length=MAX_INTENTION_LENGTH)


class IntentionUpdate(IntentionValues):
    """`expectedValues` are the stored values that the edit started from."""

    expected_values: IntentionValues | None = None


class ExpectedIntention(Schema):
    expected_values: IntentionValues | None = None


class RejectedLine(Schema):
    number: int
    text: str
    code: LineErrorCode


class PreviewMass(Schema):
    """`isScheduled` is false when the parish has no Mass at `time`."""

    time: str
    is_scheduled: bool
    texts: list[str]


class PreviewDay(Schema):
    """`replacedCount` counts the published intentions of `date` that the paste does not repeat."""

    date: datetime.date
    caption: str | None
    replaced_count: int
    masses: list[PreviewMass]


class IntentionPreview(Schema):
    intention_count: int
    days: list[PreviewDay]
    rejected_lines: list[RejectedLine]


class DayTime(Schema):
    time: TimeOfDay
    kind: ServiceKind
    church_id: int | None = Field(ge=1, le=MAX_RECORD_ID)
    end_time: TimeOfDay | None
    note: str | None = Field(max_length=MAX_NAME_LENGTH)
    is_streamed: bool


class DayTimes(Schema):
    """`expectedTimes` are the day's times that the edit started from."""

    times: list[DayTime] = Field(max_length=MAX_DAY_TIME_COUNT)
    expected_times: list[DayTime] | None = None


class ExpectedDayTimes(Schema):
    expected_times: list[DayTime] | None = None


class ProperLiturgy(Schema):
    """A celebration of one feast that no weekly time covers. `time` is null when it varies."""

    name: str
    kind: ServiceKind
    time: str | None


class DayHours(Schema):
    date: datetime.date
    feast_name: str | None
    has_override: bool
    proper_liturgy: ProperLiturgy | None
    times: list[DayTime]


class EditableParish(Schema):
    """`days` holds the coming feasts and the other dates with an override, in date order."""

    parish: Parish
    announcements: list[Announcement]
    intentions: list[Intention]
    days: list[DayHours]
