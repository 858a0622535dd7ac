from sqlalchemy import select
from sqlalchemy.orm import Session
from starlette.requests import Request

from rozeta.admin import lookups
from rozeta.admin.access import EDITORS
from rozeta.admin.fields.choices import BOOLEAN_LABELS, ChoiceField, LookupField
from rozeta.admin.fields.files import AUDIO, FileField
from rozeta.admin.fields.rows import RowsField, Values
from rozeta.admin.fields.text import DateField, Field, IntegerField, TextAreaField
from rozeta.admin.formatting import join_labels
from rozeta.admin.records.columns import (
    CelebrationColumn,
    Column,
    create_choice_filter,
    create_date_filters,
)
from rozeta.admin.records.forms import Section, assign_values
from rozeta.admin.records.list_view import Clause
from rozeta.admin.records.record_view import RecordView
from rozeta.admin.search import fold_expression
from rozeta.clergy.models import Clergy
from rozeta.core.storage import MediaStorage
from rozeta.core.text import fold_text
from rozeta.liturgical_calendar.types import SundayCycle, WeekdayCycle
from rozeta.liturgy.catalogue import get_celebration_names
from rozeta.liturgy.editing import save_reading_set
from rozeta.liturgy.import_template import SUNDAY_SECTIONS, WEEKDAY_SECTIONS
from rozeta.liturgy.models import AdorationEntry, Reading, ReadingSet, Reflection
from rozeta.liturgy.types import MASS_TYPE_LABELS, SECTION_KIND_LABELS, SectionKind

SUNDAY_CYCLE_LABELS = {cycle: f"Rok {cycle}" for cycle in SundayCycle}
WEEKDAY_CYCLE_LABELS = {cycle: f"Rok {cycle}" for cycle in WeekdayCycle}
EVERY_YEAR_LABEL = "Co roku"
READING_FIELDS = (
    ChoiceField("kind", "Rodzaj", labels=SECTION_KIND_LABELS, required=True),
    Field("reference", "Sigla", width=4),
    IntegerField("section_index", "Numer części", required=True, minimum=1, maximum=99, width=2),
    IntegerField(
        "option_index", "Wariant", required=True, minimum=1, maximum=99, default=1, width=2
    ),
    TextAreaField("text", "Tekst", rows=6),
    Field("refrain", "Refren psalmu", width=6),
    Field("heading", "Własny nagłówek", width=6),
    Field("attribution", "Źródło tekstu"),
)


def get_cycle_label(record: ReadingSet) -> str:
    cycles = join_labels(record.sunday_cycle, record.weekday_cycle)
    return f"Rok {cycles}" if cycles else EVERY_YEAR_LABEL


def format_gospel_references(record: ReadingSet) -> str:
    gospels = (item for item in record.readings if item.kind is SectionKind.GOSPEL)
    return " albo ".join(item.reference for item in gospels if item.reference)


def list_initial_readings(request: Request) -> list[Values]:
    kinds = SUNDAY_SECTIONS if request.query_params.get("rank") == "solemnity" else WEEKDAY_SECTIONS
    return [
        {"kind": kind, "section_index": index, "option_index": 1}
        for index, kind in enumerate(kinds, start=1)
    ]


class ReadingSetView(RecordView[ReadingSet]):
    model = ReadingSet
    key = "readings"
    roles = EDITORS
    menu_label = "Czytania"
    description = "Czytania należą do obchodu i cyklu, więc raz wpisane wracają w kolejnych latach."
    create_label = "Dodaj czytania"
    import_kind = "readings"
    duplicate_error = ("celebration_id", "Ten obchód ma już czytania na tę Mszę i ten cykl.")
    children = (ReadingSet.readings,)
    columns = (
        CelebrationColumn("celebration_id", "Obchód"),
        Column("mass_type", "Msza", labels=MASS_TYPE_LABELS),
        Column("cycle", "Cykl", read=get_cycle_label),
        Column("gospel", "Ewangelia", read=format_gospel_references),
        Column("audio", "Nagranie", read=lambda record: bool(record.audio_file_name)),
    )
    filters = (
        create_choice_filter("mass_type", "Msza", MASS_TYPE_LABELS),
        create_choice_filter(
            "audio",
            "Nagranie",
            BOOLEAN_LABELS,
            lambda has_audio: ReadingSet.audio_file_name.is_not(None) == has_audio,
        ),
    )
    sections = (
        Section(
            "Obchód",
            LookupField(
                "celebration_id", "Obchód", lookup=lookups.CELEBRATIONS, required=True, width=12
            ),
            ChoiceField("mass_type", "Msza", labels=MASS_TYPE_LABELS, required=True),
            ChoiceField(
                "sunday_cycle",
                "Cykl niedzielny",
                labels=SUNDAY_CYCLE_LABELS,
                empty_label=EVERY_YEAR_LABEL,
            ),
            ChoiceField(
                "weekday_cycle",
                "Cykl powszedni",
                labels=WEEKDAY_CYCLE_LABELS,
                empty_label=EVERY_YEAR_LABEL,
            ),
            FileField("audio_file_name", "Nagranie czytań", kind=AUDIO),
        ),
        Section(
            "Czytania",
            RowsField(
                "readings",
                "Czytania",
                row_fields=READING_FIELDS,
                add_label="Dodaj czytanie",
                default=list_initial_readings,
            ),
            description="Numer części ustala kolejność. Wersja dłuższa i krótsza mają ten sam "
            "numer części i kolejne warianty. Puste pozycje są pomijane.",
        ),
    )

    def __init__(self, storage: MediaStorage) -> None:
        super().__init__()
        self.storage = storage

    def get_record_label(self, session: Session, record: ReadingSet) -> str:
        name = get_celebration_names(session).get(record.celebration_id)
        return f"{name} ({MASS_TYPE_LABELS[record.mass_type]} · {get_cycle_label(record)})"

    def build_search_clause(self, session: Session, term: str) -> Clause:
        has_reference = fold_expression(Reading.reference).contains(
            fold_text(term), autoescape=True
        )
        return ReadingSet.celebration_id.in_(lookups.find_celebrations(session, term)) | (
            ReadingSet.id.in_(select(Reading.reading_set_id).where(has_reference))
        )

    def save_record(self, session: Session, record: ReadingSet, values: Values) -> ReadingSet:
        readings = [Reading(**row) for row in values.pop("readings")]
        file_name = values["audio_file_name"]
        if file_name != record.audio_file_name:
            path = self.storage.public.get_path(file_name) if file_name else None
            record.audio_byte_count = path.stat().st_size if path else 0
        assign_values(record, values)
        save_reading_set(session, reading_set=record, readings=readings)
        return record


class ReflectionView(RecordView[Reflection]):
    model = Reflection
    key = "reflections"
    roles = EDITORS
    menu_label = "Rozważania"
    description = "Rozważania do Ewangelii dnia, pisane przez księży diecezji."
    create_label = "Dodaj rozważanie"
    parents = (Reflection.author,)
    search_columns = (Reflection.title, Clergy.name)
    default_order = (Reflection.date.desc(),)
    columns = (
        Column("title", "Tytuł"),
        Column("date", "Dzień"),
        Column("author", "Autor", read=lambda record: record.author.name),
    )
    filters = create_date_filters(Reflection.date)
    sections = (
        Section(
            "Rozważanie",
            DateField("date", "Dzień", required=True),
            LookupField("author_clergy_id", "Autor", lookup=lookups.CLERGY, required=True, width=9),
            Field("title", "Tytuł", required=True),
            TextAreaField(
                "body",
                "Tekst",
                required=True,
                rows=12,
                help_text="Akapity oddziel pustym wierszem.",
            ),
        ),
    )


class AdorationView(RecordView[AdorationEntry]):
    model = AdorationEntry
    key = "adoration"
    roles = EDITORS
    menu_label = "Adoracja"
    description = (
        "Diecezjalny kalendarz adoracji. Stałe godziny parafii wpisuje się na jej stronie."
    )
    create_label = "Dodaj adorację"
    import_kind = "adoration"
    duplicate_error = ("description", "Ten dzień ma już taki wpis.")
    search_columns = (AdorationEntry.description,)
    default_order = (AdorationEntry.date.desc(),)
    columns = (Column("description", "Miejsce i godziny"), Column("date", "Dzień"))
    filters = create_date_filters(AdorationEntry.date)
    sections = (
        Section(
            "Adoracja",
            DateField("date", "Dzień", required=True),
            Field("description", "Miejsce i godziny", required=True, width=9),
        ),
    )
