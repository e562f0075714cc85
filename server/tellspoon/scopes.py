"""Scopes and their locks.

A scope is a user's personal data or a household's shared data, and has that user's or household's
id. Its row lock serializes writes, so revisions commit in order and limit checks do not race.
To exclude deadlocks, a transaction locks once: households before users, each in id order.
"""

from collections.abc import Collection, Iterable
from dataclasses import dataclass
from typing import Self
from uuid import UUID

from sqlalchemy import (
    Result,
    SelectBase,
    bindparam,
    select,
    union,
)

from tellspoon.database import session
from tellspoon.errors import ApiError, Reason
from tellspoon.households.models import Household, HouseholdMember
from tellspoon.users.models import User

# Statements that most requests run are built once, because building costs as much as running.
_SELECT_CALLER = (
    select(User, Household)
    .outerjoin(HouseholdMember, HouseholdMember.user_id == User.id)
    .outerjoin(Household, Household.id == HouseholdMember.household_id)
    .where(User.id == bindparam("user_id"))
    .execution_options(populate_existing=True)
)
SELECT_USER_AND_MEMBER_IDS = union(
    select(User.id).where(User.id.in_(bindparam("user_ids"))),
    select(HouseholdMember.user_id).where(
        HouseholdMember.household_id.in_(bindparam("household_ids"))
    ),
)
_LOCK_USERS = (
    select(User.id)
    .where(User.id.in_(SELECT_USER_AND_MEMBER_IDS))
    .order_by(User.id)
    .with_for_update(key_share=True)
)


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
