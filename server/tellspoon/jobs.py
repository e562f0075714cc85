"""The Celery app: background tasks run in a Flask app context, with Redis as the broker."""

from celery import Celery, Task
from celery.schedules import crontab
from celery.signals import before_task_publish
from flask import Flask

from tellspoon.config import Settings
from tellspoon.redis_client import REDIS_TIMEOUT_SECONDS

TASK_MODULES = ["tellspoon.auth.tasks", "tellspoon.photos.tasks", "tellspoon.recipes.tasks"]

SCHEDULES = {
    "tellspoon.auth.tasks.delete_expired_credentials": crontab(minute="*/10"),
    "tellspoon.recipes.tasks.purge_deleted_recipes": crontab(hour=3, minute=0),
    "tellspoon.photos.tasks.purge_unattached_photos": crontab(hour=3, minute=30),
    "tellspoon.photos.tasks.purge_orphaned_files": crontab(hour=4, minute=0),
}


@before_task_publish.connect
def _redact_arguments(headers: dict[str, object], **_signal_arguments: object) -> None:
    """Celery copies these headers into its logs and events, and arguments include tokens."""
    headers.update(argsrepr="<redacted>", kwargsrepr="<redacted>")


def init_celery(app: Flask, settings: Settings) -> None:
    class AppTask(Task):  # type: ignore[type-arg]  # Task is generic only in its type stubs.
        def __call__(self, *args: object, **kwargs: object) -> object:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery = Celery(app.name, task_cls=AppTask, broker=settings.redis_url, include=TASK_MODULES)
    celery.conf.update(
        beat_schedule={
            name: {"task": name, "schedule": schedule} for name, schedule in SCHEDULES.items()
        },
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_key_prefix}:celery:",
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
            # A request that publishes a task fails immediately while Redis is down.
            "max_retries": 0,
        },
        task_publish_retry=False,
        # A worker retries its broker connection indefinitely.
        broker_connection_max_retries=None,
        task_ignore_result=True,
    )
    celery.set_default()
    app.extensions["celery"] = celery
