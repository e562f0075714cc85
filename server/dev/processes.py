"""Runs the production processes on loopback, for tests and benchmarks."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from signal import SIGINT

import psutil
import requests
from pydantic import SecretStr

from tellspoon.config import Settings

SERVER_DIRECTORY = Path(__file__).parents[1]
TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.05


@dataclass(frozen=True)
class ApiProcess:
    url: str
    pid: int

    def list_workers(self) -> list[psutil.Process]:
        return psutil.Process(self.pid).children()


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


def wait_until(condition: Callable[[], object]) -> None:
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition is still false after {TIMEOUT_SECONDS} seconds.")
        time.sleep(POLL_INTERVAL_SECONDS)


def build_environment(settings: Settings) -> dict[str, str]:
    """Build the environment in which a gevent or Celery process has `settings`."""
    return os.environ | {
        name.upper(): value.get_secret_value() if isinstance(value, SecretStr) else str(value)
        for name, value in settings
        if value is not None and name != "socket_async_mode"
    }


@contextmanager
def run_api_process(settings: Settings, *arguments: str) -> Iterator[ApiProcess]:
    """Start gunicorn with `arguments`, and wait until it responds."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        process = subprocess.Popen(
            [sys.executable, "-m", "gunicorn", f"--bind=fd://{listener.fileno()}", *arguments],
            cwd=SERVER_DIRECTORY,
            env=build_environment(settings),
            pass_fds=[listener.fileno()],
        )
    try:
        requests.get(f"{url}/health", timeout=TIMEOUT_SECONDS).raise_for_status()
        yield ApiProcess(url, process.pid)
    finally:
        process.send_signal(SIGINT)
        process.wait()


@contextmanager
def run_celery_process(settings: Settings) -> Iterator[None]:
    """Start a Celery worker that runs one task at a time. It is ready after a few seconds."""
    arguments = ["--quiet", "--app=tellspoon.worker", "worker", "--concurrency=1"]
    with subprocess.Popen(
        [sys.executable, "-m", "celery", *arguments],
        cwd=SERVER_DIRECTORY,
        env=build_environment(settings),
        stdout=subprocess.DEVNULL,
    ) as process:
        try:
            yield
        finally:
            process.terminate()
