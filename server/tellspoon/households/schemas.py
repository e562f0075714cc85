import re
from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import BeforeValidator, Field

from tellspoon import limits
from tellspoon.schemas import Schema, Text
from tellspoon.users.schemas import Profile


def _normalize_invite_code(value: object) -> object:
    return re.sub(r"[\s-]", "", value).upper() if isinstance(value, str) else value


class HouseholdRole(StrEnum):
    OWNER = auto()
    MEMBER = auto()


class HouseholdMemberResponse(Profile):
    role: HouseholdRole
    joined_at: datetime


class HouseholdSummary(Schema):
    id: UUID
    name: str
    owner_id: UUID


class HouseholdResponse(HouseholdSummary):
    invite_code: str
    accepts_joins: bool = Field(description="False while the owner's paid tier has lapsed.")
    members: list[HouseholdMemberResponse]


class MembershipResponse(Schema):
    household: HouseholdResponse | None


class HouseholdNameRequest(Schema):
    name: Text = Field(min_length=1, max_length=limits.HOUSEHOLD_NAME_LENGTH)


class HouseholdJoinRequest(Schema):
    invite_code: Annotated[
        str,
        Field(pattern=f"^[A-Z0-9]{{{limits.INVITE_CODE_LENGTH}}}$"),
        BeforeValidator(_normalize_invite_code),
    ]


class HouseholdOwnerRequest(Schema):
    user_id: UUID
