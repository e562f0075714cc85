from functools import partial
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.exc import IntegrityError

from tellspoon.auth.models import SignInCode
from tellspoon.auth.service import revoke_apple_authorization
from tellspoon.database import run_after_commit, session
from tellspoon.errors import ApiError, Reason
from tellspoon.friends.service import notify_friends
from tellspoon.households.service import release_household
from tellspoon.notifications import notify_caller
from tellspoon.photos.storage import delete_owner_directory, mark_owner_deleted
from tellspoon.recipes.ownership import lock_user_records, purge_user_records
from tellspoon.scopes import lock_caller
from tellspoon.users.models import User
from tellspoon.users.schemas import UserUpdateRequest


def update_user(user_id: UUID, changes: UserUpdateRequest) -> User:
    caller = lock_caller(user_id)
    for name, value in changes.model_dump(by_alias=False, exclude_none=True).items():
        setattr(caller.user, name, value)
    try:
        session.flush()
    except IntegrityError as error:
        message = f"Another user has the handle {changes.handle}."
        raise ApiError(409, Reason.HANDLE_TAKEN, message) from error

    notify_caller(caller)
    notify_friends(user_id)
    return caller.user


def delete_user(user_id: UUID) -> None:
    """Delete an account. Only tombstones remain, in the households that had its records."""
    caller = lock_user_records(user_id)
    notify_caller(caller)
    notify_friends(user_id)
    release_household(caller)
    purge_user_records(user_id)
    session.execute(delete(SignInCode).filter_by(email=caller.user.email))
    # Foreign keys cascade to sessions, friendships, subscriptions, photos and personal records.
    session.execute(delete(User).filter_by(id=user_id))
    # Lets `purge_orphaned_files` delete the photos if this process is killed after the commit.
    mark_owner_deleted(user_id)

    if caller.user.apple_refresh_token:
        run_after_commit(partial(revoke_apple_authorization, caller.user.apple_refresh_token))
    run_after_commit(partial(delete_owner_directory, user_id))
