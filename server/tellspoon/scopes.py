"""Locks, revisions and change notifications of scopes.

A scope is a user's personal data or a household's shared data, and has that user's or household's
id. Its row lock serializes writes, so revisions commit in order and limit checks do not race.
To exclude deadlocks, a transaction locks once: households before users, each in id order.
"""

from collections.abc import Collection, Iterator
from dataclasses import dataclass
from functools import partial
from typing import Self
from uuid import UUID

from flask import current_app
from sqlalchemy import Select, select, union, update

from tellspoon.auth.models import AuthSession
from tellspoon.clock import get_current_time
from tellspoon.database import run_after_commit, session
from tellspoon.errors import ApiError, Reason
from tellspoon.households.models import Household, HouseholdMember
from tellspoon.users.models import User

CHANGE_EVENT = "changed"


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
    row = session.execute(
        select(User, Household)
        .outerjoin(HouseholdMember, HouseholdMember.user_id == User.id)
        .outerjoin(Household, Household.id == HouseholdMember.household_id)
        .where(User.id == user_id)
        .execution_options(populate_existing=True)
    ).one_or_none()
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
    *, user_ids: Collection[UUID] = (), household_ids: Collection[UUID] | Select[UUID] = ()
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
    all_user_ids = union(
        select(User.id).where(User.id.in_(user_ids)), _select_member_ids(locked_household_ids)
    )
    session.execute(
        select(User.id)
        .where(User.id.in_(all_user_ids))
        .order_by(User.id)
        .with_for_update(key_share=True)
    )
    return locked_household_ids


def allocate_revisions(scope: Scope, count: int) -> Iterator[int]:
    """Reserve the next `count` revisions of `scope`, and notify its users after commit."""
    model = Household if scope.is_household else User
    last_revision = session.execute(
        update(model)
        .where(model.id == scope.id)
        .values(revision=model.revision + count)
        .returning(model.revision)
        .execution_options(synchronize_session=False)
    ).scalar_one()
    if scope.is_household:
        notify_household(scope.id)
    else:
        notify_users([scope.id])
    return iter(range(last_revision - count + 1, last_revision + 1))


def allocate_revision(scope: Scope) -> int:
    return next(allocate_revisions(scope, 1))


def notify_household(household_id: UUID) -> None:
    """After commit, send the change event to those who are members at the time of this call."""
    notify_users(_select_member_ids([household_id]))


def notify_users(user_ids: Collection[UUID] | Select[UUID]) -> None:
    """After commit, send the change event to the devices of `user_ids`.

    Each socket is in the room of its session id, so a revoked or expired session receives nothing.
    """
    session_ids = session.scalars(
        select(AuthSession.id).where(
            AuthSession.user_id.in_(user_ids), AuthSession.expires_at > get_current_time()
        )
    )
    # Socket.IO treats an empty list of rooms as a broadcast.
    if rooms := [str(session_id) for session_id in session_ids]:
        run_after_commit(partial(current_app.extensions["socketio"].emit, CHANGE_EVENT, to=rooms))


def _select_member_ids(household_ids: Collection[UUID]) -> Select[UUID]:
    return select(HouseholdMember.user_id).where(HouseholdMember.household_id.in_(household_ids))
