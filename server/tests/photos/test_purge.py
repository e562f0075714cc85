from datetime import timedelta
from io import BytesIO
from unittest.mock import Mock

import pytest
from sqlalchemy import delete

from tellspoon.photos import storage
from tellspoon.photos.service import create_photo
from tellspoon.photos.tasks import purge_orphaned_files, purge_unattached_photos
from tellspoon.users import service as user_service
from tellspoon.users.models import User
from tests.images import create_image, find_photo_files


@pytest.fixture
def photo_key(factory, device):
    return factory.create_photo(device.user)


@pytest.fixture
def uncommitted_photo_key(device, open_session):
    """The key of an upload whose worker was killed between writing the files and the commit."""
    with open_session() as session:
        photo_key = create_photo(device.user.id, BytesIO(create_image()))
        session.rollback()
    return photo_key


@pytest.mark.parametrize(("day_count", "expected_file_count"), [(29, 2), (30, 0)])
def test_unattached_photo_is_purged_after_30_days(
    photo_key, settings, run_task_later, day_count, expected_file_count
):
    run_task_later(purge_unattached_photos, timedelta(days=day_count))

    assert len(find_photo_files(settings, photo_key)) == expected_file_count


@pytest.mark.parametrize(
    "task", [purge_unattached_photos, purge_orphaned_files], ids=["unattached", "orphaned"]
)
def test_attached_photo_is_kept(factory, device, photo_key, settings, run_task_later, task):
    factory.create_recipe(device.user, photo_key=photo_key)

    run_task_later(task, timedelta(days=60))

    assert len(find_photo_files(settings, photo_key)) == 2


@pytest.mark.parametrize(("hour_count", "expected_file_count"), [(23, 2), (25, 0)])
def test_files_of_an_uncommitted_upload_are_purged_after_a_day(
    uncommitted_photo_key, settings, run_task_later, hour_count, expected_file_count
):
    run_task_later(purge_orphaned_files, timedelta(hours=hour_count))

    assert len(find_photo_files(settings, uncommitted_photo_key)) == expected_file_count


def test_files_of_an_interrupted_account_deletion_are_purged(
    device, photo_key, settings, run_task_later, monkeypatch
):
    monkeypatch.setattr(user_service, "delete_owner_directory", Mock())
    device.client.delete("/me")

    run_task_later(purge_orphaned_files, timedelta(days=2))

    assert list(settings.photo_directory.glob(f"{device.user.id}*")) == []


def test_files_of_a_rolled_back_account_deletion_are_kept(
    device, photo_key, settings, open_session, run_task_later
):
    with open_session():
        storage.mark_owner_deleted(device.user.id)

    run_task_later(purge_orphaned_files, timedelta(days=2))

    assert len(find_photo_files(settings, photo_key)) == 2


def test_empty_database_causes_no_file_deletion(photo_key, settings, open_session, run_task_later):
    with open_session() as session:
        session.execute(delete(User))

    run_task_later(purge_orphaned_files, timedelta(days=2))

    assert len(find_photo_files(settings, photo_key)) == 2
