from datetime import timedelta
from uuid import uuid4

import pytest

from tellspoon.clock import get_current_time
from tellspoon.photos.tasks import purge_unattached_photos
from tests.images import find_photo_files, upload_photo
from tests.responses import get_error


@pytest.fixture
def owner(factory):
    return factory.create_user(share_cookbook=True)


@pytest.fixture
def photo_key(owner, sign_in):
    return upload_photo(sign_in(owner))


@pytest.fixture
def friend_client(factory, owner, sign_in):
    friend = factory.create_user()
    factory.create_friendship(owner, friend)
    return sign_in(friend)


def test_unknown_photo_is_not_found(owner, sign_in):
    assert get_error(sign_in(owner).get(f"/photos/{uuid4()}")) == (404, "not_found")


def test_photo_whose_file_is_missing_is_not_found(owner, photo_key, sign_in, settings):
    for path in find_photo_files(settings, photo_key):
        path.unlink()

    assert get_error(sign_in(owner).get(f"/photos/{photo_key}")) == (404, "not_found")


def test_unattached_photo_is_not_shared_with_friends(friend_client, photo_key):
    assert get_error(friend_client.get(f"/photos/{photo_key}")) == (403, "not_shared")


def test_photo_of_a_deleted_recipe_is_not_shared(factory, owner, friend_client, photo_key):
    factory.create_recipe(owner, photo_key=photo_key, deleted_at=get_current_time())

    assert friend_client.get(f"/photos/{photo_key}").status_code == 403


def test_cached_photo_is_refused_once_sharing_ends(
    factory, owner, friend_client, photo_key, sign_in
):
    factory.create_recipe(owner, photo_key=photo_key)
    cached = friend_client.get(f"/photos/{photo_key}", buffered=True)

    sign_in(owner).patch("/me", json={"shareCookbook": False})

    headers = {"If-None-Match": cached.headers["ETag"]}
    assert cached.headers["Cache-Control"] == "private, no-cache"
    assert friend_client.get(f"/photos/{photo_key}", headers=headers).status_code == 403


@pytest.mark.parametrize(("days", "expected_file_count"), [(29, 2), (30, 0)])
def test_job_purges_an_unattached_photo_after_30_days(
    photo_key, settings, eager_tasks, advance_time, days, expected_file_count
):
    advance_time(timedelta(days=days))

    purge_unattached_photos.delay()

    assert len(find_photo_files(settings, photo_key)) == expected_file_count


def test_job_keeps_an_attached_photo(
    factory, owner, photo_key, settings, eager_tasks, advance_time
):
    factory.create_recipe(owner, photo_key=photo_key)
    advance_time(timedelta(days=60))

    purge_unattached_photos.delay()

    assert len(find_photo_files(settings, photo_key)) == 2
