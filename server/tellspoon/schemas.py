"""The base class and field types of request and response schemas."""

from collections.abc import Sequence
from datetime import UTC, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel


class Schema(BaseModel):
    """A JSON object with camelCase keys. A field with a default is optional in the API."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
    )


class IdentifiedSchema(Schema):
    id: UUID


def _require_unique_ids(elements: Sequence[IdentifiedSchema]) -> Sequence[IdentifiedSchema]:
    if len({element.id for element in elements}) < len(elements):
        raise ValueError("each element must have a unique id")
    return elements


UniqueIds = AfterValidator(_require_unique_ids)

# PostgreSQL stores neither NUL nor lone surrogates. Pydantic rejects the latter in any
# constrained string.
VerbatimText = Annotated[str, StringConstraints(pattern=r"^[^\x00]*$")]
Text = Annotated[VerbatimText, StringConstraints(strip_whitespace=True)]

LanguageTag = Annotated[str, Field(max_length=35, pattern=r"^[A-Za-z]{2,8}(-[A-Za-z0-9]{1,8})*$")]

# The bounds keep clock correction within the range of `datetime`.
DeviceTime = Annotated[
    AwareDatetime, Field(ge=datetime(1000, 1, 1, tzinfo=UTC), lt=datetime(3000, 1, 1, tzinfo=UTC))
]
