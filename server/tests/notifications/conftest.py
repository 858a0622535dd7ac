from datetime import UTC, datetime
from email import message_from_bytes, policy
from functools import partial
from types import SimpleNamespace

import pytest
import time_machine
from aiosmtpd.controller import Controller

from dev.server.push_mock import run_push_mock
from dev.server.worker_processes import find_free_port
from rozeta.notifications.delivery import deliver_pending_push
from rozeta.notifications.senders import create_push_senders


@pytest.fixture
def clock():
    with time_machine.travel(datetime(2027, 2, 3, 8, tzinfo=UTC), tick=False) as clock:
        yield clock


@pytest.fixture
def push_mock(tmp_path):
    with run_push_mock(tmp_path) as mock:
        yield mock


@pytest.fixture
def deliver_push(session_factory, push_mock, clock):
    senders = create_push_senders(push_mock.settings)
    return partial(deliver_pending_push, session_factory, senders=senders)


@pytest.fixture
def smtp_mock():
    mock = SimpleNamespace(port=find_free_port(), messages=[], reply="250 OK")

    async def handle_data(_server, _session, envelope):
        mock.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return mock.reply

    controller = Controller(
        SimpleNamespace(handle_DATA=handle_data), hostname="127.0.0.1", port=mock.port
    )
    controller.start()
    yield mock
    controller.stop()
