"""Apple Push Notification service, with token-based authentication."""

import time
from contextlib import suppress
from datetime import timedelta
from http import HTTPStatus

import httpx
import jwt

from rozeta.notifications.payload import build_alert
from rozeta.notifications.types import PushOutcome, PushRequest, PushResult

# Apple refuses a provider token after 60 minutes, and a renewal within 20.
PROVIDER_TOKEN_LIFETIME_SECONDS = 40 * 60
THROTTLE_DELAY = timedelta(minutes=1)
SERVER_ERROR_DELAY = timedelta(minutes=15)


class ApnsSender:
    def __init__(
        self, *, url: str, private_key: str, key_id: str, team_id: str, bundle_id: str
    ) -> None:
        self._url = url
        self._private_key = jwt.Key.load(private_key, "ES256")
        self._key_id = key_id
        self._team_id = team_id
        self._bundle_id = bundle_id
        self._renew_provider_token()

    async def send_push(self, client: httpx.AsyncClient, request: PushRequest) -> PushResult:
        if time.time() - self._issued_at >= PROVIDER_TOKEN_LIFETIME_SECONDS:
            self._renew_provider_token()
        response = await client.post(
            f"{self._url}/3/device/{request.token}",
            headers={
                "authorization": f"bearer {self._provider_token}",
                "apns-topic": self._bundle_id,
                "apns-push-type": "alert",
                "apns-collapse-id": request.collapse_id,
                "apns-expiration": str(int(request.expires_at.timestamp())),
            },
            json={
                "aps": {"alert": build_alert(request), "sound": "default"},
                # expo-notifications reads a remote notification's data from this key on iOS.
                "body": {"linkPath": request.link_path},
            },
        )
        return classify_response(response)

    def _renew_provider_token(self) -> None:
        self._issued_at: int = int(time.time())
        self._provider_token: str = jwt.encode(
            {"iss": self._team_id, "iat": self._issued_at},
            self._private_key,
            algorithm="ES256",
            headers={"kid": self._key_id},
        )


def read_reason(response: httpx.Response) -> str:
    with suppress(ValueError, LookupError, TypeError):
        return str(response.json()["reason"])
    return response.reason_phrase


def classify_response(response: httpx.Response) -> PushResult:
    if response.is_success:
        return PushResult(PushOutcome.SENT)
    error = f"APNs {response.status_code} {read_reason(response)}"
    if response.status_code == HTTPStatus.GONE:
        return PushResult(PushOutcome.UNREGISTERED, error)
    # 403 concerns the provider's credentials, which the operator can still correct.
    if response.status_code in (HTTPStatus.TOO_MANY_REQUESTS, HTTPStatus.FORBIDDEN):
        return PushResult(PushOutcome.RETRY, error, THROTTLE_DELAY)
    if response.is_server_error:
        return PushResult(PushOutcome.RETRY, error, SERVER_ERROR_DELAY)
    return PushResult(PushOutcome.REJECTED, error)
