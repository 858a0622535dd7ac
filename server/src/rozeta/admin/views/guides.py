from rozeta.admin.access import EDITORS
from rozeta.admin.fields.choices import ChoiceField
from rozeta.admin.fields.text import Field, IntegerField, LinesField, TextAreaField
from rozeta.admin.records.columns import Column, create_choice_filter
from rozeta.admin.records.forms import Section
from rozeta.admin.records.record_view import RecordView
from rozeta.guides.models import ConscienceStep, Explanation, SacramentGuide
from rozeta.guides.types import CONSCIENCE_STAGE_LABELS, SACRAMENT_LABELS


class ExplanationView(RecordView[Explanation]):
    model = Explanation
    key = "explanations"
    roles = EDITORS
    menu_label = "Objaśnienia biblijne"
    description = "Komentarze do trudnych fragmentów Pisma Świętego."
    create_label = "Dodaj objaśnienie"
    search_columns = (Explanation.search_text,)
    default_order = (Explanation.id.desc(),)
    columns = (
        Column("title", "Tytuł"),
        Column("passage_ref", "Sigla"),
        Column("updated_at", "Ostatnia zmiana"),
    )
    sections = (
        Section(
            "Objaśnienie",
            Field("title", "Tytuł", required=True, width=8),
            Field("passage_ref", "Sigla", required=True, width=4),
            TextAreaField(
                "body",
                "Tekst",
                required=True,
                rows=14,
                help_text="Akapity oddziel pustym wierszem.",
            ),
        ),
    )


class SacramentGuideView(RecordView[SacramentGuide]):
    model = SacramentGuide
    key = "sacraments"
    roles = EDITORS
    menu_label = "Sakramenty"
    description = "Jak się przygotować, jakie dokumenty przynieść i do kogo się zgłosić."
    create_label = "Dodaj poradnik"
    duplicate_error = ("id", "Ten sakrament ma już poradnik.")
    search_columns = (SacramentGuide.name, SacramentGuide.summary)
    default_order = (SacramentGuide.name,)
    columns = (Column("name", "Nazwa"), Column("summary", "Krótki opis"))
    sections = (
        Section(
            "Poradnik",
            ChoiceField("id", "Sakrament", labels=SACRAMENT_LABELS, required=True),
            Field("name", "Nazwa", required=True, width=8),
            Field("summary", "Krótki opis", required=True),
            TextAreaField("preparation", "Przygotowanie", required=True, rows=8),
            LinesField("documents", "Dokumenty", rows=6),
            TextAreaField("contact", "Do kogo się zgłosić", required=True),
        ),
    )


class ConscienceStepView(RecordView[ConscienceStep]):
    model = ConscienceStep
    key = "confession"
    roles = EDITORS
    menu_label = "Spowiedź"
    description = "Kolejne kroki przygotowania do spowiedzi i pytania rachunku sumienia."
    create_label = "Dodaj krok"
    search_columns = (ConscienceStep.heading, ConscienceStep.questions)
    default_order = (ConscienceStep.order,)
    columns = (
        Column("heading", "Nagłówek"),
        Column("stage", "Etap", labels=CONSCIENCE_STAGE_LABELS),
        Column("order", "Kolejność", is_numeric=True),
    )
    filters = (create_choice_filter("stage", "Etap", CONSCIENCE_STAGE_LABELS),)
    sections = (
        Section(
            "Krok",
            Field("heading", "Nagłówek", required=True),
            ChoiceField("stage", "Etap", labels=CONSCIENCE_STAGE_LABELS, required=True, width=6),
            IntegerField("order", "Kolejność", required=True),
            IntegerField("commandment_number", "Numer przykazania"),
            LinesField("questions", "Pytania albo akapity", required=True, rows=12),
        ),
    )
