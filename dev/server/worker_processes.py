"""Starts a private Redis and a real `rozeta worker`, for tests and benchmarks."""

import os
import signal
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator, Mapping
from contextlib import AbstractContextManager, contextmanager

from rozeta.notifications.senders import PushSettings

Process = subprocess.Popen[bytes]


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as server:
        return int(server.getsockname()[1])


def wait_until(condition: Callable[[], object], *, timeout_seconds: float = 90) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"The condition is still false after {timeout_seconds} s.")
        time.sleep(0.1)


@contextmanager
def run_process(command: list[str], environment: Mapping[str, str]) -> Iterator[Process]:
    """Run `command` in its own process group, which receives SIGKILL when the block ends."""
    process = subprocess.Popen(
        command,
        env={**os.environ, **environment},
        stdout=subprocess.DEVNULL,
        start_new_session=True,
    )
    try:
        yield process
    finally:
        os.killpg(process.pid, signal.SIGKILL)
        process.wait()


def run_redis(port: int) -> AbstractContextManager[Process]:
    return run_process(
        ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""], {}
    )


def run_worker(
    *, database_url: str, redis_port: int, push_settings: PushSettings, **variables: str
) -> AbstractContextManager[Process]:
    environment = {
        **{name.upper(): str(value) for name, value in push_settings.model_dump().items()},
        "DATABASE_URL": database_url,
        "REDIS_URL": f"redis://127.0.0.1:{redis_port}",
        "SMTP_HOST": "",
        **variables,
    }
    return run_process([sys.executable, "-m", "rozeta", "worker"], environment)
