"""A bounded in-process cache of serialized responses, invalidated by the content revisions."""

import asyncio
import gzip
import hashlib
import math
import re
import time
from collections.abc import Callable, Coroutine, Hashable
from dataclasses import dataclass
from typing import Generic, Self, TypeVar

from cachetools import LRUCache
from sqlalchemy.exc import SQLAlchemyError

from rozeta.core.database import SessionFactory
from rozeta.core.revisions import Revisions, read_revisions

DEFAULT_MAX_BYTES = 24 * 1024 * 1024
# Loads are CPU-bound. More threads would only starve the event loop, which serves the hits.
MAX_CONCURRENT_LOADS = 3
# Up to this size, compressing costs less than the switch to a thread.
MAX_INLINE_COMPRESSION_BYTES = 16 * 1024
# Covers the key and the Python objects of an entry, so that tiny bodies are bounded too.
ENTRY_OVERHEAD_BYTES = 2048
# A list's stamp changes with any edit of its resource. Leaving it out of the weak ETag keeps
# a list whose items are unchanged at 304.
LIST_STAMP = re.compile(rb',"updatedAt":"[^"]+"(?=(?:,"nextCursor":[^,}]+)?}$)')

ResultT = TypeVar("ResultT")


@dataclass(frozen=True, slots=True)
class CacheEntry:
    gzipped_body: bytes
    etag: str

    @classmethod
    def from_body(cls, body: bytes) -> Self:
        digest = hashlib.blake2b(LIST_STAMP.sub(b"", body), digest_size=12).hexdigest()
        return cls(gzip.compress(body, compresslevel=6, mtime=0), f'W/"{digest}"')

    def get_size(self) -> int:
        return len(self.gzipped_body) + ENTRY_OVERHEAD_BYTES


async def create_entry(body: bytes) -> CacheEntry:
    if len(body) <= MAX_INLINE_COMPRESSION_BYTES:
        return CacheEntry.from_body(body)
    return await asyncio.to_thread(CacheEntry.from_body, body)


class SingleFlight(Generic[ResultT]):
    """Shares one running task between the concurrent callers of one key."""

    def __init__(self) -> None:
        self._tasks: dict[Hashable, asyncio.Task[ResultT]] = {}

    async def run_once(
        self, key: Hashable, load: Callable[[], Coroutine[None, None, ResultT]]
    ) -> ResultT:
        if key not in self._tasks:
            self._tasks[key] = asyncio.create_task(load())
            self._tasks[key].add_done_callback(lambda _: self._tasks.pop(key))
        # The shield keeps one disconnecting client from cancelling the task for the others.
        return await asyncio.shield(self._tasks[key])

    def is_running(self, key: Hashable) -> bool:
        return key in self._tasks

    async def wait_until_done(self, key: Hashable) -> None:
        """Wait for the task of `key`, if one is running, without raising its exception."""
        if self.is_running(key):
            await asyncio.wait([self._tasks[key]])


class ResponseCache:
    def __init__(
        self,
        session_factory: SessionFactory,
        *,
        max_bytes: int = DEFAULT_MAX_BYTES,
        poll_interval_seconds: float = 1.0,
    ) -> None:
        """A `max_bytes` of 0 disables the cache."""
        self.is_enabled = max_bytes > 0
        self._session_factory = session_factory
        self._poll_interval_seconds = poll_interval_seconds
        self._entries: LRUCache[Hashable, CacheEntry] = LRUCache(max_bytes, CacheEntry.get_size)
        self._entry_loads = SingleFlight[CacheEntry]()
        self._load_semaphore = asyncio.Semaphore(MAX_CONCURRENT_LOADS)
        self._revision_polls = SingleFlight[None]()
        self._revisions: Revisions = {}
        self._polled_at = -math.inf
        self._generation = 0

    async def get_revisions(self) -> Revisions:
        """Return the content revisions, reread at most once per poll interval."""
        if time.monotonic() - self._polled_at >= self._poll_interval_seconds:
            await self._revision_polls.run_once(None, self._poll_revisions)
        return self._revisions

    async def find_entry(self, *keys: Hashable) -> CacheEntry | None:
        """Return the current entry of one of `keys`. It awaits a running load, and starts none."""
        key = next(filter(self._is_cached_or_loading, keys), None)
        if key is None:
            return None
        try:
            await self.get_revisions()
        except SQLAlchemyError:
            # `get_entry` raises it again, within reach of the exception handlers.
            return None
        versioned_key = (self._generation, key)
        await self._entry_loads.wait_until_done(versioned_key)
        return self._entries.get(versioned_key)

    async def get_entry(
        self, key: Hashable, load_body: Callable[[], Coroutine[None, None, bytes]]
    ) -> CacheEntry:
        await self.get_revisions()
        # With the generation in the key, a load that overlaps an edit is never served afterwards.
        versioned_key = (self._generation, key)
        if cached_entry := self._entries.get(versioned_key):
            return cached_entry

        async def load_entry() -> CacheEntry:
            async with self._load_semaphore:
                entry = await create_entry(await load_body())
            if entry.get_size() <= self._entries.maxsize:
                self._entries[versioned_key] = entry
            return entry

        return await self._entry_loads.run_once(versioned_key, load_entry)

    def _is_cached_or_loading(self, key: Hashable) -> bool:
        versioned_key = (self._generation, key)
        return versioned_key in self._entries or self._entry_loads.is_running(versioned_key)

    async def _poll_revisions(self) -> None:
        started_at = time.monotonic()
        revisions = await asyncio.to_thread(self._read_revisions)
        self._polled_at = started_at
        if revisions != self._revisions:
            self._revisions = revisions
            self._generation += 1
            self._entries.clear()

    def _read_revisions(self) -> Revisions:
        with self._session_factory() as session:
            return read_revisions(session)
