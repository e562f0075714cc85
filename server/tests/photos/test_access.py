from uuid import uuid4

import pytest

from tellspoon.clock import get_current_time
from tests.images import find_photo_files
from tests.responses import get_error


@pytest.fixture
def owner(factory):
    return factory.create_user(share_cookbook=True)


@pytest.fixture
def photo_key(factory, owner):
    return factory.create_photo(owner)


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


def test_cached_photo_is_rejected_once_sharing_ends(
    factory, owner, friend_client, photo_key, sign_in
):
    factory.create_recipe(owner, photo_key=photo_key)
    cached = friend_client.get(f"/photos/{photo_key}", buffered=True)

    sign_in(owner).patch("/me", json={"shareCookbook": False})

    headers = {"If-None-Match": cached.headers["ETag"]}
    assert cached.headers["Cache-Control"] == "private, no-cache"
    assert friend_client.get(f"/photos/{photo_key}", headers=headers).status_code == 403
