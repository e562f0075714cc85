import pytest

from tests.device import generate_id
from tests.images import find_photo_files
from tests.responses import get_error


@pytest.fixture
def recipe(factory, device):
    return factory.create_recipe(device.user)


@pytest.fixture
def photo_key(factory, device):
    return str(factory.create_photo(device.user))


def test_attached_photo_syncs_and_changes_nothing_else(device, recipe, photo_key):
    before = device.pull_page()

    device.set_photo(recipe, photo_key)

    after = device.pull_page(cursor=before["cursor"])
    assert after["recipes"] == [before["recipes"][0] | {"photoKey": photo_key}]


def test_edit_keeps_a_photo_that_was_attached_meanwhile(device, recipe, photo_key):
    device.set_photo(recipe, photo_key)

    result = device.edit_recipe(recipe).json

    assert (result["recipe"]["photoKey"], result["changedElsewhere"]) == (photo_key, False)


def test_replayed_attachment_does_not_revert_a_removal(device, recipe, photo_key):
    mutation_id = generate_id()
    device.set_photo(recipe, photo_key, mutation_id)
    device.set_photo(recipe, None)

    assert device.set_photo(recipe, photo_key, mutation_id).json["recipe"]["photoKey"] is None


def test_photo_of_another_user_cannot_be_attached(factory, device, recipe):
    foreign_key = factory.create_photo(factory.create_user())

    assert get_error(device.set_photo(recipe, foreign_key)) == (404, "not_found")


def test_photo_attached_to_a_deleted_recipe_appears_on_undo(device, recipe, photo_key):
    deletion = device.delete_recipe(recipe)

    assert device.set_photo(recipe, photo_key).json["recipe"] is None
    assert device.undo_deletion(recipe, deletion).json["recipe"]["photoKey"] == photo_key


def test_copy_has_its_own_photo_that_outlives_the_original(factory, device, create_device):
    friend = factory.create_user(share_cookbook=True)
    factory.create_friendship(friend, device.user)
    original = factory.create_recipe(friend, photo_key=factory.create_photo(friend))

    copy = device.create_recipe(source="copied", copiedFromId=original.id).json["recipe"]
    create_device(friend).client.delete("/me")

    with device.client.get(f"/photos/{copy['photoKey']}") as response:
        assert response.status_code == 200


def test_copy_of_an_unreadable_recipe_has_no_photo(factory, device):
    stranger = factory.create_user(share_cookbook=True)
    original = factory.create_recipe(stranger, photo_key=factory.create_photo(stranger))

    response = device.create_recipe(source="copied", copiedFromId=original.id)

    assert response.json["recipe"]["photoKey"] is None


def test_copy_is_saved_without_a_photo_whose_file_is_missing(factory, device, photo_key, settings):
    original = factory.create_recipe(device.user, photo_key=photo_key)
    for path in find_photo_files(settings, photo_key):
        path.unlink()

    response = device.create_recipe(source="copied", copiedFromId=original.id)

    assert response.json["recipe"]["photoKey"] is None
