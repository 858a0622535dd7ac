from datetime import datetime

from rozeta.core.schemas import ItemPage, Schema
from rozeta.news.types import ArticleCategory


class Article(Schema):
    id: int
    category: ArticleCategory
    title: str
    lead: str
    body: str
    image_url: str | None
    published_at: datetime
    important: bool


class ArticlePage(ItemPage[Article]):
    pass
