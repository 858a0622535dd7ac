"""Publishes a sample article with a notification: `python -m dev.server.publish_article TITLE`."""

from typing import Annotated

import typer

from dev.server.database import get_database_url, get_scratch_url
from rozeta.core.database import create_database_engine, create_session_factory
from rozeta.core.revisions import mark_changed
from rozeta.news.models import Article
from rozeta.news.service import save_article


def publish_article(
    title: str,
    scratch_port: Annotated[int | None, typer.Option(help="Port of a --scratch server.")] = None,
) -> None:
    url = get_scratch_url(f"scratch_{scratch_port}") if scratch_port else get_database_url()
    with create_session_factory(create_database_engine(url)).begin() as session:
        article = Article(title=title, body="<p>Artykuł próbny.</p>", should_notify=True)
        save_article(session, article=article)
        mark_changed(session, [Article.public_resource])


if __name__ == "__main__":
    typer.run(publish_article)
