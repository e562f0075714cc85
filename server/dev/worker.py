"""Runs a Celery worker with an embedded scheduler."""

from dev.app import create_dev_app
from dev.environment import Environment


def main() -> None:
    schedule_path = Environment().instance_directory / "celerybeat-schedule"
    create_dev_app().extensions["celery"].start(
        [
            "--quiet",
            "worker",
            "--concurrency=2",
            "--without-mingle",
            "--beat",
            f"--schedule={schedule_path}",
        ]
    )


if __name__ == "__main__":
    main()
