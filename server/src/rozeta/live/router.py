from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI, WebSocket

from rozeta.core.dependencies import limit_rate
from rozeta.live.changes import ChangeDetector
from rozeta.live.hub import LiveHub

MAX_CONNECTIONS_PER_MINUTE = 3000


@asynccontextmanager
async def run_hub(app: FastAPI) -> AsyncIterator[None]:
    app.state.live_hub = LiveHub(ChangeDetector(app.state.context))
    yield
    app.state.live_hub.stop_watcher()


router = APIRouter(lifespan=run_hub)


@router.websocket("/live", dependencies=[limit_rate(MAX_CONNECTIONS_PER_MINUTE)])
async def stream_changes(socket: WebSocket) -> None:
    """Send `{"resources": [...]}` after each change. A message from the client closes it."""
    await socket.app.state.live_hub.serve_socket(socket)
