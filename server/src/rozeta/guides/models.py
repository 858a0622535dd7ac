from datetime import datetime

from sqlalchemy import event
from sqlalchemy.orm import Mapped, mapped_column, validates

from rozeta.core.clock import get_now
from rozeta.core.database import Base
from rozeta.core.resources import PublicResource
from rozeta.core.text import fold_text
from rozeta.core.validation import validate_range
from rozeta.guides.types import ConscienceStage, Sacrament
from rozeta.liturgy.validation import MAX_BODY_LENGTH, clean_items, clean_line, clean_text

COMMANDMENT_COUNT = 10


class Explanation(Base):
    """`body` is plain text, with a blank line between paragraphs."""

    __tablename__ = "explanations"
    public_resource = PublicResource.EXPLANATIONS

    id: Mapped[int] = mapped_column(primary_key=True)
    title: Mapped[str]
    passage_ref: Mapped[str]
    body: Mapped[str]
    search_text: Mapped[str] = mapped_column(deferred=True)
    updated_at: Mapped[datetime] = mapped_column(default=get_now, onupdate=get_now)

    @validates("title", "passage_ref")
    def validate_line(self, field: str, value: str) -> str:
        return clean_line(field, value)

    @validates("body")
    def validate_body(self, field: str, value: str) -> str:
        return clean_text(field, value, max_length=MAX_BODY_LENGTH)


@event.listens_for(Explanation, "before_insert")
@event.listens_for(Explanation, "before_update")
def update_search_text(_mapper: object, _connection: object, record: Explanation) -> None:
    record.search_text = fold_text(f"{record.title} {record.passage_ref} {record.body}")


class SacramentGuide(Base):
    __tablename__ = "sacrament_guides"
    public_resource = PublicResource.GUIDES

    id: Mapped[Sacrament] = mapped_column(primary_key=True)
    name: Mapped[str]
    summary: Mapped[str]
    preparation: Mapped[str]
    documents: Mapped[list[str]]
    contact: Mapped[str]

    @validates("name", "summary")
    def validate_line(self, field: str, value: str) -> str:
        return clean_line(field, value)

    @validates("preparation", "contact")
    def validate_section(self, field: str, value: str) -> str:
        return clean_text(field, value, max_length=MAX_BODY_LENGTH)

    @validates("documents")
    def validate_documents(self, field: str, value: list[str]) -> list[str]:
        return clean_items(field, value)


class ConscienceStep(Base):
    """Outside the examination stage, `questions` holds paragraphs."""

    __tablename__ = "conscience_steps"
    public_resource = PublicResource.GUIDES

    id: Mapped[int] = mapped_column(primary_key=True)
    order: Mapped[int]
    stage: Mapped[ConscienceStage]
    commandment_number: Mapped[int | None]
    heading: Mapped[str]
    questions: Mapped[list[str]]

    @validates("heading")
    def validate_heading(self, field: str, value: str) -> str:
        return clean_line(field, value)

    @validates("questions")
    def validate_questions(self, field: str, value: list[str]) -> list[str]:
        return clean_items(field, value)

    @validates("commandment_number")
    def validate_commandment_number(self, field: str, value: int | None) -> int | None:
        validate_range(value, field=field, minimum=1, maximum=COMMANDMENT_COUNT)
        return value


class SeededContentKey(Base):
    """Marks a starter entry as loaded, so that a later run does not restore a deleted one."""

    __tablename__ = "seeded_content_keys"

    directory: Mapped[str] = mapped_column(primary_key=True)
    key: Mapped[str] = mapped_column(primary_key=True)
