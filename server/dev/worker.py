"""Runs a Celery worker with an embedded scheduler. Arguments go to `celery worker`."""

import sys

from dev.app import create_dev_app
from dev.environment import Environment


def main() -> None:
    options = [
        "--concurrency=2",
        "--without-mingle",
        "--beat",
        f"--schedule={Environment().instance_directory / 'celerybeat-schedule'}",
        *sys.argv[1:],
    ]
    create_dev_app().extensions["celery"].start(["--quiet", "worker", *options])


if __name__ == "__main__":
    main()
