"""Locks, revisions and change notifications of scopes.

A scope is a user's personal data or a household's shared data, and has that user's or household's
id. Its row lock serializes writes, so revisions commit in order and limit checks do not race.
To exclude deadlocks, a transaction locks once: households before users, each in id order.
"""

import itertools
from collections import Counter
from collections.abc import Collection, Iterable, Iterator, Sequence
from dataclasses import dataclass
from functools import partial
from typing import Self, TypeVar
from uuid import UUID

from flask import current_app
from sqlalchemy import (
    ARRAY,
    Integer,
    Result,
    SelectBase,
    Uuid,
    bindparam,
    func,
    select,
    union,
    update,
)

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
_REVISION_COUNTS = (
    func.unnest(
        bindparam("scope_ids", type_=ARRAY(Uuid)), bindparam("counts", type_=ARRAY(Integer))
    )
    .table_valued("scope_id", "revision_count")
    .render_derived()
)
_ADVANCE_REVISIONS = {
    model: update(model)
    .where(model.id == _REVISION_COUNTS.c.scope_id)
    .values(revision=model.revision + _REVISION_COUNTS.c.revision_count)
    .returning(model.id, model.revision)
    .execution_options(dml_strategy="core_only")
    for model in (User, Household)
}


@dataclass(frozen=True)
class Scope:
    id: UUID
    is_household: bool

    @classmethod
    def from_ids(cls, owner_id: UUID, household_id: UUID | None) -> Self:
        return cls(household_id or owner_id, is_household=household_id is not None)


@dataclass(frozen=True)
class RecordKey:
    scope: Scope
    id: UUID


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


def get_record_keys(rows: Result[UUID, UUID, UUID | None]) -> list[RecordKey]:
    """Convert `(id, owner_id, household_id)` rows."""
    return [
        RecordKey(Scope.from_ids(owner_id, household_id), record_id)
        for record_id, owner_id, household_id in rows
    ]


def allocate_revisions(scopes: Sequence[Scope]) -> list[int]:
    """Return the next revision of each of `scopes`, which may repeat. Notifies their users."""
    user_counts = Counter(scope.id for scope in scopes if not scope.is_household)
    household_counts = Counter(scope.id for scope in scopes if scope.is_household)
    _notify_sessions(user_ids=list(user_counts), household_ids=list(household_counts))
    ranges = _reserve_ranges(User, user_counts) | _reserve_ranges(Household, household_counts)
    return [next(ranges[scope.id]) for scope in scopes]


def advance_revision(scope: Scope) -> int:
    return allocate_revisions([scope])[0]


def assign_revisions(scope: Scope, records: Collection[T]) -> Iterator[tuple[T, int]]:
    """Pair each of `records` with its own next revision of `scope`."""
    return zip(records, allocate_revisions([scope] * len(records)), strict=True)


def _reserve_ranges(
    model: type[User | Household], counts: Counter[UUID]
) -> dict[UUID, Iterator[int]]:
    """Add its count to the revision of each scope id, and return the new revisions by id."""
    if not counts:
        return {}
    parameters = {"scope_ids": list(counts), "counts": list(counts.values())}
    return {
        scope_id: itertools.count(last_revision - counts[scope_id] + 1)
        for scope_id, last_revision in session.execute(_ADVANCE_REVISIONS[model], parameters)
    }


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
