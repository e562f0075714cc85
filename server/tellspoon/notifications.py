"""Sends the content-free change event to the sockets of the affected users."""

from collections.abc import Iterable
from functools import partial
from uuid import UUID

from flask import current_app
from sqlalchemy import (
    bindparam,
    select,
)

from tellspoon.auth.models import AuthSession
from tellspoon.clock import get_current_time
from tellspoon.database import run_after_commit, session
from tellspoon.scopes import SELECT_USER_AND_MEMBER_IDS, Caller

CHANGE_EVENT = "changed"

_SELECT_LIVE_SESSION_IDS = select(AuthSession.id).where(
    AuthSession.user_id.in_(SELECT_USER_AND_MEMBER_IDS), AuthSession.expires_at > bindparam("now")
)


def notify_caller(caller: Caller) -> None:
    """After commit, send the change event to `caller` and the rest of their household."""
    if caller.household:
        notify_household(caller.household.id)
    else:
        notify_users([caller.user.id])


def notify_household(household_id: UUID) -> None:
    """After commit, send the change event to those who are members at the time of this call."""
    notify_scopes(user_ids=[], household_ids=[household_id])


def notify_users(user_ids: Iterable[UUID]) -> None:
    """After commit, send the change event to the devices of `user_ids`."""
    notify_scopes(user_ids=list(user_ids), household_ids=[])


def notify_scopes(*, user_ids: list[UUID], household_ids: list[UUID]) -> None:
    """After commit, send the change event to `user_ids` and the members of `household_ids`."""
    # Each socket is in the room of its session, so a revoked or expired one receives nothing.
    session_ids = session.scalars(
        _SELECT_LIVE_SESSION_IDS,
        {"user_ids": user_ids, "household_ids": household_ids, "now": get_current_time()},
    )
    # Socket.IO treats an empty list of rooms as a broadcast.
    if rooms := [str(session_id) for session_id in session_ids]:
        run_after_commit(partial(_emit_change_event, rooms))


def _emit_change_event(rooms: list[str]) -> None:
    """Publish in the background, so that an unresponsive Redis does not delay the response."""
    socketio = current_app.extensions["socketio"]
    socketio.start_background_task(socketio.emit, CHANGE_EVENT, to=rooms)
