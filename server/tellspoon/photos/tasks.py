from datetime import timedelta

from celery import shared_task
from sqlalchemy import select

from tellspoon.clock import get_current_time
from tellspoon.database import session, transaction
from tellspoon.photos import storage
from tellspoon.photos.models import Photo
from tellspoon.photos.service import delete_unattached_photos
from tellspoon.users.models import User

# A more recent file can belong to a transaction that has not committed yet.
ORPHAN_GRACE_PERIOD = timedelta(days=1)


@shared_task
def purge_unattached_photos() -> None:
    with transaction():
        delete_unattached_photos()


@shared_task
def purge_orphaned_files() -> None:
    """Delete the files that an interrupted upload, purge or account deletion left without a row.

    The directory of an unknown user is deleted only if it has a deletion marker, so a worker with
    an empty or wrong database deletes nothing.
    """
    cutoff = get_current_time() - ORPHAN_GRACE_PERIOD
    with transaction():
        user_ids = set(session.scalars(select(User.id)))

    for owner_id in storage.list_marked_owner_ids(cutoff):
        if owner_id not in user_ids:
            storage.delete_owner_directory(owner_id)
    for owner_id in user_ids:
        with transaction():
            keys = session.scalars(select(Photo.key).filter_by(owner_id=owner_id)).all()
        storage.delete_other_photo_files(owner_id, keys, cutoff)
