"""Applies recipe mutations. Each is idempotent and returns the recipe's current state."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select

from tellspoon import access
from tellspoon.clock import get_current_time
from tellspoon.database import session
from tellspoon.mutations import Mutation, claim_mutation
from tellspoon.photos.service import copy_photo, require_own_photo
from tellspoon.plans.suspension import restore_entries, suspend_entries
from tellspoon.recipes import conflicts
from tellspoon.recipes.models import Ingredient, Recipe, RecipeConflict, RecipeSource, Step
from tellspoon.recipes.queries import RecipeNotFoundError, load_recipe
from tellspoon.recipes.rows import delete_rows, insert_rows
from tellspoon.recipes.schemas import (
    RecipeInput,
    RecipeMutation,
    RecipeMutationResult,
    RecipePhotoMutation,
    SaveRecipeMutation,
)
from tellspoon.revisions import advance_revision
from tellspoon.scopes import Caller, RecordKey, Scope, lock_caller
from tellspoon.tombstones import clear_tombstones, find_removed_ids, write_tombstones

_SELECT_OUTCOME = (
    select(Recipe.scope_id, Recipe.last_mutation_id, Recipe.deleted_at, RecipeConflict)
    .outerjoin(
        RecipeConflict,
        (RecipeConflict.recipe_id == Recipe.id)
        & (RecipeConflict.user_id == bindparam("user_id"))
        & (RecipeConflict.mutation_id == bindparam("mutation_id")),
    )
    .where(Recipe.id == bindparam("recipe_id"))
)


def save_recipe(
    user_id: UUID, recipe_id: UUID, mutation: SaveRecipeMutation
) -> RecipeMutationResult:
    """Create, update or restore a recipe."""
    updated_at = conflicts.correct_updated_at(mutation)
    caller = lock_caller(user_id)
    if claim_mutation(user_id, mutation):
        recipe = _find_editable_recipe(caller, recipe_id)
        if recipe is None:
            _write_version(_create_recipe(caller, recipe_id, mutation.recipe), mutation, updated_at)
        elif conflicts.resolve_conflict(caller, recipe, mutation, updated_at):
            if recipe.deleted_at is not None:
                access.charge_restoration_quota(caller.user, _get_scope(recipe))
                _mark_restored(recipe)
            delete_rows([recipe_id])
            _write_version(recipe, mutation, updated_at)
    return _load_result(caller, recipe_id, mutation)


def delete_recipe(user_id: UUID, recipe_id: UUID, mutation: RecipeMutation) -> RecipeMutationResult:
    """Delete a recipe and its plan entries. The content stays for Undo until it is purged."""
    updated_at = conflicts.correct_updated_at(mutation)
    caller = lock_caller(user_id)
    if claim_mutation(user_id, mutation):
        recipe = _find_editable_recipe(caller, recipe_id)
        if (
            recipe is not None
            and recipe.deleted_at is None
            and conflicts.resolve_conflict(caller, recipe, mutation, updated_at)
        ):
            recipe.deleted_at = get_current_time()
            _set_last_mutation(recipe, mutation, updated_at)
            write_tombstones(Recipe, [RecordKey(_get_scope(recipe), recipe_id)])
            suspend_entries(recipe_id)
    return _load_result(caller, recipe_id, mutation)


def undo_recipe_deletion(
    user_id: UUID, recipe_id: UUID, mutation: RecipeMutation
) -> RecipeMutationResult:
    """Restore the stored content of a deleted recipe."""
    updated_at = conflicts.correct_updated_at(mutation)
    caller = lock_caller(user_id)
    if claim_mutation(user_id, mutation):
        recipe = _load_unpurged_recipe(caller, recipe_id)
        if recipe.deleted_at is not None:
            access.charge_undo_quota(caller.user, _get_scope(recipe), recipe.deleted_at)
        # With another base the device has not seen this content, so its next edit must conflict.
        if mutation.base_mutation_id == recipe.last_mutation_id:
            _set_last_mutation(recipe, mutation, updated_at)
        elif recipe.deleted_at is None:
            conflicts.record_conflict(caller, recipe, mutation, superseded=None)
        _mark_restored(recipe)
        recipe.revision = advance_revision(_get_scope(recipe))
    return _load_result(caller, recipe_id, mutation)


def set_recipe_photo(
    user_id: UUID, recipe_id: UUID, mutation: RecipePhotoMutation
) -> RecipeMutationResult:
    """Attach or remove a photo. This is not a content mutation, so it conflicts with no edit."""
    caller = lock_caller(user_id)
    if claim_mutation(user_id, mutation):
        recipe = _load_unpurged_recipe(caller, recipe_id)
        if mutation.photo_key != recipe.photo_key:
            if mutation.photo_key is not None:
                require_own_photo(user_id, mutation.photo_key)
            recipe.revision = advance_revision(_get_scope(recipe))
            recipe.photo_key = mutation.photo_key
    return _load_result(caller, recipe_id, mutation)


def _get_scope(recipe: Recipe) -> Scope:
    return Scope.from_ids(recipe.owner_id, recipe.household_id)


def _find_editable_recipe(caller: Caller, recipe_id: UUID) -> Recipe | None:
    # The row lock excludes the purge task, which takes no scope lock.
    recipe = session.get(Recipe, recipe_id, with_for_update=True)
    if recipe is not None:
        access.require_scope_access(caller, recipe.scope_id)
    return recipe


def _load_unpurged_recipe(caller: Caller, recipe_id: UUID) -> Recipe:
    recipe = _find_editable_recipe(caller, recipe_id)
    if recipe is None or recipe.is_purged:
        raise RecipeNotFoundError(recipe_id)
    return recipe


def _create_recipe(caller: Caller, recipe_id: UUID, fields: RecipeInput) -> Recipe:
    """Charge the quota for a new recipe, and return it without content."""
    user = caller.user
    scope = Scope.from_ids(user.id, fields.household_id)
    access.require_scope_access(caller, scope.id)
    # A tombstone without a row means that the recipe was deleted with its owner's account.
    if scope.is_household and find_removed_ids(Recipe, scope, [recipe_id]):
        raise RecipeNotFoundError(recipe_id)
    access.charge_creation_quota(user, scope, fields.source)
    original_id = fields.copied_from_id if fields.source == RecipeSource.COPIED else None
    return Recipe(
        id=recipe_id,
        owner_id=user.id,
        household_id=fields.household_id,
        source=fields.source,
        copied_from_id=original_id,
        photo_key=_copy_readable_photo(user.id, original_id) if original_id else None,
        created_at=min(fields.created_at, get_current_time()),
    )


def _copy_readable_photo(user_id: UUID, original_id: UUID) -> UUID | None:
    photo_key = session.scalar(
        select(Recipe.photo_key).where(Recipe.id == original_id, access.is_recipe_readable(user_id))
    )
    return copy_photo(photo_key, user_id) if photo_key else None


def _mark_restored(recipe: Recipe) -> None:
    clear_tombstones(Recipe, _get_scope(recipe), [recipe.id])
    restore_entries(recipe)
    recipe.deleted_at = None
    recipe.is_purged = False


def _set_last_mutation(recipe: Recipe, mutation: RecipeMutation, updated_at: datetime) -> None:
    recipe.last_mutation_id = mutation.mutation_id
    recipe.updated_at = updated_at


def _write_version(recipe: Recipe, mutation: SaveRecipeMutation, updated_at: datetime) -> None:
    content = mutation.recipe
    recipe.revision = advance_revision(_get_scope(recipe))
    recipe.title = content.title
    recipe.servings = content.servings
    recipe.prep_min = content.prep_min
    recipe.cook_min = content.cook_min
    recipe.tags = content.tags
    recipe.transcript = content.transcript
    recipe.language = content.language
    _set_last_mutation(recipe, mutation, updated_at)
    session.add(recipe)
    insert_rows(Ingredient, recipe.id, content.ingredients)
    insert_rows(Step, recipe.id, content.steps)


def _load_result(caller: Caller, recipe_id: UUID, mutation: Mutation) -> RecipeMutationResult:
    """Report the outcome of `mutation`. It is empty if `caller` has no access to the recipe now."""
    parameters = {
        "recipe_id": recipe_id,
        "user_id": caller.user.id,
        "mutation_id": mutation.mutation_id,
    }
    row = session.execute(_SELECT_OUTCOME, parameters).one_or_none()
    if row is None or not access.can_access_scope(caller, row.scope_id):
        return RecipeMutationResult(
            recipe=None, last_mutation_id=None, changed_elsewhere=False, superseded=None
        )
    _, last_mutation_id, deleted_at, conflict = row
    return RecipeMutationResult(
        recipe=None if deleted_at else load_recipe(caller.user.id, recipe_id),
        last_mutation_id=last_mutation_id,
        changed_elsewhere=conflict is not None,
        superseded=conflict.superseded if conflict else None,
    )
