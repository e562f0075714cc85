"""Tombstones, which represent removals in the change feed."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, select
from sqlalchemy.dialects.postgresql import insert

from tellspoon.database import session
from tellspoon.revisions import allocate_revisions
from tellspoon.scopes import RecordKey, Scope
from tellspoon.sync.models import SyncedRecord, Tombstone


def write_tombstones(model: type[SyncedRecord], keys: Sequence[RecordKey]) -> None:
    revisions = allocate_revisions([key.scope for key in keys])
    statement = insert(Tombstone).execution_options(render_nulls=True)
    session.execute(
        statement.on_conflict_do_update(
            constraint="pk_tombstones", set_={"revision": statement.excluded.revision}
        ),
        [
            {
                "id": key.id,
                "record_type": model.record_type,
                "user_id": None if key.scope.is_household else key.scope.id,
                "household_id": key.scope.id if key.scope.is_household else None,
                "revision": revision,
            }
            for key, revision in zip(keys, revisions, strict=True)
        ],
    )


def find_removed_ids(model: type[SyncedRecord], scope: Scope, ids: Collection[UUID]) -> set[UUID]:
    """Return those of `ids` that have a tombstone in `scope`."""
    return set(session.scalars(select(Tombstone.id).where(_match_tombstones(model, scope, ids))))


def clear_tombstones(model: type[SyncedRecord], scope: Scope, ids: Collection[UUID]) -> None:
    """Call this for restored records, so that the feed never has a record and its tombstone."""
    session.execute(delete(Tombstone).where(_match_tombstones(model, scope, ids)))


def _match_tombstones(
    model: type[SyncedRecord], scope: Scope, ids: Collection[UUID]
) -> ColumnElement[bool]:
    return and_(
        Tombstone.scope_id == scope.id,
        Tombstone.record_type == model.record_type,
        Tombstone.id.in_(ids),
    )
