"""Firebase Cloud Messaging, through its HTTP v1 API."""

from contextlib import suppress
from datetime import timedelta
from functools import partial
from http import HTTPStatus
from pathlib import Path

import httpx
from google.auth.exceptions import GoogleAuthError
from google.auth.transport.requests import Request
from google.oauth2.service_account import Credentials

from rozeta.core.clock import get_now
from rozeta.notifications.payload import build_alert
from rozeta.notifications.types import PushOutcome, PushRequest, PushResult

OAUTH_SCOPE = "https://www.googleapis.com/auth/firebase.messaging"
OAUTH_TIMEOUT_SECONDS = 10
# The app creates this channel before it asks for a token.
CHANNEL_ID = "diocese"
MIN_RETRY_DELAY = timedelta(seconds=60)


class FcmSender:
    def __init__(self, *, url: str, service_account_file: Path) -> None:
        self._credentials = Credentials.from_service_account_file(  # type: ignore[no-untyped-call]
            service_account_file, scopes=[OAUTH_SCOPE]
        )
        self._send_url = f"{url}/v1/projects/{self._credentials.project_id}/messages:send"
        self._refresh_error: str | None = None
        self._next_refresh_at = get_now()

    async def send_push(self, client: httpx.AsyncClient, request: PushRequest) -> PushResult:
        if not self._credentials.valid:
            self._refresh_credentials()
        if self._refresh_error:
            return PushResult(PushOutcome.RETRY, self._refresh_error, MIN_RETRY_DELAY)
        ttl_seconds = max(0, int((request.expires_at - get_now()).total_seconds()))
        message = {
            "token": request.token,
            "notification": build_alert(request),
            "data": {"linkPath": request.link_path},
            "android": {
                "ttl": f"{ttl_seconds}s",
                "notification": {"channel_id": CHANNEL_ID, "tag": request.collapse_id},
            },
        }
        response = await client.post(
            self._send_url,
            headers={"authorization": f"Bearer {self._credentials.token}"},
            json={"message": message},
        )
        if response.status_code == HTTPStatus.UNAUTHORIZED:
            self._credentials.token = None
        return classify_response(response)

    def _refresh_credentials(self) -> None:
        """Block the event loop, so that a whole batch shares one refresh or one failure."""
        if self._refresh_error and get_now() < self._next_refresh_at:
            return
        try:
            self._credentials.refresh(partial(Request(), timeout=OAUTH_TIMEOUT_SECONDS))
            self._refresh_error = None
        except GoogleAuthError as error:
            self._refresh_error = f"FCM access token refresh failed: {error}"
            self._next_refresh_at = get_now() + MIN_RETRY_DELAY


def read_error_code(response: httpx.Response) -> str:
    with suppress(ValueError, LookupError, TypeError, AttributeError):
        error = response.json()["error"]
        codes = (detail.get("errorCode") for detail in error.get("details", ()))
        return str(next(filter(None, codes), None) or error["status"])
    return response.reason_phrase


def read_retry_delay(response: httpx.Response) -> timedelta:
    retry_after = response.headers.get("retry-after", "")
    seconds = int(retry_after) if retry_after.isdecimal() else 0
    return max(timedelta(seconds=seconds), MIN_RETRY_DELAY)


def classify_response(response: httpx.Response) -> PushResult:
    if response.is_success:
        return PushResult(PushOutcome.SENT)
    error_code = read_error_code(response)
    error = f"FCM {response.status_code} {error_code}"
    if error_code == "UNREGISTERED":
        return PushResult(PushOutcome.UNREGISTERED, error)
    retry_statuses = (HTTPStatus.TOO_MANY_REQUESTS, HTTPStatus.UNAUTHORIZED)
    if response.is_server_error or response.status_code in retry_statuses:
        return PushResult(PushOutcome.RETRY, error, read_retry_delay(response))
    return PushResult(PushOutcome.REJECTED, error)
