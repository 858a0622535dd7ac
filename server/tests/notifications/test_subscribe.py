import pytest
from sqlalchemy import select

from rozeta.notifications.models import PushDevice


def post_subscription(client, **fields):
    return client.post("/push/subscribe", json={"token": "ab12", "topics": ["news"]} | fields)


def list_devices(session):
    return session.execute(select(PushDevice.token, PushDevice.platform, PushDevice.topics)).all()


def test_second_subscription_replaces_the_topics(client, session):
    post_subscription(client, platform="android")
    post_subscription(client, platform="android", topics=["events", "parish:12"])

    assert list_devices(session) == [("ab12", "android", ["events", "parish:12"])]


def test_empty_topics_delete_the_token(client, session):
    post_subscription(client)
    post_subscription(client, topics=[])

    assert list_devices(session) == []


@pytest.mark.parametrize(("token", "expected"), [("ab12", "ios"), ("c1:APA91b-x_y", "android")])
def test_platform_defaults_by_token_format(client, session, token, expected):
    post_subscription(client, token=token)

    assert list_devices(session) == [(token, expected, ["news"])]


@pytest.mark.parametrize(
    "fields",
    [
        {"token": ""},
        {"token": "a/b"},
        {"token": "a" * 1025},
        {"topics": ["sport"]},
        {"topics": ["news"] * 11},
    ],
)
def test_invalid_subscription_gets_422(client, fields):
    assert post_subscription(client, **fields).status_code == 422


def test_one_address_is_limited_to_600_requests_a_minute(client, clock):
    for _ in range(599):
        post_subscription(client, token="")

    statuses = [post_subscription(client).status_code for _ in range(2)]
    clock.shift(60)

    assert [*statuses, post_subscription(client).status_code] == [204, 429, 204]
