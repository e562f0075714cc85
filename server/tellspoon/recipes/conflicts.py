"""Resolves concurrent changes of a recipe, and keeps the losing version."""

from datetime import datetime, timedelta

from pydantic import JsonValue

from tellspoon.clock import get_current_time
from tellspoon.database import session
from tellspoon.recipes.models import Recipe, RecipeConflict, RecipeSource
from tellspoon.recipes.queries import load_recipe
from tellspoon.recipes.schemas import RecipeMutation, RecipeVersion, SaveRecipeMutation
from tellspoon.scopes import Caller


def correct_updated_at(mutation: RecipeMutation) -> datetime:
    """Convert `updated_at` to server time. Only its distance from `sent_at` is trusted."""
    age = max(mutation.sent_at - mutation.updated_at, timedelta(0))
    return get_current_time() - age


def resolve_conflict(
    caller: Caller, stored: Recipe, mutation: RecipeMutation, updated_at: datetime
) -> bool:
    """Return whether a save or deletion replaces `stored`, and record any conflict between them."""
    if mutation.base_mutation_id == stored.last_mutation_id:
        return True
    if _is_repeated_household_copy(stored, mutation):
        return False

    is_later = updated_at > stored.updated_at
    is_recreation = mutation.base_mutation_id is None and stored.deleted_at is not None
    if is_recreation and is_later:
        return True

    stored_version = (
        None if stored.deleted_at else RecipeVersion(**dict(load_recipe(caller.user.id, stored.id)))
    )
    incoming_version = (
        RecipeVersion(**dict(mutation.recipe), updated_at=updated_at)
        if isinstance(mutation, SaveRecipeMutation)
        else None
    )
    if _get_visible_content(stored_version) != _get_visible_content(incoming_version):
        record_conflict(caller, stored, mutation, stored_version if is_later else incoming_version)
    return is_later


def record_conflict(
    caller: Caller, recipe: Recipe, mutation: RecipeMutation, superseded: RecipeVersion | None
) -> None:
    session.add(
        RecipeConflict(
            recipe_id=recipe.id,
            user_id=caller.user.id,
            mutation_id=mutation.mutation_id,
            superseded=superseded.model_dump(mode="json") if superseded else None,
        )
    )


def _is_repeated_household_copy(stored: Recipe, mutation: RecipeMutation) -> bool:
    """Devices derive the id of a household copy, so several of them can create the same one."""
    is_creation = isinstance(mutation, SaveRecipeMutation) and mutation.base_mutation_id is None
    is_household_copy = stored.source == RecipeSource.COPIED and stored.household_id is not None
    return is_creation and is_household_copy and stored.deleted_at is None


def _get_visible_content(version: RecipeVersion | None) -> dict[str, JsonValue] | None:
    if version is None:
        return None
    row_ids = {"__all__": {"id"}}
    return version.model_dump(
        exclude={"updated_at": True, "ingredients": row_ids, "steps": row_ids}
    )
