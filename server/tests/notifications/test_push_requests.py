import json
from datetime import timedelta

import jwt
import pytest
from cryptography.hazmat.primitives.serialization import load_pem_private_key

from tests.factories.news import PushDeviceFactory, PushMessageFactory


def test_apns_request_has_the_documented_form(deliver_push, push_mock):
    PushDeviceFactory(token="ab12")
    message = PushMessageFactory()

    deliver_push()

    [request] = push_mock.requests
    expected_headers = {
        ":method": "POST",
        ":path": "/3/device/ab12",
        "apns-topic": "pl.rozeta.app",
        "apns-push-type": "alert",
        "apns-collapse-id": f"message-{message.id}",
    }
    assert expected_headers.items() <= request.headers.items()
    assert json.loads(request.body) == {
        "aps": {"alert": {"title": "List biskupa", "body": "Wróćmy do źródła"}, "sound": "default"},
        "body": {"linkPath": "/articles/7"},
    }


def test_fcm_request_has_the_documented_form(deliver_push, push_mock):
    PushDeviceFactory(token="c1:APA", platform="android")
    message = PushMessageFactory()

    deliver_push()

    [request] = push_mock.requests
    assert request.headers[":path"] == "/v1/projects/rozeta-test/messages:send"
    assert json.loads(request.body)["message"] == {
        "token": "c1:APA",
        "notification": {"title": "List biskupa", "body": "Wróćmy do źródła"},
        "data": {"linkPath": "/articles/7"},
        "android": {
            "ttl": "86400s",
            "notification": {"channel_id": "diocese", "tag": f"message-{message.id}"},
        },
    }


def test_several_batches_share_one_connection(deliver_push, push_mock, session):
    session.add_all(PushDeviceFactory.build_batch(250))
    PushMessageFactory()

    deliver_push()

    assert len(push_mock.requests) == 250
    assert len({request.client_port for request in push_mock.requests}) == 1


def test_batch_larger_than_the_flow_control_window_is_delivered(deliver_push, push_mock, session):
    session.add_all(PushDeviceFactory.build_batch(300))
    PushMessageFactory(title="ż" * 200, body="ż" * 600)

    deliver_push()

    assert len(push_mock.requests) == 300


def test_apns_provider_token_is_an_es256_jwt(deliver_push, push_mock):
    PushDeviceFactory()
    PushMessageFactory()
    key = load_pem_private_key(push_mock.settings.apns_key_file.read_bytes(), None).public_key()

    deliver_push()

    token = push_mock.requests[0].headers["authorization"].removeprefix("bearer ")
    assert jwt.get_unverified_header(token)["kid"] == "KEY1234567"
    assert jwt.decode(token, jwt.Key.load(key, "ES256"), ["ES256"]) == {
        "iss": "TEAM123456",
        "iat": 1801641600,
    }


@pytest.mark.parametrize("platform", ["ios", "android"])
@pytest.mark.parametrize(("minutes", "expected_token_count"), [(19, 1), (59, 2)])
def test_credentials_are_renewed_between_20_and_60_minutes(
    deliver_push, push_mock, clock, platform, minutes, expected_token_count
):
    PushDeviceFactory(platform=platform)
    for _ in range(2):
        PushMessageFactory()
        deliver_push()
        clock.shift(timedelta(minutes=minutes))

    tokens = {request.headers["authorization"] for request in push_mock.requests}
    assert len(tokens) == expected_token_count


def test_fcm_batch_shares_one_access_token(deliver_push, push_mock):
    PushDeviceFactory.create_batch(3, platform="android")
    PushMessageFactory()

    deliver_push()

    tokens = [request.headers["authorization"] for request in push_mock.requests]
    assert tokens == ["Bearer access-1"] * 3


@pytest.mark.parametrize("platform", ["ios", "android"])
@pytest.mark.parametrize("character", ["ż", "🙏", '"'])
def test_long_text_is_truncated_to_the_payload_limit(deliver_push, push_mock, platform, character):
    PushDeviceFactory(platform=platform)
    PushMessageFactory(title=character * 5000, body=character * 5000)

    deliver_push()

    [request] = push_mock.requests
    assert len(request.body) <= 4096
    assert request.body.decode().count(f"{character}…") == 2
