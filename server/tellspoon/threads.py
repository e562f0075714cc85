"""Runs blocking work outside a gevent worker's event loop, which serves all of its requests."""

from collections.abc import Callable
from typing import ParamSpec, TypeVar

from gevent import get_hub

P = ParamSpec("P")
R = TypeVar("R")


def run_in_thread(function: Callable[P, R], *args: P.args, **kwargs: P.kwargs) -> R:
    """Call `function` in a native thread, which has no app context, and wait for its result."""
    result: R = get_hub().threadpool.apply(function, args, kwargs)
    return result
