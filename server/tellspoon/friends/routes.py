from uuid import UUID

from apiflask import APIBlueprint

from tellspoon.auth.bearer import bearer_auth, get_current_user_id
from tellspoon.friends import service
from tellspoon.friends.schemas import (
    FriendCookbookQuery,
    FriendList,
    FriendRequest,
    HandleQuery,
    HandleSearchResult,
)
from tellspoon.rate_limits import get_user_key, limiter
from tellspoon.recipes.queries import load_friend_recipes
from tellspoon.recipes.schemas import RecipePage

blueprint = APIBlueprint("friends", __name__, url_prefix="/friends")

# A search and a request both resolve a handle to a user, so they share one rate limit.
limit_handle_lookups = limiter.shared_limit(
    "20 per minute; 200 per day", scope="handle-lookups", key_func=get_user_key
)


@blueprint.get("")
@blueprint.auth_required(bearer_auth)
@blueprint.output(FriendList)
def list_friends() -> FriendList:
    """List the caller's friends and pending requests."""
    return service.list_friends(get_current_user_id())


@blueprint.get("/search")
@blueprint.auth_required(bearer_auth)
@blueprint.input(HandleQuery, location="query", arg_name="query")
@blueprint.output(HandleSearchResult)
@limit_handle_lookups
def search_handle(query: HandleQuery) -> HandleSearchResult:
    """Find a user by exact handle."""
    return service.search_handle(query.handle)


@blueprint.post("/requests")
@blueprint.auth_required(bearer_auth)
@blueprint.input(FriendRequest, arg_name="body")
@blueprint.output(FriendList)
@limit_handle_lookups
def send_friend_request(body: FriendRequest) -> FriendList:
    """Send a request. If the addressee has sent one too, the two become friends."""
    service.send_request(get_current_user_id(), body.handle)
    return service.list_friends(get_current_user_id())


@blueprint.post("/requests/<uuid:user_id>/accept")
@blueprint.auth_required(bearer_auth)
@blueprint.output(FriendList)
def accept_friend_request(user_id: UUID) -> FriendList:
    """Accept a user's request."""
    service.accept_request(get_current_user_id(), user_id)
    return service.list_friends(get_current_user_id())


@blueprint.post("/requests/<uuid:user_id>/decline")
@blueprint.auth_required(bearer_auth)
@blueprint.output(FriendList)
def decline_friend_request(user_id: UUID) -> FriendList:
    """Decline a user's request, and silently block their later ones."""
    service.decline_request(get_current_user_id(), user_id)
    return service.list_friends(get_current_user_id())


@blueprint.delete("/requests/<uuid:user_id>")
@blueprint.auth_required(bearer_auth)
@blueprint.output(FriendList)
def cancel_friend_request(user_id: UUID) -> FriendList:
    """Cancel the caller's request to a user."""
    service.cancel_request(get_current_user_id(), user_id)
    return service.list_friends(get_current_user_id())


@blueprint.delete("/<uuid:user_id>")
@blueprint.auth_required(bearer_auth)
@blueprint.output(FriendList)
def remove_friend(user_id: UUID) -> FriendList:
    """End a friendship. Both users keep the copies that they saved."""
    service.remove_friend(get_current_user_id(), user_id)
    return service.list_friends(get_current_user_id())


@blueprint.get("/<uuid:user_id>/recipes")
@blueprint.auth_required(bearer_auth)
@blueprint.input(FriendCookbookQuery, location="query", arg_name="query")
@blueprint.output(RecipePage)
def list_friend_recipes(user_id: UUID, query: FriendCookbookQuery) -> RecipePage:
    """Return a page of a friend's shared cookbook, newest first and without transcripts."""
    return load_friend_recipes(
        owner_id=user_id, reader_id=get_current_user_id(), cursor=query.cursor
    )
