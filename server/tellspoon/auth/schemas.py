from typing import Annotated

from email_validator import validate_email
from pydantic import AfterValidator, Field, StringConstraints

from tellspoon import limits
from tellspoon.schemas import Schema, Text
from tellspoon.users.schemas import UserResponse


def _normalize_email(value: str) -> str:
    # smtplib sends envelope addresses as ASCII.
    address = validate_email(value, check_deliverability=False, allow_smtputf8=False)
    return f"{address.ascii_local_part}@{address.ascii_domain}".lower()


def _truncate_name(value: str | None) -> str | None:
    return value[: limits.DISPLAY_NAME_LENGTH] if value else None


Email = Annotated[
    Text,
    Field(max_length=254, json_schema_extra={"format": "email"}),
    AfterValidator(_normalize_email),
]


class CodeRequest(Schema):
    email: Email


class CodeSignInRequest(Schema):
    email: Email
    code: Annotated[
        str,
        StringConstraints(
            strip_whitespace=True, pattern=f"^[0-9]{{{limits.SIGN_IN_CODE_LENGTH}}}$"
        ),
    ]


class AppleNonceResponse(Schema):
    nonce: str


class AppleSignInRequest(Schema):
    identity_token: Text
    authorization_code: Text
    # Apple supplies the name only once, so an empty or long one must not fail the sign-in.
    display_name: Annotated[Text | None, AfterValidator(_truncate_name)]


class SignInResponse(Schema):
    token: str
    user: UserResponse
