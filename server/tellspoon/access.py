"""Every rule of visibility, tier, quota and plan rights."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import BindParameter, ColumnElement, SQLColumnExpression, exists, func, select

from tellspoon import limits
from tellspoon.clock import get_current_time
from tellspoon.database import session
from tellspoon.errors import ApiError, Reason
from tellspoon.friends.models import Friendship, FriendshipStatus
from tellspoon.households.models import HouseholdMember
from tellspoon.recipes.models import Recipe, RecipeSource
from tellspoon.scopes import Caller, Scope
from tellspoon.users.models import Tier, User

# Between a deletion and its Undo, each device can resend a recipe that the quota had rejected.
UNDO_EXCESS_COUNT = 5


def get_tier(user: User) -> Tier:
    """Return the tier in effect now."""
    if user.tier_expires_at is None or user.tier_expires_at <= get_current_time():
        return Tier.FREE
    return user.tier


def is_paid(user: User) -> bool:
    return get_tier(user) != Tier.FREE


def require_paid(user: User) -> None:
    if not is_paid(user):
        raise ApiError(403, Reason.NOT_PAID, "The operation requires tier trial or pro.")


def is_recipe_readable(user_id: UUID | BindParameter[UUID]) -> ColumnElement[bool]:
    """Build the SQL condition that `user_id` may read a `Recipe` row, and so its photo."""
    is_shared = Recipe.household_id.is_(None) & _is_cookbook_shared(Recipe.owner_id, user_id)
    return Recipe.deleted_at.is_(None) & (is_transcript_readable(user_id) | is_shared)


def is_transcript_readable(user_id: UUID | BindParameter[UUID]) -> ColumnElement[bool]:
    """Build the SQL condition that `user_id` owns a `Recipe` row or is in its household."""
    is_member = exists().where(
        HouseholdMember.user_id == user_id, HouseholdMember.household_id == Recipe.household_id
    )
    return (Recipe.owner_id == user_id) | is_member.correlate(Recipe)


def _is_cookbook_shared(
    owner_id: UUID | SQLColumnExpression[UUID], reader_id: UUID | BindParameter[UUID]
) -> ColumnElement[bool]:
    return (
        exists()
        .where(
            User.id == owner_id,
            User.share_cookbook,
            Friendship.status == FriendshipStatus.ACCEPTED,
            ((Friendship.requester_id == User.id) & (Friendship.addressee_id == reader_id))
            | ((Friendship.requester_id == reader_id) & (Friendship.addressee_id == User.id)),
        )
        .correlate(Recipe)
    )


def require_shared_cookbook(*, owner_id: UUID, reader_id: UUID) -> None:
    if not session.scalar(select(_is_cookbook_shared(owner_id, reader_id))):
        raise ApiError(403, Reason.NOT_SHARED, f"The cookbook of user {owner_id} is not shared.")


def can_access_scope(caller: Caller, scope_id: UUID) -> bool:
    """Return whether `caller` may sync a scope and change its recipes and shopping items."""
    return scope_id in caller.scope_ids


def require_scope_access(caller: Caller, scope_id: UUID) -> None:
    if not can_access_scope(caller, scope_id):
        raise ApiError(
            403, Reason.NOT_SHARED, "The scope is neither the caller's nor their household's."
        )


def require_plan_rights(caller: Caller, scope: Scope) -> None:
    """Allow a paid user, or a member of a household that they do not own, to edit a plan."""
    require_scope_access(caller, scope.id)
    if caller.household is None or caller.household.owner_id == caller.user.id:
        require_paid(caller.user)


def is_recipe_plannable(caller: Caller, plan_scope: Scope) -> ColumnElement[bool]:
    """Build the SQL condition that a `Recipe` row syncs to everyone who reads `plan_scope`."""
    return Recipe.scope_id.in_([plan_scope.id] if plan_scope.is_household else caller.scope_ids)


def charge_creation_quota(user: User, scope: Scope, source: RecipeSource) -> None:
    """Apply the free tier's limits to a new recipe. Requires the lock of `user`."""
    if source == RecipeSource.DICTATED:
        _charge_dictation_quota(user)
    is_copy_to_household = scope.is_household and source == RecipeSource.COPIED
    if not is_copy_to_household:
        _charge_recipe_quota(user, limits.FREE_RECIPE_COUNT)


def charge_restoration_quota(user: User, scope: Scope) -> None:
    """Apply the free tier's limit to a restored recipe. Requires the lock of `user`."""
    if not scope.is_household:
        _charge_recipe_quota(user, limits.FREE_RECIPE_COUNT)


def charge_undo_quota(user: User, scope: Scope, deleted_at: datetime) -> None:
    """Apply the free tier's limit to the Undo of a deletion. Requires the lock of `user`.

    Undo is exempt, at any recipe count, unless the quota has admitted another recipe since
    `deleted_at`. Even then it may exceed the limit, but only by `UNDO_EXCESS_COUNT`.
    """
    is_replaced = user.quota_charged_at is not None and user.quota_charged_at >= deleted_at
    if is_replaced and not scope.is_household:
        _charge_recipe_quota(user, limits.FREE_RECIPE_COUNT + UNDO_EXCESS_COUNT)


def count_personal_recipes(user_id: UUID) -> int:
    return session.execute(
        select(func.count()).where(Recipe.scope_id == user_id, Recipe.deleted_at.is_(None))
    ).scalar_one()


def _charge_dictation_quota(user: User) -> None:
    if not is_paid(user) and user.dictation_count >= limits.FREE_DICTATION_COUNT:
        raise ApiError(
            403, Reason.QUOTA, f"The free tier allows {limits.FREE_DICTATION_COUNT} dictations."
        )
    user.dictation_count += 1


def _charge_recipe_quota(user: User, max_recipe_count: int) -> None:
    if is_paid(user):
        return
    if count_personal_recipes(user.id) >= max_recipe_count:
        raise ApiError(
            403, Reason.QUOTA, f"The free tier allows {limits.FREE_RECIPE_COUNT} recipes."
        )
    user.quota_charged_at = get_current_time()
