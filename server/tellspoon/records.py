"""Bulk operations on synced records. Every write goes into the change feed."""

from collections.abc import Collection, Sequence
from typing import TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select, update

from tellspoon import access
from tellspoon.database import session
from tellspoon.revisions import assign_revisions
from tellspoon.schemas import IdentifiedSchema
from tellspoon.scopes import Caller, Scope, get_record_keys
from tellspoon.sync.models import SyncedRecord
from tellspoon.tombstones import write_tombstones

RecordT = TypeVar("RecordT", bound=SyncedRecord)


def match_records(
    model: type[SyncedRecord], scope: Scope, ids: Collection[UUID]
) -> ColumnElement[bool]:
    return (model.scope_id == scope.id) & model.id.in_(ids)


def find_live_ids(model: type[SyncedRecord], scope: Scope, ids: Collection[UUID]) -> set[UUID]:
    """Return those of `ids` that have a row in `scope`."""
    return set(session.scalars(select(model.id).where(match_records(model, scope, ids))))


def load_readable_records(
    caller: Caller, model: type[RecordT], scope: Scope, ids: Collection[UUID]
) -> Sequence[RecordT]:
    """Return the rows of `ids` in `scope`, or none if `caller` has no access to it."""
    if not access.can_access_scope(caller, scope.id):
        return []
    return session.scalars(
        select(model).where(match_records(model, scope, ids)).order_by(model.revision)
    ).all()


def build_new_rows(
    caller: Caller, scope: Scope, records: Collection[IdentifiedSchema]
) -> list[dict[str, object]]:
    """Add the owner, the household and a new revision to the fields of each of `records`."""
    household_id = scope.id if scope.is_household else None
    return [
        dict(record, owner_id=caller.user.id, household_id=household_id, revision=revision)
        for record, revision in assign_revisions(scope, records)
    ]


def update_records(
    model: type[SyncedRecord], scope: Scope, changes: Collection[IdentifiedSchema]
) -> None:
    """Write the fields of each of `changes` to the row with its id. Skips removed records."""
    live_ids = find_live_ids(model, scope, [change.id for change in changes])
    if live_changes := [change for change in changes if change.id in live_ids]:
        session.execute(
            update(model),
            [
                dict(change, scope_id=scope.id, revision=revision)
                for change, revision in assign_revisions(scope, live_changes)
            ],
        )


def delete_records(model: type[SyncedRecord], *conditions: ColumnElement[bool]) -> None:
    """Replace the rows of `model` that match `conditions` with tombstones."""
    deleted_rows = session.execute(
        delete(model)
        .where(*conditions)
        .returning(model.id, model.owner_id, model.household_id)
        .execution_options(synchronize_session=False)
    )
    if keys := get_record_keys(deleted_rows):
        write_tombstones(model, keys)
