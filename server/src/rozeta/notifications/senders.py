"""Builds the push senders from the worker's settings."""

from typing import Annotated, Self

from pydantic import AfterValidator, FilePath, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

from rozeta.notifications.apns import ApnsSender
from rozeta.notifications.fcm import FcmSender
from rozeta.notifications.types import Platform, PushSender

BaseUrl = Annotated[str, AfterValidator(lambda url: url.rstrip("/"))]


class PushSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    apns_url: BaseUrl = "https://api.push.apple.com"
    apns_key_file: FilePath | None = None
    apns_key_id: str = ""
    apns_team_id: str = ""
    apns_bundle_id: str = "pl.rozeta.app"
    fcm_url: BaseUrl = "https://fcm.googleapis.com"
    fcm_service_account_file: FilePath | None = None

    @model_validator(mode="after")
    def validate_apns_identifiers(self) -> Self:
        if self.apns_key_file and not (self.apns_key_id and self.apns_team_id):
            raise ValueError("APNS_KEY_FILE requires APNS_KEY_ID and APNS_TEAM_ID")
        return self


def create_push_senders(settings: PushSettings) -> dict[Platform, PushSender]:
    """Return a sender for each platform that has credentials."""
    senders: dict[Platform, PushSender] = {}
    if settings.apns_key_file:
        senders[Platform.IOS] = ApnsSender(
            url=settings.apns_url,
            private_key=settings.apns_key_file.read_text(),
            key_id=settings.apns_key_id,
            team_id=settings.apns_team_id,
            bundle_id=settings.apns_bundle_id,
        ).send_push
    if settings.fcm_service_account_file:
        senders[Platform.ANDROID] = FcmSender(
            url=settings.fcm_url, service_account_file=settings.fcm_service_account_file
        ).send_push
    return senders
