from enum import StrEnum


class EventType(StrEnum):
    RETREAT = "retreat"
    PILGRIMAGE = "pilgrimage"
    FORMATION = "formation"
    RECOLLECTION = "recollection"
    OTHER = "other"


EVENT_TYPE_LABELS = {
    EventType.RETREAT: "Rekolekcje",
    EventType.PILGRIMAGE: "Pielgrzymka",
    EventType.FORMATION: "Spotkanie formacyjne",
    EventType.RECOLLECTION: "Dzień skupienia",
    EventType.OTHER: "Inne",
}
