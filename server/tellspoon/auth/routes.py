from hashlib import sha256

from apiflask import APIBlueprint, EmptySchema
from flask import request

from tellspoon.auth import service
from tellspoon.auth.bearer import bearer_auth, get_current_principal
from tellspoon.auth.schemas import (
    AppleNonceResponse,
    AppleSignInRequest,
    CodeRequest,
    CodeSignInRequest,
    SignInResponse,
)
from tellspoon.auth.sessions import create_session, revoke_session
from tellspoon.config import get_settings
from tellspoon.rate_limits import limiter
from tellspoon.users.models import User
from tellspoon.users.schemas import UserResponse

blueprint = APIBlueprint("auth", __name__, url_prefix="/auth")


def _get_address_key() -> str:
    email = CodeRequest.model_validate(request.get_json(force=True)).email
    return sha256(email.encode()).hexdigest()


limit_per_client = limiter.limit(lambda: get_settings().sign_in_client_rate_limit)
limit_per_address = limiter.limit("5 per 10 minutes; 20 per day", key_func=_get_address_key)


def start_session(user: User) -> SignInResponse:
    return SignInResponse(token=create_session(user.id), user=UserResponse.from_user(user))


@blueprint.post("/code")
@blueprint.input(CodeRequest, arg_name="body")
@blueprint.output(EmptySchema, status_code=204)
@limit_per_client
@limit_per_address
def request_code(body: CodeRequest) -> str:
    """Mail a sign-in code. The response is the same whether or not the account exists."""
    service.request_code(body.email)
    return ""


@blueprint.post("/verify")
@blueprint.input(CodeSignInRequest, arg_name="body")
@blueprint.output(SignInResponse)
@limit_per_client
def sign_in_with_code(body: CodeSignInRequest) -> SignInResponse:
    """Exchange a sign-in code for a session."""
    return start_session(service.sign_in_with_code(body.email, body.code))


@blueprint.post("/apple/nonce")
@blueprint.output(AppleNonceResponse)
@limit_per_client
def create_apple_nonce() -> AppleNonceResponse:
    """Issue the single-use nonce to pass to Apple, unhashed."""
    return AppleNonceResponse(nonce=service.issue_apple_nonce())


@blueprint.post("/apple")
@blueprint.input(AppleSignInRequest, arg_name="body")
@blueprint.output(SignInResponse)
@limit_per_client
def sign_in_with_apple(body: AppleSignInRequest) -> SignInResponse:
    """Exchange an Apple identity token for a session."""
    user = service.sign_in_with_apple(
        identity_token=body.identity_token,
        authorization_code=body.authorization_code,
        display_name=body.display_name,
    )
    return start_session(user)


@blueprint.delete("/session")
@blueprint.auth_required(bearer_auth)
@blueprint.output(EmptySchema, status_code=204)
def sign_out() -> str:
    """Revoke the caller's session. Their other devices stay signed in."""
    revoke_session(get_current_principal().session_id)
    return ""
