"""Removes the plan entries of a deleted recipe, and restores them with the recipe.

A device cannot do this itself: it does not see other members' personal plans, and its user may
have no right to edit a plan.
"""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import delete, func, insert, or_, select

from tellspoon import limits
from tellspoon.database import session
from tellspoon.households.models import HouseholdMember
from tellspoon.plans.models import PlanEntry, SuspendedPlanEntry
from tellspoon.recipes.models import Recipe
from tellspoon.records import delete_records
from tellspoon.revisions import allocate_revisions
from tellspoon.scopes import Scope
from tellspoon.sync.models import Tombstone

_LIVE_DAY_ENTRY_COUNT = (
    select(func.count())
    .where(
        PlanEntry.scope_id == SuspendedPlanEntry.scope_id, PlanEntry.date == SuspendedPlanEntry.date
    )
    .scalar_subquery()
)
_RANK_IN_DAY = func.row_number().over(
    partition_by=[SuspendedPlanEntry.scope_id, SuspendedPlanEntry.date],
    order_by=SuspendedPlanEntry.position,
)


def suspend_entries(recipe_id: UUID) -> None:
    """Remove the entries of `recipe_id` from every plan, and keep them for `restore_entries`."""
    column_names = SuspendedPlanEntry.__table__.columns.keys()
    columns = [PlanEntry.__table__.columns[name] for name in column_names]
    session.execute(
        insert(SuspendedPlanEntry).from_select(
            column_names, select(*columns).where(PlanEntry.recipe_id == recipe_id)
        )
    )
    delete_records(PlanEntry, PlanEntry.recipe_id == recipe_id)


def restore_entries(recipe: Recipe) -> None:
    """Restore each suspended entry that is within the day limit, if its plan can read `recipe`."""
    member_ids = select(HouseholdMember.user_id).filter_by(household_id=recipe.household_id)
    rows = session.execute(
        select(SuspendedPlanEntry, _LIVE_DAY_ENTRY_COUNT + _RANK_IN_DAY).where(
            SuspendedPlanEntry.recipe_id == recipe.id,
            or_(
                SuspendedPlanEntry.scope_id == recipe.scope_id,
                SuspendedPlanEntry.scope_id.in_(member_ids),
            ),
        )
    )
    if entries := [entry for entry, count in rows if count <= limits.PLAN_ENTRIES_PER_DAY]:
        _insert_entries(entries)
        _clear_entry_tombstones(recipe.id)
    session.execute(delete(SuspendedPlanEntry).filter_by(recipe_id=recipe.id))


def discard_suspended_entries(scope: Scope, ids: Collection[UUID]) -> None:
    """Exclude from restoration the entries that a device removed before it saw the deletion."""
    session.execute(
        delete(SuspendedPlanEntry)
        .filter_by(scope_id=scope.id)
        .where(SuspendedPlanEntry.id.in_(ids))
    )


def _insert_entries(entries: Sequence[SuspendedPlanEntry]) -> None:
    """An entry keeps its id, so that a device's queued moves and removals still apply to it."""
    scopes = [Scope.from_ids(entry.owner_id, entry.household_id) for entry in entries]
    session.execute(
        insert(PlanEntry).execution_options(render_nulls=True),
        [
            {
                "id": entry.id,
                "owner_id": entry.owner_id,
                "household_id": entry.household_id,
                "revision": revision,
                "date": entry.date,
                "position": entry.position,
                "recipe_id": entry.recipe_id,
            }
            for entry, revision in zip(entries, allocate_revisions(scopes), strict=True)
        ],
    )


def _clear_entry_tombstones(recipe_id: UUID) -> None:
    session.execute(
        delete(Tombstone).where(
            PlanEntry.recipe_id == recipe_id,
            Tombstone.record_type == PlanEntry.record_type,
            Tombstone.scope_id == PlanEntry.scope_id,
            Tombstone.id == PlanEntry.id,
        )
    )
