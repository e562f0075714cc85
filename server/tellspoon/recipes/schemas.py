from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import BeforeValidator, Field, StrictFloat, StrictInt

from tellspoon import limits
from tellspoon.mutations import Mutation
from tellspoon.recipes.models import RecipeSource
from tellspoon.schemas import (
    DeviceTime,
    IdentifiedSchema,
    LanguageTag,
    Schema,
    Text,
    UniqueIds,
    VerbatimText,
)

Title = Annotated[Text, Field(min_length=1, max_length=limits.TITLE_LENGTH)]
Tag = Annotated[Text, Field(min_length=1, max_length=limits.TAG_LENGTH)]
IngredientName = Annotated[Text, Field(min_length=1, max_length=limits.INGREDIENT_NAME_LENGTH)]
Unit = Annotated[Text, Field(max_length=limits.UNIT_LENGTH)]
Minutes = Annotated[StrictInt, Field(ge=0, le=limits.DURATION_MINUTES)]


class IngredientSchema(IdentifiedSchema):
    quantity: Annotated[StrictFloat, Field(ge=0, le=limits.QUANTITY)] | None
    unit: Unit | None
    name: IngredientName
    note: Annotated[Text, Field(max_length=limits.INGREDIENT_NOTE_LENGTH)] | None


class StepSchema(IdentifiedSchema):
    text: Annotated[Text, Field(min_length=1, max_length=limits.STEP_TEXT_LENGTH)]
    timer_seconds: Annotated[StrictInt, Field(ge=1, le=limits.TIMER_SECONDS)] | None


class RecipeDetails(Schema):
    title: Title
    servings: Annotated[StrictInt, Field(ge=1, le=limits.SERVINGS)] | None
    prep_min: Minutes | None
    cook_min: Minutes | None
    tags: Annotated[list[Tag], Field(max_length=limits.TAG_COUNT)]
    transcript: Annotated[VerbatimText, Field(max_length=limits.TRANSCRIPT_LENGTH)] | None
    language: LanguageTag


class RecipeContent(RecipeDetails):
    """The fields that an edit replaces."""

    ingredients: Annotated[
        list[IngredientSchema], Field(max_length=limits.INGREDIENT_COUNT), UniqueIds
    ]
    steps: Annotated[list[StepSchema], Field(max_length=limits.STEP_COUNT), UniqueIds]


class RecipeInput(RecipeContent):
    """The content, and four fields that only the creation of a recipe reads."""

    household_id: UUID | None
    source: RecipeSource
    copied_from_id: UUID | None
    created_at: DeviceTime


class RecipeVersion(RecipeContent):
    updated_at: datetime


class RecipeSchema(RecipeDetails, IdentifiedSchema):
    owner_id: UUID
    household_id: UUID | None
    source: RecipeSource
    copied_from_id: UUID | None
    photo_key: UUID | None
    last_mutation_id: UUID
    created_at: datetime
    updated_at: datetime
    # PostgreSQL builds these elements from the fields of the documented types, and they pass
    # through as dictionaries. A model for each would take most of the time of a pull.
    ingredients: Annotated[
        list[object], BeforeValidator(list, json_schema_input_type=list[IngredientSchema])
    ]
    steps: Annotated[list[object], BeforeValidator(list, json_schema_input_type=list[StepSchema])]


class RecipePage(Schema):
    recipes: list[RecipeSchema]
    next_cursor: UUID | None


class RecipeMutation(Mutation):
    base_mutation_id: UUID | None = Field(
        description="The last content mutation of the device's copy, or null for a new recipe."
    )
    updated_at: DeviceTime = Field(description="The device's time at the change.")
    sent_at: DeviceTime = Field(description="The device's time at this attempt.")


class SaveRecipeMutation(RecipeMutation):
    recipe: RecipeInput


class RecipePhotoMutation(Mutation):
    photo_key: UUID | None


class RecipeMutationResult(Schema):
    recipe: RecipeSchema | None = Field(
        description="Null if the recipe is deleted, unknown or outside the caller's scopes."
    )
    last_mutation_id: UUID | None = Field(
        description="The base for the next mutation. A deleted recipe also has one."
    )
    changed_elsewhere: bool
    superseded: RecipeVersion | None = Field(
        description="The version that lost the conflict, unless the loser was a deletion or Undo."
    )
