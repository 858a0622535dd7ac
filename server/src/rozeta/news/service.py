from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import ColumnElement, func, select, tuple_
from sqlalchemy.orm import Session

from rozeta.core.clock import get_now
from rozeta.core.errors import NotFoundError
from rozeta.news.cursor import decode_cursor, encode_cursor
from rozeta.news.models import Article
from rozeta.news.types import ArticleCategory
from rozeta.notifications.service import cancel_push, schedule_push
from rozeta.notifications.types import Topic

PAGE_SIZE = 20


def is_published(instant: datetime) -> ColumnElement[bool]:
    return ~Article.is_draft & (Article.published_at <= instant)


def list_articles(
    session: Session, *, category: ArticleCategory | None, cursor: str | None
) -> tuple[Sequence[Article], str | None]:
    """Return one page of published articles, newest first, and the next page's cursor."""
    query = (
        select(Article)
        .where(is_published(get_now()))
        .order_by(Article.published_at.desc(), Article.id.desc())
        .limit(PAGE_SIZE + 1)
    )
    if category:
        query = query.where(Article.category == category)
    if cursor:
        query = query.where(tuple_(Article.published_at, Article.id) < decode_cursor(cursor))
    articles = session.scalars(query).all()
    page = articles[:PAGE_SIZE]
    return page, encode_cursor(page[-1]) if len(articles) > PAGE_SIZE else None


def get_article(session: Session, *, article_id: int) -> Article:
    query = select(Article).where(Article.id == article_id, is_published(get_now()))
    article = session.scalar(query)
    if article is None:
        raise NotFoundError(f"Article {article_id} does not exist or is not published.")
    return article


def get_last_publication_time(session: Session, *, instant: datetime) -> datetime | None:
    return session.scalar(select(func.max(Article.published_at)).where(is_published(instant)))


def get_push_key(article: Article) -> str:
    return f"article:{article.id}"


def save_article(session: Session, *, article: Article) -> None:
    """Store a new or edited `article`. With `should_notify`, it notifies once, on publication."""
    article.published_at = article.published_at or get_now()
    session.add(article)
    session.flush()
    if article.is_draft or not article.should_notify:
        cancel_push(session, key=get_push_key(article))
        return
    schedule_push(
        session,
        key=get_push_key(article),
        topics=[Topic.NEWS, Topic.IMPORTANT] if article.important else [Topic.NEWS],
        title=article.title,
        body=article.lead,
        link_path=f"/articles/{article.id}",
        not_before=article.published_at,
    )


def delete_article(session: Session, *, article: Article) -> None:
    cancel_push(session, key=get_push_key(article))
    session.delete(article)
