"""The app's collaborators, as FastAPI dependencies.

Routes receive the session factory and open their own session. A dependency that yields a session
holds its connection while response validation waits for a pool thread, which deadlocks under load.
"""

from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends
from starlette.requests import HTTPConnection

from rozeta.core.database import SessionFactory
from rozeta.core.response_cache import ResponseCache
from rozeta.core.storage import MediaStorage
from rozeta.settings import Settings


@dataclass(frozen=True)
class AppContext:
    settings: Settings
    session_factory: SessionFactory
    storage: MediaStorage
    response_cache: ResponseCache


def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


async def get_settings(connection: HTTPConnection) -> Settings:
    return get_context(connection).settings


async def get_session_factory(connection: HTTPConnection) -> SessionFactory:
    return get_context(connection).session_factory


async def get_storage(connection: HTTPConnection) -> MediaStorage:
    return get_context(connection).storage


AppSettings = Annotated[Settings, Depends(get_settings)]
Database = Annotated[SessionFactory, Depends(get_session_factory)]
Storage = Annotated[MediaStorage, Depends(get_storage)]
