"""Reads recipes. Every recipe in a response comes from `_SELECT_RECIPES`."""

from uuid import UUID

from sqlalchemy import ColumnElement, Executable, Uuid, bindparam, case, exists, select, tuple_
from sqlalchemy.orm import aliased

from tellspoon import access
from tellspoon.database import session
from tellspoon.errors import ApiError, Reason
from tellspoon.recipes.models import Ingredient, Recipe, Step
from tellspoon.recipes.rows import select_rows_as_json
from tellspoon.recipes.schemas import IngredientSchema, RecipePage, RecipeSchema, StepSchema

FRIEND_PAGE_SIZE = 50


class RecipeNotFoundError(ApiError):
    def __init__(self, recipe_id: UUID) -> None:
        super().__init__(404, Reason.NOT_FOUND, f"Recipe {recipe_id} does not exist.")


_READER_ID = bindparam("reader_id", type_=Uuid[UUID]())
_DERIVED_COLUMNS = {
    "transcript": case((access.is_transcript_readable(_READER_ID), Recipe.transcript)),
    "ingredients": select_rows_as_json(Ingredient, IngredientSchema),
    "steps": select_rows_as_json(Step, StepSchema),
}
_SELECT_RECIPES = select(
    *(getattr(Recipe, name) for name in RecipeSchema.model_fields if name not in _DERIVED_COLUMNS),
    *(column.label(name) for name, column in _DERIVED_COLUMNS.items()),
).where(access.is_recipe_readable(_READER_ID))
_SELECT_RECIPE = _SELECT_RECIPES.where(Recipe.id == bindparam("recipe_id"))


def load_recipes(reader_id: UUID, *conditions: ColumnElement[bool]) -> list[RecipeSchema]:
    """Return the recipes that match `conditions` and that `reader_id` may read."""
    return _execute_query(_SELECT_RECIPES.where(*conditions), reader_id=reader_id)


def load_recipe(reader_id: UUID, recipe_id: UUID) -> RecipeSchema:
    if recipes := _execute_query(_SELECT_RECIPE, reader_id=reader_id, recipe_id=recipe_id):
        return recipes[0]
    if session.scalar(select(exists().where(Recipe.id == recipe_id, Recipe.deleted_at.is_(None)))):
        raise ApiError(403, Reason.NOT_SHARED, f"Recipe {recipe_id} is not shared with the caller.")
    raise RecipeNotFoundError(recipe_id)


def load_friend_recipes(owner_id: UUID, reader_id: UUID, cursor: UUID | None) -> RecipePage:
    """Return a page of a shared cookbook, newest first, after the recipe with the id `cursor`."""
    access.require_shared_cookbook(owner_id=owner_id, reader_id=reader_id)
    query = (
        _SELECT_RECIPES.where(Recipe.scope_id == owner_id)
        .order_by(Recipe.created_at.desc(), Recipe.id.desc())
        .limit(FRIEND_PAGE_SIZE + 1)
    )
    if cursor is not None:
        previous = aliased(Recipe)
        cursor_key = select(previous.created_at, previous.id).where(
            previous.id == cursor, previous.scope_id == owner_id
        )
        query = query.where(tuple_(Recipe.created_at, Recipe.id) < cursor_key.scalar_subquery())
    recipes = _execute_query(query, reader_id=reader_id)
    page = recipes[:FRIEND_PAGE_SIZE]
    return RecipePage(recipes=page, next_cursor=page[-1].id if len(recipes) > len(page) else None)


def _execute_query(query: Executable, **parameters: UUID) -> list[RecipeSchema]:
    rows = session.execute(query, parameters).mappings()
    return [RecipeSchema.model_validate(dict(row)) for row in rows]
