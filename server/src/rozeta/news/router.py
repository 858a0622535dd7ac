from typing import Annotated

from fastapi import APIRouter, Query

from rozeta.core.cached_route import MinuteCachedRoute
from rozeta.core.dependencies import Database
from rozeta.core.resources import PublicResource
from rozeta.core.revisions import get_updated_at
from rozeta.core.schemas import PathId
from rozeta.news import service
from rozeta.news.cursor import CURSOR_PATTERN
from rozeta.news.schemas import Article, ArticlePage
from rozeta.news.types import ArticleCategory

router = APIRouter(tags=["news"], route_class=MinuteCachedRoute)


@router.get("/articles")
def list_articles(
    database: Database,
    category: ArticleCategory | None = None,
    cursor: Annotated[str | None, Query(pattern=CURSOR_PATTERN)] = None,
) -> ArticlePage:
    with database() as session:
        articles, next_cursor = service.list_articles(session, category=category, cursor=cursor)
        return ArticlePage(
            items=[Article.model_validate(article) for article in articles],
            next_cursor=next_cursor,
            updated_at=get_updated_at(session, PublicResource.ARTICLES),
        )


@router.get("/articles/{id}")
def get_article(database: Database, article_id: PathId) -> Article:
    with database() as session:
        return Article.model_validate(service.get_article(session, article_id=article_id))
