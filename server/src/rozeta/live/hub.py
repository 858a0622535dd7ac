"""One change watcher per process, shared by all of its sockets."""

import asyncio
import json
import logging
from contextlib import suppress

from fastapi import WebSocket, status
from sqlalchemy.exc import SQLAlchemyError

from rozeta.core.resources import PublicResource
from rozeta.live.changes import ChangeDetector

logger = logging.getLogger(__name__)

MAX_CONNECTION_COUNT = 2000
POLL_INTERVAL_SECONDS = 0.25
SEND_TIMEOUT_SECONDS = 5


class LiveHub:
    def __init__(self, detector: ChangeDetector) -> None:
        self._detector = detector
        self._sockets: set[WebSocket] = set()
        # Unlike `_sockets`, it includes the connections that are still in their handshake.
        self._connection_count = 0
        self._watcher: asyncio.Task[None] | None = None
        self._watcher_ready = asyncio.Event()

    async def serve_socket(self, socket: WebSocket) -> None:
        if self._connection_count >= MAX_CONNECTION_COUNT:
            await socket.close(status.WS_1013_TRY_AGAIN_LATER)
            return
        self._connection_count += 1
        try:
            await self._start_watcher()
            await socket.accept()
            self._sockets.add(socket)
            if (await socket.receive())["type"] != "websocket.disconnect":
                await socket.close(status.WS_1003_UNSUPPORTED_DATA)
        finally:
            self._sockets.discard(socket)
            self._connection_count -= 1

    def stop_watcher(self) -> None:
        if self._watcher:
            self._watcher.cancel()

    async def _start_watcher(self) -> None:
        if self._watcher is None or self._watcher.done():
            self._watcher_ready.clear()
            self._watcher = asyncio.create_task(self._watch_changes())
        await self._watcher_ready.wait()

    async def _watch_changes(self) -> None:
        try:
            # Discards the changes made while no socket was connected.
            await self._poll_changes()
        finally:
            self._watcher_ready.set()
        while self._connection_count:
            if resources := await self._poll_changes():
                await self._broadcast_text(json.dumps({"resources": sorted(resources)}))
            await asyncio.sleep(POLL_INTERVAL_SECONDS)

    async def _poll_changes(self) -> set[PublicResource]:
        try:
            return await self._detector.poll_changes()
        except SQLAlchemyError as error:
            logger.warning("Live updates cannot read the database: %s", type(error).__name__)
            return set()

    async def _broadcast_text(self, text: str) -> None:
        # A socket that fails here is closing, and `serve_socket` removes it.
        sends = asyncio.gather(
            *(socket.send_text(text) for socket in self._sockets), return_exceptions=True
        )
        with suppress(TimeoutError):
            await asyncio.wait_for(sends, SEND_TIMEOUT_SECONDS)
