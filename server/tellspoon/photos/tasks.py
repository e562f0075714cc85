from celery import shared_task

from tellspoon.database import transaction
from tellspoon.photos.service import delete_unattached_photos


@shared_task
def purge_unattached_photos() -> None:
    with transaction():
        delete_unattached_photos()
