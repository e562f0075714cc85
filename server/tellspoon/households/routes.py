from uuid import UUID

from apiflask import APIBlueprint, EmptySchema

from tellspoon.auth.bearer import bearer_auth, get_current_user_id
from tellspoon.config import get_settings
from tellspoon.households import service
from tellspoon.households.schemas import (
    HouseholdJoinRequest,
    HouseholdNameRequest,
    HouseholdOwnerRequest,
    HouseholdResponse,
    MembershipResponse,
)
from tellspoon.households.service import build_household_response
from tellspoon.rate_limits import get_user_key, limiter
from tellspoon.scopes import load_caller

blueprint = APIBlueprint("households", __name__, url_prefix="/household")


@blueprint.get("")
@blueprint.auth_required(bearer_auth)
@blueprint.output(MembershipResponse)
def get_household() -> MembershipResponse:
    """Return the caller's household, or null."""
    household = load_caller(get_current_user_id()).household
    return MembershipResponse(household=build_household_response(household) if household else None)


@blueprint.post("")
@blueprint.auth_required(bearer_auth)
@blueprint.input(HouseholdNameRequest, arg_name="body")
@blueprint.output(HouseholdResponse, status_code=201)
def create_household(body: HouseholdNameRequest) -> HouseholdResponse:
    """Create a household. Requires a paid tier."""
    return build_household_response(service.create_household(get_current_user_id(), body.name))


@blueprint.patch("")
@blueprint.auth_required(bearer_auth)
@blueprint.input(HouseholdNameRequest, arg_name="body")
@blueprint.output(HouseholdResponse)
def rename_household(body: HouseholdNameRequest) -> HouseholdResponse:
    """Rename the household that the caller owns."""
    return build_household_response(service.rename_household(get_current_user_id(), body.name))


@blueprint.delete("")
@blueprint.auth_required(bearer_auth)
@blueprint.output(EmptySchema, status_code=204)
def delete_household() -> str:
    """Delete the household that the caller owns. Its recipes return to their creators."""
    service.delete_household(get_current_user_id())
    return ""


@blueprint.post("/join")
@blueprint.auth_required(bearer_auth)
@blueprint.input(HouseholdJoinRequest, arg_name="body")
@blueprint.output(HouseholdResponse)
@limiter.limit("10 per hour", key_func=get_user_key)
@limiter.limit(lambda: get_settings().join_client_rate_limit)
def join_household(body: HouseholdJoinRequest) -> HouseholdResponse:
    """Join a household by its invite code."""
    return build_household_response(service.join_household(get_current_user_id(), body.invite_code))


@blueprint.post("/leave")
@blueprint.auth_required(bearer_auth)
@blueprint.output(EmptySchema, status_code=204)
def leave_household() -> str:
    """Leave the household. The caller's household recipes stay in it."""
    service.leave_household(get_current_user_id())
    return ""


@blueprint.post("/invite-code")
@blueprint.auth_required(bearer_auth)
@blueprint.output(HouseholdResponse)
def regenerate_invite_code() -> HouseholdResponse:
    """Replace the invite code of the household that the caller owns."""
    return build_household_response(service.regenerate_invite_code(get_current_user_id()))


@blueprint.put("/owner")
@blueprint.auth_required(bearer_auth)
@blueprint.input(HouseholdOwnerRequest, arg_name="body")
@blueprint.output(HouseholdResponse)
def transfer_household(body: HouseholdOwnerRequest) -> HouseholdResponse:
    """Make another member the owner. The caller stays a member."""
    return build_household_response(service.transfer_household(get_current_user_id(), body.user_id))


@blueprint.delete("/members/<uuid:user_id>")
@blueprint.auth_required(bearer_auth)
@blueprint.output(HouseholdResponse)
def remove_household_member(user_id: UUID) -> HouseholdResponse:
    """Remove a member from the household that the caller owns, and replace its invite code."""
    return build_household_response(service.remove_member(get_current_user_id(), user_id))
