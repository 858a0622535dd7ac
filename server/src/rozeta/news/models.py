from datetime import datetime

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column, validates

from rozeta.core import validation
from rozeta.core.clock import get_now
from rozeta.core.database import Base
from rozeta.core.resources import PublicResource
from rozeta.core.storage import get_media_url
from rozeta.news.html import sanitize_html
from rozeta.news.types import ArticleCategory, ArticleStatus

MAX_LEAD_LENGTH = 600
MAX_BODY_LENGTH = 100_000


class Article(Base):
    """Write it through `save_article` and `delete_article`, which maintain its notification."""

    __tablename__ = "articles"
    __table_args__ = (
        Index(None, "published_at", "id"),
        Index(None, "category", "published_at", "id"),
    )
    public_resource = PublicResource.ARTICLES

    id: Mapped[int] = mapped_column(primary_key=True)
    category: Mapped[ArticleCategory] = mapped_column(default=ArticleCategory.NEWS)
    title: Mapped[str]
    lead: Mapped[str] = mapped_column(default="")
    body: Mapped[str]
    image_file_name: Mapped[str | None]
    important: Mapped[bool] = mapped_column(default=False)
    is_draft: Mapped[bool] = mapped_column(default=False)
    published_at: Mapped[datetime] = mapped_column(default=get_now)
    should_notify: Mapped[bool] = mapped_column(default=False)

    @property
    def status(self) -> ArticleStatus:
        if self.is_draft:
            return ArticleStatus.DRAFT
        return ArticleStatus.SCHEDULED if self.published_at > get_now() else ArticleStatus.PUBLISHED

    @property
    def image_url(self) -> str | None:
        return get_media_url(self.image_file_name) if self.image_file_name else None

    @validates("title")
    def validate_title(self, field: str, value: str | None) -> str:
        return validation.validate_required_text(value, field=field)

    @validates("lead")
    def validate_lead(self, field: str, value: str | None) -> str:
        lead = validation.validate_optional_text(value, field=field, max_length=MAX_LEAD_LENGTH)
        return lead or ""

    @validates("body")
    def validate_body(self, field: str, value: str | None) -> str:
        html = sanitize_html(value or "")
        return validation.validate_required_text(html, field=field, max_length=MAX_BODY_LENGTH)
