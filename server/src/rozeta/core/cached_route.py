"""Route classes that serve public reads from the response cache.

Pass one to a router: `APIRouter(route_class=CachedRoute)`. Its GET routes must return JSON with
status 200 or raise.
"""

import gzip
import time
from collections.abc import Callable, Coroutine, Hashable

from fastapi import Request, Response
from fastapi.routing import APIRoute
from starlette.types import ASGIApp, Receive, Scope, Send

from rozeta.core.dependencies import get_context
from rozeta.core.response_cache import CacheEntry, ResponseCache

SEARCH_PARAMETER = "q"
MAX_CACHED_QUERY_BYTES = 1024


def is_cacheable(request: Request) -> bool:
    query_string = request.scope["query_string"]
    return (
        request.method == "GET"
        and "authorization" not in request.headers
        and len(query_string) <= MAX_CACHED_QUERY_BYTES
        and not (query_string and request.query_params.get(SEARCH_PARAMETER))
    )


def create_response(request: Request, entry: CacheEntry) -> Response:
    headers = {
        "ETag": entry.etag,
        "Cache-Control": "no-cache",
        "Vary": "Accept-Encoding, Authorization",
    }
    if entry.etag.removeprefix("W/") in request.headers.get("if-none-match", ""):
        return Response(status_code=304, headers=headers)
    if "gzip" in request.headers.get("accept-encoding", ""):
        headers["Content-Encoding"] = "gzip"
        body = entry.gzipped_body
    else:
        body = gzip.decompress(entry.gzipped_body)
    return Response(body, headers=headers, media_type="application/json")


def get_url_key(request: Request) -> Hashable:
    return request.scope["path"], request.scope["query_string"]


def get_minute_key(request: Request) -> Hashable:
    return get_url_key(request), int(time.time() // 60)


class CachedRoute(APIRoute):
    """For responses that depend only on the URL and the stored content."""

    def get_cache_key(self, request: Request) -> Hashable:
        return get_url_key(request)

    def get_route_handler(self) -> Callable[[Request], Coroutine[None, None, Response]]:
        handle_uncached = super().get_route_handler()

        async def handle_request(request: Request) -> Response:
            cache = get_context(request).response_cache
            if not (cache.is_enabled and is_cacheable(request)):
                response = await handle_uncached(request)
                response.headers["Cache-Control"] = "no-store"
                return response

            async def load_body() -> bytes:
                return bytes((await handle_uncached(request)).body)

            entry = await cache.get_entry(self.get_cache_key(request), load_body)
            return create_response(request, entry)

        return handle_request


class MinuteCachedRoute(CachedRoute):
    """For responses that also depend on the clock: an entry expires when the minute ends."""

    def get_cache_key(self, request: Request) -> Hashable:
        return get_minute_key(request)


class CacheHitMiddleware:
    """Answers cache hits before route matching, which would take most of their time."""

    def __init__(self, app: ASGIApp, cache: ResponseCache) -> None:
        self.app = app
        self.cache = cache

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        handler = self.app
        if scope["type"] == "http" and is_cacheable(request := Request(scope)):
            entry = await self.cache.find_entry(get_url_key(request), get_minute_key(request))
            if entry:
                handler = create_response(request, entry)
        await handler(scope, receive, send)
