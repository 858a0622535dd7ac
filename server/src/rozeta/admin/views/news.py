from sqlalchemy import ColumnElement
from sqlalchemy.orm import Session

from rozeta.admin.access import EDITORS
from rozeta.admin.fields.choices import ChoiceField, SwitchField
from rozeta.admin.fields.files import IMAGE, FileField, RichTextField
from rozeta.admin.fields.text import CoordinateField, DateTimeField, Field, TextAreaField
from rozeta.admin.records.columns import Column, create_choice_filter
from rozeta.admin.records.forms import Section
from rozeta.admin.records.record_view import RecordView
from rozeta.core.clock import get_now
from rozeta.events.models import Event
from rozeta.events.service import delete_event, save_event
from rozeta.events.types import EVENT_TYPE_LABELS
from rozeta.news.models import Article
from rozeta.news.service import delete_article, is_published, save_article
from rozeta.news.types import ARTICLE_CATEGORY_LABELS, ARTICLE_STATUS_LABELS, ArticleStatus

ARTICLE_STATUS_TONES = {ArticleStatus.PUBLISHED: "success", ArticleStatus.SCHEDULED: "warning"}
NOTIFY_LABEL = "Wyślij powiadomienie na telefony"


def build_status_clause(status: ArticleStatus) -> ColumnElement[bool]:
    now = get_now()
    return {
        ArticleStatus.DRAFT: Article.is_draft.is_(True),
        ArticleStatus.SCHEDULED: ~Article.is_draft & (Article.published_at > now),
        ArticleStatus.PUBLISHED: is_published(now),
    }[status]


class ArticleView(RecordView[Article]):
    model = Article
    key = "articles"
    roles = EDITORS
    menu_label = "Artykuły"
    description = "Wiadomości, komunikaty i relacje, które wierni czytają w Aktualnościach."
    create_label = "Dodaj artykuł"
    search_columns = (Article.title, Article.lead)
    default_order = (Article.published_at.desc(),)
    columns = (
        Column("title", "Tytuł"),
        Column("category", "Dział", labels=ARTICLE_CATEGORY_LABELS),
        Column("published_at", "Publikacja"),
        Column("status", "Stan", labels=ARTICLE_STATUS_LABELS, tones=ARTICLE_STATUS_TONES),
    )
    filters = (
        create_choice_filter("category", "Dział", ARTICLE_CATEGORY_LABELS),
        create_choice_filter("status", "Stan", ARTICLE_STATUS_LABELS, build_status_clause),
    )
    sections = (
        Section(
            "Treść",
            Field("title", "Tytuł", required=True, width=8),
            ChoiceField("category", "Dział", labels=ARTICLE_CATEGORY_LABELS, required=True),
            TextAreaField(
                "lead", "Wstęp", rows=2, help_text="Widać go na liście i w powiadomieniu."
            ),
            RichTextField("body", "Tekst artykułu", required=True),
            FileField("image_file_name", "Zdjęcie główne", kind=IMAGE),
        ),
        Section(
            "Publikacja",
            DateTimeField(
                "published_at",
                "Data publikacji",
                width=6,
                help_text="Puste pole oznacza „teraz”. Przyszła data zaplanuje publikację.",
            ),
            SwitchField("is_draft", "Szkic", help_text="Szkicu nie widać w aplikacji."),
            SwitchField("important", "Ważne", help_text="Artykuł będzie wyróżniony w aplikacji."),
            SwitchField(
                "should_notify",
                NOTIFY_LABEL,
                help_text="Wyjdzie jeden raz, w chwili publikacji. Poprawki go nie ponawiają.",
            ),
        ),
    )

    def store_record(self, session: Session, record: Article) -> None:
        save_article(session, article=record)

    def delete_record(self, session: Session, record: Article) -> None:
        delete_article(session, article=record)


class EventView(RecordView[Event]):
    model = Event
    key = "events"
    roles = EDITORS
    menu_label = "Wydarzenia"
    description = "Kalendarz diecezji: pielgrzymki, rekolekcje i spotkania dla wiernych."
    create_label = "Dodaj wydarzenie"
    search_columns = (Event.title, Event.place)
    default_order = (Event.start.desc(),)
    columns = (
        Column("title", "Nazwa"),
        Column("type", "Rodzaj", labels=EVENT_TYPE_LABELS),
        Column("start", "Początek"),
        Column("place", "Miejsce"),
    )
    filters = (create_choice_filter("type", "Rodzaj", EVENT_TYPE_LABELS),)
    sections = (
        Section(
            "Wydarzenie",
            Field("title", "Nazwa", required=True),
            ChoiceField("type", "Rodzaj", labels=EVENT_TYPE_LABELS, required=True),
            DateTimeField("start", "Początek", required=True),
            DateTimeField("end", "Koniec", required=True),
            TextAreaField("description", "Opis", rows=6),
            SwitchField(
                "should_notify", NOTIFY_LABEL, help_text="Wyjdzie jeden raz, po zapisaniu."
            ),
        ),
        Section(
            "Miejsce",
            Field("place", "Nazwa miejsca", required=True, width=6),
            CoordinateField("lat", "Szerokość geograficzna"),
            CoordinateField("lng", "Długość geograficzna"),
        ),
    )

    def store_record(self, session: Session, record: Event) -> None:
        save_event(session, event=record)

    def delete_record(self, session: Session, record: Event) -> None:
        delete_event(session, event=record)
