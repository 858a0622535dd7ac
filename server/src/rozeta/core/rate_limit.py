"""Limits on anonymous requests per client address. The counters never leave process memory."""

import time
from collections.abc import Hashable

from cachetools import TTLCache
from starlette.requests import HTTPConnection

from rozeta.core.errors import RateLimitError

WINDOW_SECONDS = 60
MAX_COUNTER_COUNT = 50_000


class RateLimiter:
    """Counts in fixed windows. It is not thread-safe, so call it from the event loop only."""

    def __init__(self) -> None:
        self._counts: TTLCache[Hashable, int] = TTLCache(MAX_COUNTER_COUNT, WINDOW_SECONDS)

    def count_request(self, connection: HTTPConnection, *, max_per_minute: int) -> None:
        """Raise RateLimitError once the client exceeds `max_per_minute` requests to this path."""
        address = connection.client.host if connection.client else None
        key = (connection.scope["path"], address, time.time() // WINDOW_SECONDS)
        request_count = self._counts.get(key, 0) + 1
        self._counts[key] = request_count
        if request_count > max_per_minute:
            raise RateLimitError(f"More than {max_per_minute} requests a minute from one address.")
