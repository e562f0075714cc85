"""Tombstones, which carry removals through the change feed."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, select
from sqlalchemy.dialects.postgresql import insert

from tellspoon.database import session
from tellspoon.scopes import Scope, assign_revisions
from tellspoon.sync.models import SyncedRecord, Tombstone


def write_tombstones(model: type[SyncedRecord], scope: Scope, ids: Collection[UUID]) -> None:
    statement = insert(Tombstone)
    scope_column = "household_id" if scope.is_household else "user_id"
    session.execute(
        statement.on_conflict_do_update(
            constraint="pk_tombstones", set_={"revision": statement.excluded.revision}
        ),
        [
            {
                "id": record_id,
                "record_type": model.record_type,
                scope_column: scope.id,
                "revision": revision,
            }
            for record_id, revision in assign_revisions(scope, ids)
        ],
    )


def find_removed_ids(model: type[SyncedRecord], scope: Scope, ids: Collection[UUID]) -> set[UUID]:
    """Return those of `ids` that have a tombstone in `scope`."""
    return set(session.scalars(select(Tombstone.id).where(_match_tombstones(model, scope, ids))))


def clear_tombstones(model: type[SyncedRecord], scope: Scope, ids: Collection[UUID]) -> None:
    """Call this for revived records, so that the feed never has a record and its tombstone."""
    session.execute(delete(Tombstone).where(_match_tombstones(model, scope, ids)))


def _match_tombstones(
    model: type[SyncedRecord], scope: Scope, ids: Collection[UUID]
) -> ColumnElement[bool]:
    return and_(
        Tombstone.scope_id == scope.id,
        Tombstone.record_type == model.record_type,
        Tombstone.id.in_(ids),
    )
