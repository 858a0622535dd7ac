"""Replaces the plain-text errors that Starlette sends without calling an exception handler."""

from collections.abc import Callable

from starlette.datastructures import Headers
from starlette.requests import Request
from starlette.responses import Response
from starlette.types import ASGIApp, Message, Receive, Scope, Send


def is_plain_text_error(message: Message) -> bool:
    return (
        message["type"] == "http.response.start"
        and message["status"] >= 400
        and Headers(raw=message["headers"]).get("Content-Type", "").startswith("text/plain")
    )


class PlainTextErrorMiddleware:
    def __init__(self, app: ASGIApp, render_error: Callable[[Request, int], Response]) -> None:
        self.app = app
        self.render_error = render_error

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_or_replace(message: Message) -> None:
            nonlocal is_replaced
            if is_plain_text_error(message):
                is_replaced = True
                response = self.render_error(Request(scope), message["status"])
                # A 416 states the file's size in this header.
                if content_range := Headers(raw=message["headers"]).get("Content-Range"):
                    response.headers["Content-Range"] = content_range
                await response(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self.app(scope, receive, send_or_replace)
