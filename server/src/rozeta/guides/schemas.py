from datetime import datetime

from rozeta.core.schemas import ItemList, Schema
from rozeta.guides.types import ConscienceStage, Sacrament


class Explanation(Schema):
    id: int
    title: str
    passage_ref: str
    body: str
    updated_at: datetime


class SacramentGuide(Schema):
    id: Sacrament
    name: str
    summary: str
    preparation: str
    documents: list[str]
    contact: str


class ConscienceStep(Schema):
    id: int
    order: int
    stage: ConscienceStage
    commandment_number: int | None
    heading: str
    questions: list[str]


class ExplanationList(ItemList[Explanation]):
    pass


class SacramentGuideList(ItemList[SacramentGuide]):
    pass


class ConscienceStepList(ItemList[ConscienceStep]):
    pass
