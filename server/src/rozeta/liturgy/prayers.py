"""Resolves the Mass introduction and the Prayers of the Faithful of a Mass."""

from collections.abc import Collection, Mapping

from sqlalchemy import or_, select
from sqlalchemy.orm import Session

from rozeta.core.clock import get_weekday
from rozeta.core.errors import ConflictError, InvalidInputError
from rozeta.liturgical_calendar.types import CalendarDay
from rozeta.liturgy.catalogue import get_celebration_names
from rozeta.liturgy.masses import Mass, get_observed_celebration, list_celebration_ids
from rozeta.liturgy.models import PRAYER_SCOPE_FIELDS, PrayerSet, SaintText
from rozeta.liturgy.schemas import MassPrayers

Scope = dict[str, object]

NO_PRAYERS = MassPrayers(
    mass_intro="", prayers_invitation=None, prayers_of_faithful=[], prayers_conclusion=None
)


def get_scope(prayer_set: PrayerSet) -> Scope:
    values = {field: getattr(prayer_set, field) for field in PRAYER_SCOPE_FIELDS}
    return {field: value for field, value in values.items() if value is not None}


def get_specificity(prayer_set: PrayerSet) -> list[bool]:
    return [getattr(prayer_set, field) is not None for field in PRAYER_SCOPE_FIELDS]


class PrayerResolver:
    """The stored prayer sets that some calendar days can use, the most specific first."""

    def __init__(
        self, session: Session, days: Collection[CalendarDay], saint_texts: Mapping[str, SaintText]
    ) -> None:
        query = select(PrayerSet).where(
            or_(PrayerSet.date.is_(None), PrayerSet.date.in_([day.date for day in days])),
            or_(
                PrayerSet.celebration_id.is_(None),
                PrayerSet.celebration_id.in_(list_celebration_ids(days)),
            ),
        )
        prayer_sets = sorted(session.scalars(query), key=get_specificity, reverse=True)
        self._scoped_sets = [(get_scope(prayer_set), prayer_set) for prayer_set in prayer_sets]
        self._saint_texts = saint_texts

    def resolve_prayers(self, day: CalendarDay, mass: Mass) -> MassPrayers:
        """`day` is the day to which `mass` belongs: for a vigil Mass, the following one."""
        celebration = get_observed_celebration(day, mass)
        saint_text = self._saint_texts.get(celebration.id)
        mass_scope: Scope = {
            "date": day.date,
            "celebration_id": celebration.id,
            "mass_type": mass.mass_type,
            "saint_class": saint_text.saint_class if saint_text else None,
            "season": day.season,
            "weekday": get_weekday(day.date),
        }
        for scope, prayer_set in self._scoped_sets:
            if scope.items() <= mass_scope.items():
                return build_prayers(prayer_set, saint_text)
        return NO_PRAYERS


def build_prayers(prayer_set: PrayerSet, saint_text: SaintText | None) -> MassPrayers:
    mass_intro = prayer_set.mass_intro
    # A class's introduction names nobody, so the saint's own message precedes it.
    if saint_text and prayer_set.saint_class:
        mass_intro = f"{saint_text.message}\n\n{mass_intro}"
    return MassPrayers(
        mass_intro=mass_intro,
        prayers_invitation=prayer_set.invitation,
        prayers_of_faithful=prayer_set.petitions,
        prayers_conclusion=prayer_set.conclusion,
    )


def validate_prayer_scope(session: Session, *, prayer_set: PrayerSet) -> None:
    """Check the rules that span several columns or rows. Call it before `prayer_set` is flushed."""
    if get_scope(prayer_set).keys() <= {"mass_type", "weekday"}:
        raise InvalidInputError(
            "One of date, celebration_id, saint_class and season is required.",
            polish="Wybierz datę, obchód, grupę świętych albo okres liturgiczny.",
            field="date",
        )
    same_scope_query = select(PrayerSet.id).filter_by(
        **{field: getattr(prayer_set, field) for field in PRAYER_SCOPE_FIELDS}
    )
    with session.no_autoflush:
        known_ids = get_celebration_names(session)
        stored_id = session.scalar(same_scope_query)
    if prayer_set.celebration_id not in (None, *known_ids):
        raise InvalidInputError(
            f"celebration_id {prayer_set.celebration_id!r} is not in the calendar.",
            polish="W kalendarzu nie ma takiego obchodu.",
            field="celebration_id",
        )
    if stored_id not in (None, prayer_set.id):
        raise ConflictError(
            f"PrayerSet {stored_id} has the same scope.",
            polish="Modlitwa wiernych na tę okazję już istnieje. Popraw istniejący wpis.",
        )
