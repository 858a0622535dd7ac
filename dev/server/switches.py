"""Fault switches. `PUT /dev/switches` replaces all of them, so an empty object resets them."""

import asyncio
from contextlib import ExitStack

import time_machine
from fastapi import FastAPI
from pydantic import Field
from starlette.datastructures import Headers
from starlette.types import ASGIApp, Receive, Scope, Send

from rozeta.core.clock import get_now
from rozeta.core.error_handlers import create_error_response
from rozeta.core.schemas import Schema

SWITCHES_PATH = "/dev/switches"


class Switches(Schema):
    delay_seconds: float = Field(default=0, ge=0, le=60)
    unauthorized: bool = False
    server_error: bool = False
    frozen_clock: bool = False


class SwitchMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        handler = self.app
        if scope["type"] == "http" and not scope["path"].startswith("/dev/"):
            switches: Switches = scope["app"].state.switches
            await asyncio.sleep(switches.delay_seconds)
            if switches.server_error:
                handler = create_error_response(500, "dev_switch", "serverError is on.")
            elif switches.unauthorized and "authorization" in Headers(scope=scope):
                handler = create_error_response(401, "unauthorized", "unauthorized is on.")
        await handler(scope, receive, send)


def add_switches(app: FastAPI) -> None:
    app.state.switches = Switches()
    app.add_middleware(SwitchMiddleware)
    clock_patch = ExitStack()

    @app.put(SWITCHES_PATH, include_in_schema=False)
    async def set_switches(switches: Switches) -> Switches:
        app.state.switches = switches
        clock_patch.close()
        if switches.frozen_clock:
            clock_patch.enter_context(time_machine.travel(get_now().timestamp(), tick=False))
        return switches
