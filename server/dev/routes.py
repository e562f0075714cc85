"""Test logins and sign-in codes, for the dev panel and the end-to-end tests."""

from apiflask import APIBlueprint
from pydantic import NonNegativeInt

from dev.environment import Environment
from dev.mail_sink import Mailbox
from dev.seed import fill_cookbook, get_or_create_sample_user, grant_tier
from tellspoon.auth.routes import start_session
from tellspoon.auth.schemas import CodeRequest, SignInResponse
from tellspoon.errors import ApiError, Reason
from tellspoon.notifications import notify_caller
from tellspoon.schemas import Schema
from tellspoon.scopes import lock_caller
from tellspoon.users.models import Tier
from tellspoon.users.schemas import DisplayName, Handle

blueprint = APIBlueprint("dev", __name__, url_prefix="/dev", enable_openapi=False)


class SessionRequest(Schema):
    handle: Handle
    display_name: DisplayName | None = None
    tier: Tier | None = None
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
    notify_caller(caller)
    return start_session(user)


@blueprint.get("/mail")
@blueprint.input(CodeRequest, location="query", arg_name="query")
def get_last_code(query: CodeRequest) -> dict[str, str]:
    """Return the last sign-in code that the mail sink received for `email`."""
    code = Mailbox(Environment().instance_directory).read_code(query.email)
    if code is None:
        raise ApiError(404, Reason.NOT_FOUND, f"No code has been sent to {query.email}.")
    return {"code": code}
