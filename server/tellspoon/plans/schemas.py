import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StrictInt

from tellspoon.mutations import Mutation
from tellspoon.schemas import IdentifiedSchema, Schema, UniqueIds

MAX_BATCH_LENGTH = 500
MAX_POSITION = 2**31 - 1


class MovedPlanEntry(IdentifiedSchema):
    date: datetime.date
    position: Annotated[StrictInt, Field(ge=0, le=MAX_POSITION)]


class AddedPlanEntry(MovedPlanEntry):
    recipe_id: UUID


class PlanEntrySchema(AddedPlanEntry):
    owner_id: UUID
    household_id: UUID | None


class PlanMutation(Mutation):
    """One atomic action on the household's plan or, without `householdId`, the personal plan."""

    household_id: UUID | None
    added: Annotated[list[AddedPlanEntry], Field(max_length=MAX_BATCH_LENGTH), UniqueIds]
    moved: Annotated[list[MovedPlanEntry], Field(max_length=MAX_BATCH_LENGTH), UniqueIds]
    removed_ids: Annotated[list[UUID], Field(max_length=MAX_BATCH_LENGTH)]


class PlanMutationResult(Schema):
    entries: list[PlanEntrySchema] = Field(
        description="The entries that exist now, among those that the mutation names."
    )
