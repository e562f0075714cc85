"""The change feed.

A page is a range of revisions that ends at or before the scope's revision as first read. Revisions
commit in order, so the range is complete without a lock. A record that changes meanwhile leaves
the range, and a later pull returns it.
"""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from typing import TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, select, union_all

from tellspoon import access
from tellspoon.database import session
from tellspoon.plans.models import PlanEntry
from tellspoon.recipes.models import Recipe
from tellspoon.recipes.queries import load_recipes
from tellspoon.scopes import load_caller
from tellspoon.shopping.models import ShoppingItem
from tellspoon.sync.models import SyncedRecord, Tombstone
from tellspoon.sync.schemas import ChangePage
from tellspoon.users.schemas import UserResponse

PAGE_SIZE = 200

RowT = TypeVar("RowT", PlanEntry, ShoppingItem, Tombstone)


@dataclass(frozen=True)
class _RevisionRange:
    scope_id: UUID
    first: int
    last: int

    @property
    def size(self) -> int:
        return self.last - self.first + 1

    def match_rows(self, model: type[SyncedRecord | Tombstone]) -> ColumnElement[bool]:
        return (model.scope_id == self.scope_id) & model.revision.between(self.first, self.last)


def load_changes(user_id: UUID, scope_id: UUID, cursor: int) -> ChangePage:
    caller = load_caller(user_id)
    access.require_scope_access(caller, scope_id)
    scopes = [scope for scope in (caller.user, caller.household) if scope is not None]
    revision = next(scope.revision for scope in scopes if scope.id == scope_id)
    if cursor > revision:
        # The database was restored from a backup, so the device pulls every record again.
        cursor = 0
    page = _limit_to_page(_RevisionRange(scope_id, cursor + 1, revision))
    return ChangePage(
        recipes=load_recipes(user_id, page.match_rows(Recipe)) if page.size else [],
        plan_entries=_load_rows(PlanEntry, page),
        shopping_items=_load_rows(ShoppingItem, page),
        tombstones=_load_rows(Tombstone, page),
        cursor=page.last,
        has_more=page.last < revision,
        scopes=scopes,
        user=UserResponse.from_user(caller.user),
        household=caller.household,
    )


def _limit_to_page(revisions: _RevisionRange) -> _RevisionRange:
    """Shorten `revisions` so that it holds at most `PAGE_SIZE` rows."""
    if revisions.size <= PAGE_SIZE:
        return revisions
    first_revisions = union_all(
        *(
            select(model.revision)
            .where(revisions.match_rows(model))
            .order_by(model.revision)
            .limit(PAGE_SIZE)
            for model in (Recipe, PlanEntry, ShoppingItem, Tombstone)
        )
    )
    last = session.scalar(first_revisions.order_by("revision").offset(PAGE_SIZE - 1).limit(1))
    return revisions if last is None else replace(revisions, last=last)


def _load_rows(model: type[RowT], page: _RevisionRange) -> Sequence[RowT]:
    return session.scalars(select(model).where(page.match_rows(model))).all() if page.size else []
