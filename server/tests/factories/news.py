from datetime import UTC, datetime, timedelta

import factory

from rozeta.events.models import Event
from rozeta.news.models import Article
from rozeta.notifications.models import PushDevice, PushMessage
from tests.factories.base import BaseFactory


class ArticleFactory(BaseFactory):
    class Meta:
        model = Article

    title = "List biskupa"
    lead = "Zaproszenie do lektury Ewangelii."
    body = "<p>Drodzy Bracia i Siostry!</p>"
    published_at = datetime(2020, 2, 3, 8, tzinfo=UTC)


class EventFactory(BaseFactory):
    class Meta:
        model = Event

    title = "Rekolekcje"
    place = "Olszanka"
    start = datetime(2090, 7, 10, 7, tzinfo=UTC)
    end = factory.LazyAttribute(lambda event: event.start + timedelta(hours=2))


class PushDeviceFactory(BaseFactory):
    class Meta:
        model = PushDevice

    token = factory.Sequence(lambda index: f"{index:064x}")
    platform = "ios"
    topics = factory.List(["news"])


class PushMessageFactory(BaseFactory):
    class Meta:
        model = PushMessage

    key = factory.Sequence(lambda index: f"article:{index}")
    topics = factory.List(["news"])
    title = "List biskupa"
    body = "Wróćmy do źródła"
    link_path = "/articles/7"
    send_at = factory.LazyFunction(lambda: datetime.now(UTC))
