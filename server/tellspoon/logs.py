"""Keeps users' data out of the logs.

An exception's message can quote any value, as PostgreSQL does with a failing row. A logged
traceback therefore has the frames and type of each exception, and no message.
"""

import traceback
from logging import LogRecord

from flask import Flask


def init_logs(app: Flask) -> None:
    app.logger.addFilter(_omit_exception_messages)


def _omit_exception_messages(record: LogRecord) -> bool:
    if record.exc_info:
        tracebacks = map(_format_traceback, _list_exception_chain(record.exc_info[1]))
        record.exc_text = "\n\nThat exception led to:\n\n".join(tracebacks)
        record.exc_info = None
    return True


def _list_exception_chain(error: BaseException | None) -> list[BaseException]:
    """Return `error` and its causes, the original cause first."""
    chain: list[BaseException] = []
    while error is not None and error not in chain:
        chain.insert(0, error)
        error = error.__cause__ or error.__context__
    return chain


def _format_traceback(error: BaseException) -> str:
    frames = "".join(traceback.format_tb(error.__traceback__))
    type_name = f"{type(error).__module__}.{type(error).__qualname__}"
    return f"Traceback (most recent call last):\n{frames}{type_name}"
