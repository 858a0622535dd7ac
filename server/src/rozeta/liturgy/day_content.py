"""Loads the reflections, adoration entries and Lectio prompts of a set of dates."""

from collections import defaultdict
from collections.abc import Collection
from datetime import date

from sqlalchemy import select
from sqlalchemy.orm import Session, joinedload

from rozeta.core.storage import get_media_url
from rozeta.liturgical_calendar.types import CalendarDay, Season
from rozeta.liturgy import models
from rozeta.liturgy.models import AdorationEntry, LectioPromptSet
from rozeta.liturgy.schemas import LectioPrompts, Reflection


def build_reflection(record: models.Reflection) -> Reflection:
    author = record.author
    return Reflection(
        id=record.id,
        date=record.date,
        author_clergy_id=author.id,
        author_name=author.name,
        author_title=author.title,
        author_photo_url=get_media_url(author.photo_file_name) if author.photo_file_name else None,
        title=record.title,
        body=record.body,
    )


def load_reflections(session: Session, *, dates: Collection[date]) -> dict[date, list[Reflection]]:
    query = (
        select(models.Reflection)
        .where(models.Reflection.date.in_(dates))
        .order_by(models.Reflection.id)
        .options(joinedload(models.Reflection.author))
    )
    reflections: dict[date, list[Reflection]] = {day: [] for day in dates}
    for record in session.scalars(query):
        reflections[record.date].append(build_reflection(record))
    return reflections


def load_adoration(session: Session, *, dates: Collection[date]) -> dict[date, str]:
    """Return the entries of each date that has any, one per line."""
    query = select(AdorationEntry).where(AdorationEntry.date.in_(dates)).order_by(AdorationEntry.id)
    descriptions = defaultdict[date, list[str]](list)
    for entry in session.scalars(query):
        descriptions[entry.date].append(entry.description)
    return {day: "\n".join(lines) for day, lines in descriptions.items()}


def load_lectio_prompts(
    session: Session, *, days: Collection[CalendarDay]
) -> dict[date, LectioPrompts]:
    prompt_sets = defaultdict[Season, list[LectioPrompts]](list)
    for record in session.scalars(select(LectioPromptSet).order_by(LectioPromptSet.id)):
        prompt_sets[record.season].append(LectioPrompts.model_validate(record))
    return {
        day.date: candidates[day.date.toordinal() % len(candidates)]
        for day in days
        if (candidates := prompt_sets[day.season])
    }
