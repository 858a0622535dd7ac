from sqlalchemy.orm import Session

from rozeta.admin import lookups
from rozeta.admin.access import EDITORS
from rozeta.admin.fields.choices import ChoiceField, LookupField, SwitchField
from rozeta.admin.fields.text import DateField, Field, IntegerField
from rozeta.admin.records.columns import Column, create_choice_filter
from rozeta.admin.records.dependents import Dependent, count_dependents
from rozeta.admin.records.forms import Section
from rozeta.admin.records.record_view import RecordView
from rozeta.core.text import MONTH_NAMES_GENITIVE
from rozeta.liturgical_calendar.editing import (
    save_calendar_override,
    save_celebration,
    validate_celebration_deletion,
)
from rozeta.liturgical_calendar.models import CalendarOverride, FixedCelebration
from rozeta.liturgical_calendar.types import PROPER_PRECEDENCES, RANK_LABELS, LiturgicalColor, Rank
from rozeta.liturgy.editing import CELEBRATION_CONTENT_MODELS, delete_celebration

COLOR_LABELS = {
    LiturgicalColor.WHITE: "Biały",
    LiturgicalColor.RED: "Czerwony",
    LiturgicalColor.GREEN: "Zielony",
    LiturgicalColor.VIOLET: "Fioletowy",
    LiturgicalColor.ROSE: "Różowy",
    LiturgicalColor.BLACK: "Czarny",
    LiturgicalColor.GOLD: "Złoty",
}
PROPER_RANK_LABELS = {rank: RANK_LABELS[rank] for rank in PROPER_PRECEDENCES}
MONTH_LABELS = dict(enumerate(MONTH_NAMES_GENITIVE, start=1))
ORIGIN_LABELS = {False: "Diecezjalny", True: "Ogólnopolski"}


class CelebrationView(RecordView[FixedCelebration]):
    model = FixedCelebration
    key = "celebrations"
    roles = EDITORS
    menu_label = "Obchody"
    description = "Święta i wspomnienia o stałej dacie. Pierwszeństwo między nimi ustala kalendarz."
    create_label = "Dodaj obchód diecezjalny"
    search_columns = (FixedCelebration.name,)
    default_order = (FixedCelebration.is_national, FixedCelebration.month, FixedCelebration.day)
    columns = (
        Column("name", "Nazwa"),
        Column("date", "Dzień", read=lambda record: f"{record.day} {MONTH_LABELS[record.month]}"),
        Column("rank", "Ranga", labels=RANK_LABELS),
        Column("is_national", "Kalendarz", labels=ORIGIN_LABELS, tones={False: "warning"}),
    )
    filters = (
        create_choice_filter("rank", "Ranga", PROPER_RANK_LABELS),
        create_choice_filter("is_national", "Kalendarz", ORIGIN_LABELS),
    )
    sections = (
        Section(
            "Obchód",
            Field("name", "Nazwa", required=True, help_text="Jak w kalendarzu: „Św. Anny”."),
            IntegerField("day", "Dzień", required=True, minimum=1, maximum=31, width=2),
            ChoiceField("month", "Miesiąc", labels=MONTH_LABELS, required=True, width=3),
            ChoiceField(
                "rank", "Ranga", labels=PROPER_RANK_LABELS, required=True, default=Rank.MEMORIAL
            ),
            ChoiceField("color", "Kolor szat", labels=COLOR_LABELS, required=True, width=3),
            IntegerField("valid_from_year", "Obowiązuje od roku"),
            SwitchField("has_proper_readings", "Czytania własne zastępują czytania z dnia"),
            SwitchField("is_obligation", "Święto nakazane"),
        ),
    )

    def store_record(self, session: Session, record: FixedCelebration) -> None:
        save_celebration(session, celebration=record)

    def delete_record(self, session: Session, record: FixedCelebration) -> None:
        delete_celebration(session, celebration=record)

    def list_dependents(self, session: Session, record: FixedCelebration) -> list[Dependent]:
        validate_celebration_deletion(celebration=record)
        return super().list_dependents(session, record) + [
            count_dependents(session, model.__tablename__, model.celebration_id == record.id)
            for model in CELEBRATION_CONTENT_MODELS
        ]


class CalendarOverrideView(RecordView[CalendarOverride]):
    model = CalendarOverride
    key = "transfers"
    roles = EDITORS
    menu_label = "Przeniesienia"
    description = "Dekrety, które na jeden rok przenoszą obchód, pomijają go albo zmieniają rangę."
    create_label = "Dodaj przeniesienie"
    duplicate_error = ("year", "Ten obchód ma już przeniesienie w tym roku.")
    parents = (CalendarOverride.celebration,)
    search_columns = (FixedCelebration.name, CalendarOverride.year)
    default_order = (CalendarOverride.year.desc(), CalendarOverride.date)
    columns = (
        Column("celebration", "Obchód", read=lambda record: record.celebration.name),
        Column("year", "Rok"),
        Column("date", "Nowa data", read=lambda record: record.date or "Pominięty"),
        Column("rank", "Nowa ranga", labels=RANK_LABELS),
    )
    sections = (
        Section(
            "Przeniesienie",
            LookupField(
                "celebration_id",
                "Obchód",
                lookup=lookups.FIXED_CELEBRATIONS,
                required=True,
                width=12,
            ),
            IntegerField("year", "Rok", required=True, width=4),
            DateField(
                "date", "Nowa data", width=4, help_text="Puste pole pomija obchód w tym roku."
            ),
            ChoiceField("rank", "Ranga", labels=PROPER_RANK_LABELS, empty_label="Bez zmiany"),
        ),
    )

    def get_record_label(self, session: Session, record: CalendarOverride) -> str:
        return f"{record.celebration.name} ({record.year})"

    def store_record(self, session: Session, record: CalendarOverride) -> None:
        save_calendar_override(session, override=record)
