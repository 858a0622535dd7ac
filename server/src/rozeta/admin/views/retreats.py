from sqlalchemy import Select, func, select
from sqlalchemy.orm import Session
from starlette.requests import Request

from rozeta.admin import lookups
from rozeta.admin.access import CHANCELLORS
from rozeta.admin.fields.choices import LookupField
from rozeta.admin.fields.rows import Values
from rozeta.admin.fields.text import DateField, Field, IntegerField, TextAreaField
from rozeta.admin.records.columns import CLERGY_COLUMN, Column, Filter, create_date_filters
from rozeta.admin.records.forms import Section
from rozeta.admin.records.record_view import RecordView
from rozeta.admin.urls import build_url
from rozeta.admin.views.clergy import CLERGY_FIELD
from rozeta.clergy.models import Clergy
from rozeta.core.clock import get_today
from rozeta.curia.models import Retreat, RetreatRegistration
from rozeta.curia.retreats import cancel_registration, register_for_retreat, save_retreat
from rozeta.curia.types import REGISTRATION_STATE_LABELS, RegistrationState

REGISTRATION_STATE_TONES = {
    RegistrationState.REGISTERED: "success",
    RegistrationState.WAITLIST: "warning",
}


def get_roster_url(retreat: Retreat) -> str:
    return build_url("/registrations/list", retreat_id=retreat.id, page_size=200)


class RetreatView(RecordView[Retreat]):
    model = Retreat
    key = "retreats"
    roles = CHANCELLORS
    menu_label = "Rekolekcje"
    description = "Rekolekcje kapłańskie, na które księża zapisują się w aplikacji."
    create_label = "Dodaj rekolekcje"
    deletion_note = "Zapisani księża nie dostaną wiadomości. Zawiadom ich przed usunięciem."
    search_columns = (Retreat.title, Retreat.place)
    default_order = (Retreat.start_date.desc(),)
    columns = (
        Column("title", "Nazwa"),
        Column("start_date", "Początek"),
        Column("end_date", "Koniec"),
        Column("capacity", "Miejsca", is_numeric=True),
        Column("roster", "Uczestnicy", read=lambda _: "Pokaż listę", build_link=get_roster_url),
    )
    filters = create_date_filters(Retreat.start_date)
    sections = (
        Section(
            "Rekolekcje",
            Field("title", "Nazwa", required=True, width=6),
            Field("place", "Miejsce", width=6),
            DateField("start_date", "Początek", required=True),
            DateField("end_date", "Koniec", required=True),
            IntegerField("capacity", "Liczba miejsc", required=True),
            TextAreaField("description", "Opis"),
        ),
    )

    def save_record(self, session: Session, record: Retreat, values: Values) -> Retreat:
        return save_retreat(session, retreat_id=record.id, **values)


class RegistrationView(RecordView[RetreatRegistration]):
    model = RetreatRegistration
    key = "registrations"
    roles = CHANCELLORS
    menu_label = "Zapisy"
    description = "Uczestnicy rekolekcji. Zwolnione miejsce dostaje pierwszy z listy rezerwowej."
    create_label = "Zapisz księdza"
    deletion_note = (
        "Jeśli zapisy trwają, zwolnione miejsce dostanie pierwszy ksiądz z listy rezerwowej. "
        "Powiadomimy go e-mailem."
    )
    parents = (RetreatRegistration.clergy, RetreatRegistration.retreat)
    search_columns = (Clergy.name, Retreat.title)
    default_order = (RetreatRegistration.retreat_id.desc(),)
    columns = (
        CLERGY_COLUMN,
        Column("retreat", "Rekolekcje", read=lambda record: record.retreat.title),
        Column("created_at", "Zgłoszenie"),
        Column("state", "Stan", labels=REGISTRATION_STATE_LABELS, tones=REGISTRATION_STATE_TONES),
    )
    filters = (
        Filter(
            LookupField(
                "retreat_id", "Rekolekcje", lookup=lookups.RETREATS, placeholder="Wszystkie"
            )
        ),
    )
    sections = (
        Section(
            "Zgłoszenie",
            LookupField("retreat_id", "Rekolekcje", lookup=lookups.RETREATS, required=True),
            CLERGY_FIELD,
            description="Gdy nie ma wolnych miejsc, ksiądz trafi na listę rezerwową.",
        ),
    )

    def get_record_label(self, session: Session, record: RetreatRegistration) -> str:
        return f"{record.clergy.name} ({record.retreat.title})"

    def summarize_list(self, session: Session, query: Select[RetreatRegistration]) -> str:
        state = query.subquery().c.state
        counts = select(
            func.count().filter(state == RegistrationState.REGISTERED),
            func.count().filter(state == RegistrationState.WAITLIST),
        )
        registered_count, waitlist_count = session.execute(counts).one()
        return f"Zapisanych: {registered_count}, na liście rezerwowej: {waitlist_count}"

    def save_record(
        self, session: Session, record: RetreatRegistration, values: Values
    ) -> RetreatRegistration:
        register_for_retreat(session, **values)
        return session.scalars(select(RetreatRegistration).filter_by(**values)).one()

    def delete_record(self, session: Session, record: RetreatRegistration) -> None:
        if record.retreat.is_open(get_today()):
            cancel_registration(session, retreat_id=record.retreat_id, clergy_id=record.clergy_id)
        else:
            session.delete(record)

    def can_edit(self, request: Request) -> bool:
        return False
