import datetime
from typing import Literal

from pydantic import Field

from rozeta.clergy.schemas import Clergy
from rozeta.core.schemas import ItemList, ItemPage, Schema
from rozeta.curia.types import FormationKind, ObligationState, RegistrationState


class Obligation(Schema):
    id: int
    title: str
    description: str | None
    due_date: datetime.date
    state: ObligationState


class ObligationList(ItemList[Obligation]):
    pass


class Certificate(Schema):
    id: int
    title: str
    issued_at: datetime.date
    file_url: str = Field(description="Relative to the API's origin; needs the bearer token.")


class CertificateList(ItemList[Certificate]):
    pass


class FormationItem(Schema):
    id: int
    kind: FormationKind
    title: str
    description: str | None
    starts_at: datetime.datetime | None
    place: str | None
    published_at: datetime.datetime
    file_url: str | None


class FormationList(ItemList[FormationItem]):
    pass


class Retreat(Schema):
    id: int
    title: str
    description: str | None
    place: str | None
    start: datetime.date
    end: datetime.date
    capacity: int
    registered: int
    my_registration: RegistrationState
    waitlist_position: int | None
    is_open: bool


class RetreatList(ItemList[Retreat]):
    pass


class CashEntry(Schema):
    id: int
    date: datetime.date
    description: str
    amount: int = Field(description="In grosze.")
    currency: Literal["PLN"] = "PLN"


class CashPage(ItemPage[CashEntry]):
    balance: int = Field(description="The sum of the priest's entries on all pages, in grosze.")
    currency: Literal["PLN"] = "PLN"


class Notice(Schema):
    id: int
    title: str
    body: str
    posted_at: datetime.datetime


class NoticePage(ItemPage[Notice]):
    pass


class NameDay(Clergy):
    date: datetime.date
    phone: str | None


class NameDayList(ItemList[NameDay]):
    pass


class AnnouncementTemplate(Schema):
    """`publishedBody` is the week's published text, for a priest who may correct it."""

    date: datetime.date
    title: str
    subtitle: str
    body: str
    published_body: str | None = None
