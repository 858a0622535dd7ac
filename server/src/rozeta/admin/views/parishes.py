from sqlalchemy.orm import Session
from starlette.requests import Request

from rozeta.admin import lookups
from rozeta.admin.access import EDITORS
from rozeta.admin.fields.choices import ChoiceField, LookupField
from rozeta.admin.fields.files import IMAGE, FileField
from rozeta.admin.fields.rows import Values
from rozeta.admin.fields.text import CoordinateField, DateTimeField, Field, TextAreaField
from rozeta.admin.records.columns import (
    PARISH_COLUMN,
    PARISH_FILTER,
    Column,
    Filter,
    create_choice_filter,
    get_parish_label,
)
from rozeta.admin.records.forms import Section
from rozeta.admin.records.record_view import RecordView
from rozeta.admin.search import fold_expression
from rozeta.admin.urls import build_url
from rozeta.parishes.models import Church, MassTime, Parish
from rozeta.parishes.service import validate_church
from rozeta.parishes.streams import set_stream_override
from rozeta.parishes.types import PARISH_TYPE_LABELS, ServiceKind

MAX_PHOTO_COUNT = 12
HAS_MASS_TIMES = Parish.mass_times.any(MassTime.kind == ServiceKind.MASS)
STREAM_STATE_LABELS = {True: "Transmisja trwa", False: "Transmisja wyłączona"}
PARISH_FIELD = LookupField(
    "parish_id", "Parafia", lookup=lookups.PARISHES, required=True, exclude_from_edit=True
)


def get_parish_url(parish_id: int) -> str:
    return build_url(f"/parish/{parish_id}")


class ParishView(RecordView[Parish]):
    model = Parish
    key = "parishes"
    roles = EDITORS
    menu_label = "Parafie"
    description = "Otwórz parafię, aby zobaczyć i poprawić jej godziny, kościoły i zdjęcia."
    create_label = "Dodaj parafię"
    import_kind = "parishes"
    duplicate_error = ("external_id", "Inna parafia ma już ten identyfikator.")
    search_columns = (Parish.name, Parish.town, Parish.deanery, Parish.external_id)
    default_order = (fold_expression(Parish.town), Parish.name)
    columns = (
        Column("name", "Nazwa", build_link=lambda record: get_parish_url(record.id)),
        Column("town", "Miejscowość"),
        Column("deanery", "Dekanat"),
        Column("phone", "Telefon"),
    )
    filters = (
        Filter(
            LookupField("deanery", "Dekanat", lookup=lookups.DEANERIES, placeholder="Wszystkie")
        ),
        create_choice_filter("type", "Rodzaj", PARISH_TYPE_LABELS),
        create_choice_filter(
            "has_mass_times",
            "Godziny Mszy",
            {True: "Podane", False: "Brak"},
            lambda has_times: HAS_MASS_TIMES if has_times else ~HAS_MASS_TIMES,
        ),
    )
    sections = (
        Section(
            "Parafia",
            Field("name", "Nazwa", required=True, width=6),
            Field("patron", "Wezwanie", required=True, width=6),
            ChoiceField("type", "Rodzaj", labels=PARISH_TYPE_LABELS, required=True, width=3),
            Field("town", "Miejscowość", required=True, width=3),
            Field("deanery", "Dekanat", width=3),
            Field("external_id", "Identyfikator do importu", width=3),
            Field("address", "Adres", required=True, width=6),
            CoordinateField("latitude", "Szerokość geograficzna", required=True),
            CoordinateField("longitude", "Długość geograficzna", required=True),
            FileField("photo_file_names", "Zdjęcia", kind=IMAGE, max_count=MAX_PHOTO_COUNT),
        ),
        Section(
            "Kontakt",
            Field("phone", "Telefon", input_type="tel", width=6),
            Field("sick_call_phone", "Telefon do chorych", input_type="tel", width=6),
            Field("email", "E-mail", width=6),
            Field("website", "Strona internetowa", width=6),
            TextAreaField("office_hours", "Godziny kancelarii", rows=3),
        ),
        Section(
            "Transmisja",
            Field("stream_url", "Adres transmisji"),
            ChoiceField(
                "stream_live_override",
                "Stan",
                labels=STREAM_STATE_LABELS,
                empty_label="Według godzin",
            ),
            DateTimeField("stream_override_expires_at", "Ręczne ustawienie ważne do"),
            description="Aplikacja pokazuje „Na żywo” podczas Mszy oznaczonych jako transmitowane. "
            "Stan można też ustawić ręcznie, najwyżej na tydzień.",
        ),
    )

    def is_active(self, request: Request) -> bool:
        return super().is_active(request) or request.url.path.startswith(build_url("/parish/"))

    def get_deletion_url(self, request: Request, record: Parish) -> str:
        """Omits the origin, which can be the deleted parish's own page."""
        return build_url("/parishes/delete", pk=record.id)

    def get_record_label(self, session: Session, record: Parish) -> str:
        return get_parish_label(record)

    def save_record(self, session: Session, record: Parish, values: Values) -> Parish:
        is_live = values.pop("stream_live_override")
        expires_at = values.pop("stream_override_expires_at")
        super().save_record(session, record, values)
        session.flush()
        if (is_live, expires_at) != (
            record.stream_live_override,
            record.stream_override_expires_at,
        ):
            set_stream_override(
                session, parish_id=record.id, is_live=is_live, expires_at=expires_at
            )
        return record


class ChurchView(RecordView[Church]):
    model = Church
    key = "churches"
    roles = EDITORS
    menu_label = "Kościoły filialne"
    description = "Kościoły filialne i kaplice, w których parafie odprawiają Msze."
    create_label = "Dodaj kościół lub kaplicę"
    duplicate_error = ("name", "Ta parafia ma już kościół o takiej nazwie.")
    parents = (Church.parish,)
    search_columns = (Church.name, Parish.name, Parish.town)
    default_order = (fold_expression(Church.name),)
    columns = (
        Column("name", "Nazwa"),
        PARISH_COLUMN,
        Column("location", "Własne położenie", read=lambda record: record.latitude is not None),
    )
    filters = (PARISH_FILTER,)
    sections = (
        Section(
            "Kościół lub kaplica",
            PARISH_FIELD,
            Field("name", "Nazwa", required=True, width=6),
            CoordinateField("latitude", "Szerokość geograficzna"),
            CoordinateField("longitude", "Długość geograficzna"),
            description="Bez współrzędnych aplikacja poda odległość do kościoła parafialnego.",
        ),
    )

    def get_record_label(self, session: Session, record: Church) -> str:
        return f"{record.name} ({get_parish_label(record.parish)})"

    def store_record(self, session: Session, record: Church) -> None:
        validate_church(church=record)
        session.add(record)
