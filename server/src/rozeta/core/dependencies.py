"""The app's collaborators, as FastAPI dependencies.

Routes receive the session factory and open their own session. A dependency that yields a session
holds its connection while response validation waits for a pool thread, which deadlocks under load.
"""

from dataclasses import dataclass, field
from typing import Annotated

from fastapi import Depends, params
from starlette.requests import HTTPConnection

from rozeta.core.database import SessionFactory
from rozeta.core.rate_limit import RateLimiter
from rozeta.core.response_cache import ResponseCache
from rozeta.core.storage import MediaStorage
from rozeta.settings import Settings


@dataclass(frozen=True)
class AppContext:
    settings: Settings
    session_factory: SessionFactory
    storage: MediaStorage
    response_cache: ResponseCache
    rate_limiter: RateLimiter = field(default_factory=RateLimiter)


def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


async def get_settings(connection: HTTPConnection) -> Settings:
    return get_context(connection).settings


async def get_session_factory(connection: HTTPConnection) -> SessionFactory:
    return get_context(connection).session_factory


async def get_storage(connection: HTTPConnection) -> MediaStorage:
    return get_context(connection).storage


def limit_rate(max_per_minute: int) -> params.Depends:
    """Create a dependency that allows each client address `max_per_minute` requests to a path."""

    async def count_request(connection: HTTPConnection) -> None:
        rate_limiter = get_context(connection).rate_limiter
        rate_limiter.count_request(connection, max_per_minute=max_per_minute)

    return params.Depends(count_request)


AppSettings = Annotated[Settings, Depends(get_settings)]
Database = Annotated[SessionFactory, Depends(get_session_factory)]
Storage = Annotated[MediaStorage, Depends(get_storage)]
