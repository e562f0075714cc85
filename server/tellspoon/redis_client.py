"""The app's Redis client, which fails quickly so that an outage does not stall requests."""

from flask import Flask, current_app
from redis import Redis

from tellspoon.config import Settings

REDIS_TIMEOUT_SECONDS = 2


def init_redis(app: Flask, settings: Settings) -> None:
    app.extensions["redis"] = Redis.from_url(
        settings.redis_url,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
    )


def get_redis() -> Redis:
    client: Redis = current_app.extensions["redis"]
    return client
