"""Assembles day bundles, from which every dated liturgy route answers."""

import hashlib
from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from datetime import date, timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from rozeta.core.errors import NotFoundError
from rozeta.core.schemas import validate_supported_date
from rozeta.liturgical_calendar.service import get_calendar_days
from rozeta.liturgical_calendar.types import CalendarDay
from rozeta.liturgy.day_content import load_adoration, load_lectio_prompts, load_reflections
from rozeta.liturgy.formularies import Lectionary, build_formulary, get_formulary_id
from rozeta.liturgy.masses import Mass, list_masses
from rozeta.liturgy.models import PrimaryMass, SaintText
from rozeta.liturgy.prayers import PrayerResolver
from rozeta.liturgy.saints import build_saint, list_saint_celebrations, load_saint_texts
from rozeta.liturgy.schemas import (
    DayBundle,
    Formulary,
    HolyDay,
    LectioPrompts,
    LiturgicalDay,
    Memorial,
    Reflection,
)


@dataclass(frozen=True)
class BundleSources:
    """The stored content of a set of days."""

    lectionary: Lectionary
    prayers: PrayerResolver
    saint_texts: Mapping[str, SaintText]
    primary_choices: Mapping[date, PrimaryMass]
    adoration: Mapping[date, str]
    reflections: Mapping[date, list[Reflection]]
    lectio_prompts: Mapping[date, LectioPrompts]


def load_bundle_sources(session: Session, days: Mapping[date, CalendarDay]) -> BundleSources:
    saint_texts = load_saint_texts(session, days.values())
    choices = session.scalars(select(PrimaryMass).where(PrimaryMass.date.in_(days)))
    return BundleSources(
        lectionary=Lectionary(session, days.values()),
        prayers=PrayerResolver(session, days.values(), saint_texts),
        saint_texts=saint_texts,
        primary_choices={choice.date: choice for choice in choices},
        adoration=load_adoration(session, dates=days),
        reflections=load_reflections(session, dates=days),
        lectio_prompts=load_lectio_prompts(session, days=days.values()),
    )


def select_primary_mass(masses: list[Mass], choice: PrimaryMass | None) -> Mass:
    chosen_key = (choice.celebration_id, choice.mass_type) if choice else None
    return next(
        (mass for mass in masses if mass.key == chosen_key and not mass.is_anticipated), masses[0]
    )


def find_weekday_holy_day(days: Iterable[CalendarDay]) -> HolyDay | None:
    for day in days:
        if day.is_holy_day_of_obligation and not day.is_sunday:
            return HolyDay(date=day.date, name=day.celebration.name)
    return None


def build_day_bundle(day: CalendarDay, next_day: CalendarDay, sources: BundleSources) -> DayBundle:
    masses = list_masses(day, next_day, lambda mass: bool(sources.lectionary.find_sets(mass, day)))
    primary_mass = select_primary_mass(masses, sources.primary_choices.get(day.date))
    formularies = [
        build_formulary(
            day,
            mass,
            sources.lectionary.find_sets(mass, day),
            sources.prayers.resolve_prayers(next_day if mass.is_anticipated else day, mass),
        )
        for mass in masses
    ]
    saints = [
        build_saint(
            celebration,
            sources.saint_texts.get(celebration.id),
            feast_date=f"{day.date:%m-%d}",
            is_optional=celebration in day.optional_celebrations,
        )
        for celebration in list_saint_celebrations(day)
    ]
    liturgical_day = LiturgicalDay(
        date=day.date,
        name=day.celebration.name,
        rank=day.celebration.rank,
        rank_label=day.rank_label,
        color=day.celebration.color,
        season=day.season,
        sunday_cycle=day.sunday_cycle,
        weekday_cycle=day.weekday_cycle,
        is_holy_day_of_obligation=day.is_holy_day_of_obligation,
        formulary_ids=[formulary.id for formulary in formularies],
        primary_formulary_id=get_formulary_id(day, primary_mass),
        saint_ids=[saint.id for saint in saints],
        memorials=[Memorial.model_validate(saint) for saint in saints],
        adoration=sources.adoration.get(day.date),
        revision="",
    )
    bundle = DayBundle(
        day=liturgical_day,
        holy_day=find_weekday_holy_day([day, next_day]),
        formularies=formularies,
        saints=saints,
        reflections=sources.reflections[day.date],
        lectio_prompts=sources.lectio_prompts.get(day.date),
    )
    content = bundle.model_dump_json().encode()
    bundle.day.revision = hashlib.blake2b(content, digest_size=8).hexdigest()
    return bundle


def list_day_bundles(session: Session, *, dates: Iterable[date]) -> list[DayBundle]:
    """Return one bundle per distinct date, in date order, in a constant number of queries."""
    next_dates = {day: day + timedelta(days=1) for day in sorted(dates)}
    days = {
        day.date: day for day in get_calendar_days(session, {*next_dates, *next_dates.values()})
    }
    sources = load_bundle_sources(session, days)
    return [
        build_day_bundle(days[day], days[next_day], sources) for day, next_day in next_dates.items()
    ]


def get_formulary(session: Session, *, formulary_id: str) -> Formulary:
    not_found_error = NotFoundError(f"Formulary {formulary_id!r} does not exist.")
    try:
        day = validate_supported_date(date.fromisoformat(formulary_id.partition(".")[0]))
    except ValueError:
        raise not_found_error from None
    for formulary in list_day_bundles(session, dates=[day])[0].formularies:
        if formulary.id == formulary_id:
            return formulary
    raise not_found_error
