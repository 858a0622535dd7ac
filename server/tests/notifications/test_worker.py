"""Runs `rozeta worker` against a private Redis. Leaving a `with` block sends SIGKILL."""

import threading
import time
from functools import partial

import pytest

from dev.server.push_mock import MockResponse
from dev.server.worker_processes import find_free_port, run_redis, run_worker, wait_until
from rozeta.core.outbox import enqueue_mail
from tests.factories.news import PushDeviceFactory, PushMessageFactory

pytestmark = pytest.mark.worker

# Spans several poll intervals, so that the scheduler and the consumer both meet the outage.
OUTAGE_SECONDS = 3


@pytest.fixture
def redis_port():
    return find_free_port()


@pytest.fixture
def start_worker(session_factory, database_url, redis_port, push_mock, smtp_mock):
    return partial(
        run_worker,
        database_url=database_url,
        redis_port=redis_port,
        push_settings=push_mock.settings,
        OUTBOX_POLL_SECONDS="0.5",
        SMTP_HOST="127.0.0.1",
        SMTP_PORT=str(smtp_mock.port),
        SMTP_SECURITY="none",
        MAIL_FROM="kuria@example.org",
    )


def test_messages_written_while_redis_is_down_are_delivered_afterwards(
    start_worker, redis_port, session, push_mock, smtp_mock
):
    PushDeviceFactory(token="before", topics=["news"])
    PushDeviceFactory(token="during", topics=["events"])
    with start_worker():
        with run_redis(redis_port):
            PushMessageFactory(topics=["news"])
            wait_until(lambda: push_mock.requests)

        enqueue_mail(session, recipient="jan@example.org", subject="Zaproszenie", body="Treść")
        PushMessageFactory(topics=["events"])
        time.sleep(OUTAGE_SECONDS)

        with run_redis(redis_port):
            wait_until(lambda: len(push_mock.requests) > 1 and smtp_mock.messages)

    assert push_mock.list_tokens() == ["before", "during"]
    assert [message["subject"] for message in smtp_mock.messages] == ["Zaproszenie"]


def test_worker_killed_in_mid_batch_loses_nothing(start_worker, redis_port, session, push_mock):
    session.add_all(PushDeviceFactory.build_batch(500))
    PushMessageFactory()
    is_stalled, is_killed = threading.Event(), threading.Event()

    def stall_after_150_requests(_):
        if len(push_mock.requests) >= 150 and not is_killed.is_set():
            is_stalled.set()
            is_killed.wait()
            raise ConnectionResetError
        return MockResponse()

    push_mock.create_response = stall_after_150_requests
    with run_redis(redis_port):
        with start_worker(WORKER_CONCURRENCY="1"):
            wait_until(is_stalled.is_set)
        is_killed.set()
        with start_worker():
            wait_until(lambda: len(set(push_mock.list_tokens())) == 500)

    # The first batch of 100 was committed; only the 50 accepted from the second are repeated.
    assert len(push_mock.requests) == 550
