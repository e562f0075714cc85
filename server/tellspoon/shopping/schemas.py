from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import Field, StrictBool, StrictFloat

from tellspoon import limits
from tellspoon.mutations import Mutation
from tellspoon.recipes.schemas import IngredientSchema, Title
from tellspoon.schemas import DeviceTime, IdentifiedSchema, LanguageTag, Schema, UniqueIds

MAX_BATCH_LENGTH = 10_000
MAX_SCALED_QUANTITY = limits.QUANTITY * limits.SERVINGS


class ShoppingItemInput(IngredientSchema):
    quantity: Annotated[StrictFloat, Field(ge=0, le=MAX_SCALED_QUANTITY)] | None
    language: LanguageTag
    recipe_id: UUID | None
    recipe_title: Title | None
    week_start: date | None
    is_cleared: StrictBool
    is_edited: StrictBool
    created_at: DeviceTime


class ShoppingItemCheck(IdentifiedSchema):
    is_checked: StrictBool


class ShoppingItemSchema(ShoppingItemInput):
    household_id: UUID | None
    is_checked: bool


class ShoppingMutation(Mutation):
    """One atomic action on the household's list or, without `householdId`, the personal list."""

    household_id: UUID | None
    upserted: Annotated[list[ShoppingItemInput], Field(max_length=MAX_BATCH_LENGTH), UniqueIds]
    checked: Annotated[list[ShoppingItemCheck], Field(max_length=MAX_BATCH_LENGTH), UniqueIds]
    removed_ids: Annotated[list[UUID], Field(max_length=MAX_BATCH_LENGTH)]


class ShoppingMutationResult(Schema):
    items: list[ShoppingItemSchema] = Field(
        description="The items that exist now, among those that the mutation names."
    )
