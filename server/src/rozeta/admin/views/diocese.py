from sqlalchemy.orm import Session
from starlette.requests import Request

from rozeta.admin.access import EDITORS
from rozeta.admin.fields.text import Field
from rozeta.admin.records.columns import Column
from rozeta.admin.records.forms import Section
from rozeta.admin.records.record_view import RecordView
from rozeta.admin.urls import build_url
from rozeta.diocese.models import DIOCESE_ID, Diocese


class DioceseView(RecordView[Diocese]):
    model = Diocese
    key = "diocese"
    roles = EDITORS
    menu_label = "Diecezja"
    search_columns = (Diocese.name,)
    columns = (Column("name", "Nazwa"),)
    sections = (
        Section(
            "Nazwa i kontakt do kurii",
            Field("name", "Nazwa diecezji", required=True),
            Field("address", "Adres", width=6),
            Field("office_hours", "Godziny pracy", width=6),
            Field("phone", "Telefon", input_type="tel", width=4),
            Field("email", "E-mail", width=4),
            Field("website", "Strona internetowa", width=4),
            description="Te dane widzi każdy użytkownik aplikacji.",
        ),
    )

    @property
    def url(self) -> str:
        return build_url("/diocese/edit", pk=DIOCESE_ID, _origin=build_url("/"))

    def get_record_label(self, session: Session, record: Diocese) -> str:
        return "Dane diecezji"

    def load_record(self, session: Session, record_id: str, *, for_update: bool = False) -> Diocese:
        """The first save creates the only row."""
        return session.get(Diocese, DIOCESE_ID, with_for_update=for_update) or Diocese(
            id=DIOCESE_ID
        )

    def can_create(self, request: Request) -> bool:
        return False

    def can_delete(self, request: Request) -> bool:
        return False
