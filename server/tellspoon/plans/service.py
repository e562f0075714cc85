from collections.abc import Collection
from datetime import date
from uuid import UUID

from sqlalchemy import func, insert, select

from tellspoon import access, limits
from tellspoon.database import session
from tellspoon.errors import ApiError, Reason
from tellspoon.mutations import claim_mutation
from tellspoon.plans.models import PlanEntry
from tellspoon.plans.schemas import AddedPlanEntry, PlanMutation, PlanMutationResult
from tellspoon.plans.suspension import discard_suspended_entries
from tellspoon.recipes.models import Recipe
from tellspoon.records import (
    build_new_rows,
    delete_records,
    find_live_ids,
    load_readable_records,
    match_records,
    update_records,
)
from tellspoon.scopes import Caller, Scope, lock_caller
from tellspoon.tombstones import find_removed_ids


def apply_plan_mutation(user_id: UUID, mutation: PlanMutation) -> PlanMutationResult:
    """Add, move and remove entries, then check the per-day limit on the final state."""
    caller = lock_caller(user_id)
    scope = Scope.from_ids(user_id, mutation.household_id)
    if claim_mutation(user_id, mutation):
        access.require_plan_rights(caller, scope)
        _add_entries(caller, scope, mutation.added)
        update_records(PlanEntry, scope, mutation.moved)
        delete_records(PlanEntry, match_records(PlanEntry, scope, mutation.removed_ids))
        discard_suspended_entries(scope, mutation.removed_ids)
        _require_day_limit(scope, {entry.date for entry in (*mutation.added, *mutation.moved)})
    ids = [entry.id for entry in (*mutation.added, *mutation.moved)] + mutation.removed_ids
    return PlanMutationResult(entries=load_readable_records(caller, PlanEntry, scope, ids))


def remove_household_recipes_from_plan(user_id: UUID, household_id: UUID) -> None:
    """Remove from a personal plan the recipes of a household that the user is leaving."""
    delete_records(
        PlanEntry,
        PlanEntry.scope_id == user_id,
        PlanEntry.recipe_id == Recipe.id,
        Recipe.household_id == household_id,
    )


def _add_entries(caller: Caller, scope: Scope, entries: list[AddedPlanEntry]) -> None:
    """Insert the `entries` whose id was never used and whose recipe is not deleted."""
    if not entries:
        return
    ids = [entry.id for entry in entries]
    used_ids = find_live_ids(PlanEntry, scope, ids) | find_removed_ids(PlanEntry, scope, ids)
    new_entries = [entry for entry in entries if entry.id not in used_ids]
    live_recipe_ids = _filter_live_recipes(
        caller, scope, {entry.recipe_id for entry in new_entries}
    )
    if live_entries := [entry for entry in new_entries if entry.recipe_id in live_recipe_ids]:
        session.execute(insert(PlanEntry), build_new_rows(caller, scope, live_entries))


def _filter_live_recipes(caller: Caller, scope: Scope, recipe_ids: set[UUID]) -> set[UUID]:
    """Return the `recipe_ids` that are not deleted. Rejects any that the plan cannot hold."""
    recipes = session.execute(
        select(Recipe.id, Recipe.deleted_at).where(
            Recipe.id.in_(recipe_ids), access.is_recipe_plannable(caller, scope)
        )
    ).all()
    if unreadable_ids := recipe_ids - {recipe.id for recipe in recipes}:
        raise ApiError(
            403,
            Reason.NOT_SHARED,
            f"Recipe {min(unreadable_ids)} is not readable by the plan's whole scope.",
        )
    return {recipe.id for recipe in recipes if recipe.deleted_at is None}


def _require_day_limit(scope: Scope, dates: Collection[date]) -> None:
    exceeded_date = session.scalar(
        select(PlanEntry.date)
        .where(PlanEntry.scope_id == scope.id, PlanEntry.date.in_(dates))
        .group_by(PlanEntry.date)
        .having(func.count() > limits.PLAN_ENTRIES_PER_DAY)
    )
    if exceeded_date is not None:
        raise ApiError(
            409,
            Reason.DAY_FULL,
            f"Date {exceeded_date} would have more than {limits.PLAN_ENTRIES_PER_DAY} entries.",
        )
