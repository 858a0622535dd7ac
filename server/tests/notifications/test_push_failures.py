from datetime import timedelta

import pytest
from sqlalchemy import select

from dev.server.push_mock import MockResponse
from rozeta.notifications.delivery import deliver_pending_push, purge_old_deliveries
from rozeta.notifications.models import PushDelivery, PushDevice
from tests.factories.news import PushDeviceFactory, PushMessageFactory


def create_apns_error(status, reason):
    return "ios", MockResponse(status, {"reason": reason})


def create_fcm_error(status, error_code, headers=None):
    details = [{"errorCode": error_code}] if error_code else []
    body = {"error": {"status": "ERROR", "details": details}}
    return "android", MockResponse(status, body, headers or {})


def list_deliveries(session):
    return session.execute(select(PushDelivery.status, PushDelivery.last_error)).all()


@pytest.fixture
def fail_first_attempt(deliver_push, push_mock):
    def deliver_with_response(platform, response):
        responses = iter([response])
        push_mock.create_response = lambda _: next(responses, MockResponse())
        PushDeviceFactory(token="ab12", platform=platform)
        PushMessageFactory()
        deliver_push()

    return deliver_with_response


@pytest.mark.parametrize(
    "error", [create_apns_error(410, "Unregistered"), create_fcm_error(404, "UNREGISTERED")]
)
def test_unregistered_token_is_deleted(fail_first_attempt, session, error):
    fail_first_attempt(*error)

    assert session.scalars(select(PushDevice.token)).all() == []


@pytest.mark.parametrize(
    ("error", "expected_error"),
    [
        (create_apns_error(400, "BadDeviceToken"), "APNs 400 BadDeviceToken"),
        (create_apns_error(400, "DeviceTokenNotForTopic"), "APNs 400 DeviceTokenNotForTopic"),
        (create_fcm_error(400, "INVALID_ARGUMENT"), "FCM 400 INVALID_ARGUMENT"),
        (create_fcm_error(403, "SENDER_ID_MISMATCH"), "FCM 403 SENDER_ID_MISMATCH"),
        (create_fcm_error(404, None), "FCM 404 ERROR"),
    ],
)
def test_rejection_is_logged_and_keeps_the_token(
    fail_first_attempt, session, caplog, error, expected_error
):
    fail_first_attempt(*error)

    assert expected_error in caplog.text
    assert list_deliveries(session) == [("failed", expected_error)]
    assert session.scalars(select(PushDevice.token)).all() == ["ab12"]


@pytest.mark.parametrize(
    ("error", "expected_delay_seconds"),
    [
        (create_apns_error(429, "TooManyRequests"), 60),
        (create_apns_error(403, "InvalidProviderToken"), 60),
        (create_apns_error(503, "ServiceUnavailable"), 900),
        (("ios", MockResponse(502, "Bad gateway")), 900),
        (create_fcm_error(429, "QUOTA_EXCEEDED", {"retry-after": "5"}), 60),
        (create_fcm_error(401, None), 60),
        (create_fcm_error(500, "INTERNAL"), 60),
        (create_fcm_error(503, "UNAVAILABLE", {"retry-after": "300"}), 300),
    ],
)
def test_temporary_failure_is_retried_after_its_delay(
    fail_first_attempt, deliver_push, push_mock, clock, error, expected_delay_seconds
):
    fail_first_attempt(*error)

    request_counts = []
    for seconds in (expected_delay_seconds - 1, 1, 3600):
        clock.shift(seconds)
        deliver_push()
        request_counts.append(len(push_mock.requests))

    assert request_counts == [1, 2, 2]


def test_fcm_server_errors_back_off_exponentially(deliver_push, push_mock, clock):
    push_mock.create_response = lambda _: MockResponse(500)
    PushDeviceFactory(platform="android")
    PushMessageFactory()

    request_counts = []
    for _ in range(8):
        deliver_push()
        request_counts.append(len(push_mock.requests))
        clock.shift(60)

    assert request_counts == [1, 2, 2, 3, 3, 3, 3, 4]


def test_dropped_connection_leaves_the_batch_pending(deliver_push, push_mock, session):
    def drop_connection(_):
        raise ConnectionResetError

    push_mock.create_response = drop_connection
    PushDeviceFactory.create_batch(20)
    PushMessageFactory()

    deliver_push()

    rows = session.execute(select(PushDelivery.status, PushDelivery.attempt_count)).all()
    assert rows == [("pending", 1)] * 20


def test_refused_service_account_is_tried_once_per_batch(deliver_push, push_mock, session):
    push_mock.oauth_status = 400
    PushDeviceFactory.create_batch(3, platform="android")
    PushMessageFactory()

    deliver_push()

    assert push_mock.oauth_request_count == 1
    assert session.scalars(select(PushDelivery.status)).all() == ["pending"] * 3


def test_platform_without_credentials_stays_pending(session_factory, session):
    PushDeviceFactory()
    PushMessageFactory()

    deliver_pending_push(session_factory, senders={})

    assert list_deliveries(session) == [("pending", "No credentials for platform ios.")]


def test_message_expires_after_24_hours(fail_first_attempt, deliver_push, session, clock):
    fail_first_attempt(*create_apns_error(503, "ServiceUnavailable"))
    clock.shift(timedelta(hours=24))

    deliver_push()

    assert list_deliveries(session) == [("failed", "The message expired before its delivery.")]


def test_failed_delivery_is_purged_after_30_days(fail_first_attempt, session, clock):
    fail_first_attempt(*create_apns_error(400, "BadDeviceToken"))
    clock.shift(timedelta(days=31))

    purge_old_deliveries(session)

    assert list_deliveries(session) == []
