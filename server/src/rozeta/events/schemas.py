from datetime import datetime

from rozeta.core.schemas import ItemList, Schema
from rozeta.events.types import EventType


class DiocesanEvent(Schema):
    id: int
    type: EventType
    title: str
    start: datetime
    end: datetime
    place: str
    lat: float | None
    lng: float | None
    description: str


class EventList(ItemList[DiocesanEvent]):
    pass
