from datetime import UTC, datetime

import pytest
import time_machine

from tests.factories.news import ArticleFactory


def list_titles(client, **params):
    return [item["title"] for item in client.get("/articles", params=params).json()["items"]]


def test_article_has_the_documented_fields(client):
    article = ArticleFactory(image_file_name="a.jpg", important=True)

    assert client.get(f"/articles/{article.id}").json() == {
        "id": article.id,
        "category": "news",
        "title": "List biskupa",
        "lead": "Zaproszenie do lektury Ewangelii.",
        "body": "<p>Drodzy Bracia i Siostry!</p>",
        "imageUrl": "/media/a.jpg",
        "publishedAt": "2020-02-03T08:00:00Z",
        "important": True,
    }


def test_list_is_sorted_newest_first(client):
    ArticleFactory(title="Nowy", published_at=datetime(2021, 1, 1, tzinfo=UTC))
    ArticleFactory(title="Stary")

    assert list_titles(client) == ["Nowy", "Stary"]


def test_list_filters_by_category(client):
    ArticleFactory(title="Relacja", category="report")
    ArticleFactory(title="Komunikat", category="announcement")

    assert list_titles(client, category="report") == ["Relacja"]


@pytest.mark.parametrize(
    "fields", [{"is_draft": True}, {"published_at": datetime(2099, 1, 1, tzinfo=UTC)}]
)
def test_unpublished_article_is_hidden(client, fields):
    article = ArticleFactory(**fields)

    assert list_titles(client) == []
    assert client.get(f"/articles/{article.id}").status_code == 404


def test_scheduled_article_appears_without_a_write(client):
    ArticleFactory(published_at=datetime(2027, 2, 3, 9, tzinfo=UTC))
    with time_machine.travel(datetime(2027, 2, 3, 8, 59, 50, tzinfo=UTC), tick=False) as clock:
        assert list_titles(client) == []

        clock.shift(10)

        assert list_titles(client) == ["List biskupa"]


def test_paging_neither_repeats_nor_skips_after_a_new_publication(client):
    articles = ArticleFactory.create_batch(25)
    first_page = client.get("/articles").json()
    ArticleFactory()

    second_page = client.get("/articles", params={"cursor": first_page["nextCursor"]}).json()

    listed_ids = [item["id"] for item in first_page["items"] + second_page["items"]]
    assert listed_ids == [article.id for article in reversed(articles)]


def test_full_last_page_has_no_cursor(client):
    ArticleFactory.create_batch(20)

    assert client.get("/articles").json()["nextCursor"] is None


@pytest.mark.parametrize("article_count", [1, 21])
def test_unchanged_page_gets_304_after_a_draft_is_written(client, article_count):
    ArticleFactory.create_batch(article_count)
    etag = client.get("/articles").headers["etag"]
    ArticleFactory(is_draft=True)

    assert client.get("/articles", headers={"If-None-Match": etag}).status_code == 304


@pytest.mark.parametrize("cursor", ["abc", "1_", "9" * 30 + "_1", "1_99999999999"])
def test_malformed_cursor_gets_422(client, cursor):
    assert client.get("/articles", params={"cursor": cursor}).status_code == 422
