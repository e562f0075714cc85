from apiflask import APIBlueprint, EmptySchema

from tellspoon.auth.bearer import bearer_auth, get_current_user_id
from tellspoon.scopes import load_caller
from tellspoon.users import service
from tellspoon.users.schemas import UserResponse, UserUpdateRequest

blueprint = APIBlueprint("users", __name__, url_prefix="/me")


@blueprint.get("")
@blueprint.auth_required(bearer_auth)
@blueprint.output(UserResponse)
def get_account() -> UserResponse:
    """Return the caller's account."""
    return UserResponse.from_user(load_caller(get_current_user_id()).user)


@blueprint.patch("")
@blueprint.auth_required(bearer_auth)
@blueprint.input(UserUpdateRequest, arg_name="body")
@blueprint.output(UserResponse)
def update_account(body: UserUpdateRequest) -> UserResponse:
    """Change the caller's handle, display name or cookbook sharing."""
    return UserResponse.from_user(service.update_user(get_current_user_id(), body))


@blueprint.delete("")
@blueprint.auth_required(bearer_auth)
@blueprint.output(EmptySchema, status_code=204)
def delete_account() -> str:
    """Delete the caller's account, with their household if they are its only member."""
    service.delete_user(get_current_user_id())
    return ""
