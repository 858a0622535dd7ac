from sqlalchemy import Select, func, select
from sqlalchemy.orm import Session

from rozeta.admin.access import BURSARS
from rozeta.admin.fields.text import DateField, Field, MoneyField
from rozeta.admin.formatting import format_money
from rozeta.admin.records.columns import CLERGY_COLUMN, CLERGY_FILTER, Column, create_date_filters
from rozeta.admin.records.forms import Section
from rozeta.admin.records.record_view import RecordView
from rozeta.admin.views.clergy import CLERGY_FIELD
from rozeta.clergy.models import Clergy
from rozeta.core.clock import get_today
from rozeta.curia.models import CashEntry


class CashEntryView(RecordView[CashEntry]):
    model = CashEntry
    key = "cash"
    roles = BURSARS
    menu_label = "Kasa kurii"
    description = "Wpłaty i obciążenia księży. Wybierz duchownego, aby zobaczyć jego saldo."
    create_label = "Dodaj zapis"
    import_kind = "cash"
    duplicate_error = ("external_id", "Inny zapis ma już ten identyfikator.")
    parents = (CashEntry.clergy,)
    search_columns = (CashEntry.description, CashEntry.external_id, Clergy.name)
    default_order = (CashEntry.date.desc(), CashEntry.id.desc())
    columns = (
        Column("description", "Opis"),
        CLERGY_COLUMN,
        Column("date", "Data"),
        Column("amount", "Kwota", read=lambda record: format_money(record.amount), is_numeric=True),
    )
    filters = (CLERGY_FILTER, *create_date_filters(CashEntry.date))
    sections = (
        Section(
            "Zapis",
            CLERGY_FIELD,
            DateField("date", "Data", required=True, default=get_today),
            MoneyField("amount", "Kwota w zł", required=True, help_text="Obciążenie z minusem."),
            Field("description", "Opis", required=True, width=9),
            Field("external_id", "Identyfikator z ksiąg", width=3),
        ),
    )

    def get_record_label(self, session: Session, record: CashEntry) -> str:
        return f"{record.description}, {format_money(record.amount)} ({record.clergy.name})"

    def summarize_list(self, session: Session, query: Select[CashEntry]) -> str:
        total = session.scalar(select(func.sum(query.subquery().c.amount)))
        return f"Suma: {format_money(int(total or 0))}"
