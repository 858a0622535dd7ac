"""Settings that every process reads from the environment."""

from pathlib import Path
from typing import TypeVar

from pydantic import HttpUrl, SecretStr, ValidationError, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_KEY_LENGTH = 32
MIN_SECRET_KEY_DISTINCT_CHARACTERS = 8
PLACEHOLDER_MARKERS = ("changeme", "changethis", "placeholder", "yoursecret")
LOOPBACK_HOSTS = ("localhost", "127.0.0.1", "[::1]")

SettingsT = TypeVar("SettingsT", bound=BaseSettings)


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: str
    secret_key: SecretStr
    media_directory: Path
    # The origin of e-mailed links. Without it, invitations and password resets are refused.
    public_url: str | None = None

    @field_validator("database_url")
    @classmethod
    def validate_database_url(cls, value: str) -> str:
        if not value.startswith(("postgresql://", "postgres://", "postgresql+psycopg://")):
            raise ValueError("must start with postgresql://")
        return value

    @field_validator("secret_key")
    @classmethod
    def validate_secret_key(cls, value: SecretStr) -> SecretStr:
        key = value.get_secret_value()
        letters = "".join(filter(str.isalpha, key.lower()))
        if len(key) < MIN_SECRET_KEY_LENGTH:
            raise ValueError(f"must have at least {MIN_SECRET_KEY_LENGTH} characters")
        if len(set(key)) < MIN_SECRET_KEY_DISTINCT_CHARACTERS or any(
            marker in letters for marker in PLACEHOLDER_MARKERS
        ):
            raise ValueError("is a placeholder; generate one with `openssl rand -hex 32`")
        return value

    @field_validator("public_url")
    @classmethod
    def validate_public_url(cls, value: str | None) -> str | None:
        if value is None:
            return None
        url = HttpUrl(value)
        if url.scheme != "https" and url.host not in LOOPBACK_HOSTS:
            raise ValueError("must start with https:// unless its host is loopback")
        if url.query or url.fragment:
            raise ValueError("must have no query or fragment")
        return str(url).rstrip("/")


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read `settings_class` from the environment, or exit with one line per invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        lines = [
            f"{'.'.join(map(str, detail['loc'])).upper()}: {detail['msg']}"
            for detail in error.errors()
        ]
        raise SystemExit("\n".join(lines)) from None
