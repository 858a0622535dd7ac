"""A page cursor holds the publication time and the id of the previous page's last article."""

from datetime import UTC, datetime, timedelta

from rozeta.news.models import Article

CURSOR_PATTERN = r"^-?[0-9]{1,16}_[0-9]{1,9}$"
EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MICROSECOND = timedelta(microseconds=1)


def encode_cursor(article: Article) -> str:
    return f"{(article.published_at - EPOCH) // MICROSECOND}_{article.id}"


def decode_cursor(cursor: str) -> tuple[datetime, int]:
    microseconds, article_id = map(int, cursor.split("_"))
    return EPOCH + microseconds * MICROSECOND, article_id
