"""Locks, revisions and change notifications of scopes.

A scope is a user's personal data or a household's shared data, and has that user's or household's
id. Its row lock serializes writes, so revisions commit in order and limit checks do not race.
To exclude deadlocks, a transaction locks once: households before users, each in id order.
"""

import itertools
from collections import defaultdict
from collections.abc import Collection, Iterable, Iterator
from dataclasses import dataclass
from functools import partial
from typing import Self, TypeVar
from uuid import UUID

from flask import current_app
from sqlalchemy import Result, SelectBase, bindparam, select, union, update

from tellspoon.auth.models import AuthSession
from tellspoon.clock import get_current_time
from tellspoon.database import run_after_commit, session
from tellspoon.errors import ApiError, Reason
from tellspoon.households.models import Household, HouseholdMember
from tellspoon.users.models import User

CHANGE_EVENT = "changed"

T = TypeVar("T")

# Statements that most requests run are built once, because building costs as much as running.
_SELECT_CALLER = (
    select(User, Household)
    .outerjoin(HouseholdMember, HouseholdMember.user_id == User.id)
    .outerjoin(Household, Household.id == HouseholdMember.household_id)
    .where(User.id == bindparam("user_id"))
    .execution_options(populate_existing=True)
)
_SELECT_USER_AND_MEMBER_IDS = union(
    select(User.id).where(User.id.in_(bindparam("user_ids"))),
    select(HouseholdMember.user_id).where(
        HouseholdMember.household_id.in_(bindparam("household_ids"))
    ),
)
_LOCK_USERS = (
    select(User.id)
    .where(User.id.in_(_SELECT_USER_AND_MEMBER_IDS))
    .order_by(User.id)
    .with_for_update(key_share=True)
)
_SELECT_LIVE_SESSION_IDS = select(AuthSession.id).where(
    AuthSession.user_id.in_(_SELECT_USER_AND_MEMBER_IDS), AuthSession.expires_at > bindparam("now")
)


@dataclass(frozen=True)
class Scope:
    id: UUID
    is_household: bool

    @classmethod
    def from_ids(cls, owner_id: UUID, household_id: UUID | None) -> Self:
        return cls(household_id or owner_id, is_household=household_id is not None)


@dataclass(frozen=True)
class Caller:
    """A user and the household that they currently belong to."""

    user: User
    household: Household | None

    @property
    def scope_ids(self) -> list[UUID]:
        return [self.user.id, self.household.id] if self.household else [self.user.id]


def load_caller(user_id: UUID) -> Caller:
    """Read the user and their household without locking."""
    row = session.execute(_SELECT_CALLER, {"user_id": user_id}).one_or_none()
    if row is None:
        raise ApiError(401, Reason.UNAUTHORIZED, f"User {user_id} does not exist.")
    return Caller(*row)


def lock_caller(user_id: UUID) -> Caller:
    """Lock every scope that a user's write can affect: the user, their household, its members."""
    household_ids = lock_scopes(
        user_ids=[user_id],
        household_ids=select(HouseholdMember.household_id).filter_by(user_id=user_id),
    )
    caller = load_caller(user_id)
    if caller.household and caller.household.id not in household_ids:
        # The user joined while this transaction waited, so it is ordered before the join.
        return Caller(caller.user, household=None)
    return caller


def lock_scopes(
    *, user_ids: Iterable[UUID] = (), household_ids: Collection[UUID] | SelectBase = ()
) -> Collection[UUID]:
    """Lock the households, then their members and `user_ids`. Return the locked households' ids.

    Read whatever the lock protects after this call, not before.
    """
    locked_household_ids = session.scalars(
        select(Household.id)
        .where(Household.id.in_(household_ids))
        .order_by(Household.id)
        .with_for_update(key_share=True)
    ).all()
    session.execute(
        _LOCK_USERS, {"user_ids": list(user_ids), "household_ids": locked_household_ids}
    )
    return locked_household_ids


def group_ids_by_scope(rows: Result[UUID, UUID, UUID | None]) -> dict[Scope, list[UUID]]:
    """Group the record ids of `(id, owner_id, household_id)` rows by their scope."""
    ids_by_scope = defaultdict(list)
    for record_id, owner_id, household_id in rows:
        ids_by_scope[Scope.from_ids(owner_id, household_id)].append(record_id)
    return ids_by_scope


def advance_revision(scope: Scope, count: int = 1) -> int:
    """Add `count` to the revision of `scope`, and return it. Notifies the scope's users."""
    if scope.is_household:
        notify_household(scope.id)
    else:
        notify_users([scope.id])
    model = Household if scope.is_household else User
    return session.execute(
        update(model)
        .where(model.id == scope.id)
        .values(revision=model.revision + count)
        .returning(model.revision)
        .execution_options(synchronize_session=False)
    ).scalar_one()


def assign_revisions(scope: Scope, records: Collection[T]) -> Iterator[tuple[T, int]]:
    """Pair each of `records` with its own next revision of `scope`."""
    first_revision = advance_revision(scope, len(records)) - len(records) + 1
    return zip(records, itertools.count(first_revision))


def notify_caller(caller: Caller) -> None:
    """After commit, send the change event to `caller` and the rest of their household."""
    if caller.household:
        notify_household(caller.household.id)
    else:
        notify_users([caller.user.id])


def notify_household(household_id: UUID) -> None:
    """After commit, send the change event to those who are members at the time of this call."""
    _notify_sessions(user_ids=[], household_ids=[household_id])


def notify_users(user_ids: Iterable[UUID]) -> None:
    """After commit, send the change event to the devices of `user_ids`."""
    _notify_sessions(user_ids=list(user_ids), household_ids=[])


def _notify_sessions(*, user_ids: list[UUID], household_ids: list[UUID]) -> None:
    """Each socket is in the room of its session, so a revoked or expired one receives nothing."""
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
