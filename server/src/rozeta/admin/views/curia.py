from dataclasses import replace

from sqlalchemy import ColumnElement, func, or_, select
from sqlalchemy.orm import Session

from rozeta.admin import lookups
from rozeta.admin.access import CHANCELLORS
from rozeta.admin.fields.choices import LookupField, SwitchField
from rozeta.admin.fields.files import PDF, FileField
from rozeta.admin.fields.rows import Values
from rozeta.admin.fields.text import DateField, DateTimeField, Field, TextAreaField
from rozeta.admin.records.columns import CLERGY_COLUMN, CLERGY_FILTER, Column, create_choice_filter
from rozeta.admin.records.forms import Section
from rozeta.admin.records.list_view import Command
from rozeta.admin.records.record_view import RecordView
from rozeta.admin.views.clergy import CLERGY_FIELD
from rozeta.clergy.models import Clergy
from rozeta.clergy.types import ClergyRole
from rozeta.core.clock import get_now, get_today
from rozeta.core.errors import InvalidInputError
from rozeta.curia.models import Certificate, FormationItem, Notice, Obligation
from rozeta.curia.service import assign_obligation
from rozeta.curia.types import (
    FORMATION_KIND_LABELS,
    OBLIGATION_STATE_LABELS,
    FormationKind,
    ObligationState,
)
from rozeta.parishes.models import Parish

OBLIGATION_STATE_TONES = {ObligationState.DONE: "success", ObligationState.OVERDUE: "danger"}
ASSIGNEE_FIELDS = (
    SwitchField("all_priests", "Wszyscy księża diecezji"),
    LookupField("deaneries", "Księża z dekanatów", lookup=lookups.DEANERIES, multiple=True),
    LookupField("clergy_ids", "Wybrani duchowni", lookup=lookups.CLERGY, multiple=True),
)


def build_obligation_state_clause(state: ObligationState) -> ColumnElement[bool]:
    return {
        ObligationState.DONE: Obligation.is_done.is_(True),
        ObligationState.DUE: ~Obligation.is_done & (Obligation.due_date >= get_today()),
        ObligationState.OVERDUE: ~Obligation.is_done & (Obligation.due_date < get_today()),
    }[state]


def list_assignee_ids(session: Session, values: Values) -> list[int]:
    clauses: list[ColumnElement[bool]] = [
        Clergy.id.in_(values["clergy_ids"]),
        Clergy.parish.has(Parish.deanery.in_(values["deaneries"])),
    ]
    if values["all_priests"]:
        clauses.append(Clergy.role == ClergyRole.PRIEST)
    return list(session.scalars(select(Clergy.id).where(or_(*clauses))))


class ObligationView(RecordView[Obligation]):
    model = Obligation
    key = "obligations"
    roles = CHANCELLORS
    menu_label = "Obowiązki"
    description = "Sprawozdania i inne sprawy z terminem. Każdy ksiądz widzi tylko swoje."
    create_label = "Przydziel obowiązek"
    parents = (Obligation.clergy,)
    search_columns = (Obligation.title, Clergy.name)
    default_order = (Obligation.is_done, Obligation.due_date)
    columns = (
        Column("title", "Nazwa"),
        CLERGY_COLUMN,
        Column("due_date", "Termin"),
        Column(
            "state",
            "Stan",
            read=lambda record: record.get_state(get_today()),
            labels=OBLIGATION_STATE_LABELS,
            tones=OBLIGATION_STATE_TONES,
        ),
    )
    filters = (
        CLERGY_FILTER,
        create_choice_filter(
            "state", "Stan", OBLIGATION_STATE_LABELS, build_obligation_state_clause
        ),
    )
    commands = (
        Command(
            "complete",
            "Oznacz wykonanie",
            "Obowiązek oznaczono jako wykonany.",
            run=lambda _session, record, _settings: setattr(record, "is_done", True),
            is_available=lambda record: not record.is_done,
        ),
    )
    sections = (
        Section(
            "Obowiązek",
            Field("title", "Nazwa", required=True, width=9),
            DateField("due_date", "Termin", required=True),
            TextAreaField("description", "Opis"),
            replace(CLERGY_FIELD, exclude_from_create=True),
            SwitchField("is_done", "Wykonano", exclude_from_create=True, width=6),
        ),
        Section(
            "Dla kogo",
            *(replace(field, exclude_from_edit=True) for field in ASSIGNEE_FIELDS),
            description="Wybory się sumują. Każdy ksiądz dostanie osobny wpis.",
        ),
    )

    def get_record_label(self, session: Session, record: Obligation) -> str:
        return f"{record.title} ({record.clergy.name})"

    def get_creation_label(self, session: Session, record: Obligation) -> str:
        query = select(func.count(Obligation.id)).filter_by(
            title=record.title, due_date=record.due_date
        )
        return f"{record.title} (liczba duchownych: {session.scalar(query)})"

    def save_record(self, session: Session, record: Obligation, values: Values) -> Obligation:
        if record.id:
            return super().save_record(session, record, values)
        obligations = assign_obligation(
            session,
            clergy_ids=list_assignee_ids(session, values),
            title=values["title"],
            due_date=values["due_date"],
            description=values["description"],
        )
        if not obligations:
            raise InvalidInputError(
                "The selection has no priest without this obligation.",
                polish="Wskaż przynajmniej jednego księdza, który nie ma jeszcze tego obowiązku.",
                field="clergy_ids",
            )
        return obligations[0]


class CertificateView(RecordView[Certificate]):
    model = Certificate
    key = "certificates"
    roles = CHANCELLORS
    menu_label = "Zaświadczenia"
    description = "Dokumenty, które pobierze w aplikacji tylko wskazany ksiądz."
    create_label = "Dodaj zaświadczenie"
    parents = (Certificate.clergy,)
    search_columns = (Certificate.title, Clergy.name)
    default_order = (Certificate.issued_at.desc(),)
    columns = (Column("title", "Nazwa"), CLERGY_COLUMN, Column("issued_at", "Data wydania"))
    filters = (CLERGY_FILTER,)
    sections = (
        Section(
            "Zaświadczenie",
            Field("title", "Nazwa", required=True),
            CLERGY_FIELD,
            DateField("issued_at", "Data wydania", required=True, default=get_today),
            FileField("file_name", "Dokument", kind=PDF, required=True),
        ),
    )

    def get_record_label(self, session: Session, record: Certificate) -> str:
        return f"{record.title} ({record.clergy.name})"


class FormationView(RecordView[FormationItem]):
    model = FormationItem
    key = "formation"
    roles = CHANCELLORS
    menu_label = "Formacja"
    description = "Spotkania i materiały formacyjne dla księży."
    create_label = "Dodaj spotkanie lub materiał"
    search_columns = (FormationItem.title, FormationItem.place)
    default_order = (FormationItem.published_at.desc(),)
    columns = (
        Column("title", "Tytuł"),
        Column("kind", "Rodzaj", labels=FORMATION_KIND_LABELS),
        Column("starts_at", "Termin spotkania"),
        Column("published_at", "Publikacja"),
    )
    filters = (
        create_choice_filter(
            "kind",
            "Rodzaj",
            FORMATION_KIND_LABELS,
            lambda kind: FormationItem.starts_at.is_(None) == (kind is FormationKind.MATERIAL),
        ),
    )
    sections = (
        Section(
            "Treść",
            Field("title", "Tytuł", required=True, width=8),
            DateTimeField("published_at", "Data publikacji", required=True, default=get_now),
            TextAreaField("description", "Opis"),
            FileField("file_name", "Załącznik", kind=PDF),
        ),
        Section(
            "Spotkanie",
            DateTimeField("starts_at", "Termin spotkania"),
            Field("place", "Miejsce", width=8),
            description="Wpis bez terminu pojawi się wśród materiałów.",
        ),
    )


class NoticeView(RecordView[Notice]):
    model = Notice
    key = "notices"
    roles = CHANCELLORS
    menu_label = "Tablica ogłoszeń"
    description = "Komunikaty kurii, które widzą tylko zalogowani księża."
    create_label = "Dodaj komunikat"
    search_columns = (Notice.title, Notice.body)
    default_order = (Notice.posted_at.desc(),)
    columns = (Column("title", "Tytuł"), Column("body", "Treść"), Column("posted_at", "Publikacja"))
    sections = (
        Section(
            "Komunikat",
            Field("title", "Tytuł", required=True, width=8),
            DateTimeField("posted_at", "Data publikacji", required=True, default=get_now),
            TextAreaField("body", "Treść", required=True, rows=10),
        ),
    )
