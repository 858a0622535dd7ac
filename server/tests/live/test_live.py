from datetime import UTC, datetime

import pytest
import time_machine
from starlette.websockets import WebSocketDisconnect

from rozeta.live import hub
from tests.factories.news import ArticleFactory, EventFactory
from tests.factories.parishes import MassTimeFactory, ParishFactory


def test_write_is_announced_to_every_socket(client):
    with client.websocket_connect("/live") as first, client.websocket_connect("/live") as second:
        ArticleFactory()

        assert first.receive_json() == second.receive_json() == {"resources": ["articles"]}


def test_write_before_the_connection_is_not_announced(client):
    ArticleFactory()
    with client.websocket_connect("/live") as socket:
        EventFactory()

        assert socket.receive_json() == {"resources": ["events"]}


def test_scheduled_article_is_announced_at_its_time(client):
    ArticleFactory(published_at=datetime(2027, 2, 3, 9, tzinfo=UTC))
    with (
        time_machine.travel(datetime(2027, 2, 3, 8, 59, tzinfo=UTC)) as clock,
        client.websocket_connect("/live") as socket,
    ):
        clock.shift(60)

        assert socket.receive_json() == {"resources": ["articles"]}


def test_stream_is_announced_when_it_goes_live(client):
    parish = ParishFactory(stream_url="https://stream.example.org")
    MassTimeFactory(parish=parish, weekday=3, time="18:00", is_streamed=True)
    with (
        time_machine.travel(datetime(2027, 2, 3, 16, 54, tzinfo=UTC)) as clock,
        client.websocket_connect("/live") as socket,
    ):
        clock.shift(60)

        assert socket.receive_json() == {"resources": ["streams"]}


def test_parish_write_also_announces_streams(client):
    with client.websocket_connect("/live") as socket:
        ParishFactory()

        assert socket.receive_json() == {"resources": ["parishes", "streams"]}


def test_client_message_closes_the_socket(client):
    with client.websocket_connect("/live") as socket:
        socket.send_text("hello")

        assert socket.receive()["code"] == 1003


def test_connection_above_the_limit_is_refused(client, monkeypatch):
    monkeypatch.setattr(hub, "MAX_CONNECTION_COUNT", 1)

    with (
        client.websocket_connect("/live"),
        pytest.raises(WebSocketDisconnect) as error,
        client.websocket_connect("/live"),
    ):
        pass

    assert error.value.code == 1013
