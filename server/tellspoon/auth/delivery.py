"""Passes the outcome of a mail task to the request that waits for it.

Celery's Redis result backend is unsuitable for a gevent server: each waiting request would leak a
polling greenlet.
"""

from time import monotonic

from tellspoon.config import get_settings
from tellspoon.redis_client import get_redis

# Shorter than the app's request timeout of 10 seconds.
DELIVERY_TIMEOUT_SECONDS = 7
# Shorter than the Redis client's socket timeout.
BLOCKING_READ_SECONDS = 1


def report_delivery(task_id: str, *, is_delivered: bool) -> None:
    key = _get_key(task_id)
    pipeline = get_redis().pipeline()
    pipeline.rpush(key, int(is_delivered))
    pipeline.expire(key, DELIVERY_TIMEOUT_SECONDS)
    pipeline.execute()


def wait_for_delivery(task_id: str) -> bool:
    """Return whether the task reported success within DELIVERY_TIMEOUT_SECONDS."""
    deadline = monotonic() + DELIVERY_TIMEOUT_SECONDS
    while monotonic() < deadline:
        if entry := get_redis().blpop([_get_key(task_id)], BLOCKING_READ_SECONDS):
            _, is_delivered = entry
            return bool(int(is_delivered))
    return False


def _get_key(task_id: str) -> str:
    return f"{get_settings().redis_key_prefix}:delivery:{task_id}"
