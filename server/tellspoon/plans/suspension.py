"""Removes the plan entries of a deleted recipe, and brings them back if it is restored.

A device cannot do this itself: it does not see other members' personal plans, and its user may
have no right to edit a plan.
"""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import delete, func, insert, or_, select

from tellspoon import limits
from tellspoon.database import session
from tellspoon.households.models import HouseholdMember
from tellspoon.plans.models import PlanEntry, SuspendedPlanEntry
from tellspoon.recipes.models import Recipe
from tellspoon.records import delete_records
from tellspoon.scopes import Scope, advance_revision
from tellspoon.tombstones import clear_tombstones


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
    """Restore each suspended entry whose day has room and whose plan can still hold `recipe`."""
    member_ids = select(HouseholdMember.user_id).filter_by(household_id=recipe.household_id)
    suspended_entries = session.scalars(
        select(SuspendedPlanEntry)
        .filter_by(recipe_id=recipe.id)
        .where(
            or_(
                SuspendedPlanEntry.scope_id == recipe.scope_id,
                SuspendedPlanEntry.scope_id.in_(member_ids),
            )
        )
    ).all()
    for entry in suspended_entries:
        if _count_day_entries(entry) < limits.PLAN_ENTRIES_PER_DAY:
            _restore_entry(entry)
    session.execute(delete(SuspendedPlanEntry).filter_by(recipe_id=recipe.id))


def discard_suspended_entries(scope: Scope, ids: Collection[UUID]) -> None:
    """Exclude from restoration the entries that a device removed before it saw the deletion."""
    session.execute(
        delete(SuspendedPlanEntry)
        .filter_by(scope_id=scope.id)
        .where(SuspendedPlanEntry.id.in_(ids))
    )


def _count_day_entries(entry: SuspendedPlanEntry) -> int:
    return session.execute(
        select(func.count()).where(
            PlanEntry.scope_id == entry.scope_id, PlanEntry.date == entry.date
        )
    ).scalar_one()


def _restore_entry(entry: SuspendedPlanEntry) -> None:
    """The entry keeps its id, so that a device's queued moves and removals still apply to it."""
    scope = Scope.from_ids(entry.owner_id, entry.household_id)
    clear_tombstones(PlanEntry, scope, [entry.id])
    session.execute(
        insert(PlanEntry).values(
            id=entry.id,
            owner_id=entry.owner_id,
            household_id=entry.household_id,
            revision=advance_revision(scope),
            date=entry.date,
            position=entry.position,
            recipe_id=entry.recipe_id,
        )
    )
