import pytest
import time_machine

from tests.factories.curia import CashEntryFactory, NoticeFactory
from tests.factories.news import ArticleFactory

OVERSIZED_BODY = b" " * (256 * 1024) + b"{}"


@pytest.mark.parametrize("is_chunked", [False, True])
def test_body_above_256_kib_is_refused(client, is_chunked):
    response = client.post(
        "/push/subscribe",
        content=iter([OVERSIZED_BODY]) if is_chunked else OVERSIZED_BODY,
        headers={"Content-Type": "application/json"},
    )

    assert response.status_code == 413
    assert response.json() == {"code": "content_too_large", "message": "Content Too Large"}


@pytest.mark.parametrize(
    ("url", "expected_status"),
    [
        ("/days?from=2028-01-01&to=2028-12-31", 200),
        ("/days?from=2028-01-01&to=2029-01-01", 422),
        ("/events?from=2028-01-01&to=2028-12-31", 200),
        ("/events?from=2028-01-01&to=2029-01-01", 422),
        ("/mass-occurrences?from=2027-01-01&to=2027-01-31", 200),
        ("/mass-occurrences?from=2027-01-01&to=2027-02-01", 422),
        ("/day-bundles?" + "date=2027-02-03&" * 30, 200),
        ("/day-bundles?" + "date=2027-02-03&" * 31, 422),
        ("/explanations?q=" + "a" * 100, 200),
        ("/explanations?q=" + "a" * 101, 422),
    ],
)
def test_range_limit_is_inclusive(client, url, expected_status):
    assert client.get(url).status_code == expected_status


@pytest.mark.parametrize(
    ("url", "expected_item_count"), [("/articles", 20), ("/notices", 30), ("/cash", 100)]
)
def test_page_has_a_fixed_size(session, priest, priest_client, url, expected_item_count):
    session.add_all(ArticleFactory.build_batch(21))
    session.add_all(NoticeFactory.build_batch(31))
    session.add_all(CashEntryFactory.build_batch(101, clergy=priest))
    session.commit()

    assert len(priest_client.get(url).json()["items"]) == expected_item_count


@time_machine.travel("2027-02-03T08:00Z", tick=False)
def test_31st_password_reset_in_a_minute_is_refused(client, settings):
    settings.public_url = "https://rozeta.example.org"

    statuses = [
        client.post("/auth/password-reset", json={"login": f"user{index}"}).status_code
        for index in range(31)
    ]

    assert statuses == [204] * 30 + [429]
