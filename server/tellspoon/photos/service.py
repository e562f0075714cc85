from datetime import timedelta
from functools import partial
from pathlib import Path
from typing import IO
from uuid import UUID

from flask import current_app
from sqlalchemy import delete, exists, select

from tellspoon.access import is_recipe_readable
from tellspoon.clock import get_current_time
from tellspoon.database import run_after_commit, session
from tellspoon.errors import ApiError, Reason
from tellspoon.photos import storage
from tellspoon.photos.images import encode_variants
from tellspoon.photos.models import Photo
from tellspoon.photos.storage import Variant
from tellspoon.recipes.models import Recipe

UNATTACHED_PHOTO_LIFETIME = timedelta(days=30)

_IS_ATTACHED = exists().where(Recipe.photo_key == Photo.key)


def create_photo(owner_id: UUID, upload: IO[bytes]) -> UUID:
    return _store_photo(owner_id, encode_variants(upload))


def copy_photo(key: UUID, owner_id: UUID) -> UUID | None:
    """Give `owner_id` a copy that outlives the original. Return its key, or None without files."""
    try:
        contents = storage.read_photo_files(session.get_one(Photo, key).owner_id, key)
    except FileNotFoundError:
        current_app.logger.error("The files of photo %s are missing.", key)
        return None
    return _store_photo(owner_id, contents)


def require_own_photo(user_id: UUID, key: UUID) -> None:
    # The lock keeps the purge job from deleting the photo before it is attached.
    photo = session.get(Photo, key, with_for_update={"read": True, "key_share": True})
    if photo is None or photo.owner_id != user_id:
        raise ApiError(404, Reason.NOT_FOUND, f"The caller has uploaded no photo {key}.")


def get_readable_photo_path(user_id: UUID, key: UUID, variant: Variant) -> Path:
    """A photo is as readable as its recipe. Until it has one, only its uploader reads it."""
    is_readable = _IS_ATTACHED.where(is_recipe_readable(user_id)) | (
        (Photo.owner_id == user_id) & ~_IS_ATTACHED
    )
    row = session.execute(
        select(Photo.owner_id, is_readable.label("is_readable")).where(Photo.key == key)
    ).one_or_none()
    if row is None:
        raise ApiError(404, Reason.NOT_FOUND, f"Photo {key} does not exist.")
    if not row.is_readable:
        raise ApiError(403, Reason.NOT_SHARED, f"Photo {key} is not shared with the caller.")
    path = storage.get_photo_path(row.owner_id, key, variant)
    if not path.exists():
        raise ApiError(404, Reason.NOT_FOUND, f"The file of photo {key} is missing.")
    return path


def delete_unattached_photos() -> None:
    cutoff = get_current_time() - UNATTACHED_PHOTO_LIFETIME
    expired_keys = (
        select(Photo.key)
        .where(Photo.created_at <= cutoff, ~_IS_ATTACHED)
        .with_for_update(skip_locked=True)
    )
    deleted_rows = session.execute(
        delete(Photo).where(Photo.key.in_(expired_keys)).returning(Photo.owner_id, Photo.key)
    )
    for owner_id, key in deleted_rows:
        run_after_commit(partial(storage.delete_photo_files, owner_id, key))


def _store_photo(owner_id: UUID, contents: dict[Variant, bytes]) -> UUID:
    photo = Photo(owner_id=owner_id)
    session.add(photo)
    session.flush()
    storage.write_photo_files(owner_id, photo.key, contents)
    return photo.key
