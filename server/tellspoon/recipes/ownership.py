"""Moves or removes synced records when their household or their owner is deleted."""

from uuid import UUID

from sqlalchemy import ColumnElement, Update, select, union, update

from tellspoon.database import session
from tellspoon.households.models import HouseholdMember
from tellspoon.photos.models import Photo
from tellspoon.plans.models import PlanEntry
from tellspoon.recipes.models import Recipe
from tellspoon.records import delete_records
from tellspoon.revisions import allocate_revisions
from tellspoon.scopes import Caller, get_record_keys, load_caller, lock_scopes
from tellspoon.shopping.models import ShoppingItem

_SYNCED_MODELS = (PlanEntry, ShoppingItem, Recipe)


def lock_user_records(user_id: UUID) -> Caller:
    """Lock every scope that the deletion of a user, or of their household, can affect.

    Besides the scopes of `lock_caller`, these are the user's former households, the former members
    who left recipes in the current one, and the owners of recipes with a photo by the user.
    Call this before any write: it may roll back.
    """
    while True:
        household_ids, user_ids = _find_affected_scope_ids(user_id)
        lock_scopes(household_ids=household_ids, user_ids=user_ids)
        if _find_affected_scope_ids(user_id) == (household_ids, user_ids):
            return load_caller(user_id)
        # The scopes changed during the wait. Locking the new ones now would break the lock order.
        session.rollback()


def return_household_recipes(household_id: UUID) -> None:
    """Move a household's recipes to their owners' cookbooks, regardless of the quota."""
    delete_records(
        PlanEntry,
        PlanEntry.household_id.is_(None),
        PlanEntry.recipe_id == Recipe.id,
        PlanEntry.owner_id != Recipe.owner_id,
        Recipe.household_id == household_id,
    )
    _update_recipes(update(Recipe).filter_by(household_id=household_id).values(household_id=None))


def purge_user_records(user_id: UUID) -> None:
    """Remove a user's records and photos from other scopes. Their own are deleted by cascade."""
    delete_records(
        PlanEntry,
        PlanEntry.scope_id != user_id,
        PlanEntry.recipe_id == Recipe.id,
        Recipe.owner_id == user_id,
    )
    for model in _SYNCED_MODELS:
        delete_records(model, model.owner_id == user_id, model.scope_id != user_id)
    _update_recipes(
        update(Recipe)
        .where(_has_photo_of(user_id), Recipe.owner_id != user_id)
        .values(photo_key=None)
    )


def _find_affected_scope_ids(user_id: UUID) -> tuple[set[UUID], set[UUID]]:
    """Return the household ids and the user ids that `lock_user_records` locks."""
    current_household_id = select(HouseholdMember.household_id).filter_by(user_id=user_id)
    household_ids = session.scalars(
        union(
            current_household_id,
            select(Recipe.household_id).where(_has_photo_of(user_id)),
            *(select(model.household_id).filter_by(owner_id=user_id) for model in _SYNCED_MODELS),
        )
    )
    recipe_owner_ids = session.scalars(
        union(
            select(Recipe.owner_id).where(Recipe.household_id.in_(current_household_id)),
            select(Recipe.owner_id).where(_has_photo_of(user_id)),
        )
    )
    return set(filter(None, household_ids)), {user_id, *recipe_owner_ids}


def _has_photo_of(user_id: UUID) -> ColumnElement[bool]:
    return Recipe.photo_key.in_(select(Photo.key).filter_by(owner_id=user_id))


def _update_recipes(statement: Update) -> None:
    """Execute `statement`, and give each updated recipe a new revision in its resulting scope."""
    rows = session.execute(statement.returning(Recipe.id, Recipe.owner_id, Recipe.household_id))
    if keys := get_record_keys(rows):
        revisions = allocate_revisions([key.scope for key in keys])
        session.execute(
            update(Recipe),
            [
                {"id": key.id, "revision": revision}
                for key, revision in zip(keys, revisions, strict=True)
            ],
        )
