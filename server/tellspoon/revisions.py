"""Allocates the revisions of scopes. The transaction must hold the lock of each scope."""

import itertools
from collections import Counter
from collections.abc import Collection, Iterator, Sequence
from typing import TypeVar
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    Integer,
    Uuid,
    bindparam,
    func,
    update,
)

from tellspoon.database import session
from tellspoon.households.models import Household
from tellspoon.notifications import notify_scopes
from tellspoon.scopes import Scope
from tellspoon.users.models import User

T = TypeVar("T")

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


def allocate_revisions(scopes: Sequence[Scope]) -> list[int]:
    """Return the next revision of each of `scopes`, which may repeat. Notifies their users."""
    user_counts = Counter(scope.id for scope in scopes if not scope.is_household)
    household_counts = Counter(scope.id for scope in scopes if scope.is_household)
    notify_scopes(user_ids=list(user_counts), household_ids=list(household_counts))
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
