"""The saints that a day commemorates."""

from collections.abc import Iterable

from sqlalchemy import select
from sqlalchemy.orm import Session

from rozeta.core.clock import get_today
from rozeta.core.errors import NotFoundError
from rozeta.liturgical_calendar import movable
from rozeta.liturgical_calendar.models import FixedCelebration
from rozeta.liturgical_calendar.service import convert_celebration
from rozeta.liturgical_calendar.types import (
    ALL_SOULS_ID,
    RANK_LABELS,
    CalendarDay,
    Celebration,
    Rank,
)
from rozeta.liturgy.models import SaintText
from rozeta.liturgy.schemas import Saint

CELEBRATIONS_WITHOUT_SAINT = frozenset(
    {
        "annunciation_of_the_lord",
        ALL_SOULS_ID,
        "dedication_of_the_lateran_basilica",
        "epiphany_of_the_lord",
        "exaltation_of_the_holy_cross",
        "jesus_christ_eternal_high_priest",
        "nativity_of_the_lord",
        "presentation_of_the_lord",
        "transfiguration_of_the_lord",
    }
)


def list_saint_celebrations(day: CalendarDay) -> list[Celebration]:
    return [
        celebration
        for celebration in (day.celebration, *day.optional_celebrations)
        if celebration != day.temporal and celebration.id not in CELEBRATIONS_WITHOUT_SAINT
    ]


def load_saint_texts(session: Session, days: Iterable[CalendarDay]) -> dict[str, SaintText]:
    saint_ids = {celebration.id for day in days for celebration in list_saint_celebrations(day)}
    texts = session.scalars(select(SaintText).where(SaintText.celebration_id.in_(saint_ids)))
    return {text.celebration_id: text for text in texts}


def build_saint(
    celebration: Celebration, text: SaintText | None, *, feast_date: str, is_optional: bool
) -> Saint:
    return Saint(
        id=celebration.id,
        name=text.name if text else celebration.name,
        title=text.title if text else None,
        celebration_name=celebration.name,
        rank_label=RANK_LABELS[celebration.rank],
        color=celebration.color,
        feast_date=feast_date,
        message=text.message if text else "",
        prayer=text.prayer if text else "",
        is_optional=is_optional,
    )


def find_celebration(session: Session, saint_id: str) -> tuple[Celebration, str]:
    """Return the celebration and its MM-DD date, which for a movable one is this year's."""
    if record := session.get(FixedCelebration, saint_id):
        return convert_celebration(record), f"{record.month:02}-{record.day:02}"
    year = get_today().year
    if saint_id == movable.CHURCH_DEDICATION.id:
        return movable.CHURCH_DEDICATION, f"{movable.get_church_dedication_date(year):%m-%d}"
    for entry in movable.schedule_movable_celebrations(year):
        if entry.celebration.id == saint_id:
            return entry.celebration, f"{entry.date:%m-%d}"
    raise NotFoundError(f"Saint {saint_id!r} does not exist.")


def get_saint(session: Session, *, saint_id: str) -> Saint:
    celebration, feast_date = find_celebration(session, saint_id)
    is_optional = celebration.rank is Rank.OPTIONAL or celebration == movable.CHURCH_DEDICATION
    text = session.get(SaintText, saint_id)
    return build_saint(celebration, text, feast_date=feast_date, is_optional=is_optional)
