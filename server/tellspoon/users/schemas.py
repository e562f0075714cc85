from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import BeforeValidator, Field

from tellspoon import limits
from tellspoon.access import get_tier
from tellspoon.schemas import Schema, Text
from tellspoon.users.models import Tier, User


def _normalize_handle(value: object) -> object:
    return value.strip().removeprefix("@").lower() if isinstance(value, str) else value


Handle = Annotated[
    str,
    Field(
        min_length=limits.HANDLE_MIN_LENGTH,
        max_length=limits.HANDLE_MAX_LENGTH,
        pattern=r"^[a-z0-9_]+$",
    ),
    BeforeValidator(_normalize_handle),
]
DisplayName = Annotated[Text, Field(min_length=1, max_length=limits.DISPLAY_NAME_LENGTH)]


class Profile(Schema):
    """The part of an account that other users can see."""

    id: UUID
    handle: str | None
    display_name: str | None


class UserResponse(Profile):
    """The caller's own account."""

    email: str | None
    share_cookbook: bool
    tier: Tier = Field(description="The tier in effect, so `free` after `tierExpiresAt`.")
    tier_expires_at: datetime | None
    dictation_count: int

    @classmethod
    def from_user(cls, user: User) -> Self:
        return cls.model_validate(user).model_copy(update={"tier": get_tier(user)})


class UserUpdateRequest(Schema):
    """An omitted or null field keeps its value."""

    handle: Handle | None = None
    display_name: DisplayName | None = None
    share_cookbook: bool | None = None
