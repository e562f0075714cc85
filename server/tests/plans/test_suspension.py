import pytest

from tests.device import get_ids


@pytest.fixture
def recipe(factory, paid_device, shared_household):
    return factory.create_recipe(paid_device.user, shared_household)


def test_undo_restores_the_entries_of_every_plan(
    factory, device, paid_device, shared_household, recipe
):
    household_entry = factory.create_plan_entry(device.user, recipe, shared_household)
    personal_entry = factory.create_plan_entry(device.user, recipe)
    deletion = paid_device.delete_recipe(recipe)
    cursor = device.pull_page()["cursor"]

    paid_device.undo_deletion(recipe, deletion)

    assert get_ids(device.pull_page(shared_household)["planEntries"]) == {str(household_entry.id)}
    assert get_ids(device.pull_page(cursor=cursor)["planEntries"]) == {str(personal_entry.id)}
    assert device.pull_page()["tombstones"] == []


def test_undo_restores_a_read_only_plan(factory, create_device):
    device = create_device(factory.create_lapsed_user())
    recipe = factory.create_recipe(device.user)
    factory.create_plan_entry(device.user, recipe, position=3)
    expected = device.pull_page()["planEntries"]

    device.undo_deletion(recipe, device.delete_recipe(recipe))

    assert device.pull_page()["planEntries"] == expected


def test_undo_does_not_exceed_the_day_limit(factory, paid_device, recipe):
    user = paid_device.user
    for _ in range(2):
        factory.create_plan_entry(user, recipe)
    deletion = paid_device.delete_recipe(recipe)
    for other_recipe in factory.create_recipes(user, 5):
        factory.create_plan_entry(user, other_recipe)

    paid_device.undo_deletion(recipe, deletion)

    assert len(paid_device.pull_page()["planEntries"]) == 6


def test_undo_skips_the_plan_of_a_member_who_left(factory, device, paid_device, recipe):
    factory.create_plan_entry(device.user, recipe)
    deletion = paid_device.delete_recipe(recipe)
    device.client.post("/household/leave")

    paid_device.undo_deletion(recipe, deletion)

    assert device.pull_page()["planEntries"] == []


def test_undo_skips_an_entry_that_was_removed_meanwhile(factory, device, paid_device, recipe):
    entry = factory.create_plan_entry(device.user, recipe)
    deletion = paid_device.delete_recipe(recipe)
    device.change_plan(removedIds=[entry.id])

    paid_device.undo_deletion(recipe, deletion)

    assert device.pull_page()["planEntries"] == []


def test_edit_that_overrides_a_deletion_restores_the_entries(factory, device, paid_device, recipe):
    entry = factory.create_plan_entry(device.user, recipe)
    paid_device.delete_recipe(recipe)

    device.edit_recipe(recipe)

    assert get_ids(device.pull_page()["planEntries"]) == {str(entry.id)}
