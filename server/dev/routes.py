"""Test logins and controls for the dev panel and the end-to-end tests."""

from apiflask import APIBlueprint
from pydantic import NonNegativeInt
from sqlalchemy import select

from dev.environment import Environment
from dev.mail_sink import Mailbox
from dev.seed import fill_cookbook, get_or_create_sample_user, grant_tier
from tellspoon.auth.routes import start_session
from tellspoon.auth.schemas import CodeRequest, SignInResponse
from tellspoon.clock import get_current_time
from tellspoon.database import session
from tellspoon.errors import ApiError, Reason
from tellspoon.schemas import Schema
from tellspoon.scopes import lock_caller, notify_caller
from tellspoon.users.models import Tier, User
from tellspoon.users.schemas import DisplayName, Handle, UserResponse

blueprint = APIBlueprint("dev", __name__, url_prefix="/dev", enable_openapi=False)


class HandleRequest(Schema):
    handle: Handle


class SessionRequest(HandleRequest):
    display_name: DisplayName | None = None
    tier: Tier | None = None
    dictation_count: NonNegativeInt | None = None
    recipe_count: NonNegativeInt = 0


@blueprint.post("/sessions")
@blueprint.input(SessionRequest, arg_name="body")
@blueprint.output(SignInResponse)
def create_dev_session(body: SessionRequest) -> SignInResponse:
    """Sign in as `handle`, creating the user if needed. Omitted fields keep their values."""
    caller = lock_caller(get_or_create_sample_user(body.handle).id)
    user = caller.user
    fill_cookbook(user, body.recipe_count)
    if body.display_name is not None:
        user.display_name = body.display_name
    if body.tier is not None:
        grant_tier(user, body.tier)
    if body.dictation_count is not None:
        user.dictation_count = body.dictation_count
    notify_caller(caller)
    return start_session(user)


@blueprint.post("/expire-tier")
@blueprint.input(HandleRequest, arg_name="body")
@blueprint.output(UserResponse)
def expire_tier(body: HandleRequest) -> UserResponse:
    """End the trial or subscription of `handle` now."""
    user_id = session.scalar(select(User.id).filter_by(handle=body.handle))
    if user_id is None:
        raise ApiError(404, Reason.NOT_FOUND, f"No user has the handle {body.handle}.")
    caller = lock_caller(user_id)
    caller.user.tier_expires_at = get_current_time()
    notify_caller(caller)
    return UserResponse.from_user(caller.user)


@blueprint.get("/mail")
@blueprint.input(CodeRequest, location="query", arg_name="query")
def get_last_code(query: CodeRequest) -> dict[str, str]:
    """Return the last sign-in code that the mail sink received for `email`."""
    code = Mailbox(Environment().instance_directory).read_code(query.email)
    if code is None:
        raise ApiError(404, Reason.NOT_FOUND, f"No code has been sent to {query.email}.")
    return {"code": code}
