"""Friend requests and friendships.

Declining blocks silently: its requester cannot tell a declined request from a pending one, and its
addressee never sees it again.
"""

from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, case, select

from tellspoon.database import session
from tellspoon.errors import ApiError, Reason
from tellspoon.friends.models import Friendship, FriendshipStatus
from tellspoon.friends.schemas import Friend, FriendList, HandleSearchResult
from tellspoon.notifications import notify_users
from tellspoon.scopes import load_caller, lock_scopes
from tellspoon.users.models import User
from tellspoon.users.schemas import Profile


class Relation(StrEnum):
    """Another user's relation to the caller, as shown to the caller."""

    NONE = auto()
    FRIEND = auto()
    INCOMING = auto()
    OUTGOING = auto()


def list_friends(user_id: UUID) -> FriendList:
    rows = session.execute(
        select(Friendship, User)
        .join(User, User.id == _get_other_user_id(user_id))
        .where(_involves_user(user_id))
    )
    result = FriendList(friends=[], incoming=[], outgoing=[])
    for friendship, user in sorted(rows, key=lambda row: (row.User.display_name or "").casefold()):
        match _get_relation(friendship, user_id):
            case Relation.FRIEND:
                result.friends.append(Friend.model_validate(user))
            case Relation.INCOMING:
                result.incoming.append(Profile.model_validate(user))
            case Relation.OUTGOING:
                result.outgoing.append(Profile.model_validate(user))
    return result


def search_handle(handle: str) -> HandleSearchResult:
    return HandleSearchResult(user=session.scalar(select(User).filter_by(handle=handle)))


def send_request(user_id: UUID, handle: str) -> None:
    addressee_id = _lock_request_parties(user_id, handle)
    friendship = _find_friendship(user_id, addressee_id)
    match _get_relation(friendship, user_id):
        case Relation.FRIEND:
            raise ApiError(409, Reason.ALREADY_FRIENDS, f"{handle} is already a friend.")
        case Relation.OUTGOING:
            raise ApiError(409, Reason.DUPLICATE_REQUEST, f"A request to {handle} is pending.")

    if friendship is None:
        session.add(Friendship(requester_id=user_id, addressee_id=addressee_id))
    elif friendship.requester_id == user_id:
        # The caller is blocked, so only they see the request.
        friendship.is_withdrawn = False
    elif friendship.is_withdrawn:
        # The caller once declined a request that has since been cancelled.
        friendship.requester_id, friendship.addressee_id = user_id, addressee_id
        friendship.status = FriendshipStatus.PENDING
        friendship.is_withdrawn = False
    else:
        # The requests are mutual.
        friendship.status = FriendshipStatus.ACCEPTED
    notify_users([user_id, addressee_id])


def accept_request(user_id: UUID, requester_id: UUID) -> None:
    _lock_relation(user_id, requester_id, Relation.INCOMING).status = FriendshipStatus.ACCEPTED
    notify_users([user_id, requester_id])


def decline_request(user_id: UUID, requester_id: UUID) -> None:
    _lock_relation(user_id, requester_id, Relation.INCOMING).status = FriendshipStatus.DECLINED
    notify_users([user_id])


def cancel_request(user_id: UUID, addressee_id: UUID) -> None:
    friendship = _lock_relation(user_id, addressee_id, Relation.OUTGOING)
    if friendship.status == FriendshipStatus.DECLINED:
        friendship.is_withdrawn = True
    else:
        session.delete(friendship)
    notify_users([user_id, addressee_id])


def remove_friend(user_id: UUID, friend_id: UUID) -> None:
    session.delete(_lock_relation(user_id, friend_id, Relation.FRIEND))
    notify_users([user_id, friend_id])


def notify_friends(user_id: UUID) -> None:
    """After commit, notify everyone who has a friendship or a request with `user_id`."""
    other_user_ids = select(_get_other_user_id(user_id)).where(_involves_user(user_id))
    notify_users(session.scalars(other_user_ids))


def _get_relation(friendship: Friendship | None, viewer_id: UUID) -> Relation:
    if friendship is None or friendship.is_withdrawn:
        return Relation.NONE
    if friendship.status == FriendshipStatus.ACCEPTED:
        return Relation.FRIEND
    if friendship.requester_id == viewer_id:
        return Relation.OUTGOING
    return Relation.INCOMING if friendship.status == FriendshipStatus.PENDING else Relation.NONE


def _lock_relation(user_id: UUID, other_user_id: UUID, expected: Relation) -> Friendship:
    lock_scopes(user_ids=[user_id, other_user_id])
    friendship = _find_friendship(user_id, other_user_id)
    if friendship is None or _get_relation(friendship, user_id) != expected:
        message = f"The caller's relation to user {other_user_id} is not '{expected}'."
        raise ApiError(404, Reason.NOT_FOUND, message)
    return friendship


def _lock_request_parties(user_id: UUID, handle: str) -> UUID:
    """Lock the requester and the user with `handle`, and return the latter's id."""
    addressee_query = select(User.id).filter_by(handle=handle)
    lock_scopes(user_ids=[user_id, *session.scalars(addressee_query)])
    # Read again, because either account may have been deleted during the wait for the lock.
    if load_caller(user_id).user.handle is None:
        raise ApiError(409, Reason.PROFILE_INCOMPLETE, "The caller has no handle yet.")
    addressee_id = session.scalar(addressee_query)
    if addressee_id is None:
        raise ApiError(404, Reason.NOT_FOUND, f"No user has the handle {handle}.")
    if addressee_id == user_id:
        raise ApiError(409, Reason.SELF_REQUEST, "handle is the caller's own.")
    return addressee_id


def _find_friendship(user_id: UUID, other_user_id: UUID) -> Friendship | None:
    return session.scalar(
        select(Friendship).where(
            _involves_user(user_id), _get_other_user_id(user_id) == other_user_id
        )
    )


def _involves_user(user_id: UUID) -> ColumnElement[bool]:
    return (Friendship.requester_id == user_id) | (Friendship.addressee_id == user_id)


def _get_other_user_id(user_id: UUID) -> SQLColumnExpression[UUID]:
    return case(
        (Friendship.requester_id == user_id, Friendship.addressee_id), else_=Friendship.requester_id
    )
