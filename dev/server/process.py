"""Runs a server as a child process on a free loopback port, for tests and benchmarks."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass

from rozeta.settings import Settings

HOST = "127.0.0.1"


@dataclass(frozen=True)
class ServerProcess:
    process: subprocess.Popen[bytes]
    port: int

    @property
    def url(self) -> str:
        return f"http://{HOST}:{self.port}"


def create_environment(settings: Settings) -> dict[str, str]:
    return os.environ | {
        "DATABASE_URL": settings.database_url,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "MEDIA_DIRECTORY": str(settings.media_directory),
    }


def find_free_port() -> int:
    with socket.create_server((HOST, 0)) as listener:
        return int(listener.getsockname()[1])


def is_listening(port: int) -> bool:
    with socket.socket() as probe:
        return probe.connect_ex((HOST, port)) == 0


def wait_until(condition: Callable[[], object], *, timeout_seconds: float = 90) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"The condition stayed false for {timeout_seconds} seconds.")
        time.sleep(0.05)


@contextmanager
def run_server(
    settings: Settings, module_arguments: Sequence[str] = ("rozeta", "serve")
) -> Iterator[ServerProcess]:
    port = find_free_port()
    command = [sys.executable, "-m", *module_arguments, "--port", str(port)]
    with subprocess.Popen(command, env=create_environment(settings)) as process:
        try:
            wait_until(lambda: is_listening(port))
            yield ServerProcess(process, port)
        finally:
            process.kill()
