"""Runs the production entry point in a separate process."""

import os
import socket
import subprocess
import sys
from contextlib import contextmanager
from signal import SIGINT

import requests

from tests.stack import SERVER_DIRECTORY, START_TIMEOUT_SECONDS


def build_environment(settings):
    """Build the environment of a production process that shares the test run's services."""
    return os.environ | {
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": settings.redis_url,
        "REDIS_KEY_PREFIX": settings.redis_key_prefix,
        "PHOTO_DIRECTORY": str(settings.photo_directory),
        "SMTP_HOST": settings.smtp_host,
        "MAIL_SENDER": settings.mail_sender,
    }


@contextmanager
def run_api_process(settings):
    """Start gunicorn with one gevent worker, and yield its URL."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        process = subprocess.Popen(
            [sys.executable, "-m", "gunicorn", "--workers=1", f"--bind=fd://{listener.fileno()}"],
            cwd=SERVER_DIRECTORY,
            env=build_environment(settings),
            pass_fds=[listener.fileno()],
        )
    try:
        requests.get(f"{url}/health", timeout=START_TIMEOUT_SECONDS).raise_for_status()
        yield url
    finally:
        process.send_signal(SIGINT)
        process.wait()
