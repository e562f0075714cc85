"""The server's clock. Queries take this time as a parameter instead of calling SQL `now()`."""

from datetime import UTC, datetime


def get_current_time() -> datetime:
    return datetime.now(UTC)
