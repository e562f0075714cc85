from uuid import UUID

from pydantic import Field

from tellspoon.households.schemas import HouseholdSummary
from tellspoon.plans.schemas import PlanEntrySchema
from tellspoon.recipes.schemas import RecipeSchema
from tellspoon.schemas import IdentifiedSchema, Schema
from tellspoon.shopping.schemas import ShoppingItemSchema
from tellspoon.sync.models import RecordType
from tellspoon.users.schemas import UserResponse


class ChangeQuery(Schema):
    scope_id: UUID = Field(description="The id of the caller or of their household.")
    cursor: int = Field(default=0, ge=0, description="The `cursor` of the previous page.")


class TombstoneSchema(IdentifiedSchema):
    record_type: RecordType


class ScopeSchema(IdentifiedSchema):
    revision: int = Field(description="A device whose cursor has this value is up to date.")


class ChangePage(Schema):
    recipes: list[RecipeSchema]
    plan_entries: list[PlanEntrySchema]
    shopping_items: list[ShoppingItemSchema]
    tombstones: list[TombstoneSchema]
    cursor: int
    has_more: bool
    scopes: list[ScopeSchema]
    user: UserResponse
    household: HouseholdSummary | None
