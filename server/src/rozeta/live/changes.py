"""Detects the public resources that a write or the clock has changed."""

import asyncio
from collections.abc import Mapping
from datetime import datetime

from rozeta.core.clock import get_now
from rozeta.core.dependencies import AppContext
from rozeta.core.resources import PublicResource
from rozeta.news.service import get_last_publication_time
from rozeta.parishes.streams import list_streams

ResourceState = Mapping[PublicResource, object]


def find_differences(previous: ResourceState, current: ResourceState) -> set[PublicResource]:
    return {resource for resource, value in current.items() if previous.get(resource) != value}


class ChangeDetector:
    def __init__(self, context: AppContext) -> None:
        self._context = context
        self._revisions: ResourceState = {}
        self._clock_state: ResourceState = {}
        self._minute: datetime | None = None

    async def poll_changes(self) -> set[PublicResource]:
        """Return the resources that changed since the previous successful call."""
        revisions = await self._context.response_cache.get_revisions()
        clock_state = self._clock_state
        # Cached responses expire when a minute ends. Evaluating the clock at the minute's start
        # announces only what every response of this minute already contains.
        minute = get_now().replace(second=0, microsecond=0)
        if minute != self._minute:
            clock_state = await asyncio.to_thread(self._read_clock_state, minute)
        changes = find_differences(self._revisions, revisions)
        changes |= find_differences(self._clock_state, clock_state)
        self._revisions, self._clock_state, self._minute = revisions, clock_state, minute
        return changes

    def _read_clock_state(self, instant: datetime) -> ResourceState:
        with self._context.session_factory() as session:
            return {
                PublicResource.ARTICLES: get_last_publication_time(session, instant=instant),
                PublicResource.STREAMS: list_streams(session, now=instant),
            }
