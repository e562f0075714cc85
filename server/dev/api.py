"""Serves the API on all interfaces, for phones. Arguments override gunicorn.conf.py."""

import os
import sys

from dev.environment import Environment


def main() -> None:
    options = [
        f"--bind=0.0.0.0:{Environment().api_port}",
        # Open WebSockets would otherwise delay the exit by 30 seconds.
        "--graceful-timeout=1",
        *sys.argv[1:],
    ]
    # gevent has to patch a fresh interpreter, before psycopg and ssl are imported.
    os.execv(
        sys.executable, [sys.executable, "-m", "gunicorn", *options, "dev.app:create_dev_app()"]
    )


if __name__ == "__main__":
    main()
