from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import Enum, StrEnum, auto

import httpx


class Platform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class Topic(StrEnum):
    """The diocese-wide topics. A parish's topic is the string `parish:<id>`."""

    IMPORTANT = "important"
    EVENTS = "events"
    NEWS = "news"


@dataclass(frozen=True)
class PushRequest:
    token: str
    title: str
    body: str
    link_path: str
    # The phone replaces a notification that has the same id, so a repeated send shows once.
    collapse_id: str
    expires_at: datetime


class PushOutcome(Enum):
    SENT = auto()
    RETRY = auto()
    REJECTED = auto()
    UNREGISTERED = auto()


@dataclass(frozen=True)
class PushResult:
    outcome: PushOutcome
    error: str | None = None
    min_retry_delay: timedelta = timedelta()


PushSender = Callable[[httpx.AsyncClient, PushRequest], Awaitable[PushResult]]
