import json
from datetime import UTC, datetime, timedelta

import pytest

from rozeta.events.service import delete_event, save_event
from rozeta.news.service import delete_article, save_article
from rozeta.notifications.delivery import dispatch_due_messages
from tests.factories.news import ArticleFactory, EventFactory, PushDeviceFactory

IN_ONE_HOUR = datetime(2027, 2, 3, 9, tzinfo=UTC)


@pytest.fixture
def deliver_to_topics(session, deliver_push, push_mock):
    """Subscribes one device per topic. The function commits, delivers and lists their tokens."""
    for topic in ("important", "events", "news"):
        PushDeviceFactory(token=topic, topics=[topic])

    def deliver_and_list_tokens():
        session.commit()
        push_mock.requests.clear()
        deliver_push()
        return sorted(push_mock.list_tokens())

    return deliver_and_list_tokens


def publish_article(session, **fields):
    article = ArticleFactory.build(**{"should_notify": True} | fields)
    save_article(session, article=article)
    return article


def test_ordinary_article_notifies_the_news_topic(session, deliver_to_topics):
    publish_article(session)

    assert deliver_to_topics() == ["news"]


def test_device_with_two_matching_topics_is_notified_once(session, deliver_to_topics):
    PushDeviceFactory(token="both", topics=["important", "news"])
    publish_article(session, important=True)

    assert deliver_to_topics() == ["both", "important", "news"]


def test_later_edit_notifies_nobody(session, deliver_to_topics):
    article = publish_article(session)
    deliver_to_topics()

    article.important = True
    save_article(session, article=article)

    assert deliver_to_topics() == []


def test_republishing_a_withdrawn_article_notifies_nobody(session, deliver_to_topics):
    article = publish_article(session)
    deliver_to_topics()

    for is_draft in (True, False):
        article.is_draft = is_draft
        save_article(session, article=article)

    assert deliver_to_topics() == []


@pytest.mark.parametrize("fields", [{"is_draft": True}, {"should_notify": False}])
def test_draft_or_silent_article_notifies_nobody(session, deliver_to_topics, fields):
    publish_article(session, **fields)

    assert deliver_to_topics() == []


def test_directly_inserted_article_notifies_nobody(deliver_to_topics):
    ArticleFactory(important=True)

    assert deliver_to_topics() == []


def test_rolled_back_publication_notifies_nobody(session, deliver_to_topics):
    publish_article(session)
    session.rollback()

    assert deliver_to_topics() == []


def test_scheduled_article_notifies_at_its_time(session, deliver_to_topics, clock):
    publish_article(session, published_at=IN_ONE_HOUR)
    assert deliver_to_topics() == []

    clock.shift(timedelta(hours=1))

    assert deliver_to_topics() == ["news"]


def test_deleting_a_scheduled_article_cancels_its_notification(session, deliver_to_topics, clock):
    delete_article(session, article=publish_article(session, published_at=IN_ONE_HOUR))
    clock.shift(timedelta(hours=1))

    assert deliver_to_topics() == []


def test_event_notifies_the_events_topic_with_its_warsaw_time(
    session, deliver_to_topics, push_mock
):
    save_event(session, event=EventFactory.build(should_notify=True))

    assert deliver_to_topics() == ["events"]
    assert json.loads(push_mock.requests[0].body)["aps"]["alert"] == {
        "title": "Rekolekcje",
        "body": "10 lipca, 9:00 · Olszanka",
    }


def test_past_event_notifies_nobody(session, deliver_to_topics):
    start = datetime(2026, 1, 1, tzinfo=UTC)
    save_event(session, event=EventFactory.build(should_notify=True, start=start))

    assert deliver_to_topics() == []


def test_deleting_an_event_cancels_its_notification(session, deliver_to_topics):
    event = EventFactory.build(should_notify=True)
    save_event(session, event=event)
    delete_event(session, event=event)

    assert deliver_to_topics() == []


def test_withdrawing_an_article_stops_its_pending_deliveries(session, deliver_to_topics):
    article = publish_article(session)
    dispatch_due_messages(session)
    session.commit()

    delete_article(session, article=article)

    assert deliver_to_topics() == []
