from sqlalchemy.orm import Session
from starlette.requests import Request

from rozeta.admin import lookups
from rozeta.admin.access import EDITORS
from rozeta.admin.fields.choices import ChoiceField, LookupField
from rozeta.admin.fields.text import DateField, Field, LinesField, TextAreaField
from rozeta.admin.formatting import WEEKDAY_LABELS, format_value, join_labels, truncate_text
from rozeta.admin.records.columns import CelebrationColumn, Column, create_choice_filter
from rozeta.admin.records.forms import Section
from rozeta.admin.records.list_view import Clause
from rozeta.admin.records.record_view import RecordView
from rozeta.liturgy.catalogue import get_celebration_names
from rozeta.liturgy.models import LectioPromptSet, PrayerSet, SaintText
from rozeta.liturgy.prayers import validate_prayer_scope
from rozeta.liturgy.types import MASS_TYPE_LABELS, SAINT_CLASS_LABELS, SEASON_LABELS

SCOPE_CHOICE_FIELDS = (
    ChoiceField("saint_class", "Grupa świętych", labels=SAINT_CLASS_LABELS, width=3),
    ChoiceField("season", "Okres liturgiczny", labels=SEASON_LABELS, width=3),
    ChoiceField("weekday", "Dzień tygodnia", labels=WEEKDAY_LABELS, width=3),
    ChoiceField("mass_type", "Msza", labels=MASS_TYPE_LABELS, width=3),
)


def describe_scope(record: PrayerSet, celebration_name: str | None) -> str:
    labels = (field.labels.get(field.read_value(record)) for field in SCOPE_CHOICE_FIELDS)
    return join_labels(format_value(record.date), celebration_name, *labels)


class ScopeColumn(CelebrationColumn):
    async def parse_obj(self, request: Request, obj: PrayerSet) -> str:
        return describe_scope(obj, await super().parse_obj(request, obj))


class PrayerSetView(RecordView[PrayerSet]):
    model = PrayerSet
    key = "prayers"
    roles = EDITORS
    menu_label = "Modlitwa wiernych"
    description = "Wprowadzenia do Mszy Świętej i wezwania modlitwy wiernych."
    create_label = "Dodaj modlitwę wiernych"
    search_columns = (PrayerSet.mass_intro, PrayerSet.petitions)
    default_order = (PrayerSet.date.desc().nulls_last(),)
    columns = (ScopeColumn("celebration_id", "Okazja"), Column("mass_intro", "Wprowadzenie"))
    filters = (
        create_choice_filter("season", "Okres", SEASON_LABELS),
        create_choice_filter("saint_class", "Grupa świętych", SAINT_CLASS_LABELS),
    )
    sections = (
        Section(
            "Okazja",
            DateField("date", "Data"),
            LookupField("celebration_id", "Obchód", lookup=lookups.CELEBRATIONS, width=9),
            *SCOPE_CHOICE_FIELDS,
            description="Zwykle wystarczy jedno pole. Aplikacja szuka tekstu najpierw według daty, "
            "potem obchodu, grupy świętych i okresu.",
        ),
        Section(
            "Teksty",
            TextAreaField("mass_intro", "Wprowadzenie do Mszy", required=True),
            TextAreaField("invitation", "Zachęta do modlitwy", rows=2),
            LinesField("petitions", "Wezwania", required=True, rows=10),
            TextAreaField("conclusion", "Modlitwa końcowa", rows=2),
        ),
    )

    def get_record_label(self, session: Session, record: PrayerSet) -> str:
        return describe_scope(
            record, get_celebration_names(session).get(record.celebration_id or "")
        )

    def build_search_clause(self, session: Session, term: str) -> Clause:
        has_celebration = PrayerSet.celebration_id.in_(lookups.find_celebrations(session, term))
        return has_celebration | super().build_search_clause(session, term)

    def store_record(self, session: Session, record: PrayerSet) -> None:
        validate_prayer_scope(session, prayer_set=record)
        session.add(record)


class SaintTextView(RecordView[SaintText]):
    model = SaintText
    key = "saints"
    roles = EDITORS
    menu_label = "Patroni dnia"
    description = "Przesłanie i modlitwa, które aplikacja pokazuje we wspomnienie świętego."
    create_label = "Dodaj patrona"
    duplicate_error = ("celebration_id", "Ten obchód ma już tekst o patronie.")
    search_columns = (SaintText.name, SaintText.title)
    default_order = (SaintText.name,)
    columns = (
        Column("name", "Imię"),
        Column("title", "Tytuł"),
        Column("saint_class", "Grupa świętych", labels=SAINT_CLASS_LABELS),
    )
    filters = (create_choice_filter("saint_class", "Grupa świętych", SAINT_CLASS_LABELS),)
    sections = (
        Section(
            "Patron",
            LookupField(
                "celebration_id", "Obchód", lookup=lookups.CELEBRATIONS, required=True, width=8
            ),
            ChoiceField("saint_class", "Grupa świętych", labels=SAINT_CLASS_LABELS, width=4),
            Field("name", "Imię", required=True, width=6, help_text="Np. „Św. Agnieszka”."),
            Field("title", "Tytuł", width=6, help_text="Np. „dziewica i męczennica”."),
            TextAreaField("message", "Przesłanie", required=True),
            TextAreaField("prayer", "Modlitwa", required=True),
        ),
    )


class LectioView(RecordView[LectioPromptSet]):
    model = LectioPromptSet
    key = "lectio"
    roles = EDITORS
    menu_label = "Lectio divina"
    description = "Wskazówki do modlitwy Słowem. Zestawy jednego okresu zmieniają się co dzień."
    create_label = "Dodaj zestaw wskazówek"
    search_columns = (LectioPromptSet.reading, LectioPromptSet.meditation)
    columns = (
        Column("reading", "Pierwsza wskazówka"),
        Column("season", "Okres", labels=SEASON_LABELS),
    )
    filters = (create_choice_filter("season", "Okres", SEASON_LABELS),)
    sections = (
        Section(
            "Wskazówki",
            ChoiceField("season", "Okres liturgiczny", labels=SEASON_LABELS, required=True),
            TextAreaField("reading", "Czytanie", required=True, rows=2),
            LinesField("meditation", "Pytania do medytacji", required=True),
            TextAreaField("prayer", "Modlitwa", required=True, rows=2),
            TextAreaField("silence", "Cisza", required=True, rows=2),
            TextAreaField("resolution", "Postanowienie", required=True, rows=2),
        ),
    )

    def get_record_label(self, session: Session, record: LectioPromptSet) -> str:
        return f"{SEASON_LABELS[record.season]}: „{truncate_text(record.reading, 40)}”"
