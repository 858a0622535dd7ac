from dataclasses import dataclass
from datetime import date

from rozeta.admin import lookups
from rozeta.admin.access import CHANCELLORS
from rozeta.admin.fields.choices import ChoiceField, LookupField
from rozeta.admin.fields.files import IMAGE, FileField
from rozeta.admin.fields.text import Field, TextAreaField
from rozeta.admin.records.columns import PARISH_COLUMN, PARISH_FILTER, Column, create_choice_filter
from rozeta.admin.records.forms import Section
from rozeta.admin.records.record_view import RecordView
from rozeta.clergy.importer import parse_name_day
from rozeta.clergy.models import NAME_DAY_YEAR, Clergy
from rozeta.clergy.types import CLERGY_ROLE_LABELS, ClergyRole
from rozeta.core.text import format_day_month
from rozeta.parishes.models import Parish

CLERGY_FIELD = LookupField("clergy_id", "Duchowny", lookup=lookups.CLERGY, required=True)


@dataclass
class NameDayField(Field):
    placeholder: str | None = "np. 25 kwietnia"

    def format_input(self, value: str) -> str:
        return format_day_month(date.fromisoformat(f"{NAME_DAY_YEAR}-{value}"))

    def parse_text(self, text: str) -> str:
        return parse_name_day(text)


class ClergyView(RecordView[Clergy]):
    model = Clergy
    key = "clergy"
    roles = CHANCELLORS
    menu_label = "Duchowni"
    description = "Biskupi i księża diecezji."
    create_label = "Dodaj duchownego"
    import_kind = "clergy"
    duplicate_error = ("external_id", "Inny duchowny ma już ten identyfikator.")
    parents = (Clergy.parish,)
    search_columns = (Clergy.name, Clergy.title, Clergy.external_id, Clergy.email, Parish.town)
    default_order = (Clergy.role, Clergy.name)
    columns = (
        Column("name", "Imię i nazwisko"),
        Column("title", "Funkcja"),
        PARISH_COLUMN,
        Column("phone", "Telefon"),
    )
    filters = (PARISH_FILTER, create_choice_filter("role", "Rola", CLERGY_ROLE_LABELS))
    sections = (
        Section(
            "Dane publiczne",
            Field("name", "Imię i nazwisko", required=True, width=6),
            ChoiceField(
                "role",
                "Rola",
                labels=CLERGY_ROLE_LABELS,
                required=True,
                default=ClergyRole.PRIEST,
                width=3,
            ),
            NameDayField("name_day", "Imieniny", required=True, width=3),
            Field("title", "Funkcja", required=True, width=6),
            LookupField("parish_id", "Parafia", lookup=lookups.PARISHES),
            TextAreaField("bio", "Biogram"),
            FileField("photo_file_name", "Zdjęcie", kind=IMAGE),
        ),
        Section(
            "Dane wewnętrzne",
            Field("phone", "Telefon", input_type="tel", width=4),
            Field("email", "E-mail", width=4),
            Field("external_id", "Identyfikator do importu", width=4),
            description="Telefon i e-mail widzą w aplikacji tylko zalogowani księża.",
        ),
    )
