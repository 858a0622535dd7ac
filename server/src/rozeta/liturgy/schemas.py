import datetime

from rozeta.core.schemas import ItemList, Schema
from rozeta.liturgical_calendar.types import (
    LiturgicalColor,
    Rank,
    Season,
    SundayCycle,
    WeekdayCycle,
)
from rozeta.liturgy.types import MassType, SectionKind


class Passage(Schema):
    reference: str
    text: str
    heading: str | None
    refrain: str | None


class Section(Passage):
    kind: SectionKind
    alternatives: list[Passage]


class MassPrayers(Schema):
    mass_intro: str
    prayers_invitation: str | None
    prayers_of_faithful: list[str]
    prayers_conclusion: str | None


class Formulary(MassPrayers):
    """`sections` is empty when the diocese has not published the readings."""

    id: str
    date: datetime.date
    title: str
    celebration_id: str
    celebration_name: str
    color: LiturgicalColor
    mass_type: MassType
    sections: list[Section]
    attribution: str | None
    audio_url: str | None
    audio_byte_count: int


class Saint(Schema):
    id: str
    name: str
    title: str | None
    celebration_name: str
    rank_label: str
    color: LiturgicalColor
    feast_date: str
    message: str
    prayer: str
    is_optional: bool


class Memorial(Schema):
    name: str
    is_optional: bool


class Reflection(Schema):
    id: int
    date: datetime.date
    author_clergy_id: int
    author_name: str
    author_title: str
    author_photo_url: str | None
    title: str
    body: str


class LectioPrompts(Schema):
    reading: str
    meditation: list[str]
    prayer: str
    silence: str
    resolution: str


class LiturgicalDay(Schema):
    """`adoration` holds one entry per line."""

    date: datetime.date
    name: str
    rank: Rank
    rank_label: str
    color: LiturgicalColor
    season: Season
    sunday_cycle: SundayCycle
    weekday_cycle: WeekdayCycle
    is_holy_day_of_obligation: bool
    formulary_ids: list[str]
    primary_formulary_id: str
    saint_ids: list[str]
    memorials: list[Memorial]
    adoration: str | None
    revision: str


class HolyDay(Schema):
    date: datetime.date
    name: str


class DayBundle(Schema):
    """`holyDay` is a holy day of obligation on this day or the next, unless it is a Sunday."""

    day: LiturgicalDay
    holy_day: HolyDay | None
    formularies: list[Formulary]
    saints: list[Saint]
    reflections: list[Reflection]
    lectio_prompts: LectioPrompts | None


class ReflectionList(ItemList[Reflection]):
    pass


class LiturgicalDayList(ItemList[LiturgicalDay]):
    pass


class DayBundleList(ItemList[DayBundle]):
    pass
