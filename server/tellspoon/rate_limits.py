"""Rate limits, counted in Redis. While Redis is down, each process counts in its own memory."""

from flask import Flask
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

from tellspoon.auth.bearer import get_current_user_id
from tellspoon.config import Settings

limiter = Limiter(get_remote_address, headers_enabled=True, in_memory_fallback_enabled=True)


def init_rate_limits(app: Flask, settings: Settings) -> None:
    app.config.update(
        RATELIMIT_STORAGE_URI=settings.redis_url,
        RATELIMIT_STORAGE_OPTIONS={
            "connection_pool": app.extensions["redis"].connection_pool,
            "key_prefix": f"{settings.redis_key_prefix}:limits",
        },
    )
    limiter.init_app(app)


def get_user_key() -> str:
    """Key a limit by account. Its decorator goes below `auth_required`."""
    return str(get_current_user_id())
