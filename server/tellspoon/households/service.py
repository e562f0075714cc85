import secrets
from uuid import UUID

from sqlalchemy import delete, func, select

from tellspoon import limits
from tellspoon.access import is_paid, require_paid
from tellspoon.database import session
from tellspoon.errors import ApiError, Reason
from tellspoon.households.models import Household, HouseholdMember
from tellspoon.households.schemas import HouseholdMemberResponse, HouseholdResponse, HouseholdRole
from tellspoon.notifications import notify_household
from tellspoon.plans.service import remove_household_recipes_from_plan
from tellspoon.recipes.ownership import lock_user_records, return_household_recipes
from tellspoon.scopes import Caller, load_caller, lock_caller, lock_scopes
from tellspoon.users.models import User

# Omits the ambiguous characters 0/O/Q, 1/I/L, 2/Z, 5/S, 8/B and U/V.
INVITE_CODE_ALPHABET = "34679ACDEFGHJKMNPRTWXY"


def build_household_response(household: Household) -> HouseholdResponse:
    rows = session.execute(
        select(User, HouseholdMember.joined_at)
        .join(HouseholdMember)
        .where(HouseholdMember.household_id == household.id)
        .order_by(User.id != household.owner_id, HouseholdMember.joined_at)
    ).all()
    return HouseholdResponse(
        id=household.id,
        name=household.name,
        owner_id=household.owner_id,
        invite_code=household.invite_code,
        accepts_joins=any(user.id == household.owner_id and is_paid(user) for user, _ in rows),
        members=[
            HouseholdMemberResponse(
                id=user.id,
                handle=user.handle,
                display_name=user.display_name,
                role=HouseholdRole.OWNER if user.id == household.owner_id else HouseholdRole.MEMBER,
                joined_at=joined_at,
            )
            for user, joined_at in rows
        ],
    )


def create_household(user_id: UUID, name: str) -> Household:
    lock_scopes(user_ids=[user_id])
    caller = load_caller(user_id)
    _require_no_household(caller)
    require_paid(caller.user)

    household = Household(name=name, owner_id=user_id, invite_code=_generate_invite_code())
    session.add(household)
    session.flush()
    _add_member(household, user_id)
    return household


def join_household(user_id: UUID, invite_code: str) -> Household:
    lock_scopes(
        user_ids=[user_id], household_ids=select(Household.id).filter_by(invite_code=invite_code)
    )
    _require_no_household(load_caller(user_id))
    household = session.scalar(select(Household).filter_by(invite_code=invite_code))
    if household is None:
        raise ApiError(404, Reason.INVALID_INVITE_CODE, "No household has this inviteCode.")
    if not is_paid(session.get_one(User, household.owner_id)):
        raise ApiError(409, Reason.OWNER_LAPSED, "The household's owner has no paid tier.")
    if _count_members(household) >= limits.HOUSEHOLD_MEMBER_COUNT:
        message = f"The household already has {limits.HOUSEHOLD_MEMBER_COUNT} members."
        raise ApiError(409, Reason.HOUSEHOLD_FULL, message)

    _add_member(household, user_id)
    return household


def leave_household(user_id: UUID) -> None:
    _end_membership(_get_household(lock_caller(user_id)), user_id)


def rename_household(owner_id: UUID, name: str) -> Household:
    household = _get_owned_household(lock_caller(owner_id))
    household.name = name
    notify_household(household.id)
    return household


def regenerate_invite_code(owner_id: UUID) -> Household:
    household = _get_owned_household(lock_caller(owner_id))
    household.invite_code = _generate_invite_code()
    notify_household(household.id)
    return household


def remove_member(owner_id: UUID, member_id: UUID) -> Household:
    household = _get_owned_household(lock_caller(owner_id))
    _require_member(household, member_id)
    _end_membership(household, member_id)
    # The removed member knows the old code.
    household.invite_code = _generate_invite_code()
    return household


def transfer_household(owner_id: UUID, member_id: UUID) -> Household:
    household = _get_owned_household(lock_caller(owner_id))
    _require_member(household, member_id)
    household.owner_id = member_id
    notify_household(household.id)
    return household


def delete_household(owner_id: UUID) -> None:
    _delete_household(_get_owned_household(lock_user_records(owner_id)))


def release_household(caller: Caller) -> None:
    """Prepare the household of a locked `caller` for the deletion of their account."""
    household = caller.household
    if household is None:
        return
    if household.owner_id == caller.user.id and _count_members(household) == 1:
        _delete_household(household)
    else:
        _end_membership(household, caller.user.id)


def _get_household(caller: Caller) -> Household:
    if caller.household is None:
        raise ApiError(404, Reason.NOT_FOUND, "The caller is not in a household.")
    return caller.household


def _get_owned_household(caller: Caller) -> Household:
    household = _get_household(caller)
    if household.owner_id != caller.user.id:
        raise ApiError(403, Reason.NOT_OWNER, "The operation requires the household's owner.")
    return household


def _require_no_household(caller: Caller) -> None:
    if caller.household is not None:
        raise ApiError(409, Reason.ALREADY_IN_HOUSEHOLD, "The caller is already in a household.")


def _require_member(household: Household, user_id: UUID) -> None:
    member = session.get(HouseholdMember, user_id)
    if member is None or member.household_id != household.id:
        raise ApiError(404, Reason.NOT_FOUND, f"User {user_id} is not in the household.")


def _count_members(household: Household) -> int:
    return session.execute(
        select(func.count()).where(HouseholdMember.household_id == household.id)
    ).scalar_one()


def _add_member(household: Household, user_id: UUID) -> None:
    session.add(HouseholdMember(household_id=household.id, user_id=user_id))
    notify_household(household.id)


def _end_membership(household: Household, user_id: UUID) -> None:
    if user_id == household.owner_id:
        message = "The owner must first transfer or delete the household."
        raise ApiError(409, Reason.OWNER_MUST_TRANSFER, message)
    # Includes the departing member, whose devices then drop the household's data.
    notify_household(household.id)
    remove_household_recipes_from_plan(user_id, household.id)
    session.execute(delete(HouseholdMember).filter_by(user_id=user_id))


def _delete_household(household: Household) -> None:
    notify_household(household.id)
    return_household_recipes(household.id)
    session.execute(delete(Household).filter_by(id=household.id))


def _generate_invite_code() -> str:
    while True:
        characters = (
            secrets.choice(INVITE_CODE_ALPHABET) for _ in range(limits.INVITE_CODE_LENGTH)
        )
        code = "".join(characters)
        if session.scalar(select(Household.id).filter_by(invite_code=code)) is None:
            return code
